import { and, between, desc, eq, getTableColumns, gt, inArray, ne, not, sql, type SQL } from 'drizzle-orm';

import { type Day, type Period } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';
import { KINDS, kindsWith, type RecordKind } from '@/domain/records/kinds';
import type { BookRecord, Line } from '@/domain/records/record';

import { searchRecords } from './history-search';
import { dueNow, isOpen, isOverdueOn, recordStatus } from './status';
import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { inSet, jsonRows } from '../books/sets';
import { leftAt } from '../gate/status';
import { latestOfParty } from '../parties/party-names';
import { idSpan, inPeriod } from '../reports/reading';
import { records, lines } from '../schema';

export interface HistoryFilter {
  /** Words from anywhere on the record, in any mix. */
  search?: string;
  period?: Period | null;
  kind?: RecordKind | null;
  /** With the records of its earlier names. */
  partyId?: number;
  /** Only returnable passes with something still out. */
  open?: boolean;
  /** Only open passes that were due before this day. */
  overdueOn?: Day | null;
}

export interface HistoryRow extends Pick<
  BookRecord,
  | 'id'
  | 'kind'
  | 'number'
  | 'status'
  | 'day'
  | 'enteredAt'
  | 'utcOffset'
  | 'partyName'
  | 'partyCompany'
  | 'vehicleNo'
  | 'category'
  | 'remarks'
  | 'purpose'
  | 'dueNow'
  | 'storeName'
  | 'toStoreName'
> {
  open: boolean;
  leftAt: number | null;
  lineCount: number;
  /** The first of its lines. */
  goods: Pick<Line, 'name' | 'quantity' | 'unit' | 'packName' | 'packSize' | 'packQuantity' | 'lots'>[];
}

const NAMED_GOODS = 2;

/** Merges the kinds' own indexes, so that a long run of receipts and adjustments is never walked through. */
function amongLatest(kinds: readonly RecordKind[], where: SQL | undefined, size: number): SQL {
  const ofEachKind = kinds.map((kind) => sql`SELECT id FROM records WHERE kind = ${kind} AND ${where}`);
  return sql`${records.id} IN (${sql.join(ofEachKind, sql` UNION ALL `)} ORDER BY id DESC LIMIT ${size})`;
}

/**
 * The filter as a condition on `records`, to be read in falling order of id.
 * The list follows the order of entry, so a period becomes the span of ids that holds it.
 * A unary plus keeps SQLite from an index whose rows it would have to sort.
 */
async function historyCondition(
  db: Db,
  filter: Omit<HistoryFilter, 'search'>,
  matches: SQL | undefined,
  before: number,
  size: number,
): Promise<SQL | undefined> {
  const { period = null, kind, open, overdueOn } = filter;
  const { first, last } = period ? await idSpan(db, records, period) : { first: 0, last: before };
  const dated = and(between(records.id, first, Math.min(last, before - 1)), inPeriod(records, period));
  const narrowed = and(
    open || overdueOn ? isOpen : undefined,
    overdueOn ? isOverdueOn(overdueOn) : undefined,
    matches,
  );
  if (filter.partyId !== undefined) {
    const kinds = kind ? [kind] : kindsWith('listed');
    return inArray(
      records.id,
      await latestOfParty(db, filter.partyId, { kinds, where: and(dated, narrowed), size }),
    );
  }
  if (kind) return and(dated, eq(records.kind, kind), narrowed);
  const listed = kindsWith('listed');
  return narrowed
    ? and(dated, narrowed, inArray(sql`+${records.kind}`, listed))
    : amongLatest(listed, dated, size);
}

const goods = sql`(
  SELECT json_group_array(json_object('name', name, 'quantity', quantity, 'unit', unit, 'packName', pack_name,
    'packSize', pack_size, 'packQuantity', pack_quantity, 'lots', json(lots)))
  FROM lines WHERE record_id = records.id AND position <= ${NAMED_GOODS})`.mapWith(
  (json: string): HistoryRow['goods'] => JSON.parse(json),
);

function rowsWhere(db: Db, where: SQL | undefined, size: number): Promise<HistoryRow[]> {
  const { id, kind, number, day, enteredAt, utcOffset, category, remarks } = records;
  const { partyName, partyCompany, vehicleNo, lineCount, purpose, storeName, toStoreName } = records;
  const open = sql`EXISTS (SELECT 1 FROM outstanding WHERE record_id = records.id)`.mapWith(Boolean);
  return db
    .select({
      ...{ id, kind, number, status: recordStatus, day, enteredAt, utcOffset, category, remarks },
      ...{ partyName, partyCompany, vehicleNo, lineCount, purpose, storeName, toStoreName },
      ...{ dueNow, open, leftAt, goods },
    })
    .from(records)
    .where(where)
    .orderBy(desc(id))
    .limit(size);
}

/** The kinds that History lists, or any one kind, the last entered first. An exact number leads, with its returns. */
export async function listHistory(
  db: Db,
  { after, size = PAGE_SIZE, search = '', ...filter }: HistoryFilter & PageArgs<number>,
): Promise<Page<HistoryRow, number>> {
  const read = async (wanted: SQL | undefined, most: number): Promise<HistoryRow[]> =>
    rowsWhere(db, await historyCondition(db, filter, wanted, after ?? Number.MAX_SAFE_INTEGER, most), most);
  const { exact, matches } = await searchRecords(db, search);
  const isExact = exact.length > 0 ? inSet(records.id, exact) : undefined;
  const page = pageOf(await read(and(matches, isExact && not(isExact)), size), size, (row) => row.id);
  if (!isExact || after !== undefined) return page;
  const leading = await read(isExact, exact.length);
  leading.sort((one, other) => exact.indexOf(one.id) - exact.indexOf(other.id));
  return { ...page, rows: [...leading, ...page.rows] };
}

/** The kinds that History can be narrowed to: those that can be undone, and of which the books have a record. */
export async function kindsInUse(db: Db): Promise<RecordKind[]> {
  const kinds = Object.entries(KINDS).flatMap(([kind, { undo }]) => (undo ? kind : []));
  const used = await db.values<[RecordKind]>(sql`
    SELECT value FROM ${jsonRows(kinds)} WHERE EXISTS (SELECT 1 FROM records WHERE kind = value)`);
  return used.flat();
}

export interface RecordLine extends Line {
  position: number;
  /** What is still out, on an open line of a returnable pass. */
  out: Quantity | null;
  /** The same by the id of each lot. */
  lotsOut: Record<number, Quantity>;
}

export const outOfLine = sql<Quantity | null>`(
  SELECT sum(quantity) FROM outstanding WHERE record_id = lines.record_id AND position = lines.position)`;

/** A record's lines a page at a time, since a count may have one for every item. */
export async function listRecordLines(
  db: Db,
  args: { recordId: number; differencesOnly?: boolean } & PageArgs<number>,
): Promise<Page<RecordLine, number>> {
  const { after = 0, size = PAGE_SIZE } = args;
  const { recordId, ...columns } = getTableColumns(lines);
  const lotsOut = sql`(SELECT json_group_object('' || lot_id, quantity) FROM outstanding
    WHERE record_id = lines.record_id AND position = lines.position)`.mapWith(
    (json: string): RecordLine['lotsOut'] => JSON.parse(json),
  );
  const rows = await db
    .select({ ...columns, out: outOfLine, lotsOut })
    .from(lines)
    .where(
      and(
        eq(recordId, args.recordId),
        gt(lines.position, after),
        args.differencesOnly ? ne(lines.quantity, lines.book) : undefined,
      ),
    )
    .orderBy(lines.position)
    .limit(size);
  return pageOf(rows, size, (row) => row.position);
}
