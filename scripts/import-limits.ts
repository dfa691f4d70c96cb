// Imports the largest files that the limits allow, and some beyond them, within a 250 MB heap.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { MAX_ITEM_ROWS, MAX_TEXT_CELLS, MAX_WORKBOOK_CELLS } from '@/domain/import/limits';

import { FIRST_SHEET, rewritten, workbook } from '../test/import/support';

const FOLDER = '.cache/import-limits';
const HEAP_MB = 250;

function rows(count: number, width: number, name = 'Hex bolt'): unknown[][] {
  const headings = ['SKU', 'Name', 'Qty', ...Array.from({ length: width - 3 }, (_, at) => `Price ${at}`)];
  const item = (row: number): unknown[] =>
    headings.map((_, at) => [`S ${row}`, `${name} ${row}`][at] ?? (row * at) % 9973);
  return [headings, ...Array.from({ length: count - 1 }, (_, row) => item(row))];
}
const csv = (table: unknown[][], end = ''): string => table.map((row) => row.join() + end).join('\r\n');
const xlsx = (table: unknown[][]): Uint8Array =>
  rewritten(workbook({ Stock: table }), FIRST_SHEET, (xml) => xml);
const html = (table: unknown[][]): string =>
  `<table>${table.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table>`;

const FILES: Record<string, () => string | Uint8Array> = {
  'CSV, most rows and cells': () => csv(rows(MAX_ITEM_ROWS, MAX_TEXT_CELLS / MAX_ITEM_ROWS)),
  'CSV, most bytes too': () =>
    csv(
      rows(MAX_ITEM_ROWS, MAX_TEXT_CELLS / MAX_ITEM_ROWS - 1, `पेंच 2" ${'x'.repeat(105)}`),
      `,${'y'.repeat(155)}`,
    ),
  'CSV, a batch and a store on every row': () =>
    csv(
      rows(MAX_ITEM_ROWS, 3).map((row, at) => [
        ...row,
        at ? `L${at},12/2028,Yard ${at % 3}` : 'Batch,Expiry,Store',
      ]),
    ),
  'CSV, a store in each of two columns': () =>
    csv(rows(MAX_ITEM_ROWS, 3).map(([sku, name], at) => [sku, name, at ? '1,2' : 'Yard 1,Yard 2'])),
  'CSV, too many rows': () => csv(rows(2 * MAX_ITEM_ROWS, 3)),
  'CSV, names alone': () => csv(rows(MAX_ITEM_ROWS, 3).map(([, name]) => [name])),
  'CSV, 100,000 rows by 60': () => csv(rows(100_000, 15), ',1'.repeat(45)),
  'CSV, padded to 16,384 columns': () => csv(rows(1200, 3), ','.repeat(16_381)),
  'CSV, one endless row': () => `Name,Qty\n${'a,'.repeat(9_000_000)}`,
  'XLSX, most rows': () => xlsx(rows(MAX_ITEM_ROWS, 15)),
  'XLSX, most bytes too': () => xlsx(rows(MAX_ITEM_ROWS, 15, `पेंच ${'x'.repeat(92)}`)),
  'XLSX, most cells': () => xlsx(rows(MAX_WORKBOOK_CELLS / 50, 50)),
  'XLSX, too many cells': () => xlsx(rows(MAX_ITEM_ROWS, 18)),
  'XLSX, styled last column': () => readFileSync('test/import/awkward/styled-last-column.xlsx'),
  'XLSX, linked column': () => readFileSync('test/import/awkward/linked-column.xlsx'),
  'ODS, most bytes': () =>
    rewritten(workbook({ Stock: rows(40_000, 7) }, 'ods'), 'content.xml', (xml) => xml),
  'XLS, most bytes': () => workbook({ Stock: rows(8400, 50) }, 'biff8'),
  'HTML, most bytes': () => html(rows(12_000, 50)),
};

mkdirSync(FOLDER, { recursive: true });
const [program, file] = [`${FOLDER}/import.cjs`, `${FOLDER}/list`];
buildSync({
  entryPoints: ['scripts/import-twice.ts'],
  bundle: true,
  platform: 'node',
  packages: 'external',
  outfile: program,
});
for (const [name, make] of Object.entries(FILES).filter(([key]) => key.includes(process.argv[2] ?? ''))) {
  writeFileSync(file, make());
  const start = Date.now();
  const run = spawnSync(process.execPath, [`--max-old-space-size=${HEAP_MB}`, program, file], {
    encoding: 'utf8',
  });
  const seconds = ((Date.now() - start) / 1000).toFixed(1);
  const outcome = `${run.stdout}${run.signal ? 'OUT OF MEMORY' : run.stderr}`.trim().replaceAll('\n', '; ');
  console.log(`${name}: ${seconds} s, ${outcome}`);
  if (run.signal) process.exitCode = 1;
}
