import type { ReactElement } from 'react';

import type { ItemValues } from '@/domain/items/item';
import { t } from '@/i18n/t';
import { FormDialog } from '@/ui/overlays/FormDialog';

import { ItemFields } from './ItemFields';
import { useNewItemForm, type ItemStart } from './useNewItemForm';

interface Props extends ItemStart {
  withoutOpening?: boolean;
  /** Called in place of `onClose` once the item is saved. */
  onAdded(id: number, values: ItemValues): void;
  onClose(): void;
}

/** Adds an item without leaving the screen. */
export function ItemFormDialog({ withoutOpening, onAdded, onClose, ...start }: Props): ReactElement {
  const form = useNewItemForm(start, onAdded);
  return (
    <FormDialog title={t('inventory.addItem')} form={form} confirm={t('common.save')} onClose={onClose}>
      <ItemFields form={form} withoutOpening={withoutOpening} />
    </FormDialog>
  );
}
