import { and, eq, sql } from 'drizzle-orm';

import type { CountEntry } from '@/domain/counts/count';
import { lotsIn } from '@/domain/items/lots';
import { NO_LOT, type ItemHolding } from '@/domain/items/stock';

import { entryColumns, findCount } from './count-lines';
import type { Db } from '../books/books';
import { byExpiry } from '../lots/lots';
import { getStockItems } from '../records/ledger';
import { countEntries, lots } from '../schema';

/** `quantity` is what the books hold of it in the count's store. */
export interface CountLot extends Omit<ItemHolding, 'storeId' | 'store'> {
  entry: CountEntry | null;
}

/** An item's lots in a count: those that the books hold, and then any others that were found. */
export async function listCountLots(
  db: Db,
  { countId, itemId }: { countId: number; itemId: number },
): Promise<CountLot[]> {
  const count = await findCount(db, countId);
  const item = (await getStockItems(db, [itemId])).get(itemId);
  if (!count || !item) return [];
  const entered = await db
    .select({
      lotId: countEntries.lotId,
      code: sql<string>`coalesce(${lots.code}, '')`,
      expiresOn: lots.expiresOn,
      entry: entryColumns,
    })
    .from(countEntries)
    .leftJoin(lots, eq(lots.id, countEntries.lotId))
    .where(and(eq(countEntries.countId, countId), eq(countEntries.itemId, itemId)))
    .orderBy(byExpiry);
  const rows = new Map<number, CountLot>(
    lotsIn(item, count.storeId).map(({ lotId, code, expiresOn, quantity }) => [
      lotId,
      { lotId, code, expiresOn, quantity, entry: null },
    ]),
  );
  for (const lot of entered) rows.set(lot.lotId, { ...lot, quantity: rows.get(lot.lotId)?.quantity ?? 0 });
  return [...rows.values()];
}

/**
 * Names a few items of which a lot was found beyond the books, while their stock with no lot has no figure. Those are
 * most likely the same goods, which posting would then hold twice. A line that reads Count again is not posted, so it
 * is no figure.
 */
export async function listCountedTwice(db: Db, countId: number): Promise<string[]> {
  const figures = sql`count_entries WHERE count_id = ${countId} AND NOT (${entryColumns.again})`;
  const rows = await db.values<[string]>(sql`
    SELECT name FROM items
    WHERE id IN (SELECT item_id FROM ${figures} AND lot_id <> ${NO_LOT} AND counted > book)
      AND EXISTS (SELECT 1 FROM stock WHERE item_id = items.id AND lot_id = ${NO_LOT} AND stock.quantity > 0
        AND store_id = (SELECT store_id FROM counts WHERE counts.id = ${countId}))
      AND NOT EXISTS (SELECT 1 FROM ${figures} AND item_id = items.id AND lot_id = ${NO_LOT})
    LIMIT 5`);
  return rows.flat();
}
