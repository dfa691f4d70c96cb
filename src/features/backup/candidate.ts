import { refusalFor } from '@/common/books/failures';
import { knownNumbers } from '@/common/books/known-numbers';
import { inTurn } from '@/common/books/snapshots';
import { discardStaged, stage, stageOwnCopy, withEmptyBooks, type Staged } from '@/common/books/staging';
import type { AuditOptions } from '@/data/audit/walk';
import { unlessDamaged } from '@/data/backup/backup-check';
import { readBackupDate } from '@/data/backup/backup-date';
import { lossesFrom, type Losses } from '@/data/backup/compare';
import { readNumbering, supplyMissingSeries } from '@/data/backup/numbering';
import { drizzleOver, type Books } from '@/data/books/books';
import { MIGRATIONS } from '@/data/books/migration-list';
import { backupFileName, MAX_BACKUP_BYTES, timeInFileName } from '@/domain/backup/backup-file';
import { planNumbering, withNumbering, type Numbering, type NumberingPlan } from '@/domain/backup/numbering';
import type { Snapshot } from '@/domain/backup/snapshot';
import { ok, type Result } from '@/domain/problem';
import { copyOfLiveFile, pickDatabaseFile } from '@/platform/books/database-copies';
import type { DatabaseFile } from '@/platform/books/database-file';
import { copyOfSnapshot } from '@/platform/books/snapshot-files';

/** Where a restore goes: over the open books, or with null, in place of books that would not open. */
export type RestoreTarget = Books | null;

/** A picked file, the live books themselves, or a snapshot. */
type Source = 'file' | 'live' | Snapshot;

/** Checked books that are waiting for the user's word. */
export interface Candidate extends Staged {
  source: Source;
  /** Null where neither the file nor its name tells. */
  madeAt: number | null;
  /** Null where the device has no books that could be read. */
  replaces: Numbering | null;
  /** Null also where the device's books are too damaged to compare. */
  losses: Losses | null;
  plan: NumberingPlan;
  discard(): Promise<void>;
}

/** How the books would go on numbering if they took the place of `live` now. */
export function planFor(backup: Numbering, source: Source, live: Numbering | null): NumberingPlan {
  // A picked file may hold books that went on issuing on another device, so the counters remembered here may be behind.
  // This device's own copies cannot.
  const known = knownNumbers().map((books) => ({
    ...books,
    isComplete: books.isComplete && source !== 'file',
  }));
  return planNumbering(backup, live ? withNumbering(known, { ...live, isComplete: true }) : known);
}

async function compare(target: RestoreTarget, staged: Staged, source: Source): Promise<Result<Candidate>> {
  const db = drizzleOver(staged.connection);
  if (staged.findings.length > 0)
    await withEmptyBooks(MIGRATIONS.length, (empty) => supplyMissingSeries(db, drizzleOver(empty)));
  const summary = { ...staged.summary, ...(await readNumbering(db)) };
  const replaces = target && (await unlessDamaged(target.read(readNumbering), null));
  return ok({
    ...staged,
    summary,
    source,
    madeAt:
      typeof source === 'object'
        ? source.at
        : ((await readBackupDate(db)) ?? timeInFileName(staged.file.name)),
    replaces,
    losses: target && replaces && (await unlessDamaged(target.read(lossesFrom, db), null)),
    plan: planFor(summary, source, replaces),
    discard: () => discardStaged(staged),
  });
}

async function prepare(
  target: RestoreTarget,
  file: DatabaseFile,
  source: Source,
  options: AuditOptions,
): Promise<Result<Candidate>> {
  const staged = await (source === 'file' ? stage : stageOwnCopy)(file, options);
  if (!staged.ok) {
    file.discard();
    return staged;
  }
  const prepared = await compare(target, staged.value, source).catch(refusalFor);
  if (!prepared.ok) await discardStaged(staged.value);
  return prepared;
}

/** Null means that the user cancelled the picker. */
export async function preparePickedFile(
  target: RestoreTarget,
  options: AuditOptions = {},
): Promise<Result<Candidate | null>> {
  const picked = await pickDatabaseFile({ maxBytes: MAX_BACKUP_BYTES });
  if (!picked.ok) return picked;
  return picked.value ? prepare(target, picked.value, 'file', options) : ok(null);
}

export function prepareSnapshot(
  target: RestoreTarget,
  snapshot: Snapshot,
  options: AuditOptions = {},
): Promise<Result<Candidate>> {
  return copyOfSnapshot(snapshot.name).then((file) => prepare(target, file, snapshot, options), refusalFor);
}

/** What can still be read of damaged books, to be restored in their place. */
export function prepareRescue(target: RestoreTarget, options: AuditOptions = {}): Promise<Result<Candidate>> {
  const copying = inTurn(() => copyOfLiveFile(backupFileName('damaged', Date.now()), target ?? undefined));
  return copying.then((file) => prepare(target, file, 'live', options), refusalFor);
}
