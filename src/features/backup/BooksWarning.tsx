import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { changeNotes, type DeviceNotes } from '@/platform/device/device-notes';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { Banner } from '@/ui/layout/Banner';

import { tendSnapshots } from './tend-snapshots';

/** The gravest thing that the daily snapshot has found. */
export function warningIn({
  health,
  seenFaults,
  snapshotTrouble,
  folder,
}: DeviceNotes): 'damaged' | 'disagrees' | 'folder' | DeviceNotes['snapshotTrouble'] {
  if (health?.isDamaged) return 'damaged';
  if (health?.faults && health.faults !== seenFaults) return 'disagrees';
  return snapshotTrouble ?? (folder?.failed ? 'folder' : undefined);
}

export function BooksWarning({ notes }: { notes: DeviceNotes }): ReactElement | null {
  const books = useBooks();
  const navigation = useAppNavigation();
  const tend = useAction(() => tendSnapshots(books));
  const warning = warningIn(notes);
  if (!warning) return null;

  const retry = { label: t('common.retry'), busy: tend.busy, onPress: () => void tend.run() };
  const action = {
    damaged: { label: t('backup.warning.whatToDo'), onPress: () => navigation.navigate('Restore') },
    disagrees: {
      label: t('backup.warning.whatToDo'),
      onPress() {
        changeNotes({ seenFaults: notes.health?.faults });
        navigation.navigate('CheckBooks');
      },
    },
    storageFull: retry,
    snapshotFailed: retry,
    folder: { label: t('backup.backUp'), onPress: () => navigation.navigate('Backup') },
  }[warning];
  return (
    <Banner tone="red" text={t(`backup.warning.${warning}`)}>
      <Button kind="text" {...action} />
    </Banner>
  );
}
