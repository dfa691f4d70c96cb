import { fireEvent, screen } from '@testing-library/react-native';

import { dayOf, shiftDay } from '@/domain/day';
import { lightTheme } from '@/ui/theme';

import { dialogs } from '../fakes/dialogs';
import { statements } from '../fakes/statements';
import { launch, press, see, type } from '../support/app';
import { addItem, issue, stockOf } from '../support/books';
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
import { latestRecord } from './latest-record';

const RED = { backgroundColor: lightTheme.colors.errorContainer };

test('the receiver and the vehicle are checked at their fields', async () => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Bolt' });
  await launch();
  await press('New gate pass');
  await field('Receiver name');
  expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
  await type('Vehicle number', 'a b');
  await press('Next');
  await see('Fill this in.');
  await see('Too short: use at least 3 characters.');

  await type('Receiver name', 'x'.repeat(81));
  await press('Next');
  await see('Too long: use at most 80 characters.');

  await type('Receiver name', 'Workshop');
  await press('By hand');
  await press('Next');
  await field('Search or scan items');
  await press('Next');
  await see('Add at least one item.');
});

test('every failing line turns red with its reason, and mended lines are issued', async () => {
  const books = await freshBooks();
  const bolt = await addItem(books, { sku: 'Bolt', opening: '9' });
  const gloves = await addItem(books, { sku: 'Gloves', unit: 'box', opening: '4' });
  const wire = await addItem(books, { sku: 'Wire', unit: 'kg', opening: '0.3' });
  await launch();
  await startPass();
  await addLine('Bolt', '10');
  await addLine('Gloves', '1.5');
  await addLine('Wire', '');
  await see('Not enough Bolt: 9 pcs in stock, 10 needed.');
  await see('Use a whole number: box cannot be split.');
  expect(await field('Bolt')).toHaveStyle(RED);
  expect(await field('Wire')).not.toHaveStyle(RED);

  await press('Next');
  await see('3 lines need correcting.');
  expect(await field('Wire')).toHaveStyle(RED);
  expect(screen.queryByRole('button', { name: 'Issue' })).toBeNull();

  await press('Receive stock of Bolt');
  await type('Quantity', '1');
  await type('Reason', 'Delivery');
  await press('Save');
  await see('10 pcs available');
  await type('Quantity of Gloves', '2');
  await type('Quantity of Wire', '0.3');
  await press('Next');
  await press('Issue');
  await see('Cancel pass');
  expect([await stockOf(books, bolt), await stockOf(books, gloves), await stockOf(books, wire)]).toEqual([
    '0',
    '2',
    '0',
  ]);
});

test('a suggestion fills in the last trip, and the optional fields reach the pass', async () => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Anchor', opening: '5' });
  const drill = await addItem(books, { sku: 'Drill', opening: '5' });
  const trip = {
    partyName: 'North depot',
    partyCompany: 'Hill Builders',
    partyPhone: '555 0100',
    vehicleNo: 'KA01X9',
    driverName: 'Night driver',
    destination: 'Site 4',
  };
  await issue(books, [[drill, 1]], { ...trip, reference: 'OLD' });
  await issue(books, [[drill, 1]], { partyName: 'Paint shop', issuedBy: 'Day shift' });
  await launch();
  await press('New gate pass');
  await field('Use receiver Paint shop');
  await type('Receiver name', 'build');
  await eventually(() => expect(screen.queryByLabelText('Use receiver Paint shop')).toBeNull());
  await press(/^Use receiver North depot/);
  await fireEvent(await field('Returnable'), 'valueChange', true);
  await screen.findByRole('button', { name: 'No due date', selected: true });
  await press('In 7 days');
  await type('Purpose', 'Repair');
  await press('More details (issued by Day shift)');
  await type('Reference', 'PO-7');
  await press('Next');

  await see('Usual for North depot');
  const choices = screen.getAllByRole('button', { name: /^Add \w+,/ });
  expect(choices[0]).toHaveAccessibleName(/^Add Drill/);
  await addLine('Drill', '2');
  await press('Options for Drill');
  await press(/Add a remark$/);
  await type('Remark for Drill', 'No case');
  await press('Next');
  for (const fact of [...Object.values(trip), /^Returnable · Due back/, 'Repair', 'PO-7']) await see(fact);
  await press('Issue');
  await see('Cancel pass');
  expect(await books.read(latestRecord)).toMatchObject({
    ...trip,
    issuedBy: 'Day shift',
    reference: 'PO-7',
    purpose: 'Repair',
    dueOn: shiftDay(dayOf(Date.now()), 7),
    lines: [{ name: 'Drill', quantity: 2000, remark: 'No case' }],
  });
});

test('a 201st line is refused, and the 200 are issued', async () => {
  const books = await freshBooks();
  const ids = [];
  for (let n = 1; n <= 201; n++) ids.push(await addItem(books, { sku: `P${n}`, opening: '5' }));
  await seedDraft(
    books,
    ids.slice(0, 200).map((id) => [id, 1]),
    'Workshop',
  );
  await launch();
  await resume('Workshop');
  await scan('P201');
  await see(/The most is 200 lines, and this has 201/);
  await scan('P200');
  await press('Next');
  await press('Issue');
  await eventually(async () => expect(await stockOf(books, ids[199]!)).toBe('3'));
  expect((await books.read(latestRecord))?.lines).toHaveLength(200);
  expect(await stockOf(books, ids[200]!)).toBe('5');
});

test('a full disk while issuing keeps the books and the draft, and Issue works once there is room', async () => {
  const books = await freshBooks();
  const bolt = await addItem(books, { sku: 'Bolt', opening: '9' });
  await seedDraft(books, [[bolt, 4]], 'Workshop');
  await launch();
  await resume('Workshop');
  await field('Quantity of Bolt');
  await press('Next');
  await see('GP-00001');
  await field('Enlarge preview');

  statements.failNth(9, 'diskFull');
  await press('Issue');
  await see(/^Storage is full/);
  expect(await stockOf(books, bolt)).toBe('9');
  expect(await draftsIn(books)).toHaveLength(1);

  await press('Issue');
  await see('Cancel pass');
  expect(await books.read(latestRecord)).toMatchObject({ number: 'GP-00001' });
  expect(await stockOf(books, bolt)).toBe('5');
});

test('Review warns of a clock that is behind, and a failure to print says that the pass is issued', async () => {
  const books = await freshBooks(() => Date.now() + 86_400_000);
  const bolt = await addItem(books, { sku: 'Bolt', opening: '9' });
  await launch();
  await startPass();
  await addLine('Bolt', '4');
  await press('Next');
  await see(/clock is earlier than the last entry/);
  dialogs.printOutcome = 'failed';
  await press('Issue and print');
  await see(/is issued/);
  await see('Cancel pass');
  expect(await stockOf(books, bolt)).toBe('5');
});

test('the swipe of iOS goes back one step at a time', async () => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Bolt', opening: '9' });
  await launch();
  await startPass();
  await addLine('Bolt', '4');
  await press('Next');
  const guarded = () => screen.container.queryAll((node) => node.props.preventNativeDismiss === true);
  for (const step of ['Step 3 of 3: Review', 'Step 2 of 3: Items']) {
    await field(step);
    await fireEvent(guarded()[0]!, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
  expect(await field('Receiver name')).toHaveDisplayValue('North depot');
  expect(guarded()).toEqual([]);
});

test('markup in a name is shown as typed on the line, on Review and on the pass', async () => {
  const name = 'Pipe <10mm & "A"><img src=x>';
  const books = await freshBooks();
  await addItem(books, { sku: 'P1', name, opening: '9' });
  await launch();
  await startPass();
  await addLine(name, '4');
  await press('Next');
  await field('Enlarge preview');
  await see(name);
  await press('Issue');
  await see('Cancel pass');
  await see(name);
});
