import { Directory, File, Paths } from 'expo-file-system';

import type { SnapshotFile } from '@/domain/backup/snapshot';

import { copyUndisturbed } from './copy-undisturbed';
import { asDatabaseFile, copyOfFile, fillOrRemove } from './database-copies';
import type { DatabaseFile, Lender } from './database-file';
import { liveFile } from './live-database';

const folder = (): Directory => new Directory(Paths.document, 'snapshots');

export async function listSnapshotFiles(): Promise<SnapshotFile[]> {
  const entries = folder().exists ? folder().list() : [];
  return entries.map(({ name, size }) => ({ name, size: size ?? 0 }));
}

/** Give `books` whenever the app could write to them meanwhile. */
export async function writeSnapshotFile(name: string, books?: Lender): Promise<void> {
  folder().create({ idempotent: true });
  // It gets its name only when whole, so a crash leaves no snapshot that is half written.
  const partial = new File(folder(), 'partial');
  const copy = (): Promise<void> => liveFile().copy(partial, { overwrite: true });
  await fillOrRemove(partial, () => copyUndisturbed(books, copy));
  partial.rename(name);
}

export function copyOfSnapshot(name: string, copyName = name): Promise<DatabaseFile> {
  return copyOfFile(snapshotFile(name), copyName);
}

/** For reading only. It needs no free space, and discarding it leaves the snapshot. */
export async function snapshotInPlace(name: string): Promise<DatabaseFile> {
  return { ...asDatabaseFile(snapshotFile(name)), discard() {} };
}

export async function deleteSnapshotFile(name: string): Promise<void> {
  snapshotFile(name).delete();
}

/** Phones only. */
export function snapshotFile(name: string): File {
  return new File(folder(), name);
}
