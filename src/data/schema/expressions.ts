import { sql, type SQL } from 'drizzle-orm';

export function wholeAtLeast(column: string, least: number): SQL {
  return sql.raw(`typeof(${column}) = 'integer' AND ${column} >= ${least}`);
}

/** The key of a deleted row. No typed text holds a tab, so its code is free for another row. */
export const freedKey: SQL = sql`char(9) || id`;
