import assert from 'node:assert/strict';

import fc from 'fast-check';

import { undoRecord } from '@/data/records/undo';
import { issuePass } from '@/data/records/passes';
import { itemLedger } from '@/data/reports/item-ledger';
import { passRegister } from '@/data/reports/register';
import { stockSummary } from '@/data/reports/stock-summary';
import { adjustStock, receiveStock } from '@/data/items/stock';

import { addItem, must, passValues, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { readReport } from './read-report';

// Run as a script, with TZ set and a day near which that zone's clocks change: Jest cannot change its own zone.

const zone = process.env.TZ!;
const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const centre = Date.parse(process.argv[2]!);
const calendar = new Intl.DateTimeFormat('en-CA', { timeZone: zone });
const dayAt = (offset: number) => new Date(centre + offset * DAY).toISOString().slice(0, 10);

/** Times come in any order, so the clock is often set back. They fall on or just before a half hour, as midnights do. */
const entries = fc.array(
  fc.record({
    action: fc.constantFrom('receive', 'issue', 'issue', 'cancel', 'add', 'remove'),
    grams: fc.integer({ min: 1, max: 5000 }),
    halfHours: fc.integer({ min: -96, max: 96 }),
    early: fc.integer({ min: 0, max: 1 }),
  }),
  { minLength: 40, maxLength: 80 },
);
const cuts = fc.uniqueArray(fc.integer({ min: -3, max: 3 }), { minLength: 3, maxLength: 3 });

let checked = 0;
const periodsJoin = fc.asyncProperty(entries, cuts, async (steps, offsets) => {
  let now = centre - 10 * DAY;
  const { books } = await openNodeBooks({ now: () => now });
  await setUpBusiness(books);
  const itemId = await addItem(books, { sku: 'SAND', unit: 'kg', opening: '1000' });

  const log = [{ day: calendar.format(now), flow: 'in', grams: 1_000_000 }];
  const standing: { id: number; grams: number; day: string }[] = [];
  const passDays: string[] = [];
  for (const { action, grams, halfHours, early } of steps) {
    now = centre + (halfHours * HOUR) / 2 - early;
    const day = calendar.format(now);
    const entry = { itemId, quantity: (grams / 1000).toFixed(3), reason: 'Test' };
    if (action === 'receive') {
      must(await books.write(receiveStock, entry));
      log.push({ day, flow: 'in', grams });
    } else if (action === 'issue') {
      standing.push({
        id: must(await books.write(issuePass, passValues([[itemId, entry.quantity]]))).id,
        grams,
        day,
      });
      log.push({ day, flow: 'out', grams: -grams });
      passDays.push(day);
    } else if (action === 'cancel') {
      const pass = standing.shift();
      // A pass whose day has not come cannot be cancelled.
      if (!pass || pass.day > day) continue;
      must(await books.write(undoRecord, { id: pass.id, reason: 'Test' }));
      log.push({ day, flow: 'out', grams: pass.grams });
    } else {
      must(await books.write(adjustStock, { ...entry, mode: action }));
      log.push({ day, flow: 'adjusted', grams: action === 'add' ? grams : -grams });
    }
  }

  const total = (rows: typeof log) => rows.reduce((sum, row) => sum + row.grams, 0);
  const [a, b, c] = offsets.sort((x, y) => x - y) as [number, number, number];
  let lastClosing: number | undefined;
  for (const period of [
    { from: dayAt(a), to: dayAt(b - 1) },
    { from: dayAt(b), to: dayAt(c) },
  ]) {
    const isInside = (day: string) => day >= period.from && day <= period.to;
    const during = log.filter(({ day }) => isInside(day));
    const flow = (name: string) => total(during.filter((row) => row.flow === name));
    const [row] = await readReport(stockSummary, books, { period });
    assert(row);
    assert.equal(row.opening + row.in - row.out + row.adjusted, row.closing);
    assert.equal(row.opening, lastClosing ?? row.opening);
    assert.deepEqual(
      [row.opening, row.in, 0 - row.out, row.adjusted],
      [total(log.filter(({ day }) => day < period.from)), flow('in'), flow('out'), flow('adjusted')],
    );
    lastClosing = row.closing;

    const ledger = await readReport(itemLedger, books, { period });
    assert.deepEqual(
      ledger.map(({ delta }) => delta),
      during.map(({ grams }) => grams),
    );
    const register = await readReport(passRegister, books, { period });
    assert.deepEqual(
      register.flatMap((pass) =>
        pass.entry === 'pass' && pass.outsidePeriod ? [] : [pass.entry === 'pass' && pass.sequence],
      ),
      passDays.flatMap((day, index) => (isInside(day) ? [index + 1] : [])),
    );
    checked += 1;
  }
});

void fc.assert(periodsJoin, { seed: 6, numRuns: 20 }).then(() => {
  const offsets = [-2, 2].map((days) => 0 - new Date(centre + days * DAY).getTimezoneOffset());
  console.log(JSON.stringify({ checked, offsets }));
});
