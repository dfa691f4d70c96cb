import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/data/books/connection';
import { logError } from '@/platform/errors/log';

import { connectTo, DATABASE_NAME } from './database';

// After a reload, the page before this one lets go of the lock, and then of the files, a moment late.
const RELOAD_GRACE_MS = 2000;
const RETRY_MS = 50;
const RETRIES = 300;
const FILES_HELD = /Access Handle|NoModificationAllowed|modification/i;

// expo-sqlite keeps each file under a random name, after a header that starts with its real one.
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

let claim: Promise<void> | undefined;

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

export async function openLiveDatabase(): Promise<Connection> {
  for (let retries = RETRIES; ; retries--) {
    try {
      return connectTo(await openDatabaseAsync(DATABASE_NAME));
    } catch (error) {
      if (retries === 0 || !FILES_HELD.test(String(error))) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

export async function deleteLiveDatabase(): Promise<void> {
  await deleteDatabaseAsync(DATABASE_NAME);
  await deleteDatabaseAsync(`${DATABASE_NAME}-journal`);
}

export async function filesIn(folder: FileSystemDirectoryHandle): Promise<File[]> {
  const handles = await Array.fromAsync(folder.values());
  return Promise.all(handles.filter((handle) => handle.kind === 'file').map((handle) => handle.getFile()));
}

/** The database's bytes as they lie in storage, for a file that SQLite itself cannot read. */
export async function liveBlob(): Promise<Blob> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  const label = `/${DATABASE_NAME}\0`;
  for (const file of await filesIn(pool)) {
    if ((await file.slice(0, label.length).text()) === label) return file.slice(POOL_HEADER_BYTES);
  }
  return new Blob();
}

export async function liveFileSize(): Promise<number> {
  return (await liveBlob()).size;
}
