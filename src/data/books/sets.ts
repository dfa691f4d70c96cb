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

function insertion(table: SQLiteTable, rows: readonly Record<string, unknown>[], id?: SQL): SQL {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => row[key] !== undefined),
  );
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const picks = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const tuples = rows.map((row) => columns.map(([key]) => row[key]));
  // Rows in SQLite's binary JSON need not be written out and parsed again.
  const source = sql`jsonb_each(${JSON.stringify(tuples)})`;
  return sql`INSERT INTO ${table} (${id && sql`id, `}${names}) SELECT ${id && sql`${id}, `}${picks} FROM ${source}`;
}

/** Inserts the rows in order. A column that no row gives takes its default, and one that only some give is null in the rest. */
export async function insertRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  if (rows.length > 0) await db.run(insertion(table, rows));
}

/** Inserts one row, and gives its id, which is the next free one unless `newId` works it out. */
export async function insertRow<T extends SQLiteTable>(
  db: Db,
  table: T,
  row: T['$inferInsert'],
  newId?: SQL,
): Promise<number> {
  const [id] = await db.get<[number]>(sql`${insertion(table, [row], newId)} RETURNING id`);
  return id;
}

/** Every word is somewhere in the column. `instr` has no wildcards, so % and _ are plain characters. */
export function containsWords(column: SQLWrapper, words: readonly string[]): SQL[] {
  return words.map((word) => sql`instr(${column}, ${word}) > 0`);
}
