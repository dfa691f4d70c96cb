import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';

import { useColors } from './theme';

/** A Material Design icon beside words that say the same, so screen readers pass over it. */
export function Icon({
  name,
  color,
  size = 20,
}: {
  name: string;
  color?: string;
  size?: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={color ?? colors.onSurfaceVariant} />
    </View>
  );
}
