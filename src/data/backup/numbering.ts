import { eq, sql } from 'drizzle-orm';

import type { Counter, Numbering } from '@/domain/backup/numbering';

import type { Db, Tx } from '../books/books';
import { gaps, letterheads, records, series } from '../schema';
import { currentLetterhead } from '../settings/business';

/** In books that do not add up, a record may carry a higher number than its counter has reached. */
async function readCounters(db: Db): Promise<Counter[]> {
  const { kind, prefix, key, width, nextNumber, current } = series;
  const highest = sql<number>`max(highest, coalesce((SELECT max(sequence) FROM ${records} WHERE series_id = series.id), 0))`;
  const rows = await db
    .select({ kind, prefix, key, width, nextNumber, current, highest })
    .from(series)
    .orderBy(series.id);
  return rows.map((row) => ({ ...row, nextNumber: Math.max(row.nextNumber, row.highest + 1) }));
}

/** Null before a business is set up. */
export async function readNumbering(db: Db): Promise<Numbering | null> {
  const { id, createdAt, digest } = letterheads;
  const first = await db.select({ createdAt, digest }).from(letterheads).orderBy(id).limit(1).get();
  const business = await currentLetterhead(db);
  if (!first || !business) return null;
  return {
    origin: `${first.createdAt} ${first.digest}`,
    business: business.name,
    series: await readCounters(db),
  };
}

/** Gives the books these counters, and records the numbers that they will never hold. No counter is lowered. */
export async function carryNumbers(
  { db, now }: Pick<Tx, 'db' | 'now'>,
  counters: readonly Counter[],
): Promise<void> {
  const before = await readCounters(db);
  await db.update(series).set({ current: false });
  for (const counter of counters) {
    const own = before.find(({ key }) => key === counter.key);
    const reached = own?.highest ?? 0;
    const highest = Math.max(counter.highest, reached);
    const row = { ...counter, highest, nextNumber: Math.max(counter.nextNumber, highest + 1) };
    const { id: seriesId } = await (own
      ? db.update(series).set(row).where(eq(series.key, own.key)).returning().get()
      : db.insert(series).values(row).returning().get());
    if (highest > reached)
      await db
        .insert(gaps)
        .values({ seriesId, first: reached + 1, last: highest, reason: 'restore', createdAt: now });
  }
}

/**
 * Nothing can be issued without a series. A kind of record that has lost its own gets the one that `newBooks` start
 * with.
 */
export async function supplyMissingSeries(db: Db, newBooks: Db): Promise<void> {
  const own = await readCounters(db);
  for (const counter of await readCounters(newBooks)) {
    if (own.some(({ kind, current }) => current && kind === counter.kind)) continue;
    await db
      .insert(series)
      .values(counter)
      .onConflictDoUpdate({ target: series.key, set: { current: true } });
  }
}
