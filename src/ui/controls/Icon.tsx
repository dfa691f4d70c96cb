import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, View, type ColorValue } from 'react-native';

import { useColors } from '../theme';

/** Icons that point along the line of reading, and so turn round with it. */
const POINTING = /^(arrow|chevron|chevron-double)-(left|right)$/;

interface Props {
  name: string;
  color?: ColorValue;
  size?: number;
}

/** A Material Design icon beside words that say the same, so screen readers pass over it. Paper draws with it too. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={I18nManager.isRTL && POINTING.test(name) && styles.turned}>
      <MaterialDesignIcons
        name={name as MaterialDesignIconsIconName}
        size={size}
        color={color ?? colors.onSurfaceVariant}
      />
    </View>
  );
}

const styles = StyleSheet.create({ turned: { transform: [{ scaleX: -1 }] } });
