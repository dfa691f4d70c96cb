import { eq, sql } from 'drizzle-orm';

import type { ItemValues } from '@/domain/items/item';
import { unitChangeProblem, type UnitTies } from '@/domain/items/item-edit';
import { ok, problemsOf, refuse, type Problem, type Result } from '@/domain/problem';

import { itemRowColumns, type ItemRow } from './item-search';
import { checkItemInBooks, itemDetails } from './new-items';
import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { categories, items, units } from '../schema';
import { findUnit, hasMoved } from './units';

export interface Item extends ItemRow, UnitTies {
  onDraft: boolean;
  /** The number of the latest document that holds it. */
  onDocument: string | null;
}

const itemById = prepared((db) =>
  db
    .select({
      ...itemRowColumns,
      moved: hasMoved.mapWith(Boolean),
      beingCounted: sql`EXISTS (SELECT 1 FROM count_entries WHERE item_id = items.id)`.mapWith(Boolean),
      onDraft: sql`EXISTS (SELECT 1 FROM draft_items WHERE item_id = items.id)`.mapWith(Boolean),
      onDocument: sql<string | null>`(SELECT number FROM documents
        WHERE documents.id = (SELECT max(document_id) FROM lines WHERE item_id = items.id))`,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(eq(items.id, sql.placeholder('id'))),
);

export async function getItem(db: Db, id: number): Promise<Item | null> {
  return (await itemById(db).get({ id })) ?? null;
}

/** Whether any item exists, archived or not. */
export async function hasItems(db: Db): Promise<boolean> {
  return (await db.select({ id: items.id }).from(items).limit(1).get()) !== undefined;
}

/** Changes an item's details. Only movements change stock, so an opening quantity in `values` is passed over. */
export async function updateItem(
  tx: Tx,
  { id, values }: { id: number; values: ItemValues },
): Promise<Result<void>> {
  const { db, now } = tx;
  const item = await getItem(db, id);
  if (!item) return refuse({ code: 'itemMissing' });

  const checked = await checkItemInBooks(tx, { ...values, opening: '' }, id);
  const unit = (await findUnit(db, values.unit)) ?? { code: values.unit, wholeOnly: values.wholeOnly };
  const unitProblem = unitChangeProblem(item, unit);
  if (unitProblem) return refuse(...problemsOf(checked), { ...unitProblem, field: 'unit' });
  if (!checked.ok) return checked;

  const [details] = await itemDetails(db, [checked.value]);
  await db
    .update(items)
    .set({ ...details, updatedAt: now })
    .where(eq(items.id, id));
  return ok();
}

/** Why the item may not be deleted, if it may not. */
export function deletionProblem({ name, onDocument, onDraft, beingCounted }: Item): Problem | undefined {
  if (onDocument !== null) return { code: 'itemOnDocument', item: name, number: onDocument };
  if (onDraft) return { code: 'itemOnDraft', item: name };
  return beingCounted ? { code: 'itemBeingCounted', item: name } : undefined;
}

/** Removes an item that no document holds, and its movements with it. */
export async function deleteItem({ db }: Tx, id: number): Promise<Result<void>> {
  const item = await getItem(db, id);
  if (!item) return refuse({ code: 'itemMissing' });
  const problem = deletionProblem(item);
  if (problem) return refuse(problem);
  await db.delete(items).where(eq(items.id, id));
  return ok();
}

async function setArchived({ db, now }: Tx, id: number, archived: boolean): Promise<Result<void>> {
  const changed = await db
    .update(items)
    .set({ archived, updatedAt: now })
    .where(eq(items.id, id))
    .returning({ id: items.id });
  return changed.length > 0 ? ok() : refuse({ code: 'itemMissing' });
}

export function archiveItem(tx: Tx, id: number): Promise<Result<void>> {
  return setArchived(tx, id, true);
}

export function bringBackItem(tx: Tx, id: number): Promise<Result<void>> {
  return setArchived(tx, id, false);
}
