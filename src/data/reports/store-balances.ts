import { and, between, eq, sql, type SQL } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';

import { inPages, inStore, newestId, type Reader, type ReportArgs, type Span } from './reading';
import type { Db } from '../books/books';
import { movements, stock } from '../schema';

// A movement keeps only the item's total over all stores. One store's balance is worked back from its stock today.

type Wanted = Pick<ReportArgs, 'storeId' | 'itemId'>;

export function ofStoreAndItem(
  table: typeof movements | typeof stock,
  { storeId, itemId }: Wanted,
): SQL | undefined {
  return and(inStore(table, storeId), itemId === undefined ? undefined : eq(table.itemId, itemId));
}

/** The rows travel as one JSON text, since fetching them one by one costs more than finding them. */
async function tuples<Row>(db: Db, columns: SQL, query: SQL): Promise<Row[]> {
  const [json] = await db.get<[string]>(sql`SELECT json_group_array(json_array(${columns})) FROM (${query})`);
  return JSON.parse(json) as Row[];
}

function sumsByItem(
  db: Db,
  column: typeof stock.quantity | typeof movements.delta,
  where: SQL | undefined,
): Promise<[itemId: number, sum: Quantity][]> {
  const sums = sql`SELECT item_id, sum(${column}) AS amount FROM ${column.table} WHERE ${where} GROUP BY +item_id`;
  return tuples(db, sql`item_id, amount`, sums);
}

/**
 * Gives a function that finds the store's stock of the item after each movement of a span, by the movement's id.
 * The spans must follow on from each other, starting at `first`.
 */
export async function storeBalances(
  books: Reader,
  wanted: Wanted,
  first: number,
): Promise<(span: Span) => Promise<Map<number, Quantity>>> {
  const moved = ofStoreAndItem(movements, wanted);
  const { held, last } = await books.read(async (db) => ({
    held: new Map(await sumsByItem(db, stock.quantity, ofStoreAndItem(stock, wanted))),
    last: await newestId(db, movements),
  }));
  function change(itemId: number, delta: Quantity): Quantity {
    const balance = (held.get(itemId) ?? 0) + delta;
    held.set(itemId, balance);
    return balance;
  }
  const since = inPages(books, movements, { first, last }, (db, onPage) =>
    sumsByItem(db, movements.delta, and(onPage, moved)),
  );
  for await (const { rows } of since) for (const [itemId, sum] of rows) change(itemId, -sum);

  return async (span) => {
    const inSpan = and(between(movements.id, span.first, span.last), moved);
    const steps = await books.read((db) =>
      tuples<[number, number, Quantity]>(
        db,
        sql`id, item_id, delta`,
        sql`SELECT id, item_id, delta FROM movements WHERE ${inSpan} ORDER BY id`,
      ),
    );
    return new Map(steps.map(([id, itemId, delta]) => [id, change(itemId, delta)]));
  };
}
