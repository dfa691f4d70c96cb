import { and, count, eq, getTableColumns, ne, not, or, sql, type SQL } from 'drizzle-orm';

import type { CountEntry } from '@/domain/counts/count';
import type { StockItem } from '@/domain/items/stock';
import { searchWords } from '@/domain/text';

import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { prepared } from '../books/prepared';
import { hasWord } from '../items/item-search';
import { stockItemColumns } from '../records/ledger';
import { categories, countEntries, counts, items, units } from '../schema';

export type OpenCount = typeof counts.$inferSelect & { category: string | null };

export interface CountProgress extends OpenCount {
  counted: number;
  uncounted: number;
  differences: number;
  /** Lines that read Count again. They are among the uncounted. */
  again: number;
}

const ofItsHolding = sql`item_id = count_entries.item_id AND lot_id = count_entries.lot_id
  AND store_id = (SELECT store_id FROM counts WHERE counts.id = count_entries.count_id)`;

export const hasMovedSince: SQL = sql`EXISTS (SELECT 1 FROM movements WHERE ${ofItsHolding} AND movements.id > count_entries.as_of)`;

/** The books were corrected after the figure was taken, or more has left since than it found. */
export const needsCountingAgain: SQL = sql`(count_entries.again OR (count_entries.counted < count_entries.book
  AND count_entries.book - count_entries.counted > (SELECT total(quantity) FROM stock WHERE ${ofItsHolding})))`;

/** Selects a `CountEntry` from `count_entries`. */
export const entryColumns = {
  counted: countEntries.counted,
  book: countEntries.book,
  again: sql`${needsCountingAgain}`.mapWith(Boolean),
  moved: sql`${hasMovedSince}`.mapWith(Boolean),
};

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
  const [progress] = await db
    .select({
      counted: sql<number>`count(*) FILTER (WHERE NOT ${needsCountingAgain})`,
      again: sql<number>`count(*) FILTER (WHERE ${needsCountingAgain})`,
      uncounted: sql<number>`${db.select({ all: count() }).from(items).where(inScope)} - count(*) FILTER (WHERE ${inScope})`,
      differences: sql<number>`count(*) FILTER (WHERE counted <> book AND NOT ${needsCountingAgain})`,
    })
    .from(countEntries)
    .innerJoin(items, eq(items.id, countEntries.itemId))
    .where(eq(countEntries.countId, open.id));
  const { counted = 0, uncounted = 0, differences = 0, again = 0 } = progress ?? {};
  return { ...open, counted, uncounted: uncounted + again, differences, again };
}

export async function getCountProgress(db: Db, id: number): Promise<CountProgress | null> {
  const open = await findCount(db, id);
  return open && withProgress(db, open);
}

export async function listOpenCounts(db: Db): Promise<CountProgress[]> {
  return Promise.all((await openCounts(db).all()).map((open) => withProgress(db, open)));
}

export interface CountLine extends StockItem {
  entry: CountEntry | null;
  searchKey: string;
}

/** `review` holds every line that differs, has moved or reads Count again. */
export type CountView = 'all' | 'uncounted' | 'counted' | 'differences' | 'again' | 'review';

export interface CountFilter {
  countId: number;
  view: CountView;
  search?: string;
}

type Cursor = Pick<CountLine, 'searchKey' | 'id'>;

/** A count's items by name. One that was counted stays with the count even if it is archived or moved. */
export async function listCountLines(
  db: Db,
  { countId, view, search = '', after, size = PAGE_SIZE }: CountFilter & PageArgs<Cursor>,
): Promise<Page<CountLine, Cursor>> {
  const open = await findCount(db, countId);
  if (!open) return { rows: [], next: null };

  const entered = sql`count_entries.count_id IS NOT NULL`;
  const ofCount = eq(countEntries.countId, countId);
  const differs = ne(countEntries.counted, countEntries.book);
  const inScope = inCountScope(open.categoryId);
  const strayed = and(ofCount, sql`(${inScope}) IS NOT TRUE`);
  // Items in the count's scope are read in the order of their index, and the few that have left it are read apart.
  const parts = {
    all: [inScope, strayed],
    uncounted: [and(inScope, or(not(entered), needsCountingAgain)), and(strayed, needsCountingAgain)],
    counted: [and(ofCount, not(needsCountingAgain))],
    differences: [and(ofCount, differs, not(needsCountingAgain))],
    again: [and(ofCount, needsCountingAgain)],
    review: [and(ofCount, or(differs, needsCountingAgain, hasMovedSince))],
  }[view];
  const ofItem = and(ofCount, eq(countEntries.itemId, items.id));
  const wanted = [
    after && sql`(${items.searchKey}, ${items.id}) > (${after.searchKey}, ${after.id})`,
    ...searchWords(search).map(hasWord),
  ];
  const pageIds = parts.map(
    (part) => sql`SELECT id FROM (SELECT items.id FROM items LEFT JOIN count_entries ON ${ofItem}
    WHERE ${and(part, ...wanted)} ORDER BY items.search_key, items.id LIMIT ${size})`,
  );
  const rows = await db
    .select({
      ...stockItemColumns,
      searchKey: items.searchKey,
      entry: entryColumns,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(countEntries, ofItem)
    .where(sql`items.id IN (${sql.join(pageIds, sql` UNION ALL `)})`)
    .orderBy(items.searchKey, items.id)
    .limit(size);
  return pageOf(rows, size, ({ searchKey, id }) => ({ searchKey, id }));
}
