import { auditBooks, auditInSteps, type Reader } from '@/data/audit/audit';
import { createItem } from '@/data/items/new-items';
import { cancelPass } from '@/data/records/passes';
import { drizzleOver } from '@/data/books/books';
import { EMPTY_ITEM } from '@/domain/items/item';
import { describeFinding } from '@/features/backup/finding-words';
import { connectTo } from '@/platform/books/database';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { addItem, issue, must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-store';
import { keepEveryKind } from './every-kind';
import { forged } from './support';

let sound: Uint8Array;
beforeAll(async () => {
  const { books, bytes } = await openNodeBooks();
  await keepEveryKind(books);
  sound = bytes();
});

async function audit(bytes: Uint8Array) {
  return auditBooks(drizzleOver(connectTo(await deserializeDatabaseAsync(bytes))));
}
const doc = (number: string) => `(SELECT id FROM documents WHERE number = '${number}')`;

test('books with every kind of document are clean', async () => {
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
    `DELETE FROM lines WHERE document_id = ${doc('CNT-00001')} AND quantity = book`,
    { code: 'linesMissing', number: 'CNT-00001' },
  ],
  [
    `UPDATE lines SET quantity = 21000 WHERE document_id = ${doc('GRN-00001')}`,
    { code: 'movementsDiffer', number: 'GRN-00001' },
  ],
  [
    `UPDATE lines SET book = book + 1 WHERE document_id = ${doc('CNT-00001')}`,
    { code: 'movementsDiffer', number: 'CNT-00001' },
  ],
  [
    `UPDATE movements SET type = 'return', document_id = ${doc('WOFF-00001')} WHERE type = 'adjust'`,
    { code: 'movementsDiffer', number: 'WOFF-00001' },
  ],
  [
    "UPDATE documents SET status = 'cancelled', cancelled_at = 1, cancel_reason = 'x' WHERE number = 'GP-00001'",
    { code: 'movementsDiffer', number: 'GP-00001' },
  ],
  [
    "UPDATE documents SET status = 'issued', cancelled_at = NULL, cancel_reason = NULL WHERE number = 'GRN-00002'",
    { code: 'movementsDiffer', number: 'GRN-00002' },
  ],
  [
    "UPDATE documents SET status = 'cancelled', cancelled_at = 1, cancel_reason = 'x' WHERE kind = 'writeOff'",
    { code: 'cancellationWrong', number: 'WOFF-00001' },
  ],
  [
    `UPDATE documents SET replaces_id = ${doc('GP-00001')} WHERE number = 'GP-00010'`,
    { code: 'cancellationWrong', number: 'GP-00010' },
  ],
  ['UPDATE outstanding SET quantity = 3000', { code: 'outstandingDiffers', number: 'GP-00004' }],
  ['DELETE FROM outstanding', { code: 'outstandingDiffers', number: 'GP-00004' }],
  [
    `INSERT INTO outstanding VALUES (${doc('GP-00001')}, 1, 1000)`,
    { code: 'outstandingDiffers', number: 'GP-00001' },
  ],
  [
    `UPDATE documents SET parent_id = ${doc('GP-00001')} WHERE kind = 'writeOff'`,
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
    "UPDATE documents SET party_name = 'Someone else' WHERE number = 'GP-00003'",
    { code: 'sealBroken', number: 'GP-00003' },
  ],
])('finds: %s', async (sql, expected) => {
  const findings = await audit(await forged(sound, sql));
  expect(findings).toContainEqual(expect.objectContaining(expected));
  for (const finding of findings) expect(describeFinding(finding)).not.toMatch(/\{\{|backup\./);
});

test('writes between its steps cause no finding, and progress rises to the end', async () => {
  const { books } = await openNodeBooks();
  const { bolt, drill } = await keepEveryKind(books);
  let steps = 0;
  const interrupted: Reader = {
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
      must(await books.write(cancelPass, { id: pass.id, reason: 'Test' }));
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

test.each([10_000, 10_001, 20_001])('a fault at movement %d, on the edge of a step, is found', async (id) => {
  const { books, connection, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  const item = await addItem(books, { sku: 'A' });
  await connection.exec(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 20001)
    INSERT INTO movements (item_id, type, delta, balance, created_at) SELECT ${item}, 'receive', 1 + (i = ${id}), i, 0 FROM n;
    UPDATE items SET quantity = 20001`);
  expect(await audit(bytes())).toEqual([{ code: 'balanceBroken', itemId: item, item: 'A' }]);
});
