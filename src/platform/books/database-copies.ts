import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/data/books/connection';
import { ok, type Result } from '@/domain/problem';
import type { FileLimit } from '@/platform/exchange/choose-file';
import { pickStoredFile, saveStoredFile } from '@/platform/exchange/files';
import { outboxFile } from '@/platform/exchange/outbox';
import { shareStoredFile } from '@/platform/exchange/share';

import { copyUndisturbed } from './copy-undisturbed';
import { closingAfter } from './closing';
import { closeDatabase, connectTo, copyDatabase } from './database';
import { DATABASE_TYPE, type DatabaseFile, type Lender, type OfferWay, type OpenCopy } from './database-file';
import { liveFile } from './live-database';

export const OFFER_WAYS: readonly OfferWay[] = ['save', 'share'];

function remove(file: File): void {
  if (file.exists) file.delete();
}

export function asDatabaseFile(file: File, name = file.name): DatabaseFile {
  const open = async (): Promise<Connection> =>
    connectTo(await openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri));
  return {
    name,
    get size() {
      return file.size;
    },
    async readStart(length) {
      const handle = file.open();
      try {
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    async open() {
      const from = await open();
      return { ...from, copyInto: (to) => copyDatabase({ from, to }), close: () => closeDatabase(from) };
    },
    edit: async (change) => void (await closingAfter(await open(), change)),
    offer: (way) =>
      ({ share: shareStoredFile, save: saveStoredFile })[way]({ uri: file.uri, mimeType: DATABASE_TYPE }),
    discard: () => remove(file),
  };
}

/** Phones only. Half a file would hold on to the very space that was lacking. */
export async function fillOrRemove(file: File, fill: () => Promise<void>): Promise<void> {
  try {
    await fill();
  } catch (error) {
    remove(file);
    throw error;
  }
}

/** Phones only. */
export async function copyOfFile(source: File, name: string): Promise<DatabaseFile> {
  const copy = outboxFile(name);
  await fillOrRemove(copy, () => source.copy(copy));
  return asDatabaseFile(copy);
}

export function emptyDatabaseFile(name: string): DatabaseFile {
  return asDatabaseFile(outboxFile(name));
}

/** The live file byte for byte, whether or not SQLite can read it. Give `books` if they are open. */
export async function copyOfLiveFile(name: string, books?: Lender): Promise<DatabaseFile> {
  const copy = outboxFile(name);
  await fillOrRemove(copy, () => copyUndisturbed(books, () => liveFile().copy(copy, { overwrite: true })));
  return asDatabaseFile(copy);
}

/** Null means that the user cancelled. */
export async function pickDatabaseFile(limit: FileLimit): Promise<Result<DatabaseFile | null>> {
  const picked = await pickStoredFile(limit);
  return picked.ok
    ? ok(picked.value && asDatabaseFile(new File(picked.value.uri), picked.value.name))
    : picked;
}

/** A second connection to the same books, to share a long read. Here it would need a copy on disk, so there is none. */
export async function openTwin(_books: Lender): Promise<OpenCopy | undefined> {
  return undefined;
}
