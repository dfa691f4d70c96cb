import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { FindingKind } from '@/domain/import/findings';
import { detailsDiffer, stockDiffers, type Plan, type PlannedItem } from '@/domain/import/plan';
import { inOneLine } from '@/i18n/bidi';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Figure, Muted } from '@/ui/text';

import { packLabels, PartLines } from './extras/PartLines';
import { FindingLinks } from './Findings';
import { PlanCounts } from './PlanCounts';

type Props = { plan: Plan; setStock: boolean };
type SummaryProps = Props & { onSetStock(on: boolean): void; onOpen(list: FindingKind | 'items'): void };

const FIRST_ITEMS = 2;

function standingOf(planned: PlannedItem, setStock: boolean): 'new' | 'updated' | 'unchanged' {
  if (!planned.known) return 'new';
  return detailsDiffer(planned) || (setStock && stockDiffers(planned)) ? 'updated' : 'unchanged';
}

/** The figure is the stock that the item will have. Under it stands the other one, where the file and the books differ. */
function PlannedRow({ planned, setStock }: { planned: PlannedItem; setStock: boolean }): ReactElement {
  const { item, known } = planned;
  const unit = item.unit.code;
  const parts = known && !setStock ? [] : planned.parts;
  const quantity = parts.reduce((sum, part) => sum + part.quantity - part.book, known?.quantity ?? 0);
  let standing: string = t(`importing.counts.${standingOf(planned, setStock)}`);
  if (known && stockDiffers(planned)) {
    standing = setStock
      ? t('importing.lists.inStock', { quantity: known.quantity, unit: known.unit.code })
      : t('importing.lists.inFile', { quantity: item.opening, unit });
  }
  return (
    <Row
      title={item.name}
      detail={inOneLine(item.sku, item.category, ...packLabels(item))}
      end={
        <>
          <Figure>{t('common.amount', { quantity, unit })}</Figure>
          <Muted variant="bodySmall">{standing}</Muted>
        </>
      }
    >
      <PartLines parts={parts} unit={unit} />
    </Row>
  );
}

/** Every item as it would be imported. */
export function PlannedList({ plan, setStock, onBack }: Props & { onBack(): void }): ReactElement {
  useBackSteps(1, onBack);
  return (
    <Screen title={t('importing.lists.items')} body="column" onBack={onBack}>
      <FlashList
        data={plan.items}
        renderItem={({ item }) => <PlannedRow planned={item} setStock={setStock} />}
      />
    </Screen>
  );
}

/** What the import would do: its figures, the first items as proof of a right reading, and the rows to look at. */
export function PlanSummary({ plan, setStock, onSetStock, onOpen }: SummaryProps): ReactElement {
  const differences = plan.items.filter(stockDiffers).length;
  const counts = { new: 0, updated: 0, unchanged: 0 };
  for (const planned of plan.items) counts[standingOf(planned, setStock)] += 1;
  const totals = [...plan.totals].map(([unit, quantity]) => t('common.amount', { quantity, unit }));
  return (
    <>
      <PlanCounts counts={counts} findings={plan.findings} total={inOneLine(...totals) || formatNumber(0)} />
      {differences > 0 && (
        <SwitchRow
          inset
          label={t('importing.updateStock')}
          hint={t('importing.updateStockHint', { count: differences })}
          value={setStock}
          onChange={onSetStock}
        />
      )}
      {plan.items.slice(0, FIRST_ITEMS).map((planned) => (
        <PlannedRow key={planned.item.sku} planned={planned} setStock={setStock} />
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
