import { fireEvent, screen } from '@testing-library/react-native';

import { createItem } from '@/data/items/new-items';
import { receiveStock } from '@/data/items/stock';
import { issuePass } from '@/data/records/passes';
import { getRecord } from '@/data/records/records';
import { listSettlements, outstandingOnPass } from '@/data/records/returns';
import { addStore } from '@/data/stores/stores';
import { EMPTY_ITEM } from '@/domain/items/item';

import { pressEach, seeRow, stockBecomes } from '../history/calendar';
import { field, freshBooks } from '../passes/steps';
import { LOAN, paper } from '../stock/depot';
import { launch, press, see, type } from '../support/app';
import { must, stockOf } from '../support/books';
import { scanInto } from '../support/keys';

async function store() {
  const books = await freshBooks();
  const run = async (command, input): Promise<any> => must(await books.write(command, input));
  let passId = 0;
  return {
    books,
    run,
    async add(name: string, values = {}, lots?: object[]) {
      const itemId = await run(createItem, { ...EMPTY_ITEM, name, sku: name.toUpperCase(), ...values });
      if (lots) await run(receiveStock, { itemId, quantity: '', lots, reason: '' });
      return itemId;
    },
    async lend(lines) {
      passId = (await run(issuePass, paper(lines, LOAN))).id;
      await launch();
      await pressEach('History', /^GP-00001/, 'Record return');
    },
    /** Such as "Paint 7 A B". */
    out: async () =>
      (await books.read(outstandingOnPass, passId)).map(({ name, quantity, lots = [] }) =>
        [name, quantity / 1000, ...lots.map(({ code }) => code)].join(' '),
      ),
    receipt: async () => (await books.read(getRecord, (await books.read(listSettlements, passId))[0]!.id))!,
  };
}

async function save(number = 'RET-00001') {
  await press('Save return');
  await see(`${number} recorded`);
}

test('480 kg of bar comes back as 120 shafts and 18 kg of scrap on one receipt, which can be undone', async () => {
  const { books, add, lend, out } = await store();
  const bar = await add('Bar', { unit: 'kg', opening: '500' });
  const [shaft, scrap] = [await add('Shaft', { tracking: 'batch' }), await add('Scrap', { unit: 'kg' })];
  await lend([{ itemId: bar, quantity: '500' }]);
  await pressEach('Came back as another item', 'Done');
  await see('Fill this in.');
  await type('Bar used up', '480');
  await see(/^Add what/);
  for (const [name, quantity] of [
    ['Shaft', '120'],
    ['Scrap', '18'],
  ] as const) {
    await type('Search or scan items', name);
    await press(new RegExp(`^Add: ${name}`));
    await type(`Quantity of ${name}`, quantity);
  }
  await see('Enter the batch for 120 pcs.');
  await type('Batch', 'H-9');
  await press('Done');
  await see(/^480 kg came back as:/);

  await type('Quantity of Bar', '21');
  await press('Save return');
  await see(/^More than is out/);
  await press('Everything');
  expect((await field('Quantity of Bar')).props.value).toBe('20');
  expect(screen.queryByText(/^More than is out/)).toBeNull();
  await press('Clear all');
  await save();
  expect(await out()).toEqual(['Bar 20']);
  expect(await Promise.all([bar, shaft, scrap].map((id) => stockOf(books, id)))).toEqual(['0', '120', '18']);

  await pressEach('Record return', 'Came back as another item');
  await seeRow(/^Add: Shaft/);
  await pressEach('Close', 'Back', /^RET-00001/, 'More', /^Undo/);
  await type('Reason', 'Wrong pass');
  await press(/^Undo/);
  await stockBecomes(books, shaft, '0');
  expect([await stockOf(books, scrap), ...(await out())]).toEqual(['0', 'Bar 500']);
});

test('serial numbers come back by a tap, a scan or typing, and one that is not out is refused', async () => {
  const { add, lend, out } = await store();
  const itemId = await add('Level', { tracking: 'serial' }, [{ code: 'LEVEL-001', through: 'LEVEL-006' }]);
  await lend([{ itemId, lots: [{ code: 'LEVEL-001', through: 'LEVEL-005' }] }]);
  const box = () => field('Type or scan a serial number');
  await press('LEVEL-002');
  for (const code of ['LEVEL-003', 'LEVEL-003', 'LEVEL-006']) await scanInto(await box(), code);
  await see('LEVEL-006 is not out on this pass.');
  await type('Type or scan a serial number', 'level-004');
  await fireEvent(await box(), 'submitEditing');
  await save();
  expect(await out()).toEqual(['Level 2 LEVEL-001 LEVEL-005']);

  await pressEach('Write off', 'Everything', 'LEVEL-001');
  await type('Reason', 'Dropped');
  await press('Write off');
  await see('WOFF-00001 recorded');
  expect(await out()).toEqual(['Level 1 LEVEL-001']);
});

test('packs, batches and goods that are not stock come back into another store', async () => {
  const { add, run, lend, out, receipt } = await store();
  const screws = await add('Screw', {
    opening: '500',
    packs: [{ name: 'box', size: '100', barcodes: ['8901234567890'] }],
  });
  const paint = await add('Paint', { tracking: 'batch' }, [
    { code: 'A', quantity: '5' },
    { code: 'B', quantity: '25' },
  ]);
  await run(addStore, { name: 'Yard', firstName: 'Main' });
  const free = { description: 'Lathe motor', unit: { code: 'pcs', wholeOnly: true } };
  await lend([
    { itemId: screws, quantity: '300' },
    { itemId: paint, quantity: '30' },
    { itemId: -1, quantity: '1', free },
  ]);

  await type('Quantity of Screw, in box', '1');
  await type('Quantity of Screw', '30');
  for (let scans = 0; scans < 2; scans++) await scanInto(await field('Note'), '8901234567890');
  await see(/^More than is out/);
  await type('Quantity of A', '0');
  await type('Quantity of B', '26');
  await type('Quantity of Lathe motor', '1');
  await pressEach('Into store: Yard', 'Save return');
  await see('There is only 25 pcs of B.');
  await type('Quantity of B', '25');
  await save();

  expect(await out()).toEqual(['Screw 70', 'Paint 5 A']);
  expect(await receipt()).toMatchObject({
    storeName: 'Yard',
    remarks: '',
    lines: [{ quantity: 230_000, packQuantity: 2000 }, { lots: [{ code: 'B' }] }, { itemId: null }],
  });
});
