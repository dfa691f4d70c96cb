import { and, desc, eq, lt } from 'drizzle-orm';

import type { MovementType } from '@/domain/items/stock';
import {
  checkStockChange,
  movementTypeOf,
  type AdjustMode,
  type StockChangeValues,
} from '@/domain/items/stock-change';
import type { Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import type { RecordKind, RecordLink } from '@/domain/records/record';

import type { Db, Tx } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { getStockItems, postMovements } from '../records/ledger';
import { records, movements } from '../schema';

export interface StockEntry {
  itemId: number;
  quantity: string;
  reason: string;
}

async function changeStock(tx: Tx, entry: StockEntry & StockChangeValues): Promise<Result<void>> {
  const stock = await getStockItems(tx.db, [entry.itemId]);
  const checked = checkStockChange(stock.get(entry.itemId), entry, tx.decimalMark);
  if (!checked.ok) return checked;
  const { reason, ...change } = checked.value;
  return postMovements(tx, { type: movementTypeOf(entry.mode), reason, changes: [change] });
}

export function receiveStock(tx: Tx, entry: StockEntry): Promise<Result<void>> {
  return changeStock(tx, { ...entry, mode: 'receive' });
}

export function adjustStock(tx: Tx, entry: StockEntry & { mode: AdjustMode }): Promise<Result<void>> {
  return changeStock(tx, entry);
}

export interface MovementRow {
  id: number;
  type: MovementType;
  delta: Quantity;
  balance: Quantity;
  reason: string;
  createdAt: number;
  record: (RecordLink & { kind: RecordKind; partyName: string }) | null;
}

/** An item's log, latest entry first. */
export async function listMovements(
  db: Db,
  { itemId, after, size = PAGE_SIZE }: { itemId: number } & PageArgs<number>,
): Promise<Page<MovementRow, number>> {
  const { id, type, delta, balance, reason, createdAt } = movements;
  const { number, kind, partyName } = records;
  const rows = await db
    .select({
      id,
      type,
      delta,
      balance,
      reason,
      createdAt,
      record: { id: records.id, number, kind, partyName },
    })
    .from(movements)
    .leftJoin(records, eq(records.id, movements.recordId))
    .where(and(eq(movements.itemId, itemId), after === undefined ? undefined : lt(id, after)))
    .orderBy(desc(id))
    .limit(size);
  return pageOf(rows, size, (row) => row.id);
}
