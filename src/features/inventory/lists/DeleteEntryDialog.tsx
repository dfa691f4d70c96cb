import type { ReactElement } from 'react';

import type { Command } from '@/data/store';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { useAction } from '@/ui/useAction';

interface Props {
  id: number;
  name: string;
  command: Command<number, void>;
  onClose(): void;
}

/** Asks before an unused category or unit is deleted. */
export function DeleteEntryDialog({ id, name, command, onClose }: Props): ReactElement {
  const store = useStore();
  const deletion = useAction(() => store.write(command, id));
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
