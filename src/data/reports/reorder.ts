import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { dayOf, dayStart, type Day, type Period } from '@/domain/day';
import type { StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';

import {
  ALL_DAYS,
  idSpan,
  inPages,
  inPeriod,
  type Batches,
  type Reader,
  type ReportArgs,
  type Span,
} from './reading';
import { BATCH_ROWS } from './sizes';
import { gather } from './stages';
import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { stockItemColumns } from '../records/ledger';
import { isLow, items, movements, units } from '../schema';

export interface ReorderRow extends StockItem {
  /** What would bring the stock back to its threshold. */
  shortfall: Quantity;
  /** On the period's passes, less what the period's cancellations took back. */
  issued: Quantity;
  /** Whole days that the stock lasts at that rate. Null where some is left and none was issued. */
  daysOfCover: number | null;
}

type LowItem = StockItem & { createdAt: number };

async function reorderBasis(db: Db, period: Period | null): Promise<{ span: Span; low: LowItem[] }> {
  const low = await db
    .select({ ...stockItemColumns, createdAt: items.createdAt })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    // Left to itself, SQLite walks every active item in order of name.
    .where(sql`${items.id} IN (SELECT id FROM items INDEXED BY items_low WHERE ${isLow})`)
    .orderBy(items.searchKey);
  return { span: await idSpan(db, movements, period), low };
}

interface Issues {
  itemId: number;
  issued: Quantity;
  since: Day;
}

function issuedIn(db: Db, wanted: SQL | undefined, itemIds: number[]): Promise<Issues[]> {
  const itemId = sql<number>`+${movements.itemId}`;
  return db
    .select({ itemId, issued: sql<number>`-sum(${movements.delta})`, since: sql<Day>`min(${movements.day})` })
    .from(movements)
    .where(and(wanted, eq(movements.type, 'issue'), inSet(itemId, itemIds)))
    .groupBy(itemId);
}

/** Days before the item existed, or still to come, would make its rate of issue look lower than it is. */
function daysOfUse({ from, to }: Period, since: Day, today: Day): number {
  const [first, last] = [since > from ? since : from, today < to ? today : to];
  return Math.max(1, differenceInCalendarDays(dayStart(last), dayStart(first)) + 1);
}

/** The items that are low now, those that run out soonest first. The period sets the rate of issue. */
export async function* reorderList(books: Reader, { period, now }: ReportArgs): Batches<ReorderRow> {
  const { span, low } = await books.read(reorderBasis, period);
  if (low.length === 0) return;

  const uses = new Map(
    low.map(({ createdAt, ...item }) => [item.id, { item, issued: 0, since: dayOf(createdAt) }]),
  );
  const ids = [...uses.keys()];
  yield* gather(
    inPages(books, movements, span, (db, onPage) =>
      issuedIn(db, and(onPage, inPeriod(movements, period)), ids),
    ),
    ({ itemId, issued, since }) => {
      const use = uses.get(itemId);
      if (!use) return;
      use.issued += issued;
      // A late entry can show that the goods were there before the item was typed in.
      if (since < use.since) use.since = since;
    },
  );

  const today = dayOf(now);
  const rows = [...uses.values()].map(({ item, issued, since }): ReorderRow => {
    const days = daysOfUse(period ?? ALL_DAYS, since, today);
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
