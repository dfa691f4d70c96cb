import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Icon } from './Icon';
import { steady } from '../steady';
import { RADIUS, space, TARGET, useColors } from '../theme';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave out for a chip that acts rather than chooses. */
  selected?: boolean;
  icon?: string;
  /** Shows that it opens a menu. */
  opens?: boolean;
  accessibilityLabel?: string;
}

/** Smaller to the eye than to the thumb: the target around it is full size, which Paper's chip is not. */
export const Chip = steady(function Chip({
  label,
  onPress,
  selected,
  icon,
  opens,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const color = selected ? colors.onPrimary : colors.onSurface;
  const fill = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  const chooses = selected !== undefined && !opens;
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-pressed={chooses ? selected : undefined}
      accessibilityState={{ selected }}
      borderless
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
        {opens && <Icon name="menu-down" size={18} color={color} />}
      </View>
    </TouchableRipple>
  );
});

interface ChoicesProps<T> {
  choices: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** One chip for each choice, of which one is selected. Put it in a `ChipBar` or a `ChipWrap`. */
export function ChoiceChips<T>({ choices, value, onChange }: ChoicesProps<T>): ReactElement {
  return (
    <>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </>
  );
}

/** One line of chips above a list, scrolling sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips in a form, wrapping. */
export function ChipWrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 320,
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: space.md,
  },
  label: { flexShrink: 1, fontWeight: '500' },
  bar: { gap: space.sm, paddingHorizontal: space.lg, alignItems: 'center' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
