import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/data/books/connection';

import { connectTo, DATABASE_NAME } from './database';

// This is expo-sqlite's usual folder. Naming it makes sure that SQLite and a file copy mean the same file.
const folder = (): Directory => new Directory(Paths.document, 'SQLite');

/** Settles once no other copy of the app holds the books. A phone runs only one. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}

export async function openLiveDatabase(): Promise<Connection> {
  return connectTo(await openDatabaseAsync(DATABASE_NAME, {}, folder().uri));
}

/** Close it first. */
export function deleteLiveDatabase(): Promise<void> {
  return deleteDatabaseAsync(DATABASE_NAME, folder().uri);
}

/** Phones only. */
export function liveFile(): File {
  return new File(folder(), DATABASE_NAME);
}

export async function liveFileSize(): Promise<number> {
  return liveFile().exists ? liveFile().size : 0;
}
