import { and, asc, desc, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Day } from '@/domain/day';
import type { StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';
import { searchWords, uniqueKey } from '@/domain/text';

import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { prepared } from '../books/prepared';
import { stockItemColumns } from '../records/ledger';
import { categories, isLow, items, units } from '../schema';

export const STOCK_FILTERS = ['all', 'low', 'out'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

/** `quantity` puts the least stock first, and `quantityDown` the most. */
export const ITEM_SORTS = ['name', 'quantity', 'quantityDown'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

/** With nothing set, every item that is not archived, by name. */
export interface ItemQuery {
  search?: string;
  stock?: StockFilter;
  categoryId?: number;
  /** Lists the archived items in place of the others. */
  archived?: boolean;
  sort?: ItemSort;
  /** Adds `inStore` to each row. A sort by quantity and the two filters below then go by this store. */
  storeId?: number;
  /** Only items that have stock in that store. */
  heldOnly?: boolean;
  /** Only items with stock that has expired by this day, or expires on it. */
  expiringBy?: Day;
}

export interface ItemRow extends StockItem {
  barcode: string;
  category: string | null;
  notes: string;
  searchKey: string;
  inStore?: Quantity;
}

export type ItemCursor = readonly [sortValue: string | number, id: number];

/** Selects an `ItemRow` from `items` joined to `units` and `categories`. */
export const itemRowColumns = {
  ...stockItemColumns,
  barcode: items.barcode,
  category: categories.name,
  notes: items.notes,
  searchKey: items.searchKey,
};

function hasCode(key: string | Placeholder): SQL {
  return sql`(${items.skuKey} = ${key} OR (${items.barcodeKey} = ${key} AND ${items.barcodeKey} IS NOT NULL)
    OR items.id = (SELECT item_id FROM barcodes WHERE barcodes.key = ${key}))`;
}

export function stockInStore(storeId: number): SQL<Quantity> {
  return sql`(SELECT coalesce(sum(stock.quantity), 0) FROM stock WHERE item_id = items.id AND store_id = ${storeId})`;
}

function hasExpiring(day: Day, storeId: number | undefined): SQL {
  return sql`items.id IN (SELECT lots.item_id FROM lots CROSS JOIN stores CROSS JOIN stock
    WHERE expires_on <= ${day} AND stores.id = coalesce(${storeId ?? null}, stores.id)
      AND stock.item_id = lots.item_id AND store_id = stores.id AND lot_id = lots.id AND stock.quantity > 0)`;
}

/** The word, from `searchWords`, is in the item's name, SKU, barcode or category. */
export function hasWord(word: string): SQL {
  return sql`(instr(${items.searchKey}, ${word}) > 0
    OR ${items.categoryId} IN (SELECT id FROM categories WHERE instr(categories.search_key, ${word}) > 0))`;
}

function filterOf(query: ItemQuery): SQL | undefined {
  const { stock = 'all', categoryId, archived = false, storeId, heldOnly, expiringBy } = query;
  return and(
    eq(items.archived, archived),
    archived ? eq(items.deleted, false) : undefined,
    stock === 'all' ? undefined : isLow,
    stock === 'out' ? sql`${items.quantity} = 0` : undefined,
    categoryId === undefined ? undefined : eq(items.categoryId, categoryId),
    heldOnly && storeId !== undefined ? sql`${stockInStore(storeId)} > 0` : undefined,
    expiringBy === undefined ? undefined : hasExpiring(expiringBy, storeId),
  );
}

/** Named outright: with no statistics SQLite takes `archived = 0` for a narrow test, and walks every item. */
function indexFor({ stock = 'all', categoryId, sort = 'name' }: ItemQuery): string {
  if (sort !== 'name') return 'items_quantity';
  if (stock !== 'all') return 'items_low';
  return categoryId === undefined ? 'items_name' : 'items_category';
}

/** Items that hold every typed word. The one whose SKU or barcode is the whole search comes first. */
export async function listItems(
  db: Db,
  query: ItemQuery & PageArgs<ItemCursor>,
): Promise<Page<ItemRow, ItemCursor>> {
  const { search = '', sort = 'name', after, size = PAGE_SIZE } = query;
  const words = searchWords(search);
  const key = uniqueKey(search);
  const inStore = query.storeId === undefined ? undefined : stockInStore(query.storeId);
  const column = sort === 'name' ? items.searchKey : (inStore ?? items.quantity);
  const [direction, beyond] = sort === 'quantityDown' ? [desc, sql`<`] : [asc, sql`>`];
  const order = [direction(column), direction(items.id)];
  const where = and(
    filterOf(query),
    after && sql`(${column}, ${items.id}) ${beyond} (${after[0]}, ${after[1]})`,
    ...words.map(hasWord),
    words.length > 0 ? sql`${hasCode(key)} IS NOT TRUE` : undefined,
  );
  const pageIds = sql`SELECT id FROM items INDEXED BY ${sql.raw(indexFor(query))}
    WHERE ${where} ORDER BY ${sql.join(order, sql`, `)} LIMIT ${size}`;
  // IS TRUE keeps SQLite from choosing an index for the filter over the two for the code.
  const exactId = sql`SELECT id FROM items WHERE ${hasCode(key)} AND (${filterOf(query)}) IS TRUE`;
  const leads = !after && words.length > 0;
  const ids = leads ? sql`SELECT id FROM (${pageIds}) UNION ALL ${exactId}` : pageIds;
  const rows = await db
    .select({
      ...itemRowColumns,
      ...(inStore && { inStore }),
      isExact: sql`${hasCode(key)} IS TRUE`.mapWith(Boolean),
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(sql`${items.id} IN (${ids})`)
    .orderBy(...order);

  const exact = leads ? rows.filter(({ isExact }) => isExact) : [];
  const others = rows.filter((row) => !exact.includes(row));
  const page = pageOf(others, size, (row): ItemCursor => [
    sort === 'name' ? row.searchKey : (row.inStore ?? row.quantity),
    row.id,
  ]);
  return { ...page, rows: [...exact, ...others] };
}

export function listArchivedItems(
  db: Db,
  query: ItemQuery & PageArgs<ItemCursor>,
): Promise<Page<ItemRow, ItemCursor>> {
  return listItems(db, { ...query, archived: true });
}

const itemWithCode = prepared((db) =>
  db
    .select({
      ...itemRowColumns,
      packId: sql<
        number | null
      >`(SELECT pack_id FROM barcodes WHERE barcodes.key = ${sql.placeholder('key')} AND item_id = items.id)`,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(hasCode(sql.placeholder('key'))),
);

export interface CodedItem extends ItemRow {
  /** The pack that the code is for, or null for the unit. */
  packId: number | null;
}

/** The item with this SKU or barcode, archived or not. */
export async function findItemByCode(db: Db, code: string): Promise<CodedItem | null> {
  return (await itemWithCode(db).get({ key: uniqueKey(code) })) ?? null;
}

/** How many items carry a marker, amber or red. */
export async function lowCount(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(
    sql`SELECT count(*) FROM items INDEXED BY items_low WHERE ${isLow}`,
  );
  return row?.[0] ?? 0;
}

/** How many items have stock that has expired by this day, or expires on it. */
export async function countExpiring(db: Db, day: Day): Promise<number> {
  const [found] = await db.get<[number]>(
    sql`SELECT count(*) FROM items WHERE ${hasExpiring(day, undefined)} AND +archived = 0`,
  );
  return found;
}
