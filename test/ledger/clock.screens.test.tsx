import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { deleteItem } from '@/data/items/items';
import { receiveStock } from '@/data/items/stock';
import { undoRecord } from '@/data/records/undo';

import { holdPresenting } from '../fakes/modal';
import { booksOpenedOn, pressEach, seeRow, setDate } from '../history/calendar';
import { eventually } from '../passes/steps';
import { launch, press, see, type } from '../support/app';
import { addItem, issue, must } from '../support/books';

test('Reports leads to each entry that a wrong clock put in the future, until none is left', async () => {
  const books = await booksOpenedOn('2027-01-01');
  const itemId = await addItem(books, { sku: 'Bolt', opening: '30' });
  const { id } = await issue(books, [[itemId, 10]]);
  setDate('2028-01-05');
  must(await books.write(undoRecord, { id, reason: 'Never left' }));
  setDate('2028-01-06');
  must(await books.write(receiveStock, { itemId, quantity: '5', reason: '' }));
  setDate('2027-01-06');
  await launch();
  await press('Reports');
  for (const day of ['Jan 5, 2028', 'Jan 6, 2028']) {
    await see(new RegExp(`^An entry is dated ${day}`));
    await pressEach('Open the entry', 'Correct the date');
    await type('Reason', 'Wrong clock');
    await press('Save');
    await see(`Date corrected from ${day} to Jan 6, 2027`);
    await press('Back');
  }
  await eventually(() => expect(screen.queryByText(/^An entry is dated/)).toBeNull());
  await press(/Stock summary/);
  await seeRow(/In ?35 ?Out ?0.*Closing ?35/s);
});

test('the warning about the date goes when the user comes back from putting it right', async () => {
  await addItem(await booksOpenedOn('2027-01-01'), { sku: 'Bolt', opening: '30' });
  setDate('2028-01-06');
  await launch();
  const listening = jest.mocked(AppState.addEventListener).mockClear();
  await pressEach(/^Bolt/, 'Receive stock', 'It is wrong');
  await see(/Put the date right/);
  setDate('2027-01-06');
  await act(async () => listening.mock.calls.forEach(([, listener]) => listener('active')));
  await eventually(() => expect(screen.queryByText(/Put the date right/)).toBeNull());
});

test('Reports leads to a deletion that a wrong clock put in the future', async () => {
  const books = await booksOpenedOn('2027-01-01');
  const id = await addItem(books, { sku: 'Bolt', opening: '30' });
  await addItem(books, { sku: 'Nut' });
  setDate('2028-01-06');
  must(await books.write(deleteItem, { id, reason: 'Scrapped' }));
  setDate('2027-01-06');
  await launch();
  await pressEach('Reports', 'Open the entry', 'Correct the date');
  await type('Reason', 'Wrong clock');
  await press('Save');
  await see('Date corrected from Jan 6, 2028 to Jan 6, 2027');
  await pressEach('Back', /Stock summary/);
  expect(await see(/^[-−]30$/)).not.toEqual([]);
});

test('the question about the date waits until the dialog under it has been presented', async () => {
  await addItem(await booksOpenedOn('2027-01-01'), { sku: 'Bolt', opening: '30' });
  setDate('2028-01-06');
  await launch();
  const present = holdPresenting();
  await pressEach(/^Bolt/, 'Receive stock');
  await see('Is today Jan 6, 2028?');
  expect(screen.queryByText('It is wrong')).toBeNull();
  await act(async () => present());
  await see('It is wrong');
});
