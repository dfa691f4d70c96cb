import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { and, eq, lte, min, not, sql, type SQL } from 'drizzle-orm';

import type { StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';

import {
  boundsOf,
  cancelledAtCut,
  inTimeSlices,
  takeCut,
  type Batches,
  type Cut,
  type Reader,
  type ReportArgs,
} from './reading';
import { BATCH_ROWS } from './sizes';
import { gather } from './stages';
import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { stockItemColumns } from '../records/ledger';
import { records, isLow, items, movements, units } from '../schema';

export interface ReorderRow extends StockItem {
  /** What would bring the stock back to its threshold. */
  shortfall: Quantity;
  /** On the period's passes, leaving out the cancelled ones. */
  issued: Quantity;
  /** Whole days that the stock lasts at that rate. Null where some is left and none was issued. */
  daysOfCover: number | null;
}

async function reorderBasis(db: Db): Promise<{ cut: Cut; low: StockItem[]; firstEntry: number | null }> {
  const [first] = await db.select({ at: min(movements.createdAt) }).from(movements);
  const low = await db
    .select(stockItemColumns)
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    // Left to itself, SQLite walks every active item in order of name.
    .where(sql`${items.id} IN (SELECT id FROM items INDEXED BY items_low WHERE ${isLow})`)
    .orderBy(items.searchKey);
  return { cut: await takeCut(db), low, firstEntry: first?.at ?? null };
}

function issuedIn(
  db: Db,
  inSlice: SQL,
  itemIds: number[],
  cut: Cut,
): Promise<{ itemId: number; issued: Quantity }[]> {
  const itemId = sql<number>`+${movements.itemId}`;
  return db
    .select({ itemId, issued: sql<number>`-sum(${movements.delta})` })
    .from(movements)
    .crossJoin(records)
    .where(
      and(
        inSlice,
        eq(movements.type, 'issue'),
        inSet(itemId, itemIds),
        lte(sql`+${movements.id}`, cut.movement),
        eq(records.id, movements.recordId),
        not(cancelledAtCut(cut)),
      ),
    )
    .groupBy(itemId);
}

/** The items that are low now, those that run out soonest first. The period sets the rate of issue. */
export async function* reorderList(books: Reader, { period, now }: ReportArgs): Batches<ReorderRow> {
  const bounds = boundsOf(period);
  const { cut, low, firstEntry } = await books.read(reorderBasis);
  if (low.length === 0) return;

  const issuedOf = new Map<number, Quantity>();
  const ids = low.map((item) => item.id);
  yield* gather(
    inTimeSlices(books, movements.createdAt, bounds, (db, inSlice) => issuedIn(db, inSlice, ids, cut)),
    ({ itemId, issued }) => issuedOf.set(itemId, (issuedOf.get(itemId) ?? 0) + issued),
  );

  // Days before the books began, or still to come, would make the rate look lower than it is.
  const [from, to] = [Math.max(bounds.start, firstEntry ?? now), Math.min(bounds.end - 1, now)];
  const days = Math.max(1, differenceInCalendarDays(to, from) + 1);
  const rows = low.map((item): ReorderRow => {
    const issued = issuedOf.get(item.id) ?? 0;
    const cover = issued > 0 ? Math.floor((item.quantity * days) / issued) : null;
    return {
      ...item,
      shortfall: item.threshold - item.quantity,
      issued,
      daysOfCover: item.quantity === 0 ? 0 : cover,
    };
  });
  const urgency = (row: ReorderRow): number => row.daysOfCover ?? Number.MAX_SAFE_INTEGER;
  rows.sort((a, b) => urgency(a) - urgency(b));
  for (let first = 0; first < rows.length; first += BATCH_ROWS) {
    yield { rows: rows.slice(first, first + BATCH_ROWS), done: 1 };
  }
}
