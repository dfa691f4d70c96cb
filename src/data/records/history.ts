import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  lt,
  max,
  min,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { periodBounds, type Day, type Period } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';
import type { RecordKind, Line } from '@/domain/records/record';
import { searchWords } from '@/domain/text';

import type { RecordRow } from './records';
import { isOpen } from './returns';
import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { containsWords, inSet } from '../books/sets';
import { records, items, lines, outstanding } from '../schema';

export interface HistoryFilter {
  /** Words of a number, party, vehicle or reference; or of an item on the document. */
  search?: string;
  period?: Period | null;
  kind?: RecordKind | null;
  /** Only returnable passes with something still out. */
  open?: boolean;
  /** Only open passes that were due before this day. */
  overdueOn?: Day | null;
}

export interface HistoryRow extends Pick<
  RecordRow,
  | 'id'
  | 'kind'
  | 'number'
  | 'status'
  | 'issuedAt'
  | 'utcOffset'
  | 'partyName'
  | 'partyCompany'
  | 'vehicleNo'
  | 'lineCount'
  | 'purpose'
  | 'dueOn'
> {
  open: boolean;
}

/** Up to this many items, their documents are gathered from the index. Past it, most documents hold one. */
const FEW_ITEMS = 200;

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
      WHERE lines.document_id = documents.id AND ${matching})`;
  }
  const ids = found.map(({ id }) => id);
  return sql`+documents.id IN (SELECT document_id FROM lines WHERE ${inSet(lines.itemId, ids)})`;
}

/** A number typed without its zeros, such as GP-42. */
function hasShortNumber([word = '', ...others]: string[]): SQL | undefined {
  const [, prefix, digits] = /^(.+-)(\d{1,9})$/.exec(word) ?? [];
  if (prefix === undefined || others.length > 0) return undefined;
  return sql`(+documents.sequence = ${Number(digits)} AND instr(documents.search_key, ${prefix}) = 1)`;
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

/**
 * The filter as a condition on `documents`, for rows entered before `before`, to be read in falling order of id.
 * The list follows the order of entry and not the clock, so a period becomes the span of ids that holds it.
 * A unary plus keeps SQLite from an index whose rows it would have to sort.
 */
async function historyCondition(db: Db, filter: HistoryFilter, before?: number): Promise<SQL> {
  const { search = '', period, kind, open, overdueOn } = filter;
  const conditions: (SQL | undefined)[] = [];
  let first = 0;
  let last = before === undefined ? Number.MAX_SAFE_INTEGER : before - 1;
  if (period) {
    const { start, end } = periodBounds(period);
    const [span] = await db
      .select({ first: min(sql`+id`).mapWith(Number), last: max(sql`+id`).mapWith(Number) })
      .from(records)
      .where(and(gte(records.issuedAt, start), lt(records.issuedAt, end)));
    first = span?.first ?? 0;
    last = Math.min(last, span?.last ?? 0);
    conditions.push(sql`+documents.issued_at >= ${start} AND +documents.issued_at < ${end}`);
  }
  if (open || overdueOn) conditions.push(isOpen);
  if (overdueOn) conditions.push(lt(records.dueOn, overdueOn));
  if (kind) conditions.push(eq(records.kind, kind));
  return and(between(records.id, first, last), ...conditions, await matchesSearch(db, search)) as SQL;
}

/** Documents of every kind, the last entered first. */
export async function listHistory(
  db: Db,
  { after, size = PAGE_SIZE, ...filter }: HistoryFilter & PageArgs<number>,
): Promise<Page<HistoryRow, number>> {
  const { id, kind, number, status, issuedAt, utcOffset } = records;
  const { partyName, partyCompany, vehicleNo, lineCount, purpose, dueOn } = records;
  const open = sql`EXISTS (SELECT 1 FROM outstanding WHERE document_id = documents.id)`.mapWith(Boolean);
  const rows = await db
    .select({
      ...{ id, kind, number, status, issuedAt, utcOffset },
      ...{ partyName, partyCompany, vehicleNo, lineCount, purpose, dueOn, open },
    })
    .from(records)
    .where(await historyCondition(db, filter, after))
    .orderBy(desc(id))
    .limit(size);
  return pageOf(rows, size, (row) => row.id);
}

export interface RecordLine extends Line {
  position: number;
  /** What is still out, on an open line of a returnable pass. */
  out: Quantity | null;
}

/** A document's lines a page at a time, since a count may have one for every item. */
export async function listRecordLines(
  db: Db,
  args: { recordId: number; differencesOnly?: boolean } & PageArgs<number>,
): Promise<Page<RecordLine, number>> {
  const { after = 0, size = PAGE_SIZE } = args;
  const { recordId, ...columns } = getTableColumns(lines);
  const rows = await db
    .select({ ...columns, out: outstanding.quantity })
    .from(lines)
    .leftJoin(outstanding, and(eq(outstanding.recordId, recordId), eq(outstanding.itemId, lines.itemId)))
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
