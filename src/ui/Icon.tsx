import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';

import { useColors } from './theme';

/** Icons that point along the line of reading, and so turn round with it. */
const POINTING = /^(arrow|chevron)-(left|right)$/;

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
      <PaperIcon
        source={POINTING.test(name) ? { source: name, direction: 'auto' } : name}
        size={size}
        color={color ?? colors.onSurfaceVariant}
      />
    </View>
  );
}
