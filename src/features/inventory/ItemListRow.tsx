import type { ReactElement } from 'react';

import { describeAmount } from '@/common/goods/goods-words';
import type { ItemRow } from '@/data/items/item-search';
import { inPacks } from '@/domain/items/packs';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { StockBadge } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';
import { steady } from '@/ui/steady';
import { Figure, Muted } from '@/ui/text';

interface Props {
  item: ItemRow;
  selected?: boolean;
  onPress(): void;
}

export const ItemListRow = steady(function ItemListRow({ item, selected, onPress }: Props): ReactElement {
  const quantity = item.inStore ?? item.quantity;
  return (
    <Row
      title={item.name}
      detail={inOneLine(item.sku, item.category, item.shelf)}
      selected={selected}
      onPress={onPress}
      end={
        <>
          <Figure>{t('common.amount', { quantity, unit: item.unit.code })}</Figure>
          {inPacks(quantity, item.packs) && (
            <Muted variant="bodySmall">{describeAmount(quantity, item)}</Muted>
          )}
          {quantity !== item.quantity && (
            <Muted variant="bodySmall">{t('inventory.inAllStores', { quantity: item.quantity })}</Muted>
          )}
          {!item.archived && <StockBadge item={item} />}
        </>
      }
    />
  );
});
