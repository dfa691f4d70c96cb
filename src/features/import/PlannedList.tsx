import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { detailsDiffer, stockDiffers, type Plan, type PlannedItem } from '@/domain/import/plan';
import { inOneLine } from '@/i18n/bidi';
import { formatDay, formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Figure, Muted } from '@/ui/text';

const SHOWN_PARTS = 3;

export function standingOf(planned: PlannedItem, updateStock: boolean): 'new' | 'updated' | 'unchanged' {
  if (!planned.known) return 'new';
  return detailsDiffer(planned) || (updateStock && stockDiffers(planned)) ? 'updated' : 'unchanged';
}

/** The figure is the stock that the item will have. Under it stands the other one, where the file and the books differ. */
export function PlannedRow({
  planned,
  updateStock,
}: {
  planned: PlannedItem;
  updateStock: boolean;
}): ReactElement {
  const { item, known, parts } = planned;
  const unit = item.unit.code;
  const change = parts.reduce((sum, part) => sum + part.quantity - part.book, 0);
  const quantity = (known?.quantity ?? 0) + (known && !updateStock ? 0 : change);
  const named =
    known && !updateStock ? [] : parts.filter(({ store, code }) => code || (store && parts.length > 1));
  const packs = (item.packs ?? []).map(
    ({ name, size }) => `${name} = ${t('common.amount', { quantity: size, unit })}`,
  );
  let standing: string = t(`importing.counts.${standingOf(planned, updateStock)}`);
  if (known && stockDiffers(planned)) {
    standing = updateStock
      ? t('importing.lists.inStock', { quantity: known.quantity, unit: known.unit.code })
      : t('importing.lists.inFile', { quantity: item.opening, unit });
  }
  return (
    <Row
      title={item.name}
      detail={inOneLine(item.sku, item.category, ...packs)}
      end={
        <>
          <Figure>{t('common.amount', { quantity, unit })}</Figure>
          <Muted variant="bodySmall">{standing}</Muted>
        </>
      }
    >
      {named.slice(0, SHOWN_PARTS).map((part, at) => (
        <Muted key={at} variant="bodySmall">
          {inOneLine(
            part.store,
            part.code,
            part.expiresOn && formatDay(part.expiresOn),
            t('common.amount', { quantity: part.quantity, unit }),
          )}
        </Muted>
      ))}
      {named.length > SHOWN_PARTS && (
        <Muted variant="bodySmall">+{formatNumber(named.length - SHOWN_PARTS)}</Muted>
      )}
    </Row>
  );
}

type Props = { plan: Plan; updateStock: boolean; onBack(): void };

/** Every item as it would be imported. */
export function PlannedList({ plan, updateStock, onBack }: Props): ReactElement {
  useBackSteps(1, onBack);
  return (
    <Screen title={t('importing.lists.items')} body="column" onBack={onBack}>
      <FlashList
        data={plan.items}
        renderItem={({ item }) => <PlannedRow planned={item} updateStock={updateStock} />}
      />
    </Screen>
  );
}
