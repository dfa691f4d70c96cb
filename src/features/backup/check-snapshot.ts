import { isDeviceFault } from '@/common/books/failures';
import { inTurn, listSnapshots, noteSnapshots } from '@/common/books/snapshots';
import { discardStaged, formatOf, stageOwnCopy, type Staged } from '@/common/books/staging';
import { holdsTip, readTip } from '@/data/backup/compare';
import { drizzleOver } from '@/data/books/books';
import { MIGRATIONS } from '@/data/books/migration-list';
import { isAsSound, type Snapshot, type SnapshotCheck, type SnapshotNote } from '@/domain/backup/snapshot';
import { ok, type Result } from '@/domain/problem';
import type { DatabaseFile } from '@/platform/books/database-file';
import { copyOfSnapshot, snapshotInPlace } from '@/platform/books/snapshot-files';

import { healthOf, UNREADABLE } from './health';

/** Books of an older format are migrated to be checked, which must not happen to the snapshot itself. */
async function fileToCheck(name: string): Promise<DatabaseFile> {
  const file = await snapshotInPlace(name);
  const format = await formatOf(file);
  return format.ok && format.value < MIGRATIONS.length ? copyOfSnapshot(name) : file;
}

interface Comparison {
  check: SnapshotCheck;
  /** The snapshots that have no record which the checked one lacks. */
  held: Snapshot[];
}

async function compareReadable(staged: Staged, others: readonly Snapshot[]): Promise<Comparison> {
  const db = drizzleOver(staged.connection);
  const { lastPass } = staged.summary;
  const own: SnapshotCheck = { ...(await healthOf(staged)), tip: await readTip(db), lastPass, heldBy: [] };
  const held: Snapshot[] = [];
  for (const other of others) {
    const { check } = other;
    if (check?.tip && isAsSound(own, check) && (await holdsTip(db, check.tip))) held.push(other);
  }
  // After a restore to an earlier day, this snapshot may equal that day's. Whichever snapshots hold that one then hold
  // this one too.
  const holders = others.flatMap(({ check }) =>
    check?.tip === own.tip && isAsSound(check, own) ? check.heldBy : [],
  );
  const heldBy = others.filter((other) => holders.includes(other.name) && !held.includes(other));
  return { check: { ...own, heldBy: heldBy.map(({ name }) => name) }, held };
}

/**
 * An unreadable daily snapshot takes the place of the unreadable one before it. Damaged books that stay in use would
 * otherwise fill the device with them.
 */
function compareUnreadable({ serial, reason }: Snapshot, others: readonly Snapshot[]): Comparison {
  const isDayBefore = (other: Snapshot): boolean =>
    reason === 'daily' && other.reason === 'daily' && other.serial === serial - 1;
  return {
    check: { ...UNREADABLE, tip: null, lastPass: null, heldBy: [] },
    held: others.filter((other) => isDayBefore(other) && other.check?.tip === null),
  };
}

/** Checks a snapshot as Restore would, and notes which older ones it holds in full, so that those may be deleted. */
export async function checkSnapshot(snapshot: Snapshot): Promise<Result<SnapshotCheck>> {
  const others = await inTurn(listSnapshots);
  const file = await fileToCheck(snapshot.name);
  const staged = await stageOwnCopy(file);
  if (!staged.ok) file.discard();
  if (!staged.ok && isDeviceFault(staged)) return staged;

  const { check, held } = staged.ok
    ? await compareReadable(staged.value, others).finally(() => discardStaged(staged.value))
    : compareUnreadable(snapshot, others);
  const notes: Record<string, SnapshotNote> = { [snapshot.name]: { check } };
  for (const { name, check: other } of held)
    notes[name] = {
      check: other && { ...other, heldBy: [...stillKept(other.heldBy, others), snapshot.name] },
    };
  noteSnapshots(notes);
  return ok(check);
}

const stillKept = (names: readonly string[], snapshots: readonly Snapshot[]): string[] =>
  names.filter((name) => snapshots.some((snapshot) => snapshot.name === name));
