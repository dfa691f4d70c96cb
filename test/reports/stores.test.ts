import { adjustStock, giveLots } from '@/data/items/stock';
import { recordReturn, writeOff } from '@/data/records/returns';
import { transferStock } from '@/data/records/transfers';
import { REPORTS } from '@/features/reports/definitions/catalogue';
import { reportSheet } from '@/features/reports/exported';

import { depot, lateOn, line, LOAN, MAIN, paper } from '../stock/depot';
import { csvRows } from '../support/sheets';

jest.mock('@/data/reports/sizes', () => ({ BATCH_ROWS: 2, SLICE_ROWS: 3 }));

const NOW = new Date(2027, 0, 10).getTime();
const sheet = (books, name, args = {}) =>
  csvRows(reportSheet(REPORTS[name], books, { period: null, now: NOW, ...args }));

/** The named cells of each exported row that has any. */
async function cells(books, name, headings: string, args = {}) {
  const rows = await sheet(books, name, args);
  return rows
    .map((row) =>
      headings
        .split(', ')
        .map((heading) => row[heading])
        .filter(Boolean)
        .join(' '),
    )
    .filter(Boolean);
}

/** Main starts with 100 and ends with 52. Yard ends with 19. */
async function twoStores() {
  const store = await depot();
  const { add, addYard, run, issue, on, undo } = store;
  const itemId = await add('Cement', { opening: '100' });
  await add('Rope', { opening: '5' });
  const yard = await addYard();
  const of = (quantity: number) => [{ itemId, quantity: String(quantity) }];
  on('2027-01-02');
  await run(transferStock, paper(of(30), { storeId: MAIN, toStoreId: yard }));
  on('2027-01-04');
  await issue(of(7), { storeId: yard });
  await issue(of(18), { storeId: MAIN, header: { partyName: 'Meena' } });
  await issue(of(3), { storeId: yard, header: { partyName: 'Meena' }, ...lateOn('2027-01-03') });
  const mistaken = await issue(of(4), { storeId: yard });
  on('2027-01-05');
  await undo(mistaken);
  await run(adjustStock, { itemId, storeId: yard, mode: 'remove', quantity: '1', reason: 'Torn' });
  return { ...store, itemId, yard };
}

test('a transfer has its own column for one store, and none for all', async () => {
  const { books, yard } = await twoStores();
  const summary = (args) =>
    cells(books, 'summary', 'Item, Opening, In, Out, Transfers, Adjusted, Closing', args);
  expect(await summary({})).toEqual(['Cement 0 100 28 -1 71', 'Rope 0 5 0 0 5', '0 105 28 -1 76']);
  expect(await summary({ storeId: yard })).toEqual(['Cement 0 0 10 30 -1 19', '0 0 10 30 -1 19']);
  expect((await summary({ storeId: MAIN }))[0]).toBe('Cement 0 100 18 -30 0 52');
  const period = { from: '2027-01-04', to: '2027-01-04' };
  expect((await summary({ storeId: yard, period }))[0]).toBe('Cement 27 0 11 0 0 16');
});

test('the ledger of one store has that store’s balances, whatever else narrows it', async () => {
  const { books, yard, itemId } = await twoStores();
  const ledger = (args) => cells(books, 'ledger', 'Change, Balance', { storeId: yard, ...args });
  expect(await ledger({})).toEqual(['30 30', '-7 23', '-3 20', '-4 16', '4 20', '-1 19', '19']);
  expect(await ledger({ period: { from: '2027-01-04', to: '2027-01-04' } })).toEqual([
    '-7 23',
    '-4 16',
    '-11',
  ]);
  expect(await ledger({ itemId, partyId: 2 })).toEqual(['-3 20', '-3']);
});

test('the register, dispatch and adjustments take one store', async () => {
  const { books, yard } = await twoStores();
  expect(await cells(books, 'register', 'Number', { storeId: MAIN })).toEqual(['GP-00002', 'Total']);
  expect(await cells(books, 'dispatch', 'Receiver, Quantity', { storeId: yard })).toEqual([
    'Meena 3',
    'Ravi 7',
    'Total 10',
    'Meena · 1 pass · 3 pcs',
    'Ravi · 1 pass · 7 pcs',
  ]);
  expect(await cells(books, 'adjustments', 'Store, Change, Balance', { storeId: yard })).toEqual([
    'Yard -1',
    '-1',
  ]);
  expect(await sheet(books, 'adjustments', { storeId: MAIN })).toEqual([]);
});

test('a plain store’s exports have no column for stores or lots', async () => {
  const { books, add, issue } = await depot();
  await issue([{ itemId: await add('Rope', { opening: '5' }), quantity: '1' }], LOAN);
  for (const name of ['register', 'summary', 'ledger', 'returnables'])
    expect(Object.keys((await sheet(books, name))[0]!).join()).not.toMatch(/Store|Batch|Transfers/);
});

test('goods that are not stock, and job work, are dispatched, out, lost and taken back', async () => {
  const { books, add, addYard, issue, run, back, undo, on } = await depot();
  const storeId = await addYard();
  const bar = await add('Bar', { unit: 'kg', opening: '500', storeId });
  const free = { description: 'Die', unit: { code: 'pcs', wholeOnly: true } };
  const pass = await issue(
    [
      { itemId: bar, quantity: '500' },
      { itemId: -1, quantity: '3', free },
    ],
    { ...LOAN, storeId },
  );
  const madeInto = [line({ itemId: await add('Shaft'), quantity: '120' })];
  await run(recordReturn, { ...back(pass, [{ itemId: bar, quantity: '480', madeInto }]), storeId: MAIN });
  await run(writeOff, { ...back(pass, [{ itemId: -2, quantity: '1' }]), note: 'Cracked', reason: 'Cracked' });

  const read = async (name, headings, args = {}) =>
    (await cells(books, name, `Item, ${headings}`, { storeId, ...args })).filter((row) => /^[A-Z]/.test(row));
  expect(await read('dispatch', 'Quantity, Passes')).toEqual(['Bar 500 1', 'Die 3 1']);
  expect(await read('returnables', 'Issued, Still out')).toEqual(['Bar 500 20', 'Die 3 2']);
  expect(await read('returnables', 'Issued', { storeId: MAIN })).toEqual([]);
  expect(await read('losses', 'Quantity')).toEqual(['Die 1']);
  on('2027-01-02');
  await undo(pass);
  const period = { from: '2027-01-02', to: '2027-01-02' };
  expect(await read('dispatch', 'Quantity, Passes', { period })).toEqual(['Bar -20 -1', 'Die -2 -1']);
});

test('giving stock a batch is no adjustment', async () => {
  const { books, add, run } = await depot();
  const itemId = await add('Glue', { opening: '100', tracking: 'batch' });
  await run(giveLots, { itemId, lots: [{ code: 'X1', quantity: '40' }] });
  expect(await cells(books, 'ledger', 'Batch or serial, Change')).toEqual(['100', '-40', 'X1 40', '100']);
  expect(await sheet(books, 'adjustments')).toEqual([]);
  expect((await sheet(books, 'summary'))[0]).toMatchObject({ In: '100', Adjusted: '0' });
});

test('stock by expiry lists what is held, the earliest first', async () => {
  const { books, add, addYard, receive, issue } = await depot();
  const itemId = await add('Syrup', { tracking: 'batch' });
  const yard = await addYard();
  const lot = (code: string, quantity: string, expiresOn?: string) => ({ code, quantity, expiresOn });
  await receive(
    itemId,
    [lot('A', '40', '2027-12-31'), lot('B', '5', '2027-01-02'), lot('C', '10', '2027-01-09'), lot('D', '1')],
    MAIN,
  );
  await receive(itemId, [lot('E', '6', '2027-01-10')], yard);
  await issue([{ itemId, quantity: '7' }], { storeId: MAIN });
  const expiry = (args = {}) => cells(books, 'expiry', 'Batch or serial, Store, Days left, Quantity', args);
  expect(await expiry()).toEqual(['C Main -1 8', 'E Yard 0 6', 'A Main 355 40', '54']);
  expect(await expiry({ storeId: yard })).toEqual(['E Yard 0 6', '6']);
});
