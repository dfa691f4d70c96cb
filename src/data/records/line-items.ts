import { and, gte, sql } from 'drizzle-orm';

import { NO_LOT, type Holding, type StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';
import { byHolding, lotParts, netChange } from '@/domain/records/posting';
import { freeOnDay, type Placing } from '@/domain/records/take-up';

import { getStockItems } from './ledger';
import { linesStillOut } from './loans';
import { findStanding } from './records';
import { standingMovements } from './standing';
import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { readFigures } from '../counts/figures';
import { lotColumns } from '../lots/lots';
import { lots, movements, records } from '../schema';

type Change = Holding & { delta: Quantity };

/** What cancelling a pass would put back. */
async function released(db: Db, passId: number): Promise<Change[]> {
  const pass = await findStanding(db, passId, 'pass');
  if (!pass.ok) return [];
  const { storeId } = pass.value;
  return (await linesStillOut(db, pass.value)).flatMap((line) =>
    lotParts(line).map(({ lotId, quantity }) => ({
      itemId: line.itemId ?? 0,
      storeId,
      lotId,
      delta: quantity,
    })),
  );
}

/** For each holding, what to add to today's stock to get the most that could have left on a day in the past. */
async function backTo(db: Db, placing: Placing, ids: readonly number[]): Promise<Change[]> {
  const since = await standingMovements(db, and(gte(movements.day, placing.day), inSet(sql`+item_id`, ids)));
  const figures = await readFigures(db, since, gte(records.day, placing.day));
  return [...byHolding(since).values()].map((group) => ({
    ...(group[0] as Holding),
    delta: freeOnDay(group, placing, figures),
  }));
}

export interface LineItemsQuery {
  ids: readonly number[];
  /** The day of a late entry, whose lots are those that were there then. */
  late?: Placing;
  /** The pass that is cancelled as this record is entered. */
  replacesId?: number;
}

/** Items with the stock that a record's lines may draw on. */
export async function getLineItems(
  db: Db,
  { ids, late, replacesId }: LineItemsQuery,
): Promise<Map<number, StockItem>> {
  const items = await getStockItems(db, ids);
  // A cancellation counts today, so it frees nothing for an earlier day.
  const changes = late?.day
    ? await backTo(db, late, ids)
    : replacesId === undefined
      ? []
      : await released(db, replacesId);
  if (changes.length === 0) return items;

  const found = await db
    .select(lotColumns)
    .from(lots)
    .where(
      inSet(
        lots.id,
        changes.map(({ lotId }) => lotId),
      ),
    );
  const lotById = new Map(
    [{ id: NO_LOT, code: '', expiresOn: null }, ...found].map(({ id, ...lot }) => [id, lot]),
  );
  for (const item of items.values()) {
    const own = changes.filter(({ itemId }) => itemId === item.id);
    const storeNames = new Map(item.holdings?.map(({ storeId, store }) => [storeId, store]));
    const holdings = new Map(item.holdings?.map((held) => [`${held.storeId} ${held.lotId}`, held]));
    for (const { storeId, lotId, delta } of own) {
      const quantity = (holdings.get(`${storeId} ${lotId}`)?.quantity ?? 0) + delta;
      const lot = lotById.get(lotId);
      if (lot)
        holdings.set(`${storeId} ${lotId}`, {
          storeId,
          store: storeNames.get(storeId) ?? '',
          lotId,
          ...lot,
          quantity,
        });
    }
    item.holdings = [...holdings.values()];
    item.quantity += netChange(own);
  }
  return items;
}
