import type { ReactElement } from 'react';

import { getItem } from '@/data/items/items';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';

import { StockChangeDialog } from './StockChangeDialog';
import { useStockChangeForm } from './useStockChangeForm';

interface Props {
  itemId: number;
  storeId?: number;
  onClose(): void;
}

/** Receives stock without leaving the screen. It closes itself once that is done. */
export function ReceiveDialog({ itemId, storeId, onClose }: Props): ReactElement | null {
  const read = useRead(getItem, itemId);
  const form = useStockChangeForm(itemId, { mode: 'receive', storeId }, onClose);
  const title = t('inventory.change.receive');
  if (read.data) return <StockChangeDialog title={title} item={read.data} form={form} onClose={onClose} />;
  // No loading dialog is shown while the item is read, since iOS could not open the real one while that was closing.
  if (read.data === undefined && !read.failed) return null;
  return (
    <Dialog title={title} onClose={onClose}>
      <Loaded read={read}>
        {() => <EmptyState icon="package-variant" title={t('inventory.detail.gone')} />}
      </Loaded>
    </Dialog>
  );
}
