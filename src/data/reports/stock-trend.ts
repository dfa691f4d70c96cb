import { desc, eq } from 'drizzle-orm';

import type { StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';

import type { Db } from '../books/books';
import { getStockItems } from '../records/ledger';
import { movements } from '../schema';

/** About one for each point of a phone's width. Thinning a longer stretch would hide its stock-outs. */
const CHARTED_MOVEMENTS = 400;

export interface StockTrend {
  item: StockItem;
  /** In order of entry. An entry made under a clock set back takes the time of the one before it. */
  points: { at: number; balance: Quantity }[];
}

export async function stockTrend(db: Db, itemId: number): Promise<StockTrend | null> {
  const item = (await getStockItems(db, [itemId])).get(itemId);
  if (!item) return null;
  const latest = await db
    .select({ at: movements.createdAt, balance: movements.balance })
    .from(movements)
    .where(eq(movements.itemId, itemId))
    .orderBy(desc(movements.id))
    .limit(CHARTED_MOVEMENTS);
  let reached = -Infinity;
  const points = latest
    .reverse()
    .map(({ at, balance }) => ({ at: (reached = Math.max(reached, at)), balance }));
  return { item, points };
}
