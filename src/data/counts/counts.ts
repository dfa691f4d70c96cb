import { and, eq, sql, type SQL } from 'drizzle-orm';

import { countedTwice, countsOverlap } from '@/domain/counts/count';
import { dayOf, type Day } from '@/domain/day';
import { parseAmount, type AmountValues } from '@/domain/items/packs';
import { NO_LOT, stockIn } from '@/domain/items/stock';
import { figureLine } from '@/domain/items/stock-change';
import { TEXT_LIMITS } from '@/domain/limits';
import { atField, combine, ok, refuse, type Problem, type Result } from '@/domain/problem';
import { MAX_QUANTITY, ONE, type Quantity } from '@/domain/quantity';
import { lineField, snapshotLine } from '@/domain/records/lines';
import type { RecordLink } from '@/domain/records/record';
import { checkText, uniqueKey } from '@/domain/text';

import { entryColumns, findCount, inCountScope, type CountLine } from './count-lines';
import { listCountedTwice, listCountLots } from './count-lots';
import { findCountable, findCountedItem, type Countable, type CountedItem } from './countable';
import { thisMoment } from './figures';
import type { Tx } from '../books/books';
import { insertRows } from '../books/sets';
import { lotColumns } from '../lots/lots';
import { saveLots } from '../lots/saving';
import { stockItemColumns } from '../records/ledger';
import { enterRecord } from '../records/enter';
import { countEntries, counts, items, lots, units } from '../schema';
import { findStore } from '../stores/stores';

export interface CountValues {
  /** Null counts every item. */
  categoryId: number | null;
  hideBook: boolean;
  storeId?: number;
}

export async function startCount({ db, now }: Tx, values: CountValues): Promise<Result<number>> {
  const { categoryId, hideBook } = values;
  const store = await findStore(db, values.storeId);
  if (!store.ok) return store;
  const { storeId } = store.value;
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

function isEntry({ countId, itemId, lotId }: CountedItem): SQL | undefined {
  return and(
    eq(countEntries.countId, countId),
    eq(countEntries.itemId, itemId),
    lotId === undefined ? undefined : eq(countEntries.lotId, lotId),
  );
}

/** Keeps what was found beside the book figure of this moment. */
async function saveEntry(
  tx: Tx,
  { countId, item, storeId, lot }: Countable,
  counted: Quantity,
): Promise<Result<void>> {
  const line = figureLine(item, storeId, { quantity: counted }, lot);
  if (!line.ok) return line;
  const [saved] = await saveLots(tx.db, [line.value]);
  const figure = { counted, book: line.value.book, again: false, ...(await thisMoment(tx)) };
  await tx.db
    .insert(countEntries)
    .values({ countId, itemId: item.id, lotId: saved?.lots?.[0]?.id, ...figure })
    .onConflictDoUpdate({
      target: [countEntries.countId, countEntries.itemId, countEntries.lotId],
      set: figure,
    });
  return ok();
}

export async function enterCount(
  tx: Tx,
  values: CountedItem & Omit<AmountValues, 'quantity'> & { counted: string },
): Promise<Result<void>> {
  const found = await findCountable(tx.db, values);
  if (!found.ok) return found;
  const amount = parseAmount({ ...values, quantity: values.counted }, found.value.item, tx.decimalMark);
  return atField('counted', amount.ok ? await saveEntry(tx, found.value, amount.value.quantity) : amount);
}

/** Gives a figure to each of an item's lots that has none yet, going by the books, and says how many those were. */
async function countRest(
  tx: Tx,
  { countId, itemId }: CountedItem,
  figure: (book: Quantity) => Quantity,
): Promise<Result<number>> {
  const found = await findCountedItem(tx.db, { countId, itemId });
  if (!found.ok) return found;
  const moment = await thisMoment(tx);
  const left = (await listCountLots(tx.db, { countId, itemId })).filter(({ entry }) => !entry);
  await insertRows(
    tx.db,
    countEntries,
    left.map(({ lotId, quantity: book }) => ({
      countId,
      itemId,
      lotId,
      counted: figure(book),
      book,
      ...moment,
    })),
  );
  return ok(left.length);
}

/** Says that none was found of each of an item's lots that has no figure yet. */
export async function zeroUncountedLots(tx: Tx, target: CountedItem): Promise<Result<void>> {
  const counted = await countRest(tx, target, () => 0);
  return counted.ok ? ok() : counted;
}

/** Counts a new item as its opening stock in the count's store, lot by lot, and says how many figures that made. */
export function countOpening(tx: Tx, target: CountedItem): Promise<Result<number>> {
  return countRest(tx, target, (book) => book);
}

/** Leaves one lot uncounted again, or without a `lotId` the whole item. */
export async function clearCount({ db }: Tx, target: Omit<CountedItem, 'lot'>): Promise<Result<void>> {
  if (!(await findCount(db, target.countId))) return refuse({ code: 'countClosed' });
  await db.delete(countEntries).where(isEntry(target));
  return ok();
}

export interface Raised {
  item: Omit<CountLine, 'entry'>;
  /** Of the lot, where there is one. */
  counted: Quantity;
  /** Nothing was added, and the line reads Count again. */
  again: boolean;
  /** Nothing was added, since this serial number had been counted. */
  already?: boolean;
}

/** Counts more, as a scan does. Once stock has moved, nobody can tell whether what left had been scanned already. */
export async function raiseCount(tx: Tx, target: CountedItem & { by?: Quantity }): Promise<Result<Raised>> {
  const found = await findCountable(tx.db, target);
  if (!found.ok) return found;
  const { lot, storeId } = found.value;
  const item = { ...found.value.item, quantity: stockIn(found.value.item, storeId) };
  const key = uniqueKey(lot?.code ?? '');
  const ofLot = and(
    isEntry(target),
    sql`lot_id = ${key === '' ? NO_LOT : sql`(SELECT id FROM lots WHERE key = ${key} AND item_id = ${item.id})`}`,
  );
  const entry = await tx.db.select(entryColumns).from(countEntries).where(ofLot).get();
  const outdated = entry?.again || entry?.moved;
  // A serial number is one piece. Scanning it shows that it is there, so it never needs Count again.
  const isSerial = item.tracking === 'serial' && key !== '';
  if (entry && outdated && !isSerial) {
    await tx.db.update(countEntries).set({ again: true }).where(ofLot);
    return ok({ item, counted: entry.counted, again: true });
  }
  if (isSerial && !outdated && entry?.counted === ONE)
    return ok({ item, counted: ONE, again: false, already: true });
  const counted = isSerial ? ONE : (entry?.counted ?? 0) + (target.by ?? ONE);
  if (counted > MAX_QUANTITY) return refuse({ code: 'tooLarge', max: MAX_QUANTITY });
  const saved = await saveEntry(tx, found.value, counted);
  return saved.ok ? ok({ item, counted, again: false }) : saved;
}

export interface PostCountValues {
  countId: number;
  note: string;
  /** Posts without the lines that read Count again, which otherwise refuse the count. */
  leaveOut?: boolean;
}

/**
 * The day on which a figure was taken. If that is earlier than a movement entered before it, the clock was wrong, so
 * the day of posting is used instead.
 */
function dayCounted(today: Day): SQL<Day> {
  const { countedOn, asOf } = countEntries;
  return sql`iif(${countedOn} < (SELECT day FROM movements WHERE movements.id = ${asOf}), ${today}, ${countedOn})`;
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
      id: items.id,
      name: items.name,
      sku: items.sku,
      unit: stockItemColumns.unit,
      ...figure,
      asOf: countEntries.asOf,
      countedOn: dayCounted(dayOf(tx.now)),
      lot: lotColumns,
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
  const twice = await listCountedTwice(db, count.id);
  if (twice.length > 0) return refuse(countedTwice(twice));

  const store = await findStore(db, count.storeId);
  if (!store.ok) return store;
  await db.delete(counts).where(eq(counts.id, count.id));
  return enterRecord(tx, {
    kind: 'count',
    ...store.value,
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
