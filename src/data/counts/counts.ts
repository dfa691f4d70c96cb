import { and, eq, ne, type SQL } from 'drizzle-orm';

import { countDifference, countsOverlap, isOutdated } from '@/domain/counts/count';
import type { StockItem } from '@/domain/items/stock';
import { TEXT_LIMITS } from '@/domain/limits';
import { combine, ok, refuse, type Problem, type Result } from '@/domain/problem';
import { MAX_QUANTITY, ONE, parseQuantity, type Quantity } from '@/domain/quantity';
import { lineField, snapshotLine } from '@/domain/records/lines';
import { EMPTY_HEADER, type RecordLink } from '@/domain/records/record';
import { checkText } from '@/domain/text';

import { findCount, inCountScope, type CountLine } from './count-lines';
import type { Db, Tx } from '../books/books';
import { postMovements, stockItemColumns } from '../records/ledger';
import { enterRecord } from '../records/records';
import { countEntries, counts, items, units } from '../schema';

export interface CountValues {
  /** Null counts every item. */
  categoryId: number | null;
  hideBook: boolean;
}

export async function startCount({ db, now }: Tx, values: CountValues): Promise<Result<number>> {
  const { categoryId, hideBook } = values;
  const open = await db.select().from(counts);
  if (open.some((count) => countsOverlap(count.categoryId, categoryId))) {
    return refuse({ code: 'countOverlaps' });
  }
  const anyItem = await db
    .select({ id: items.id })
    .from(items)
    .where(inCountScope(categoryId))
    .limit(1)
    .get();
  if (!anyItem) return refuse({ code: 'nothingToCount' });

  const { id } = await db
    .insert(counts)
    .values({ categoryId, hideBook, startedAt: now })
    .returning({ id: counts.id })
    .get();
  return ok(id);
}

export async function discardCount({ db }: Tx, countId: number): Promise<Result<void>> {
  const removed = await db.delete(counts).where(eq(counts.id, countId)).returning({ id: counts.id });
  return removed.length > 0 ? ok() : refuse({ code: 'countClosed' });
}

export interface CountedItem {
  countId: number;
  itemId: number;
}

function isEntry({ countId, itemId }: CountedItem): SQL | undefined {
  return and(eq(countEntries.countId, countId), eq(countEntries.itemId, itemId));
}

/** The item and its figure so far, if this count may take one for it. */
async function findCountable(
  db: Db,
  target: CountedItem,
): Promise<Result<{ item: Omit<CountLine, 'entry'>; counted: Quantity | null }>> {
  const count = await findCount(db, target.countId);
  if (!count) return refuse({ code: 'countClosed' });
  const found = await db
    .select({
      ...stockItemColumns,
      searchKey: items.searchKey,
      categoryId: items.categoryId,
      counted: countEntries.counted,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(countEntries, isEntry(target))
    .where(eq(items.id, target.itemId))
    .get();
  if (!found) return refuse({ code: 'itemMissing' });

  const { categoryId, counted, ...item } = found;
  if (counted !== null) return ok({ item, counted });
  if (item.archived) return refuse({ code: 'itemArchived', item: item.name });
  if (count.categoryId !== null && count.categoryId !== categoryId) {
    return refuse({ code: 'notInCount', item: item.name });
  }
  // An item that changed category would otherwise have one difference posted twice.
  const elsewhere = await db
    .select({ countId: countEntries.countId })
    .from(countEntries)
    .where(and(eq(countEntries.itemId, item.id), ne(countEntries.countId, count.id)))
    .get();
  return elsewhere ? refuse({ code: 'inOtherCount', item: item.name }) : ok({ item, counted });
}

async function saveEntry(tx: Tx, countId: number, item: StockItem, counted: Quantity): Promise<void> {
  const figures = { counted, book: item.quantity, countedAt: tx.now };
  await tx.db
    .insert(countEntries)
    .values({ countId, itemId: item.id, ...figures })
    .onConflictDoUpdate({ target: [countEntries.countId, countEntries.itemId], set: figures });
}

/** Keeps what was found beside the book figure of this moment. */
export async function enterCount(tx: Tx, values: CountedItem & { counted: string }): Promise<Result<void>> {
  const found = await findCountable(tx.db, values);
  if (!found.ok) return found;
  const { item } = found.value;
  const checked = combine({ counted: parseQuantity(values.counted, item.unit, tx.decimalMark) });
  if (!checked.ok) return checked;
  await saveEntry(tx, values.countId, item, checked.value.counted);
  return ok();
}

/** Leaves the item uncounted again. */
export async function clearCount({ db }: Tx, target: CountedItem): Promise<Result<void>> {
  if (!(await findCount(db, target.countId))) return refuse({ code: 'countClosed' });
  await db.delete(countEntries).where(isEntry(target));
  return ok();
}

/** Counts one more, as a scan does. */
export async function raiseCount(
  tx: Tx,
  target: CountedItem,
): Promise<Result<{ item: Omit<CountLine, 'entry'>; counted: Quantity }>> {
  const found = await findCountable(tx.db, target);
  if (!found.ok) return found;
  const counted = (found.value.counted ?? 0) + ONE;
  if (counted > MAX_QUANTITY) return refuse({ code: 'tooLarge', max: MAX_QUANTITY });
  await saveEntry(tx, target.countId, found.value.item, counted);
  return ok({ item: found.value.item, counted });
}

/** Closes the count as one numbered record, whose `purpose` names its category, and moves stock by each difference. */
export async function postCount(
  tx: Tx,
  values: { countId: number; note: string },
): Promise<Result<RecordLink>> {
  const { db } = tx;
  const count = await findCount(db, values.countId);
  if (!count) return refuse({ code: 'countClosed' });
  const checked = combine({ note: checkText(values.note, { max: TEXT_LIMITS.reason }) });
  if (!checked.ok) return checked;

  const entries = await db
    .select({ ...stockItemColumns, counted: countEntries.counted, book: countEntries.book })
    .from(countEntries)
    .innerJoin(items, eq(items.id, countEntries.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .where(eq(countEntries.countId, count.id))
    .orderBy(items.searchKey, items.id);
  if (entries.length === 0) return refuse({ code: 'nothingCounted' });
  const problems = entries
    .filter((entry) => isOutdated(entry, entry))
    .map(({ id, name }): Problem => ({ code: 'countOutdated', item: name, field: lineField(id) }));
  if (problems.length > 0) return { ok: false, problems };

  const { note } = checked.value;
  const recorded = await enterRecord(tx, {
    kind: 'count',
    header: { ...EMPTY_HEADER, purpose: count.category ?? '', remarks: note },
    lines: entries.map((item) => ({
      ...snapshotLine({ item, quantity: item.counted, remark: '' }),
      book: item.book,
    })),
  });
  if (!recorded.ok) return recorded;

  await db.delete(counts).where(eq(counts.id, count.id));
  const changes = entries.map((item) => ({ item, delta: countDifference(item) }));
  const recordId = recorded.value.id;
  const posted = await postMovements(tx, { type: 'count', recordId, reason: note, changes });
  return posted.ok ? recorded : posted;
}
