import { memo, type ReactElement } from 'react';

import { skuAndShelf } from '@/common/goods/goods-words';
import type { StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';
import { t } from '@/i18n/t';
import { StockBadge, Tag } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';
import { Figure } from '@/ui/text';

interface Props {
  item: StockItem;
  available: Quantity;
  added: boolean;
  onPick(item: StockItem): void;
}

/** An item that a tap puts on the pass or inward note. */
export const ChoiceRow = memo(function ChoiceRow({ item, available, added, onPick }: Props): ReactElement {
  const amount = t('common.amount', { quantity: available, unit: item.unit.code });
  return (
    <Row
      icon={added ? 'check' : 'plus'}
      title={item.name}
      detail={skuAndShelf(item)}
      accessibilityLabel={t('passes.lines.add', { item: item.name, sku: item.sku, amount })}
      end={
        <>
          <Figure>{amount}</Figure>
          {added ? <Tag tone="info" label={t('passes.lines.added')} /> : <StockBadge item={item} />}
        </>
      }
      onPress={() => onPick(item)}
    />
  );
});
