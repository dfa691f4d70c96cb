import type { Result } from '@/domain/problem';
import { chooseFile, type FileLimit } from '@/platform/exchange/choose-file';
import { saveFile } from '@/platform/exchange/files.web';

import { copyUndisturbed } from './copy-undisturbed';
import { DATABASE_TYPE, type DatabaseFile, type Lender, type OfferWay } from './database-file';
import { liveBlob } from './live-database.web';
import { openInMemory } from './database.web';

export const OFFER_WAYS: readonly OfferWay[] = ['save'];

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

export function asDatabaseFile(source: Blob, name: string): DatabaseFile {
  let content = source;
  return {
    name,
    get size() {
      return content.size;
    },
    readStart: (length) => bytesOf(content.slice(0, length)),
    open: () => openInMemory(content),
    async edit(change) {
      const copy = await openInMemory(content);
      try {
        await change(copy);
        content = new Blob([await copy.bytes()]);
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

/** Browsers only. The live file's own blob is a view of it, which is void after the next write. */
export function liveContent(books?: Lender): Promise<Blob> {
  return copyUndisturbed(books, async () => new Response((await liveBlob()).stream()).blob());
}

export async function copyOfLiveFile(name: string, books?: Lender): Promise<DatabaseFile> {
  return asDatabaseFile(await liveContent(books), name);
}

export function pickDatabaseFile(limit: FileLimit): Promise<Result<DatabaseFile | null>> {
  return chooseFile(limit, async ({ name, file }) => asDatabaseFile(file!, name));
}
