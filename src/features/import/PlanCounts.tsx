import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRows, type Finding } from '@/domain/import/findings';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

export type Counts = Record<'new' | 'updated' | 'unchanged', number>;

export function PlanCounts(props: {
  counts: Counts;
  findings: readonly Finding[];
  total?: string;
}): ReactElement {
  const { counts, findings, total } = props;
  const colors = useColors();
  const refused = countRows(findings, 'refused');
  const figures = [
    ['new', formatNumber(counts.new)],
    ['updated', formatNumber(counts.updated)],
    ['unchanged', counts.unchanged > 0 ? formatNumber(counts.unchanged) : ''],
    ['refused', formatNumber(refused)],
    ['totalQuantity', total],
  ] as const;
  return (
    <View style={[styles.counts, { backgroundColor: colors.surfaceVariant }]}>
      {figures.map(([name, figure]) => {
        if (!figure) return null;
        const label = t(`importing.counts.${name}`);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t('importing.counts.labelled', { label, figure })}
            style={styles.count}
          >
            <Figure variant="titleLarge" style={name === 'refused' && refused > 0 && { color: colors.error }}>
              {figure}
            </Figure>
            <Muted variant="bodySmall">{label}</Muted>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.lg },
  count: { minWidth: 64, maxWidth: '100%' },
});
