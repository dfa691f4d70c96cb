import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';

import type { Counter } from '@/domain/backup/paper-number';
import type { RecordKind } from '@/domain/records/record';
import { uniqueKey } from '@/domain/text';

import type { Db, Tx } from '../books/books';
import { lastEntryTime } from '../records/ledger';
import { listSeries, type StoredSeries } from '../records/series';
import { records, gaps, items, series } from '../schema';
import { currentLetterhead } from '../settings/business';

export interface BooksSummary {
  business: string;
  lastEntryAt: number | null;
  items: number;
  passes: number;
  otherRecords: number;
  lastPass: string | null;
  series: StoredSeries[];
}

/** Null before a business is set up. */
export async function summariseBooks(db: Db): Promise<BooksSummary | null> {
  const business = await currentLetterhead(db);
  if (!business) return null;
  const isPass = eq(records.kind, 'pass');
  const lastPass = await db
    .select({ number: records.number })
    .from(records)
    .where(isPass)
    .orderBy(desc(records.id))
    .limit(1)
    .get();
  const passes = await db.$count(records, isPass);
  return {
    business: business.name,
    lastEntryAt: await lastEntryTime(db),
    items: await db.$count(items),
    passes,
    otherRecords: (await db.$count(records)) - passes,
    lastPass: lastPass?.number ?? null,
    series: await listSeries(db),
  };
}

export interface Losses {
  records: number;
  /** The numbers of the first and last of those documents. */
  first: string;
  last: string;
  movements: number;
  items: number;
}

const IDENTITY = { documents: 'id, number, issued_at', movements: 'id, item_id, delta, created_at' };

/** Two sets of books share their history up to some row and none of it after, so halving finds that row. */
async function lastSharedId(live: Db, backup: Db, table: keyof typeof IDENTITY): Promise<number> {
  const rowFrom = async (db: Db, id: number): Promise<unknown[] | undefined> =>
    (
      await db.values(
        sql`SELECT ${sql.raw(`${IDENTITY[table]} FROM ${table}`)} WHERE id >= ${id} ORDER BY id LIMIT 1`,
      )
    )[0];
  const [top] = await live.values<[number | null]>(sql.raw(`SELECT max(id) FROM ${table}`));
  let [shared, end] = [0, top?.[0] ?? 0];
  while (shared < end) {
    const middle = Math.ceil((shared + end) / 2);
    const row = (await rowFrom(live, middle)) ?? [];
    if (String(row) === String(await rowFrom(backup, Number(row[0])))) shared = middle;
    else end = middle - 1;
  }
  return shared;
}

/** Items can be deleted, so they are compared by SKU. */
async function lostItems(live: Db, backup: Db): Promise<number> {
  const [kept] = await backup.values<[string]>(sql`SELECT json_group_array(sku_key) FROM items`);
  return live.$count(items, sql`${items.skuKey} NOT IN (SELECT value FROM json_each(${kept?.[0]}))`);
}

/** What the live books hold that the backup does not. */
export async function lossesFrom(live: Db, backup: Db): Promise<Losses> {
  const isLost = gt(records.id, await lastSharedId(live, backup, 'documents'));
  const numberAt = async (order: typeof records.id | ReturnType<typeof desc>): Promise<string> =>
    (await live.select({ number: records.number }).from(records).where(isLost).orderBy(order).limit(1).get())
      ?.number ?? '';
  const sharedMovements = await lastSharedId(live, backup, 'movements');
  const [movements] = await live.values<[number]>(
    sql`SELECT count(*) FROM movements WHERE id > ${sharedMovements}`,
  );
  return {
    records: await live.$count(records, isLost),
    first: await numberAt(records.id),
    last: await numberAt(desc(records.id)),
    movements: movements?.[0] ?? 0,
    items: await lostItems(live, backup),
  };
}

export interface UsedCounter extends Counter {
  kind: RecordKind;
  /** Read from the latest paper, so it names the series in use now. */
  isFromPaper?: boolean;
}

/** Raises the counters of a backup about to be restored, and records the numbers that it will never hold. */
export async function carryNumbers(
  { db, now }: Pick<Tx, 'db' | 'now'>,
  used: readonly UsedCounter[],
): Promise<void> {
  for (const { kind, prefix, width, highest, nextNumber, isFromPaper } of used) {
    const key = uniqueKey(prefix);
    const known = await db.select().from(series).where(eq(series.key, key)).get();
    if (!known && highest === 0) continue;

    const raised = {
      highest: Math.max(highest, known?.highest ?? 0),
      nextNumber: Math.max(nextNumber, known?.nextNumber ?? 0),
    };
    const { id: seriesId } = await (known
      ? db.update(series).set(raised).where(eq(series.id, known.id)).returning().get()
      : db
          .insert(series)
          .values({ kind, prefix, key, width, current: false, ...raised })
          .returning()
          .get());
    const first = (known?.highest ?? 0) + 1;
    if (highest >= first)
      await db.insert(gaps).values({ seriesId, first, last: highest, reason: 'restore', createdAt: now });

    if (isFromPaper && !known) {
      await db
        .update(series)
        .set({ current: false })
        .where(and(eq(series.kind, kind), ne(series.id, seriesId)));
      await db.update(series).set({ current: true }).where(eq(series.id, seriesId));
    }
  }
}
