import { auditBooks, auditInSteps } from '@/data/audit/audit';
import type { Reader } from '@/data/audit/walk';
import { createItem } from '@/data/items/new-items';
import { undoRecord } from '@/data/records/undo';
import { drizzleOver } from '@/data/books/books';
import { EMPTY_ITEM } from '@/domain/items/item';
import { describeFinding } from '@/features/backup/finding-words';
import { connectTo } from '@/platform/books/database';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { addItem, issue, must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { keepEveryFeature } from './every-feature';
import { keepEveryKind } from '../backup/every-kind';
import { forged } from '../backup/support';

let sound: Uint8Array;
beforeAll(async () => {
  const { books, bytes } = await openNodeBooks();
  await keepEveryKind(books);
  sound = bytes();
});

async function audit(bytes: Uint8Array) {
  return auditBooks(drizzleOver(connectTo(await deserializeDatabaseAsync(bytes))));
}
const idOf = (number: string) => `(SELECT id FROM records WHERE number = '${number}')`;

test('books with every kind of record are clean', async () => {
  expect(await audit(sound)).toEqual([]);
});

test.each([
  [
    "UPDATE items SET quantity = 99000 WHERE sku = 'BOLT'",
    { code: 'stockDiffers', item: 'Hex bolt', stock: 99_000, sum: 100_000 },
  ],
  ['UPDATE movements SET balance = balance + 1 WHERE id = 1', { code: 'balanceBroken', item: 'Hex bolt' }],
  ["DELETE FROM movements WHERE type = 'adjust'", { code: 'balanceBroken', item: 'Drill' }],
  [
    `DELETE FROM lines WHERE record_id = ${idOf('CNT-00001')} AND quantity = book`,
    { code: 'linesMissing', number: 'CNT-00001' },
  ],
  [
    `UPDATE lines SET quantity = 21000 WHERE record_id = ${idOf('GRN-00001')}`,
    { code: 'movementsDiffer', number: 'GRN-00001' },
  ],
  [
    `UPDATE lines SET book = book + 1 WHERE record_id = ${idOf('CNT-00001')}`,
    { code: 'movementsDiffer', number: 'CNT-00001' },
  ],
  [
    `UPDATE movements SET type = 'return', record_id = ${idOf('WOFF-00001')} WHERE type = 'adjust'`,
    { code: 'movementsDiffer', number: 'WOFF-00001' },
  ],
  [
    `UPDATE records SET parent_id = ${idOf('GP-00001')} WHERE parent_id = ${idOf('GRN-00002')}`,
    { code: 'movementsDiffer', number: '', subject: 'GP-00001' },
  ],
  [
    `UPDATE records SET parent_id = ${idOf('GP-00004')} WHERE parent_id = ${idOf('GP-00005')} AND kind = 'undo'`,
    { code: 'outstandingDiffers', number: 'GP-00005' },
  ],
  [
    `UPDATE records SET parent_id = (SELECT sealed_by_id FROM signatures) WHERE parent_id = ${idOf('GRN-00002')}`,
    { code: 'cancellationWrong' },
  ],
  [
    "UPDATE movements SET day = '2020-01-01' WHERE type = 'receive'",
    { code: 'movementsDiffer', subject: 'रेत' },
  ],
  ["UPDATE movements SET lot_id = 1 WHERE type = 'inward'", { code: 'movementsDiffer', number: 'GRN-00001' }],
  [
    "UPDATE records SET day = '2020-01-01' WHERE number = 'GP-00001'",
    { code: 'dayWrong', number: 'GP-00001' },
  ],
  ['UPDATE stock SET quantity = 1 WHERE item_id = 1', { code: 'holdingDiffers', item: 'Hex bolt' }],
  [
    `INSERT INTO signatures SELECT ${idOf('GP-00003')}, role, path, signed_at, sealed_by_id FROM signatures`,
    { code: 'sealBroken', number: 'GP-00003' },
  ],
  [
    `INSERT INTO signatures SELECT record_id, 'receiver', path, signed_at, NULL FROM signatures`,
    { code: 'sealBroken', number: 'GP-00001' },
  ],
  [
    `INSERT INTO records (kind, day, first_day, entered_at, utc_offset, line_count, parent_id, due_on, seal_version)
    VALUES ('dueChange', '2027-01-01', '2027-01-01', 0, 0, 0, ${idOf('GP-00004')}, '', 0)`,
    { code: 'sealBroken', subject: 'GP-00004' },
  ],
  [
    `INSERT INTO movements (id, record_id, source_id, item_id, day, type, effect, delta, balance)
    VALUES (4e18, 1, 1, 1, '2027-01-01', 'receive', 'entry', 5, 5)`,
    { code: 'balanceBroken', item: 'Hex bolt' },
  ],
  [
    `UPDATE records SET replaces_id = ${idOf('GP-00001')} WHERE number = 'GP-00010'`,
    { code: 'cancellationWrong', number: 'GP-00010' },
  ],
  ['UPDATE outstanding SET quantity = 3000', { code: 'outstandingDiffers', number: 'GP-00004' }],
  ['DELETE FROM outstanding', { code: 'outstandingDiffers', number: 'GP-00004' }],
  [
    `INSERT INTO outstanding VALUES (${idOf('GP-00001')}, 1, 0, 1, 1000)`,
    { code: 'outstandingDiffers', number: 'GP-00001' },
  ],
  [
    `UPDATE records SET parent_id = ${idOf('GP-00001')} WHERE kind = 'writeOff'`,
    { code: 'settlementStray', number: 'WOFF-00001' },
  ],
  [
    "UPDATE series SET highest = 9, next_number = 10 WHERE key = 'gp'",
    { code: 'counterBehind', number: 'GP-00010' },
  ],
  [
    "UPDATE series SET highest = 12, next_number = 13 WHERE key = 'gp'",
    { code: 'numbersUnexplained', first: 'GP-00011', last: 'GP-00012' },
  ],
  ['DELETE FROM gaps', { code: 'numbersUnexplained', first: 'GP-00006', last: 'GP-00009' }],
  ['UPDATE gaps SET first = 7', { code: 'numbersUnexplained', first: 'GP-00006', last: 'GP-00006' }],
  ['UPDATE gaps SET first = 5', { code: 'gapOverlaps', first: 'GP-00005', last: 'GP-00009' }],
  ["UPDATE series SET current = 0 WHERE key = 'grn'", { code: 'noSeries' }],
  ['DELETE FROM categories', { code: 'linkBroken', table: 'items' }],
  [
    "UPDATE records SET party_name = 'Someone else' WHERE number = 'GP-00003'",
    { code: 'sealBroken', number: 'GP-00003' },
  ],
])('finds: %s', async (sql, expected) => {
  const findings = await audit(await forged(sound, sql));
  expect(findings).toContainEqual(expect.objectContaining(expected));
  for (const finding of findings) expect(describeFinding(finding)).not.toMatch(/\{\{|audit\./);
});

test.each([
  [
    "UPDATE stock SET quantity = 1000 WHERE lot_id = (SELECT id FROM lots WHERE code = 'L1')",
    { code: 'serialTwice', lot: 'L1' },
  ],
  ["UPDATE stores SET archived = 1 WHERE name = 'Yard'", { code: 'archivedStoreHolds', store: 'Yard' }],
  [
    "UPDATE outstanding SET lot_id = lot_id + 1 WHERE lot_id = (SELECT id FROM lots WHERE code = 'L1')",
    { code: 'outstandingDiffers' },
  ],
  [
    "UPDATE movements SET store_id = 1 WHERE type = 'transfer'",
    { code: 'movementsDiffer', number: 'TRF-00001' },
  ],
])('with stores and lots, finds: %s', async (sql, expected) => {
  const { books, bytes } = await openNodeBooks({ now: () => new Date(2027, 0, 6, 12).getTime() });
  await setUpBusiness(books);
  await keepEveryFeature(async (command, input) => must(await books.write(command, input)), '2027-01-06');
  expect(await audit(await forged(bytes(), sql))).toContainEqual(expect.objectContaining(expected));
});

test('writes between its steps cause no finding, and progress rises to the end', async () => {
  const { books } = await openNodeBooks();
  const { bolt, drill } = await keepEveryKind(books);
  let steps = 0;
  const interrupted: Reader = {
    sha256: books.sha256,
    async read(query) {
      const pass = await issue(
        books,
        [
          [bolt, 1],
          [drill, 1],
        ],
        { dueOn: '2999-01-01', purpose: 'Loan' },
      );
      const answer = await books.read(query);
      must(await books.write(undoRecord, { id: pass.id, reason: 'Test' }));
      must(await books.write(createItem, { ...EMPTY_ITEM, name: 'New', sku: `N${steps++}`, opening: '1' }));
      return answer;
    },
  };
  const progress: number[] = [];
  expect(await auditInSteps(interrupted, { onProgress: (done) => progress.push(done) })).toEqual([]);
  expect(steps).toBeGreaterThan(20);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});

test.each([0, 10_000, 10_001, 20_001])(
  'a fault at movement %d, on the edge of a step, is found if there is one',
  async (id) => {
    const { books, bytes } = await openNodeBooks();
    await setUpBusiness(books);
    const item = await addItem(books, { sku: 'A' });
    const long = await forged(
      bytes(),
      `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 20001)
    INSERT INTO movements (record_id, source_id, item_id, day, type, effect, delta, balance)
    SELECT 1, 1, ${item}, '', 'receive', 'entry', 1 + (i = ${id}), i FROM n`,
    );
    expect((await audit(long)).some(({ code }) => code === 'balanceBroken')).toBe(id > 0);
  },
);
