import { fireEvent, screen } from '@testing-library/react-native';

import { deleteItem } from '@/data/items/items';
import { adjustStock, receiveStock } from '@/data/items/stock';
import { recordReturn, writeOff } from '@/data/records/returns';

import { importInto } from '../import/support';
import { addLine } from '../passes/steps';
import { launch, press, see, type } from '../support/app';
import { addItem, issue, must, stockOf } from '../support/books';
import { booksOpenedOn, choosePeriod, count, pressEach, seeRow, setDate, stockBecomes } from './calendar';

async function bolts(opening: string) {
  const books = await booksOpenedOn('2026-11-10');
  return { books, itemId: await addItem(books, { sku: 'Bolt', opening }) };
}

async function confirm(action: string, answer?: RegExp) {
  await press(action);
  if (answer) await press(answer);
  await type('Reason', 'Mistake');
  await press(action);
}

async function fiveLent() {
  const { books, itemId } = await bolts('10');
  const { id: passId } = await issue(books, [[itemId, 5]], { dueOn: '2026-11-12' });
  return { books, itemId, all: { passId, lines: [{ itemId, quantity: '5' }] } };
}

test('a return saved by mistake is undone, and the pass is open again', async () => {
  const { books, itemId, all } = await fiveLent();
  must(await books.write(recordReturn, { ...all, datedOn: '2026-11-10', note: '' }));
  await launch();
  await pressEach('History', /RET-00001/);
  await confirm('Undo');
  await see(/^Undone on .* Reason: Mistake/);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  await press('Against pass GP-00001');
  await see('5 pcs still out');
  await see('Record return');
  expect(await stockOf(books, itemId)).toBe('5');
});

test('it is refused, naming the item, once the goods have been issued again', async () => {
  const { books, itemId, all } = await fiveLent();
  must(await books.write(recordReturn, { ...all, datedOn: '2026-11-10', note: '' }));
  await issue(books, [[itemId, 10]]);
  await launch();
  await pressEach('History', /RET-00001/);
  await confirm('Undo');
  await see(/Not enough Bolt/);
  await see(/^This cannot be undone/);
  expect(await stockOf(books, itemId)).toBe('0');
});

test('a write-off is among the losses, and is undone from there', async () => {
  const { books, all } = await fiveLent();
  must(await books.write(writeOff, { ...all, reason: 'Lost on site' }));
  await launch();
  await pressEach('Reports', /Losses by holder/, /Bolt.*Lost on site.*5 pcs/s);
  await confirm('Undo');
  await see(/^Undone on/);
  await press('Back');
  await seeRow(/Undone · Mistake.*-5 pcs/s);
  await see('0 pcs');
});

test('undoing a count keeps what moved after it', async () => {
  const { books, itemId } = await bolts('100');
  const { number } = await count(books, itemId, '90');
  await issue(books, [[itemId, 20]]);
  await launch();
  await pressEach('History', new RegExp(number));
  await confirm('Undo');
  await stockBecomes(books, itemId, '80');
});

test.each([
  ['never left', '100', /No, only the entry was wrong/],
  ['come back now', '70', /Yes, goods move now/],
])('cancelling a pass after a count asks about its goods, which %s', async (_, counted, answer) => {
  const { books, itemId } = await bolts('100');
  await issue(books, [[itemId, 30]]);
  await count(books, itemId, counted);
  await launch();
  await pressEach('History', /GP-00001/);
  await confirm('Cancel pass');
  await see(/Say whether goods move now/);
  await pressEach(answer, 'Cancel pass');
  await see(/Reason: Mistake/);
  expect(await stockOf(books, itemId)).toBe('100');
});

test('a reissue after a count asks on Review which came first', async () => {
  const { books, itemId } = await bolts('100');
  await issue(books, [[itemId, 30]]);
  await count(books, itemId, '100');
  await launch();
  await pressEach('History', /GP-00001/, 'Cancel and reissue');
  await type('Reason', 'Wrong truck');
  await press('Next');
  await type('Vehicle number', 'KA05XY77');
  await press('Next');
  await type('Quantity of Bolt', '30');
  await pressEach('Next', /The count came first/, 'Issue');
  await stockBecomes(books, itemId, '70');
});

test('a receipt is undone from its item’s movements, with no goods moving', async () => {
  const { books, itemId } = await bolts('100');
  must(await books.write(receiveStock, { itemId, quantity: '50', reason: 'Delivery' }));
  await count(books, itemId, '100');
  await launch();
  await pressEach(/^Bolt/, /^Received/);
  await confirm('Undo', /No, only the entry was wrong/);
  await see(/^Undone on/);
  await press('Back');
  await seeRow(/^Undone: Received.*−50/s);
  await seeRow(/^Difference corrected.*Stock received was reversed.*\+50/s);
  expect(await stockOf(books, itemId)).toBe('100');
});

test('an adjustment is found in History by its kind, and undone', async () => {
  const { books, itemId } = await bolts('100');
  must(await books.write(adjustStock, { itemId, mode: 'remove', quantity: '70', reason: 'Lost' }));
  await issue(books, [[itemId, 1]]);
  await launch();
  await pressEach('History', /^Kind of record/, /Stock removed$/, /Stock removed.*Lost.*Bolt \(70 pcs\)/s);
  await confirm('Undo');
  await stockBecomes(books, itemId, '99');
});

test('an import’s stock changes are undone from History', async () => {
  const { books, itemId } = await bolts('100');
  must(
    await importInto(books, 'SKU,Name,Qty\nBolt,Bolt,40\nNut,Nut,6', { setStock: true, reason: 'From file' }),
  );
  await launch();
  await pressEach('History', /^Imported stock/);
  await see('−60 pcs');
  await confirm('Undo');
  await stockBecomes(books, itemId, '100');
});

test('a deleted item keeps its past in the summary', async () => {
  const { books, itemId } = await bolts('100');
  must(await books.write(adjustStock, { itemId, mode: 'remove', quantity: '70', reason: 'Lost' }));
  setDate('2026-12-03');
  must(await books.write(deleteItem, { id: itemId, reason: 'No longer kept' }));
  await launch();
  await pressEach('Reports', /Stock summary/);
  await seeRow(/Bolt.*Deleted since.*Opening ?30.*Adjusted ?−30 ?Closing ?0/s);
  await choosePeriod('Last month');
  await seeRow(/In ?100.*Adjusted ?−70 ?Closing ?30/s);
});

test('a due date is changed, and the pass keeps its number and check code', async () => {
  await fiveLent();
  setDate('2026-11-15');
  await launch();
  await pressEach('History', /GP-00001.*Overdue/s);
  const [code] = await see(/^[\dA-F]{4}-[\dA-F]{4}-[\dA-F]{4}$/);
  const checkCode = String(code!.props.children);
  await pressEach('More', /Change due date/, 'In 7 days', 'Save');
  await see('Due date changed · Due back Nov 22, 2026');
  await see('Open');
  await see(checkCode);
  await pressEach('More', /Change due date/, 'No due date', 'Save');
  await see('Due date changed · No due date');
});

test('a returnable pass needs no due date', async () => {
  await bolts('10');
  await launch();
  await press('New gate pass');
  await type('Receiver name', 'North depot');
  await fireEvent(screen.getByLabelText('Returnable'), 'valueChange', true);
  await pressEach('By hand', 'Next');
  await addLine('Bolt', '2');
  await pressEach('Next', 'Issue');
  await see('2 pcs still out');
  await see('No due date');
});
