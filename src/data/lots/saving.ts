import { sql } from 'drizzle-orm';

import { UNSAVED_LOT } from '@/domain/items/lots';
import { NO_LOT } from '@/domain/items/stock';
import type { Problem } from '@/domain/problem';
import { ONE, type Quantity } from '@/domain/quantity';
import type { Line, LineLot } from '@/domain/records/record';
import { uniqueKey } from '@/domain/text';

import type { Db } from '../books/books';
import { inSet, jsonRows } from '../books/sets';

/** Gives each unsaved lot of these lines its id, adding those that are new. */
export async function saveLots(db: Db, lines: readonly Line[]): Promise<readonly Line[]> {
  const unsaved = lines.flatMap(({ itemId, lots }) =>
    (lots ?? [])
      .filter(({ id }) => id === UNSAVED_LOT)
      .map(({ code, expiresOn }) => [itemId, code, uniqueKey(code), expiresOn]),
  );
  if (unsaved.length === 0) return lines;
  const rows = await db.values<[key: string, id: number, code: string, expiresOn: LineLot['expiresOn']]>(sql`
    INSERT INTO lots (item_id, code, key, expires_on)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM ${jsonRows(unsaved)} WHERE TRUE
    ON CONFLICT (key, item_id) DO UPDATE SET expires_on = coalesce(excluded.expires_on, expires_on)
    RETURNING item_id || ' ' || key, id, code, expires_on`);
  const saved = new Map(rows.map(([key, id, code, expiresOn]) => [key, { id, code, expiresOn }]));
  return lines.map((line) => ({
    ...line,
    lots: line.lots?.map((lot) => ({ ...lot, ...saved.get(`${line.itemId} ${uniqueKey(lot.code)}`) })),
  }));
}

/** Refuses a serial number that these changes, already posted, have put in two places: two stores, or a store and a loan. */
export async function serialTwiceProblem(
  db: Db,
  changes: readonly { lotId: number; delta: Quantity }[],
): Promise<Problem | undefined> {
  const net = new Map<number, Quantity>();
  for (const { lotId, delta } of changes) net.set(lotId, (net.get(lotId) ?? 0) + delta);
  const raised = [...net].flatMap(([lotId, delta]) => (lotId !== NO_LOT && delta > 0 ? lotId : []));
  if (raised.length === 0) return undefined;
  const ofLot = sql`item_id = lots.item_id AND lot_id = lots.id`;
  const [twice] = await db.values<[lot: string, number: string | null]>(sql`
    SELECT code, (SELECT number FROM outstanding CROSS JOIN records ON records.id = record_id WHERE ${ofLot})
    FROM lots CROSS JOIN items ON items.id = lots.item_id
    WHERE ${inSet(sql`lots.id`, raised)} AND tracking = 'serial' AND ${ONE} <
      (SELECT total(quantity) FROM stores CROSS JOIN stock ON store_id = stores.id WHERE ${ofLot})
      + (SELECT total(quantity) FROM outstanding WHERE ${ofLot})
    LIMIT 1`);
  if (!twice) return undefined;
  const [lot, number] = twice;
  return number === null ? { code: 'serialInStock', lot } : { code: 'serialOut', lot, number };
}
