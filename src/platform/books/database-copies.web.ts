import type { Result } from '@/domain/problem';
import { chooseFile, type FileLimit } from '@/platform/exchange/choose-file';
import { saveFile } from '@/platform/exchange/files.web';

import { DATABASE_TYPE, type DatabaseFile, type Lender, type OfferWay, type OpenCopy } from './database-file';
import { isLive, liveBytes } from './live-database.web';
import { openInMemory, startWorker, type Bytes } from './database.web';

export const OFFER_WAYS: readonly OfferWay[] = ['save'];

const bytesOf = async (content: Blob | Bytes): Promise<Bytes> =>
  content instanceof Blob ? new Uint8Array(await content.arrayBuffer()) : content;

export function asDatabaseFile(source: Blob | Bytes, name: string): DatabaseFile {
  let content = source;
  return {
    name,
    get size() {
      return content instanceof Blob ? content.size : content.length;
    },
    readStart: (length) => bytesOf(content.slice(0, length)),
    open: () => openInMemory(content),
    async edit(change) {
      const copy = await openInMemory(content);
      try {
        await change(copy);
        content = await copy.bytes();
      } finally {
        await copy.close();
      }
    },
    offer: async () => saveFile({ name, mimeType: DATABASE_TYPE, bytes: await bytesOf(content) }),
    discard() {},
  };
}

export function emptyDatabaseFile(name: string): DatabaseFile {
  return asDatabaseFile(new Blob(), name);
}

/** Browsers only. It is one read, which is short enough for writes to wait behind. */
export function liveContent(books?: Lender): Promise<Bytes> {
  return books ? books.borrow(liveBytes) : liveBytes();
}

export async function copyOfLiveFile(name: string, books?: Lender): Promise<DatabaseFile> {
  return asDatabaseFile(await liveContent(books), name);
}

export function pickDatabaseFile(limit: FileLimit): Promise<Result<DatabaseFile | null>> {
  return chooseFile(limit, async ({ name, file }) => asDatabaseFile(file!, name));
}

export async function openTwin(books: Lender): Promise<OpenCopy | undefined> {
  // The sample store is not in the live file.
  const content = await books.borrow(async (connection) => (isLive(connection) ? liveBytes() : undefined));
  return content && startWorker('openInMemory', content);
}
