import { dropUnsoundValues, unlessDamaged } from './backup-check';
import { drizzleOver, type Db } from '../books/books';
import { transaction, type Connection } from '../books/connection';
import { getPreference, setPreference, type Preference } from '../settings/preferences';

const ROWS_PER_STEP = 2048;
const LAST_KEY = 2 ** 40;

/** Each place, as a table and a key, from which a rescue could not read on. */
const LOST_ROWS: Preference<string[]> = { key: 'lostRows', fallback: [] };

export function listLostRows(db: Db): Promise<string[]> {
  return getPreference(db, LOST_ROWS);
}

/** Gives rows from a key onwards, each as its key and its SQL values, or null on meeting a damaged page. */
type RowReader = (from: number, count: number, skip?: number) => Promise<[number, string][] | null>;

/** The first key after `damaged` from which the table can be read again, found by doubling and then halving. */
async function keyPastDamage(read: RowReader, damaged: number): Promise<number | null> {
  let [bad, good] = [damaged, damaged + 1];
  while (!(await read(good, 1))) {
    if (good > LAST_KEY) return null;
    [bad, good] = [good, good + 2 * (good - bad)];
  }
  while (good - bad > 1) {
    const middle = Math.floor((bad + good) / 2);
    if (await read(middle, 1)) good = middle;
    else bad = middle;
  }
  return good;
}

/** Gives the places at which rows were lost. */
async function rescueTable(
  from: Connection,
  to: Connection,
  table: string,
  hasRowid: boolean,
): Promise<string[]> {
  const columns = (await to.query('SELECT name, pk FROM pragma_table_info(?)', [table])) as [
    string,
    number,
  ][];
  const names = columns.map(([name]) => `"${name}"`);
  // Without a rowid, a table is stored in the order of its primary key, whose first column is a number here.
  const key = hasRowid ? 'rowid' : names[columns.findIndex(([, place]) => place === 1)];
  const select = `SELECT ${key}, ${names.map((name) => `quote(${name})`).join(" || ',' || ")}
    FROM "${table}" NOT INDEXED WHERE ${key} >= ? ORDER BY ${key} LIMIT ? OFFSET ?`;
  const read: RowReader = (start, count, skip = 0) =>
    unlessDamaged(from.query(select, [start, count, skip]) as ReturnType<RowReader>, null);

  const startsWell = (await read(0, 1)) !== null;
  const lost = startsWell ? [] : [`${table} 0`];
  let start = startsWell ? 0 : await keyPastDamage(read, 0);
  // A table that is lost altogether keeps what new books start with, such as their units and series.
  if (start !== null) await to.exec(`DELETE FROM "${table}"`);
  let [skip, count] = [0, ROWS_PER_STEP];
  while (start !== null) {
    const rows: Awaited<ReturnType<RowReader>> = await read(start, count, skip);
    if (rows) {
      const last: number | undefined = rows.at(-1)?.[0];
      if (last === undefined) break;
      await to.exec(
        `INSERT OR IGNORE INTO "${table}" (${names.join()}) VALUES (${rows.map(([, row]) => row).join('),(')})`,
      );
      // Damage can put keys out of order, so the position never moves back.
      if (last > start) [start, skip] = [last, rows.filter(([each]) => each === last).length];
      else skip += rows.length;
    } else if (count > 1) {
      count /= 2;
    } else {
      lost.push(`${table} ${start}`);
      [start, skip, count] = [await keyPastDamage(read, start), 0, ROWS_PER_STEP];
    }
  }
  return lost;
}

/** Copies every row that can still be read from damaged books into new, empty books of the same format. */
export async function rescueRows(from: Connection, to: Connection): Promise<void> {
  const triggers = await to.query("SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'");
  // The counters of ids go first, so that the id of a lost row is not given out again.
  const tables = (await to.query(`
    SELECT name, NOT wr FROM pragma_table_list WHERE schema = 'main' AND type = 'table' AND name <> 'sqlite_schema'
    ORDER BY name <> 'sqlite_sequence', name`)) as [string, number][];

  await to.exec('PRAGMA foreign_keys = OFF');
  await transaction(to, async () => {
    for (const [name] of triggers) await to.exec(`DROP TRIGGER "${String(name)}"`);
    const lost: string[] = [];
    for (const [table, hasRowid] of tables) {
      lost.push(...(await rescueTable(from, to, table, hasRowid === 1)));
    }
    await dropUnsoundValues(to);
    const db = drizzleOver(to);
    await setPreference({ db }, { preference: LOST_ROWS, value: [...(await listLostRows(db)), ...lost] });
    for (const [, create] of triggers) await to.exec(String(create));
  });
}
