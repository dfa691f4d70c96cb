import type { Batches, Reader } from './reading';
import { BATCH_ROWS } from './sizes';
import type { Db } from '../books/books';

// Most reports first add up the period's rows, and then give out their own rows in order.

/** Runs the query on each batch of a list in turn. */
export async function* inBatches<Key, Row>(
  books: Reader,
  keys: readonly Key[],
  query: (db: Db, some: Key[]) => Promise<Row[]>,
  size = BATCH_ROWS,
): Batches<Row> {
  for (let from = 0; from < keys.length; from += size) {
    const some = keys.slice(from, from + size);
    yield { rows: await books.read(query, some), done: (from + some.length) / keys.length };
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
