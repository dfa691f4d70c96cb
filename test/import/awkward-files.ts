import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const awkward = (name: string) => new Uint8Array(readFileSync(join(__dirname, 'awkward', name)));

/** The made-up files that import with no question, each with its number of items and its stock in each unit. */
export const AWKWARD_RESULTS: [name: string, items: number, totals: Record<string, number>][] = [
  ['first-quantity-blank.csv', 4, { pcs: 17, m: 5 }],
  ['no-quantities.csv', 4, {}],
  ['unit-in-quantity.csv', 4, { pcs: 29, m: 5 }],
  ['two-sections.csv', 5, { pcs: 19, litre: 15 }],
  ['stray-quote.csv', 4, { pcs: 26 }],
  ['same-name.csv', 4, { pcs: 65 }],
  ['fraction-later.csv', 3, { unit: 2.6, pcs: 3 }],
  ['lots-abbreviated.csv', 3, { kg: 39.995, pcs: 1200, litre: 3.5 }],
  ['tally-summary.xlsx', 6, { m: 405.5, pcs: 12, unit: 5.5 }],
  ['billing-app-items.xlsx', 3, { pcs: 50, BOTTLES: 14 }],
  ['shop-variants.csv', 4, { pcs: 45 }],
  ['styled-last-column.xlsx', 10_000, { pcs: 505_000 }],
  ['linked-column.xlsx', 50, { pcs: 1275 }],
];
