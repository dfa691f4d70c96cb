import { and, between, desc, eq, getTableColumns, gt, inArray, ne, or, sql, type SQL } from 'drizzle-orm';

import { type Day, type Period } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';
import { KINDS, kindsWith, type RecordKind } from '@/domain/records/kinds';
import type { BookRecord, Line } from '@/domain/records/record';
import { searchWords } from '@/domain/text';

import { dueNow, isOpen, isOverdueOn, recordStatus } from './status';
import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { containsWords, inSet, jsonRows } from '../books/sets';
import { leftAt } from '../gate/status';
import { latestOfParty } from '../parties/party-names';
import { idSpan, inPeriod } from '../reports/reading';
import { records, items, lines } from '../schema';

export interface HistoryFilter {
  /** Words of a number, party, vehicle or reference; or of an item on the record. */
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
> {
  open: boolean;
  leftAt: number | null;
  lineCount: number;
  /** The first of its lines. */
  goods: Pick<Line, 'name' | 'quantity' | 'unit'>[];
}

/** Up to this many items, their records are gathered from the index. Past it, most records hold one. */
const FEW_ITEMS = 200;

const NAMED_GOODS = 2;

/** Digits alone mean a pass or a vehicle, and are part of too many sizes and barcodes: they must be a whole code. */
function itemMatches(words: string[]): SQL | undefined {
  const typed = words.join(' ');
  return /^\d+$/.test(typed)
    ? or(eq(items.skuKey, typed), eq(items.barcodeKey, typed))
    : and(...containsWords(items.searchKey, words));
}

async function holdsItem(db: Db, words: string[]): Promise<SQL | undefined> {
  const matching = itemMatches(words);
  const found = await db
    .select({ id: items.id })
    .from(items)
    .where(matching)
    .limit(FEW_ITEMS + 1);
  if (found.length === 0) return undefined;
  if (found.length > FEW_ITEMS) {
    return sql`EXISTS (SELECT 1 FROM lines CROSS JOIN items ON items.id = lines.item_id
      WHERE lines.record_id = records.id AND ${matching})`;
  }
  const ids = found.map(({ id }) => id);
  return sql`+records.id IN (SELECT record_id FROM lines WHERE ${inSet(lines.itemId, ids)})`;
}

/** A number typed without its zeros, such as GP-42. */
function hasShortNumber([word = '', ...others]: string[]): SQL | undefined {
  const [, prefix, digits] = /^(.+-)(\d{1,9})$/.exec(word) ?? [];
  if (prefix === undefined || others.length > 0) return undefined;
  return sql`(+records.sequence = ${Number(digits)} AND instr(records.search_key, ${prefix}) = 1)`;
}

async function matchesSearch(db: Db, search: string): Promise<SQL | undefined> {
  const words = searchWords(search);
  if (words.length === 0) return undefined;
  return or(
    and(...containsWords(records.searchKey, words)),
    hasShortNumber(words),
    await holdsItem(db, words),
  );
}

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
  filter: HistoryFilter,
  before: number,
  size: number,
): Promise<SQL | undefined> {
  const { search = '', period = null, kind, open, overdueOn } = filter;
  const { first, last } = period ? await idSpan(db, records, period) : { first: 0, last: before };
  const dated = and(between(records.id, first, Math.min(last, before - 1)), inPeriod(records, period));
  const narrowed = and(
    open || overdueOn ? isOpen : undefined,
    overdueOn ? isOverdueOn(overdueOn) : undefined,
    await matchesSearch(db, search),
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
    ? and(dated, inArray(sql`+${records.kind}`, listed), narrowed)
    : amongLatest(listed, dated, size);
}

const goods = sql`(
  SELECT json_group_array(json_object('name', name, 'quantity', quantity, 'unit', unit))
  FROM lines WHERE record_id = records.id AND position <= ${NAMED_GOODS})`.mapWith(
  (json: string): HistoryRow['goods'] => JSON.parse(json),
);

/** The kinds that History lists, or any one kind, the last entered first. */
export async function listHistory(
  db: Db,
  { after = Number.MAX_SAFE_INTEGER, size = PAGE_SIZE, ...filter }: HistoryFilter & PageArgs<number>,
): Promise<Page<HistoryRow, number>> {
  const { id, kind, number, day, enteredAt, utcOffset, category, remarks } = records;
  const { partyName, partyCompany, vehicleNo, lineCount, purpose } = records;
  const open = sql`EXISTS (SELECT 1 FROM outstanding WHERE record_id = records.id)`.mapWith(Boolean);
  const rows = await db
    .select({
      ...{ id, kind, number, status: recordStatus, day, enteredAt, utcOffset, category, remarks },
      ...{ partyName, partyCompany, vehicleNo, lineCount, purpose, dueNow, open, leftAt, goods },
    })
    .from(records)
    .where(await historyCondition(db, filter, after, size))
    .orderBy(desc(id))
    .limit(size);
  return pageOf(rows, size, (row) => row.id);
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
}

/** A record's lines a page at a time, since a count may have one for every item. */
export async function listRecordLines(
  db: Db,
  args: { recordId: number; differencesOnly?: boolean } & PageArgs<number>,
): Promise<Page<RecordLine, number>> {
  const { after = 0, size = PAGE_SIZE } = args;
  const { recordId, ...columns } = getTableColumns(lines);
  const out = sql<Quantity | null>`(
    SELECT sum(quantity) FROM outstanding WHERE record_id = lines.record_id AND position = lines.position)`;
  const rows = await db
    .select({ ...columns, out })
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
