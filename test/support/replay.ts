import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { issuePass } from '@/data/records/passes';
import { MAX_LINES } from '@/domain/limits';
import type { Problem } from '@/domain/problem';

import { addItem, passValues, setUpBusiness } from './books';
import { openNodeBooks, type NodeBooks } from './node-books';

// Dispatch histories, issued as gate passes on their own dates. The files of the public ones are not part of the project.

const SAMPLES_DIR = process.env.SAMPLES_DIR;

export const hasSample = (file: string) => !!SAMPLES_DIR && existsSync(path.join(SAMPLES_DIR, file));

export interface Dispatch {
  reference: string;
  receiver: string;
  /** Local time, as YYYY-MM-DD HH:MM:SS. */
  at: string;
  lines: { sku: string; name: string; quantity: number }[];
}

export function readSample(file: string): Record<string, string>[] {
  if (!SAMPLES_DIR) throw new Error('Set SAMPLES_DIR to the folder of sample files');
  const text = readFileSync(path.join(SAMPLES_DIR, file), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** Some addresses hold an unquoted comma, which shifts only the columns after those read here. */
export function northwind(): Dispatch[] {
  const names = new Map(readSample('northwind-products.csv').map((row) => [row.productID, row.productName!]));
  const details = readSample('dispatch-northwind-order-details.csv');
  return readSample('dispatch-northwind-orders.csv').map((order) => ({
    reference: order.orderID!,
    receiver: order.shipName!,
    at: order.orderDate!.slice(0, 19),
    lines: details
      .filter((row) => row.orderID === order.orderID)
      .map((row) => ({
        sku: row.productID!,
        name: names.get(row.productID)!,
        quantity: Number(row.quantity),
      })),
  }));
}

export function onlineRetail(): Dispatch[] {
  const invoices = new Map<string, Dispatch>();
  for (const row of readSample('dispatch-online-retail-2010-12-01.csv')) {
    const quantity = Number(row.Quantity);
    if (quantity <= 0) continue;
    const reference = row.InvoiceNo!;
    const receiver = row.CustomerID ? `Customer ${Number(row.CustomerID)}` : 'Counter sale';
    if (!invoices.has(reference))
      invoices.set(reference, { reference, receiver, at: row.InvoiceDate!, lines: [] });
    invoices
      .get(reference)!
      .lines.push({ sku: row.StockCode!, name: row.Description || row.StockCode!, quantity });
  }
  return [...invoices.values()];
}

/** Two orders a day for six weeks, in a day's first and last second. Some name an item twice, and one is too long. */
export function madeUp(): Dispatch[] {
  const line = (part: number, quantity: number) => ({ sku: `P-${part}`, name: `Part ${part}`, quantity });
  return Array.from({ length: 84 }, (_, order) => {
    const day = new Date(Date.UTC(2025, 2, 20 + Math.floor(order / 2))).toISOString().slice(0, 10);
    const parts = [order, order * 7 + 3, order * 3].slice(0, 1 + (order % 3));
    return {
      reference: `SO-${order}`,
      receiver: `Site ${order % 5}`,
      at: `${day} ${order % 2 ? '23:59:59' : '00:00:00'}`,
      lines:
        order === 40
          ? Array.from({ length: MAX_LINES + 1 }, (_, part) => line(part, 1))
          : parts.map((part) => line(part % 25, order + 1)),
    };
  });
}

export const REPLAY_THRESHOLD = 20;

/** The files hold no stock. This covers the demand and leaves some items out, some low and some sound. */
export function openingFor(demand: number): number {
  return demand + (demand % 60);
}

export interface Replay extends NodeBooks {
  refused: { reference: string; problems: Problem[] }[];
  clock: { now: number };
}

/** Opens a store the day before the first dispatch, stocks it, and issues each dispatch in turn. */
export async function replay(dispatches: readonly Dispatch[]): Promise<Replay> {
  const instant = (at: string): number => new Date(at.replace(' ', 'T')).getTime();
  const clock = { now: instant(dispatches[0]!.at) - 86_400_000 };
  const opened = await openNodeBooks({ now: () => clock.now });
  const { books } = opened;
  await setUpBusiness(books);

  const wanted = new Map<string, { name: string; demand: number }>();
  for (const { sku, name, quantity } of dispatches.flatMap(({ lines }) => lines)) {
    const item = wanted.get(sku) ?? { name, demand: 0 };
    wanted.set(sku, { ...item, demand: item.demand + quantity });
  }
  const ids = new Map<string, number>();
  for (const [sku, { name, demand }] of wanted) {
    const stock = { opening: String(openingFor(demand)), threshold: String(REPLAY_THRESHOLD) };
    ids.set(sku, await addItem(books, { sku, name, ...stock }));
  }

  const refused: Replay['refused'] = [];
  for (const { reference, receiver, at, lines } of dispatches) {
    clock.now = instant(at);
    const amounts = lines.map(({ sku, quantity }) => [ids.get(sku)!, quantity] as const);
    const issued = await books.write(issuePass, passValues(amounts, { partyName: receiver, reference }));
    if (!issued.ok) refused.push({ reference, problems: issued.problems });
  }
  return { ...opened, refused, clock };
}
