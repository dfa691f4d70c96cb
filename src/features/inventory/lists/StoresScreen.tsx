import { useState, type ReactElement } from 'react';

import type { Command } from '@/data/books/books';
import { archiveStore, bringBackStore, deleteStore, listStores, type Store } from '@/data/stores/stores';
import { FIRST_STORE } from '@/domain/items/stock';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/controls/Icon';
import { useAction } from '@/ui/hooks/useAction';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useColors } from '@/ui/theme';

import { StoreDialog } from './StoreDialog';

function StoreRow({ store, onEdit }: { store: Store; onEdit(): void }): ReactElement {
  const { id, name, archived } = store;
  const books = useBooks();
  const colors = useColors();
  const [deleting, setDeleting] = useState(false);
  const change = useAction((command: Command<number, void>) => books.write(command, id));
  const choices = [
    { label: t('stores.edit'), icon: 'pencil-outline', onPress: onEdit },
    archived
      ? {
          label: t('inventory.detail.bringBack'),
          icon: 'archive-arrow-up-outline',
          onPress: () => void change.run(bringBackStore),
        }
      : {
          label: t('inventory.form.archive'),
          detail: t('stores.archiveHint'),
          icon: 'archive-outline',
          onPress: () => void change.run(archiveStore),
        },
    ...(id === FIRST_STORE
      ? []
      : [{ label: t('common.delete'), icon: 'delete-outline', onPress: () => setDeleting(true) }]),
  ];
  return (
    <>
      <ActionMenu
        label={name}
        choices={choices}
        anchor={(open) => (
          <Row
            title={name}
            detail={archived ? t('stores.archived') : undefined}
            icon={archived ? 'archive-outline' : 'warehouse'}
            end={<Icon name="dots-vertical" color={colors.onSurfaceVariant} />}
            onPress={open}
          />
        )}
      />
      {deleting && (
        <ConfirmDialog
          danger
          title={t('inventory.deleteEntry', { name })}
          body={t('stores.deleteBody')}
          confirm={t('common.delete')}
          busy={change.busy}
          onConfirm={() => void change.run(deleteStore).then(() => setDeleting(false))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

export function StoresScreen(): ReactElement {
  const read = useRead(listStores);
  const [editing, setEditing] = useState<{ store?: Store; namesFirst?: boolean } | null>(null);
  const namesFirst = read.data?.some(({ name }) => name === '');
  return (
    <Screen
      title={t('stores.title')}
      body="rows"
      footer={
        <Button
          grow
          kind="main"
          icon="plus"
          label={t('stores.add')}
          disabled={!read.data}
          onPress={() => setEditing({ namesFirst })}
        />
      }
    >
      <Loaded read={read}>
        {(stores) =>
          namesFirst ? (
            <EmptyState icon="warehouse" title={t('stores.onlyOne')} body={t('stores.onlyOneHelp')} />
          ) : (
            stores.map((store) => (
              <StoreRow key={store.id} store={store} onEdit={() => setEditing({ store })} />
            ))
          )
        }
      </Loaded>
      {editing && <StoreDialog {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
