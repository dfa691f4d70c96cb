import PQueue from 'p-queue';

import type { Db, Books } from '@/data/books/books';
import type { Connection } from '@/data/books/connection';
import { currentLetterhead } from '@/data/settings/business';
import { isSampleStore } from '@/data/settings/sample-mark';
import {
  displacedSnapshots,
  isDailyDue,
  nextSnapshot,
  readSnapshotNames,
  type Snapshot,
  type SnapshotReason,
} from '@/domain/backup/snapshot';
import { ok, type Result } from '@/domain/problem';
import { copyToBackupFolder } from '@/platform/books/backup-folder';
import type { Lender } from '@/platform/books/database-file';
import { deleteSnapshotFile, listSnapshotFiles, writeSnapshotFile } from '@/platform/books/snapshot-files';

import { refusalFor } from './failures';

const turns = new PQueue({ concurrency: 1 });

/** Snapshots and restores take turns. Wait for a turn before borrowing the connection, never after. */
export function inTurn<T>(job: () => Promise<T>): Promise<T> {
  return turns.add(job);
}

/** Newest first. */
export async function listSnapshots(): Promise<Snapshot[]> {
  return readSnapshotNames(await listSnapshotFiles());
}

/** For a caller that already has the connection to itself. */
export function holding(connection: Connection): Lender {
  return { borrow: (job) => job(connection) };
}

/** Older snapshots go only once the new one is whole. */
export async function keepSnapshot(reason: SnapshotReason, lender?: Lender): Promise<Result<Snapshot>> {
  try {
    const taken = await listSnapshots();
    const snapshot = nextSnapshot(taken, reason, Date.now());
    await writeSnapshotFile(snapshot.name, lender);
    for (const { name } of displacedSnapshots(taken, reason)) await deleteSnapshotFile(name);
    return ok(snapshot);
  } catch (error) {
    return refusalFor(error, 'snapshotFailed');
  }
}

async function isWorthKeeping(db: Db): Promise<boolean> {
  return (await currentLetterhead(db)) !== null && !(await isSampleStore(db));
}

/** Call it outside any write. A daily one also goes to the chosen folder, if there is one. */
export function takeSnapshot(books: Books, reason: 'import' | 'daily'): Promise<Result<void>> {
  return inTurn(() => snapshotOf(books, reason));
}

export function takeDailySnapshotIfDue(books: Books): Promise<Result<void>> {
  return inTurn(async () =>
    isDailyDue(await listSnapshots(), Date.now()) ? snapshotOf(books, 'daily') : ok(),
  );
}

async function snapshotOf(books: Books, reason: SnapshotReason): Promise<Result<void>> {
  if (!(await books.read(isWorthKeeping))) return ok();
  const kept = await keepSnapshot(reason, books);
  if (!kept.ok) return kept;
  return reason === 'daily' ? copyToBackupFolder(kept.value) : ok();
}
