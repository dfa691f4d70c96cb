import { utils, write, type WorkSheet } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readFile } from '@/spreadsheets/read-file';
import { readWorkbook } from '@/spreadsheets/read-workbook';
import { splitXlsx } from '@/spreadsheets/split-xlsx';
import { MAX_SHEET_ROWS } from '@/domain/import/limits';
import { problemsOf } from '@/domain/problem';

import { must } from '../support/books';

const ROWS = 5000;
const SHEET = 'xl/worksheets/sheet2.xml';

function longWorkbook(bookSST: boolean) {
  const rows = Array.from({ length: ROWS }, (_, n) =>
    n % 97 === 5 ? [] : [{ t: 'n', v: n, z: '00000' }, `Écrou <${n}> 螺母`, n / 8, `Rack ${n % 7}`],
  );
  const stock: WorkSheet = utils.aoa_to_sheet([['Code', 'Name', 'Qty', 'Category'], ...rows]);
  stock['!merges'] = ['D2:D3', 'D4000:D4001'].map(utils.decode_range);
  stock.B3.l = { Target: '#Cover!A1' };
  const book = utils.book_new(utils.aoa_to_sheet([['Stock take'], ['Rack 3']]), 'Cover');
  utils.book_append_sheet(book, stock, 'Stock');
  return new Uint8Array(write(book, { type: 'buffer', bookSST }));
}

const shared = longWorkbook(true);
const read = (bytes: Uint8Array, watcher = {}) => readFile({ name: 'stock.xlsx', bytes }, watcher);

function rewritten(change: (xml: string) => string) {
  const files = unzipSync(shared);
  return zipSync({ ...files, [SHEET]: strToU8(change(strFromU8(files[SHEET]!))) }, { level: 0 });
}

test('a long workbook is parsed in several short ones', () => {
  const entries = Object.entries(unzipSync(shared)).map(([name, file]) => ({
    name,
    originalSize: file.length,
  }));
  const sizes = [...splitXlsx(shared, entries)].map(({ length }) => length);
  expect(sizes.length).toBeGreaterThan(1);
  expect(Math.max(...sizes)).toBeLessThan(shared.length * 0.6);
});

test.each<[string, () => Uint8Array]>([
  ['shared strings', () => shared],
  ['strings in its cells', () => longWorkbook(false)],
  ['prefixed tags', () => rewritten((xml) => xml.replace(/<(\/?)(sheetData|row|c|v)\b/g, '<$1x:$2'))],
  ['rows without numbers', () => rewritten((xml) => xml.replace(/<row r="\d+"/g, '<row'))],
  ['empty string cells', () => rewritten((xml) => xml.replace(/(<c r="B\d*7" t="s">)<v>\d+<\/v>/g, '$1'))],
])('one with %s reads as it does in one piece', async (_, make) => {
  const bytes = make();
  const { sheets } = must(await read(bytes));
  expect(sheets).toEqual(must(await readWorkbook([bytes], {})));
  expect(sheets[1]!.rows.at(-1)).toEqual(['04999', 'Écrou <4999> 螺母', 624.875, 'Rack 1']);
});

test('a repeated formula that was never worked out is not taken for an empty cell', async () => {
  const bytes = rewritten((xml) => xml.replace(/(<c r="C5001">)<v>.*?<\/v>/, '$1<f t="shared" si="0"/>'));
  expect(must(await read(bytes)).sheets[1]!.rows.at(-1)![2]).toMatch(/^=/);
});

test.each([
  [
    'tooManyRows',
    (xml: string) => xml.replace(/( r="[A-D]?)5001"/g, (_, start) => `${start}${MAX_SHEET_ROWS + 1}"`),
  ],
  ['workbookDamaged', (xml: string) => xml.slice(0, xml.length * 0.9)],
  ['workbookDamaged', (xml: string) => xml.replace(/(<c r="B9" t="s"><v>)/, '$1999999')],
])('one is refused as %s', async (code, change) => {
  expect(problemsOf(await read(rewritten(change)))).toMatchObject([{ code }]);
});
