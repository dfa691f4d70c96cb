import { Directory, File, Paths } from 'expo-file-system';

import { changeCount } from '@/data/backup/backup';

import { copyOfFile, fillOrRemove } from './database-copies';
import type { DatabaseFile, Lender } from './database-file';
import { liveFile } from './live-database';

/** A snapshot must not take the space that the next passes need. */
const SPARE_BYTES = 20_000_000;

const folder = (): Directory => new Directory(Paths.document, 'snapshots');

export async function listSnapshotFiles(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];
}

/** Copies beside the running app, so that no Issue waits. Only if one came in between does it copy again, alone. */
async function copyUndisturbed(books: Lender, copy: () => Promise<void>): Promise<void> {
  const before = await books.borrow(changeCount);
  await copy();
  if ((await books.borrow(changeCount)) !== before) await books.borrow(copy);
}

/** With no `books`, the live file is one that would not open, and is kept as it lies. */
export async function writeSnapshotFile(name: string, books?: Lender): Promise<void> {
  if (Paths.availableDiskSpace < liveFile().size + SPARE_BYTES)
    throw new Error('ENOSPC: no room for a snapshot');
  folder().create({ idempotent: true });
  // It gets its name only when whole, so a crash leaves no snapshot that is half written.
  const partial = new File(folder(), 'partial');
  const copy = (): Promise<void> => liveFile().copy(partial, { overwrite: true });
  await fillOrRemove(partial, () => (books ? copyUndisturbed(books, copy) : copy()));
  partial.rename(name);
}

export function copyOfSnapshot(name: string): Promise<DatabaseFile> {
  return copyOfFile(snapshotFile(name), name);
}

export async function deleteSnapshotFile(name: string): Promise<void> {
  snapshotFile(name).delete();
}

/** Phones only. */
export function snapshotFile(name: string): File {
  return new File(folder(), name);
}
