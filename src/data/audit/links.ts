import { sql } from 'drizzle-orm';

import { within, type Check } from './check';
import type { Db } from '../books/books';

/** SQLite's own `foreign_key_check` cannot be run a range at a time. */
export async function foreignKeyChecks(db: Db): Promise<Check[]> {
  // A table without a rowid is walked by the first column of its primary key.
  const keys = await db.values<
    [table: string, column: string, parent: string, parentColumn: string, key: string]
  >(sql`
    SELECT t.name, k."from", k."table", k."to", iif(t.wr, (SELECT name FROM pragma_table_info(t.name) WHERE pk = 1), 'rowid')
    FROM pragma_table_list t, pragma_foreign_key_list(t.name) k WHERE t.schema = 'main'`);
  const name = sql.identifier;

  return [...new Map(keys.map(([table, , , , key]) => [table, key]))].map(([table, key]) => {
    const dangling = keys
      .filter(([owner]) => owner === table)
      .map(
        ([, column, parent, parentColumn]) => sql`child.${name(column)} IS NOT NULL
          AND child.${name(column)} NOT IN (SELECT ${name(parentColumn)} FROM ${name(parent)})`,
      );
    return {
      table,
      key,
      rowsPerStep: 10_000,
      async run(db, range) {
        const rows = await db.values(sql`
          SELECT 1 FROM ${name(table)} child
          WHERE ${within(`child.${key}`, range)} AND (${sql.join(dangling, sql` OR `)}) LIMIT 1`);
        return rows.map(() => ({ code: 'linkBroken', table }));
      },
    };
  });
}
