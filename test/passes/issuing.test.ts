import { getRecord } from '@/data/records/records';
import { addItems } from '@/data/items/new-items';
import { issuePass } from '@/data/records/passes';
import { undoRecord } from '@/data/records/undo';
import { nextNumber } from '@/data/records/series';
import { enterImportedStock, receiveStock } from '@/data/items/stock';
import type { Books } from '@/data/books/books';
import { ok } from '@/domain/problem';

import { disk } from '../fakes/disk';
import { statements } from '../fakes/statements';
import { openDeviceBooks, wipeDevice } from '../support/device';
import { addItem, issue, must, passValues, setUpBusiness, stockOf } from '../support/books';
import { allRows } from '../support/rows';

let books: Books;
beforeEach(async () => {
  await wipeDevice();
  books = await openDeviceBooks();
  await setUpBusiness(books);
});

async function manyItems(count: number) {
  const unit = { code: 'pcs', wholeOnly: true };
  const blank = { barcode: '', category: '', unit, opening: 50_000, threshold: 0, notes: '' };
  const items = Array.from({ length: count }, (_, n) => ({ ...blank, name: `Item ${n}`, sku: `S${n}` }));
  return must(
    await books.write(async (tx) => {
      const { ids, openings } = await addItems(tx, items);
      must(await enterImportedStock(tx, { openings, figures: [], reason: '' }));
      return ok(ids);
    }, undefined),
  );
}

test('0.3 kg less 0.1 and 0.2 is exactly nothing', async () => {
  const wax = await addItem(books, { sku: 'WAX', unit: 'kg', opening: '0.3' });
  await issue(books, [[wax, '0.1']]);
  await issue(books, [[wax, '0.2']]);
  expect(await stockOf(books, wax)).toBe('0');
});

test('lines of one item are merged, before stock is checked', async () => {
  const bolt = await addItem(books, { sku: 'BLT', name: 'Bolt', opening: '10' });
  const before = await allRows(books);
  expect(
    await books.write(
      issuePass,
      passValues([
        [bolt, 6],
        [bolt, 6],
      ]),
    ),
  ).toMatchObject({
    problems: [{ code: 'overStock', item: 'Bolt', wanted: 12_000 }],
  });
  expect(await allRows(books)).toEqual(before);

  const { id } = await issue(books, [
    [bolt, 6],
    [bolt, 4],
  ]);
  expect((await books.read(getRecord, id))!.lines).toMatchObject([{ quantity: 10_000 }]);
});

test('every failing line is reported', async () => {
  const [a, b, c, d] = (await manyItems(4)) as [number, number, number, number];
  expect(
    await books.write(
      issuePass,
      passValues([
        [a, 51],
        [b, 1],
        [c, 0.5],
        [d, 0],
      ]),
    ),
  ).toMatchObject({
    problems: [
      { code: 'overStock', field: `line-${a}` },
      { code: 'notWhole', field: `line-${c}` },
      { code: 'notAboveZero', field: `line-${d}` },
    ],
  });
});

test('a pass has from 1 to 200 lines, and costs the same statements at either end', async () => {
  const amounts = (await manyItems(201)).map((id) => [id, 1] as const);
  expect(await books.write(issuePass, passValues([]))).toMatchObject({ problems: [{ code: 'noLines' }] });
  expect(await books.write(issuePass, passValues(amounts))).toMatchObject({
    problems: [{ code: 'tooManyLines' }],
  });

  const cost = async (lines: number) => {
    statements.reset();
    await issue(books, amounts.slice(0, lines));
    return statements.count;
  };
  await cost(1);
  const one = await cost(1);
  expect(one).toBeGreaterThan(0);
  expect(await cost(200)).toBe(one);
});

test('two drafts preview one number; pressing the first Issue twice issues it once', async () => {
  await setUpBusiness(books, {}, { nextNumber: '7' });
  const bolt = await addItem(books, { sku: 'BLT', opening: '40' });
  expect(await books.read(nextNumber, 'pass')).toBe('GP-00007');

  const press = (token: string) => books.write(issuePass, passValues([[bolt, 4]]), { token });
  const results = await Promise.all([press('first'), press('first'), press('second')]);
  expect(results.map((result) => must(result).number)).toEqual(['GP-00007', 'GP-00007', 'GP-00008']);
  expect(await stockOf(books, bolt)).toBe('32');
});

test('cancelling twice restores once', async () => {
  const bolt = await addItem(books, { sku: 'BLT', opening: '40' });
  const { id } = await issue(books, [[bolt, 4]]);
  expect(await books.write(undoRecord, { id, reason: ' ' })).toMatchObject({
    problems: [{ field: 'reason' }],
  });
  must(await books.write(undoRecord, { id, reason: 'Wrong truck' }));
  expect(await books.write(undoRecord, { id, reason: 'Again' })).toMatchObject({
    problems: [{ code: 'alreadyCancelled' }],
  });
  expect(await stockOf(books, bolt)).toBe('40');
  expect(
    await books.borrow((db) => db.query("SELECT count(*) FROM movements WHERE effect = 'undo'")),
  ).toEqual([[1]]);
});

test('the cap stops a receipt and never a cancellation', async () => {
  const sand = await addItem(books, { sku: 'SAND', opening: '9999999' });
  const { id } = await issue(books, [[sand, 5]]);
  const receive = (quantity: string) =>
    books.write(receiveStock, { itemId: sand, quantity, reason: 'Delivery' });
  expect(await receive('6')).toMatchObject({ problems: [{ code: 'stockCap' }] });
  must(await receive('5'));
  must(await books.write(undoRecord, { id, reason: 'Not sent' }));
  expect(await stockOf(books, sand)).toBe('10000004');
});

test('a refused reissue leaves the mistaken pass standing', async () => {
  const bolt = await addItem(books, { sku: 'BLT', opening: '10' });
  const first = await issue(books, [[bolt, 8]]);
  const reissue = (quantity: number) =>
    books.write(issuePass, {
      ...passValues([[bolt, quantity]]),
      replaces: { id: first.id, reason: 'Mistake' },
    });

  expect((await reissue(11)).ok).toBe(false);
  expect(await books.read(getRecord, first.id)).toMatchObject({ status: 'issued' });
  const second = must(await reissue(10));
  expect(await books.read(getRecord, first.id)).toMatchObject({ status: 'cancelled', replacedBy: second });
  expect(await books.read(getRecord, second.id)).toMatchObject({ replaces: first });
});

test('a pass keeps the letterhead it was issued under', async () => {
  const { id } = await issue(books, [[await addItem(books, { sku: 'BLT', opening: '1' }), 1]]);
  await setUpBusiness(books, { name: 'New name' }, { nextNumber: '2' });
  expect((await books.read(getRecord, id))!.letterhead!.name).toBe('Northgate Stores');
});

test('a new record does not inherit the lines of one that was lost', async () => {
  const bolt = await addItem(books, { sku: 'BLT', opening: '10' });
  const lost = await issue(books, [[bolt, 1]]);
  await books.borrow((db) =>
    db.exec(
      `PRAGMA foreign_keys = OFF; DROP TRIGGER records_kept; DELETE FROM records WHERE id = ${lost.id}; PRAGMA foreign_keys = ON`,
    ),
  );
  expect((await issue(books, [[bolt, 2]])).id).toBeGreaterThan(lost.id);
});

test('a full disk refuses the pass, and it issues once there is room', async () => {
  const amounts = (await manyItems(200)).map((id) => [id, 1] as const);
  const before = await allRows(books);
  const press = () => books.write(issuePass, passValues(amounts), { token: 'draft' });
  disk.full = true;
  expect(await press()).toMatchObject({ problems: [{ code: 'storageFull' }] });
  disk.full = false;
  expect(await allRows(books)).toEqual(before);
  expect(must(await press()).number).toBe('GP-00001');
});

test('a failure never quotes what was being written', async () => {
  const bolt = await addItem(books, { sku: 'BLT', opening: '1' });
  await books.borrow((db) =>
    db.exec("CREATE TRIGGER t BEFORE INSERT ON records BEGIN SELECT RAISE(ABORT, 'stop'); END"),
  );
  const error = await books
    .write(issuePass, passValues([[bolt, 1]], { partyName: 'Secret' }))
    .catch((e) => e);
  expect(error.message).toContain('stop');
  expect(`${error.message} ${error.stack}`).not.toContain('Secret');
});

test.each([
  "UPDATE records SET party_name = 'x'",
  "UPDATE records SET day = '2020-01-01'",
  "UPDATE records SET seal = 'x'",
  "INSERT INTO movements (record_id, source_id, item_id, day, type, effect, delta, balance) VALUES (1, 1, 2, '', '', '', 1, 50001)",
  'DELETE FROM records',
  'UPDATE lines SET quantity = 1',
  'DELETE FROM lines',
  "INSERT INTO lines (record_id, position, name, sku, unit, quantity, remark) VALUES (2, 2, 'n', 's', 'pcs', 1000, '')",
  'UPDATE movements SET delta = 1',
  'DELETE FROM movements',
  'UPDATE items SET quantity = 1000',
  'DELETE FROM items WHERE id = 1',
  "UPDATE letterheads SET name = 'x'",
  'UPDATE series SET highest = 0',
  'UPDATE series SET next_number = 1',
])('the schema refuses: %s', async (statement) => {
  const [bolt] = (await manyItems(2)) as [number];
  await issue(books, [[bolt, 4]]);
  must(await books.write(undoRecord, { id: (await issue(books, [[bolt, 4]])).id, reason: 'Mistake' }));
  await expect(books.borrow((db) => db.exec(statement))).rejects.toThrow(
    /cannot be|only movements|constraint failed/,
  );
});
