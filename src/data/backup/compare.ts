import { desc, gt, sql } from 'drizzle-orm';

import type { Db } from '../books/books';
import { records } from '../schema';

export interface Losses {
  records: number;
  /** The numbers of the first and last of those records. */
  first: string;
  last: string;
  movements: number;
  items: number;
  drafts: number;
  /** Counts that are still open. */
  counts: number;
}

const IDENTITY = { records: 'id, number, entered_at', movements: 'id, item_id, delta, balance' };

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

/** What changes in place is compared by its content. Each statement gives one `work` for each thing. */
const WORK = {
  items: 'SELECT sku_key AS work FROM items',
  drafts: "SELECT token || ' ' || updated_at AS work FROM drafts",
  counts: `SELECT started_at || ' ' || (SELECT count(*) || ' ' || total(counted) FROM count_entries WHERE count_id = counts.id)
    AS work FROM counts`,
};

async function lostWork(live: Db, backup: Db, kind: keyof typeof WORK): Promise<number> {
  const work = sql.raw(WORK[kind]);
  const [kept] = await backup.values<[string]>(sql`SELECT json_group_array(work) FROM (${work})`);
  const [lost] = await live.values<[number]>(
    sql`SELECT count(*) FROM (${work}) WHERE work NOT IN (SELECT value FROM json_each(${kept?.[0]}))`,
  );
  return lost?.[0] ?? 0;
}

/** What the live books hold that the backup does not. */
export async function lossesFrom(live: Db, backup: Db): Promise<Losses> {
  const isLost = gt(records.id, await lastSharedId(live, backup, 'records'));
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
    items: await lostWork(live, backup, 'items'),
    drafts: await lostWork(live, backup, 'drafts'),
    counts: await lostWork(live, backup, 'counts'),
  };
}

export async function readTip(db: Db): Promise<string> {
  const tip = [];
  for (const [table, columns] of Object.entries(IDENTITY))
    tip.push((await db.values(sql.raw(`SELECT ${columns} FROM ${table} ORDER BY id DESC LIMIT 1`)))[0] ?? []);
  return JSON.stringify(tip);
}

export async function holdsTip(db: Db, tip: string): Promise<boolean> {
  const rows = JSON.parse(tip) as unknown[][];
  for (const [table, columns] of Object.entries(IDENTITY)) {
    const row = rows.shift() ?? [];
    const [own = []] = await db.values(
      sql`SELECT ${sql.raw(`${columns} FROM ${table}`)} WHERE id = ${row[0] ?? 0}`,
    );
    if (String(own) !== String(row)) return false;
  }
  return true;
}
