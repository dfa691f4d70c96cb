import { undoRecord } from '@/data/records/undo';
import { adjustStock, receiveStock } from '@/data/items/stock';
import { listMovements } from '@/data/reports/item-ledger';

import { addItem, issue, must, stockOf } from '../support/books';
import { openBooks } from './books';

test('receiving 1.005 kg gives 1.005, once however often it is sent', async () => {
  const { books } = await openBooks();
  const itemId = await addItem(books, { sku: 'A', unit: 'kg' });
  const send = () => books.write(receiveStock, { itemId, quantity: '1.005', reason: '' }, { token: 'one' });
  (await Promise.all([send(), send()])).forEach(must);
  expect(await stockOf(books, itemId)).toBe('1.005');
});

test('a quantity is read with the device’s decimal mark', async () => {
  const { books, refusal } = await openBooks({ decimalMark: () => ',' });
  const itemId = await addItem(books, { sku: 'A', unit: 'kg' });
  must(await books.write(receiveStock, { itemId, quantity: '1,500', reason: '' }));
  expect(await stockOf(books, itemId)).toBe('1.5');
  expect(await refusal(receiveStock, { itemId, quantity: '1.500', reason: '' })).toEqual([
    'quantity:ambiguousNumber',
  ]);
});

test.each([
  ['add', '4', '14'],
  ['remove', '10', '0'],
  ['set', '25', '25'],
  ['set', '0', '0'],
] as const)('with 10 in stock, %s %s leaves %s', async (mode, quantity, left) => {
  const { books } = await openBooks();
  const itemId = await addItem(books, { sku: 'A', opening: '10' });
  must(await books.write(adjustStock, { itemId, mode, quantity, reason: ' Count ' }));
  expect(await stockOf(books, itemId)).toBe(left);
  const [latest] = (await books.read(listMovements, { itemId })).rows;
  expect(latest).toMatchObject({ type: 'adjust', reason: 'Count', balance: Number(left) * 1000 });
});

test.each([
  ['remove', '11', 'Lost', ['quantity:overStock']],
  ['remove', '0', 'Lost', ['quantity:notAboveZero']],
  ['add', '0.5', 'Count', ['quantity:notWhole']],
  ['add', '1e3', 'Count', ['quantity:notANumber']],
  ['add', '9999990', 'Count', ['quantity:stockCap']],
  ['set', '10', 'Count', ['quantity:stockUnchanged']],
  ['set', '-1', 'x'.repeat(201), ['quantity:negative', 'reason:tooLong']],
  ['set', '', '', ['quantity:required', 'reason:required']],
] as const)('with 10 in stock, %s "%s" is refused at its field', async (mode, quantity, reason, expected) => {
  const { books, refusal } = await openBooks();
  const itemId = await addItem(books, { sku: 'A', opening: '10' });
  expect(await refusal(adjustStock, { itemId, mode, quantity, reason })).toEqual(expected);
});

test('the cap stops a receipt, but neither a cancellation nor a removal after it', async () => {
  const { books, refusal } = await openBooks();
  const itemId = await addItem(books, { sku: 'A', opening: '9999999' });
  const pass = await issue(books, [[itemId, 5]]);
  expect(await refusal(receiveStock, { itemId, quantity: '6', reason: '' })).toEqual(['quantity:stockCap']);
  must(await books.write(receiveStock, { itemId, quantity: '5', reason: '' }));
  must(await books.write(undoRecord, { id: pass.id, reason: 'Mistake' }));
  must(await books.write(adjustStock, { itemId, mode: 'remove', quantity: '1', reason: 'Lost' }));
  expect(await stockOf(books, itemId)).toBe('10000003');
});

test('the log follows the order of entry when the clock runs backwards, and names each record', async () => {
  let clock = Date.UTC(2026, 5, 1);
  const { books } = await openBooks({ now: () => (clock -= 60_000) });
  const itemId = await addItem(books, { sku: 'A', opening: '10' });
  await addItem(books, { sku: 'B', opening: '1' });
  const pass = await issue(books, [[itemId, 4]]);
  must(await books.write(receiveStock, { itemId, quantity: '2', reason: 'Bill 17' }));

  const first = await books.read(listMovements, { itemId, size: 2 });
  const second = await books.read(listMovements, { itemId, size: 2, after: first.next! });
  expect([...first.rows, ...second.rows]).toMatchObject([
    { type: 'receive', delta: 2000, balance: 8000, reason: 'Bill 17', number: '' },
    {
      type: 'issue',
      delta: -4000,
      balance: 6000,
      recordId: pass.id,
      number: pass.number,
      partyName: 'Site office',
    },
    { type: 'opening', delta: 10_000, balance: 10_000 },
  ]);
  expect(second.next).toBeNull();
});
