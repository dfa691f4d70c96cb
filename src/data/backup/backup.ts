import { and, eq, gt, gte, sql } from 'drizzle-orm';

import { dayOf } from '@/domain/day';

import type { Db } from '../books/books';
import type { Connection } from '../books/connection';
import { records } from '../schema';
import { isSampleStore } from '../settings/sample-mark';

/** Rises with every row that this connection writes, even one that is rolled back. */
export async function changeCount(connection: Connection): Promise<unknown> {
  return (await connection.query('SELECT total_changes()'))[0]?.[0];
}

/** When the oldest pass that came after a backup was issued. Null if there is none, or nothing to back up. */
export async function firstPassSince(db: Db, backedUpAt: number): Promise<number | null> {
  if (await isSampleStore(db)) return null;
  const first = await db
    .select({ at: records.enteredAt })
    .from(records)
    // The unary plus stops SQLite from using an index on `kind`, so it uses the one on `day`.
    .where(
      and(
        gte(records.day, dayOf(backedUpAt)),
        gt(records.enteredAt, backedUpAt),
        eq(sql`+${records.kind}`, 'pass'),
      ),
    )
    .orderBy(records.day)
    .limit(1)
    .get();
  return first?.at ?? null;
}
