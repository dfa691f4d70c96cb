import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { expectAnotherTap } from '@/platform/device/taps';

import { Icon } from './Icon';
import { steady } from '../steady';
import { TARGET, useColors } from '../theme';

/** Set inside the app bar, where icons take the bar's colour. */
export const OnBar = createContext(false);

/** The opacity of a ripple, as the last two digits of its colour. */
const FAINT = '1F';

interface Props {
  icon: string;
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** For a stepper: every tap of a quick run counts, where a double tap otherwise counts once. */
  repeats?: boolean;
}

export const IconButton = steady(function IconButton({
  icon,
  label,
  onPress,
  disabled,
  repeats,
}: Props): ReactElement {
  const colors = useColors();
  const color = useContext(OnBar) ? colors.onBar : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      disabled={disabled}
      borderless
      centered
      rippleColor={color + FAINT}
      onPress={() => {
        if (repeats) expectAnotherTap();
        onPress();
      }}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.38 },
});
