import { and, between, eq, lte, sql, type SQL } from 'drizzle-orm';

import type { MovementType } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';

import { quickRows } from './quick-rows';
import {
  boundsOf,
  inTimeSlices,
  takeCut,
  within,
  type Batches,
  type Reader,
  type ReportArgs,
} from './reading';
import { BATCH_ROWS, SLICE_ROWS } from './sizes';
import type { Db } from '../books/books';
import { records, items, movements, units } from '../schema';

export interface LedgerRow {
  id: number;
  at: number;
  type: MovementType;
  delta: Quantity;
  balance: Quantity;
  reason: string;
  itemId: number;
  sku: string;
  name: string;
  unit: string;
  recordId: number | null;
  number: string | null;
  partyName: string | null;
  partyCompany: string | null;
}

const LEDGER_FIELDS = {
  id: movements.id,
  at: movements.createdAt,
  type: movements.type,
  delta: movements.delta,
  balance: movements.balance,
  reason: movements.reason,
  itemId: movements.itemId,
  sku: items.sku,
  name: items.name,
  unit: units.code,
  recordId: movements.recordId,
  number: records.number,
  partyName: records.partyName,
  partyCompany: records.partyCompany,
};

/** Up to a batch of movements, in order of entry. */
export function ledgerRows(db: Db, where: SQL | undefined): Promise<LedgerRow[]> {
  const query = db
    .select(LEDGER_FIELDS)
    .from(movements)
    .leftJoin(records, eq(records.id, movements.recordId))
    .crossJoin(items)
    .crossJoin(units)
    .where(and(where, eq(items.id, movements.itemId), eq(units.id, items.unitId)))
    .orderBy(movements.id)
    .limit(BATCH_ROWS);
  return quickRows(LEDGER_FIELDS, query);
}

/** The period's movements: all of them, one item's, or one party's. */
export async function* itemLedger(
  books: Reader,
  { period, itemId, partyKey }: ReportArgs,
): Batches<LedgerRow> {
  const bounds = boundsOf(period);
  const cut = await books.read(takeCut);
  // After a clock was set back the period's movements are not one run of ids, but they lie between these two.
  let [first, last] = [Infinity, 0];
  const spans = inTimeSlices(books, movements.createdAt, bounds, (db, inSlice) =>
    db
      .select({
        low: sql<number | null>`min(${movements.id})`,
        high: sql<number | null>`max(${movements.id})`,
      })
      .from(movements)
      .where(and(inSlice, lte(sql`+${movements.id}`, cut.movement))),
  );
  for await (const { rows } of spans) {
    first = Math.min(first, rows[0]?.low ?? first);
    last = Math.max(last, rows[0]?.high ?? last);
    yield { rows: [], done: 0 };
  }

  const wanted = and(
    within(sql`+${movements.createdAt}`, bounds),
    itemId === undefined ? undefined : eq(movements.itemId, itemId),
    partyKey === undefined ? undefined : eq(sql`+${records.partyKey}`, partyKey),
  );
  for (let from = first; from <= last;) {
    // An item's movements have an index. Other filters look at every row, so each query gets a short stretch.
    const to = itemId === undefined ? Math.min(last, from + SLICE_ROWS) : last;
    const rows = await books.read(ledgerRows, and(between(movements.id, from, to), wanted));
    from = (rows[BATCH_ROWS - 1]?.id ?? to) + 1;
    yield { rows, done: (from - first) / (last + 1 - first) };
  }
}
