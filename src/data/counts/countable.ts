import { and, eq, sql } from 'drizzle-orm';

import type { LotValues } from '@/domain/items/lots';
import { isHeldInLots, NO_LOT } from '@/domain/items/stock';
import { ok, refuse, type Result } from '@/domain/problem';

import { findCount, type CountLine } from './count-lines';
import type { Db } from '../books/books';
import { stockItemColumns, whereabouts } from '../records/ledger';
import { items, lots, units } from '../schema';

export interface CountedItem {
  countId: number;
  itemId: number;
  /** `NO_LOT` counts the stock that has none. An item that is held in lots needs this or `lot`. */
  lotId?: number;
  /** A lot as scanned or typed, which the books need not know yet. */
  lot?: Pick<LotValues, 'code' | 'expiresOn'>;
}

/** The item and the count's store, if this count may take a figure for it. */
export async function findCountedItem(
  db: Db,
  { countId, itemId }: CountedItem,
): Promise<Result<{ item: Omit<CountLine, 'entry'>; storeId: number }>> {
  const count = await findCount(db, countId);
  if (!count) return refuse({ code: 'countClosed' });
  const { storeId } = count;
  const found = await db
    .select({
      ...stockItemColumns,
      ...whereabouts,
      searchKey: items.searchKey,
      categoryId: items.categoryId,
      begunIn: sql<
        number | null
      >`(SELECT count_id FROM count_entries CROSS JOIN counts ON counts.id = count_id
        WHERE item_id = items.id AND store_id = ${storeId})`,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .where(and(eq(items.id, itemId), eq(items.deleted, false)))
    .get();
  if (!found) return refuse({ code: 'itemMissing' });

  const { categoryId, begunIn, ...item } = found;
  if (begunIn === countId) return ok({ item, storeId });
  if (item.archived) return refuse({ code: 'itemArchived', item: item.name });
  if (count.categoryId !== null && count.categoryId !== categoryId) {
    return refuse({ code: 'notInCount', item: item.name });
  }
  // An item that has changed category could otherwise be in two open counts, and each would post the same difference.
  return begunIn === null ? ok({ item, storeId }) : refuse({ code: 'inOtherCount', item: item.name });
}

async function lotOf(db: Db, { itemId, lotId, lot }: CountedItem): Promise<Result<CountedItem['lot']>> {
  if (lotId === undefined) return ok(lot);
  if (lotId === NO_LOT) return ok({ code: '' });
  const known = await db
    .select({ code: lots.code })
    .from(lots)
    .where(and(eq(lots.id, lotId), eq(lots.itemId, itemId)))
    .get();
  return known ? ok(known) : refuse({ code: 'entryMissing' });
}

export interface Countable {
  countId: number;
  item: Omit<CountLine, 'entry'>;
  storeId: number;
  lot: CountedItem['lot'];
}

export async function findCountable(db: Db, target: CountedItem): Promise<Result<Countable>> {
  const found = await findCountedItem(db, target);
  if (!found.ok) return found;
  // A maker's code may give a batch for an item that is not tracked.
  const { item, storeId } = found.value;
  const byLot = item.tracking || isHeldInLots(item, storeId);
  const lot = await lotOf(db, byLot ? target : { ...target, lot: undefined });
  return lot.ok ? ok({ ...found.value, countId: target.countId, lot: lot.value }) : lot;
}
