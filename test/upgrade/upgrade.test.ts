import { runInThisContext } from 'node:vm';

import { deserializeDatabaseAsync } from 'expo-sqlite';

import { auditInSteps } from '@/data/audit/audit';
import type { Connection } from '@/data/books/connection';
import { migrate } from '@/data/books/migrate';
import { MIGRATIONS } from '@/data/books/migration-list';
import { postCount } from '@/data/counts/counts';
import { recordInward } from '@/data/records/inward';
import { correctDate } from '@/data/records/redate';
import { recordReturn } from '@/data/records/returns';
import { undoRecord } from '@/data/records/undo';
import { dayOf, shiftDay } from '@/domain/day';
import { quantityText } from '@/domain/quantity';
import { connectTo } from '@/platform/books/database';

import { must, passValues, stockOf } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { sha256 } from '../support/sha256';
import { sameFindings, sameMonths, sameRecords, sameStockAndWork } from './compare';
import { olderBooks } from './fixtures';

// Jest gives each test a copy of the environment, and only the real one sets the zone.
const environment = runInThisContext('process.env') as NodeJS.ProcessEnv;
const { TZ } = environment;
afterEach(() => void (TZ === undefined ? delete environment.TZ : (environment.TZ = TZ)));

async function upgraded(name: string) {
  const { bytes, answers } = olderBooks(name);
  environment.TZ = answers.zone;
  return { ...(await openNodeBooks({ bytes, now: () => answers.now })), answers };
}

describe.each(['steady', 'odd-clocks', 'tampered'])('the %s books of version 1.1.0', (name) => {
  test.each([
    ['stock, numbers, gaps, loans, drafts and open counts', sameStockAndWork],
    ['records, signatures and verdicts on check codes', sameRecords],
    ['reports for each month', sameMonths],
    ['findings', sameFindings],
  ])('keep their %s', async (_, compare) => {
    const { books, answers } = await upgraded(name);
    await expect(compare(books, answers)).resolves.toBeUndefined();
  });
});

test('upgraded books have the schema of new ones, and little room to spare', async () => {
  const schema =
    'SELECT name, sql FROM sqlite_schema UNION ALL SELECT name, sql FROM sqlite_temp_schema ORDER BY 1';
  const { connection } = await upgraded('steady');
  expect(await connection.query(schema)).toEqual(await (await openNodeBooks()).connection.query(schema));
  const [[spare]] = (await connection.query(
    'SELECT 1.0 * freelist_count / page_count FROM pragma_freelist_count, pragma_page_count',
  )) as [[number]];
  expect(spare).toBeLessThan(0.1);
});

test('older records can be settled, moved and undone, and the books still add up', async () => {
  const { books, connection, answers } = await upgraded('steady');
  const rows = (sql: string) => connection.query(sql) as Promise<any[][]>;
  must(await books.write(postCount, { countId: answers.counts[0].id, note: '', leaveOut: true }));
  for (const [passId, itemId, out] of await rows(
    'SELECT record_id, item_id, quantity FROM outstanding LIMIT 9',
  )) {
    const lines = [{ itemId, quantity: quantityText(out) }];
    must(await books.write(recordReturn, { passId, lines, datedOn: dayOf(answers.now), note: '' }));
  }

  const done = new Set();
  for (const [id, kind, day] of await rows(
    'SELECT id, kind, day FROM records WHERE seal_version < 2 AND id % 2',
  )) {
    const change = {
      id,
      day: shiftDay(day, 1),
      beforeCount: true,
      goodsMove: id % 4 === 1,
      reason: 'Mistake',
    };
    if ((await books.write(correctDate, change)).ok) done.add(`moved ${kind}`);
    if ((await books.write(undoRecord, change)).ok) done.add(`undid ${kind}`);
  }
  for (const kind of [
    'pass',
    'inward',
    'return',
    'writeOff',
    'count',
    'opening',
    'receipt',
    'addition',
    'removal',
  ])
    expect([...done]).toEqual(expect.arrayContaining([`moved ${kind}`, `undid ${kind}`]));
  expect(await auditInSteps(books)).toEqual([]);
});

test('an older count takes up a late entry, even if it found no difference, and an older adjustment does not', async () => {
  const { books, connection } = await upgraded('steady');
  async function changeFromLateDelivery(condition: string) {
    const [[itemId, day]] = (await connection.query(`
      SELECT item_id, day FROM lines JOIN records ON records.id = record_id JOIN items ON items.id = item_id
      WHERE NOT archived AND ${condition}`)) as [[number, string]];
    const before = Number(await stockOf(books, itemId));
    const late = { day: shiftDay(day, -1), paperNumber: '', beforeCount: true };
    must(await books.write(recordInward, { ...passValues([[itemId, 1]]), late }));
    return Math.round(Number(await stockOf(books, itemId)) - before);
  }
  const counts = '(SELECT count(book) FROM lines WHERE item_id = items.id)';
  expect(await changeFromLateDelivery(`book = lines.quantity AND ${counts} = 1`)).toBe(0);
  expect(await changeFromLateDelivery(`kind = 'removal' AND ${counts} = 0`)).toBe(1);
});

test('an open figure reads Count again if its item was adjusted afterwards, but not if goods only left', async () => {
  const database = await deserializeDatabaseAsync(olderBooks('steady').bytes);
  const takenBefore = (type: string, counted: number) => `
    INSERT INTO count_entries SELECT (SELECT id FROM counts), item_id, ${counted}, balance - delta, created_at - 1
    FROM movements WHERE type = '${type}' AND id IN (SELECT max(id) FROM movements GROUP BY item_id) LIMIT 1;`;
  await database.execAsync(
    `DELETE FROM count_entries; ${takenBefore('adjust', 1000)} ${takenBefore('issue', 2000)}`,
  );
  const { connection } = await openNodeBooks({ bytes: await database.serializeAsync() });
  expect(await connection.query('SELECT again FROM count_entries ORDER BY counted')).toEqual([[1], [0]]);
});

test('an upgrade that fails at any statement changes nothing, and progress rises to the end of the next', async () => {
  const database = await deserializeDatabaseAsync(olderBooks('tampered').bytes);
  const connection = connectTo(database);
  const before = await sha256(await database.serializeAsync());
  const failure = new Error('disk I/O error');
  for (let failsAt = 1; ; failsAt++) {
    let left = failsAt;
    const failing: Connection = {
      query: (...args) => (--left === 0 ? Promise.reject(failure) : connection.query(...args)),
      exec: (sql) =>
        !sql.includes('keys = ON') && --left === 0 ? Promise.reject(failure) : connection.exec(sql),
    };
    const progress: number[] = [];
    const onProgress = (done: number) => progress.push(done);
    const failed = await migrate(failing, MIGRATIONS, { sha256, onProgress }).then(
      () => false,
      () => true,
    );
    expect(failed).toBe(left <= 0);
    if (failed) expect(await sha256(await database.serializeAsync())).toBe(before);
    else {
      expect(failsAt).toBeGreaterThan(50);
      expect(progress).toEqual([...progress].sort((a, b) => a - b));
      expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
      return;
    }
  }
});
