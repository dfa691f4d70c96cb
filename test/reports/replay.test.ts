import { auditBooks } from '@/data/audit/audit';
import { adjustmentsByReason } from '@/data/reports/adjustments';
import { dispatchByReceiver } from '@/data/reports/dispatch';
import { itemLedger } from '@/data/reports/item-ledger';
import { passesPerDay } from '@/data/reports/passes-per-day';
import { passRegister } from '@/data/reports/register';
import { reorderList } from '@/data/reports/reorder';
import { openReturnables } from '@/data/reports/returnables';
import { stockSummary } from '@/data/reports/stock-summary';

import {
  hasSample,
  madeUp,
  northwind,
  onlineRetail,
  openingFor,
  readSample,
  replay,
  REPLAY_THRESHOLD,
  type Replay,
} from '../support/replay';
import { readReport } from './read-report';

// The expected figures come from flat rows and dates compared as text, with none of the app's code.

interface Sale {
  order: string;
  day: string;
  to: string;
  sku: string;
  units: number;
}

function madeUpSales(): Sale[] {
  return madeUp().flatMap(({ reference, at, receiver, lines }) =>
    lines.map(({ sku, quantity }) => ({
      order: reference,
      day: at.slice(0, 10),
      to: receiver,
      sku,
      units: quantity,
    })),
  );
}

function northwindSales(): Sale[] {
  const orders = new Map(readSample('dispatch-northwind-orders.csv').map((row) => [row.orderID, row]));
  return readSample('dispatch-northwind-order-details.csv').map((row) => ({
    order: row.orderID!,
    day: orders.get(row.orderID)!.orderDate!.slice(0, 10),
    to: orders.get(row.orderID)!.shipName!,
    sku: row.productID!,
    units: Number(row.quantity),
  }));
}

function retailSales(): Sale[] {
  return readSample('dispatch-online-retail-2010-12-01.csv')
    .map((row) => ({
      order: row.InvoiceNo!,
      day: row.InvoiceDate!.slice(0, 10),
      to: row.CustomerID ? `Customer ${row.CustomerID.replace('.0', '')}` : 'Counter sale',
      sku: row.StockCode!,
      units: Number(row.Quantity),
    }))
    .filter((sale) => sale.units > 0);
}

function unitsBy(sales: Sale[], key: (sale: Sale) => string) {
  const totals: Record<string, number> = {};
  for (const sale of sales) totals[key(sale)] = (totals[key(sale)] ?? 0) + sale.units;
  return totals;
}

const unitsBySku = (sales: Sale[]) => unitsBy(sales, (sale) => sale.sku);
const ordersOf = (sales: Sale[]) => [...new Set(sales.map((sale) => sale.order))];

const MADE_UP = {
  name: 'A made-up history',
  dispatches: madeUp,
  sales: madeUpSales,
  totals: { passes: 83, lines: 162, units: 7114 },
  shipped: { 'P-0': 324 },
  tooLong: ['SO-40'],
  period: { from: '2025-04-01', to: '2025-04-20' },
  days: 20,
};

const PUBLIC = [
  {
    name: 'Northwind',
    file: 'dispatch-northwind-orders.csv',
    dispatches: northwind,
    sales: northwindSales,
    totals: { passes: 830, lines: 2155, units: 51_317 },
    shipped: { 60: 1577, 11: 706 },
    tooLong: [] as string[],
    period: { from: '1997-04-01', to: '1997-06-30' },
    days: 91,
  },
  {
    name: 'Online Retail',
    file: 'dispatch-online-retail-2010-12-01.csv',
    dispatches: onlineRetail,
    sales: retailSales,
    totals: { passes: 134, lines: 1869, units: 24_321 },
    shipped: {},
    tooLong: ['536544', '536592'],
    period: { from: '2010-12-01', to: '2010-12-01' },
    days: 1,
  },
];

describe.each([MADE_UP, ...PUBLIC.filter(({ file }) => hasSample(file))])('$name, replayed', (history) => {
  const { period, tooLong } = history;
  let opened: Replay;
  let sales: Sale[];
  let inPeriod: Sale[];
  let supplied: [sku: string, opening: number][];

  beforeAll(async () => {
    opened = await replay(history.dispatches());
    const asked = history.sales();
    sales = asked.filter((sale) => !tooLong.includes(sale.order));
    inPeriod = sales.filter(({ day }) => day >= period.from && day <= period.to);
    supplied = Object.entries(unitsBySku(asked)).map(([sku, demand]) => [sku, openingFor(demand)]);
  });

  test('gives the known totals, gapless numbers and a clean audit', async () => {
    const register = await readReport(passRegister, opened.books);
    const summary = await readReport(stockSummary, opened.books);
    expect({
      passes: register.length,
      lines: register.reduce((sum, row) => sum + (row.entry === 'pass' ? row.lineCount : 0), 0),
      units: summary.reduce((sum, row) => sum + row.out / 1000, 0),
    }).toEqual(history.totals);
    expect(Object.fromEntries(summary.map((row) => [row.sku, row.out / 1000]))).toMatchObject(
      history.shipped,
    );
    expect(register.map((row) => row.entry === 'pass' && row.number)).toEqual(
      register.map((_, index) => `GP-${String(index + 1).padStart(5, '0')}`),
    );
    expect(opened.refused).toMatchObject(
      tooLong.map((reference) => ({ reference, problems: [{ code: 'tooManyLines' }] })),
    );
    expect(await opened.books.read(auditBooks)).toEqual([]);
  });

  test('the pass register lists the period’s orders', async () => {
    const rows = await readReport(passRegister, opened.books, { period });
    expect(rows.map((row) => row.entry === 'pass' && row.reference)).toEqual(ordersOf(inPeriod));
  });

  test('the stock summary opens and closes on the files’ figures', async () => {
    const [before, during] = [unitsBySku(sales.filter(({ day }) => day < period.from)), unitsBySku(inPeriod)];
    const rows = await readReport(stockSummary, opened.books, { period });
    const expected = supplied.map(([sku, stock]) => {
      const [opening, out] = [stock - (before[sku] ?? 0), during[sku] ?? 0];
      return [sku, [opening, 0, out, 0, opening - out].map((units) => units * 1000)];
    });
    expect(
      Object.fromEntries(
        rows.map((row) => [row.sku, [row.opening, row.in, row.out, row.adjusted, row.closing]]),
      ),
    ).toEqual(Object.fromEntries(expected));
  });

  test('the ledger has each merged line, with its number and party', async () => {
    const orders = ordersOf(sales);
    const rows = await readReport(itemLedger, opened.books, { period });
    expect(
      rows.map((row) => [`${Number(row.number!.slice(3))} ${row.partyName} ${row.sku}`, row.delta / -1000]),
    ).toEqual(
      Object.entries(unitsBy(inPeriod, (sale) => `${orders.indexOf(sale.order) + 1} ${sale.to} ${sale.sku}`)),
    );
  });

  test('dispatch by receiver adds up each receiver’s items and passes', async () => {
    const rows = await readReport(dispatchByReceiver, opened.books, { period });
    const sent = rows.flatMap((row) =>
      row.items.map((item) => [`${row.partyName} ${item.sku}`, item.quantity / 1000]),
    );
    expect(Object.fromEntries(sent)).toEqual(unitsBy(inPeriod, (sale) => `${sale.to} ${sale.sku}`));
    for (const { partyName, passes } of rows)
      expect(passes).toBe(ordersOf(inPeriod.filter((sale) => sale.to === partyName)).length);
  });

  test('the reorder list has each low item’s shortfall and days of cover', async () => {
    const [ever, during] = [unitsBySku(sales), unitsBySku(inPeriod)];
    const expected = supplied.flatMap(([sku, stock]) => {
      const left = stock - (ever[sku] ?? 0);
      const cover = left === 0 ? 0 : during[sku] ? Math.floor((left * history.days) / during[sku]) : null;
      return left < REPLAY_THRESHOLD ? [[sku, [REPLAY_THRESHOLD - left, cover]]] : [];
    });
    const rows = await readReport(reorderList, opened.books, { period, now: opened.clock.now });
    expect(rows.length).toBeGreaterThan(10);
    expect(Object.fromEntries(rows.map((row) => [row.sku, [row.shortfall / 1000, row.daysOfCover]]))).toEqual(
      Object.fromEntries(expected),
    );
  });

  test('passes per day are the files’ orders, and nothing is lent or adjusted', async () => {
    const days = await opened.books.read(passesPerDay, period.to);
    expect(days.map(({ passes }) => passes)).toEqual(
      days.map(({ day }) => ordersOf(sales.filter((sale) => sale.day === day)).length),
    );
    expect(days.at(-1)!.passes).toBeGreaterThan(0);
    expect(await readReport(openReturnables, opened.books)).toEqual([]);
    expect(await readReport(adjustmentsByReason, opened.books)).toEqual([]);
  });
});
