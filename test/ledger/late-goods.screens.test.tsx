import { screen } from '@testing-library/react-native';

import { auditBooks } from '@/data/audit/audit';
import type { Books } from '@/data/books/books';
import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { receiveStock } from '@/data/items/stock';
import { getStockItems } from '@/data/records/ledger';
import { addStore, getStoreChoice } from '@/data/stores/stores';

import { booksOpenedOn, chooseOneDay, pressEach, seeRow, setDate } from '../history/calendar';
import { addGoods, BOLTS, LEVELS } from '../passes/goods';
import { addLine, eventually, scan } from '../passes/steps';
import { chooseDay, launch, press, see, type } from '../support/app';
import { must } from '../support/books';

/**
 * On 1 January Main has 250 bolts, levels L1 to L3, and syrup: 40 of A and 25 of B, which expires sooner. On the 5th it
 * receives 8 of N, which expires soonest, and a count there finds 3 of B and 20 bolts. Today is the 6th.
 */
async function twoStores() {
  const books = await booksOpenedOn('2027-01-01');
  const openingLots = [
    { code: 'A', quantity: '40', expiresOn: '2027-06-01' },
    { code: 'B', quantity: '25', expiresOn: '2027-03-01' },
  ];
  const syrup = await addGoods(books, { name: 'Syrup', tracking: 'batch', openingLots });
  const [bolt, level] = [await addGoods(books, BOLTS), await addGoods(books, LEVELS)];
  must(await books.write(addStore, { name: 'Yard', firstName: 'Main' }));
  const storeId = (await books.read(getStoreChoice)).stores.find(({ name }) => name === 'Main')!.id;
  setDate('2027-01-05');
  const lots = [{ code: 'N', expiresOn: '2027-02-01' }];
  must(await books.write(receiveStock, { itemId: syrup, storeId, quantity: '8', lots, reason: '' }));
  const countId = must(await books.write(startCount, { categoryId: null, hideBook: false, storeId }));
  must(await books.write(enterCount, { countId, itemId: syrup, lot: { code: 'B' }, counted: '3' }));
  must(await books.write(enterCount, { countId, itemId: bolt, counted: '20' }));
  must(await books.write(postCount, { countId, note: '' }));
  setDate('2027-01-06');
  await launch();
  return { books, ids: [syrup, bolt, level] };
}

async function shelves(books: Books, ids: number[]) {
  const items = [...(await books.read(getStockItems, ids)).values()];
  return Object.fromEntries(
    items.flatMap(({ name, holdings = [] }) =>
      holdings
        .filter(({ quantity }) => quantity > 0)
        .map(({ store, code, quantity }) => [`${store} ${code || name}`, quantity / 1000]),
    ),
  );
}

async function leftOn(day: string) {
  await press(/^More details/);
  await chooseDay('Date the goods left', day);
  await press('Next');
}

async function issueAndLeave() {
  await press('Issue');
  await eventually(() => screen.getByRole('button', { name: 'Print' }));
  await press('Back');
}

async function latePass(store: string, day: string) {
  await press('New gate pass');
  await type('Receiver name', 'North depot');
  await pressEach('By hand', `Store: ${store}`);
  await leftOn(day);
}

test('a late transfer and a late pass carry packs, batches and serial numbers past a count', async () => {
  const { books, ids } = await twoStores();
  await pressEach(/^Transfer/, 'To store: Yard');
  await leftOn('2027-01-03');
  await addLine('Bolt', '30');
  await type('Quantity of Bolt, in box', '2');
  await addLine('Syrup', '30');
  await see('B: 25 pcs · A: 5 pcs');
  await scan('L2');
  await see(/L2/);
  await press('Next');
  await see(/^Today’s stock stays as it is for/);
  await issueAndLeave();
  const main = { 'Main Bolt': 20, 'Main A': 35, 'Main B': 3, 'Main N': 8, 'Main L1': 1, 'Main L3': 1 };
  expect(await shelves(books, ids)).toEqual({
    ...main,
    'Yard Bolt': 230,
    'Yard A': 5,
    'Yard B': 25,
    'Yard L2': 1,
  });

  await latePass('Yard', '2027-01-04');
  await scan('BOX-1');
  await addLine('Syrup', '27');
  await addLine('Level', '1');
  await press('Next');
  await issueAndLeave();
  expect(await shelves(books, ids)).toEqual({ ...main, 'Yard Bolt': 130, 'Yard A': 3 });

  await pressEach('Reports', /Stock summary/);
  await seeRow(/Bolt.*In ?250 ?Out ?100 ?Adjusted ?0 ?Closing ?150/s);
  await seeRow(/Syrup.*In ?73 ?Out ?27 ?Adjusted ?\+?3 ?Closing ?49/s);
  await chooseOneDay('2027-01-04');
  await seeRow(/Syrup.*Opening ?65.*Closing ?38/s);
  expect(await books.read(auditBooks)).toEqual([]);
}, 120_000);

test('a late pass cannot take goods from a store that they had not reached', async () => {
  const { books, ids } = await twoStores();
  await pressEach(/^Transfer/, 'To store: Yard');
  await leftOn('2027-01-04');
  await addLine('Bolt', '230');
  await press('Next');
  await issueAndLeave();
  await latePass('Yard', '2027-01-03');
  await scan('BOX-1');
  await see(/ 0 pcs available/);
  await pressEach('Next', 'Issue');
  await see(/Bolt \(Yard\).*Jan 3, 2027|Jan 3, 2027.*Bolt \(Yard\)/);
  expect(await shelves(books, ids)).toMatchObject({ 'Main Bolt': 20, 'Yard Bolt': 230 });
});

test('a late inward note adds what the count did not see, and leaves what it did', async () => {
  const { books, ids } = await twoStores();
  await press('Goods inward');
  await type('Supplier name', 'Acme');
  await pressEach('Store: Main', /^More details/);
  await chooseDay('Date the goods [a-z ]+', '2027-01-02');
  await press('Next');
  await scan('BOX-1');
  await addLine('Level', '1');
  await type('Serial number', 'M1');
  await addLine('Syrup', '6');
  await type('Batch', 'D');
  await pressEach('Next', 'Record');
  await eventually(() => screen.getByRole('button', { name: 'Print' }));
  expect(await shelves(books, ids)).toMatchObject({
    'Main Bolt': 20,
    'Main M1': 1,
    'Main D': 6,
    'Main B': 3,
  });
  expect(await books.read(auditBooks)).toEqual([]);
});
