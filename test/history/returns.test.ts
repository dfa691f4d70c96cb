import { getRecord } from '@/data/records/records';
import { undoRecord } from '@/data/records/undo';
import {
  countOverdue,
  listSettlements,
  outstandingOfItem,
  outstandingOnPass,
  recordReturn,
  writeOff,
} from '@/data/records/returns';
import { receiveStock } from '@/data/items/stock';
import { listMovements } from '@/data/reports/item-ledger';

import { issue, must, stockOf, type Amounts } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { allRows } from '../support/rows';
import { codes, numbers, stockYard, typedLines } from './yard';

async function lend() {
  const clock = { now: new Date(2027, 2, 10, 9).getTime() };
  const { books } = await openNodeBooks({ now: () => clock.now });
  const yard = await stockYard(books);
  const pass = await issue(
    books,
    [
      [yard.drill, 5],
      [yard.cement, '2.5'],
    ],
    { partyName: 'Workshop', dueOn: '2027-03-12' },
  );
  clock.now = new Date(2027, 2, 15, 9).getTime();
  const giveBack = (amounts: Amounts, datedOn = '2027-03-15', token?: string) =>
    books.write(
      recordReturn,
      { passId: pass.id, lines: typedLines(amounts), datedOn, note: 'Clean' },
      { token },
    );
  const out = async () =>
    (await books.read(outstandingOnPass, pass.id)).map(({ sku, quantity }) => [sku, quantity]);
  const movements = async (itemId: number) =>
    (await books.read(listMovements, { itemId })).rows.map(({ type, effect, delta }) => [
      effect === 'entry' ? type : effect,
      delta,
    ]);
  return { books, ...yard, pass, giveBack, out, movements };
}

test('5 out, 3 back, then 3 more: the last is refused, 2 are outstanding, and cancelling restores 2', async () => {
  const { books, drill, pass, giveBack, out, movements } = await lend();
  must(await giveBack([[drill, 3]]));
  const before = await allRows(books);
  expect(await giveBack([[drill, 3]])).toEqual({
    ok: false,
    problems: [{ code: 'moreThanOut', item: 'Drill', out: 2000, unit: 'pcs', field: `line-${drill}` }],
  });
  expect(await allRows(books)).toEqual(before);
  expect(await out()).toEqual([
    ['DRL-1', 2000],
    ['CEM-1', 2500],
  ]);

  must(await books.write(undoRecord, { id: pass.id, reason: 'Mistake' }));
  expect(await movements(drill)).toEqual([
    ['undo', 2000],
    ['return', 3000],
    ['issue', -5000],
    ['opening', 10_000],
  ]);
  expect(await out()).toEqual([]);
  expect(codes(await giveBack([[drill, 1]]))).toEqual(['alreadyCancelled']);
});

test('40 in stock, 4 issued and cancelled twice leaves 40 and one movement back', async () => {
  const { books, ladder, movements } = await lend();
  must(await books.write(receiveStock, { itemId: ladder, quantity: '20', reason: 'Bought' }));
  const { id } = await issue(books, [[ladder, 4]]);
  const cancel = () => books.write(undoRecord, { id, reason: 'Truck left' });
  expect((await Promise.all([cancel(), cancel()])).map(codes)).toEqual([[], ['alreadyCancelled']]);
  expect(await stockOf(books, ladder)).toBe('40');
  expect((await movements(ladder)).filter(([type]) => type === 'undo')).toHaveLength(1);
});

test('a return is a numbered record under the pass and its party, and happens once', async () => {
  const { books, drill, cement, pass, giveBack } = await lend();
  const press = () =>
    giveBack(
      [
        [cement, '0.3'],
        [drill, ''],
      ],
      '2027-03-11',
      'one',
    );
  const [receipt, again] = (await Promise.all([press(), press()])).map(must);
  expect(again).toEqual(receipt);
  expect(await books.read(getRecord, receipt!.id)).toMatchObject({
    kind: 'return',
    number: 'RET-00001',
    parent: pass,
    partyName: 'Workshop',
    day: '2027-03-11',
    remarks: 'Clean',
    lines: [{ sku: 'CEM-1', quantity: 300 }],
  });
  expect(await stockOf(books, cement)).toBe('47.8');
});

test('bad returns are refused and change nothing', async () => {
  const { books, drill, ladder, cement, giveBack } = await lend();
  const before = await allRows(books);
  expect(codes(await giveBack([[drill, 1]], '2027-03-09'))).toEqual(['returnBeforeIssue']);
  expect(codes(await giveBack([[drill, 1]], '2027-03-16'))).toEqual(['dayInFuture']);
  expect(codes(await giveBack([[drill, 1]], '2027-02-30'))).toEqual(['notADate']);
  expect(
    codes(
      await giveBack([
        [drill, 0],
        [cement, ''],
      ]),
    ),
  ).toEqual(['noQuantities']);
  expect(
    codes(
      await giveBack([
        [drill, 3],
        [drill, 3],
      ]),
    ),
  ).toEqual(['moreThanOut']);
  expect(
    codes(
      await giveBack([
        [drill, '0.5'],
        [ladder, 1],
        [cement, '2.501'],
      ]),
    ),
  ).toEqual(['notWhole', 'moreThanOut', 'notOut']);
  expect(await allRows(books)).toEqual(before);
});

test('a plain pass takes no return', async () => {
  const { books, ladder } = await lend();
  const { id: passId } = await issue(books, [[ladder, 1]]);
  const values = { passId, lines: typedLines([[ladder, 1]]), datedOn: '2027-03-15', note: '' };
  expect(codes(await books.write(recordReturn, values))).toEqual(['nothingOut']);
});

test('the cap on stock never turns a return away', async () => {
  const { books, drill, giveBack } = await lend();
  must(await books.write(receiveStock, { itemId: drill, quantity: '9999994', reason: 'Bought' }));
  must(await giveBack([[drill, 5]]));
  expect(await stockOf(books, drill)).toBe('10000004');
});

test('a write-off needs a reason, moves no stock, and closes the pass with the returns', async () => {
  const { books, drill, cement, pass, giveBack, out } = await lend();
  const lose = (reason: string) =>
    books.write(writeOff, { passId: pass.id, lines: typedLines([[drill, 1]]), reason });
  expect(codes(await lose(' '))).toEqual(['required']);
  expect(must(await lose('Stolen')).number).toBe('WOFF-00001');
  expect(await stockOf(books, drill)).toBe('5');

  must(
    await giveBack([
      [drill, 4],
      [cement, '2.5'],
    ]),
  );
  expect(await out()).toEqual([]);
  expect(await stockOf(books, drill)).toBe('9');
  expect(codes(await lose('Again'))).toEqual(['nothingOut']);
  expect(await books.read(listSettlements, pass.id)).toMatchObject([
    { kind: 'writeOff', remarks: 'Stolen' },
    { kind: 'return' },
  ]);
});

test('a pass is overdue from the day after its due date, until it is settled', async () => {
  const { books, drill, cement, giveBack } = await lend();
  await issue(books, [[drill, 2]], { partyName: 'East depot', dueOn: '2027-03-20' });
  await issue(books, [[drill, 1]]);
  expect(await books.read(countOverdue, '2027-03-12')).toBe(0);
  expect(await books.read(countOverdue, '2027-03-13')).toBe(1);
  expect(await numbers(books, { open: true })).toEqual(['GP-00002', 'GP-00001']);
  expect(await numbers(books, { overdueOn: '2027-03-15' })).toEqual(['GP-00001']);
  expect(await books.read(outstandingOfItem, drill)).toMatchObject([
    { partyName: 'Workshop', quantity: 5000 },
    { partyName: 'East depot', quantity: 2000 },
  ]);

  must(
    await giveBack([
      [drill, 5],
      [cement, '2.5'],
    ]),
  );
  expect(await books.read(countOverdue, '2027-03-15')).toBe(0);
  expect(await numbers(books, { open: true })).toEqual(['GP-00002']);
});
