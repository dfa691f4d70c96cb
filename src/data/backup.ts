import { and, eq, gt, sql } from 'drizzle-orm';

import type { Connection } from './connection';
import { isSampleStore } from './sample-mark';
import { documents } from './schema';
import type { Db } from './store';

/** Writes a compact copy, free of deleted records, to a plain path that does not exist yet. */
export async function vacuumInto(connection: Connection, path: string): Promise<void> {
  await connection.query('VACUUM INTO ?', [path]);
}

/** Rises with every row that this connection writes, even one that is rolled back. */
export async function changeCount(connection: Connection): Promise<unknown> {
  return (await connection.query('SELECT total_changes()'))[0]?.[0];
}

/** When the oldest pass that came after a backup was issued. Null if there is none, or nothing to back up. */
export async function firstPassSince(db: Db, backedUpAt: number): Promise<number | null> {
  if (await isSampleStore(db)) return null;
  const first = await db
    .select({ at: documents.issuedAt })
    .from(documents)
    // The plus keeps SQLite on the index of dates.
    .where(and(gt(documents.issuedAt, backedUpAt), eq(sql`+${documents.kind}`, 'pass')))
    .orderBy(documents.issuedAt)
    .limit(1)
    .get();
  return first?.at ?? null;
}
