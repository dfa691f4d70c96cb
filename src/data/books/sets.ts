import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './books';

// A set travels as one JSON parameter: one statement serves any number of rows, and its text never changes.

/** A table of the values, one in each row's `value` column. */
export function jsonRows(values: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`;
}

export function inSet(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM ${jsonRows(values)})`;
}

/** Inserts the rows in order. Every row has the keys of the first; other columns take their defaults. */
export async function insertRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(([key]) => key in first);
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const picks = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const tuples = rows.map((row: Record<string, unknown>) => columns.map(([key]) => row[key]));
  await db.run(sql`INSERT INTO ${table} (${names}) SELECT ${picks} FROM ${jsonRows(tuples)}`);
}

/** Every word is somewhere in the column. `instr` has no wildcards, so % and _ are plain characters. */
export function containsWords(column: SQLWrapper, words: readonly string[]): SQL[] {
  return words.map((word) => sql`instr(${column}, ${word}) > 0`);
}
