import { useState, type ReactElement } from 'react';

import { deleteItem, deletionProblem, type Item } from '@/data/items/items';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { ButtonRow } from '@/ui/layout/layout';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useNotify } from '@/ui/overlays/Notices';

type Removal = 'delete' | 'archive';

interface Props {
  item: Item;
  /** The form holds changes, which Archive saves. */
  changed: boolean;
  onArchive(): void;
  onDeleted(): void;
}

/** Delete and Archive. Where a record holds the item, Delete says so and offers to archive it. */
export function ItemRemoval({ item, changed, onArchive, onDeleted }: Props): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const [asked, setAsked] = useState<Removal | null>(null);
  const { id, name, quantity, unit, archived } = item;
  const problem = deletionProblem(item);
  const close = (): void => setAsked(null);

  const removal = useAction(async () => {
    const result = await books.write(deleteItem, { id, reason: t('inventory.form.delete') });
    close();
    if (result.ok) {
      notify(t('inventory.form.deleted', { name }));
      onDeleted();
    }
    return result;
  });
  const blocked = asked === 'delete' && problem;

  return (
    <ButtonRow>
      {!archived && (
        <Button
          grow
          icon="archive-outline"
          label={t('inventory.form.archiveItem')}
          onPress={() => setAsked('archive')}
        />
      )}
      {!(archived && problem) && (
        <Button
          grow
          kind="danger"
          icon="delete-outline"
          label={t('inventory.form.delete')}
          onPress={() => setAsked('delete')}
        />
      )}
      {asked === 'delete' && !blocked && (
        <ConfirmDialog
          danger
          title={t('inventory.form.deleteTitle')}
          body={t('inventory.form.deleteBody', { name, quantity, unit: unit.code })}
          confirm={t('common.delete')}
          busy={removal.busy}
          onConfirm={() => void removal.run()}
          onClose={close}
        />
      )}
      {(asked === 'archive' || blocked) && (
        <ConfirmDialog
          title={t(blocked ? 'inventory.form.blockedTitle' : 'inventory.form.archiveTitle')}
          body={[
            blocked && describeProblem(blocked),
            t('inventory.form.archiveBody'),
            changed && t('inventory.form.archiveSaves'),
          ]
            .filter(Boolean)
            .join('\n\n')}
          confirm={t('inventory.form.archive')}
          onConfirm={() => {
            close();
            onArchive();
          }}
          onClose={close}
        />
      )}
    </ButtonRow>
  );
}
