import { and, gte, lt, sql, type SQL } from 'drizzle-orm';

import { periodBounds, type Period } from '@/domain/day';

import { documents, movements } from '../schema';
import type { Db, Store } from '../store';
import { BATCH_ROWS, SLICE_ROWS } from './sizes';

// A report is read in many short queries, so that an Issue never waits for it. A cut keeps it consistent.

export type Reader = Pick<Store, 'read'>;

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
export type ReportSource<Row> = (store: Reader, args: ReportArgs) => Batches<Row>;

/** The newest ids when a report began. Ids only rise, so everything entered later lies above them. */
export interface Cut {
  item: number;
  document: number;
  movement: number;
}

export async function takeCut(db: Db): Promise<Cut> {
  const [item, document, movement] = await db.get<[number, number, number]>(sql`
    SELECT (SELECT coalesce(max(id), 0) FROM items),
           (SELECT coalesce(max(id), 0) FROM documents),
           (SELECT coalesce(max(id), 0) FROM movements)`);
  return { item, document, movement };
}

/** True of a row of `documents` that was already cancelled at the cut. */
export function cancelledAtCut(cut: Cut): SQL {
  return sql`(documents.status = 'cancelled' AND NOT EXISTS (
    SELECT 1 FROM movements AS later WHERE later.document_id = documents.id AND later.id > ${cut.movement}))`;
}

/** The plus keeps SQLite from the index on kind, which nearly every document would match. */
export const isPass = sql`+${documents.kind} = 'pass'`;

export interface Bounds {
  start: number;
  end: number;
}

export const ALL_TIME: Bounds = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

export function boundsOf(period: Period | null): Bounds {
  return period ? periodBounds(period) : ALL_TIME;
}

type TimeColumn = typeof movements.createdAt | typeof documents.issuedAt;

export function within(column: TimeColumn | SQL, { start, end }: Bounds): SQL {
  return and(gte(sql`${column}`, start), lt(sql`${column}`, end)) as SQL;
}

function instantAt(db: Db, column: TimeColumn, bounds: Bounds, place: SQL): Promise<[number] | undefined> {
  return db.get(
    sql`SELECT ${column} FROM ${column.table} WHERE ${within(column, bounds)} ORDER BY ${column} ${place}`,
  );
}

/** Cuts a stretch of time into slices of about `SLICE_ROWS` rows, and runs the query on each in turn. */
export async function* inTimeSlices<T>(
  store: Reader,
  column: TimeColumn,
  bounds: Bounds,
  query: (db: Db, inSlice: SQL) => Promise<T[]>,
): Batches<T> {
  const [first, last] = await store.read(async (db) => [
    (await instantAt(db, column, bounds, sql`LIMIT 1`))?.[0],
    (await instantAt(db, column, bounds, sql`DESC LIMIT 1`))?.[0],
  ]);
  if (first === undefined || last === undefined) return;

  for (let start = first; start <= last;) {
    const rest = { start, end: last + 1 };
    const next = await store.read((db) => instantAt(db, column, rest, sql`LIMIT 1 OFFSET ${SLICE_ROWS}`));
    const slice = { start, end: next ? Math.max(next[0], start + 1) : rest.end };
    const rows = await store.read((db) => query(db, within(column, slice)));
    start = slice.end;
    yield { rows, done: (start - first) / (rest.end - first) };
  }
}

/** Runs the query on each batch of a list in turn. */
export async function* inBatches<Key, Row>(
  store: Reader,
  keys: readonly Key[],
  query: (db: Db, some: Key[]) => Promise<Row[]>,
  size = BATCH_ROWS,
): Batches<Row> {
  for (let from = 0; from < keys.length; from += size) {
    const some = keys.slice(from, from + size);
    yield { rows: await store.read(query, some), done: (from + some.length) / keys.length };
  }
}

/** The share of a report's work that comes before its first row. */
const GATHERING = 0.8;

/** A report's first stage: hands each row to `take`, and gives out only its progress. */
export async function* gather<T>(batches: Batches<T>, take: (row: T) => void): Batches<never> {
  for await (const { rows, done } of batches) {
    rows.forEach(take);
    yield { rows: [], done: done * GATHERING };
  }
}

/** A report's second stage, which turns what it reads into the report's rows. */
export async function* deliver<T, Row>(batches: Batches<T>, shape: (rows: T[]) => Row[]): Batches<Row> {
  for await (const { rows, done } of batches)
    yield { rows: shape(rows), done: GATHERING + done * (1 - GATHERING) };
}

/** The value at a key, which is set to `initial` if it is new. */
export function entry<Key, Value>(map: Map<Key, Value>, key: Key, initial: Value): Value {
  if (!map.has(key)) map.set(key, initial);
  return map.get(key) as Value;
}

/** A map's values in the order of its keys. */
export function inKeyOrder<Value>(map: Map<string, Value>): Value[] {
  return [...map.keys()].sort().map((key) => map.get(key) as Value);
}
