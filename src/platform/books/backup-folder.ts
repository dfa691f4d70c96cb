import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { backupFileName } from '@/domain/backup/backup-file';
import { SNAPSHOTS_KEPT } from '@/domain/backup/retention';
import type { Snapshot } from '@/domain/backup/snapshot';
import { ok, type Result } from '@/domain/problem';
import { changeNotes, readNotes, type BackupFolder } from '@/platform/device/device-notes';
import { callDevice } from '@/platform/errors/device-call';
import { pickFolder, putIfFree, shownName } from '@/platform/exchange/folders';
import { outboxFile } from '@/platform/exchange/outbox';

import { snapshotFile } from './snapshot-files';

/** iOS forgets a picked folder when the app closes. */
export const canKeepFolder = (): boolean => Platform.OS === 'android';

/** Whether a folder was chosen. */
export function chooseBackupFolder(): Promise<Result<boolean>> {
  return callDevice('fileNotSaved', async () => {
    const picked = await pickFolder();
    if (!picked) return ok(false);
    const { folder } = readNotes();
    const copies = folder?.uri === picked.uri ? folder.copies : [];
    changeNotes({ folder: { uri: picked.uri, name: shownName(picked), copies, failed: false } });
    return ok(true);
  });
}

/** Gives the app's copies in the folder, the new one last. */
async function addCopy({ uri, copies }: BackupFolder, snapshot: Snapshot): Promise<string[]> {
  const kept = copies.filter((copy) => new File(copy).exists);
  const named = outboxFile(backupFileName('snapshot', snapshot.at));
  let isMoved = false;
  try {
    await snapshotFile(snapshot.name).copy(named);
    // Only a move tells the address that the folder gave the file.
    isMoved = await putIfFree(named, new Directory(uri), 'move');
  } finally {
    if (!isMoved && named.exists) named.delete();
  }
  if (!isMoved) throw new Error('The folder has a file of this name');
  return [...kept, named.uri];
}

/** Does nothing until a folder has been chosen. */
export async function copyToBackupFolder(snapshot: Snapshot): Promise<Result<void>> {
  const { folder } = readNotes();
  if (!folder) return ok();
  const copied = await callDevice('fileNotSaved', async () => {
    const copies = await addCopy(folder, snapshot);
    for (const old of copies.splice(0, copies.length - SNAPSHOTS_KEPT.daily)) new File(old).delete();
    changeNotes({ folder: { ...folder, copies, failed: false }, backedUpAt: snapshot.at });
    return ok();
  });
  if (!copied.ok) changeNotes({ folder: { ...folder, failed: true } });
  return copied;
}
