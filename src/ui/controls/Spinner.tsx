import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColors } from '../theme';

/** The system's own spinner. Paper works out the frames of its one in JavaScript, which slows what is waited for. */
export function Spinner(props: ActivityIndicatorProps): ReactElement {
  return <ActivityIndicator accessible role="progressbar" color={useColors().primary} {...props} />;
}
