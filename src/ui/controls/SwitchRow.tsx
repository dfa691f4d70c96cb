import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';

import { isSecondTap } from '@/platform/device/double-tap';

import { Muted } from '../text';
import { space, TARGET } from '../theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  /** Pads it on a screen of edge-to-edge rows. */
  inset?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, inset, onChange }: Props): ReactElement {
  return (
    <View style={[styles.row, inset && styles.inset]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!value)} style={styles.words}>
        <Text variant="bodyLarge">{label}</Text>
        {hint ? <Muted variant="bodySmall">{hint}</Muted> : null}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onValueChange={(on) => {
          if (!isSecondTap()) onChange(on);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  inset: { paddingHorizontal: space.lg },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center', paddingVertical: space.xs },
});
