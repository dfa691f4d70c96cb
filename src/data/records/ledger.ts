import { desc, eq, sql } from 'drizzle-orm';

import { movementProblem, type MovementType, type StockItem } from '@/domain/items/stock';
import { ok, type Problem, type Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { lineField } from '@/domain/records/lines';

import type { Db, Tx } from '../books/books';
import { inSet, insertRows, jsonRows } from '../books/sets';
import { items, movements, units } from '../schema';

/** Selects a `StockItem` from `items` joined to `units`. */
export const stockItemColumns = {
  id: items.id,
  name: items.name,
  sku: items.sku,
  unit: { code: units.code, wholeOnly: units.wholeOnly },
  quantity: items.quantity,
  threshold: items.threshold,
  archived: items.archived,
};

export async function getStockItems(db: Db, ids: readonly number[]): Promise<Map<number, StockItem>> {
  const rows = await db
    .select(stockItemColumns)
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .where(inSet(items.id, ids));
  return new Map(rows.map((item) => [item.id, item]));
}

export interface Posting {
  type: MovementType;
  recordId?: number;
  reason?: string;
  /** Each item once, as read in this transaction. The schema rejects a balance built on an older figure. */
  changes: readonly { item: StockItem; delta: Quantity }[];
}

/** The only writer of stock. It refuses with every item that would go below zero or over the cap. */
export async function postMovements({ db, now }: Tx, posting: Posting): Promise<Result<void>> {
  const { type, recordId = null, reason = '' } = posting;
  const changes = posting.changes.filter(({ delta }) => delta !== 0);
  const problems = changes.flatMap(({ item, delta }): Problem[] => {
    const problem = movementProblem(item, type, delta);
    return problem ? [{ ...problem, field: lineField(item.id) }] : [];
  });
  if (problems.length > 0) return { ok: false, problems };
  if (changes.length === 0) return ok();

  await insertRows(
    db,
    movements,
    changes.map(({ item, delta }) => ({
      itemId: item.id,
      type,
      delta,
      balance: item.quantity + delta,
      reason,
      recordId,
      createdAt: now,
    })),
  );
  await db.run(sql`
    UPDATE items SET quantity = quantity + (change.value ->> 1), updated_at = ${now}
    FROM ${jsonRows(changes.map(({ item, delta }) => [item.id, delta]))} AS change
    WHERE items.id = change.value ->> 0`);
  return ok();
}

/** Pairs each quantity with its item as it stands now, for a posting that follows from stored lines. */
export async function changesFor(
  db: Db,
  rows: readonly { itemId: number; quantity: Quantity }[],
  sign: 1 | -1,
): Promise<Posting['changes']> {
  const stock = await getStockItems(
    db,
    rows.map((row) => row.itemId),
  );
  return rows.map(({ itemId, quantity }) => {
    const item = stock.get(itemId);
    if (!item) throw new Error('A stored line has lost its item');
    return { item, delta: sign * quantity };
  });
}

/** When the latest movement was entered. A clock earlier than this deserves a warning. */
export async function lastEntryTime(db: Db): Promise<number | null> {
  const last = await db
    .select({ at: movements.createdAt })
    .from(movements)
    .orderBy(desc(movements.id))
    .limit(1)
    .get();
  return last?.at ?? null;
}
