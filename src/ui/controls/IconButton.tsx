import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { expectAnotherTap } from '@/platform/device/taps';

import { TARGET, useColors } from '../theme';

/** Set inside the app bar, where icons take the bar's colour. */
export const OnBar = createContext(false);

interface Props {
  icon: string;
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** For a stepper: every tap of a quick run counts, where a double tap otherwise counts once. */
  repeats?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, repeats }: Props): ReactElement {
  const colors = useColors();
  const color = useContext(OnBar) ? colors.onBar : colors.onSurfaceVariant;
  return (
    <PaperIconButton
      icon={icon}
      iconColor={color}
      accessibilityLabel={label}
      disabled={disabled}
      // It is full size already, and Paper's margin for the finger would reach over its neighbours.
      hitSlop={0}
      onPress={() => {
        if (repeats) expectAnotherTap();
        onPress();
      }}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, margin: 0 },
});
