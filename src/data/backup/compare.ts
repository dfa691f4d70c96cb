import { sql } from 'drizzle-orm';

import type { Db } from '../books/books';
import { SEAL_VERSION } from '../records/seal-text';

/**
 * The history is compared as several lists of entries, called strands. Each entry has an `id`, a `place` in order, and
 * a `mark` that tells it from a different entry with the same id in other books. The seal alone would do for new books.
 * But two copies of older books are migrated separately and get different seals, so they are compared by what the
 * migration leaves unchanged.
 */
const STRANDS = {
  sealed: `SELECT id, id AS place, seal AS mark FROM records WHERE seal_version >= ${SEAL_VERSION} AND kind <> 'olderBooks'`,
  numbered:
    "SELECT id, id AS place, number || ' ' || entered_at AS mark, number FROM records WHERE number <> ''",
  movements: `SELECT m.id, m.id AS place, concat_ws(' ', item_id, delta, entered_at) AS mark
    FROM movements m LEFT JOIN records r ON r.id = record_id`,
  undoings:
    "SELECT parent_id AS id, entered_at AS place, entered_at AS mark FROM records WHERE kind = 'undo'",
  signatures: 'SELECT record_id AS id, signed_at AS place, signed_at AS mark FROM signatures',
};
type Strand = keyof typeof STRANDS;
type Entry = [id: number, mark: string | number];

const entriesOf = (strand: Strand): ReturnType<typeof sql.raw> =>
  sql.raw(`SELECT id, mark FROM (${STRANDS[strand]})`);

async function lastEntry(db: Db, strand: Strand): Promise<Entry | undefined> {
  return (await db.values<Entry>(sql`${entriesOf(strand)} ORDER BY place DESC LIMIT 1`))[0];
}

async function holds(db: Db, strand: Strand, [id, mark]: Entry): Promise<boolean> {
  return (await db.values(sql`${entriesOf(strand)} WHERE id = ${id} AND mark = ${mark}`)).length > 0;
}

/** The tip is the last entry of each strand. Books that hold all of these hold the whole history up to them. */
export async function readTip(db: Db): Promise<string> {
  const tip: Partial<Record<Strand, Entry>> = {};
  for (const strand of Object.keys(STRANDS) as Strand[]) tip[strand] = await lastEntry(db, strand);
  return JSON.stringify(tip);
}

export async function holdsTip(db: Db, tip: string): Promise<boolean> {
  for (const [strand, entry] of Object.entries(JSON.parse(tip) as Record<Strand, Entry>))
    if (!(await holds(db, strand as Strand, entry))) return false;
  return true;
}

/**
 * Two sets of books agree on a strand up to some entry and on nothing after it, so a binary search finds that entry.
 */
async function lastSharedId(live: Db, backup: Db, strand: 'sealed' | 'movements'): Promise<number> {
  let [shared, end] = [0, (await lastEntry(live, strand))?.[0] ?? 0];
  while (shared < end) {
    const middle = Math.ceil((shared + end) / 2);
    const entry = await live.get<Entry>(sql`${entriesOf(strand)} WHERE id >= ${middle} ORDER BY id LIMIT 1`);
    if (await holds(backup, strand, entry)) shared = middle;
    else end = middle - 1;
  }
  return shared;
}

/** These are few enough to compare one by one. */
const LISTS = {
  records: STRANDS.numbered,
  items: 'SELECT sku_key AS mark FROM items WHERE deleted = 0',
  drafts: "SELECT token || ' ' || updated_at AS mark FROM drafts",
  counts: `SELECT started_at || ' ' || (SELECT count(*) || ' ' || total(counted) FROM count_entries WHERE count_id = counts.id)
    AS mark FROM counts`,
};

/** Gives `figures` over the rows of a list that the backup lacks. */
async function overLost(
  live: Db,
  backup: Db,
  list: keyof typeof LISTS,
  figures = 'count(*)',
): Promise<[number, ...number[]]> {
  const rows = sql.raw(LISTS[list]);
  const [kept] = await backup.get<[string]>(sql`SELECT json_group_array(mark) FROM (${rows})`);
  return live.get(
    sql`SELECT ${sql.raw(figures)} FROM (${rows}) WHERE mark NOT IN (SELECT value FROM json_each(${kept}))`,
  );
}

export interface Losses {
  /** Those with a number. */
  records: number;
  /** The numbers of the first and last of them. */
  first: string;
  last: string;
  movements: number;
  /** Records with neither a number nor a movement, such as a signature or a change of due date. */
  otherEntries: number;
  items: number;
  drafts: number;
  /** Counts that are still open. */
  counts: number;
}

/** What the live books hold that the backup does not. */
export async function lossesFrom(live: Db, backup: Db): Promise<Losses> {
  const [records, firstId, lastId] = await overLost(live, backup, 'records', 'count(*), min(id), max(id)');
  const sharedMovements = await lastSharedId(live, backup, 'movements');
  const sharedRecords = await lastSharedId(live, backup, 'sealed');
  const [first, last, movements, otherEntries] = await live.get<[string, string, number, number]>(sql`SELECT
    concat((SELECT number FROM records WHERE id = ${firstId})), concat((SELECT number FROM records WHERE id = ${lastId})),
    (SELECT count(*) FROM movements WHERE id > ${sharedMovements}),
    (SELECT count(*) FROM (${sql.raw(STRANDS.sealed)} AND id > ${sharedRecords} AND number = ''
      AND NOT EXISTS (SELECT 1 FROM movements WHERE record_id = records.id)))`);
  const [items] = await overLost(live, backup, 'items');
  const [drafts] = await overLost(live, backup, 'drafts');
  const [counts] = await overLost(live, backup, 'counts');
  return { records, first, last, movements, otherEntries, items, drafts, counts };
}
