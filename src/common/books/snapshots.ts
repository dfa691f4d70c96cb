import PQueue from 'p-queue';

import { unlessDamaged } from '@/data/backup/backup-check';
import type { Db, Books } from '@/data/books/books';
import { currentLetterhead } from '@/data/settings/business';
import { isSampleStore } from '@/data/settings/sample-mark';
import {
  nextSnapshot,
  readSnapshots,
  type Snapshot,
  type SnapshotNote,
  type SnapshotReason,
} from '@/domain/backup/snapshot';
import { ok, refuse, type Result } from '@/domain/problem';
import type { Lender } from '@/platform/books/database-file';
import { liveFileSize } from '@/platform/books/live-database';
import { deleteSnapshotFile, listSnapshotFiles, writeSnapshotFile } from '@/platform/books/snapshot-files';
import { changeNotes, readNotes } from '@/platform/device/device-notes';
import { freeBytes } from '@/platform/errors/free-space';

import { refusalFor } from './failures';

/** A daily snapshot must not take the space that the next passes need. */
const SPARE_BYTES = 20_000_000;

const turns = new PQueue({ concurrency: 1 });

/** Snapshots and restores take turns. Wait for a turn before borrowing the connection, never after. */
export function inTurn<T>(job: () => Promise<T>): Promise<T> {
  return turns.add(job);
}

/** Newest first. */
export async function listSnapshots(): Promise<Snapshot[]> {
  return readSnapshots(await listSnapshotFiles(), readNotes().snapshots);
}

/** Adds to what is known of the snapshots with these names. */
export function noteSnapshots(changes: Record<string, SnapshotNote>): void {
  const { snapshots = {} } = readNotes();
  for (const [name, change] of Object.entries(changes)) snapshots[name] = { ...snapshots[name], ...change };
  changeNotes({ snapshots });
}

export async function deleteSnapshot(name: string): Promise<void> {
  await deleteSnapshotFile(name);
  const { snapshots = {} } = readNotes();
  delete snapshots[name];
  changeNotes({ snapshots });
}

/**
 * Only copies the file, since someone may be waiting. It is checked later, and displaces nothing until then.
 * Give `books` whenever the app could write to them meanwhile.
 */
export async function keepSnapshot(reason: SnapshotReason, books?: Lender): Promise<Result<string>> {
  try {
    const size = await (books ? books.borrow(liveFileSize) : liveFileSize());
    const needed = size + (reason === 'daily' ? SPARE_BYTES : 0);
    if ((await freeBytes()) < needed) return refuse({ code: 'storageFull' });
    const { name } = nextSnapshot(await listSnapshots(), reason, Date.now());
    await writeSnapshotFile(name, books);
    return ok(name);
  } catch (error) {
    return refusalFor(error, 'snapshotFailed');
  }
}

async function isWorthKeeping(db: Db): Promise<boolean> {
  return (await currentLetterhead(db)) !== null && !(await isSampleStore(db));
}

/** Call it outside any write. */
export function takeSnapshot(books: Books, reason: 'import' | 'daily'): Promise<Result<void>> {
  return inTurn(async () => {
    if (!(await unlessDamaged(books.read(isWorthKeeping), true))) return ok();
    const kept = await keepSnapshot(reason, books);
    return kept.ok ? ok() : kept;
  });
}
