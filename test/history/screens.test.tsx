import { screen, waitFor } from '@testing-library/react-native';

import { recordInward } from '@/data/records/inward';
import { dayOf, shiftDay } from '@/domain/day';

import { dialogs } from '../fakes/dialogs';
import { launch, press, see, TABLET, type } from '../support/app';
import { addItem, issue, must, passValues, stockOf } from '../support/books';
import { openDeviceBooks, wipeDevice } from '../support/device';
import { stockYard } from './yard';

const WEEK = 7 * 24 * 3_600_000;

/** The yard, with its entries made a week ago unless another age is given. */
async function yard(age = WEEK) {
  await wipeDevice();
  const books = await openDeviceBooks(() => Date.now() - age);
  return { books, ...(await stockYard(books)) };
}

const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull(), { timeout: 15_000 });

test('an empty History says so', async () => {
  await yard();
  await launch();
  await press('History');
  await see('No gate passes issued');
});

test('a pass is found, read and cancelled with a reason', async () => {
  const { books, drill, ladder } = await yard();
  await issue(books, [[drill, 4]], { partyName: 'Workshop', driverName: 'Night driver' });
  await issue(books, [[ladder, 1]], { partyName: 'East depot' });
  await launch();
  await press('History');
  await see('GP-00002');
  await type('Search history', 'drill');
  await gone('GP-00002');
  await press(/GP-00001/);
  await see('Night driver');
  await see('4 pcs');
  await see(/^[\dA-F]{4}-[\dA-F]{4}-[\dA-F]{4}$/);

  await press('Cancel pass');
  await see('Cancel GP-00001?');
  await press('Cancel pass');
  await see('Fill this in.');
  await type('Reason', 'Wrong truck');
  await press('Cancel pass');
  await see(/Reason: Wrong truck/);
  await see('Gate pass · Cancelled');
  expect(screen.queryByRole('button', { name: 'Cancel pass' })).toBeNull();
  expect(await stockOf(books, drill)).toBe('10');
});

test('Cancel and reissue cancels nothing until the new pass is issued, and the two name each other', async () => {
  const { books, drill } = await yard();
  await issue(books, [[drill, 10]]);
  await launch();
  await press('History');
  await press(/GP-00001/);
  await press('Cancel and reissue');
  await type('Reason', 'Wrong truck');
  await press('Next');
  await type('Vehicle number', 'KA05XY77');
  expect(await stockOf(books, drill)).toBe('0');
  await press('Next');
  await screen.findByLabelText('Quantity of Drill');
  await press('Next');
  await press('Issue');
  await press('Replaces GP-00001');
  await see('Replaced by GP-00002');
  await see(/Reason: Wrong truck/);
});

test('on a tablet the record stands beside the list, and an inward note whose stock has left stays', async () => {
  const { books, drill } = await yard();
  must(await books.write(recordInward, passValues([[drill, 5]], { partyName: 'Toolco' })));
  await issue(books, [[drill, 12]]);
  await launch(TABLET);
  await press('History');
  await press(/GRN-00001/);
  await see('Goods inward note');
  expect(screen.getByLabelText('Search history')).toBeOnTheScreen();
  await press('Cancel inward note');
  await type('Reason', 'Twice');
  await press('Cancel inward note');
  await see(/Not enough Drill: 3 pcs/);
  await see(/^This note cannot be cancelled/);
});

test('an overdue pass is reached from Inventory, partly returned and the rest written off', async () => {
  const { books, drill, ladder } = await yard();
  await issue(books, [[drill, 5]], { dueOn: shiftDay(dayOf(Date.now()), -1) });
  await issue(books, [[ladder, 1]], { dueOn: dayOf(Date.now()) });
  await launch();
  await press('1 overdue');
  await see('GP-00001');
  expect(screen.queryByText('GP-00002')).toBeNull();
  await see(/^Due back ./);
  await press(/GP-00001/);
  await see('Returnable gate pass');

  await press('Record return');
  await press('Save return');
  await see('Enter a quantity for at least one item.');
  await type('Quantity of Drill', '0.0');
  await see('Enter a quantity for at least one item.');
  await type('Quantity of Drill', '6');
  await gone('Enter a quantity for at least one item.');
  await press('Save return');
  await see('More than is out: 5 pcs of Drill still out.');
  await type('Quantity of Drill', '3');
  await press('Save return');
  await see('2 pcs still out');
  await see('RET-00001');

  await see('Cancel and reissue');
  await press('Write off');
  await press('Everything');
  await type('Reason', 'Lost on site');
  await press('Write off');
  await see('Closed');
  await gone('Cancel and reissue');
  await see('Repeat this pass');
  await press('Back');
  await see('No pass is overdue');
  expect(await stockOf(books, drill)).toBe('8');
});

test('a clock behind the last entry is warned of before a cancellation and a return', async () => {
  const { books, drill } = await yard(-WEEK);
  await issue(books, [[drill, 5]], { dueOn: shiftDay(dayOf(Date.now()), 30) });
  const warning = /clock is earlier than the last entry/;
  await launch();
  await press('History');
  await press(/GP-00001/);
  for (const [action, leave] of [
    ['Cancel pass', 'Close'],
    ['Record return', 'Back'],
  ] as const) {
    await press(action);
    await see(warning);
    await press(leave);
    await gone(warning);
  }
});

test('a long return has a field for every line, and Everything fills them all', async () => {
  const { books } = await yard();
  const ids = [];
  for (let n = 1; n <= 40; n++) ids.push(await addItem(books, { sku: `Prop-${n}`, opening: '2' }));
  await issue(
    books,
    ids.map((id) => [id, 2]),
    { dueOn: '2999-01-01' },
  );
  await launch();
  for (const name of ['History', /GP-00001/, 'Record return', 'Everything']) await press(name);
  await type('Quantity of Prop-40', '1');
  await press('Save return');
  await see('RET-00001 recorded');
  expect([await stockOf(books, ids[38]!), await stockOf(books, ids[39]!)]).toEqual(['2', '1']);
});

test('an error that has been in sight does not follow the user to another screen', async () => {
  const { books, drill } = await yard();
  await issue(books, [[drill, 1]]);
  dialogs.hasShareTarget = false;
  await launch();
  for (const name of ['History', /GP-00001/, 'Share']) await press(name);
  await see(/No app available to share/);
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2000);
  await press('Back');
  later.mockRestore();
  expect(screen.queryByText(/No app available to share/)).toBeNull();
});
