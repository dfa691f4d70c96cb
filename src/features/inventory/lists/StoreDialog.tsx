import type { ReactElement } from 'react';

import { addStore, updateStore, type Store } from '@/data/stores/stores';
import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';

interface Props {
  /** The one being edited. */
  store?: Store;
  /** This is the second store, so the first needs a name too. */
  namesFirst?: boolean;
  onClose(): void;
}

export function StoreDialog({ store, namesFirst, onClose }: Props): ReactElement {
  const books = useBooks();
  const form = useForm({
    initialValues: {
      name: store?.name ?? '',
      address: store?.address ?? '',
      firstName: t('stores.main') as string,
    },
    submit: (values, token): Promise<Result<unknown>> =>
      store
        ? books.write(updateStore, { id: store.id, ...values }, { token })
        : books.write(addStore, values, { token }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t(store ? 'stores.edit' : 'stores.add')}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      <TextField label={t('stores.name')} required autoFocus {...form.field('name')} />
      <TextField label={t('stores.address')} hint={t('stores.addressHint')} {...form.field('address')} />
      {namesFirst && (
        <TextField
          label={t('stores.firstName')}
          hint={t('stores.firstNameHint')}
          required
          {...form.field('firstName')}
        />
      )}
    </FormDialog>
  );
}
