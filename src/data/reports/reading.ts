import { and, between, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Period } from '@/domain/day';

import type { Db, Books } from '../books/books';
import type { records, movements } from '../schema';
import { SLICE_ROWS } from './sizes';

// A report is read in many short queries, so that an Issue never waits for it. It first notes the ids between which
// its rows lie. Rows are only ever added, with higher ids, so what is entered meanwhile stays out of the report.

export type Reader = Pick<Books, 'read'>;

export interface ReportArgs {
  /** Null means any date. */
  period: Period | null;
  now: number;
  /** Left out, it is every store. */
  storeId?: number;
  /** These two narrow the ledger. */
  itemId?: number;
  partyId?: number;
}

/** The next rows, or none while figures are being added up, and how far the work has come, from 0 to 1. */
export interface Batch<Row> {
  rows: Row[];
  done: number;
}

export type Batches<Row> = AsyncGenerator<Batch<Row>, void>;
export type ReportSource<Row> = (books: Reader, args: ReportArgs) => Batches<Row>;

export const ALL_DAYS: Period = { from: '0000-01-01', to: '9999-12-31' };

type Dated = typeof movements | typeof records;

/** The unary plus stops SQLite from using the index on days, since these queries read the rows in order of id. */
export function inPeriod(table: Dated, period: Period | null): SQL | undefined {
  return period ? between(sql`+${table.day}`, period.from, period.to) : undefined;
}

export function inStore(table: { storeId: SQLWrapper }, storeId: number | undefined): SQL | undefined {
  return storeId === undefined ? undefined : sql`${table.storeId} = ${storeId}`;
}

/** Both ends are included. */
export interface Span {
  first: number;
  last: number;
}

/**
 * The lowest and highest id of the period's rows. After a late entry, rows of other days lie between them too.
 * It steps from day to day through the index, so its cost does not grow with the number of rows.
 */
export async function idSpan(db: Db, table: Dated, period: Period | null): Promise<Span> {
  const { from, to } = period ?? ALL_DAYS;
  const [first, last] = await db.get<[number | null, number | null]>(sql`
    WITH RECURSIVE days(one) AS (
      SELECT min(day) FROM ${table} WHERE day >= ${from}
      UNION ALL SELECT (SELECT min(day) FROM ${table} WHERE day > one) FROM days WHERE one < ${to})
    SELECT min((SELECT min(id) FROM ${table} WHERE day = one)), max((SELECT max(id) FROM ${table} WHERE day = one))
    FROM days WHERE one <= ${to}`);
  return { first: first ?? 1, last: last ?? 0 };
}

export async function newestId(db: Db, table: Dated): Promise<number> {
  const [id] = await db.get<[number]>(sql`SELECT coalesce(max(id), 0) FROM ${table}`);
  return id;
}

/** Runs the query on each page of a span of ids in turn. */
export async function* inPages<T>(
  books: Reader,
  table: Dated,
  { first, last }: Span,
  query: (db: Db, onPage: SQL) => Promise<T[]>,
): Batches<T> {
  for (let from = first; from <= last; from += SLICE_ROWS) {
    const to = Math.min(last, from + SLICE_ROWS - 1);
    const rows = await books.read(query, between(table.id, from, to));
    yield { rows, done: (to + 1 - first) / (last + 1 - first) };
  }
}

/** Runs the query on each page of the period's rows in turn, in one store if one is chosen. */
export async function* inPeriodPages<T>(
  books: Reader,
  table: Dated,
  { period, storeId }: ReportArgs,
  query: (db: Db, wanted: SQL | undefined) => Promise<T[]>,
): Batches<T> {
  const span = await books.read((db) => idSpan(db, table, period));
  yield* inPages(books, table, span, (db, onPage) =>
    query(db, and(onPage, inPeriod(table, period), inStore(table, storeId))),
  );
}
