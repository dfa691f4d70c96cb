import { databaseBehind } from './database';
import { asDatabaseFile } from './database-copies.web';
import type { DatabaseFile, Lender } from './database-file';
import { filesIn, liveBlob } from './live-database.web';

// Plain files beside expo-sqlite's pool, which has too few places for them.
async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('snapshots', { create: true });
}

/** A file stays empty, with a swap file beside it, until its writing ends. */
const isWhole = ({ name, size }: File): boolean => size > 0 && name.endsWith('.db');

export async function listSnapshotFiles(): Promise<string[]> {
  return (await filesIn(await folder())).filter(isWhole).map(({ name }) => name);
}

export async function writeSnapshotFile(name: string, books?: Lender): Promise<void> {
  for (const file of await filesIn(await folder())) if (!isWhole(file)) await deleteSnapshotFile(file.name);
  const content = await (books?.borrow((live) => databaseBehind(live).serializeAsync()) ?? liveBlob());
  const writer = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
  await writer.write(content as Blob | Uint8Array<ArrayBuffer>);
  await writer.close();
}

export async function copyOfSnapshot(name: string): Promise<DatabaseFile> {
  return asDatabaseFile(await (await (await folder()).getFileHandle(name)).getFile(), name);
}

export async function deleteSnapshotFile(name: string): Promise<void> {
  await (await folder()).removeEntry(name);
}
