import { and, eq, sql } from 'drizzle-orm';

import { dayOf, type Day } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';

import { inStore, type Batches, type Reader, type ReportArgs } from './reading';
import { inBatches } from './stages';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { items, lots, stores, units } from '../schema';

export interface ExpiryRow {
  lotId: number;
  lot: string;
  expiresOn: Day;
  /** 0 on the day of expiry, and below it afterwards. */
  daysLeft: number;
  sku: string;
  name: string;
  unit: string;
  store: string;
  quantity: Quantity;
}

type Held = [lotId: number, storeId: number, quantity: Quantity];

/** Stock changes in place, so its quantities are all read in one query. */
async function datedStock(db: Db, storeId: number | undefined): Promise<Held[]> {
  const wanted = and(sql`expires_on IS NOT NULL AND quantity > 0`, inStore({ storeId: stores.id }, storeId));
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_array(lot_id, store_id, quantity)) FROM (
      SELECT lot_id, store_id, quantity FROM lots CROSS JOIN stores
      CROSS JOIN stock ON stock.item_id = lots.item_id AND store_id = stores.id AND lot_id = lots.id
      WHERE ${wanted} ORDER BY expires_on, lots.id, stores.id)`);
  return JSON.parse(json) as Held[];
}

function described(db: Db, some: Held[], today: Day): Promise<ExpiryRow[]> {
  return db
    .select({
      ...{ lotId: lots.id, lot: lots.code, expiresOn: sql<Day>`${lots.expiresOn}` },
      daysLeft: sql<number>`julianday(${lots.expiresOn}) - julianday(${today})`,
      ...{ sku: items.sku, name: items.name, unit: units.code, store: stores.name },
      quantity: sql<Quantity>`held.value ->> 2`,
    })
    .from(sql`${jsonRows(some)} AS held`)
    .crossJoin(lots)
    .crossJoin(stores)
    .crossJoin(items)
    .crossJoin(units)
    .where(
      and(
        eq(lots.id, sql`held.value ->> 0`),
        eq(stores.id, sql`held.value ->> 1`),
        eq(items.id, lots.itemId),
        eq(units.id, items.unitId),
      ),
    )
    .orderBy(sql`held.key`);
}

/** What is in stock now and has an expiry date, the earliest first. */
export async function* stockByExpiry(books: Reader, { storeId, now }: ReportArgs): Batches<ExpiryRow> {
  const held = await books.read(datedStock, storeId);
  yield* inBatches(books, held, (db, some) => described(db, some, dayOf(now)));
}
