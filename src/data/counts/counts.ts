import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import { countsOverlap, type CountEntry } from '@/domain/counts/count';
import { FIRST_STORE, NO_LOT } from '@/domain/items/stock';
import { TEXT_LIMITS } from '@/domain/limits';
import { combine, ok, refuse, type Problem, type Result } from '@/domain/problem';
import { MAX_QUANTITY, ONE, parseQuantity, type Quantity } from '@/domain/quantity';
import { lineField, snapshotLine } from '@/domain/records/lines';
import type { RecordLink } from '@/domain/records/record';
import { checkText } from '@/domain/text';

import { entryColumns, findCount, inCountScope, type CountLine } from './count-lines';
import { thisMoment } from './figures';
import type { Db, Tx } from '../books/books';
import { stockItemColumns } from '../records/ledger';
import { enterRecord } from '../records/enter';
import { countEntries, counts, items, lots, stock, units } from '../schema';

export interface CountValues {
  /** Null counts every item. */
  categoryId: number | null;
  hideBook: boolean;
  storeId?: number;
}

export async function startCount({ db, now }: Tx, values: CountValues): Promise<Result<number>> {
  const { categoryId, hideBook, storeId = FIRST_STORE } = values;
  const open = await db.select().from(counts).where(eq(counts.storeId, storeId));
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
    .values({ categoryId, hideBook, storeId, startedAt: now })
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
  lotId?: number;
}

function isEntry({ countId, itemId, lotId = NO_LOT }: CountedItem): SQL | undefined {
  return and(
    eq(countEntries.countId, countId),
    eq(countEntries.itemId, itemId),
    eq(countEntries.lotId, lotId),
  );
}

interface Countable {
  item: Omit<CountLine, 'entry'>;
  /** What the books hold of this lot in the count's store. */
  book: Quantity;
  entry: CountEntry | null;
}

/** The item and its figure so far, if this count may take one for it. */
async function findCountable(db: Db, target: CountedItem): Promise<Result<Countable>> {
  const count = await findCount(db, target.countId);
  if (!count) return refuse({ code: 'countClosed' });
  const found = await db
    .select({
      ...stockItemColumns,
      searchKey: items.searchKey,
      categoryId: items.categoryId,
      book: sql<Quantity>`coalesce(${stock.quantity}, 0)`,
      entry: entryColumns,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(countEntries, isEntry(target))
    .leftJoin(
      stock,
      and(
        eq(stock.itemId, items.id),
        eq(stock.storeId, count.storeId),
        eq(stock.lotId, target.lotId ?? NO_LOT),
      ),
    )
    .where(and(eq(items.id, target.itemId), eq(items.deleted, false)))
    .get();
  if (!found) return refuse({ code: 'itemMissing' });

  const { categoryId, book, entry, ...item } = found;
  if (entry) return ok({ item, book, entry });
  if (item.archived) return refuse({ code: 'itemArchived', item: item.name });
  if (count.categoryId !== null && count.categoryId !== categoryId) {
    return refuse({ code: 'notInCount', item: item.name });
  }
  // An item that changed category would otherwise have one difference posted twice.
  const elsewhere = await db
    .select({ countId: countEntries.countId })
    .from(countEntries)
    .innerJoin(counts, eq(counts.id, countEntries.countId))
    .where(
      and(
        eq(countEntries.itemId, item.id),
        eq(counts.storeId, count.storeId),
        ne(countEntries.countId, count.id),
      ),
    )
    .get();
  return elsewhere ? refuse({ code: 'inOtherCount', item: item.name }) : ok({ item, book, entry });
}

async function saveEntry(
  tx: Tx,
  { countId, itemId, lotId }: CountedItem,
  counted: Quantity,
  book: Quantity,
): Promise<void> {
  const figure = { counted, book, again: false, ...(await thisMoment(tx)) };
  await tx.db
    .insert(countEntries)
    .values({ countId, itemId, lotId, ...figure })
    .onConflictDoUpdate({
      target: [countEntries.countId, countEntries.itemId, countEntries.lotId],
      set: figure,
    });
}

/** Keeps what was found beside the book figure of this moment. */
export async function enterCount(tx: Tx, values: CountedItem & { counted: string }): Promise<Result<void>> {
  const found = await findCountable(tx.db, values);
  if (!found.ok) return found;
  const { item, book } = found.value;
  const checked = combine({ counted: parseQuantity(values.counted, item.unit, tx.decimalMark) });
  if (!checked.ok) return checked;
  await saveEntry(tx, values, checked.value.counted, book);
  return ok();
}

/** Leaves the item uncounted again. */
export async function clearCount({ db }: Tx, target: CountedItem): Promise<Result<void>> {
  if (!(await findCount(db, target.countId))) return refuse({ code: 'countClosed' });
  await db.delete(countEntries).where(isEntry(target));
  return ok();
}

export interface Raised {
  item: Omit<CountLine, 'entry'>;
  counted: Quantity;
  /** Nothing was added, and the line reads Count again. */
  again: boolean;
}

/** Counts more, as a scan does. Once stock has moved, nobody can tell whether what left had been scanned already. */
export async function raiseCount(tx: Tx, target: CountedItem & { by?: Quantity }): Promise<Result<Raised>> {
  const found = await findCountable(tx.db, target);
  if (!found.ok) return found;
  const { item, book, entry } = found.value;
  if (entry?.again || entry?.moved) {
    await tx.db.update(countEntries).set({ again: true }).where(isEntry(target));
    return ok({ item, counted: entry.counted, again: true });
  }
  const counted = (entry?.counted ?? 0) + (target.by ?? ONE);
  if (counted > MAX_QUANTITY) return refuse({ code: 'tooLarge', max: MAX_QUANTITY });
  await saveEntry(tx, target, counted, book);
  return ok({ item, counted, again: false });
}

export interface PostCountValues {
  countId: number;
  note: string;
  /** Posts without the lines that read Count again, which otherwise refuse the count. */
  leaveOut?: boolean;
}

/** Closes the count as one numbered record, and moves stock by each difference. */
export async function postCount(tx: Tx, values: PostCountValues): Promise<Result<RecordLink>> {
  const { db } = tx;
  const count = await findCount(db, values.countId);
  if (!count) return refuse({ code: 'countClosed' });
  const checked = combine({ note: checkText(values.note, { max: TEXT_LIMITS.reason }) });
  if (!checked.ok) return checked;

  const { moved, ...figure } = entryColumns;
  const all = await db
    .select({
      ...stockItemColumns,
      ...figure,
      asOf: countEntries.asOf,
      countedOn: countEntries.countedOn,
      lot: { id: lots.id, code: lots.code, expiresOn: lots.expiresOn },
    })
    .from(countEntries)
    .innerJoin(items, eq(items.id, countEntries.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(lots, eq(lots.id, countEntries.lotId))
    .where(eq(countEntries.countId, count.id))
    .orderBy(items.searchKey, items.id, lots.key);
  const problems = all
    .filter(({ again }) => again)
    .map(({ id, name }): Problem => ({ code: 'countOutdated', item: name, field: lineField(id) }));
  if (problems.length > 0 && !values.leaveOut) return { ok: false, problems };
  const entries = all.filter(({ again }) => !again);
  if (entries.length === 0) return refuse({ code: 'nothingCounted' });

  await db.delete(counts).where(eq(counts.id, count.id));
  return enterRecord(tx, {
    kind: 'count',
    storeId: count.storeId,
    category: count.category ?? '',
    remarks: checked.value.note,
    lines: entries.map((entry) => {
      const { counted: quantity, book, asOf, countedOn, lot } = entry;
      return {
        ...snapshotLine({ item: entry, quantity, remark: '' }),
        book,
        asOf,
        countedOn,
        lots: lot && [{ ...lot, quantity }],
      };
    }),
  });
}
