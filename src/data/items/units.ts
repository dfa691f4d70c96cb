import { and, count, eq, sql, type SQL } from 'drizzle-orm';

import { TEXT_LIMITS } from '@/domain/limits';
import { combine, ok, refuse, type Result } from '@/domain/problem';
import { ONE, type Unit } from '@/domain/quantity';
import { checkText, uniqueKey } from '@/domain/text';

import type { Db, Tx } from '../books/books';
import { isUndone } from '../records/status';
import { freedKey, items, units } from '../schema';

export type StoredUnit = typeof units.$inferSelect;

/** True of an item with a movement beyond its opening stock. Its unit can then no longer change. */
export const hasMoved = sql`EXISTS (SELECT 1 FROM movements WHERE item_id = items.id AND type <> 'opening')`;

const one = sql.raw(String(ONE));

/** Lines count as well as stock, since a cancellation or a return would bring their fractions back. */
const hasFractions = sql`(items.threshold % ${one} <> 0
  OR EXISTS (SELECT 1 FROM stock WHERE item_id = items.id AND stock.quantity % ${one} <> 0)
  OR EXISTS (SELECT 1 FROM count_entries WHERE item_id = items.id AND (counted % ${one} <> 0 OR book % ${one} <> 0))
  OR EXISTS (SELECT 1 FROM lines JOIN records ON records.id = lines.record_id
    WHERE lines.item_id = items.id AND lines.quantity % ${one} <> 0 AND records.number <> '' AND NOT ${isUndone}))`;

/** The built-in units, then the others in the order they were added. */
export function listUnits(db: Db): Promise<StoredUnit[]> {
  return db.select().from(units).where(eq(units.deleted, false)).orderBy(units.id);
}

/** Each unit with the number of items, archived or not, that use it. */
export async function listUnitUse(db: Db): Promise<(StoredUnit & { items: number })[]> {
  const uses = await db
    .select({ id: items.unitId, items: count() })
    .from(items)
    .where(eq(items.deleted, false))
    .groupBy(items.unitId);
  const counted = new Map(uses.map((use) => [use.id, use.items]));
  return (await listUnits(db)).map((unit) => ({ ...unit, items: counted.get(unit.id) ?? 0 }));
}

export function findUnit(db: Db, code: string): Promise<StoredUnit | undefined> {
  return db
    .select()
    .from(units)
    .where(eq(units.key, uniqueKey(code)))
    .get();
}

async function checkUnit(db: Db, typed: Unit, ownId?: number): Promise<Result<Unit & { key: string }>> {
  const checked = combine({ code: checkText(typed.code, { max: TEXT_LIMITS.unit, required: true }) });
  if (!checked.ok) return checked;
  const { code } = checked.value;
  const holder = await findUnit(db, code);
  return holder && holder.id !== ownId
    ? refuse({ code: 'duplicateUnit', unit: holder.code, field: 'code' })
    : ok({ code, key: uniqueKey(code), wholeOnly: typed.wholeOnly });
}

async function findCustomUnit(db: Db, id: number): Promise<Result<StoredUnit>> {
  const unit = await db.select().from(units).where(eq(units.id, id)).get();
  if (!unit || unit.deleted) return refuse({ code: 'entryMissing' });
  return unit.builtIn ? refuse({ code: 'unitBuiltIn', unit: unit.code }) : ok(unit);
}

/** The name of one item that has this unit and meets the condition. */
async function itemInUnit(db: Db, unitId: number, condition?: SQL): Promise<string | undefined> {
  const where = and(eq(items.unitId, unitId), eq(items.deleted, false), condition);
  return (await db.select({ name: items.name }).from(items).where(where).limit(1).get())?.name;
}

export async function addUnit({ db }: Tx, typed: Unit): Promise<Result<void>> {
  const checked = await checkUnit(db, typed);
  if (!checked.ok) return checked;
  await db.insert(units).values(checked.value);
  return ok();
}

/**
 * Changes a custom unit. It refuses what editing any of the unit's items would, such as a new name once stock has
 * moved.
 */
export async function updateUnit({ db }: Tx, { id, ...typed }: Unit & { id: number }): Promise<Result<void>> {
  const found = await findCustomUnit(db, id);
  if (!found.ok) return found;
  const checked = await checkUnit(db, typed, id);
  if (!checked.ok) return checked;

  const [before, after] = [found.value, checked.value];
  const moved = after.key !== before.key && (await itemInUnit(db, id, hasMoved));
  if (moved) return refuse({ code: 'unitNameLocked', unit: before.code, item: moved, field: 'code' });
  const split = after.wholeOnly && !before.wholeOnly && (await itemInUnit(db, id, hasFractions));
  if (split) return refuse({ code: 'unitHasFractions', unit: before.code, item: split, field: 'wholeOnly' });
  await db.update(units).set(after).where(eq(units.id, id));
  return ok();
}

export async function deleteUnit({ db }: Tx, id: number): Promise<Result<void>> {
  const found = await findCustomUnit(db, id);
  if (!found.ok) return found;
  if (await itemInUnit(db, id)) return refuse({ code: 'unitInUse', unit: found.value.code });
  await db.update(units).set({ deleted: true, key: freedKey }).where(eq(units.id, id));
  return ok();
}
