import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/data/books/connection';
import type { Result } from '@/domain/problem';
import { chooseFile, type FileLimit } from '@/platform/exchange/choose-file';
import { saveFile } from '@/platform/exchange/files.web';

import { closingAfter, connectTo, databaseBehind } from './database';
import { DATABASE_TYPE, type DatabaseFile, type OfferWay } from './database-file';
import { liveBlob } from './live-database.web';
import { queryApart } from './query-apart.web';

export const OFFER_WAYS: readonly OfferWay[] = ['save'];

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());
const blobOf = async (connection: Connection): Promise<Blob> =>
  new Blob([(await databaseBehind(connection).serializeAsync()) as Uint8Array<ArrayBuffer>]);

// Copies open in memory: expo-sqlite's pool has six files in all, and the books and their journal need them.
export function asDatabaseFile(source: Blob, name: string): DatabaseFile {
  let content = source;
  // Without its own options, a later scratch database would be given this one.
  const open = async (): Promise<Connection> =>
    connectTo(await deserializeDatabaseAsync(await bytesOf(content), { useNewConnection: true }));
  return {
    name,
    get size() {
      return content.size;
    },
    readStart: (length) => bytesOf(content.slice(0, length)),
    open,
    queryApart: (sql) => queryApart(content, sql),
    async edit(change) {
      content = await closingAfter(await open(), (copy) => change(copy).then(() => blobOf(copy)));
    },
    offer: async () => saveFile({ name, mimeType: DATABASE_TYPE, bytes: await bytesOf(content) }),
    discard() {},
  };
}

export async function copyOfBooks(connection: Connection, name: string): Promise<DatabaseFile> {
  return asDatabaseFile(await blobOf(connection), name);
}

export async function copyOfLiveFile(name: string): Promise<DatabaseFile> {
  return asDatabaseFile(await liveBlob(), name);
}

export function pickDatabaseFile(limit: FileLimit): Promise<Result<DatabaseFile | null>> {
  return chooseFile(limit, async ({ name, file }) => asDatabaseFile(file!, name));
}
