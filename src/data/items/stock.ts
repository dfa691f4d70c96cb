import { groupBy } from '@/domain/collections';
import { dayOf } from '@/domain/day';
import type { GoodsValues, LotValues } from '@/domain/items/lots';
import { isHeldInLots, stockByStore, stockIn, type StockItem } from '@/domain/items/stock';
import {
  checkStockChange,
  figureLine,
  KIND_OF_MODE,
  type AdjustMode,
  type StockChangeValues,
} from '@/domain/items/stock-change';
import { allOf, ok, refuse, type Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { KINDS } from '@/domain/records/kinds';
import type { Line, RecordLink } from '@/domain/records/record';

import type { Tx } from '../books/books';
import { thisMoment } from '../counts/figures';
import { enterRecord } from '../records/enter';
import { getStockItems } from '../records/ledger';
import { getFeatures } from '../settings/features';
import { chooseStore, findStore, getStoreChoice, rememberStore } from '../stores/stores';

export interface StockEntry extends GoodsValues {
  itemId: number;
  /** Without one, the store that was used last. */
  storeId?: number;
  reason: string;
}

export async function changeStock(
  tx: Tx,
  entry: StockEntry & StockChangeValues,
): Promise<Result<RecordLink>> {
  const store = await findStore(tx.db, entry.storeId);
  if (!store.ok) return store;
  const stock = await getStockItems(tx.db, [entry.itemId]);
  const rules = { mark: tx.decimalMark, storeId: store.value.storeId, day: dayOf(tx.now) };
  const checked = checkStockChange(stock.get(entry.itemId), entry, rules);
  if (!checked.ok) return checked;
  const { line, reason } = checked.value;
  const kind = KIND_OF_MODE[entry.mode];
  const lines = [KINDS[kind].figures ? { ...line, ...(await thisMoment(tx)) } : line];
  await rememberStore(tx, store.value);
  return enterRecord(tx, { kind, ...store.value, remarks: reason, lines });
}

export function receiveStock(tx: Tx, entry: StockEntry): Promise<Result<RecordLink>> {
  return changeStock(tx, { ...entry, mode: 'receive' });
}

export function adjustStock(tx: Tx, entry: StockEntry & { mode: AdjustMode }): Promise<Result<RecordLink>> {
  return changeStock(tx, entry);
}

/** Gives batches or serial numbers to stock that has none. */
export function giveLots(
  tx: Tx,
  entry: Pick<StockEntry, 'itemId' | 'lots'> & Partial<StockEntry>,
): Promise<Result<RecordLink>> {
  return changeStock(tx, { quantity: '', reason: '', ...entry, mode: 'giveLots' });
}

/** An item as read in this transaction, and what is on its shelf. */
export interface StockFigure {
  item: StockItem;
  quantity: Quantity;
  /** Without one, the store that holds the item. */
  storeId?: number;
  lot?: Pick<LotValues, 'code' | 'expiresOn'>;
}

export type StoreLine = Line & { storeId?: number };

export interface ImportedStock {
  /** The opening stock of new items, from `addItems`. Without a store, it is in the first that is not archived. */
  openings: readonly StoreLine[];
  /** Known items with the file's quantities, also where those agree with the books. */
  figures: readonly StockFigure[];
  reason: string;
}

/**
 * A file may give one quantity for an item that is in several stores or lots. It cannot be shared out among them, so it
 * is accepted only if it equals their total.
 */
function importedFigure(figure: StockFigure, item: StockItem, usualStore: number): Result<StoreLine[]> {
  const { quantity, lot } = figure;
  const [first, second] = stockByStore(item).filter((store) => store.quantity > 0);
  if (figure.storeId === undefined && second)
    return !lot && quantity === item.quantity ? ok([]) : refuse({ code: 'storeNeeded', item: item.name });
  const storeId = figure.storeId ?? first?.storeId ?? usualStore;
  if (!lot && isHeldInLots(item, storeId) && quantity === stockIn(item, storeId)) return ok([]);
  const line = figureLine(item, storeId, { quantity }, lot);
  return line.ok ? ok([{ ...line.value, storeId }]) : line;
}

/** Enters what an import does to stock as one record for each store, which Undo can take back. Gives the first, if any. */
export async function enterImportedStock(
  tx: Tx,
  { openings, figures, reason }: ImportedStock,
): Promise<Result<RecordLink | null>> {
  const { db } = tx;
  const choice = await getStoreChoice(db);
  const usualStore = (choice.stores[0] ?? choice.current).id;
  const { stores, lots } = await getFeatures(db);
  const spread = await getStockItems(
    db,
    figures.flatMap(({ item, lot }) => (stores || lots || lot ? item.id : [])),
  );
  const counted = allOf(
    figures.map((figure) => importedFigure(figure, spread.get(figure.item.id) ?? figure.item, usualStore)),
  );
  if (!counted.ok) return counted;

  const moment = await thisMoment(tx);
  const dated = [...openings, ...counted.value.flat()].map((line) =>
    line.book === null ? line : { ...line, ...moment },
  );
  const byStore = groupBy(dated, (line) => line.storeId ?? usualStore);
  let first: RecordLink | null = null;
  for (const [storeId, lines] of byStore) {
    const store = chooseStore(choice, storeId);
    const entered = store.ok
      ? await enterRecord(tx, { kind: 'import', ...store.value, remarks: reason, lines })
      : store;
    if (!entered.ok) return entered;
    first ??= entered.value;
  }
  return ok(first);
}
