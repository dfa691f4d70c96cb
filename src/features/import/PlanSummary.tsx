import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FindingKind } from '@/domain/import/findings';
import { stockDiffers, type Plan } from '@/domain/import/plan';
import { inOneLine } from '@/i18n/bidi';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Row } from '@/ui/layout/Row';
import { Figure } from '@/ui/text';
import { space } from '@/ui/theme';

import { FindingLinks } from './FindingLinks';
import { PlanCounts } from './PlanCounts';
import { PlannedRow, standingOf } from './PlannedList';

interface Props {
  plan: Plan;
  updateStock: boolean;
  onUpdateStock(on: boolean): void;
  onOpen(list: FindingKind | 'items'): void;
}

const FIRST_ITEMS = 2;

/** What the import would do: its figures, the first items as proof of a right reading, and the rows to look at. */
export function PlanSummary({ plan, updateStock, onUpdateStock, onOpen }: Props): ReactElement {
  const differences = plan.items.filter(stockDiffers).length;
  const counts = { new: 0, updated: 0, unchanged: 0 };
  for (const planned of plan.items) counts[standingOf(planned, updateStock)] += 1;
  const totals = [...plan.totals].map(([unit, quantity]) => t('common.amount', { quantity, unit }));
  return (
    <>
      <PlanCounts counts={counts} findings={plan.findings} total={inOneLine(...totals) || formatNumber(0)} />
      {differences > 0 && (
        <View style={styles.inset}>
          <SwitchRow
            label={t('importing.updateStock')}
            hint={t('importing.updateStockHint', { count: differences })}
            value={updateStock}
            onChange={onUpdateStock}
          />
        </View>
      )}
      {plan.items.slice(0, FIRST_ITEMS).map((planned) => (
        <PlannedRow key={planned.item.sku} planned={planned} updateStock={updateStock} />
      ))}
      {plan.items.length > FIRST_ITEMS && (
        <Row
          icon="format-list-bulleted"
          title={t('importing.lists.items')}
          end={<Figure>{formatNumber(plan.items.length)}</Figure>}
          onPress={() => onOpen('items')}
        />
      )}
      {plan.newStores.length > 0 && (
        <Row icon="warehouse" title={t('importing.newStores')} detail={inOneLine(...plan.newStores)} />
      )}
      <FindingLinks findings={plan.findings} onOpen={onOpen} />
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg } });
