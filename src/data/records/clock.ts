import { desc } from 'drizzle-orm';

import type { Result } from '@/domain/problem';

import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { records } from '../schema';
import { getPreference, setPreference, type Preference } from '../settings/preferences';

const LONGEST_PAUSE = 45 * 86_400_000;
const CLOCK_CONFIRMED: Preference<number> = { key: 'clockConfirmedAt', fallback: 0 };

const lastEntry = prepared((db) =>
  db.select({ at: records.enteredAt }).from(records).orderBy(desc(records.id)).limit(1),
);

export async function lastEntryTime(db: Db): Promise<number | null> {
  return (await lastEntry(db).get())?.at ?? null;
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
