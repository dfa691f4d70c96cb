import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Day } from '@/domain/day';
import type { Pack } from '@/domain/items/packs';
import {
  holdingKey,
  type Holding,
  type ItemHolding,
  type Movement,
  type StockItem,
} from '@/domain/items/stock';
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

function jsonColumn<T>(query: SQL): SQL<T> {
  return sql`(${query})`.mapWith((json: string) => JSON.parse(json) as T);
}

/** Selects a `StockItem` from `items` joined to `units`. */
export const stockItemColumns = {
  id: items.id,
  name: items.name,
  sku: items.sku,
  unit: { code: units.code, wholeOnly: units.wholeOnly },
  quantity: items.quantity,
  threshold: items.threshold,
  archived: items.archived,
  tracking: items.tracking,
  shelf: items.shelf,
  taxCode: items.taxCode,
  rate: items.rate,
  taxRate: items.taxRate,
  packs: sql`(SELECT json_group_array(json_object('id', id, 'name', name, 'size', size))
    FROM packs WHERE item_id = items.id)`.mapWith((json: string) =>
    (JSON.parse(json) as Pack[]).sort((one, other) => one.size - other.size),
  ),
};

/** Selects a `StockItem`'s `holdings` and `lent`. */
export const whereabouts = {
  holdings: jsonColumn<ItemHolding[]>(sql`
    SELECT json_group_array(json_object('storeId', stores.id, 'store', stores.name, 'lotId', coalesce(lot_id, 0),
      'code', coalesce(lots.code, ''), 'expiresOn', expires_on, 'quantity', coalesce(stock.quantity, 0)))
    FROM stores LEFT JOIN stock ON stock.item_id = items.id AND store_id = stores.id AND stock.quantity > 0
    LEFT JOIN lots ON lots.id = lot_id WHERE stores.archived = 0`),
  lent: jsonColumn<StockItem['lent']>(sql`
    SELECT json_group_array(json_object('code', lots.code, 'expiresOn', expires_on, 'number', number))
    FROM outstanding CROSS JOIN lots ON lots.id = lot_id CROSS JOIN records ON records.id = record_id
    WHERE outstanding.item_id = items.id AND lot_id > 0`),
};

/** Items with their holdings, and their lots that are lent. */
export async function getStockItems(db: Db, ids: readonly number[]): Promise<Map<number, StockItem>> {
  const rows = await db
    .select({ ...stockItemColumns, ...whereabouts })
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
  archivedStore: string | null,
];

/** As one JSON text, since a count has a holding for every item, and fetching rows costs more than finding them. */
async function readHeld(db: Db, holdings: readonly Holding[]): Promise<HeldStock[]> {
  const keys = holdings.map(({ itemId, storeId, lotId }) => [itemId, storeId, lotId]);
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_array(held.key,
      concat(items.name, ' (' || (SELECT code FROM lots WHERE id = held.value ->> 2) || ')', ' (' || nullif(stores.name, '') || ')'),
      units.code, units.whole_only, items.quantity, coalesce(stock.quantity, 0), iif(stores.archived, stores.name, NULL)))
    FROM ${jsonRows(keys)} AS held CROSS JOIN items ON items.id = held.value ->> 0 JOIN units ON units.id = items.unit_id
    LEFT JOIN stores ON stores.id = held.value ->> 1
    LEFT JOIN stock ON stock.item_id = items.id AND stock.store_id = held.value ->> 1 AND stock.lot_id = held.value ->> 2`);
  return (JSON.parse(json) as HeldRow[]).map(
    ([at, name, code, wholeOnly, total, quantity, archivedStore]) => {
      const { itemId, storeId, lotId } = holdings[at] as Holding;
      return {
        itemId,
        storeId,
        lotId,
        name,
        unit: { code, wholeOnly: wholeOnly === 1 },
        total,
        quantity,
        archivedStore,
      };
    },
  );
}

/** What the books hold for these items on each day after the first of these movements. */
async function postedAfter(db: Db, changes: readonly Movement[]): Promise<Map<string, DayChange[]>> {
  const first = changes.map(({ day }) => day).reduce((one, other) => (one < other ? one : other));
  const { itemId, storeId, lotId, day } = movements;
  // The unary plus stops SQLite from using the index on items, which would read each item's whole past instead of a few
  // recent days.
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
  /** The holdings as they stand before the movements are posted. */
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
  // Entries come back from the future one at a time, so today may stand below zero until the last of them has.
  const restates = changes.some(({ day }) => day < today);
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
