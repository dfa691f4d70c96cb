import { and, count, eq, getTableColumns, ne, not, or, sql, type SQL } from 'drizzle-orm';

import type { CountEntry } from '@/domain/counts/count';
import { shelfKey } from '@/domain/items/item-extras';
import { NO_LOT, type StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';
import { searchWords } from '@/domain/text';

import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { prepared } from '../books/prepared';
import { hasWord, stockInStore } from '../items/item-search';
import { stockItemColumns } from '../records/ledger';
import { categories, countEntries, counts, items, units } from '../schema';

export type OpenCount = typeof counts.$inferSelect & { category: string | null };

/** An item that is counted lot by lot has a line for each, once its first is counted. */
export interface CountProgress extends OpenCount {
  counted: number;
  uncounted: number;
  differences: number;
  /** Lines that read Count again. They are among the uncounted. */
  again: number;
  /** The figures above are of lines, one for each lot. These two are of items, so the total stays as lots are counted. */
  items: number;
  itemsDone: number;
}

const ofItsHolding = sql`item_id = count_entries.item_id AND lot_id = count_entries.lot_id
  AND store_id = (SELECT store_id FROM counts WHERE counts.id = count_entries.count_id)`;

const hasMovedSince: SQL = sql`EXISTS (SELECT 1 FROM movements WHERE ${ofItsHolding} AND movements.id > count_entries.as_of)`;

const isSerialBookedSince = sql`(count_entries.counted > count_entries.book AND count_entries.lot_id <> ${sql.raw(String(NO_LOT))}
  AND (SELECT tracking FROM items AS item WHERE item.id = count_entries.item_id) IS 'serial'
  AND (EXISTS (SELECT 1 FROM stock WHERE item_id = count_entries.item_id AND lot_id = count_entries.lot_id AND quantity > 0)
    OR EXISTS (SELECT 1 FROM outstanding WHERE item_id = count_entries.item_id AND lot_id = count_entries.lot_id)))`;

/**
 * The books were corrected after the figure was taken, or more has left since than it found, or it found a serial
 * number that has since come into the books another way.
 */
const needsCountingAgain: SQL = sql`(count_entries.again OR ${isSerialBookedSince} OR (count_entries.counted < count_entries.book
  AND count_entries.book - count_entries.counted > (SELECT total(quantity) FROM stock WHERE ${ofItsHolding})))`;

/** Selects a `CountEntry` from `count_entries`. */
export const entryColumns = {
  counted: countEntries.counted,
  book: countEntries.book,
  again: sql`${needsCountingAgain}`.mapWith(Boolean),
  moved: sql`${hasMovedSince}`.mapWith(Boolean),
};

/** How many of an item's holdings in the count's store have no figure yet. */
function lotsLeft({ id, storeId }: OpenCount): SQL<number> {
  return sql`(SELECT count(*) FROM stock WHERE stock.item_id = items.id AND store_id = ${storeId} AND stock.quantity > 0
    AND NOT EXISTS (SELECT 1 FROM count_entries WHERE count_id = ${id} AND item_id = stock.item_id AND lot_id = stock.lot_id))`;
}

export function inCountScope(categoryId: number | null): SQL | undefined {
  return and(eq(items.archived, false), categoryId === null ? undefined : eq(items.categoryId, categoryId));
}

const openCounts = prepared((db) =>
  db
    .select({ ...getTableColumns(counts), category: categories.name })
    .from(counts)
    .leftJoin(categories, eq(categories.id, counts.categoryId))
    .orderBy(counts.id),
);

/** Few counts are open at once: at most one for each category. */
export async function findCount(db: Db, id: number): Promise<OpenCount | null> {
  return (await openCounts(db).all()).find((open) => open.id === id) ?? null;
}

async function withProgress(db: Db, open: OpenCount): Promise<CountProgress> {
  const inScope = inCountScope(open.categoryId);
  const ofCount = eq(countEntries.countId, open.id);
  const begun = sql`items.id IN (SELECT item_id FROM count_entries WHERE ${ofCount})`;
  const [progress] = await db
    .select({
      counted: sql<number>`count(*) FILTER (WHERE NOT ${needsCountingAgain})`,
      again: sql<number>`count(*) FILTER (WHERE ${needsCountingAgain})`,
      untouched: sql<number>`${db.select({ all: count() }).from(items).where(inScope)}
        - (SELECT count(*) FILTER (WHERE ${inScope}) FROM items WHERE ${begun})`,
      lots: sql<number>`(SELECT total(${lotsLeft(open)}) FROM items WHERE ${begun})`,
      differences: sql<number>`count(*) FILTER (WHERE counted <> book AND NOT ${needsCountingAgain})`,
      itemsBegun: sql<number>`count(DISTINCT item_id)`,
      itemsDone: sql<number>`(SELECT count(*) FROM items WHERE ${begun} AND ${lotsLeft(open)} = 0
        AND items.id NOT IN (SELECT item_id FROM count_entries WHERE ${ofCount} AND ${needsCountingAgain}))`,
    })
    .from(countEntries)
    .where(ofCount);
  const { untouched, lots, itemsBegun, ...lines } = progress as NonNullable<typeof progress>;
  return { ...open, ...lines, uncounted: untouched + lots + lines.again, items: untouched + itemsBegun };
}

export async function getCountProgress(db: Db, id: number): Promise<CountProgress | null> {
  const open = await findCount(db, id);
  return open && withProgress(db, open);
}

export async function listOpenCounts(db: Db): Promise<CountProgress[]> {
  return Promise.all((await openCounts(db).all()).map((open) => withProgress(db, open)));
}

/** `quantity` is the stock in the count's store, and `entry` is the sum of its lots' figures. */
export interface CountLine extends StockItem {
  entry: CountEntry | null;
  /** It is counted lot by lot, and this many that the books hold have no figure yet. */
  byLot?: boolean;
  lotsLeft?: number;
  searchKey: string;
}

/** `review` holds every line that differs, has moved, reads Count again or has only some of its lots counted. */
export type CountView = 'all' | 'uncounted' | 'counted' | 'differences' | 'again' | 'review';

export interface CountFilter {
  countId: number;
  view: CountView;
  search?: string;
}

type Cursor = Pick<CountLine, 'shelf' | 'searchKey' | 'id'>;

/** A count's items by shelf and name. One that was counted stays with the count even if it is archived or moved. */
export async function listCountLines(
  db: Db,
  { countId, view, search = '', after, size = PAGE_SIZE }: CountFilter & PageArgs<Cursor>,
): Promise<Page<CountLine, Cursor>> {
  const open = await findCount(db, countId);
  if (!open) return { rows: [], next: null };

  const ofItem = sql`count_entries.count_id = ${countId} AND count_entries.item_id = items.id`;
  const withEntry = (condition?: SQL): SQL =>
    sql`items.id IN (SELECT item_id FROM count_entries WHERE ${and(eq(countEntries.countId, countId), condition)})`;
  const differs = ne(countEntries.counted, countEntries.book);
  const inScope = inCountScope(open.categoryId);
  const strayed = and(withEntry(), sql`(${inScope}) IS NOT TRUE`);
  const unfinished = sql`((SELECT max(${needsCountingAgain}) FROM count_entries WHERE ${ofItem}) IS NOT 0 OR ${lotsLeft(open)} > 0)`;
  // Items in the count's scope are read in the order of their index, and the few that have left it are read apart.
  const parts = {
    all: [inScope, strayed],
    uncounted: [and(inScope, unfinished), and(strayed, unfinished)],
    counted: [withEntry(not(needsCountingAgain))],
    differences: [withEntry(and(differs, not(needsCountingAgain)))],
    again: [withEntry(needsCountingAgain)],
    review: [
      and(
        withEntry(),
        or(withEntry(or(differs, needsCountingAgain, hasMovedSince)), sql`${lotsLeft(open)} > 0`),
      ),
    ],
  }[view];
  const order = sql`items.shelf_key, items.search_key, items.id`;
  const wanted = [
    after && sql`(${order}) > (${shelfKey(after.shelf ?? '')}, ${after.searchKey}, ${after.id})`,
    ...searchWords(search).map(hasWord),
  ];
  const pageIds = parts.map(
    (part) =>
      sql`SELECT id FROM (SELECT items.id FROM items WHERE ${and(part, ...wanted)} ORDER BY ${order} LIMIT ${size})`,
  );
  const rows = await db
    .select({
      ...stockItemColumns,
      quantity: stockInStore(open.storeId),
      searchKey: items.searchKey,
      byLot: sql`(items.tracking IS NOT NULL OR EXISTS (SELECT 1 FROM stock
        WHERE item_id = items.id AND store_id = ${open.storeId} AND lot_id > 0 AND stock.quantity > 0))`.mapWith(
        Boolean,
      ),
      lotsLeft: lotsLeft(open),
      figures: count(countEntries.countId),
      entry: {
        counted: sql<Quantity>`sum(counted)`,
        book: sql<Quantity>`sum(book)`,
        again: sql`max(${needsCountingAgain})`.mapWith(Boolean),
        moved: sql`max(${hasMovedSince})`.mapWith(Boolean),
      },
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(countEntries, ofItem)
    .where(sql`items.id IN (${sql.join(pageIds, sql` UNION ALL `)})`)
    .groupBy(items.id)
    .orderBy(order)
    .limit(size);
  const lines = rows.map(({ figures, entry, ...line }) => ({ ...line, entry: figures > 0 ? entry : null }));
  return pageOf(lines, size, ({ shelf, searchKey, id }) => ({ shelf, searchKey, id }));
}
