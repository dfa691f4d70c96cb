import type { ReactElement } from 'react';

import { getFeatures } from '@/data/settings/features';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { FormDialog } from '@/ui/overlays/FormDialog';

import { ItemFields } from './ItemFields';
import { useNewItemForm, type ItemStart } from './useNewItemForm';

interface Props extends ItemStart {
  /** Called in place of `onClose` once the item is saved. */
  onAdded(id: number): void;
  onClose(): void;
}

function NewItem({ onAdded, onClose, ...start }: Props): ReactElement {
  const form = useNewItemForm(start, onAdded);
  return (
    <FormDialog title={t('inventory.addItem')} form={form} confirm={t('common.save')} onClose={onClose}>
      <ItemFields form={form} withoutOpening={start.withoutOpening} />
    </FormDialog>
  );
}

/** Adds an item without leaving the screen. */
export function ItemFormDialog(props: Omit<Props, 'tracked'>): ReactElement | null {
  const hasLots = props.lots !== undefined;
  const { data: features, failed } = useRead(getFeatures, undefined, { enabled: hasLots });
  return hasLots && !features && !failed ? null : <NewItem {...props} tracked={hasLots && features?.lots} />;
}
