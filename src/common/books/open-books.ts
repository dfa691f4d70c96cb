import { isCorruption } from '@/data/backup/backup-check';
import { drizzleOver } from '@/data/books/books';
import type { Connection } from '@/data/books/connection';
import { databaseState, migrate, tuneConnection } from '@/data/books/migrate';
import { MIGRATIONS } from '@/data/books/migration-list';
import { currentLetterhead } from '@/data/settings/business';
import { ok, type Refusal, type Result } from '@/domain/problem';
import { deleteLiveDatabase, liveFileSize, openLiveDatabase } from '@/platform/books/live-database';
import { changeNotes, readNotes } from '@/platform/device/device-notes';

import { refusalFor } from './failures';
import { holding, keepSnapshot, listSnapshots } from './snapshots';
import { closeQuietly } from './staging';

export type OpenFailure = 'damaged' | 'newer' | 'missing' | 'updateFailed' | 'storageFull' | 'unavailable';
export type Opening = { connection: Connection } | { failure: OpenFailure };

const unlessFull = ({ problems }: Refusal, failure: OpenFailure): OpenFailure =>
  problems[0]?.code === 'storageFull' ? 'storageFull' : failure;

function failureFrom(error: unknown, otherwise: OpenFailure): OpenFailure {
  const refusal = refusalFor(error);
  return isCorruption(error) ? 'damaged' : unlessFull(refusal, otherwise);
}

async function hadBooks(): Promise<boolean> {
  return readNotes().hasBooks === true || (await listSnapshots()).length > 0;
}

async function makeReady(connection: Connection, mayBeEmpty: boolean): Promise<OpenFailure | null> {
  const state = await databaseState(connection, MIGRATIONS.length);
  if (state === 'foreign') return 'damaged';
  if (state === 'newer') return 'newer';
  if (state === 'empty' && !mayBeEmpty && (await hadBooks())) return 'missing';
  if (state === 'older') {
    const kept = await keepSnapshot('migration', holding(connection));
    if (!kept.ok) return unlessFull(kept, 'updateFailed');
  }
  try {
    await migrate(connection, MIGRATIONS);
  } catch (error) {
    return failureFrom(error, state === 'older' ? 'updateFailed' : 'unavailable');
  }
  await tuneConnection(connection);
  // Every screen waits on this read, so damage here would leave no way to reach Restore.
  await currentLetterhead(drizzleOver(connection));
  if (!readNotes().hasBooks) changeNotes({ hasBooks: true });
  return null;
}

/** Opens the device's books and brings them up to date. It starts empty ones only on a new device, or when told. */
export async function openBooks({ mayBeEmpty = false } = {}): Promise<Opening> {
  let connection: Connection | undefined;
  let failure: OpenFailure | null;
  try {
    connection = await openLiveDatabase();
    failure = await makeReady(connection, mayBeEmpty);
    if (!failure) return { connection };
  } catch (error) {
    failure = failureFrom(error, 'unavailable');
  }
  if (connection) await closeQuietly(connection);
  return { failure };
}

/** Keeps a file that would not open among the snapshots, and only then clears its place. */
export async function setAsideLiveFile(): Promise<Result<void>> {
  if ((await liveFileSize()) === 0) return ok();
  const kept = await keepSnapshot('damaged');
  if (!kept.ok) return kept;
  await deleteLiveDatabase();
  return ok();
}
