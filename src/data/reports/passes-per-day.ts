import { sql } from 'drizzle-orm';

import { periodBounds, shiftDay, type Day } from '@/domain/day';

import { isPass } from './reading';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';

const CHARTED_DAYS = 14;

export interface DayCount {
  day: Day;
  passes: number;
}

/** The passes that stand, for each of the last two weeks' days. Today is the last. */
export async function passesPerDay(db: Db, today: Day): Promise<DayCount[]> {
  const days = Array.from({ length: CHARTED_DAYS }, (_, index) => shiftDay(today, index + 1 - CHARTED_DAYS));
  const counts = await db.values<[number]>(sql`
    SELECT (SELECT count(*) FROM documents
            WHERE issued_at >= day.value ->> 'start' AND issued_at < day.value ->> 'end'
              AND ${isPass} AND status = 'issued')
    FROM ${jsonRows(days.map((day) => periodBounds({ from: day, to: day })))} AS day
    ORDER BY day.key`);
  return days.map((day, index) => ({ day, passes: counts[index]?.[0] ?? 0 }));
}
