import { dayOf } from '../day';

/** How many snapshots of each kind are kept. A `damaged` one is a database that would not open. */
export const SNAPSHOTS_KEPT = { daily: 7, migration: 2, restore: 3, import: 2, damaged: 2 } as const;
export type SnapshotReason = keyof typeof SNAPSHOTS_KEPT;

export interface Snapshot {
  name: string;
  /** Orders snapshots, which the clock cannot be trusted to do. */
  serial: number;
  reason: SnapshotReason;
  at: number;
}

const NAME = new RegExp(`^(\\d+)-(${Object.keys(SNAPSHOTS_KEPT).join('|')})-(\\d+)\\.db$`);

/** The snapshots among these file names, newest first. */
export function readSnapshotNames(names: readonly string[]): Snapshot[] {
  return names
    .flatMap((name) => {
      const [, serial, reason, at] = NAME.exec(name) ?? [];
      return reason
        ? [{ name, serial: Number(serial), reason: reason as SnapshotReason, at: Number(at) }]
        : [];
    })
    .sort((a, b) => b.serial - a.serial);
}

export function nextSnapshot(taken: readonly Snapshot[], reason: SnapshotReason, at: number): Snapshot {
  const serial = (taken[0]?.serial ?? 0) + 1;
  return { name: `${serial}-${reason}-${at}.db`, serial, reason, at };
}

/** The snapshots that one more of this kind makes surplus. */
export function displacedSnapshots(taken: readonly Snapshot[], reason: SnapshotReason): Snapshot[] {
  return taken.filter((snapshot) => snapshot.reason === reason).slice(SNAPSHOTS_KEPT[reason] - 1);
}

export function isDailyDue(taken: readonly Snapshot[], now: number): boolean {
  const last = taken.find(({ reason }) => reason === 'daily');
  return !last || dayOf(last.at) !== dayOf(now);
}
