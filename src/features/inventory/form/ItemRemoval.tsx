import { useState, type ReactElement } from 'react';

import { deletionProblem, type Item } from '@/data/items/items';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { Button } from '@/ui/controls/Button';
import { ButtonRow } from '@/ui/layout/layout';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

import { DeleteItemDialog } from './DeleteItemDialog';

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
  const [asked, setAsked] = useState<Removal | null>(null);
  const { archived } = item;
  const problem = deletionProblem(item);
  const close = (): void => setAsked(null);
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
        <DeleteItemDialog item={item} onDeleted={onDeleted} onClose={close} />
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
