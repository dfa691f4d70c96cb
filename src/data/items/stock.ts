import type { StockItem } from '@/domain/items/stock';
import {
  checkStockChange,
  KIND_OF_MODE,
  type AdjustMode,
  type StockChangeValues,
} from '@/domain/items/stock-change';
import { ok, type Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { KINDS } from '@/domain/records/kinds';
import { snapshotLine } from '@/domain/records/lines';
import type { Line, RecordLink } from '@/domain/records/record';

import type { Tx } from '../books/books';
import { thisMoment } from '../counts/figures';
import { enterRecord } from '../records/enter';
import { getStockItems } from '../records/ledger';

export interface StockEntry {
  itemId: number;
  quantity: string;
  reason: string;
}

/** An item as read in this transaction, and what is on its shelf. */
export interface StockFigure {
  item: StockItem;
  quantity: Quantity;
}

async function figureLines(tx: Tx, figures: readonly StockFigure[]): Promise<Line[]> {
  const moment = await thisMoment(tx);
  return figures.map(({ item, quantity }) => ({
    ...snapshotLine({ item, quantity, remark: '' }),
    book: item.quantity,
    ...moment,
  }));
}

async function changeStock(tx: Tx, entry: StockEntry & StockChangeValues): Promise<Result<RecordLink>> {
  const stock = await getStockItems(tx.db, [entry.itemId]);
  const checked = checkStockChange(stock.get(entry.itemId), entry, tx.decimalMark);
  if (!checked.ok) return checked;
  const { item, delta, reason } = checked.value;
  const kind = KIND_OF_MODE[entry.mode];
  const lines = KINDS[kind].figures
    ? await figureLines(tx, [{ item, quantity: item.quantity + delta }])
    : [snapshotLine({ item, quantity: Math.abs(delta), remark: '' })];
  return enterRecord(tx, { kind, remarks: reason, lines });
}

export function receiveStock(tx: Tx, entry: StockEntry): Promise<Result<RecordLink>> {
  return changeStock(tx, { ...entry, mode: 'receive' });
}

export function adjustStock(tx: Tx, entry: StockEntry & { mode: AdjustMode }): Promise<Result<RecordLink>> {
  return changeStock(tx, entry);
}

export interface ImportedStock {
  /** The opening stock of new items, from `addItems`. */
  openings: readonly Line[];
  /** Known items with the file's quantities, also where those agree with the books. */
  figures: readonly StockFigure[];
  reason: string;
}

/** Enters all that an import does to stock as one record, which Undo can take back. Null if it does nothing. */
export async function enterImportedStock(
  tx: Tx,
  { openings, figures, reason }: ImportedStock,
): Promise<Result<RecordLink | null>> {
  const lines = [...openings, ...(await figureLines(tx, figures))];
  return lines.length === 0 ? ok(null) : enterRecord(tx, { kind: 'import', remarks: reason, lines });
}
