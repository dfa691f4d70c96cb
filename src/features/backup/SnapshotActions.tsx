import { useState, type ReactElement } from 'react';

import { refusalFor } from '@/common/books/failures';
import { deleteSnapshot, inTurn } from '@/common/books/snapshots';
import { backupFileName } from '@/domain/backup/backup-file';
import { ok } from '@/domain/problem';
import { t } from '@/i18n/t';
import { OFFER_WAYS } from '@/platform/books/database-copies';
import { copyOfSnapshot } from '@/platform/books/snapshot-files';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { ButtonRow } from '@/ui/layout/layout';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

import type { ListedSnapshot } from './listed-snapshots';

export function SnapshotActions({
  snapshot,
  onDeleted,
}: {
  snapshot: ListedSnapshot;
  onDeleted(): void;
}): ReactElement {
  const [asking, setAsking] = useState(false);
  const exportFile = useAction(() =>
    copyOfSnapshot(snapshot.name, backupFileName('snapshot', snapshot.at)).then(
      (file) => file.offer(OFFER_WAYS.at(-1) ?? 'save'),
      refusalFor,
    ),
  );
  const remove = useAction(async () => {
    await inTurn(() => deleteSnapshot(snapshot.name));
    return ok(onDeleted());
  });
  return (
    <ButtonRow>
      <Button
        grow
        label={t('backup.recovery.exportSound')}
        busy={exportFile.busy}
        onPress={() => void exportFile.run()}
      />
      <Button grow kind="danger" label={t('common.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={t('backup.snapshots.deleteTitle', { at: snapshot.at })}
          body={t(`backup.snapshots.deleteBody.${snapshot.records}`)}
          confirm={t('common.delete')}
          busy={remove.busy}
          onConfirm={() => void remove.run()}
          onClose={() => setAsking(false)}
        />
      )}
    </ButtonRow>
  );
}
