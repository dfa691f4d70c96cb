import type { SnapshotFile } from '@/domain/backup/snapshot';

import { asDatabaseFile, liveContent } from './database-copies.web';
import type { DatabaseFile, Lender } from './database-file';
import { filesIn } from './live-database.web';

/** The page stands still while the browser takes in what is to be written. */
const PART_BYTES = 8_000_000;

// Plain files beside expo-sqlite's pool, which has too few places for them.
async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('snapshots', { create: true });
}

/** A file stays empty, with a swap file beside it, until its writing ends. */
const isWhole = ({ name, size }: File): boolean => size > 0 && name.endsWith('.db');

export async function listSnapshotFiles(): Promise<SnapshotFile[]> {
  return (await filesIn(await folder())).filter(isWhole);
}

export async function writeSnapshotFile(name: string, books?: Lender): Promise<void> {
  for (const file of await filesIn(await folder())) if (!isWhole(file)) await deleteSnapshotFile(file.name);
  const content = await liveContent(books);
  const writer = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
  // This claims the room first. When it runs out in the middle of a write, Chromium may call the content unreadable.
  await writer.truncate(content.length);
  for (let at = 0; at < content.length; at += PART_BYTES)
    await writer.write(content.subarray(at, at + PART_BYTES));
  await writer.close();
}

export async function copyOfSnapshot(name: string, copyName = name): Promise<DatabaseFile> {
  return asDatabaseFile(await (await (await folder()).getFileHandle(name)).getFile(), copyName);
}

/** A browser opens every file in memory, so the file itself is as good as a copy. */
export const snapshotInPlace = copyOfSnapshot;

export async function deleteSnapshotFile(name: string): Promise<void> {
  await (await folder()).removeEntry(name);
}
