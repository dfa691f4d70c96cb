import { screen } from '@testing-library/react-native';

import { launch, press, see, TABLET, type } from '../support/app';
import { addItem, issue, setUpBusiness } from '../support/books';
import { openDeviceBooks, wipeDevice } from '../support/device';

beforeEach(async () => {
  await wipeDevice();
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  await issue(books, [
    [await addItem(books, { sku: 'BLT-10', name: 'Bolts', opening: '50', threshold: '20' }), 35],
  ]);
});

test('a report follows a change made from one of its rows', async () => {
  await launch(TABLET);
  await press('Reports');
  await press('Low items: 1');
  await press(/Bolts.*Shortfall/);
  await screen.findByLabelText(/lowest 15, highest 50, now 15 pcs. The threshold is 20/);
  await press('Receive stock');
  await type('Quantity', '10');
  await press('Save');
  await see('25 pcs');
  await press('Back');
  await see('No item is low');
});

test('Verify pass asks for a number, then shows the recorded lines', async () => {
  await launch();
  await press('Reports');
  await press('Verify pass');
  await press('Verify');
  await see('Fill this in.');
  await type('Number or check code', 'gp 1');
  await press('Verify');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Valid.*GP-00001 was issued here/);
  await see('35 pcs');
});

test('a mistyped check code can be corrected without typing it again', async () => {
  await launch();
  await press('Reports');
  await press('Verify pass');
  await type('Number or check code', 'GP-00001 0000-0000-0000');
  await press('Verify');
  await press('Correct what was typed');
  expect(screen.getByDisplayValue('GP-00001 0000-0000-0000')).toBeOnTheScreen();
});
