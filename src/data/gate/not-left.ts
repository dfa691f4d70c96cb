import { and, eq, not, sql } from 'drizzle-orm';

import type { Day } from '@/domain/day';

import { GATE_TIME, leftAt, tripOf } from './status';
import type { Db } from '../books/books';
import { isUndone } from '../records/status';
import { inPeriodPages, type Batches, type Reader, type ReportArgs } from '../reports/reading';
import { records } from '../schema';

export interface NotLeftRow extends Pick<
  typeof records.$inferSelect,
  | 'id'
  | 'number'
  | 'day'
  | 'enteredAt'
  | 'utcOffset'
  | 'partyName'
  | 'partyCompany'
  | 'vehicleNo'
  | 'lineCount'
> {
  /** Why it was last stopped at the gate, if it was. */
  stopped: string | null;
}

/**
 * The first gate entry and its day. Of the passes before it, nobody can say whether they left. The guard's clock may
 * be wrong, so the day is kept between that of the pass and that on which the entry reached the books.
 */
async function logStart(db: Db): Promise<{ id: number; day: Day } | null> {
  const [first] = await db.values<[number, Day]>(sql`
    SELECT entry.id, min(entry.first_day, max(pass.day, date(${GATE_TIME} / 1000 + entry.utc_offset * 60, 'unixepoch')))
    FROM records AS entry CROSS JOIN records AS pass ON pass.id = entry.parent_id WHERE entry.id IN (
      (SELECT min(id) FROM records WHERE kind = 'gateLeft'), (SELECT min(id) FROM records WHERE kind = 'gateStopped'))
    ORDER BY entry.id`);
  return first ? { id: first[0], day: first[1] } : null;
}

const stopped = sql<string | null>`(SELECT entry.remarks FROM records AS entry
  WHERE entry.parent_id = records.id AND entry.kind = 'gateStopped' ORDER BY ${GATE_TIME} DESC LIMIT 1)`;

const originalHasLeft = sql`(records.replaces_id IS NOT NULL AND EXISTS (SELECT 1 FROM records AS entry
  WHERE entry.parent_id IN ${tripOf(sql`records.replaces_id`)} AND +entry.kind = 'gateLeft'))`;

/** The period's passes that stand, and whose goods the gate has not seen leave. */
export async function* passesNotLeft(books: Reader, args: ReportArgs): Batches<NotLeftRow> {
  const start = await books.read(logStart);
  if (start === null) return;
  const { id, number, day, enteredAt, utcOffset, partyName, partyCompany, vehicleNo, lineCount } = records;
  yield* inPeriodPages(books, records, args, (db, wanted) =>
    db
      .select({
        id,
        number,
        day,
        enteredAt,
        utcOffset,
        partyName,
        partyCompany,
        vehicleNo,
        lineCount,
        stopped,
      })
      .from(records)
      .where(
        and(
          wanted,
          eq(records.kind, 'pass'),
          sql`(records.id > ${start.id} OR records.day >= ${start.day} OR ${stopped} IS NOT NULL)`,
          sql`NOT records.late AND ${leftAt} IS NULL`,
          not(isUndone),
          not(originalHasLeft),
        ),
      )
      .orderBy(id),
  );
}
