import { sql } from 'drizzle-orm';

import { shiftDay, type Day } from '@/domain/day';

import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';

const CHARTED_DAYS = 14;

export interface DayCount {
  day: Day;
  passes: number;
}

/** Each day's passes for the two weeks up to today, less those that were cancelled on the same day. */
export async function passesPerDay(db: Db, today: Day): Promise<DayCount[]> {
  const days = Array.from({ length: CHARTED_DAYS }, (_, index) => shiftDay(today, index + 1 - CHARTED_DAYS));
  const counts = await db.values<[number]>(sql`
    SELECT (SELECT count(*) FROM records
            WHERE day = charted.value AND +kind = 'pass' AND NOT EXISTS (
              SELECT 1 FROM records AS undoing
              WHERE undoing.parent_id = records.id AND undoing.kind = 'undo' AND +undoing.day = records.day))
    FROM ${jsonRows(days)} AS charted
    ORDER BY charted.key`);
  return days.map((day, index) => ({ day, passes: counts[index]?.[0] ?? 0 }));
}
