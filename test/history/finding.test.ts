import { linesTable } from '@/common/tables/lines-table';
import { historyTable } from '@/common/tables/list-tables';
import { updateItem } from '@/data/items/items';
import { listHistory } from '@/data/records/history';
import { recordReturn } from '@/data/records/returns';
import { transferStock } from '@/data/records/transfers';
import { setChallans } from '@/data/settings/challans';
import { EMPTY_ITEM } from '@/domain/items/item';
import { checkCode } from '@/domain/records/seal';
import { numbersMeant } from '@/domain/records/search-key';

import { depot, lateOn, line, LOAN, MAIN, paper } from '../stock/depot';
import { csvRows } from '../support/sheets';
import { numbers } from './yard';

jest.mock('@/data/reports/sizes', () => ({ BATCH_ROWS: 2, SLICE_ROWS: 3 }));

const MOTOR = {
  itemId: -1,
  quantity: '1',
  free: { description: 'Lathe motor', unit: { code: 'pcs', wholeOnly: true } },
};

test('a record is found by anything on it, in any mix of words', async () => {
  const { books, add, issue, run, undo, on, record } = await depot();
  const rope = await add('Rope', { sku: 'R', opening: '50' });
  const glue = await add('Glue', { tracking: 'batch', openingLots: [{ code: 'LOT/77-B', quantity: '9' }] });
  on('2027-01-03');
  const header = { vehicleNo: 'KA-05-MN-7788', driverName: 'Imran', destination: 'Hosur', remarks: 'Urgent' };
  const first = await issue([{ itemId: rope, quantity: '1', remark: 'Frayed' }, MOTOR], { header });
  const second = await issue([{ itemId: glue, quantity: '2' }], {
    header: { vehicleNo: 'TN10AB4455' },
    ...lateOn('2027-01-02'),
  });
  await issue([{ itemId: rope, quantity: '1' }], { header: { partyName: 'Meena', vehicleNo: 'DL9' } });
  await undo(second);
  await run(updateItem, { id: rope, values: { ...EMPTY_ITEM, sku: 'R', name: 'Cord' } });

  const found = {
    'GP-00001': [
      'imran',
      'hosur urgent',
      'frayed',
      'lathe',
      'ravi rope',
      'cord ravi',
      'KA05MN7788',
      'ka05 mn7788',
      'gp1 motor',
      checkCode((await record(first)).seal!),
    ],
    'GP-00002': ['lot/77-b', 'LOT77B', 'lot-77b', 'TN-10-AB-4455', 'pad1', 'GP2', 'ravi mistake'],
    'GP-00003 GP-00001': ['rope', 'cord'],
    '': ['meena glue', 'gp2 rope', '...'],
  };
  for (const [expected, searches] of Object.entries(found))
    for (const search of searches)
      expect([search, (await numbers(books, { search })).join(' ')]).toEqual([search, expected]);
});

test('an exact number leads with its returns, comes once, and obeys the other filters', async () => {
  const { books, add, issue, run, back } = await depot();
  const one = [{ itemId: await add('Rope', { opening: '50' }), quantity: '1' }];
  await run(recordReturn, back(await issue(one, LOAN), one));
  for (let pass = 0; pass < 3; pass++) await issue(one, { header: { remarks: 'Rest of GP-00001' } });

  const listed = [];
  for (let after: number | null | undefined; after !== null;) {
    const page = await books.read(listHistory, { search: 'GP-00001', size: 2, after });
    listed.push(...page.rows.map(({ number }) => number));
    after = page.next;
  }
  expect(listed).toEqual(['GP-00001', 'RET-00001', 'GP-00004', 'GP-00003', 'GP-00002']);
  expect(await numbers(books, { search: 'gp1', kind: 'return' })).toEqual(['RET-00001']);
  expect(await numbers(books, { search: 'gp1', period: { from: '2027-02-01', to: '2027-02-28' } })).toEqual(
    [],
  );
});

test.each([
  ['GP-261', [[1, 261]]],
  ['gp/26-1', [[2, 1]]],
  ['GP 26 1', [[2, 1]]],
  [
    'GP2600001',
    [
      [1, 2600001],
      [2, 1],
    ],
  ],
  ['2027-4', [[3, 4]]],
  [
    '٤',
    [
      [1, 4],
      [2, 4],
      [3, 4],
    ],
  ],
  ['GP', []],
])('%s as a number', (typed, meant) => {
  const series = ['GP', 'GP/26', '2027'].map((prefix, at) => ({ id: at + 1, prefix }));
  expect(numbersMeant(typed, series)).toEqual(meant);
});

test('the export of every line holds each field of the line and its record', async () => {
  const { books, add, addYard, issue, run, back, undo } = await depot();
  const bar = await add('Bar', { unit: 'kg', opening: '500', rate: '61.99', taxRate: '18' });
  const openingLots = [
    { code: 'A', quantity: '200', expiresOn: '2027-06-30' },
    { code: 'B', quantity: '99' },
  ];
  const bolt = await add('Bolt', {
    tracking: 'batch',
    openingLots,
    packs: [{ name: 'box', size: '100', barcodes: [] }],
  });
  const yard = await addYard();
  await run(setChallans, true);
  const pass = await issue(
    [
      { itemId: bar, quantity: '12.5' },
      { itemId: bolt, packId: 1, packs: '2', quantity: '30', remark: 'Oiled' },
      MOTOR,
    ],
    { header: { dueOn: '', gross: '5200', tare: '4000', driverName: 'Imran', partyAddress: 'Mill Road' } },
  );
  const madeInto = [line({ itemId: await add('Shaft'), quantity: '3' })];
  await run(recordReturn, back(pass, [{ itemId: bar, quantity: '10', madeInto }]));
  await undo(
    await run(transferStock, paper([{ itemId: bar, quantity: '5' }], { storeId: MAIN, toStoreId: yard })),
  );

  expect(await csvRows(linesTable(books, {}))).toMatchObject([
    {
      Type: 'Transfer',
      Store: 'Main',
      'To store': 'Yard',
      Status: 'Cancelled',
      'Reason for cancelling': 'Mistake',
    },
    { Number: 'RET-00001', Item: 'Bar', 'Used up': 'Yes', 'Settles line': '1', 'Against pass': 'GP-00001' },
    { Item: 'Shaft', Quantity: '3', 'Made from line': '1' },
    {
      Item: 'Bar',
      'Still out': '2.5',
      'Taxable value': '774.88',
      Tax: '139.48',
      'Total value': '914.36',
      'Net weight': '1200',
    },
    {
      Quantity: '230',
      Packs: '2',
      'Pack name': 'box',
      'Batch or serial': 'A: 200 · B: 30',
      Expiry: '2027-06-30 · –',
      'Line remark': 'Oiled',
    },
    {
      Item: 'Lathe motor',
      'Not stock': 'Yes',
      'Total value': '',
      Driver: 'Imran',
      Address: 'Mill Road',
      Returnable: 'Open',
    },
  ]);
  expect(await csvRows(historyTable(books, { search: 'lathe' }))).toMatchObject([
    { Number: 'GP-00001', Goods: 'Bar (12.5 kg) · Bolt (230 pcs) · …', Store: 'Main' },
  ]);
});
