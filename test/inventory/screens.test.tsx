import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { findItemByCode } from '@/data/items/item-search';
import { getItem, updateItem } from '@/data/items/items';
import type { Books } from '@/data/books/books';
import { EMPTY_ITEM } from '@/domain/items/item';

import { launch, openDeviceBooks, PHONE, press, see, TABLET, type, wipeDevice } from '../support/app';
import { addItem, issue, must, setUpBusiness, stockOf } from '../support/books';
import { allRows } from '../support/rows';

jest.setTimeout(60_000);

let books: Books;
beforeEach(async () => {
  await wipeDevice();
  books = await openDeviceBooks();
  await setUpBusiness(books);
});

const PATIENCE = { timeout: 15_000 };
const gone = (text: string | RegExp) => waitFor(() => expect(screen.queryByText(text)).toBeNull(), PATIENCE);
const listed = (names: string[]) =>
  waitFor(
    () =>
      expect(screen.queryAllByText(/^(Bolt|Cement|Diesel)$/).map((text) => text.props.children)).toEqual(
        names,
      ),
    PATIENCE,
  );

async function enter(code: string) {
  await type('Search items', code);
  await fireEvent(screen.getByLabelText('Search items'), 'submitEditing');
}

async function pressTwice(name: string) {
  const button = screen.getAllByRole('button', { name }).at(-1)!;
  await fireEvent.press(button);
  await fireEvent.press(button);
}

async function stockTheShelves() {
  const bolt = await addItem(books, {
    sku: 'BLT-10',
    name: 'Bolt',
    category: 'Fasteners',
    opening: '50',
    barcode: '8901',
  });
  await addItem(books, { sku: 'CEM', name: 'Cement', opening: '15', threshold: '20' });
  await addItem(books, { sku: 'DSL', name: 'Diesel', unit: 'litre' });
  return bolt;
}

test('a first item is added in a custom unit, after its mistakes are shown at their fields', async () => {
  const name = 'Pipe <10mm & "A"><img src=x>';
  await launch();
  await see('No items yet');
  await press('Add item');
  await type('Name', name);
  await type('SKU', 'P 1');
  await press('Custom unit');
  await type('Unit name', 'bundle');
  await fireEvent(await screen.findByLabelText('Whole numbers only'), 'valueChange', true);
  await type('Opening quantity', '2.5');
  const before = await allRows(books);
  await press('Save');
  await see('Use a whole number: bundle cannot be split.');
  expect(screen.getByLabelText('SKU').props.accessibilityHint).toMatch(/^Use only letters/);
  expect(await allRows(books)).toEqual(before);

  await type('SKU', 'P-1');
  await type('Opening quantity', '3');
  await pressTwice('Save');
  await see(name);
  await see('3 bundle');
  expect(await books.read(findItemByCode, 'P-1')).toMatchObject({ name, unit: { wholeOnly: true } });
});

test('search and filters narrow the list, and the header counts Low', async () => {
  await stockTheShelves();
  await launch();
  await see('2 items low');
  await listed(['Bolt', 'Cement', 'Diesel']);
  await press(/^Low$/);
  await listed(['Cement', 'Diesel']);
  await press(/^Category$/);
  await press('Fasteners');
  await see('No items match');
  await press('Show all items');
  await type('Search items', 'fasten');
  await listed(['Bolt']);
});

test('a scanned code opens its item, and an unknown one offers to add it', async () => {
  await stockTheShelves();
  await launch();
  await enter('NEW-7');
  await see('No item has the code NEW-7.');
  await press('Add this item');
  await type('Name', 'Shackle');
  await press('Save');
  await see('Shackle');
  await gone('No item has the code NEW-7.');

  await enter('cement');
  await listed(['Cement']);
  expect(screen.queryByText(/No item has/)).toBeNull();
  await enter('8901');
  await see('Item detail');
  await see('50 pcs');
});

test('a code that turns out to be a search leaves the cursor in the box', async () => {
  await stockTheShelves();
  await launch();
  await see('Bolt');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await enter('BLT');
  await waitFor(() => expect(screen.getByLabelText('Search items')).toHaveDisplayValue('BLT'), PATIENCE);
  expect(dismiss).not.toHaveBeenCalled();
  dismiss.mockRestore();
});

test('the search box holds the cursor for a scanner, and raises the keyboard only after a tap', async () => {
  await stockTheShelves();
  await launch();
  const box = await screen.findByLabelText('Search items', {}, PATIENCE);
  const focus = jest.mocked(TextInput.prototype.focus);
  await waitFor(() => expect(focus).toHaveBeenCalled(), PATIENCE);
  expect(box.props.showSoftInputOnFocus).toBe(false);
  await fireEvent(box, 'pressIn');
  expect(box.props.showSoftInputOnFocus).toBe(true);

  await press('Sort');
  focus.mockClear();
  await press(/^Name/);
  await waitFor(() => expect(focus).toHaveBeenCalled(), PATIENCE);
  expect(box.props.showSoftInputOnFocus).toBe(false);
});

test('words that find nothing become the name of a new item, not its code', async () => {
  await stockTheShelves();
  await launch();
  await enter('Angle grinder 900');
  await see('No items match');
  expect(screen.queryByText(/No item has/)).toBeNull();
  await press('Add this item');
  await type('SKU', 'GRD');
  await press('Fasteners');
  await press('Save');
  await see('0 pcs');
  expect(await books.read(findItemByCode, 'GRD')).toMatchObject({
    name: 'Angle grinder 900',
    barcode: '',
    category: 'Fasteners',
  });
});

test('Receive and Adjust show the new balance first, and happen once', async () => {
  const bolt = await stockTheShelves();
  await launch();
  await press(/^Bolt/);
  await press('Receive stock');
  await type('Quantity', '10');
  await see('60 pcs');
  await pressTwice('Save');
  await see('Balance 60');

  await press('Adjust');
  await type('Quantity', '61');
  await see('Not enough Bolt: 60 pcs in stock, 61 needed.');
  await press('Set to');
  await see('61 pcs');
  await press('Save');
  await see('Fill this in.');
  expect(await stockOf(books, bolt)).toBe('60');
  await press('Count');
  await pressTwice('Save');
  await see('Balance 61');
  await see('Count');
  expect(await stockOf(books, bolt)).toBe('61');
  await press('Back');
  await see('61 pcs');
});

test('a clock behind the last entry is warned of before stock changes', async () => {
  await addItem(await openDeviceBooks(() => Date.now() + 86_400_000), { sku: 'Bolt', opening: '1' });
  await launch();
  await press(/^Bolt/);
  await press('Receive stock');
  await see(/clock is earlier than the last entry/);
});

test('Delete asks first, and returns to the list even from a changed form', async () => {
  const bolt = await stockTheShelves();
  await launch();
  await press(/^Bolt/);
  await press('Edit');
  await type('Notes', 'Half typed');
  expect(screen.queryByLabelText('Opening quantity')).toBeNull();
  await press('Delete item');
  await see(/stock of 50 pcs/);
  await press('Added by mistake');
  await press(/^Delete$/);
  await listed(['Cement', 'Diesel']);
  expect(await books.read(getItem, bolt)).toBeNull();
});

test('an item on a pass is archived in place of deleted, and comes back from Settings', async () => {
  const bolt = await stockTheShelves();
  await issue(books, [[bolt, 5]]);
  await launch();
  await press(/^Bolt/);
  await see('GP-00001 · Site office');
  await press('Edit');
  await see('Stock has moved in this unit, so it stays.');
  await press('Delete item');
  await see(/Bolt is on GP-00001/);
  await press(/^Archive$/);
  await listed(['Cement', 'Diesel']);

  await press('Settings');
  await press(/^Archived items/);
  await press(/^Bolt/);
  await press('Bring back');
  await see('Receive stock');
  expect(await books.read(getItem, bolt)).toMatchObject({ archived: false, quantity: 45_000 });
});

test('a tablet shows the chosen item beside the list', async () => {
  await stockTheShelves();
  await launch(TABLET);
  const pane = () => within(screen.getByLabelText('Item detail'));
  await waitFor(() => pane().getByRole('heading', { name: 'Bolt' }), PATIENCE);
  await press(/^Cement/);
  await waitFor(() => pane().getByText('15 pcs'), PATIENCE);
  expect(screen.getByRole('button', { name: /^Diesel/ })).toBeVisible();
});

test('Settings renames a category, and adds and deletes a unit', async () => {
  await stockTheShelves();
  await addItem(books, { sku: 'P', category: 'Paint' });
  await launch();
  await press(/^Category$/);
  await press('Paint');
  await press('Settings');
  await press(/^Categories/);
  await press('Rename Paint');
  expect(screen.queryByRole('button', { name: 'Delete Paint' })).toBeNull();
  await type('Name', 'fasteners');
  await press('Save');
  await see(/already a category named Fasteners/);
  await type('Name', 'Coatings');
  await press('Save');
  await see('Coatings');

  await press('Back');
  await press(/^Units/);
  await press('Add unit');
  await type('Unit name', 'drum');
  await press('Save');
  await press('Delete drum');
  await press(/^Delete$/);
  await gone('drum');

  await press('Back');
  await press('Inventory');
  await screen.findByRole('button', { name: 'Category: Coatings' }, PATIENCE);
});

test('under large text, Add item is an icon and the filters still work', async () => {
  await stockTheShelves();
  await launch(PHONE, 2);
  await listed(['Bolt', 'Cement', 'Diesel']);
  expect(screen.queryByText('Add item')).toBeNull();
  await type('Search items', 'bolt');
  await press('Out');
  await listed([]);
  await press('Add item');
  await screen.findByLabelText('Opening quantity');
});

test('a filter does not stay on a category that has been deleted', async () => {
  await stockTheShelves();
  const id = await addItem(books, { sku: 'P', category: 'Paint' });
  must(await books.write(updateItem, { id, values: { ...EMPTY_ITEM, name: 'P', sku: 'P' } }));
  await launch();
  await press(/^Category$/);
  await press('Paint');
  await see('No items match');
  for (const name of ['Settings', /^Categories/, 'Delete Paint', /^Delete$/]) await press(name);
  await gone('Paint');
  await press('Back');
  await press('Inventory');
  await listed(['Bolt', 'Cement', 'Diesel']);
});
