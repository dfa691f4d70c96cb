import { addStore } from '@/data/stores/stores';

import { addGoods, BOLTS, held, LEVELS, SYRUP } from '../passes/goods';
import { field, freshBooks } from '../passes/steps';
import { launch, press, see, type } from '../support/app';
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
  await press('Review differences');
  await see(/^Stock now 3, after posting 3/);
  await press(/^Level.*after posting/);
  await press('There are no others on the shelf');
  await see('Stock now 3, after posting 2 pcs');
  await post();
  expect(await held(books, id)).toEqual({ L1: 1, L3: 1 });
});
