import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRows, type Finding } from '@/domain/import/findings';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

export type Counts = Record<'new' | 'updated' | 'unchanged', number>;
type Name = keyof Counts | 'refused' | 'totalQuantity';
type Props = { counts: Counts; findings: readonly Finding[]; total?: string };

function Count({ name, figure }: { name: Name; figure: string }): ReactElement {
  const { error } = useColors();
  const label = t(`importing.counts.${name}`);
  const spoken = t('importing.counts.labelled', { label, figure });
  const warns = name === 'refused' && figure !== formatNumber(0);
  return (
    <View accessible role="group" aria-label={spoken} style={styles.count}>
      <Figure variant="titleLarge" style={warns && { color: error }}>
        {figure}
      </Figure>
      <Muted variant="bodySmall">{label}</Muted>
    </View>
  );
}

export function PlanCounts({ counts, findings, total }: Props): ReactElement {
  return (
    <View style={[styles.counts, { backgroundColor: useColors().surfaceVariant }]}>
      <Count name="new" figure={formatNumber(counts.new)} />
      <Count name="updated" figure={formatNumber(counts.updated)} />
      {counts.unchanged > 0 && <Count name="unchanged" figure={formatNumber(counts.unchanged)} />}
      <Count name="refused" figure={formatNumber(countRows(findings, 'refused'))} />
      {total ? <Count name="totalQuantity" figure={total} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.lg },
  count: { minWidth: 64, maxWidth: '100%' },
});
