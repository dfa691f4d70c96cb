import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { auditInSteps } from '@/data/audit/audit';
import type { Finding } from '@/domain/audit/finding';
import { dayOf } from '@/domain/day';
import { describeFinding } from '@/features/backup/finding-words';

import { keepEveryCorrection } from '../backup/every-kind';
import { keepEveryFeature } from './every-feature';
import { issue, must } from '../support/books';
import { openNodeBooks, type NodeBooks } from '../support/node-books';

/** The tables that hold records, each with the column that names a row's record. */
const SEALED = { records: 'id', lines: 'record_id', movements: 'record_id', signatures: 'sealed_by_id' };

/** It only helps a search along. */
const UNSEALED = ['search_key'];

interface Tampering {
  sql: string;
  owner: number;
  findings: Finding[];
}

/** One at a time, deletes each row, and changes each column: in every row of a short table, and in rows by turns of a long one. */
async function* tamperings(
  { books, connection }: NodeBooks,
  table: string,
  owner: string,
): AsyncGenerator<Tampering> {
  expect(await auditInSteps(books)).toEqual([]);
  for (const [name] of await connection.query("SELECT name FROM sqlite_schema WHERE type = 'trigger'"))
    await connection.exec(`DROP TRIGGER ${name}`);
  await connection.exec('PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON');

  const columns = (
    await connection.query(`SELECT name, type, "notnull", pk FROM pragma_table_info('${table}')`)
  ).filter(([name]) => !UNSEALED.includes(name as string));
  const key = `json_array(${columns.flatMap(([name, , , pk]) => (pk ? [name] : [])).join()})`;
  const rows = await connection.query(
    `SELECT ${key}, ${owner} FROM ${table} WHERE ${table in SEALED || 'quantity > 0'}`,
  );
  expect(rows).not.toEqual([]);
  const turns = Math.ceil(rows.length / 5);
  for (const [at, [row, id]] of rows.entries()) {
    const isRow = `${key} = '${row}'`;
    const changes = columns
      .filter((_, turn) => (at + turn) % turns === 0)
      .flatMap(([name, type, isNotNull]) =>
        [
          type === 'TEXT' ? `concat(${name}, 'x')` : `coalesce(${name}, 0) + 1000`,
          ...(at < turns && table in SEALED && name !== 'id' ? [`CAST(concat(${name}, 'x') AS BLOB)`] : []),
          ...(isNotNull ? [] : ['NULL']),
        ].map((value) => `UPDATE ${table} SET ${name} = ${value} WHERE ${isRow} AND ${name} IS NOT ${value}`),
      );
    for (const sql of [`DELETE FROM ${table} WHERE ${isRow}`, ...changes]) {
      await connection.exec(`BEGIN; ${sql}`);
      const [[changed] = []] = await connection.query('SELECT changes()');
      if (changed) yield { sql, owner: id as number, findings: await auditInSteps(books) };
      await connection.exec('ROLLBACK');
    }
  }
}

async function missed(all: AsyncGenerator<Tampering>, isTold: (finding: Finding, owner: number) => boolean) {
  const untold = [];
  for await (const { sql, owner, findings } of all) {
    const told = findings.find((finding) => isTold(finding, owner));
    if (!told || /\{\{|audit\./.test(describeFinding(told)))
      untold.push(`${sql}: ${findings.map(({ code }) => code)}`);
  }
  return untold;
}

async function newBooks() {
  let clock = new Date(2027, 0, 6, 12).getTime();
  const opened = await openNodeBooks({ now: () => clock++ });
  await keepEveryCorrection(opened.books, '2027-01-06', (days) => (clock += days * 86_400_000));
  await keepEveryFeature(
    async (command, input) => must(await opened.books.write(command, input)),
    dayOf(clock),
  );
  return opened;
}

const names = (finding: Finding, id: number) => 'recordId' in finding && finding.recordId === id;

test.each(Object.entries(SEALED))('any change to any row of %s names its record', async (table, owner) => {
  const isTold = (finding: Finding, id: number) =>
    // A record that is gone is named by its place. The newest leaves only its lines behind.
    names(finding, finding.code === 'recordRemoved' ? id + 1 : id) ||
    (id === newest && finding.code === 'linkBroken');
  const opened = await newBooks();
  const [[newest] = []] = await opened.connection.query('SELECT max(id) FROM records');
  expect(await missed(tamperings(opened, table, owner), isTold)).toEqual([]);
});

test.each(['stock', 'outstanding'])(
  'any change to any row of %s, which records give, is found',
  async (table) => {
    expect(await missed(tamperings(await newBooks(), table, '0'), () => true)).toEqual([]);
  },
);

test.each(Object.entries(SEALED))(
  'any change to %s in the older books is reported as that',
  async (table, owner) => {
    const opened = await openNodeBooks({
      bytes: readFileSync(join(__dirname, '../backup/fixtures/format-2.db')),
    });
    const newest = await issue(opened.books, [[1, 1]]);
    const isTold = (finding: Finding, id: number) =>
      finding.code === 'olderBooksChanged' ||
      id >= newest.id - 1 ||
      (finding.code === 'dayWrong' && names(finding, id));
    expect(await missed(tamperings(opened, table, owner), isTold)).toEqual([]);
  },
);
