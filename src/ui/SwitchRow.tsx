import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';

import { Muted } from './text';
import { space, TARGET } from './theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="bodyLarge" aria-hidden onPress={() => onChange(!value)} style={styles.words}>
        {label}
        {hint ? <Muted variant="bodySmall">{`\n${hint}`}</Muted> : null}
      </Text>
      <Switch aria-label={label} accessibilityHint={hint} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, paddingVertical: space.md },
});
