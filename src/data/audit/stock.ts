import { sql } from 'drizzle-orm';

import type { Finding } from '@/domain/audit/finding';
import { ONE, type Quantity } from '@/domain/quantity';

import { BEYOND_ANY_ID, within, type Check } from './check';
import type { Db } from '../books/books';

/** One number for a store and a lot, and 0 for the first store with no lot, which is where most goods are. */
const PLACE = sql.raw('(lot_id << 20) + store_id - 1');

interface Tally {
  balance: Quantity;
  isChainBroken: boolean;
  byPlace: Map<number, Quantity>;
}

type StoredItem = [id: number, name: string, quantity: Quantity, holdings: [place: number, Quantity][]];

function faultsOf([itemId, item, stock, holdings]: StoredItem, tally: Tally | undefined): Finding[] {
  const findings: Finding[] = [];
  const unmatched = new Map(tally?.byPlace);
  const sum = [...unmatched.values()].reduce((total, quantity) => total + quantity, 0);
  for (const [place, quantity] of holdings) unmatched.set(place, (unmatched.get(place) ?? 0) - quantity);

  if (stock !== sum) findings.push({ code: 'stockDiffers', itemId, item, stock, sum });
  else if ([...unmatched.values()].some(Boolean)) findings.push({ code: 'holdingDiffers', itemId, item });
  if (tally?.isChainBroken) findings.push({ code: 'balanceBroken', itemId, item });
  return findings;
}

/**
 * Adds up every movement in order of entry, and then holds each item's stock against the result.
 * Reading the movements once, as they lie, is several times as quick as looking up each item's.
 */
export function stockChecks(): { addUp: Check; compare: Check } {
  const tallies = new Map<number, Tally>();
  let lastAdded = -BEYOND_ANY_ID;

  async function addUpTo(db: Db, upTo: number): Promise<Finding[]> {
    const [lastId, ...lists] = await db.get<[number | null, ...string[]]>(sql`
      SELECT max(id), json_group_array(item_id + 0), json_group_array(${PLACE}), json_group_array(delta + 0),
        json_group_array(balance + 0)
      FROM movements WHERE ${within('id', { after: lastAdded, upTo })}`);
    lastAdded = lastId ?? lastAdded;
    const [itemIds = [], places = [], deltas = [], balances = []] = lists.map(
      (list) => JSON.parse(list) as number[],
    );
    itemIds.forEach((itemId, index) => {
      let tally = tallies.get(itemId);
      if (!tally) tallies.set(itemId, (tally = { balance: 0, isChainBroken: false, byPlace: new Map() }));
      const place = places[index] as number;
      const delta = deltas[index] as Quantity;
      const balance = balances[index] as Quantity;
      tally.isChainBroken ||= tally.balance + delta !== balance;
      tally.balance = balance;
      tally.byPlace.set(place, (tally.byPlace.get(place) ?? 0) + delta);
    });
    return [];
  }

  return {
    addUp: { table: 'movements', key: 'id', rowsPerStep: 10_000, run: (db, { upTo }) => addUpTo(db, upTo) },
    compare: {
      table: 'items',
      key: 'id',
      rowsPerStep: 5000,
      async run(db, range) {
        // Goods may have moved since the last step.
        await addUpTo(db, BEYOND_ANY_ID);
        const [items] = await db.get<[string]>(sql`
          SELECT json_group_array(json_array(id, concat(name), quantity + 0,
            json((SELECT json_group_array(json_array(${PLACE}, quantity + 0)) FROM stock WHERE item_id = items.id))))
          FROM items WHERE ${within('id', range)}`);
        return (JSON.parse(items) as StoredItem[]).flatMap((item) => faultsOf(item, tallies.get(item[0])));
      },
    },
  };
}

export const serialsAreSingle: Check = {
  table: 'items',
  key: 'id',
  rowsPerStep: 5000,
  async run(db, range) {
    const serials = sql`SELECT id FROM items WHERE ${within('id', range)} AND tracking = 'serial'`;
    const rows = await db.values<[number, string, string]>(sql`
      SELECT items.id, concat(name), concat(code) FROM (
        SELECT item_id, lot_id FROM (
          SELECT item_id, lot_id, quantity FROM stock WHERE item_id IN (${serials}) AND quantity > 0
          UNION ALL SELECT item_id, lot_id, quantity FROM outstanding WHERE item_id IN (${serials}))
        GROUP BY item_id, lot_id HAVING total(quantity) > ${ONE}) twice
      CROSS JOIN items ON items.id = twice.item_id CROSS JOIN lots ON lots.id = lot_id`);
    return rows.map(([itemId, item, lot]) => ({ code: 'serialTwice', itemId, item, lot }));
  },
};

export const archivedStoresAreEmpty: Check = {
  table: 'stores',
  key: 'id',
  rowsPerStep: 1,
  async run(db, range) {
    const rows = await db.values<[string]>(sql`
      SELECT concat(name) FROM stores WHERE ${within('id', range)}
        AND iif(archived, EXISTS (SELECT 1 FROM stock WHERE store_id = stores.id AND quantity > 0), 0)`);
    return rows.map(([store]) => ({ code: 'archivedStoreHolds', store }));
  },
};
