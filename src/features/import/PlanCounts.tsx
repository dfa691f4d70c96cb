import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRows } from '@/domain/import/findings';
import type { Plan } from '@/domain/import/plan';
import { inOneLine } from '@/i18n/bidi';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { standingOf } from './PlannedList';

export function PlanCounts({ plan, updateStock }: { plan: Plan; updateStock: boolean }): ReactElement {
  const colors = useColors();
  const counts = { new: 0, updated: 0, unchanged: 0 };
  for (const planned of plan.items) counts[standingOf(planned, updateStock)] += 1;
  const refused = countRows(plan.findings, 'refused');
  const totals = [...plan.totals].map(([unit, quantity]) => t('common.amount', { quantity, unit }));
  const figures = [
    ['new', formatNumber(counts.new)],
    ['updated', formatNumber(counts.updated)],
    ['unchanged', counts.unchanged > 0 ? formatNumber(counts.unchanged) : ''],
    ['refused', formatNumber(refused)],
    ['totalQuantity', inOneLine(...totals) || formatNumber(0)],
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
