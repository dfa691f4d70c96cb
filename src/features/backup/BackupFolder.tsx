import type { ReactElement } from 'react';

import { SNAPSHOTS_KEPT } from '@/domain/backup/retention';
import { t } from '@/i18n/t';
import { chooseBackupFolder } from '@/platform/books/backup-folder';
import { changeNotes } from '@/platform/device/device-notes';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { Banner } from '@/ui/layout/Banner';
import { ButtonRow, Section } from '@/ui/layout/layout';
import { Muted } from '@/ui/text';

import { tendSnapshots } from './tend-snapshots';
import { useDeviceNotes } from './useDeviceNotes';

export function BackupFolder(): ReactElement {
  const books = useBooks();
  const { folder } = useDeviceNotes();
  // The first copy is made at once, so that a folder that cannot be written to shows while the user is here.
  const choose = useAction<[], unknown>(async () => {
    const chosen = await chooseBackupFolder();
    return chosen.ok && chosen.value ? tendSnapshots(books, { takeOneNow: true }) : chosen;
  });
  return (
    <Section title={t('backup.folder.title')}>
      <Muted>{t('backup.folder.intro', { kept: SNAPSHOTS_KEPT.daily })}</Muted>
      {folder && (
        <Banner
          tone={folder.failed ? 'red' : 'plain'}
          icon="folder-outline"
          text={t(folder.failed ? 'backup.folder.failed' : 'backup.folder.chosen', { name: folder.name })}
        />
      )}
      <ButtonRow>
        <Button grow label={t('backup.folder.choose')} busy={choose.busy} onPress={() => void choose.run()} />
        {folder && (
          <Button grow label={t('backup.folder.stop')} onPress={() => changeNotes({ folder: undefined })} />
        )}
      </ButtonRow>
    </Section>
  );
}
