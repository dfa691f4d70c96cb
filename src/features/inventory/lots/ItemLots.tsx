import type { ReactElement } from 'react';

import { describeExpiry } from '@/common/goods/goods-words';
import { listItemLots } from '@/data/lots/lots';
import type { StockItem } from '@/domain/items/stock';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useToday } from '@/ui/hooks/useToday';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Figure } from '@/ui/text';

import { ExpiryTag } from './ExpiryTag';
import { FirstFew } from './FirstFew';

interface Props {
  item: StockItem;
  onGiveLots(storeId: number): void;
}

/** An item's stock that has no lot yet, then its lots in stock, then those that are lent. */
export function ItemLots({ item, onGiveLots }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const { held = [], holders = [] } = useRead(listItemLots, { itemId: item.id }).data ?? {};
  if (held.length + holders.length === 0) return null;

  const tracking = item.tracking ?? 'batch';
  const amount = (quantity: number): string => t('common.amount', { quantity, unit: item.unit.code });
  const rows = [
    ...held.flatMap(({ lot, store, quantity }) => (lot ? { lot, place: store, quantity } : [])),
    ...holders.map(({ lot, partyName, quantity }) => ({
      lot,
      place: t('inventory.lots.lentTo', { name: partyName }),
      quantity,
    })),
  ];
  return (
    <Section inset title={t(`inventory.lots.${tracking}.title`)}>
      {held
        .filter(({ lot }) => !lot)
        .map(({ storeId, store, quantity }) => (
          <Row
            key={storeId}
            title={t(`inventory.lots.${tracking}.none`)}
            detail={inOneLine(amount(quantity), store)}
            end={
              item.tracking &&
              !item.archived && (
                <Button
                  kind="tonal"
                  label={t(`inventory.lots.${tracking}.give`)}
                  onPress={() => onGiveLots(storeId)}
                />
              )
            }
          />
        ))}
      <FirstFew rows={rows}>
        {({ lot, place, quantity }, index) => (
          <Row
            key={index}
            title={lot.code}
            detail={inOneLine(describeExpiry(lot.expiresOn, today), place)}
            end={
              <>
                {tracking === 'batch' && <Figure>{amount(quantity)}</Figure>}
                <ExpiryTag expiresOn={lot.expiresOn} today={today} />
              </>
            }
            onPress={() => navigation.push('Lot', { id: lot.id })}
          />
        )}
      </FirstFew>
    </Section>
  );
}
