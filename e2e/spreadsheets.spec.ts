import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

import type { Table } from '@/spreadsheets/table';
import { tableFile } from '@/spreadsheets/table-file';

import { must } from '../test/support/books';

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

test('LibreOffice reads exported text as text, numbers as numbers and dates as dates', async () => {
  const folder = test.info().outputPath();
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
});
