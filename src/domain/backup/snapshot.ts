import { dayOf } from '../day';

/** A `restore` snapshot is a safety copy, and a `damaged` one is a database that would not open. */
const REASONS = ['daily', 'migration', 'restore', 'import', 'damaged'] as const;
export type SnapshotReason = (typeof REASONS)[number];

export interface SnapshotFile {
  name: string;
  size: number;
}

/** What reading some books from end to end has shown. */
export interface Health {
  /** SQLite cannot read all of the file. */
  isDamaged: boolean;
  /** Empty for books that are whole and add up. Otherwise it is equal for books with the same faults. */
  faults: string;
}

export interface SnapshotCheck extends Health {
  /**
   * Its last entries, from `readTip`, which no other books have unless they hold all of these. Null if it cannot be
   * read at all.
   */
  tip: string | null;
  lastPass: string | null;
  /** The names of other snapshots that hold every record of this one. */
  heldBy: string[];
}

export interface SnapshotNote {
  check?: SnapshotCheck;
  /** It holds records that a restore took out of the books. Its check, once made, tells where else they are. */
  hasLostRecords?: boolean;
  /** It holds items, drafts or open counts that a restore took out of the books. */
  hasLostWork?: boolean;
}

export interface Snapshot extends SnapshotFile, SnapshotNote {
  /** Orders snapshots, which the clock cannot be trusted to do. */
  serial: number;
  reason: SnapshotReason;
  at: number;
}

const NAME = new RegExp(`^(\\d+)-(${REASONS.join('|')})-(\\d+)\\.db$`);

/** The snapshots among these files, newest first. */
export function readSnapshots(
  files: readonly SnapshotFile[],
  notes: Record<string, SnapshotNote> = {},
): Snapshot[] {
  return files
    .flatMap(({ name, size }) => {
      const [, serial, reason, at] = NAME.exec(name) ?? [];
      if (!reason) return [];
      return {
        ...notes[name],
        name,
        size,
        serial: Number(serial),
        reason: reason as SnapshotReason,
        at: Number(at),
      };
    })
    .sort((a, b) => b.serial - a.serial);
}

export function nextSnapshot(
  taken: readonly Snapshot[],
  reason: SnapshotReason,
  at: number,
): Pick<Snapshot, 'name' | 'at'> {
  return { name: `${(taken[0]?.serial ?? 0) + 1}-${reason}-${at}.db`, at };
}

export function isDailyDue(taken: readonly Snapshot[], now: number): boolean {
  const last = taken.find(({ reason }) => reason === 'daily');
  return !last || dayOf(last.at) !== dayOf(now);
}

/** Whether a copy that has the last record of another can be trusted to have all the earlier ones too. */
export function isAsSound(copy: Health, other: Health): boolean {
  return (!copy.isDamaged || other.isDamaged) && (copy.faults === '' || copy.faults === other.faults);
}

/** Whether everything in it is also in one of the others. */
export function isSpare({ check, hasLostWork }: Snapshot, others: readonly Snapshot[]): boolean {
  return !hasLostWork && others.some(({ name }) => check?.heldBy.includes(name));
}
