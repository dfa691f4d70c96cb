import { and, asc, between, desc, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '@/domain/records/kinds';

import { idSpan, inPeriod, type Batches, type Reader, type ReportArgs } from './reading';
import { BATCH_ROWS, SLICE_ROWS } from './sizes';
import { ofStoreAndItem, storeBalances } from './store-balances';
import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { idsOfParty } from '../parties/party-names';
import { recordReason } from '../records/status';
import { records, items, movements, units } from '../schema';

type MovementFacts = 'id' | 'day' | 'type' | 'effect' | 'redated' | 'delta' | 'balance' | 'itemId';

/** What made a count correct its difference: a record that was entered late, undone or moved to another day. */
export interface Cause {
  kind: RecordKind;
  number: string;
  by: 'lateEntry' | 'undo' | 'dateChange';
}

export interface LedgerRow extends Pick<typeof movements.$inferSelect, MovementFacts> {
  sku: string;
  name: string;
  unit: string;
  /** Each is empty where the goods have no lot, or there has only ever been one store. */
  lot: string;
  store: string;
  /** These three are of the entry that posted the movement, such as a cancellation. */
  enteredAt: number;
  utcOffset: number;
  reason: string;
  /** These four are of the record whose goods they are, such as the pass that was cancelled. */
  recordId: number;
  number: string;
  partyName: string;
  partyCompany: string;
  cause: Cause | null;
}

export const source = alias(records, 'source');

const cause = sql`iif(movements.effect = 'takeUp', (
  SELECT json_object('kind', cause.kind, 'number', cause.number, 'by', iif(cause.id = records.id, 'lateEntry', records.kind))
  FROM records AS cause
  WHERE cause.id = iif(records.kind IN ('undo', 'dateChange'), records.parent_id, records.id)), NULL)`.mapWith(
  (json: string): Cause | null => JSON.parse(json),
);

function orEmpty(text: SQLWrapper): SQL<string> {
  return sql`coalesce(${text}, '')`;
}

/** Rescued books may have lost a movement's record. It is listed all the same, or the balances would jump. */
export function ledgerRows(
  db: Db,
  where: SQL | undefined,
  order = asc,
  limit = BATCH_ROWS,
): Promise<LedgerRow[]> {
  const { id, day, type, effect, redated, delta, balance, itemId } = movements;
  return db
    .select({
      ...{ id, day, type, effect, redated, delta, balance, itemId },
      ...{ sku: items.sku, name: items.name, unit: units.code },
      lot: sql<string>`coalesce((SELECT code FROM lots WHERE lots.id = movements.lot_id), '')`,
      store: sql<string>`coalesce((SELECT name FROM stores WHERE stores.id = movements.store_id), '')`,
      enteredAt: sql<number>`coalesce(${records.enteredAt}, unixepoch(${day}) * 1000)`,
      utcOffset: sql<number>`coalesce(${records.utcOffset}, 0)`,
      reason: orEmpty(recordReason),
      recordId: movements.sourceId,
      number: orEmpty(source.number),
      partyName: orEmpty(source.partyName),
      partyCompany: orEmpty(source.partyCompany),
      cause,
    })
    .from(movements)
    .leftJoin(source, eq(source.id, movements.sourceId))
    .leftJoin(records, eq(records.id, movements.recordId))
    .crossJoin(items)
    .crossJoin(units)
    .where(and(where, eq(items.id, itemId), eq(units.id, items.unitId)))
    .orderBy(order(id))
    .limit(limit);
}

/** An item's log, latest entry first. */
export async function listMovements(
  db: Db,
  { itemId, after, size = PAGE_SIZE }: { itemId: number } & PageArgs<number>,
): Promise<Page<LedgerRow, number>> {
  const wanted = and(eq(movements.itemId, itemId), after === undefined ? undefined : lt(movements.id, after));
  return pageOf(await ledgerRows(db, wanted, desc, size), size, (row) => row.id);
}

/** The period's movements in order of entry, narrowed by item, party and store. In one store, balances are its own. */
export async function* itemLedger(
  books: Reader,
  { period, itemId, partyId, storeId }: ReportArgs,
): Batches<LedgerRow> {
  const { first, last } = await books.read((db) => idSpan(db, movements, period));
  if (first > last) return;
  const balancesIn = storeId === undefined ? null : await storeBalances(books, { storeId, itemId }, first);
  const wanted = and(
    inPeriod(movements, period),
    ofStoreAndItem(movements, { storeId, itemId }),
    partyId === undefined ? undefined : sql`+${source.partyId} IN ${idsOfParty(partyId)}`,
  );
  for (let from = first; from <= last;) {
    // An item's movements have an index. Other filters look at every row, so each query gets a short stretch.
    const to = itemId === undefined ? Math.min(last, from + SLICE_ROWS) : last;
    const rows = await books.read(ledgerRows, and(between(movements.id, from, to), wanted));
    const end = rows[BATCH_ROWS - 1]?.id ?? to;
    if (balancesIn) {
      const balances = await balancesIn({ first: from, last: end });
      for (const row of rows) row.balance = balances.get(row.id)!;
    }
    from = end + 1;
    yield { rows, done: (from - first) / (last + 1 - first) };
  }
}
