import { and, gte, lt, sql, type SQL } from 'drizzle-orm';

import { periodBounds, type Period } from '@/domain/day';

import type { Db, Books } from '../books/books';
import { records, movements } from '../schema';
import { SLICE_ROWS } from './sizes';

// A report is read in many short queries, so that an Issue never waits for it. A cut keeps it consistent.

export type Reader = Pick<Books, 'read'>;

export interface ReportArgs {
  /** Null means any date. */
  period: Period | null;
  now: number;
  /** These two narrow the ledger. */
  itemId?: number;
  partyKey?: string;
}

/** The next rows, or none while figures are being added up, and how far the work has come, from 0 to 1. */
export interface Batch<Row> {
  rows: Row[];
  done: number;
}

export type Batches<Row> = AsyncGenerator<Batch<Row>, void>;
export type ReportSource<Row> = (books: Reader, args: ReportArgs) => Batches<Row>;

/** The newest ids when a report began. Ids only rise, so everything entered later lies above them. */
export interface Cut {
  item: number;
  record: number;
  movement: number;
}

export async function takeCut(db: Db): Promise<Cut> {
  const [item, record, movement] = await db.get<[number, number, number]>(sql`
    SELECT (SELECT coalesce(max(id), 0) FROM items),
           (SELECT coalesce(max(id), 0) FROM documents),
           (SELECT coalesce(max(id), 0) FROM movements)`);
  return { item, record, movement };
}

/** True of a row of `documents` that was already cancelled at the cut. */
export function cancelledAtCut(cut: Cut): SQL {
  return sql`(documents.status = 'cancelled' AND NOT EXISTS (
    SELECT 1 FROM movements AS later WHERE later.document_id = documents.id AND later.id > ${cut.movement}))`;
}

/** The plus keeps SQLite from the index on kind, which nearly every document would match. */
export const isPass = sql`+${records.kind} = 'pass'`;

export interface Bounds {
  start: number;
  end: number;
}

export const ALL_TIME: Bounds = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

export function boundsOf(period: Period | null): Bounds {
  return period ? periodBounds(period) : ALL_TIME;
}

type TimeColumn = typeof movements.createdAt | typeof records.issuedAt;

export function within(column: TimeColumn | SQL, { start, end }: Bounds): SQL {
  return and(gte(sql`${column}`, start), lt(sql`${column}`, end)) as SQL;
}

function instantAt(column: TimeColumn, bounds: Bounds, place: SQL): SQL {
  return sql`(SELECT ${column} FROM ${column.table} WHERE ${within(column, bounds)} ORDER BY ${column} ${place})`;
}

/** The first and last instant within the bounds, and the one at which a second slice would begin. */
function survey(db: Db, column: TimeColumn, bounds: Bounds): Promise<(number | null)[]> {
  const places = [sql`LIMIT 1`, sql`DESC LIMIT 1`, sql`LIMIT 1 OFFSET ${SLICE_ROWS}`];
  const instants = places.map((place) => instantAt(column, bounds, place));
  return db.get(sql`SELECT ${sql.join(instants, sql`, `)}`);
}

/** Cuts a stretch of time into slices of about `SLICE_ROWS` rows, and runs the query on each in turn. */
export async function* inTimeSlices<T>(
  books: Reader,
  column: TimeColumn,
  bounds: Bounds,
  query: (db: Db, inSlice: SQL) => Promise<T[]>,
): Batches<T> {
  let whole: Bounds | undefined;
  for (let rest = bounds; rest.start < rest.end;) {
    const [first = null, last = null, next = null] = await books.read((db) => survey(db, column, rest));
    if (first === null || last === null) return;
    whole ??= { start: first, end: last + 1 };
    const slice = { start: first, end: next === null ? whole.end : Math.max(next, first + 1) };
    const rows = await books.read((db) => query(db, within(column, slice)));
    rest = { start: slice.end, end: whole.end };
    yield { rows, done: (slice.end - whole.start) / (whole.end - whole.start) };
  }
}
