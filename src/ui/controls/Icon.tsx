import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { getLoadedFonts } from 'expo-font';
import { memo, type ReactElement } from 'react';
import { I18nManager, Platform, StyleSheet, type ColorValue } from 'react-native';

import { useColors } from '../theme';

// The icons fetch their font through expo-font's loader, which a browser has only once something has used it.
if (Platform.OS === 'web') getLoadedFonts();

/** Icons that point along the line of reading, and so turn round with it. */
const POINTING = /^(arrow|chevron|chevron-double)-(left|right)$/;

interface Props {
  name: string;
  color?: ColorValue;
  size?: number;
}

/** A Material Design icon beside words that say the same, so screen readers pass over it. Paper draws with it too. */
export const Icon = memo(function Icon({ name, color, size = 20 }: Props): ReactElement {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={I18nManager.isRTL && POINTING.test(name) && styles.turned}
    />
  );
});

const styles = StyleSheet.create({ turned: { transform: [{ scaleX: -1 }] } });
