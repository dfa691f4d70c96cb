import { addStore } from '../../src/data/stores/stores';
import { addGoods } from '../../test/passes/goods';
import { expectTopDown } from '../support/steps';
import { expect, test } from '../support/test';
import { storekeeper } from './storekeeper';

// The figures, worked out apart from the app. A carton holds 24.
//
//   March  What                     Main B-101  Main B-202  Yard B-101
//       1  10 cartons in                   240
//       2  5 cartons in                    240         120
//       3  4 cartons to Yard               144         120          96
//       5  Apollo, 2 cartons and 6          90         120          96
//       8  Bharat, 3 cartons, Yard          90         120          24
//      10  City, 5 cartons                   0          90          24
//      12  Deccan, 1 carton                  0          66          24

test('a distributor with cartons and two godowns finds everyone who was sent one batch', async ({
  app,
  page,
}) => {
  test.slow();
  const { press, type, see, button, onMarch, startPass, finish, exported } = await storekeeper(
    app,
    async (books) => {
      await addGoods(books, {
        name: 'Syrup',
        tracking: 'batch',
        packs: [{ name: 'carton', size: '24', barcodes: [] }],
      });
      await books.write(addStore, { name: 'Yard', firstName: 'Main' });
    },
  );
  async function addCartons(cartons: string, loose = '') {
    await press('Next', /^Add Syrup,/);
    await type('Quantity of Syrup, in carton', cartons);
    if (loose) await type('Quantity of Syrup', loose);
  }
  async function receive(cartons: string, batch: string, expiry: string) {
    await press('Goods inward');
    await type('Supplier name', 'Acme Pharma');
    await addCartons(cartons);
    await type('Batch', batch);
    await type('Expiry date', expiry);
    await finish('Record');
  }

  await receive('10', 'B-101', '2027-05-31');
  await onMarch(2);
  await receive('5', 'B-202', '2027-12-31');
  await onMarch(3);
  await press(/^Transfer/, 'To store: Yard');
  await addCartons('4');
  await finish();
  await see('Main to Yard');
  for (const [day, receiver, store, cartons, loose] of [
    [5, 'Apollo', 'Main', '2', '6'],
    [8, 'Bharat', 'Yard', '3', ''],
    [10, 'City', 'Main', '5', ''],
    [12, 'Deccan', 'Main', '1', ''],
  ] as const) {
    await onMarch(day);
    await startPass(receiver);
    await press(`Store: ${store}`);
    await addCartons(cartons, loose);
    await finish();
  }

  await onMarch(14);
  await press('History');
  await type('Search history', 'b101');
  await expectTopDown(page.getByRole('button', { name: /^GP-/ }), [/City/, /Bharat/, /Apollo/]);
  await press(/^GP-00003/);
  await press(/^B-101 · 90 pcs/);
  await see('24 pcs');
  for (const row of [/^Apollo.*−54/, /^Bharat.*−72/, /^City.*−90/]) await expect(button(row)).toBeVisible();
  await expect(button(/^Deccan/)).toBeHidden();

  await press('Back', 'Back', 'Reports', /Stock summary/);
  expect(await exported('Export CSV', 'Item', 'In', 'Out', 'Closing')).toEqual(['Syrup 360 270 90']);
  await press(/^Store to show/, 'Main');
  expect(await exported('Export CSV', 'Item', 'In', 'Out', 'Transfers', 'Closing')).toEqual([
    'Syrup 360 198 -96 66',
  ]);
  await press(/^Syrup/, 'All parties', 'City');
  await see('Balance 90');
  const ledger = await app.download(() => press('Export', 'Export CSV'));
  expect(ledger.name).toBe('Item ledger 2027-03-01 2027-03-14 Main SYR-001 City.csv');

  await press('Back', 'Back', /Stock by expiry/);
  expect(await exported('Export CSV', 'Batch or serial', 'Store', 'Days left', 'Quantity')).toEqual([
    'B-101 Yard 78 24',
    'B-202 Main 292 66',
  ]);
});
