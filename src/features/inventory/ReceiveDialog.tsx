import type { ReactElement } from 'react';

import { getItem } from '@/data/items';
import { receiveStock } from '@/data/stock';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { FormDialog } from '@/ui/FormDialog';
import { Loaded } from '@/ui/states';
import { useForm } from '@/ui/useForm';

import { StockChangeFields } from './StockChangeFields';

/** Receives stock without leaving the screen. It closes itself once that is done. */
export function ReceiveDialog({ itemId, onClose }: { itemId: number; onClose(): void }): ReactElement {
  const store = useStore();
  const form = useForm({
    initialValues: { mode: 'receive' as const, quantity: '', reason: '' },
    submit: (values, token) => store.write(receiveStock, { ...values, itemId }, { token }),
    onDone: () => onClose(),
  });
  return (
    <FormDialog
      title={t('inventory.change.receive')}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      <Loaded read={useRead(getItem, itemId)}>
        {(item) => item && <StockChangeFields item={item} form={form} />}
      </Loaded>
    </FormDialog>
  );
}
