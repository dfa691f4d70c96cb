import { screen } from '@testing-library/react-native';

import { receiveStock } from '@/data/items/stock';

import { addLine, eventually } from '../passes/steps';
import { chooseDay, launch, press, see, type } from '../support/app';
import { addItem, issue, must, stockOf } from '../support/books';
import {
  booksOpenedOn,
  chooseOneDay,
  choosePeriod,
  count,
  pressEach,
  seeRow,
  setDate,
  stockBecomes,
} from './calendar';

async function bolts(opening: string, day = '2027-01-01') {
  const books = await booksOpenedOn(day);
  return { books, itemId: await addItem(books, { sku: 'Bolt', opening }) };
}

/** On 6 January, takes a pass for 10 that left on an earlier day as far as Review. */
async function reviewLatePass(day: string) {
  setDate('2027-01-06');
  await launch();
  await press('New gate pass');
  await type('Receiver name', 'North depot');
  await pressEach('By hand', 'More details');
  await chooseDay('Date the goods left', day);
  await type('Handwritten paper’s number', 'B-17');
  await press('Next');
  await addLine('Bolt', '10');
  await press('Next');
  await see(/^Late entry for/);
}

test('a late pass counts on its own day, shows both dates, and the report says that it was restated', async () => {
  await bolts('100');
  await reviewLatePass('2027-01-04');
  await press('Issue');
  await see(/^Jan 4, 2027 · Entered Jan 6, 2027/);
  await see(/not valid at the gate/);
  await see('B-17');

  await pressEach('Back', 'Reports', /Stock summary/);
  await chooseOneDay('2027-01-03');
  await seeRow(/Closing ?100/);
  expect(screen.queryByText(/restated/)).toBeNull();
  await chooseOneDay('2027-01-04');
  await seeRow(/Closing ?90/);
  await press('Show which');
  await seeRow(/^GP-00001 ?Late entry for Jan 4, 2027 · Entered Jan 6/);
});

test('after a count, a late pass leaves today’s stock alone, and Adjustments lists both differences', async () => {
  const { books, itemId } = await bolts('100');
  setDate('2027-01-05');
  await count(books, itemId, '90');
  await reviewLatePass('2027-01-04');
  await see(/^Today’s stock stays as it is for Bolt/);
  await press('Issue');
  await see('Cancel pass');
  expect(await stockOf(books, itemId)).toBe('90');

  await pressEach('Back', 'Reports', /Stock summary/);
  await seeRow(/Out ?10 ?Adjusted ?0 ?Closing ?90/);
  await pressEach('Back', /Adjustments by reason/);
  await seeRow(/Jan 5, 2027.*−10 pcs/s);
  await seeRow(
    /Difference corrected · GP-00001 was entered afterwards.*Jan 5, 2027 · Entered Jan 6.*\+10 pcs/s,
  );
});

test.each([
  [/The goods moved first/, '90'],
  [/The count came first/, '80'],
])('on the day of a count, Review asks which came first: %s', async (answer, stock) => {
  const { books, itemId } = await bolts('100');
  setDate('2027-01-05');
  await count(books, itemId, '90');
  await reviewLatePass('2027-01-05');
  await press('Issue');
  await see(/Say whether the goods moved before or after/);
  await pressEach(answer, 'Issue');
  await see('Cancel pass');
  expect(await stockOf(books, itemId)).toBe(stock);
});

test('a late pass is not held to today’s stock', async () => {
  const { books, itemId } = await bolts('10');
  setDate('2027-01-05');
  await count(books, itemId, '0');
  await reviewLatePass('2027-01-04');
  await press('Back');
  await screen.findByLabelText('Quantity of Bolt');
  expect(screen.queryByText(/Not enough/)).toBeNull();
  await pressEach('Next', 'Issue');
  await see('Cancel pass');
  expect(await stockOf(books, itemId)).toBe('0');
});

test('a pass dated before its goods came is refused, naming the item and the day', async () => {
  const { books, itemId } = await bolts('0');
  setDate('2027-01-05');
  must(await books.write(receiveStock, { itemId, quantity: '50', reason: 'Delivery' }));
  await reviewLatePass('2027-01-04');
  await press('Issue');
  await see(/^Bolt would be below zero at the close of Jan 4, 2027/);
  expect(await stockOf(books, itemId)).toBe('50');
});

test('an inward note is entered late', async () => {
  await bolts('0');
  setDate('2027-01-06');
  await launch();
  await press(/Goods inward/);
  await type('Supplier name', 'Toolco');
  await pressEach('More details', 'Yesterday', 'Next');
  await addLine('Bolt', '10');
  await pressEach('Next', 'Record');
  await see(/^Jan 5, 2027 · Entered Jan 6, 2027/);
  expect(screen.queryByText(/not valid at the gate/)).toBeNull();
});

test('a return is entered late, and asks about a count of the same day', async () => {
  const { books, itemId } = await bolts('10');
  await issue(books, [[itemId, 5]], { dueOn: '' });
  setDate('2027-01-05');
  await count(books, itemId, '10');
  setDate('2027-01-06');
  await launch();
  await pressEach('History', /GP-00001/, 'Record return', 'Everything', 'More details', 'Yesterday');
  await pressEach(/The goods moved first/, 'Save return');
  await seeRow(/RET-00001.*Jan 5, 2027/s);
  expect(await stockOf(books, itemId)).toBe('10');
});

test('a pass issued under a clock a year ahead has its date corrected, and keeps its check code', async () => {
  const { books, itemId } = await bolts('30');
  setDate('2028-01-06');
  await issue(books, [[itemId, 30]]);
  setDate('2027-01-06');
  await launch();
  await pressEach('History', /GP-00001/);
  await see(/^This is dated in the future/);
  const [code] = await see(/^[\dA-F]{4}-[\dA-F]{4}-[\dA-F]{4}$/);
  const checkCode = String(code!.props.children);
  await press('More');
  await press(/Correct the date/);
  await type('Reason', 'Wrong clock');
  await press('Save');
  await see('Date corrected from Jan 6, 2028 to Jan 6, 2027');
  await see(checkCode);

  await press('Back');
  await see('Today · Jan 6, 2027');
  await pressEach('Reports', /Stock summary/);
  await seeRow(/Out ?30.*Closing ?0/s);
  await pressEach('Back', /Pass register/);
  await seeRow(/^GP-00001/);
});

test('a cancellation counts in its own month’s dispatch', async () => {
  const { books, itemId } = await bolts('100', '2026-11-20');
  await issue(books, [[itemId, 30]]);
  setDate('2026-12-01');
  await launch();
  await pressEach('History', /GP-00001/, 'Cancel pass');
  await type('Reason', 'Sent back');
  await press('Cancel pass');
  await see(/Reason: Sent back/);
  await pressEach('Back', 'Reports', /Dispatch by receiver/);
  await seeRow(/^Bolt.*-30 pcs/s);
  await choosePeriod('Last month');
  await seeRow(/^Bolt.*1 pass ?30 pcs/s);
});

test('a clock far ahead of the last entry is asked about until it is said to be right', async () => {
  const { books, itemId } = await bolts('30');
  setDate('2027-03-01');
  await launch();
  await pressEach(/^Bolt/, 'Receive stock');
  await see('Is today Mar 1, 2027?');
  await press('It is wrong');
  await see(/Put the date right/);
  await press('The date is right');
  await eventually(() => expect(screen.queryByText(/Put the date right/)).toBeNull());

  await pressEach('Close', 'Receive stock');
  await type('Quantity', '5');
  await see(/35 pcs/);
  expect(screen.queryByText(/^Is today/)).toBeNull();
  await press('Save');
  await stockBecomes(books, itemId, '35');
});
