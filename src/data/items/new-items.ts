import { gt, max, sql } from 'drizzle-orm';

import { checkItem, type CheckedItem, type ItemValues } from '@/domain/items/item';
import { skuStem } from '@/domain/items/item-edit';
import { extraCodes, type ItemExtras } from '@/domain/items/item-extras';
import { readGoods, type LotValues } from '@/domain/items/lots';
import { nameLots, typedLots } from '@/domain/items/picking';
import type { StockItem } from '@/domain/items/stock';
import { atField, ok, problemsOf, refuse, type Problem, type Result } from '@/domain/problem';
import { snapshotLine } from '@/domain/records/lines';
import type { Line } from '@/domain/records/record';
import { gtinForms } from '@/domain/scanning/gtin';
import { cleanText, joinedSearchKey, searchKey, uniqueKey } from '@/domain/text';

import { saveItemExtras } from './item-extras';
import { findItemByCode } from './item-search';
import type { Db, Tx } from '../books/books';
import { inSet, insertRows } from '../books/sets';
import { enterRecord } from '../records/enter';
import { getStockItems } from '../records/ledger';
import { findCode } from '../scanning/find-code';
import { categories, items, units } from '../schema';
import { findStore } from '../stores/stores';
import { findUnit } from './units';

/** The id for each key, after adding the rows whose key is new. Where a key repeats, its first row counts. */
async function idsByKey<T extends typeof categories | typeof units>(
  db: Db,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<Map<string, number>> {
  const wanted = new Map<string, T['$inferInsert']>();
  for (const row of rows) if (!wanted.has(row.key)) wanted.set(row.key, row);
  if (wanted.size === 0) return new Map();

  const read = async (): Promise<Map<string, number>> => {
    const found = await db
      .select({ key: table.key, id: table.id })
      .from(table as typeof categories | typeof units)
      .where(inSet(table.key, [...wanted.keys()]));
    return new Map(found.map(({ key, id }) => [key, id]));
  };
  const known = await read();
  const missing = [...wanted.values()].filter((row) => !known.has(row.key));
  if (missing.length === 0) return known;
  await insertRows(db, table, missing);
  return read();
}

export type ItemDetails = Pick<
  typeof items.$inferSelect,
  | 'name'
  | 'sku'
  | 'skuKey'
  | 'barcode'
  | 'barcodeKey'
  | 'searchKey'
  | 'categoryId'
  | 'unitId'
  | 'threshold'
  | 'notes'
>;

/** The stored form of each item's details, creating the categories and units that are new. */
export async function itemDetails(db: Db, checked: readonly CheckedItem[]): Promise<ItemDetails[]> {
  const categoryRows = [...new Set(checked.map((item) => item.category))]
    .filter(Boolean)
    .map((name) => ({ name, key: uniqueKey(name), searchKey: searchKey(name) }));
  const categoryIds = await idsByKey(db, categories, categoryRows);
  const unitIds = await idsByKey(
    db,
    units,
    checked.map(({ unit }) => ({ code: unit.code, wholeOnly: unit.wholeOnly, key: uniqueKey(unit.code) })),
  );
  return checked.map(({ name, sku, barcode, category, unit, threshold, notes }) => ({
    name,
    sku,
    skuKey: uniqueKey(sku),
    barcode,
    barcodeKey: barcode === '' ? null : uniqueKey(barcode),
    searchKey: joinedSearchKey(name, sku, barcode),
    categoryId: categoryIds.get(uniqueKey(category)) ?? null,
    unitId: unitIds.get(uniqueKey(unit.code)) as number,
    threshold,
    notes,
  }));
}

/** Adds items whose codes are known to be free. Gives their ids in order, and their opening stock for the caller to enter. */
export async function addItems(
  tx: Tx,
  checked: readonly CheckedItem[],
): Promise<{ ids: number[]; openings: Line[] }> {
  const { db, now } = tx;
  const details = await itemDetails(db, checked);
  const [before] = await db.select({ id: max(items.id) }).from(items);
  await insertRows(
    db,
    items,
    details.map((item) => ({ ...item, createdAt: now, updatedAt: now })),
  );
  const added = await db
    .select({ id: items.id })
    .from(items)
    .where(gt(items.id, before?.id ?? 0))
    .orderBy(items.id);
  const ids = added.map(({ id }) => id);
  await saveItemExtras(
    db,
    checked.map((item, index) => ({ id: ids[index] as number, item })),
  );
  const openings = checked.flatMap(({ name, sku, unit, opening }, index) =>
    opening === 0
      ? []
      : [
          snapshotLine({
            item: { id: ids[index] as number, name, sku, unit },
            quantity: opening,
            remark: '',
          }),
        ],
  );
  return { ids, openings };
}

/**
 * A scanned code must lead to one item, so a SKU and a barcode clash with each other too, as do two forms of one
 * product number. An item keeps a form that it has already.
 */
async function codeClashes(db: Db, values: ItemValues & ItemExtras, ownId?: number): Promise<Problem[]> {
  const problems: Problem[] = [];
  const own = (['sku', 'barcode'] as const).map((field) => ({ field, code: values[field] }));
  for (const { field, code } of [...own, ...extraCodes(values)]) {
    const typed = code.trim();
    const holder = typed === '' ? null : await findCode(db, { forms: [typed, ...gtinForms(typed)] });
    if (!holder || holder.id === ownId) continue;
    const item = holder.name;
    if (holder.archived) problems.push({ code: 'codeArchived', typed, item, field });
    else if (field === 'sku') problems.push({ code: 'duplicateSku', sku: typed, item, field });
    else problems.push({ code: 'duplicateBarcode', barcode: typed, item, field });
  }
  return problems;
}

/** The item form's whole check, against the books. `ownId` is the item being edited. */
export async function checkItemInBooks(
  tx: Tx,
  values: ItemValues & ItemExtras,
  ownId?: number,
): Promise<Result<CheckedItem>> {
  const unit = await findUnit(tx.db, values.unit);
  const checked = checkItem(values, unit, tx.decimalMark);
  const clashes = await codeClashes(tx.db, values, ownId);
  return clashes.length > 0 ? refuse(...problemsOf(checked), ...clashes) : checked;
}

/** The first letters of the name, and the next number that no item has after them. */
export async function proposeSku(db: Db, name: string): Promise<string> {
  const stem = `${skuStem(name)}-`;
  const key = uniqueKey(stem);
  const [last] = await db.get<[number]>(sql`
    SELECT coalesce(max(CAST(substr(sku_key, ${key.length + 1}, 9) AS INTEGER)), 0) FROM items
    WHERE sku_key >= ${`${key}0`} AND sku_key < ${`${key}:`}`);
  for (let number = last + 1; ; number++) {
    const sku = stem + String(number).padStart(3, '0');
    if (!(await findItemByCode(db, sku))) return sku;
  }
}

export interface NewItem extends ItemValues, ItemExtras {
  /** Where the opening stock is. Without one, the store that was used last. */
  storeId?: number;
  /** Whatever these leave of the opening stock has no lot. */
  openingLots?: LotValues[];
}

async function enterOpening(tx: Tx, id: number, values: NewItem): Promise<Result<unknown>> {
  const store = await findStore(tx.db, values.storeId);
  if (!store.ok) return store;
  const item = (await getStockItems(tx.db, [id])).get(id) as StockItem;
  const typed = readGoods(
    [{ quantity: values.opening, lots: typedLots(values.openingLots) }],
    item,
    tx.decimalMark,
  );
  const goods = atField('opening', typed.ok ? nameLots(typed.value, item, true) : typed);
  if (!goods.ok) return goods;
  const line = { ...snapshotLine({ item, quantity: 0, remark: '' }), ...goods.value };
  return enterRecord(tx, { kind: 'opening', ...store.value, lines: [line] });
}

/** An item with no SKU takes the proposed one. */
export async function createItem(tx: Tx, given: NewItem): Promise<Result<number>> {
  const values = given.tracking ? given : { ...given, openingLots: [] };
  const sku = cleanText(values.sku) || (await proposeSku(tx.db, values.name));
  const checked = await checkItemInBooks(tx, { ...values, sku });
  if (!checked.ok) return checked;
  const id = (await addItems(tx, [checked.value])).ids[0] as number;
  const hasStock = checked.value.opening > 0 || typedLots(values.openingLots).length > 0;
  const entered = hasStock ? await enterOpening(tx, id, values) : ok();
  return entered.ok ? ok(id) : entered;
}
