import { useState, type ReactElement } from 'react';

import { deleteCategory, listCategories, renameCategory, type Category } from '@/data/items/categories';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Screen } from '@/ui/layout/Screen';
import { FormDialog } from '@/ui/overlays/FormDialog';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntryRow } from './EntryRow';
import { SearchedList } from './SearchedList';

function RenameDialog({ id, name, onClose }: Category & { onClose(): void }): ReactElement {
  const books = useBooks();
  const form = useForm({
    initialValues: { name },
    submit: (values, token) => books.write(renameCategory, { id, ...values }, { token }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t('inventory.categories.rename')}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      <TextField
        label={t('inventory.field.name')}
        required
        autoFocus
        returnKeyType="done"
        {...form.field('name')}
      />
    </FormDialog>
  );
}

export function CategoriesScreen(): ReactElement {
  const [renaming, setRenaming] = useState<Category | null>(null);
  const [deleting, setDeleting] = useState<Category | null>(null);
  return (
    <Screen title={t('inventory.categories.title')} body="column">
      <SearchedList
        label={t('inventory.categories.search')}
        query={listCategories}
        row={({ id, name, items }) => (
          <EntryRow
            name={name}
            items={items}
            actions={{
              editLabel: t('inventory.categories.renameNamed', { name }),
              onEdit: () => setRenaming({ id, name }),
              onDelete: () => setDeleting({ id, name }),
            }}
          />
        )}
        empty={{
          icon: 'shape-outline',
          title: t('inventory.categories.empty'),
          body: t('inventory.categories.emptyHelp'),
        }}
      />
      {renaming && <RenameDialog {...renaming} onClose={() => setRenaming(null)} />}
      {deleting && (
        <DeleteEntryDialog {...deleting} command={deleteCategory} onClose={() => setDeleting(null)} />
      )}
    </Screen>
  );
}
