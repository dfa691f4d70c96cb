import type { ReactElement } from 'react';

import { StockChangeDialog } from '@/common/items/StockChangeDialog';
import { useStockChangeForm } from '@/common/items/useStockChangeForm';
import type { StockItem } from '@/domain/items/stock';
import { t } from '@/i18n/t';

export function GiveLotsDialog({
  item,
  storeId,
  onClose,
}: {
  item: StockItem;
  storeId: number;
  onClose(): void;
}): ReactElement {
  const form = useStockChangeForm(item.id, { mode: 'giveLots', storeId }, onClose);
  return (
    <StockChangeDialog
      title={t(`inventory.lots.${item.tracking ?? 'batch'}.give`)}
      item={item}
      form={form}
      onClose={onClose}
    />
  );
}
