import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Plan, PlannedItem } from '@/domain/import/plan';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Figure, Muted } from '@/ui/text';

interface Props {
  plan: Plan;
  updateStock: boolean;
}

/** The figure is the stock that the item will have. Under it stands the other one, where the file and the books differ. */
export function PlannedRow({ planned, plan, updateStock }: Props & { planned: PlannedItem }): ReactElement {
  const { item, known } = planned;
  const unit = item.unit.code;
  const differs = known && plan.hasQuantities && known.quantity !== item.opening;
  const quantity = known && !(differs && updateStock) ? known.quantity : item.opening;
  let standing: string = t(known ? 'importing.counts.updated' : 'importing.counts.new');
  if (differs) {
    standing = updateStock
      ? t('importing.lists.inStock', { quantity: known.quantity, unit: known.unit.code })
      : t('importing.lists.inFile', { quantity: item.opening, unit });
  }
  return (
    <Row
      title={item.name}
      detail={inOneLine(item.sku, item.category)}
      end={
        <>
          <Figure>{t('common.amount', { quantity, unit })}</Figure>
          <Muted variant="bodySmall">{standing}</Muted>
        </>
      }
    />
  );
}

/** Every item as it would be imported. */
export function PlannedList({ onBack, ...props }: Props & { onBack(): void }): ReactElement {
  useBackSteps(1, onBack);
  return (
    <Screen title={t('importing.lists.items')} body="column" onBack={onBack}>
      <FlashList
        data={props.plan.items}
        renderItem={({ item }) => <PlannedRow planned={item} {...props} />}
      />
    </Screen>
  );
}
