import { screen } from '@testing-library/react-native';

import { archiveItem } from '@/data/items/items';
import { issuePass } from '@/data/records/passes';
import { undoRecord } from '@/data/records/undo';
import { dayOf } from '@/domain/day';

import { eventually, field, freshBooks, resume, scan, startPass } from '../passes/steps';
import { launch, press, see, type } from '../support/app';
import { addItem, issue, must, passValues, stockOf } from '../support/books';
import { keyIn, scanInto } from '../support/keys';

test('an item added from an inward note has only what was delivered', async () => {
  const books = await freshBooks();
  const first = await addItem(books, { sku: 'Bolt' });
  await launch();
  await press('Goods inward');
  await type('Supplier name', 'Acme');
  await press('Next');
  await scan(']C1010501234567890010A7');
  await press('Add item with the code 5012345678900');
  await type('Name', 'Gloves');
  expect(screen.queryByLabelText('Opening quantity')).toBeNull();
  await press('Save');
  await type('Quantity of Gloves', '24');
  await press('Next');
  await press('Record');
  await eventually(async () => expect(await stockOf(books, first + 1)).toBe('24'));
});

test('a scan is not received as a quantity', async () => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Bolt', barcode: '8901' });
  await launch();
  await press(/^Bolt/);
  await press('Receive stock');
  await keyIn(await field('Quantity'), { before: '5', keys: '8901' });
  await see(/^That scan was not used/);
  expect(await field('Quantity')).toHaveDisplayValue('5');
});

test.each([
  ['Search items', async () => {}, /^Old pump/],
  ['Search or scan items', startPass, /^Add Old pump/],
])('%s offers to bring back an archived item, and not to add it again', async (box, open, row) => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Bolt' });
  must(await books.write(archiveItem, await addItem(books, { sku: 'P-1', name: 'Old pump' })));
  await launch();
  await open();
  await keyIn(await field(box), { keys: 'pump', gap: 200 });
  await see('Only archived items match');
  expect(screen.queryByText(/Add this item|No item has|as a new item/)).toBeNull();
  await press('Bring back Old pump');
  await eventually(() => screen.getByRole('button', { name: row }));
});

test('unknown codes wait in a draft that is left', async () => {
  await addItem(await freshBooks(), { sku: 'Bolt' });
  await launch();
  await startPass();
  for (const code of ['NEW-1', 'NEW-2', 'NEW-2']) await scan(code);
  await see(/NEW-2. 1 more unknown code/);
  await press('Back');
  await field('Receiver name');
  await press('Back');
  await resume('North depot');
  await press('Next');
  await press('Add item with the code NEW-2');
  await type('Name', 'Gloves');
  await press('Save');
  expect(await field('Quantity of Gloves')).toHaveDisplayValue('2');
  await see('No item has the code NEW-1.');
});

test('the supplier’s number keeps a scanned invoice, and passes on a scanned item', async () => {
  await addItem(await freshBooks(), { sku: 'BLT-10' });
  await launch();
  await press('Goods inward');
  const reference = await field('Supplier’s document number');
  await scanInto(reference, 'INV-2291');
  await eventually(() => expect(reference).toHaveDisplayValue('INV-2291'));
  await keyIn(reference, { before: 'INV-2291', keys: 'BLT-10' });
  await see('BLT-10: 1 pcs');
  expect(reference).toHaveDisplayValue('INV-2291');
});

test('Verify gives each scan its own verdict: valid, cancelled, late, and a code of 300 characters', async () => {
  const DAY_MS = 86_400_000;
  let now = Date.now() - 5 * DAY_MS;
  const books = await freshBooks(() => now);
  const name = 'Hexagon head bolt, hot-dip galvanised, '.repeat(4) + 'M16';
  const goods = [[await addItem(books, { sku: 'Bolt', name, opening: '9' }), 1]] as const;
  now = Date.now();
  await issue(books, goods);
  must(await books.write(undoRecord, { id: (await issue(books, goods)).id, reason: 'Wrong truck' }));
  must(
    await books.write(issuePass, {
      ...passValues(goods),
      late: { day: dayOf(now - 2 * DAY_MS), paperNumber: '17' },
    }),
  );
  await launch();
  await press('Reports');
  await press(/^Verify pass/);
  const box = await field('Number or check code');

  await type('Number or check code', 'GP-00001');
  await press('Verify');
  await see('Valid');
  expect(screen.getByText(name).props.numberOfLines).toBeUndefined();
  const long = `XX-00001 ${'A1'.repeat(145)}Z`;
  for (const [code, verdict] of [
    ['GP-00002', /Wrong truck/],
    ['GP-00003', 'Not valid at the gate'],
    [long, 'No match'],
  ] as const) {
    await scanInto(box, code);
    expect(screen.queryByText('Valid')).toBeNull();
    await see(verdict);
  }
  await press('Correct what was typed');
  expect(box).toHaveDisplayValue(long);
});
