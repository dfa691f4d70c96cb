import type { ReactElement } from 'react';

import type { ItemRow } from '@/data/items/item-search';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { StockBadge } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';
import { Figure } from '@/ui/text';

interface Props {
  item: ItemRow;
  selected?: boolean;
  onPress(): void;
}

export function ItemListRow({ item, selected, onPress }: Props): ReactElement {
  return (
    <Row
      title={item.name}
      detail={inOneLine(item.sku, item.category)}
      selected={selected}
      onPress={onPress}
      end={
        <>
          <Figure>{t('common.amount', { quantity: item.quantity, unit: item.unit.code })}</Figure>
          {!item.archived && <StockBadge item={item} />}
        </>
      }
    />
  );
}
