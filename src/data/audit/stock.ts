import { sql } from 'drizzle-orm';

import { MAX_FINDINGS, within, type Check } from './check';

// Where each balance is the one before plus its change, the last balance is the sum of them all.

export const balancesChain: Check = {
  table: 'movements',
  rowsPerStep: 10_000,
  async run(db, range) {
    const rows = await db.values<[number, string]>(sql`
      SELECT id, name FROM items WHERE id IN (
        SELECT m.item_id FROM movements m
        WHERE ${within(sql`m.id`, range)} AND m.balance - m.delta <> coalesce(
          (SELECT balance FROM movements WHERE item_id = m.item_id AND id < m.id ORDER BY id DESC LIMIT 1), 0))
      LIMIT ${MAX_FINDINGS}`);
    return rows.map(([itemId, item]) => ({ code: 'balanceBroken', itemId, item }));
  },
};

export const stockIsLastBalance: Check = {
  table: 'items',
  rowsPerStep: 5000,
  async run(db, range) {
    const rows = await db.values<[number, string, number, number]>(sql`
      SELECT i.id, i.name, i.quantity, (SELECT total(delta) FROM movements WHERE item_id = i.id) FROM items i
      WHERE ${within(sql`i.id`, range)}
        AND i.quantity <> coalesce((SELECT balance FROM movements WHERE item_id = i.id ORDER BY id DESC LIMIT 1), 0)
      LIMIT ${MAX_FINDINGS}`);
    // Where the sum agrees, it is the last balance that is wrong, and the chain reports that.
    return rows
      .filter(([, , stock, sum]) => stock !== sum)
      .map(([itemId, item, stock, sum]) => ({ code: 'stockDiffers', itemId, item, stock, sum }));
  },
};
