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
import { PlannedRow } from './PlannedList';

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
  return (
    <>
      <PlanCounts plan={plan} updateStock={updateStock} />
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
