import { screen } from '@testing-library/react-native';

import { getStockItems } from '@/data/records/ledger';
import { setChallans } from '@/data/settings/challans';
import { addStore } from '@/data/stores/stores';
import { NO_DUE_DATE } from '@/domain/records/record';
import { totalValue } from '@/domain/records/values';

import { dialogs } from '../fakes/dialogs';
import { launch, openDeviceBooks, press, see, type, wipeDevice } from '../support/app';
import { issue, must, setUpBusiness, stockOf } from '../support/books';
import { keyIn } from '../support/keys';
import { addGoods, BOLTS, held, inDays, LEVELS, SYRUP } from './goods';
import { latestRecord } from './latest-record';
import {
  addLine,
  draftsIn,
  eventually,
  field,
  freshBooks,
  resume,
  scan,
  seedDraft,
  startPass,
} from './steps';

/** Goes through Review, and gives the record. */
async function finish(books, button = 'Issue') {
  await press('Next');
  await press(button);
  await eventually(() => screen.getByRole('button', { name: 'Print' }));
  return (await books.read(latestRecord))!;
}

async function passWith(item) {
  const books = await freshBooks();
  const id = await addGoods(books, item);
  await launch();
  await startPass();
  return { books, id };
}

test('2 box and 30 pcs are one line of 230 pcs', async () => {
  const { books, id } = await passWith(BOLTS);
  await addLine('Bolt', '30');
  await type('Quantity of Bolt, in box', '0.125');
  await see('That is 12.5 pcs, and pcs cannot be split.');
  await type('Quantity of Bolt, in box', '2');
  await see(/230 pcs in all/);
  expect((await finish(books)).lines).toMatchObject([
    { quantity: 230_000, packName: 'box', packQuantity: 2000 },
  ]);
  expect(await stockOf(books, id)).toBe('20');
});

test('the box’s barcode twice and the piece’s once are 201 pcs', async () => {
  await passWith(BOLTS);
  for (const code of ['BOX-1', 'BOX-1', 'BLT-1']) await scan(code);
  await see(/201 pcs in all/);
  await press('Next');
  await see('2 box + 1 pcs');
});

test('the earliest expiry goes first with no tap, and an expired batch only once it is chosen and confirmed', async () => {
  const { books, id } = await passWith(SYRUP);
  await addLine('Syrup', '30');
  await see('B: 25 pcs · A: 5 pcs');
  await type('Quantity of Syrup', '70');
  await see(/^Only 65 pcs of Syrup can go/);
  await press('Choose batches: Syrup');
  await press('Choose: C');
  await press('Use it anyway');
  await type('Quantity of C', '5');
  await press('Done');
  await finish(books);
  expect(await held(books, id)).toEqual({ C: 5 });
});

test('a GS1 code chooses its batch, and an expired one asks first', async () => {
  const { books, id } = await passWith(SYRUP);
  await scan(']d2010501234567890010A');
  await scan(']d2010501234567890010C');
  await see(/^C expired on/);
  await press('Use it anyway');
  await finish(books);
  expect(await held(books, id)).toEqual({ A: 39, B: 25, C: 9 });
});

test('a serial number finds its item and counts once, and one that is lent cannot go', async () => {
  const books = await freshBooks();
  const id = await addGoods(books, LEVELS);
  await issue(books, [[id, 1]], { dueOn: NO_DUE_DATE });
  await launch();
  await startPass();
  for (const code of ['L3', 'L3', 'L1']) await scan(code);
  await see(/^Serial number L1 is out on GP-00001/);
  await press('Choose numbers: Level');
  await press('Remove L1');
  await press('Done');
  await type('Quantity of Level', '1');
  await finish(books);
  expect(await held(books, id)).toEqual({ L2: 1 });
});

test('an inward note takes batches from GS1 codes, and serial numbers as a run, typed and scanned', async () => {
  const books = await freshBooks();
  const [syrup, level] = [await addGoods(books, SYRUP), await addGoods(books, LEVELS)];
  await launch();
  await press('Goods inward');
  await type('Supplier name', 'Acme');
  await press('Next');
  await addLine('Level', '2');
  await press('Next');
  await see('Serial numbers are missing for 2 pcs.');
  await type('Serial number', 'L3');
  await see('Serial number L3 is already in stock.');
  await type('Serial number', 'M1');
  await type('Up to (for a run)', 'M1000000');
  await see(/^One line holds up to/);
  await type('Up to (for a run)', 'M2');
  await press('Another serial number');
  const batch = `]d2010501234567890017${inDays(200).replaceAll('-', '').slice(2)}10D`;
  for (const keys of ['SN-77', 'SN-77', batch, batch]) await keyIn(await field('Serial number'), { keys });
  await eventually(async () => expect(await field('Quantity of Syrup')).toHaveDisplayValue('2'));
  await type('Quantity of Syrup', '24');
  const { lines } = await finish(books, 'Record');
  expect(lines[1].lots).toMatchObject([{ code: 'D', expiresOn: inDays(200) }]);
  expect(await held(books, syrup)).toMatchObject({ D: 24 });
  expect(await held(books, level)).toEqual({ L1: 1, L2: 1, L3: 1, M1: 1, M2: 1, 'SN-77': 1 });
});

test('Main 100; transfer 30 to Yard; 40 from Yard is refused', async () => {
  const books = await freshBooks();
  const id = await addGoods(books, { name: 'Cement', opening: '100', shelf: 'R4' });
  must(await books.write(addStore, { name: 'Yard', firstName: 'Main' }));
  await launch();
  await press(/^Transfer/);
  await press('To store: Main');
  await press('Next');
  await see(/^The goods are in this store already/);
  await press('To store: Yard');
  await press('Next');
  await see(/Shelf R4/);
  await addLine('Cement', '30');
  await press('Back');
  await field('Vehicle number');
  await press('Back');
  await resume('New transfer');
  await press('Next');
  await field('Quantity of Cement');
  expect(await finish(books)).toMatchObject({ kind: 'transfer', storeName: 'Main', toStoreName: 'Yard' });

  await press('Back');
  await press('New gate pass');
  await type('Receiver name', 'North depot');
  for (const name of ['By hand', 'Store: Yard', 'Next', /^Add Cement,.* 30 pcs/]) await press(name);
  await see('Yard · 1 line · North depot');
  await type('Quantity of Cement', '40');
  await see('Not enough Cement: 30 pcs in Yard, 70 in Main, 40 needed.');
  expect((await books.read(getStockItems, [id])).get(id)?.quantity).toBe(100_000);
});

test('goods that are not stock go on a pass with a purpose and weights', async () => {
  const { books, id } = await passWith(BOLTS);
  await press('Back');
  await press('Add: Purpose');
  await type('Purpose', 'Repair');
  await press(/^More details/);
  for (const [label, kg] of [
    ['Gross weight', '5200'],
    ['Tare weight', '6000'],
  ]) {
    await press(`Add: ${label}`);
    await type(label!, kg!);
  }
  await press('Next');
  await see(/^The tare weight cannot be more/);
  await type('Tare weight', '4000');
  await see('Net weight: 1,200 kg');
  await press('Next');
  await type('Search or scan items', 'Lathe motor');
  await press('Add without stock');
  await type('Quantity of Lathe motor', '1');
  expect(await finish(books)).toMatchObject({
    purpose: 'Repair',
    tareWeight: 4_000_000,
    lines: [{ itemId: null, name: 'Lathe motor', quantity: 1000, unit: 'pcs' }],
  });
  expect(await stockOf(books, id)).toBe('250');
});

test.each([
  ['27AAPFU0939F1ZV', { cgst: 69_74, sgst: 69_74 }],
  ['29AAGCB7383J1Z4', { cgst: 0, tax: 139_48 }],
])('a challan to %s for 12.5 kg at 61.99 and 18%%', async (taxId, tax) => {
  await wipeDevice();
  const books = await openDeviceBooks();
  await setUpBusiness(books, { taxId: '27AAPFU0939F1ZV' });
  must(await books.write(setChallans, true));
  await addGoods(books, {
    name: 'Bar',
    unit: 'kg',
    opening: '500',
    rate: '60',
    taxRate: '18',
    taxCode: '7214',
  });
  await launch();
  await startPass();
  await addLine('Bar', '12.5');
  expect(await field('Rate: Bar')).toHaveDisplayValue('60');
  await type('Rate: Bar', '61.99');
  await press('Back');
  await press('Add: Tax ID');
  await type('Tax ID', taxId);
  await press('Next');
  await field('Rate: Bar');
  await press('Next');
  for (const text of ['774.88', tax.cgst ? '69.74' : '139.48', '₹914.36']) await see(text);
  await press('Back');
  await field('Rate: Bar');
  const { lines, taxLayout } = await finish(books);
  expect(totalValue(lines, taxLayout)).toMatchObject({ taxable: 774_88, total: 914_36, ...tax });
});

test('the box becomes 50 pcs: cancelling a pass of 2 box and 30 pcs brings 230 back, and it prints as before', async () => {
  const { books, id } = await passWith(BOLTS);
  await addLine('Bolt', '30');
  await type('Quantity of Bolt, in box', '2');
  await finish(books);
  for (const name of ['Back', /^Bolt/, 'Edit']) await press(name);
  await type('Pack size', '50');
  await press('Save');
  await press(/^Bolt/);
  await see('1 box = 50 pcs');
  for (const name of ['Back', 'History', /GP-00001/, 'Cancel pass']) await press(name);
  await type('Reason', 'Mistake');
  await press('Cancel pass');
  await eventually(async () => expect(await stockOf(books, id)).toBe('250'));
  await press('Print');
  await eventually(() => expect(dialogs.printed.at(-1)?.html).toMatch(/2\sbox.*30\spcs/));
});

test('a run of serial numbers goes out, though Enter was never pressed', async () => {
  const { books, id } = await passWith(LEVELS);
  await addLine('Level', '1');
  await press('Choose numbers: Level');
  await see('Picked for you');
  await type('Serial number', 'L2');
  await type('Up to (for a run)', '4');
  await see(/^L4 /);
  await type('Up to (for a run)', '3');
  await press('Done');
  await finish(books);
  expect(await held(books, id)).toEqual({ L1: 1 });
});

test('a number that two items have goes to the line that lacks one, and otherwise asks', async () => {
  const books = await freshBooks();
  const level = await addGoods(books, LEVELS);
  const ladder = await addGoods(books, { ...LEVELS, name: 'Ladder', sku: 'LAD' });
  await launch();
  await startPass();
  for (const code of ['LVL', 'L2', 'L3']) await scan(code);
  await see('Which item is number L3?');
  await press('Choose');
  await press(/^Ladder/);
  await field('Quantity of Ladder');
  await finish(books);
  expect([await held(books, level), await held(books, ladder)]).toEqual([
    { L1: 1, L3: 1 },
    { L1: 1, L2: 1 },
  ]);
});

test('an inward draft keeps the batch of an unknown code, and takes a tool’s label and then its number', async () => {
  const books = await freshBooks();
  const level = await addGoods(books, LEVELS);
  await launch();
  await press('Goods inward');
  await type('Supplier name', 'Acme');
  await press('Next');
  const unknown = ']d201000360002914521749033110K9';
  for (const code of ['LVL', unknown, 'SN-77', unknown]) await scan(code);
  await eventually(async () => expect((await draftsIn(books))[0]?.unknown).toMatchObject([{ scans: 2 }]));
  await press('Back');
  await field('Supplier name');
  await press('Back');
  await resume('Acme');
  await press('Next');
  await press(/^Add.*0036000291452/);
  await type('Name', 'Tissues');
  await press('Save');
  await field('Quantity of Tissues');
  const { lines } = await finish(books, 'Record');
  expect(lines[1].lots).toMatchObject([{ code: 'K9', expiresOn: '2049-03-31', quantity: 2000 }]);
  expect(await held(books, level)).toEqual({ L1: 1, L2: 1, L3: 1, 'SN-77': 1 });
});

test('a draft can be finished after its item has lost its tracking and its pack', async () => {
  const books = await freshBooks();
  const itemId = await addGoods(books, BOLTS);
  const line = {
    itemId,
    quantity: '5',
    packId: 99,
    packs: '2',
    remark: '',
    lots: [{ code: 'A', quantity: '9' }],
  };
  await seedDraft(books, [], 'North', { lines: [line] });
  await launch();
  await resume('North');
  await field('Quantity of Bolt');
  expect(screen.queryByLabelText('Quantity of Bolt, in box')).toBeNull();
  await type(/^Quantity of Bolt, in/, '');
  await finish(books);
  expect(await stockOf(books, itemId)).toBe('245');
});

test('between two stores a transfer needs no choice, and one tap turns it round', async () => {
  const books = await freshBooks();
  must(await books.write(addStore, { name: 'Yard', firstName: 'Main' }));
  await addGoods(books, BOLTS);
  await launch();
  for (const name of [/^Transfer/, 'From store: Yard', 'From store: Main', 'Next']) await press(name);
  await addLine('Bolt', '1');
  expect(await finish(books)).toMatchObject({ storeName: 'Main', toStoreName: 'Yard' });
});

test('an expired batch is thrown away with no question about using it', async () => {
  const books = await freshBooks();
  const id = await addGoods(books, SYRUP);
  await launch();
  for (const name of [/^Syrup/, /^Adjust/]) await press(name);
  await type('Quantity of C', '10');
  await type('Reason', 'Expired');
  await press('Save');
  await eventually(async () => expect(await held(books, id)).toEqual({ A: 40, B: 25 }));
});
