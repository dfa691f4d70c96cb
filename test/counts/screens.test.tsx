import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { listOpenCounts } from '@/data/counts/count-lines';

import { dialogs } from '../fakes/dialogs';
import { stockYard } from '../history/yard';
import { launch, openDeviceBooks, press, see, type, wipeDevice } from '../support/app';
import { stockOf } from '../support/books';
import { keyIn, scanInto } from '../support/keys';

jest.setTimeout(60_000);

async function openYard(now = Date.now) {
  await wipeDevice();
  const books = await openDeviceBooks(now);
  const items = await stockYard(books);
  await launch();
  await press('Stock counts');
  return { books, ...items };
}

/** The yard, on the screen of a new count of all its items. */
async function countingYard(now = Date.now) {
  const yard = await openYard(now);
  await press('New count');
  await press('Start count');
  await see('Count: All items');
  return yard;
}

const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull(), { timeout: 15_000 });

const box = () => screen.findByLabelText('Search or scan an item', {}, { timeout: 15_000 });
const scan = async (code: string) => scanInto(await box(), code);
const search = async (words: string) => keyIn(await box(), { keys: words, gap: 200 });

test('a count is typed and scanned, printed, reviewed and posted', async () => {
  const { books, drill, ladder, cement } = await countingYard();

  await press(/Cement/);
  await type('Counted quantity', '49.5');
  await press('Save and next');
  await press('Skip');
  await screen.findByRole('heading', { name: 'Ladder' });
  await press('Close');

  await search('ladd');
  await see('Clear the search for “ladd”');
  await gone('Cement');
  for (const code of ['8901', 'NEW-7', 'drl-1', 'NEW-7']) await scan(code);
  await see('Last scan: Drill, now 2 pcs');
  await see('No item has the code NEW-7.');
  await press('Add this item');
  await type('Name', 'Trowel');
  await press('Save');
  await see('Last scan: Trowel, now 2 pcs');

  await press('Print count sheet');
  await waitFor(() => expect(dialogs.printed[0]?.html).toContain('Ladder'));

  await press('Review differences');
  await see('−8 pcs');
  await press('Post count');
  await see(/The stock of 3 items will change/);
  await press('Post');
  await see('CNT-00001');
  await see('All categories');
  expect(await Promise.all([cement, drill, ladder].map((item) => stockOf(books, item)))).toEqual([
    '49.5',
    '2',
    '20',
  ]);
});

test('a shelf is scanned once and its figure typed, which can be removed again', async () => {
  await countingYard();
  await scan('8901');
  await press('Type its quantity');
  await press('Save');
  await see('Fill this in.');
  await type('Counted quantity', '9');
  await fireEvent(screen.getByLabelText('Counted quantity'), 'submitEditing');
  await see('9 pcs');
  // The next scan must reach the search box, and not the next item's figure.
  await waitFor(() => expect(screen.queryByLabelText('Counted quantity')).toBeNull());
  await gone(/^Last scan/);

  await search('drl 1');
  await see('Clear the search for “drl 1”');
  await press(/^Drill/);
  await press('Remove this figure');
  await see('0 of 3 counted');
});

test('a blind count of one category hides the book figure, refuses other items, and is discarded', async () => {
  const { books } = await openYard();
  await press('New count');
  await press('Category: All items');
  await press('Tools');
  await fireEvent(screen.getByLabelText('Hide the book figure'), 'valueChange', true);
  await press('Start count');
  await see('0 of 2 counted');
  await scan('CEM-1');
  await see(/^Cement is not/);
  await press(/^Ladder/);
  await screen.findByLabelText('Counted quantity');
  expect(screen.queryByText(/Book/)).toBeNull();
  await press('Close');

  await press('Discard count');
  await see('Discard this count?');
  await press('Discard count');
  await see('No count under way');
  expect(await books.read(listOpenCounts)).toEqual([]);
});

test('a clock behind the last entry is warned of before a count is posted', async () => {
  await countingYard(() => Date.now() + 86_400_000);
  await scan('8901');
  await press('Review differences');
  await press('Post count');
  await see(/clock is earlier than the last entry/);
});

test.each([0, 60])(
  'a code scanned into a count’s quantity, a key every %i ms, is not saved as the figure',
  async (gap) => {
    await countingYard();
    await press(/Cement/);
    await type('Counted quantity', '');
    const field = screen.getByLabelText('Counted quantity');
    await keyIn(field, { keys: '8901', gap });
    await see('Last scan: Drill, now 1 pcs');
    expect(field.props.value).toBe('');
  },
);

test('Add item, opened from a count with a search in the box, outlives its own keyboard', async () => {
  await countingYard();
  await scan('NEW-7');
  await see('No item has the code NEW-7.');
  await type('Search or scan an item', 'dri');
  await press('Add this item');
  await type('Name', 'Trowel');
  await act(() => void DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 380 } }));
  expect(screen.getByDisplayValue('Trowel')).toBeOnTheScreen();
  await act(() => void DeviceEventEmitter.emit('keyboardWillHide', { endCoordinates: { screenY: 1334 } }));
});
