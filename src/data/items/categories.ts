import { and, eq, gt, sql } from 'drizzle-orm';

import { TEXT_LIMITS } from '@/domain/limits';
import { combine, ok, refuse, type Result } from '@/domain/problem';
import { checkText, searchKey, searchWords, uniqueKey } from '@/domain/text';

import type { Db, Tx } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { containsWords } from '../books/sets';
import { categories, items } from '../schema';

export interface Category {
  id: number;
  name: string;
}

export interface CategoryRow extends Category {
  key: string;
  /** Archived items count too. */
  items: number;
}

/** The categories that hold every typed word, by name. */
export async function listCategories(
  db: Db,
  { search = '', after, size = PAGE_SIZE }: { search?: string } & PageArgs<string>,
): Promise<Page<CategoryRow, string>> {
  const { id, name, key } = categories;
  const rows = await db
    .select({
      id,
      name,
      key,
      items: sql<number>`(SELECT count(*) FROM items WHERE category_id = categories.id AND NOT (archived AND deleted))`,
    })
    .from(categories)
    .where(
      and(
        after === undefined ? undefined : gt(key, after),
        ...containsWords(categories.searchKey, searchWords(search)),
      ),
    )
    .orderBy(key)
    .limit(size);
  return pageOf(rows, size, (row) => row.key);
}

export async function getCategory(db: Db, id: number): Promise<Category | null> {
  const found = await db.select().from(categories).where(eq(categories.id, id)).get();
  return found ? { id, name: found.name } : null;
}

export async function renameCategory({ db }: Tx, { id, name: typed }: Category): Promise<Result<void>> {
  if (!(await getCategory(db, id))) return refuse({ code: 'entryMissing' });
  const checked = combine({ name: checkText(typed, { max: TEXT_LIMITS.category, required: true }) });
  if (!checked.ok) return checked;

  const { name } = checked.value;
  const key = uniqueKey(name);
  const holder = await db.select().from(categories).where(eq(categories.key, key)).get();
  if (holder && holder.id !== id)
    return refuse({ code: 'duplicateCategory', name: holder.name, field: 'name' });
  await db
    .update(categories)
    .set({ name, key, searchKey: searchKey(name) })
    .where(eq(categories.id, id));
  return ok();
}

export async function deleteCategory({ db }: Tx, id: number): Promise<Result<void>> {
  const inUse =
    sql`EXISTS (SELECT 1 FROM items WHERE category_id = categories.id AND NOT (archived AND deleted))
    OR EXISTS (SELECT 1 FROM counts WHERE category_id = categories.id)`.mapWith(Boolean);
  const found = await db
    .select({ name: categories.name, inUse })
    .from(categories)
    .where(eq(categories.id, id))
    .get();
  if (!found) return refuse({ code: 'entryMissing' });
  if (found.inUse) return refuse({ code: 'categoryInUse', name: found.name });
  await db.update(items).set({ categoryId: null }).where(eq(items.categoryId, id));
  await db.delete(categories).where(eq(categories.id, id));
  return ok();
}
