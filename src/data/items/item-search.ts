import { and, asc, desc, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { StockItem } from '@/domain/items/stock';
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
}

export interface ItemRow extends StockItem {
  barcode: string;
  category: string | null;
  notes: string;
  searchKey: string;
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
  return sql`(${items.skuKey} = ${key} OR (${items.barcodeKey} = ${key} AND ${items.barcodeKey} IS NOT NULL))`;
}

/** The word, from `searchWords`, is in the item's name, SKU, barcode or category. */
export function hasWord(word: string): SQL {
  return sql`(instr(${items.searchKey}, ${word}) > 0
    OR ${items.categoryId} IN (SELECT id FROM categories WHERE instr(categories.search_key, ${word}) > 0))`;
}

function filterOf({ stock = 'all', categoryId, archived = false }: ItemQuery): SQL | undefined {
  return and(
    eq(items.archived, archived),
    archived ? eq(items.deleted, false) : undefined,
    stock === 'all' ? undefined : isLow,
    stock === 'out' ? sql`${items.quantity} = 0` : undefined,
    categoryId === undefined ? undefined : eq(items.categoryId, categoryId),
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
  const column = sort === 'name' ? items.searchKey : items.quantity;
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
    .select(itemRowColumns)
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(sql`${items.id} IN (${ids})`)
    .orderBy(...order);

  const exact = leads ? rows.filter(({ sku, barcode }) => [sku, barcode].map(uniqueKey).includes(key)) : [];
  const others = rows.filter((row) => !exact.includes(row));
  const page = pageOf(others, size, (row): ItemCursor => [
    sort === 'name' ? row.searchKey : row.quantity,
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
    .select(itemRowColumns)
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(hasCode(sql.placeholder('key'))),
);

/** The item with this SKU or barcode, archived or not. */
export async function findItemByCode(db: Db, code: string): Promise<ItemRow | null> {
  return (await itemWithCode(db).get({ key: uniqueKey(code) })) ?? null;
}

/** How many items carry a marker, amber or red. */
export async function lowCount(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(
    sql`SELECT count(*) FROM items INDEXED BY items_low WHERE ${isLow}`,
  );
  return row?.[0] ?? 0;
}
