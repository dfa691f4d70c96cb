import { and, count, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';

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
  const [progress] = await db
    .select({
      counted: count(),
      uncounted: sql<number>`${db.select({ all: count() }).from(items).where(inScope)} - count(*) FILTER (WHERE ${inScope})`,
      differences: sql<number>`count(*) FILTER (WHERE counted <> book)`,
    })
    .from(countEntries)
    .innerJoin(items, eq(items.id, countEntries.itemId))
    .where(eq(countEntries.countId, open.id));
  return { counted: 0, uncounted: 0, differences: 0, ...open, ...progress };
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

export type CountView = 'all' | 'uncounted' | 'counted' | 'differences';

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

  const notCounted = sql`NOT EXISTS (SELECT 1 FROM count_entries WHERE count_id = ${countId} AND item_id = items.id)`;
  const inView = {
    all: inCountScope(open.categoryId),
    uncounted: and(inCountScope(open.categoryId), notCounted),
    counted: eq(countEntries.countId, countId),
    differences: and(eq(countEntries.countId, countId), ne(countEntries.counted, countEntries.book)),
  }[view];
  const rows = await db
    .select({
      ...stockItemColumns,
      searchKey: items.searchKey,
      entry: { counted: countEntries.counted, book: countEntries.book },
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(countEntries, and(eq(countEntries.countId, countId), eq(countEntries.itemId, items.id)))
    .where(
      and(
        inView,
        after && sql`(${items.searchKey}, ${items.id}) > (${after.searchKey}, ${after.id})`,
        ...searchWords(search).map(hasWord),
      ),
    )
    .orderBy(items.searchKey, items.id)
    .limit(size);
  return pageOf(rows, size, ({ searchKey, id }) => ({ searchKey, id }));
}
