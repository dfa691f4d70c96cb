import { act, fireEvent, screen } from '@testing-library/react-native';

import { findCount } from '@/data/counts/count-lines';
import { receiveStock } from '@/data/items/stock';
import { addStore } from '@/data/stores/stores';

import { pickers } from '../fakes/pickers';
import { addGoods, BOLTS, held, LEVELS, SYRUP } from '../passes/goods';
import { eventually, field, freshBooks } from '../passes/steps';
import { launch, PATIENCE, press, see, type } from '../support/app';
import { must, stockOf } from '../support/books';
import { scanInto } from '../support/keys';

const scan = async (code: string) => scanInto(await field('Search or scan an item'), code);

async function counting(item: object, store?: string) {
  const books = await freshBooks();
  const id = await addGoods(books, item);
  if (store) must(await books.write(addStore, { name: store, firstName: 'Main' }));
  await launch();
  await press('Stock counts');
  await press('New count');
  if (store) await press(`Store: ${store}`);
  await press('Start count');
  return { books, id };
}

async function post() {
  await press('Post count');
  await press('Post');
  await see('CNT-00001');
}

test('a second store is counted in packs, scanned and typed', async () => {
  const { books, id } = await counting(BOLTS, 'Yard');
  await see('Count: Yard');
  for (const code of ['BOX-1', 'BLT-1']) await scan(code);
  await see('Last scan: Bolt, now 101 pcs');
  await press('Type its quantity');
  await type('Counted quantity, in box', '2');
  await type('Counted quantity', '30');
  await press('Save');
  await see('230 pcs');
  await press('Review differences');
  await see('Stock now 0, after posting 230 pcs');
  await post();
  expect(await stockOf(books, id)).toBe('480');
});

test('batches are counted one by one, with one that the books did not know', async () => {
  const { books, id } = await counting(SYRUP);
  await scan(']d2010501234567890010B');
  await see('Last scan: Syrup · B, now 1 pcs');
  await scan('5012345678900');
  await see(/^Say which batch/);
  await press('Type its quantity');
  await type('A', '38');
  await press('Another batch');
  await type('Batch', 'D');
  await press('Save');
  await see('Fill this in.');
  await type('Quantity of Batch', '6');
  await press('Save');
  await see('Batches or numbers left: 1');
  await press('Review differences');
  await post();
  expect(await held(books, id)).toEqual({ A: 38, B: 1, C: 10, D: 6 });
});

test('a serial number counts once, and Review shows the one that was not seen', async () => {
  const { books, id } = await counting(LEVELS);
  for (const code of ['L1', 'L3', 'L3']) await scan(code);
  await see('Level · L3 has been counted already.');
  await see('0 of 1 counted');
  await press('Review differences');
  await see(/^Stock now 3, after posting 3/);
  await press(/^Level.*after posting/);
  await press('There are no others on the shelf');
  await see('Stock now 3, after posting 2 pcs');
  await post();
  expect(await held(books, id)).toEqual({ L1: 1, L3: 1 });
});

test('an item added from a count is counted in the batches that its scans named', async () => {
  const { books, id } = await counting(SYRUP);
  for (const batch of ['X', 'Y', 'X']) await scan(`]d2010003600029145210${batch}`);
  await eventually(async () => expect((await books.read(findCount, 1))?.unknown).toContain('"scans":3'));
  await press('Add this item');
  await type('Name', 'Tissues');
  await press('Save');
  await see('3 pcs');
  await see('1 of 2 counted');
  await press('Review differences');
  await post();
  expect(await held(books, id + 1)).toEqual({ X: 2, Y: 1 });
});

test('a serial number of two items is counted for the one that is chosen', async () => {
  const { books } = await counting(LEVELS);
  await act(() => addGoods(books, { ...LEVELS, name: 'Ladder', sku: 'LAD' }));
  await scan('L2');
  await see('Which item is number L2?');
  await press('Choose');
  await press(/^Ladder,? ?LAD$/);
  await see('Last scan: Ladder · L2, now 1 pcs');
});

test('book 67; count 60; an import sets 60: the line is counted again, and 60 stay', async () => {
  const { books, id } = await counting({ name: 'Nut', sku: 'NUT', opening: '67' });
  async function count60(row: RegExp) {
    await press(row);
    await type('Counted quantity', '60');
    await press('Save');
    await see('60 pcs');
  }
  await count60(/^Nut.*Not counted/);
  pickers.file = { name: 'stock.csv', bytes: Buffer.from('SKU,Name,Quantity\nNUT,Nut,60') };
  for (const name of ['Back', 'Back', 'More', /Import items/, 'Choose file']) await press(name);
  await fireEvent(await screen.findByRole('switch', { name: /^Set stock/ }, PATIENCE), 'valueChange', true);
  for (const name of ['Import 1 item', 'Go to Inventory', 'Stock counts', /^All items/]) await press(name);
  await count60(/^Nut.*Count again/);
  await press('Review differences');
  await post();
  expect(await stockOf(books, id)).toBe('60');
});

test('10 with no batch, counted as 10 of a batch, are never 20', async () => {
  const { books, id } = await counting({ name: 'Glue', opening: '10', tracking: 'batch' });
  for (const name of [/^Glue.*Not counted/, 'Another batch']) await press(name);
  await type('Batch', 'X');
  await type('Quantity of Batch', '10');
  for (const name of ['Save', 'Review differences']) await press(name);
  await see(/nothing counts twice: Glue/);
  expect(screen.getByRole('button', { name: 'Post count' })).toBeDisabled();
  for (const name of [/^Glue.*after posting/, 'There are no others on the shelf']) await press(name);
  await post();
  expect(await held(books, id)).toEqual({ X: 10 });
});

test('a serial number that is found, and then received, does not stop the rest of the count', async () => {
  const { books, id } = await counting(LEVELS);
  for (const name of [/^Level.*Not counted/, 'Missing: L2', 'Another serial number']) await press(name);
  await type('Serial number', 'X');
  await press('Save');
  await see('1 pcs');
  await act(() =>
    books.write(receiveStock, { itemId: id, quantity: '1', reason: '', lots: [{ code: 'X' }] }),
  );
  await scan('L1');
  await see(/^Last scan/);
  await press('Review differences');
  await see(/^Items to count again: 1/);
  await post();
  expect(await held(books, id)).toEqual({ L1: 1, L3: 1, X: 1 });
});
