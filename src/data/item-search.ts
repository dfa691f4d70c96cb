import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { StockItem } from '@/domain/stock';
import { searchWords, uniqueKey } from '@/domain/text';

import { stockItemColumns } from './ledger';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from './page';
import { categories, isLow, items, units } from './schema';
import type { Db } from './store';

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

/** The rows that meet a condition, which should name few: nothing here limits them. */
export function selectItems(db: Db, where: SQL | undefined, ...order: SQL[]): Promise<ItemRow[]> {
  return db
    .select({
      ...stockItemColumns,
      barcode: items.barcode,
      category: categories.name,
      notes: items.notes,
      searchKey: items.searchKey,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(where)
    .orderBy(...order);
}

function hasCode(code: string): SQL {
  const key = uniqueKey(code);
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
  const column = sort === 'name' ? items.searchKey : items.quantity;
  const [direction, beyond] = sort === 'quantityDown' ? [desc, sql`<`] : [asc, sql`>`];
  const order = [direction(column), direction(items.id)];
  const where = and(
    filterOf(query),
    after && sql`(${column}, ${items.id}) ${beyond} (${after[0]}, ${after[1]})`,
    ...words.map(hasWord),
    words.length > 0 ? sql`${hasCode(search)} IS NOT TRUE` : undefined,
  );
  const ids = sql`SELECT id FROM items INDEXED BY ${sql.raw(indexFor(query))}
    WHERE ${where} ORDER BY ${sql.join(order, sql`, `)} LIMIT ${size}`;
  const rows = await selectItems(db, sql`${items.id} IN (${ids})`, ...order);
  const page = pageOf(rows, size, (row): ItemCursor => [
    sort === 'name' ? row.searchKey : row.quantity,
    row.id,
  ]);
  if (after || words.length === 0) return page;

  // IS TRUE keeps SQLite from choosing an index for the filter over the two for the code.
  const exact = await selectItems(db, and(hasCode(search), sql`(${filterOf(query)}) IS TRUE`));
  return { ...page, rows: [...exact, ...rows] };
}

export function listArchivedItems(
  db: Db,
  query: ItemQuery & PageArgs<ItemCursor>,
): Promise<Page<ItemRow, ItemCursor>> {
  return listItems(db, { ...query, archived: true });
}

/** The item with this SKU or barcode, archived or not. */
export async function findItemByCode(db: Db, code: string): Promise<ItemRow | null> {
  const [item] = await selectItems(db, hasCode(code));
  return item ?? null;
}

/** How many items carry a marker, amber or red. */
export async function lowCount(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(
    sql`SELECT count(*) FROM items INDEXED BY items_low WHERE ${isLow}`,
  );
  return row?.[0] ?? 0;
}
