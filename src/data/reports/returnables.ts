import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { and, eq, sql } from 'drizzle-orm';

import { dayOf, dayStart, type Day } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';
import { NO_DUE_DATE } from '@/domain/records/record';
import { isOverdue } from '@/domain/records/returns';

import { dueNow } from '../records/status';
import { records, lines, lots, outstanding } from '../schema';
import { inPeriod, inStore, type Batches, type Reader, type ReportArgs } from './reading';
import { BATCH_ROWS } from './sizes';

export interface ReturnableRow extends Pick<
  typeof records.$inferSelect,
  'number' | 'day' | 'partyName' | 'partyCompany' | 'partyPhone' | 'purpose' | 'storeName'
> {
  passId: number;
  /** After every change of due date. */
  dueOn: Day;
  /** 0 up to and including the due date. */
  daysOverdue: number;
  /** Null for goods that are not stock. */
  itemId: number | null;
  sku: string;
  name: string;
  unit: string;
  issued: Quantity;
  stillOut: Quantity;
  /** The batches or serial numbers of what is still out. */
  lots: { code: string; quantity: Quantity }[];
}

const lotsOut = sql`json_group_array(json_object('code', ${lots.code}, 'quantity', ${outstanding.quantity}))
  FILTER (WHERE ${lots.id} IS NOT NULL)`.mapWith((json: string): ReturnableRow['lots'] => JSON.parse(json));

/** The lines still out on passes issued in the period, the longest overdue first. */
export async function* openReturnables(
  books: Reader,
  { period, now, storeId }: ReportArgs,
): Batches<ReturnableRow> {
  // A return changes `outstanding` in place, so it is read in one query. It holds only the open lines.
  const open = await books.read((db) =>
    db
      .select({
        passId: records.id,
        number: records.number,
        day: records.day,
        partyName: records.partyName,
        partyCompany: records.partyCompany,
        partyPhone: records.partyPhone,
        purpose: records.purpose,
        dueOn: sql<Day>`${dueNow}`,
        storeName: records.storeName,
        itemId: lines.itemId,
        sku: lines.sku,
        name: lines.name,
        unit: lines.unit,
        issued: lines.quantity,
        stillOut: sql<Quantity>`sum(${outstanding.quantity})`,
        lots: lotsOut,
      })
      .from(outstanding)
      .crossJoin(records)
      .crossJoin(lines)
      .leftJoin(lots, eq(lots.id, outstanding.lotId))
      .where(
        and(
          eq(records.id, outstanding.recordId),
          eq(lines.recordId, outstanding.recordId),
          eq(lines.position, outstanding.position),
          inPeriod(records, period),
          inStore(records, storeId),
        ),
      )
      .groupBy(outstanding.recordId, outstanding.position)
      .orderBy(eq(dueNow, NO_DUE_DATE), dueNow, records.id, lines.position),
  );
  const today = dayOf(now);
  for (let from = 0; from < open.length; from += BATCH_ROWS) {
    const rows = open.slice(from, from + BATCH_ROWS).map((line) => ({
      ...line,
      daysOverdue: isOverdue(line.dueOn, today) ? differenceInCalendarDays(now, dayStart(line.dueOn)) : 0,
    }));
    yield { rows, done: (from + rows.length) / open.length };
  }
}
