import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { utils } from '@e965/xlsx';
import { zipSync } from 'fflate';
import Papa from 'papaparse';

import {
  MAX_FILE_BYTES,
  MAX_OLD_WORKBOOK_BYTES,
  MAX_FILLED_ROWS,
  MAX_UNPACKED_BYTES,
} from '@/domain/import/limits';

import { findingsOf, FIRST_SHEET, itemsOf, plan, refusals, rewritten, tryPlan, workbook } from './support';

const clean = readFileSync(join(__dirname, 'stock-list.csv'), 'utf8');
const rows = Papa.parse<string[]>(clean.trim()).data;
const numbersAs = (write: (number: number) => unknown) =>
  rows.map((row, index) =>
    row.map((cell, column) => (index > 0 && [2, 5].includes(column) ? write(Number(cell)) : cell)),
  );
const text = (table: unknown[][], delimiter = ',') => Papa.unparse(table, { delimiter });
const inLocale = (tag: string) => numbersAs((number) => number.toLocaleString(tag));
const typed = numbersAs((number) => number);

const ITEMS = [
  'BLT-10|Hex bolt M10|1250 pcs',
  '00731|Washer, spring 8 mm|12000 pcs',
  'CEM-53|Cement grade 53|2450.5 kg',
  'PIP/20|Pipe 3/4" PVC|86.25 m',
  'OIL-68|Huile hydraulique légère|0.75 litre',
  'GLV.L|Guantes de protección|14 box',
  'WIR-2.5|Copper wire 2.5 mm|1.005 kg',
  'TAP-01|Masking tape|0 pcs',
];

test.each<[string, string | Uint8Array]>([
  ['as it is', clean],
  ['with a byte order mark and CRLF', `\ufeff${text(rows)}`],
  ['with old Mac line ends', clean.replaceAll('\n', '\r')],
  ['as UTF-16 with tabs', Buffer.from(`\ufeff${text(rows, '\t')}`, 'utf16le')],
  ['with bars', text(rows, '|')],
  ['with a sep= line', `sep=;\n${text(rows, ';')}`],
  ['in German', text(inLocale('de'), ';')],
  ['in French', text(inLocale('fr'), ';')],
  ['with Swiss grouping', text(inLocale('de-CH'), ';')],
  ['with Arabic digits', text(inLocale('ar-EG'))],
  ['with English grouping', text(inLocale('en'))],
  ['with exponents', text(numbersAs((number) => number.toExponential(number ? 6 : 0)))],
  ['with float noise', text(numbersAs((number) => number && number * (1 + 2 ** -52)))],
  ['under titles', `Stock list, by item\nStore:;Main\n\n${text(rows, ';')}`],
  [
    'with gaps, a total and a footnote',
    `${clean.replaceAll('\n', '\n,,,\n')}Total,,15802.505\nPrinted on Monday`,
  ],
  ['with its headings repeated', text([...rows.slice(0, 4), rows[0]!, ...rows.slice(4)])],
  ['with a row of units', text([rows[0]!, ['', '', '(pcs)'], ...rows.slice(1)])],
  ['with a row of dashes', text([rows[0]!, ['', '', '-', '', '', '-'], ...rows.slice(1)])],
  ['with its columns reversed', text(rows.map((row) => [...row].reverse()))],
  ['as XLSX', workbook({ Stock: typed })],
  ['as XLS', workbook({ Stock: typed }, 'biff8')],
  ['as ODS', workbook({ Stock: typed }, 'ods')],
  ['as XML saved as XLS', workbook({ Stock: typed }, 'xlml')],
  [
    'as HTML saved as XLS',
    `<table>${rows.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table>`,
  ],
  [
    'behind a cover sheet',
    workbook({ Cover: [['Yearly stock take']], Data: [[], ...typed.map((row) => [null, ...row])] }),
  ],
])('the sample gives the same items %s', async (_, source) => {
  const planned = await plan(source);
  expect(itemsOf(planned)).toEqual(ITEMS);
  expect(planned.items[3]?.item).toMatchObject({
    category: 'Plumbing',
    threshold: 30_000,
    barcode: '0012345678905',
  });
  expect(planned.findings.filter(({ kind }) => kind !== 'skipped')).toEqual([]);
});

test('a quote that opens a name swallows nothing', async () => {
  const planned = await plan('SKU;Name;Qty\nA;"Star" nut;1\nB;"Bolt;2\nC; "Pin; long" ;3');
  expect(itemsOf(planned)).toEqual(['A|"Star" nut|1 pcs', 'B|"Bolt|2 pcs', 'C|Pin; long|3 pcs']);
});

test('a ditto mark and a later inch mark do not make one cell of the rows between', async () => {
  const planned = await plan('SKU,Name,Qty,Unit\nA,Wire,1,m\nB,Hose,2,"\nC,Tee,3,pcs\nD,Tap 1/2",4,pcs');
  expect(itemsOf(planned)).toEqual(['A|Wire|1 m', 'B|Hose|2 m', 'C|Tee|3 pcs', 'D|Tap 1/2"|4 pcs']);
});

test('an accent far down a long file is still read as UTF-8', async () => {
  const plain = Array.from({ length: 6000 }, (_, at) => `A${at},Plain bolt,1`).join('\n');
  expect(itemsOf(await plan(`SKU,Name,Qty\n${plain}\nZ,Café,2`)).slice(-2)).toEqual([
    'A5999|Plain bolt|1 pcs',
    'Z|Café|2 pcs',
  ]);
});

test('a workbook’s formats and formulas are not mistaken for quantities', async () => {
  const sheet = utils.aoa_to_sheet([
    ['Code', 'Name', 'Qty', 'EAN'],
    [{ t: 'n', v: 42, z: '00000' }, 'Padded', 0.1 + 0.2 + 0.7, 8901234567890],
    ['B', 'A date', { t: 'n', v: 45_293, z: 'd-mmm' }],
    ['C', 'An error', { t: 'e', v: 0x17 }],
    ['D', 'Never worked out', { t: 'n', f: 'C2*2' }],
    [12_345_678_901_234_500_000, 'Digits lost', 1],
  ]);
  const planned = await plan(workbook({ Stock: sheet }));
  expect(itemsOf(planned)).toEqual(['00042|Padded|1 pcs']);
  expect(planned.items[0]?.item.barcode).toBe('8901234567890');
  expect(findingsOf(planned)).toEqual([
    '3 refused notANumber',
    '4 refused notANumber',
    '5 refused notANumber',
    '6 refused lostDigits',
  ]);
});

test('merged cells hold for each of their rows, but a merged quantity counts once', async () => {
  const sheet = utils.aoa_to_sheet([
    ['Category', 'SKU', 'Name', 'Lot', 'Qty'],
    ['Oils', 7001, 'Gear oil', 'L1', 5],
    [null, null, null, 'L2', 6],
    [null, 7002, 'Chain oil', 'L3', 4],
    [null, null, null, 'L4'],
  ]);
  sheet['!merges'] = ['A2:A5', 'B2:B3', 'C2:C3', 'B4:B5', 'C4:C5', 'E4:E5'].map(utils.decode_range);
  const planned = await plan(workbook({ Stock: sheet }));
  expect(itemsOf(planned)).toEqual(['7001|Gear oil|11 pcs', '7002|Chain oil|4 pcs']);
  expect(planned.items[1]?.item.category).toBe('Oils');
});

const changed = (change: (xml: string) => string) =>
  rewritten(workbook({ Stock: typed }), FIRST_SHEET, change);

test.each([
  '<c r="C2"><f>1+1</f><v></v></c>',
  '<c r="C2"><f>1+1</f><v /></c>',
  '<c r="C2" t="n"><f>1+1</f></c>',
  '<c r="C2"><f t="shared" si="0"/></c>',
])('the formula in %s was never worked out, and is not 0', async (cell) => {
  const planned = await plan(changed((xml) => xml.replace(/<c r="C2".*?<\/c>/, cell)));
  expect(findingsOf(planned)).toEqual(['2 refused notANumber']);
});

test('a workbook with one bit wrong gives the right items, or is called damaged', async () => {
  const sound = changed((xml) => xml);
  for (let bit = 0; bit < sound.length * 8; bit += 101) {
    const bytes = sound.slice();
    bytes[bit >> 3]! ^= 1 << (bit & 7);
    const planned = await tryPlan(bytes);
    expect([ITEMS, [{ code: 'workbookDamaged' }]]).toContainEqual(
      planned.ok ? itemsOf(planned.value) : planned.problems,
    );
  }
});

test('line breaks in quoted cells stay in their cells, all through a long file', async () => {
  const long = Array.from({ length: 3000 }, (_, at) => [
    `A${at}`,
    'Bolt,\nlong',
    1,
    `Bin 4, top\n${'x'.repeat(200)}`,
  ]);
  const planned = await plan(text([['SKU', 'Name', 'Qty', 'Notes'], ...long]));
  expect(itemsOf(planned)).toEqual(long.map(([sku]) => `${sku}|Bolt, long|1 pcs`));
});

function zipThatClaims(size: number) {
  const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(100_000) }, { level: 0 }));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each<[string, () => string | Uint8Array]>([
  ['fileEmpty', () => '\n,,\n'],
  ['noItemRows', () => 'SKU,Name,Qty\n'],
  ['notATable', () => '%PDF-1.7\n1 0 obj'],
  ['notATable', () => '{"items": []}'],
  ['notATable', () => '<html><body><p>Hello</p></body></html>'],
  ['notATable', () => Uint8Array.from({ length: 4000 }, (_, at) => (at * 37) % 256)],
  ['notATable', () => zipSync({ 'letter.txt': new Uint8Array(10) })],
  [
    'notATable',
    () =>
      zipSync({ '[Content_Types].xml': Buffer.from('<Types/>'), 'word/document.xml': Buffer.from('<w/>') }),
  ],
  ['workbookDamaged', () => changed((xml) => xml.slice(0, xml.length * 0.7))],
  ['tooManyRows', () => changed((xml) => xml.replace(/( r="[A-H]?)9"/g, '$1500000"'))],
  ['tooManyCells', () => `Name,Qty\n${`a${',1'.repeat(199)}\n`.repeat(10_001)}`],
  [
    'tooManyCells',
    () =>
      rewritten(workbook({ Stock: typed }, 'ods'), 'content.xml', (xml) =>
        xml.replace('<table:table-row', '$& table:number-rows-repeated="1000000"'),
      ),
  ],
  ['oldWorkbookTooLarge', () => `<table>${' '.repeat(MAX_OLD_WORKBOOK_BYTES)}`],
  ['workbookDamaged', () => workbook({ Stock: typed }).slice(0, 3000)],
  ['unpacksTooLarge', () => zipThatClaims(MAX_UNPACKED_BYTES + 1)],
  ['pickedFileTooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  ['tooManyRows', () => `Name,Qty\n${'a,1\n'.repeat(MAX_FILLED_ROWS)}`],
  ['tooManyColumns', () => 'a,'.repeat(400)],
  ['notATable', () => 'Dear Sir,\nThe goods left today.\nWe hope, as ever, that they please you.\nYours'],
])('a file is refused as %s', async (code, source) => {
  expect(await refusals(source())).toEqual([code]);
});
