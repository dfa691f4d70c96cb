import { act, screen, waitFor } from '@testing-library/react-native';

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

test('a wide window shows a table, with totals for each unit, that sorts by any column', async () => {
  const books = await openDeviceBooks();
  await addItem(books, { sku: 'Anchors', opening: '200' });
  await addItem(books, { sku: 'Sand', unit: 'kg', opening: '2.5' });
  await launch(TABLET);
  await press('Reports');
  await press(/Stock summary/);
  await press('Sort by Closing');
  expect(screen.getByText('Closing')).toHaveStyle({ textAlign: 'right' });
  expect(screen.getByText('SKU')).not.toHaveStyle({ textAlign: 'right' });
  const order = () =>
    screen
      .getAllByRole('button', { name: /^SKU: / })
      .map((row) => /Item: (\w+)/.exec(row.props.accessibilityLabel)![1]);
  await waitFor(() => expect(order()).toEqual(['Sand', 'Bolts', 'Anchors']));
  await press('Closing, lowest first');
  await waitFor(() => expect(order()).toEqual(['Anchors', 'Bolts', 'Sand']));
  expect(screen.getByLabelText('Total')).toHaveTextContent(
    ['Total', 'pcs', 0, 250, 35, 0, 215, 'kg', 0, 2.5, 0, 0, 2.5].join(''),
  );
});

test('the report beside the list moves on after midnight', async () => {
  const ticks = jest.spyOn(globalThis, 'setInterval');
  await launch(TABLET);
  await press('Reports');
  await press('Passes today: 1');
  await see('GP-00001');
  const tomorrow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 36 * 3_600_000);
  await act(async () => ticks.mock.calls.forEach(([tick, every]) => every === 60_000 && tick()));
  await see('No gate passes to show');
  tomorrow.mockRestore();
  ticks.mockRestore();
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
