import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { undoRecord } from '@/data/records/undo';
import { recordInward } from '@/data/records/inward';
import { issuePass } from '@/data/records/passes';
import { adjustmentsByReason } from '@/data/reports/adjustments';
import { dispatchByReceiver } from '@/data/reports/dispatch';
import { itemLedger } from '@/data/reports/item-ledger';
import { passesPerDay } from '@/data/reports/passes-per-day';
import { passRegister } from '@/data/reports/register';
import { reorderList } from '@/data/reports/reorder';
import { openReturnables } from '@/data/reports/returnables';
import { stockSummary } from '@/data/reports/stock-summary';
import { stockTrend } from '@/data/reports/stock-trend';
import { changeDueDate, recordReturn, writeOff } from '@/data/records/returns';
import { adjustStock } from '@/data/items/stock';
import { reportPages } from '@/printouts/report-pages';
import { createItem } from '@/data/items/new-items';
import { EMPTY_ITEM } from '@/domain/items/item';
import { reportTable } from '@/features/reports/exported';
import { REPORTS } from '@/features/reports/definitions/catalogue';
import { REPORT_NAMES } from '@/features/reports/definitions/report';
import { describeMovement } from '@/i18n/record-words';
import { correctDate } from '@/data/records/redate';
import { readRestatements } from '@/features/reports/restated';
import { speak } from '@/i18n/languages';

import { ENGLISH } from '../printing/records';
import { addItem, issue, must, passValues, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { readReport } from './read-report';

// Tiny batches, so that a few records cross every boundary that a million would.
jest.mock('@/data/reports/sizes', () => ({ BATCH_ROWS: 2, SLICE_ROWS: 3 }));

const noon = (day: number) => new Date(2026, 2, day, 12).getTime();
const march = (from: number, to: number) => ({
  period: { from: `2026-03-${from}`, to: `2026-03-${to}` },
  now: noon(20),
});

async function aStoresMarch() {
  let now = noon(10);
  const opened = await openNodeBooks({ now: () => now++ });
  const { books } = opened;
  await setUpBusiness(books);
  const bolts = await addItem(books, { sku: 'BOLT', opening: '100', threshold: '90' });
  const drills = await addItem(books, { sku: 'DRILL', opening: '8' });
  const sand = await addItem(books, { sku: 'SAND', unit: 'kg', opening: '50.5' });

  now = noon(11);
  await issue(
    books,
    [
      [bolts, 10],
      [sand, '0.5'],
    ],
    { partyName: 'Annexe' },
  );
  const mistaken = await issue(books, [[bolts, 30]], { partyName: 'Bridge site' });
  await issue(books, [[bolts, 5]], { partyName: 'ANNEXE' });
  const lent = await issue(books, [[drills, 5]], { partyName: 'Bridge site', dueOn: '2026-03-17' });
  const note = must(await books.write(recordInward, passValues([[sand, 7]], { partyName: 'Quarry' })));

  now = noon(12);
  must(await books.write(undoRecord, { id: mistaken.id, reason: 'Wrong site' }));
  must(await books.write(undoRecord, { id: note.id, reason: 'Twice' }));
  await setUpBusiness(books, {}, { nextNumber: '10' });
  const last = await issue(books, [[bolts, 5]], { partyName: 'Annexe' });
  await issue(books, [[drills, 1]], { partyName: 'Canteen', dueOn: '2026-03-20' });
  const back = (quantity: string) => ({ passId: lent.id, lines: [{ itemId: drills, quantity }] });
  must(await books.write(recordReturn, { ...back('2'), datedOn: '2026-03-12', note: '' }));
  const lost = must(await books.write(writeOff, { ...back('1'), reason: 'Broken' }));
  for (const [itemId, mode, quantity, reason] of [
    [bolts, 'remove', '2', 'Damaged'],
    [sand, 'add', '1', 'Found'],
    [sand, 'remove', '1.25', 'damaged'],
  ] as const) {
    must(await books.write(adjustStock, { itemId, mode, quantity, reason }));
  }
  const countId = must(await books.write(startCount, { categoryId: null, hideBook: false }));
  must(await books.write(enterCount, { countId, itemId: bolts, counted: '75' }));
  must(await books.write(postCount, { countId, note: '' }));
  return { ...opened, bolts, drills, sand, lent, lost, last, setClock: (to: number) => (now = to) };
}

const registerOf = async (
  ...args: Parameters<typeof readReport> extends [unknown, ...infer Rest] ? Rest : never
) =>
  (await readReport(passRegister, ...args)).map((row) =>
    row.entry === 'gap'
      ? `${row.first}..${row.last} ${row.reason}`
      : [row.number, row.undoing?.reason, row.outsidePeriod && 'outside'].filter(Boolean).join(' '),
  );

test('the register accounts for every number in every series', async () => {
  const { books, bolts, setClock } = await aStoresMarch();
  await setUpBusiness(books, {}, { prefix: 'X' });
  for (const day of [14, 13, 14]) {
    setClock(noon(day));
    await issue(books, [[bolts, 1]]);
  }
  const eleventh = ['GP-00001', 'GP-00002 Wrong site', 'GP-00003', 'GP-00004'];
  const twelfth = ['GP-00005..GP-00009 start', 'GP-00010', 'GP-00011'];
  expect(await registerOf(books)).toEqual([...eleventh, ...twelfth, 'X-00001', 'X-00002', 'X-00003']);
  expect(await registerOf(books, march(11, 11))).toEqual(eleventh);
  expect(await registerOf(books, march(12, 12))).toEqual(twelfth);
  expect(await registerOf(books, march(14, 14))).toEqual(['X-00001', 'X-00002 outside', 'X-00003']);
  expect(await registerOf(books, march(15, 19))).toEqual([]);
});

test('the register explains numbers lost to a restore, and flags those that nothing explains', async () => {
  const { books, connection } = await aStoresMarch();
  await connection.exec(`
    PRAGMA foreign_keys = OFF; DROP TRIGGER records_kept;
    DELETE FROM records WHERE number IN ('GP-00001', 'GP-00004');
    UPDATE series SET highest = 17, next_number = 18 WHERE key = 'gp';
    INSERT INTO gaps (series_id, first, last, reason, created_at) VALUES (1, 12, 15, 'restore', ${noon(13)})`);
  expect(await registerOf(books)).toEqual([
    'GP-00001..GP-00001 missing',
    'GP-00002 Wrong site',
    'GP-00003',
    'GP-00004..GP-00004 missing',
    'GP-00005..GP-00009 start',
    'GP-00010',
    'GP-00011',
    'GP-00012..GP-00015 restore',
    'GP-00016..GP-00017 missing',
  ]);
});

test('the summary takes cancellations off the flow that they reverse', async () => {
  const { books } = await aStoresMarch();
  const figures = async (from: number, to: number) =>
    (await readReport(stockSummary, books, march(from, to))).map((row) => [
      row.sku,
      ...[row.opening, row.in, row.out, row.adjusted, row.closing].map((each) => each / 1000),
    ]);
  expect(await figures(11, 12)).toEqual([
    ['BOLT', 100, 0, 20, -5, 75],
    ['DRILL', 8, 2, 6, 0, 4],
    ['SAND', 50.5, 0, 0.5, -0.25, 49.75],
  ]);
  expect(await figures(11, 11)).toEqual([
    ['BOLT', 100, 0, 45, 0, 55],
    ['DRILL', 8, 0, 5, 0, 3],
    ['SAND', 50.5, 7, 0.5, 0, 57],
  ]);
  expect(await readReport(stockSummary, books, { period: { from: '2026-02-01', to: '2026-02-28' } })).toEqual(
    [],
  );
});

test('the ledger narrows to an item or a party', async () => {
  const { books, drills } = await aStoresMarch();
  const ofItem = await readReport(itemLedger, books, { ...march(11, 12), itemId: drills });
  expect(ofItem.map((row) => [row.number, row.partyName, row.delta, row.balance])).toEqual([
    ['GP-00004', 'Bridge site', -5000, 3000],
    ['GP-00011', 'Canteen', -1000, 2000],
    ['RET-00001', 'Bridge site', 2000, 4000],
  ]);
  const [, bridge] = await readReport(dispatchByReceiver, books);
  const ofParty = await readReport(itemLedger, books, { partyId: bridge!.partyId });
  expect(ofParty.map(describeMovement)).toEqual(['Issued', 'Issued', 'Pass cancelled', 'Returned']);
});

test('dispatch takes off cancelled passes and never adds one unit to another', async () => {
  const { books } = await aStoresMarch();
  const rows = await readReport(REPORTS.dispatch.source, books);
  const views = rows.map((row, at) => REPORTS.dispatch.view(row, rows[at - 1]));
  const link = { ledger: { partyId: expect.any(Number) } };
  expect(views.map(({ heading, amount }) => [heading, amount])).toEqual([
    [{ title: 'Annexe', detail: '3 passes · 20 pcs · 0.5 kg', link }, '20 pcs'],
    [undefined, '0.5 kg'],
    [{ title: 'Bridge site', detail: '1 pass · 5 pcs', link }, '5 pcs'],
    [{ title: 'Canteen', detail: '1 pass · 1 pcs', link }, '1 pcs'],
  ]);
  expect((await books.read(passesPerDay, '2026-03-12')).slice(-3).map((day) => day.passes)).toEqual([
    0, 4, 2,
  ]);
});

test('returnables show what is still out, and are not overdue on the due date', async () => {
  const { books } = await aStoresMarch();
  expect(await readReport(openReturnables, books, march(10, 20))).toMatchObject([
    { number: 'GP-00004', issued: 5000, stillOut: 2000, daysOverdue: 3 },
    { number: 'GP-00011', issued: 1000, stillOut: 1000, daysOverdue: 0 },
  ]);
  expect(await readReport(openReturnables, books, march(12, 12))).toHaveLength(1);
});

test('adjustments gather under their reason, with totals for each unit', async () => {
  const { books } = await aStoresMarch();
  const rows = await readReport(adjustmentsByReason, books, march(12, 12));
  expect(rows.map((row, at) => [row.delta, REPORTS.adjustments.view(row, rows[at - 1]).heading])).toEqual([
    [-3000, { title: 'Stock count differences', detail: '3 pcs removed' }],
    [-2000, { title: 'Damaged', detail: '2 pcs removed · 1.25 kg removed' }],
    [-1250, undefined],
    [1000, { title: 'Found', detail: '1 kg added' }],
  ]);
});

test('a PDF of adjustments leaves out empty columns, and ends with the totals of each reason', async () => {
  const { books } = await aStoresMarch();
  const table = reportTable(REPORTS.adjustments, books, march(12, 12));
  const titles = { name: 'x', title: 'x', business: 'x', empty: 'None', totals: table.totals };
  const { html, width } = must(await reportPages(table, titles, ENGLISH));
  expect(width).toBe(595);
  expect(html).toMatch(/Balance[^]*>Damaged · 2 pcs removed · 1\.25 kg removed<[^]*>Found · 1 kg added</);

  const ledger = reportTable(REPORTS.ledger, books, march(10, 10));
  const openings = must(await reportPages(ledger, titles, ENGLISH)).html;
  expect([openings.includes('>Change<'), openings.includes('>Party<')]).toEqual([true, false]);
});

test('in Urdu, no exported cell holds a hidden direction mark', async () => {
  const { books } = await aStoresMarch();
  await speak('ur', () => undefined);
  const cells = [];
  for (const report of Object.values(REPORTS))
    for await (const page of reportTable(report, books, march(10, 20)).pages()) cells.push(...page.flat());
  await speak('en', () => undefined);
  expect(cells).toContain('Quarry');
  expect(cells.filter((cell) => /[\u2066-\u2069]/.test(String(cell)))).toEqual([]);
});

test('days of cover count only the days that the books have existed', async () => {
  const { books } = await aStoresMarch();
  // 20 issued in the 11 days from the 10th to the 20th, so 75 last 41 days.
  expect(
    await readReport(reorderList, books, { period: { from: '2026-01-01', to: '2026-12-31' }, now: noon(20) }),
  ).toMatchObject([{ sku: 'BOLT', shortfall: 15_000, issued: 20_000, daysOfCover: 41 }]);
  expect(await readReport(reorderList, books, march(15, 20))).toMatchObject([{ daysOfCover: null }]);
});

test('days of cover count only the days since the item existed', async () => {
  const { books, setClock } = await aStoresMarch();
  setClock(noon(19));
  await issue(books, [[await addItem(books, { sku: 'NEW', opening: '50', threshold: '40' }), 20]]);
  // 20 issued in two days, so 30 last three.
  expect((await readReport(reorderList, books, march(10, 20)))[0]).toMatchObject({
    sku: 'NEW',
    daysOfCover: 3,
  });
});

test('returnables follow a changed due date, and list a pass with none last', async () => {
  const { books, lent } = await aStoresMarch();
  must(await books.write(changeDueDate, { passId: lent.id, dueOn: '' }));
  expect(await readReport(openReturnables, books, march(10, 20))).toMatchObject([
    { number: 'GP-00011' },
    { number: 'GP-00004', dueOn: '', daysOverdue: 0 },
  ]);
});

test('losses stand under their holder, and an undoing takes one off on its own day', async () => {
  const { books, lost, setClock } = await aStoresMarch();
  setClock(noon(15));
  must(await books.write(undoRecord, { id: lost.id, reason: 'Found' }));
  const cells = async (from: number, to: number) =>
    (await readReport(REPORTS.losses.source, books, march(from, to))).map((row) =>
      REPORTS.losses.cells(row).join(' | '),
    );
  expect(await cells(10, 14)).toEqual([
    `Bridge site | 2026-03-12 | ${lost.number} | GP-00004 | DRILL | DRILL | pcs | 1000 | Broken`,
  ]);
  expect(await cells(15, 20)).toEqual([
    `Bridge site | 2026-03-15 | ${lost.number} | GP-00004 | DRILL | DRILL | pcs | -1000 | Undone · Found`,
  ]);
});

test('a report is said to be restated only where its own figures changed', async () => {
  const { books, sand, setClock } = await aStoresMarch();
  setClock(noon(18));
  const late = must(
    await books.write(issuePass, {
      ...passValues([[sand, 1]]),
      late: { day: '2026-03-15', paperNumber: '' },
    }),
  );
  const restatedOn = async (day: number) => {
    const names = [];
    for (const name of REPORT_NAMES)
      if ((await books.read(readRestatements, { name, period: march(day, day).period })).length > 0)
        names.push(name);
    return names;
  };
  const ofPasses = ['register', 'summary', 'ledger', 'dispatch'];
  expect(await restatedOn(14)).toEqual([]);
  expect(await restatedOn(15)).toEqual(ofPasses);
  expect(await restatedOn(16)).toEqual(['summary']);
  expect(await restatedOn(19)).toEqual([]);

  must(await books.write(correctDate, { id: late.id, day: '2026-03-14', reason: 'Misread' }));
  expect(await restatedOn(14)).toEqual(ofPasses);
  expect(await books.read(readRestatements, { name: 'register', period: null })).toMatchObject([
    { record: { number: late.number }, from: '2026-03-15', to: '2026-03-14' },
    { from: null, to: '2026-03-15' },
  ]);
});

test('an adjustment moved to another day counts once in its reason’s totals, and is one step of the chart', async () => {
  const { books, drills, setClock } = await aStoresMarch();
  setClock(noon(18));
  const { id } = must(
    await books.write(adjustStock, { itemId: drills, mode: 'remove', quantity: '1', reason: 'Stolen' }),
  );
  must(await books.write(correctDate, { id, day: '2026-03-15', reason: 'Noticed late' }));
  const [first] = await readReport(adjustmentsByReason, books, march(13, 20));
  expect(REPORTS.adjustments.view(first, undefined).heading).toEqual({
    title: 'Stolen',
    detail: '1 pcs removed',
  });
  const { points } = (await books.read(stockTrend, drills))!;
  expect(points.map(({ at, balance }) => [new Date(at).getDate(), balance / 1000])).toEqual([
    [10, 8],
    [11, 3],
    [12, 2],
    [12, 4],
    [15, 3],
  ]);
});

test('the chart of stock puts a late entry on its own day', async () => {
  const { books, drills } = await aStoresMarch();
  must(
    await books.write(issuePass, {
      ...passValues([[drills, 1]]),
      late: { day: '2026-03-10', paperNumber: '' },
    }),
  );
  const { points } = (await books.read(stockTrend, drills))!;
  expect(points.map((point) => point.balance / 1000)).toEqual([8, 7, 2, 1, 3]);
});

// Passes that never left has no figures that must agree, and drops a pass as soon as it is cancelled.
test.each(Object.entries(REPORTS).filter(([name]) => name !== 'notLeft'))(
  '%s is not changed by what is entered while it is read',
  async (_, report) => {
    const { books, bolts, last } = await aStoresMarch();
    const openingLots = [{ code: 'A', quantity: '5', expiresOn: '2026-09-30' }];
    must(await books.write(createItem, { ...EMPTY_ITEM, name: 'Glue', tracking: 'batch', openingLots }));
    const before = await readReport(report.source, books, march(10, 20));
    let standing = last.id;
    let steps = 0;
    const during = await readReport(report.source, books, march(10, 20), async () => {
      const values = {
        ...passValues([[bolts, 1]], { partyName: 'Zinc shop' }),
        replaces: { id: standing, reason: 'Again', goodsMove: true },
        late: { day: '', paperNumber: '', beforeCount: false },
      };
      standing = must(await books.write(issuePass, values)).id;
      must(await books.write(adjustStock, { itemId: bolts, mode: 'remove', quantity: '1', reason: 'Lost' }));
      await addItem(books, { sku: `A${(steps += 1)}`, opening: '1', threshold: '5' });
    });
    expect(before.length * steps).toBeGreaterThan(0);
    expect(during).toEqual(before);
    const widths = before.map((row) => report.cells(row).length);
    expect(new Set(widths)).toEqual(new Set([report.columns().length]));
  },
);
