import type { Connection } from '@/data/books/connection';
import { logError } from '@/platform/errors/log';

import { startWorker, type Bytes, type InWorker } from './database.web';

const DATABASE_NAME = 'gate-pass.db';

// After a reload, the page before this one lets go of the lock, and then of the files, a moment late.
const RELOAD_GRACE_MS = 2000;
const RETRY_MS = 50;
const RETRIES = 150;
const FILES_HELD = /Access Handle|NoModificationAllowed|modification/i;

// expo-sqlite keeps each file under a random name, after a header that starts with its real one.
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

/** Enough for a pass of 200 lines in a large store. */
const KEPT_JOURNAL_BYTES = 8_000_000;

let claim: Promise<void> | undefined;
let live: InWorker | undefined;

function holdLockForLife(): Promise<void> {
  return new Promise((granted, failed) => {
    navigator.locks.request(DATABASE_NAME, () => new Promise(() => granted())).catch(failed);
  });
}

export async function claimStorage(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, RELOAD_GRACE_MS);
  try {
    await (claim ??= holdLockForLife());
  } finally {
    clearTimeout(timer);
  }
  // Not awaited: some browsers put the question to the user.
  navigator.storage.persist().catch(logError);
}

async function onStoredFile(request: 'openStored' | 'deleteStored'): Promise<InWorker> {
  for (let retries = RETRIES; ; retries--) {
    try {
      return await startWorker(request, POOL, DATABASE_NAME);
    } catch (error) {
      if (retries === 0 || !FILES_HELD.test(String(error))) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

/** Only one worker can hold the files, so every caller gets the same connection. */
export async function openLiveDatabase(): Promise<Connection> {
  if (live?.isOpen()) return live;
  live = await onStoredFile('openStored');
  // Told that it is alone, SQLite keeps its journal file and voids it at each commit, which is synced as before.
  // Making and deleting the file every time would cost three more syncs.
  await live.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_size_limit = ${KEPT_JOURNAL_BYTES}`);
  return live;
}

export function isLive(connection: Connection): boolean {
  return connection === live;
}

export async function deleteLiveDatabase(): Promise<void> {
  await (await onStoredFile('deleteStored')).close();
}

export async function filesIn(folder: FileSystemDirectoryHandle): Promise<File[]> {
  const handles = await Array.fromAsync(folder.values());
  return Promise.all(handles.filter((handle) => handle.kind === 'file').map((handle) => handle.getFile()));
}

async function liveBlob(): Promise<Blob> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  const label = `/${DATABASE_NAME}\0`;
  for (const file of await filesIn(pool)) {
    if ((await file.slice(0, label.length).text()) === label) return file.slice(POOL_HEADER_BYTES);
  }
  return new Blob();
}

/** The database's bytes as they lie in storage, whether or not SQLite can read them. */
export async function liveBytes(): Promise<Bytes> {
  return live?.isOpen()
    ? live.storedBytes(DATABASE_NAME)
    : new Uint8Array(await (await liveBlob()).arrayBuffer());
}

export async function liveFileSize(): Promise<number> {
  return (await liveBlob()).size;
}
