import { screen } from '@testing-library/react-native';

import { getItem } from '@/data/items/items';

import { launch, openDeviceBooks, press, see, wipeDevice } from '../support/app';
import { addItem, setUpBusiness } from '../support/books';

async function askToDelete(opening: string) {
  await wipeDevice();
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  const bolt = await addItem(books, { sku: 'BLT', name: 'Hex bolt', opening });
  await launch();
  for (const name of [/^Hex bolt/, 'Edit', 'Delete item']) await press(name);
  return () => books.read(getItem, bolt);
}

test('what is left of a deleted item needs a reason, under which the adjustments list it', async () => {
  const stored = await askToDelete('30');
  await see('Its stock of 30 pcs goes out as an adjustment.');
  await press(/^Delete$/);
  await see('Fill this in.');
  expect(await stored()).toMatchObject({ quantity: 30_000 });

  await press('Added by mistake');
  await press(/^Delete$/);
  await see('No items yet');
  expect(await stored()).toBeNull();
  await press('Reports');
  await press(/Adjustments by reason/);
  await see(/Added by mistake/);
  await see(/^\W?[-−]30/);
});

test('an item with no stock is deleted without a reason', async () => {
  const stored = await askToDelete('');
  expect(screen.queryByLabelText('Reason')).toBeNull();
  await press(/^Delete$/);
  await see('No items yet');
  expect(await stored()).toBeNull();
});
