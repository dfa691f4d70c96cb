import { listItems } from '@/data/items/item-search';

import { pickers } from '../fakes/pickers';
import { launch, press, see } from '../support/app';
import { setUpBusiness } from '../support/books';
import { openDeviceBooks, wipeDevice } from '../support/device';
import { workbook } from './support';

beforeEach(wipeDevice);

test('a workbook picked on a phone is previewed and imported', async () => {
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  pickers.file = {
    name: 'stock.xlsx',
    bytes: workbook({
      Stock: [
        ['Code', 'Item', 'Stock'],
        ['N 1', 'Nut', 7],
      ],
    }),
  };
  await launch();
  await press('Import items');
  await press('Choose file');
  await see('Repaired rows');
  expect((await books.read(listItems, {})).rows).toEqual([]);

  await press('Import 1 item');
  await see('Import finished');
  expect((await books.read(listItems, {})).rows).toMatchObject([{ sku: 'N-1', name: 'Nut', quantity: 7000 }]);
});

test('a column for each godown is one more answer to the question of the quantity', async () => {
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  pickers.file = { name: 'stock.csv', bytes: Buffer.from('SKU,Name,Stock north,Stock south\nB,Bolt,4,9') };
  await launch();
  await press('Import items');
  await press('Choose file');
  await press(/Each of these is a store/);
  await see('New stores');
  await press('Import 1 item');
  await see('Import finished');
  expect((await books.read(listItems, { storeId: 2 })).rows).toMatchObject([
    { quantity: 13_000, inStore: 9000 },
  ]);
});

test('each doubt is a question, answered with one tap', async () => {
  await setUpBusiness(await openDeviceBooks());
  const name = Buffer.from('c2ddcba8', 'hex');
  pickers.file = {
    name: 'stock.csv',
    bytes: Buffer.concat([Buffer.from('SKU,Name,Stock north,Stock south\nB,'), name, Buffer.from(',4,9')]),
  };
  await launch();
  await press('Import items');
  await press('Choose file');
  await see(/can be read in several ways/);
  await press(/螺栓/);
  await see('Which column holds the quantity in stock?');
  await press(/^\W*Stock south/);
  await see('9 pcs');
  await see('螺栓');
});
