import type { ReactElement } from 'react';

import { getItem } from '@/data/items/items';
import { receiveStock } from '@/data/items/stock';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { useForm } from '@/ui/hooks/useForm';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';

import { StockChangeDialog } from './StockChangeDialog';

/** Receives stock without leaving the screen. It closes itself once that is done. */
export function ReceiveDialog({ itemId, onClose }: { itemId: number; onClose(): void }): ReactElement | null {
  const books = useBooks();
  const read = useRead(getItem, itemId);
  const form = useForm({
    initialValues: { mode: 'receive' as const, quantity: '', reason: '' },
    submit: (values, token) => books.write(receiveStock, { ...values, itemId }, { token }),
    onDone: () => onClose(),
  });
  const title = t('inventory.change.receive');
  if (read.data) return <StockChangeDialog title={title} item={read.data} form={form} onClose={onClose} />;
  // iOS cannot show one dialog while another is leaving, so there is none for the moment of reading.
  if (read.data === undefined && !read.failed) return null;
  return (
    <Dialog title={title} onClose={onClose}>
      <Loaded read={read}>
        {() => <EmptyState icon="package-variant" title={t('inventory.detail.gone')} />}
      </Loaded>
    </Dialog>
  );
}
