import { isCorruption } from '@/data/backup/backup-check';
import { carryNumbers } from '@/data/backup/numbering';
import { drizzleOver } from '@/data/books/books';
import { transaction, type Connection } from '@/data/books/connection';
import { databaseState, migrate, tuneConnection } from '@/data/books/migrate';
import { MIGRATIONS } from '@/data/books/migration-list';
import { currentLetterhead } from '@/data/settings/business';
import { ok, type Refusal, type Result } from '@/domain/problem';
import { closeDatabase } from '@/platform/books/database';
import { deleteLiveDatabase, liveFileSize, openLiveDatabase } from '@/platform/books/live-database';
import { changeNotes, readNotes } from '@/platform/device/device-notes';
import { logError } from '@/platform/errors/log';
import { sha256 } from '@/platform/device/sha256';

import { isFullStorage, refusalFor } from './failures';
import { knownNumbers } from './known-numbers';
import { keepSnapshot, listSnapshots } from './snapshots';

export type OpenFailure = 'damaged' | 'newer' | 'missing' | 'updateFailed' | 'storageFull' | 'unavailable';
export type Opening = { connection: Connection } | { failure: OpenFailure };

export interface OpenOptions {
  mayBeEmpty?: boolean;
  /** From 0 to 1, while older books are being brought up to date. */
  onProgress?: (done: number) => void;
}

const unlessFull = (refusal: Refusal, failure: OpenFailure): OpenFailure =>
  isFullStorage(refusal) ? 'storageFull' : failure;

function failureFrom(error: unknown, otherwise: OpenFailure): OpenFailure {
  const refusal = refusalFor(error);
  return isCorruption(error) ? 'damaged' : unlessFull(refusal, otherwise);
}

async function hadBooks(): Promise<boolean> {
  return readNotes().hasBooks === true || (await listSnapshots()).length > 0;
}

/** An update that fails at every start must not add a snapshot each time. */
async function keepBeforeUpdate(): Promise<Result<unknown>> {
  const [newest] = await listSnapshots();
  const isKept = newest?.reason === 'migration' && newest.size === (await liveFileSize()) && !newest.check;
  return isKept ? ok() : keepSnapshot('migration');
}

/** Empty books that take the place of lost ones go on from the numbers that the device remembers. */
async function carryKnownNumbers(connection: Connection): Promise<void> {
  const [lost] = knownNumbers();
  const db = drizzleOver(connection);
  if (lost) await transaction(connection, () => carryNumbers({ db, now: Date.now() }, lost.series));
}

async function makeReady(
  connection: Connection,
  { mayBeEmpty, onProgress }: OpenOptions,
): Promise<OpenFailure | null> {
  const state = await databaseState(connection, MIGRATIONS.length);
  if (state === 'foreign') return 'damaged';
  if (state === 'newer') return 'newer';
  if (state === 'empty' && !mayBeEmpty && (await hadBooks())) return 'missing';
  if (state === 'older') {
    onProgress?.(0);
    const kept = await keepBeforeUpdate();
    if (!kept.ok) return unlessFull(kept, 'updateFailed');
  }
  await tuneConnection(connection);
  try {
    await migrate(connection, MIGRATIONS, { sha256, onProgress });
  } catch (error) {
    return failureFrom(error, state === 'older' ? 'updateFailed' : 'unavailable');
  }
  if (state === 'empty') await carryKnownNumbers(connection);
  // Every screen waits on this read, so damage here would leave no way to reach Restore.
  await currentLetterhead(drizzleOver(connection));
  if (!readNotes().hasBooks) changeNotes({ hasBooks: true });
  return null;
}

/** Opens the device's books and brings them up to date. It starts empty ones only on a new device, or when told. */
export async function openBooks(options: OpenOptions = {}): Promise<Opening> {
  let connection: Connection | undefined;
  let failure: OpenFailure | null;
  try {
    connection = await openLiveDatabase();
    failure = await makeReady(connection, options);
    if (!failure) return { connection };
  } catch (error) {
    failure = failureFrom(error, 'unavailable');
  }
  if (connection) await closeDatabase(connection).catch(logError);
  return { failure };
}

/** Keeps a file that would not open among the snapshots. False means that there was none. */
export async function keepUnopenedFile(): Promise<Result<boolean>> {
  if ((await liveFileSize()) === 0) return ok(false);
  const kept = await keepSnapshot('damaged');
  return kept.ok ? ok(true) : kept;
}

/** Clears the place of a file that would not open, once it has been kept. */
export async function setAsideLiveFile(): Promise<Result<unknown>> {
  const kept = await keepUnopenedFile();
  if (kept.ok && kept.value) await deleteLiveDatabase();
  return kept;
}
