import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRows } from '@/domain/import/findings';
import type { Plan } from '@/domain/import/plan';
import { formatNumber, formatQuantity } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

export function PlanCounts({ plan }: { plan: Plan }): ReactElement {
  const colors = useColors();
  const updated = plan.items.filter(({ known }) => known).length;
  const refused = countRows(plan.findings, 'refused');
  const figures = [
    ['new', formatNumber(plan.items.length - updated)],
    ['updated', formatNumber(updated)],
    ['totalQuantity', formatQuantity(plan.totalQuantity)],
    ['repaired', formatNumber(countRows(plan.findings, 'repaired'))],
    ['refused', formatNumber(refused)],
  ] as const;
  return (
    <View style={[styles.counts, { backgroundColor: colors.surfaceVariant }]}>
      {figures.map(([name, figure]) => {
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
  count: { minWidth: 96 },
});
