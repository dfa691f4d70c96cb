import { sql } from 'drizzle-orm';

import { within, type Check } from './check';
import type { Db } from '../books/books';

/** SQLite's own `foreign_key_check` cannot be run a range at a time. */
export async function foreignKeyChecks(db: Db): Promise<Check[]> {
  const keys = await db.values<[table: string, column: string, parent: string, parentColumn: string]>(sql`
    SELECT t.name, k."from", k."table", k."to" FROM sqlite_schema t, pragma_foreign_key_list(t.name) k
    WHERE t.type = 'table'`);
  const name = sql.identifier;

  return [...new Set(keys.map(([table]) => table))].map((table) => {
    const dangling = keys
      .filter(([owner]) => owner === table)
      .map(
        ([, column, parent, parentColumn]) => sql`child.${name(column)} IS NOT NULL
          AND child.${name(column)} NOT IN (SELECT ${name(parentColumn)} FROM ${name(parent)})`,
      );
    return {
      table,
      rowsPerStep: 20_000,
      firstOnly: true,
      async run(db, range) {
        const rows = await db.values(sql`
          SELECT 1 FROM ${name(table)} child
          WHERE ${within(sql`child.rowid`, range)} AND (${sql.join(dangling, sql` OR `)}) LIMIT 1`);
        return rows.map(() => ({ code: 'linkBroken', table }));
      },
    };
  });
}
