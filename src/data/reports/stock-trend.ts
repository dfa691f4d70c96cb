import { sql } from 'drizzle-orm';

import { sumOf } from '@/domain/collections';
import { dayStart, type Day } from '@/domain/day';
import type { StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';

import type { Db } from '../books/books';
import { getStockItems } from '../records/ledger';

/** About one for each point of a phone's width. Thinning a longer stretch would hide its stock-outs. */
const CHARTED_MOVEMENTS = 400;

export interface StockTrend {
  item: StockItem;
  /** In order of day, and within a day in order of entry. Their times never run backwards. */
  points: { at: number; balance: Quantity }[];
}

export async function stockTrend(db: Db, itemId: number): Promise<StockTrend | null> {
  const item = (await getStockItems(db, [itemId])).get(itemId);
  if (!item) return null;
  // Adding up each record's movements on a day makes a corrected date or count one step, or none.
  const steps = await db.values<[day: Day, timeOfDay: number, change: Quantity]>(sql`
    SELECT latest.day, (entered_at + utc_offset * 60000) % 86400000, sum(delta)
    FROM (SELECT id, source_id, day, effect, delta FROM movements
          WHERE item_id = ${itemId} ORDER BY id DESC LIMIT ${CHARTED_MOVEMENTS}) AS latest
    CROSS JOIN records ON records.id = source_id
    GROUP BY latest.day, source_id, effect = 'undo' HAVING sum(delta) <> 0
    ORDER BY latest.day, min(latest.id)`);
  let balance = item.quantity - sumOf(steps, ([, , change]) => change);
  let at = -Infinity;
  const points = steps.map(([day, timeOfDay, change]) => {
    at = Math.max(at, dayStart(day).getTime() + timeOfDay);
    balance += change;
    // A late entry does not say when in the day its goods moved, so a balance within a day can come out below zero.
    return { at, balance: Math.max(0, balance) };
  });
  return { item, points };
}
