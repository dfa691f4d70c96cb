import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Plan, PlannedItem } from '@/domain/import/plan';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/back';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Figure, Muted } from '@/ui/text';

export function PlannedRow({
  planned: { item, known },
  plan,
}: {
  planned: PlannedItem;
  plan: Plan;
}): ReactElement {
  const standing = known
    ? t('importing.lists.inStock', { quantity: known.quantity, unit: known.unit.code })
    : t('importing.counts.new');
  return (
    <Row
      title={item.name}
      detail={inOneLine(item.sku, item.category)}
      end={
        <>
          {plan.hasQuantities && (
            <Figure>{t('common.amount', { quantity: item.opening, unit: item.unit.code })}</Figure>
          )}
          <Muted variant="bodySmall">{standing}</Muted>
        </>
      }
    />
  );
}

/** Every item as it would be imported. */
export function PlannedList({ plan, onBack }: { plan: Plan; onBack(): void }): ReactElement {
  useBackSteps(1, onBack);
  return (
    <Screen title={t('importing.lists.items')} body="fill" onBack={onBack}>
      <FlashList data={plan.items} renderItem={({ item }) => <PlannedRow planned={item} plan={plan} />} />
    </Screen>
  );
}
