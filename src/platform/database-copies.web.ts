import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/data/connection';
import type { Result } from '@/domain/problem';

import { chooseFile, type FileLimit } from './choose-file';
import { connectTo, databaseBehind } from './database';
import { DATABASE_TYPE, type DatabaseFile, type OfferWay } from './database-file';
import { saveFile } from './files.web';
import { liveBlob } from './live-database.web';

export const OFFER_WAYS: readonly OfferWay[] = ['save'];

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

// Copies open in memory: expo-sqlite's pool has six files in all, and the books and their journal need them.
export function asDatabaseFile(content: Blob | Uint8Array, name: string): DatabaseFile {
  const isBlob = content instanceof Blob;
  const whole = async (): Promise<Uint8Array> => (isBlob ? bytesOf(content) : content);
  return {
    name,
    size: isBlob ? content.size : content.length,
    readStart: async (length) => (isBlob ? bytesOf(content.slice(0, length)) : content.slice(0, length)),
    // Without its own options, a later scratch database would be given this one.
    open: async () => connectTo(await deserializeDatabaseAsync(await whole(), { useNewConnection: true })),
    offer: async () => saveFile({ name, mimeType: DATABASE_TYPE, bytes: await whole() }),
    discard() {},
  };
}

export async function copyOfBooks(connection: Connection, name: string): Promise<DatabaseFile> {
  return asDatabaseFile(await databaseBehind(connection).serializeAsync(), name);
}

export async function copyOfLiveFile(name: string): Promise<DatabaseFile> {
  return asDatabaseFile(await liveBlob(), name);
}

export function pickDatabaseFile(limit: FileLimit): Promise<Result<DatabaseFile | null>> {
  return chooseFile(limit, async ({ name, file }) => asDatabaseFile(file!, name));
}
