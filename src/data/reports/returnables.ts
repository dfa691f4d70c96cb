import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { and, eq, sql } from 'drizzle-orm';

import { dayStart, type Day } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';

import { records, lines, outstanding } from '../schema';
import { boundsOf, within, type Batches, type Reader, type ReportArgs } from './reading';
import { BATCH_ROWS } from './sizes';

export interface ReturnableRow extends Pick<
  typeof records.$inferSelect,
  'number' | 'issuedAt' | 'utcOffset' | 'partyName' | 'partyCompany' | 'partyPhone' | 'purpose'
> {
  passId: number;
  dueOn: Day;
  /** 0 up to and including the due date. */
  daysOverdue: number;
  sku: string;
  name: string;
  unit: string;
  issued: Quantity;
  stillOut: Quantity;
}

/** The lines still out on passes issued in the period, the longest overdue first. */
export async function* openReturnables(books: Reader, { period, now }: ReportArgs): Batches<ReturnableRow> {
  // One query: `outstanding` holds only open lines, and a return changes it in place, so no cut could cover it.
  const open = await books.read((db) =>
    db
      .select({
        passId: records.id,
        number: records.number,
        issuedAt: records.issuedAt,
        utcOffset: records.utcOffset,
        partyName: records.partyName,
        partyCompany: records.partyCompany,
        partyPhone: records.partyPhone,
        purpose: records.purpose,
        dueOn: sql<Day>`${records.dueOn}`,
        sku: lines.sku,
        name: lines.name,
        unit: lines.unit,
        issued: lines.quantity,
        stillOut: outstanding.quantity,
      })
      .from(outstanding)
      .crossJoin(records)
      .crossJoin(lines)
      .where(
        and(
          eq(records.id, outstanding.recordId),
          eq(lines.recordId, outstanding.recordId),
          eq(lines.itemId, outstanding.itemId),
          within(records.issuedAt, boundsOf(period)),
        ),
      )
      .orderBy(records.dueOn, records.id, lines.position),
  );
  for (let from = 0; from < open.length; from += BATCH_ROWS) {
    const rows = open.slice(from, from + BATCH_ROWS).map((line) => ({
      ...line,
      daysOverdue: Math.max(0, differenceInCalendarDays(now, dayStart(line.dueOn))),
    }));
    yield { rows, done: (from + rows.length) / open.length };
  }
}
