import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { backupFileName } from '@/domain/backup-file';
import { ok, type Result } from '@/domain/problem';
import { SNAPSHOTS_KEPT, type Snapshot } from '@/domain/snapshot';

import { callDevice } from './device-call';
import { changeNotes, readNotes, type BackupFolder } from './device-notes';
import { pickFolder } from './files';
import { outboxFile } from './outbox';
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
    changeNotes({ folder: { uri: picked.uri, name: picked.name, copies, failed: false } });
    return ok(true);
  });
}

/** Gives the app's copies in the folder, the new one last. A provider may list files by ids, not by names. */
async function addCopy({ uri, copies }: BackupFolder, snapshot: Snapshot): Promise<string[]> {
  const folder = new Directory(uri);
  const list = (): string[] => folder.list().map((entry) => entry.uri);
  const before = new Set(list());
  const named = outboxFile(backupFileName('snapshot', snapshot.at));
  try {
    await snapshotFile(snapshot.name).copy(named);
    await named.copy(folder);
  } finally {
    if (named.exists) named.delete();
  }
  const added = list().filter((entry) => !before.has(entry));
  // If something else arrived meanwhile there is no telling which is ours, and neither may be deleted later.
  return [...copies.filter((copy) => before.has(copy)), ...(added.length === 1 ? added : [])];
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
