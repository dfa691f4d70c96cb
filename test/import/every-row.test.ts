import fc from 'fast-check';

import { plan, workbook } from './support';

const NAMES = ['Anchor bolt', 'Material', 'Total Quartz oil', 'Tool', 'Stock pot', 'Unit heater', '10 mm'];
const ORDERS = [
  ['Item Code', 'Item Name', 'Qty', 'Category'],
  ['Item Code', 'Item Name', 'Category', 'Qty', 'Remarks'],
  ['Group', 'Description', 'Closing stock', 'SKU'],
];

/** A cell, and the ten-thousandths that it stands for. */
const quantity = fc.oneof(
  fc.integer({ min: -20, max: 500 }).map((whole) => [String(whole), whole * 10_000] as const),
  fc.integer({ min: -9999, max: 99_999 }).map((fine) => [(fine / 10_000).toFixed(4), fine] as const),
  fc.constantFrom<readonly [string, number]>(['', 0], ['-', 0], ['12 pcs', 120_000], ['lots', NaN]),
);
const part = fc.oneof(
  { weight: 5, arbitrary: fc.record({ item: fc.nat(NAMES.length - 1), quantity }) },
  { weight: 1, arbitrary: fc.constantFrom([], ['Spares and tools'], ['Subtotal', '', '7']) },
);
const list = fc.record({
  titles: fc.subarray([['Example Traders'], ['Stock list, by item'], [], ['Godown:', 'Main']]),
  sections: fc.array(
    fc.record({
      headings: fc.constantFrom(...ORDERS),
      parts: fc.array(part, { minLength: 1, maxLength: 8 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  asWorkbook: fc.boolean(),
});

test('every row is in exactly one place, and an item has the sum of its rows or is refused whole', async () => {
  const property = fc.asyncProperty(list, async ({ titles, sections, asWorkbook }) => {
    const rows: string[][] = [...titles];
    const items = new Map<string, { rows: number[]; sum: number }>();
    for (const { headings, parts } of sections) {
      rows.push(headings);
      for (const one of parts) {
        if (!('item' in one)) {
          rows.push([...one]);
          continue;
        }
        const [sku, [text, value]] = [`A-${one.item}`, one.quantity];
        const cellUnder = (heading: string) =>
          /Code|SKU/.test(heading)
            ? sku
            : /Name|Desc/.test(heading)
              ? NAMES[one.item]!
              : /Qty|stock/.test(heading)
                ? text
                : 'Material';
        const before = items.get(sku) ?? { rows: [], sum: 0 };
        items.set(sku, {
          rows: [...before.rows, rows.push(headings.map(cellUnder))],
          sum: before.sum + value,
        });
      }
    }
    fc.pre(items.size > 0);
    const planned = await plan(
      asWorkbook ? workbook({ Stock: rows }) : rows.map((row) => row.join(';')).join('\n'),
    );

    const taken = [...items].filter(([, { sum }]) => !Number.isNaN(sum));
    expect(Object.fromEntries(planned.items.map(({ item }) => [item.sku, item.opening]))).toEqual(
      Object.fromEntries(taken.map(([sku, { sum }]) => [sku, Math.max(0, Math.round(sum / 10))])),
    );
    const placesOf = (row: number) =>
      planned.findings
        .flatMap((found) => (found.row === row && found.kind !== 'repaired' ? found.kind : []))
        .join();
    for (const { rows: own, sum } of items.values())
      expect(own.map(placesOf).sort()).toEqual(
        own.map((_, at) => (Number.isNaN(sum) ? 'refused' : at > 0 ? 'merged' : '')),
      );
    const itemRows = [...items.values()].flatMap((item) => item.rows);
    for (const [at, cells] of rows.entries())
      if (!itemRows.includes(at + 1)) expect(placesOf(at + 1)).toBe(cells.length > 0 ? 'skipped' : '');
  });
  await fc.assert(property, { seed: 13, numRuns: 300 });
});

test('no row goes missing, whatever its cells hold', async () => {
  const cell = fc.constantFrom(
    '',
    'A',
    'a',
    'A 1',
    'A#1',
    'Total',
    'Name',
    'Qty',
    '2',
    '-1',
    '2.5',
    '3 kg',
    'pcs',
    'N/A',
  );
  const property = fc.asyncProperty(
    fc.array(fc.array(cell, { maxLength: 7 }), { maxLength: 12 }),
    async (rows) => {
      const columns = Array(rows.length + 1).fill({
        sku: 0,
        name: 1,
        quantity: 2,
        unit: 3,
        barcode: 4,
        threshold: 5,
      });
      const file = ['sep=,', 'SKU,Name,Qty,Unit,Barcode,Min', 'Z,z,1', ...rows.map((row) => row.join())].join(
        '\n',
      );
      const { items, findings } = await plan(file, { headerRow: 1, columns, decimalMark: '.' });
      const listed = findings.flatMap(({ kind, row }) => (kind === 'repaired' ? [] : row));
      expect(new Set(listed).size).toBe(listed.length);
      expect(items.length + listed.length).toBe(2 + rows.filter((row) => row.some(Boolean)).length);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 150 });
});
