import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { steady } from '../steady';
import { RADIUS, space, TARGET, useColors } from '../theme';

interface Props {
  label: string;
  onPress(): void;
  /** `main` is the screen's one main action. `danger` cancels or deletes a record. */
  kind?: 'main' | 'tonal' | 'outlined' | 'text' | 'danger';
  icon?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of its row with its neighbours. */
  grow?: boolean;
  /** Where the label alone does not say what is acted on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button cuts its label to one line, which long translations and large text do not fit. */
export const Button = steady(function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'outlined', icon, busy = false, disabled = false, grow, style } = props;
  const colors = useColors();
  const [backgroundColor, color, borderColor] = {
    main: [colors.primary, colors.onPrimary, colors.primary],
    tonal: [colors.primaryContainer, colors.onPrimaryContainer, colors.primaryContainer],
    outlined: ['transparent', colors.primary, colors.outline],
    text: ['transparent', colors.primary, 'transparent'],
    danger: ['transparent', colors.error, colors.error],
  }[kind] as [string, string, string];
  return (
    <TouchableRipple
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      borderless
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        { backgroundColor, borderColor },
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, kind === 'main' && styles.main]}>
        {busy ? <Spinner size={18} color={color} aria-hidden /> : icon && <Icon name={icon} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS, borderWidth: 1, justifyContent: 'center', maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  content: {
    minHeight: TARGET - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  main: { minHeight: TARGET + 2, paddingHorizontal: space.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
