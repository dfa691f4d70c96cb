import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from './Icon';
import { TARGET, useColors } from '../theme';

/** Set inside the app bar, where icons take the bar's colour. */
export const OnBar = createContext(false);

interface Props {
  icon: string;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled }: Props): ReactElement {
  const colors = useColors();
  const color = useContext(OnBar) ? colors.onBar : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={disabled ? colors.onSurfaceDisabled : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
