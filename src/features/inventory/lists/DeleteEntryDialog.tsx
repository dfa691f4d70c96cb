import type { ReactElement } from 'react';

import type { Command } from '@/data/books/books';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

interface Props {
  id: number;
  name: string;
  command: Command<number, void>;
  onClose(): void;
}

/** Asks before an unused category or unit is deleted. */
export function DeleteEntryDialog({ id, name, command, onClose }: Props): ReactElement {
  const books = useBooks();
  const deletion = useAction(() => books.write(command, id));
  return (
    <ConfirmDialog
      danger
      title={t('inventory.deleteEntry', { name })}
      body={t('inventory.deleteEntryBody')}
      confirm={t('common.delete')}
      busy={deletion.busy}
      onConfirm={() => void deletion.run().then(onClose)}
      onClose={onClose}
    />
  );
}
