import { listItems } from '@/data/item-search';

import { pickers } from '../fakes/pickers';
import { launch, press, see } from '../support/app';
import { setUpBusiness } from '../support/books';
import { openDeviceStore } from '../support/device';
import { workbook } from './support';

test('a workbook picked on a phone is previewed and imported', async () => {
  const store = await openDeviceStore();
  await setUpBusiness(store);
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
  expect((await store.read(listItems, {})).rows).toEqual([]);

  await press('Import 1 item');
  await see('Import finished');
  expect((await store.read(listItems, {})).rows).toMatchObject([{ sku: 'N-1', name: 'Nut', quantity: 7000 }]);
});
