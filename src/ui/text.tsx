import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { isolated } from '@/i18n/bidi';

import { space, useColors } from './theme';

type TextProps = ComponentProps<typeof Text>;

/** Second-rank text. */
export function Muted({ style, ...props }: TextProps): ReactElement {
  return <Text variant="bodyMedium" {...props} style={[{ color: useColors().onSurfaceVariant }, style]} />;
}

/** A quantity or a record’s number: bold, with digits of one width. */
export function Figure({ style, ...props }: TextProps): ReactElement {
  return <Text variant="titleMedium" {...props} style={[styles.figure, style]} />;
}

/** Labelled values in columns that wrap. Empty ones are left out. */
export function Facts({
  facts,
}: {
  facts: readonly (readonly [label: string, value: string | null])[];
}): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) =>
        value ? (
          <View key={label} style={[styles.fact, value.length > SHORT_FACT && styles.long]}>
            <Muted variant="bodySmall">{label}</Muted>
            <Text variant="bodyLarge" selectable>
              {isolated(value)}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}

const SHORT_FACT = 36;

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
  fact: { flexBasis: '45%', flexGrow: 1, flexShrink: 1 },
  long: { flexBasis: '100%' },
});
