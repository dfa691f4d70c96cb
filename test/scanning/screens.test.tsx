import { screen } from '@testing-library/react-native';

import { archiveItem } from '@/data/items/items';

import { eventually, field, freshBooks, scan, startPass } from '../passes/steps';
import { launch, press, see, type } from '../support/app';
import { addItem, must, stockOf } from '../support/books';
import { keyIn } from '../support/keys';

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
