import { and, eq, gt, sql } from 'drizzle-orm';

import type { Day } from '@/domain/day';
import { holdingKey, type Holding, type Movement, type StockItem } from '@/domain/items/stock';
import { ok, type Problem, type Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import {
  byHolding,
  closingProblem,
  postingProblem,
  withBalances,
  type DayChange,
  type HeldStock,
} from '@/domain/records/posting';

import type { Db } from '../books/books';
import { inSet, jsonRows } from '../books/sets';
import { items, movements, units } from '../schema';

/** Selects a `StockItem` from `items` joined to `units`. */
export const stockItemColumns = {
  id: items.id,
  name: items.name,
  sku: items.sku,
  unit: { code: units.code, wholeOnly: units.wholeOnly },
  quantity: items.quantity,
  threshold: items.threshold,
  archived: items.archived,
};

export async function getStockItems(db: Db, ids: readonly number[]): Promise<Map<number, StockItem>> {
  const rows = await db
    .select(stockItemColumns)
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .where(inSet(items.id, ids));
  return new Map(rows.map((item) => [item.id, item]));
}

type HeldRow = [
  at: number,
  name: string,
  unit: string,
  wholeOnly: number,
  total: Quantity,
  quantity: Quantity,
];

/** As one JSON text, since a count has a holding for every item, and fetching rows costs more than finding them. */
async function readHeld(db: Db, holdings: readonly Holding[]): Promise<HeldStock[]> {
  const keys = holdings.map(({ itemId, storeId, lotId }) => [itemId, storeId, lotId]);
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_array(held.key, items.name, units.code, units.whole_only, items.quantity, coalesce(stock.quantity, 0)))
    FROM ${jsonRows(keys)} AS held CROSS JOIN items ON items.id = held.value ->> 0 JOIN units ON units.id = items.unit_id
    LEFT JOIN stock ON stock.item_id = items.id AND stock.store_id = held.value ->> 1 AND stock.lot_id = held.value ->> 2`);
  return (JSON.parse(json) as HeldRow[]).map(([at, name, code, wholeOnly, total, quantity]) => {
    const { itemId, storeId, lotId } = holdings[at] as Holding;
    return { itemId, storeId, lotId, name, unit: { code, wholeOnly: wholeOnly === 1 }, total, quantity };
  });
}

/** What the books hold for these items on each day after the first of these movements. */
async function postedAfter(db: Db, changes: readonly Movement[]): Promise<Map<string, DayChange[]>> {
  const first = changes.map(({ day }) => day).reduce((one, other) => (one < other ? one : other));
  const { itemId, storeId, lotId, day } = movements;
  // The plus keeps SQLite on the few recent days, and off each item's whole past.
  const rows = await db
    .select({ itemId, storeId, lotId, day, delta: sql<number>`sum(delta)` })
    .from(movements)
    .where(
      and(
        gt(day, first),
        inSet(
          sql`+item_id`,
          changes.map((change) => change.itemId),
        ),
      ),
    )
    .groupBy(day, itemId, storeId, lotId);
  return byHolding(rows);
}

export interface Posting {
  /** The holdings as they stand before it. */
  stock: HeldStock[];
  movements: (Movement & { balance: Quantity })[];
}

/** Refuses with every holding that would go below zero, now or at the close of a day that is restated, or over the cap. */
export async function planPosting(db: Db, wanted: readonly Movement[], today: Day): Promise<Result<Posting>> {
  const changes = wanted.filter(({ delta }) => delta !== 0);
  if (changes.length === 0) return ok({ stock: [], movements: [] });

  const groups = byHolding(changes);
  const stock = await readHeld(
    db,
    [...groups.values()].map(([first]) => first as Holding),
  );
  const restates = changes.some(({ day }) => day !== today);
  const posted = restates ? await postedAfter(db, changes) : null;
  const problems = stock.flatMap((held): Problem | Problem[] => {
    const key = holdingKey(held);
    const own = groups.get(key) ?? [];
    return (posted && closingProblem(held, own, posted.get(key) ?? [])) ?? postingProblem(held, own) ?? [];
  });
  return problems.length > 0
    ? { ok: false, problems }
    : ok({ stock, movements: withBalances(changes, stock) });
}
