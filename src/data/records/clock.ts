import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';

import { shiftDay, type Day } from '@/domain/day';
import type { Result } from '@/domain/problem';
import { kindsWith, type RecordKind } from '@/domain/records/kinds';

import { SEAL_VERSION } from './seal-text';
import type { Db, Tx } from '../books/books';
import { getPreference, setPreference, type Preference } from '../settings/preferences';

const LONGEST_PAUSE = 45 * millisecondsInDay;
const CLOCK_CONFIRMED: Preference<number> = { key: 'clockConfirmedAt', fallback: 0 };

// These kinds are entered without the question about the date, so their times are no evidence that the clock is right.
const UNQUESTIONED: RecordKind[] = ['olderBooks', 'signature', 'gateLeft', 'gateStopped'];

/**
 * The upgrade put the older books' numbered records before their others, so there the highest id need not be the latest
 * entry.
 */
async function lastEntryTime(db: Db): Promise<number | null> {
  const [at] = await db.get<[number | null]>(sql`
    WITH last AS (SELECT entered_at, seal_version FROM records WHERE +kind NOT IN ${UNQUESTIONED} ORDER BY id DESC LIMIT 1)
    SELECT max(iif(seal_version >= ${SEAL_VERSION}, entered_at, max(entered_at, coalesce(
      (SELECT entered_at FROM records WHERE +number <> '' ORDER BY id DESC LIMIT 1), 0)))) FROM last`);
  return at;
}

export interface ClockDoubt {
  doubt: 'behind' | 'ahead';
  lastEntryAt: number;
}

/** Whether the clock is before the last entry, or over 45 days after it with nobody having said that it is right. */
export async function clockDoubt(db: Db, now: number): Promise<ClockDoubt | null> {
  const lastEntryAt = await lastEntryTime(db);
  if (lastEntryAt === null) return null;
  if (now < lastEntryAt) return { doubt: 'behind', lastEntryAt };
  if (now - lastEntryAt <= LONGEST_PAUSE) return null;
  const confirmed = Math.abs(now - (await getPreference(db, CLOCK_CONFIRMED))) <= LONGEST_PAUSE;
  return confirmed ? null : { doubt: 'ahead', lastEntryAt };
}

export function confirmClock(tx: Tx): Promise<Result<void>> {
  return setPreference(tx, { preference: CLOCK_CONFIRMED, value: tx.now });
}

/**
 * Of the records dated in the future, the one entered first. It must be corrected first, since later ones cannot be
 * moved before it. Tomorrow does not count as the future, because the record may have been entered in a time zone
 * further east.
 */
export async function firstFutureEntry(db: Db, today: Day): Promise<{ id: number; day: Day } | null> {
  const [found] = await db.values<[id: number, day: Day]>(sql`
    SELECT id, day FROM records WHERE day > ${shiftDay(today, 1)} AND +kind IN ${kindsWith('movable')}
    ORDER BY entered_at, id LIMIT 1`);
  return found ? { id: found[0], day: found[1] } : null;
}
