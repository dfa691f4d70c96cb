import { and, eq, gt, sql } from 'drizzle-orm';

import { dayOf } from '@/domain/day';
import type { ItemValues } from '@/domain/items/item';
import { trackingProblem, unitChangeProblem, type UnitTies } from '@/domain/items/item-edit';
import type { ItemExtras } from '@/domain/items/item-extras';
import { TEXT_LIMITS } from '@/domain/limits';
import { combine, ok, problemsOf, refuse, type Problem, type Result } from '@/domain/problem';
import { snapshotLine } from '@/domain/records/lines';
import { checkText } from '@/domain/text';

import { getItemExtras, saveItemExtras } from './item-extras';
import { itemRowColumns, type ItemRow } from './item-search';
import { checkItemInBooks, itemDetails } from './new-items';
import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { enterRecord } from '../records/enter';
import { whereabouts } from '../records/ledger';
import { standingMovements } from '../records/standing';
import { barcodes, categories, freedKey, items, movements, packs, stock, units } from '../schema';
import { findUnit, hasMoved } from './units';

/** True of an item with a lot in stock, lent or being counted. */
const hasLots = sql`(EXISTS (SELECT 1 FROM stock WHERE item_id = items.id AND lot_id > 0 AND stock.quantity > 0)
  OR EXISTS (SELECT 1 FROM outstanding WHERE item_id = items.id AND lot_id > 0)
  OR EXISTS (SELECT 1 FROM count_entries WHERE item_id = items.id AND lot_id > 0))`;

export interface Item extends ItemRow, UnitTies {
  hasLots: boolean;
  onDraft: boolean;
  /** The number of the latest numbered record that holds it. */
  onRecord: string | null;
}

const itemById = prepared((db) =>
  db
    .select({
      ...itemRowColumns,
      ...whereabouts,
      hasLots: sql`${hasLots}`.mapWith(Boolean),
      moved: hasMoved.mapWith(Boolean),
      beingCounted: sql`EXISTS (SELECT 1 FROM count_entries WHERE item_id = items.id)`.mapWith(Boolean),
      onDraft: sql`EXISTS (SELECT 1 FROM draft_items WHERE item_id = items.id)`.mapWith(Boolean),
      onRecord: sql<
        string | null
      >`(SELECT number FROM lines CROSS JOIN records ON records.id = lines.record_id
        WHERE lines.item_id = items.id AND number <> '' ORDER BY lines.record_id DESC LIMIT 1)`,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(and(eq(items.id, sql.placeholder('id')), eq(items.deleted, false))),
);

export async function getItem(db: Db, id: number): Promise<Item | null> {
  return (await itemById(db).get({ id })) ?? null;
}

/** Whether any item exists, archived or not. */
export async function hasItems(db: Db): Promise<boolean> {
  return (
    (await db.select({ id: items.id }).from(items).where(eq(items.deleted, false)).limit(1).get()) !==
    undefined
  );
}

/** Changes an item's details. Only movements change stock, so an opening quantity in `values` is passed over. */
export async function updateItem(
  tx: Tx,
  { id, values }: { id: number; values: ItemValues & ItemExtras },
): Promise<Result<void>> {
  const { db, now } = tx;
  const item = await getItem(db, id);
  if (!item) return refuse({ code: 'itemMissing' });

  // Packs, barcodes and tracking that `values` leaves out are kept, so they too are checked against the new unit and
  // codes.
  const kept = await getItemExtras(db, { id, mark: tx.decimalMark });
  const { packs: ownPacks = kept.packs, barcodes: codes = kept.barcodes, tracking = kept.tracking } = values;
  const checked = await checkItemInBooks(
    tx,
    { ...values, packs: ownPacks, barcodes: codes, tracking, opening: '' },
    id,
  );
  const unit = (await findUnit(db, values.unit)) ?? { code: values.unit, wholeOnly: values.wholeOnly };
  const unitProblem = unitChangeProblem(item, unit);
  if (unitProblem) return refuse(...problemsOf(checked), { ...unitProblem, field: 'unit' });
  const locked = trackingProblem(item, values.tracking);
  if (locked) return refuse(...problemsOf(checked), locked);
  if (!checked.ok) return checked;

  await saveItemExtras(db, [{ id, item: checked.value }]);
  const [details] = await itemDetails(db, [checked.value]);
  await db
    .update(items)
    .set({ ...details, updatedAt: now })
    .where(eq(items.id, id));
  return ok();
}

/** Why the item may not be deleted, if it may not. */
export function deletionProblem({ name, onRecord, onDraft, beingCounted }: Item): Problem | undefined {
  if (onRecord !== null) return { code: 'itemOnRecord', item: name, number: onRecord };
  if (onDraft) return { code: 'itemOnDraft', item: name };
  return beingCounted ? { code: 'itemBeingCounted', item: name } : undefined;
}

/** Takes the item off every list and frees its codes. What is left goes out as an adjustment, and its past stays. */
export async function deleteItem(
  tx: Tx,
  { id, reason }: { id: number; reason: string },
): Promise<Result<void>> {
  const { db, now } = tx;
  const day = dayOf(now);
  const item = await getItem(db, id);
  if (!item) return refuse({ code: 'itemMissing' });
  const problem = deletionProblem(item);
  if (problem) return refuse(problem);
  const [ahead] = await standingMovements(db, and(eq(movements.itemId, id), gt(movements.day, day)));
  if (ahead) return refuse({ code: 'recordInFuture', day: ahead.day });
  const checked = combine({
    reason: checkText(reason, { max: TEXT_LIMITS.reason, required: item.quantity > 0 }),
  });
  if (!checked.ok) return checked;

  const left = await db.select().from(stock).where(eq(stock.itemId, id));
  const entered = await enterRecord(tx, {
    kind: 'deletion',
    remarks: checked.value.reason,
    lines: [{ ...snapshotLine({ item, quantity: 0, remark: '' }), book: item.quantity }],
    corrections: left.map(({ quantity, ...holding }) => ({
      ...holding,
      day,
      type: 'adjust',
      effect: 'entry',
      delta: -quantity,
    })),
  });
  if (!entered.ok) return entered;
  await db.delete(barcodes).where(eq(barcodes.itemId, id));
  await db.delete(packs).where(eq(packs.itemId, id));
  await db
    .update(items)
    .set({ deleted: true, archived: true, skuKey: freedKey, barcodeKey: null, updatedAt: now })
    .where(eq(items.id, id));
  return ok();
}

async function setArchived({ db, now }: Tx, id: number, archived: boolean): Promise<Result<void>> {
  const changed = await db
    .update(items)
    .set({ archived, updatedAt: now })
    .where(and(eq(items.id, id), eq(items.deleted, false)))
    .returning({ id: items.id });
  return changed.length > 0 ? ok() : refuse({ code: 'itemMissing' });
}

export function archiveItem(tx: Tx, id: number): Promise<Result<void>> {
  return setArchived(tx, id, true);
}

export function bringBackItem(tx: Tx, id: number): Promise<Result<void>> {
  return setArchived(tx, id, false);
}
