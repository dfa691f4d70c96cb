import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { read, utils } from '@e965/xlsx';

import { historyTable, movementsTable } from '@/common/tables/list-tables';
import type { Table } from '@/spreadsheets/table';
import { tableFile } from '@/spreadsheets/table-file';

import { addItem, issue, must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-store';

const TEXTS = [
  '=1+1',
  '007',
  '1E5',
  '12345678901234567890',
  '2027-01-06',
  '+91 98765 43210',
  'a;=1+1',
  'सरिया <b>',
];
const table: Table = {
  columns: [
    { heading: 'Text', type: 'text' },
    { heading: 'Quantity', type: 'quantity' },
    { heading: 'Day', type: 'day' },
    { heading: 'Date', type: 'date' },
  ],
  pages: () => [
    TEXTS.map((text) => [text, -1005, '2027-03-31', { at: Date.UTC(2027, 2, 31, 18, 30), utcOffset: 330 }]),
  ],
};

const hasLibreOffice = spawnSync('soffice', ['--version']).status === 0;

(hasLibreOffice ? test : test.skip)(
  'LibreOffice reads text as text, numbers as numbers and dates as dates',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'export-'));
    try {
      const formats = ['csv', 'xlsx'] as const;
      for (const format of formats) {
        const { name, bytes } = must(await tableFile(table, { name: format, format }));
        writeFileSync(join(folder, name), bytes);
      }
      expect(readFileSync(join(folder, 'csv.csv'), 'utf8')).toMatch(/^\ufeffText,/);
      const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
      for (const format of formats) {
        // Without its dialog, LibreOffice has to be told of commas, quotes and UTF-8.
        const filter = format === 'csv' ? ['--infilter=CSV:44,34,76'] : [];
        const options = [profile, '--headless', ...filter, '--convert-to', 'fods', `${format}.${format}`];
        execFileSync('soffice', options, { cwd: folder, stdio: 'ignore' });
        const xml = readFileSync(join(folder, `${format}.fods`), 'utf8');
        const rows = xml.match(/<table:table-row.*?<\/table:table-row>/gs)!.slice(1, TEXTS.length + 1);
        expect(
          rows.map((row) => [...row.matchAll(/office:value-type="(\w+)"/g)].map(([, type]) => type).join()),
        ).toEqual(TEXTS.map(() => 'string,float,date,date'));
        expect(rows[0]).toMatch(/value="-1.005".*date-value="2027-03-31".*date-value="2027-04-01/s);
        const shown = rows.map((row) =>
          /<text:p>(.*?)<\/text:p>/.exec(row)![1]!.replace('&lt;', '<').replace('&gt;', '>'),
        );
        expect(shown).toEqual([format === 'csv' ? '&apos;=1+1' : '=1+1', ...TEXTS.slice(1)]);
      }
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  },
);

test('a table too long for a sheet is refused, and a cancelled one stops', async () => {
  const page = new Array(1_048_576).fill(['a']);
  const long = { columns: table.columns, pages: () => [page] };
  expect(await tableFile(long, { name: 'Long', format: 'xlsx' })).toMatchObject({
    problems: [{ code: 'sheetTooLong' }],
  });
  const running = new AbortController();
  running.abort();
  expect(await tableFile(long, { name: 'Long', format: 'csv', signal: running.signal })).toMatchObject({
    problems: [{ code: 'stopped' }],
  });
});

test('no sheet is named History, which Excel reserves', async () => {
  const { name, bytes } = must(await tableFile(table, { name: 'History', format: 'xlsx' }));
  expect([name, read(bytes).SheetNames]).toEqual(['History.xlsx', ['History 1']]);
});

test('movements and the filtered History export their rows', async () => {
  const { books } = await openNodeBooks();
  await setUpBusiness(books);
  const wire = await addItem(books, { sku: 'WIRE', unit: 'kg', opening: '10' });
  await issue(books, [[wire, 2.5]], { partyName: 'Workshop' });
  await issue(books, [[wire, 1]], { partyName: 'East depot' });
  const rowsOf = async (source: Table) => {
    const { bytes } = must(await tableFile(source, { name: 'List', format: 'xlsx' }));
    return utils.sheet_to_json(read(bytes).Sheets.List!);
  };
  expect(await rowsOf(movementsTable(books, wire, 'kg'))).toMatchObject([
    { Change: -1, Balance: 6.5, Number: 'GP-00002' },
    { Change: -2.5, Balance: 7.5, 'Receiver or supplier': 'Workshop' },
    { Type: 'Opening stock', Change: 10 },
  ]);
  expect(await rowsOf(historyTable(books, { search: 'workshop' }))).toMatchObject([
    { Number: 'GP-00001', Lines: 1 },
  ]);
});
