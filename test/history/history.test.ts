import { listHistory, type HistoryFilter } from '@/data/records/history';
import { recordInward } from '@/data/records/inward';
import { countOverdue, listSettlements, outstandingOfItem, outstandingOnPass } from '@/data/records/returns';
import { drizzleOver } from '@/data/books/books';

import { addItem, issue, must, passValues, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { numbers, stockYard } from './yard';

async function yard() {
  const clock = { now: new Date(2027, 2, 10, 9).getTime() };
  const { books, connection } = await openNodeBooks({ now: () => clock.now });
  return { books, connection, clock, ...(await stockYard(books)) };
}

test('GP-100000 follows GP-99999 and is listed first, even with the clock set back', async () => {
  const { books, clock, drill } = await yard();
  await setUpBusiness(books, {}, { nextNumber: '99999' });
  await issue(books, [[drill, 1]]);
  clock.now -= 60_000;
  await issue(books, [[drill, 1]]);
  expect(await numbers(books)).toEqual(['GP-100000', 'GP-99999']);
});

test('a period is whole local days, both ends included, whatever the order of the clock', async () => {
  const { books, clock, drill } = await yard();
  const times = [
    [2, 30, 0, 0, 0],
    [2, 31, 23, 59, 59],
    [3, 1, 0, 0, 0],
    [2, 29, 23, 59, 59],
    [2, 30, 12, 0, 0],
  ] as const;
  for (const [month, day, ...time] of times) {
    clock.now = new Date(2027, month, day, ...time).getTime();
    await issue(books, [[drill, 1]]);
  }
  const within = (from: string, to: string) => numbers(books, { period: { from, to } });
  expect(await within('2027-03-31', '2027-03-31')).toEqual(['GP-00002']);
  expect(await within('2027-03-30', '2027-03-31')).toEqual(['GP-00005', 'GP-00002', 'GP-00001']);
  expect(await within('2027-05-01', '2027-05-31')).toEqual([]);
});

test('search finds a number, a receiver, a vehicle or an item', async () => {
  const { books, drill, ladder, cement } = await yard();
  await issue(books, [[drill, 1]], { partyName: 'Almacén Cañada', vehicleNo: 'ka 05 xy 77' });
  await issue(
    books,
    [
      [ladder, 1],
      [cement, 1],
    ],
    { partyName: '100% Builders', partyCompany: 'Apex' },
  );
  must(await books.write(recordInward, passValues([[cement, 5]], { partyName: 'Quarry', vehicleNo: '' })));

  const cases = {
    'gp-00002': ['GP-00002'],
    'GP-1': ['GP-00001'],
    'canada almacen': ['GP-00001'],
    apex: ['GP-00002'],
    KA05XY77: ['GP-00001'],
    'ka 05 xy 77': ['GP-00001'],
    cement: ['GRN-00001', 'GP-00002'],
    'drl-1': ['GP-00001'],
    '8901': ['GP-00001'],
    '890': [],
    '%': ['GP-00002'],
    _: [],
  };
  for (const [search, expected] of Object.entries(cases)) {
    expect([search, await numbers(books, { search })]).toEqual([search, expected]);
  }
  expect(await numbers(books, { search: 'cement', kind: 'pass' })).toEqual(['GP-00002']);
});

async function addWashers(books: Awaited<ReturnType<typeof yard>>['books']) {
  const ids = [];
  for (let size = 0; size < 201; size++)
    ids.push(await addItem(books, { sku: `W${size}`, name: `Washer ${size}`, opening: '1' }));
  return ids;
}

test('a word that many items share finds their records too', async () => {
  const { books, drill } = await yard();
  const washers = await addWashers(books);
  await issue(books, [[washers.at(-1)!, 1]]);
  await issue(books, [[drill, 1]]);
  expect(await numbers(books, { search: 'washer' })).toEqual(['GP-00001']);
});

test('a page follows on from the last, though a pass was issued in between', async () => {
  const { books, ladder } = await yard();
  for (let pass = 0; pass < 3; pass++) await issue(books, [[ladder, 1]]);
  const first = await books.read(listHistory, { size: 2 });
  await issue(books, [[ladder, 1]]);
  const second = await books.read(listHistory, { size: 2, after: first.next! });
  expect([...first.rows, ...second.rows].map(({ number }) => number)).toEqual([
    'GP-00003',
    'GP-00002',
    'GP-00001',
  ]);
  expect(second.next).toBeNull();
});

test('no list scans or sorts a history table', async () => {
  const { books, connection } = await yard();
  await addWashers(books);
  let plan: string[] = [];
  const db = drizzleOver({
    ...connection,
    query: async (sql, params) => {
      plan.push(
        ...(await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map((step) => String(step[3])),
      );
      return connection.query(sql, params);
    },
  });
  const period = { from: '2027-03-01', to: '2027-03-31' };
  const filters: HistoryFilter[] = [
    {},
    { period },
    { open: true },
    { overdueOn: period.to, period },
    { kind: 'count', period },
  ];
  for (const filter of filters)
    for (const search of ['', 'gp-1', 'drill', 'washer'])
      await listHistory(db, { ...filter, search, after: 9 });
  await countOverdue(db, period.to);
  const scans = /SCAN (records|lines|movements)/;
  expect(plan.filter((step) => scans.test(step) || step.includes('TEMP B-TREE'))).toEqual([]);

  // These put in order only one pass's or one item's few rows.
  plan = [];
  await listSettlements(db, 1);
  await outstandingOfItem(db, 1);
  await outstandingOnPass(db, 1);
  expect(plan.filter((step) => scans.test(step))).toEqual([]);
  expect(plan).not.toEqual([]);
});
