import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { isSpare, type Snapshot } from './snapshot';
import { sumOf } from '../collections';

/** How many snapshots of each kind are wanted, where there is room. */
export const SNAPSHOTS_KEPT = {
  daily: 7,
  weekly: 4,
  monthly: 12,
  migration: 2,
  restore: 3,
  import: 2,
  damaged: 2,
} as const;

/** How much snapshots may take of the space that would be free without them. */
const SHARE_OF_FREE_SPACE = 1 / 4;

const LONG_WEEKEND_DAYS = 4;

/**
 * Whether two snapshots are of consecutive working days. A jump of more than a long weekend may be a wrong clock, and
 * does not count.
 */
function isNextWorkingDay(later: Snapshot, earlier: Snapshot): boolean {
  const days = differenceInCalendarDays(later.at, earlier.at);
  return days >= 1 && days <= LONG_WEEKEND_DAYS;
}

function lastDays(dailies: readonly Snapshot[]): Snapshot[] {
  const kept: Snapshot[] = [];
  let days = 0;
  for (const snapshot of dailies.slice(0, 2 * SNAPSHOTS_KEPT.daily)) {
    if (days === SNAPSHOTS_KEPT.daily) break;
    const later = kept.at(-1);
    if (!later || isNextWorkingDay(later, snapshot)) days++;
    kept.push(snapshot);
  }
  return kept;
}

/**
 * The earliest snapshot of each week or month. Choosing the earliest means that the choice does not change as new ones
 * are taken.
 */
function firstOfEach(dailies: readonly Snapshot[], startOf: (at: number) => Date): Snapshot[] {
  return [...new Map(dailies.map((snapshot) => [startOf(snapshot.at).getTime(), snapshot])).values()];
}

function wanted(snapshots: readonly Snapshot[]): Snapshot[] {
  const dailies = snapshots
    .filter(({ reason, check }) => reason === 'daily' && check && !check.isDamaged)
    .filter(({ check }, index, all) => index === 0 || check?.tip !== all[index + 1]?.check?.tip);
  const days = lastDays(dailies);
  // The median of the recent snapshots' times stands for now. It is right even if the clock, or a few of those times,
  // are wrong.
  const lately = days.map(({ at }) => at).sort((a, b) => a - b)[days.length >> 1] ?? 0;
  const nearest = (choices: Snapshot[], taken: Snapshot[], count: number): Snapshot[] =>
    choices
      .filter((snapshot) => !taken.includes(snapshot))
      .sort((a, b) => Math.abs(a.at - lately) - Math.abs(b.at - lately))
      .slice(0, count);
  const weeks = nearest(firstOfEach(dailies, startOfISOWeek), days, SNAPSHOTS_KEPT.weekly);
  const months = nearest(firstOfEach(dailies, startOfMonth), [...days, ...weeks], SNAPSHOTS_KEPT.monthly);
  const others = (['migration', 'restore', 'import', 'damaged'] as const).flatMap((kind) =>
    snapshots.filter(({ reason }) => reason === kind).slice(0, SNAPSHOTS_KEPT[kind]),
  );
  return [...days, ...weeks, ...months, ...others];
}

/**
 * Of these snapshots, newest first, the ones to delete: those that are no longer wanted, and then the oldest,
 * until the rest fit their share. One goes only if another that stays holds all of its records.
 */
export function surplusSnapshots(snapshots: readonly Snapshot[], freeBytes: number): Snapshot[] {
  const bytesOf = (some: readonly Snapshot[]): number => sumOf(some, ({ size }) => size);
  const share = (freeBytes + bytesOf(snapshots)) * SHARE_OF_FREE_SPACE;
  const isWanted = new Set(wanted(snapshots));
  const firstToGo = [...snapshots].sort(
    (a, b) => Number(isWanted.has(a)) - Number(isWanted.has(b)) || a.serial - b.serial,
  );

  let kept = snapshots;
  for (const snapshot of firstToGo) {
    if (isWanted.has(snapshot) && bytesOf(kept) <= share) break;
    if (isSpare(snapshot, kept)) kept = kept.filter((other) => other !== snapshot);
  }
  return snapshots.filter((snapshot) => !kept.includes(snapshot));
}
