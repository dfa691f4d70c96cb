import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { lightFormat } from 'date-fns/lightFormat';

import { getRecord } from '@/data/records/records';
import { undoRecord } from '@/data/records/undo';
import { adjustStock } from '@/data/items/stock';
import { MAX_PRINTED_ROWS } from '@/domain/printing/paper';
import { verificationText } from '@/domain/records/seal';

import { addItem, issue, must, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { keepEventTimes } from './support/event-times';
import { typeKeys } from './support/keys';
import { expect, test } from './support/test';

const ISSUED = Date.parse('2026-03-10T09:30:00');
const TODAY = Date.parse('2026-03-20T12:00:00+05:30');
const FORMULA = '=1+1';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last();

async function openReports(page: Page, bytes: Uint8Array) {
  await keepEventTimes(page);
  await page.clock.setFixedTime(TODAY);
  await seedDatabase(page, bytes);
  await page.getByRole('navigation').getByRole('button', { name: 'Reports' }).click();
}

async function smallStore() {
  const opened = await openNodeBooks({ now: () => ISSUED });
  const { books } = opened;
  await setUpBusiness(books);
  const sand = await addItem(books, {
    sku: '00123',
    name: FORMULA,
    unit: 'kg',
    opening: '50',
    threshold: '45',
  });
  const drill = await addItem(books, { sku: '1-2', name: 'Drill', opening: '4' });
  const sent = await issue(books, [[sand, '7.25']], { partyName: 'Annexe' });
  const mistaken = await issue(books, [[sand, 9]], { partyName: 'Bridge site' });
  must(await books.write(undoRecord, { id: mistaken.id, reason: 'Wrong site' }));
  await setUpBusiness(books, {}, { nextNumber: '10' });
  await issue(books, [[drill, 2]], { partyName: 'Canteen', dueOn: '2026-03-17' });
  must(await books.write(adjustStock, { itemId: drill, mode: 'remove', quantity: '1', reason: 'Damaged' }));
  return { ...opened, sent, mistaken };
}

test('an auditor reads each report and follows it to its records', async ({ page }) => {
  await openReports(page, (await smallStore()).bytes());
  await expect(button(page, 'Low items: 1')).toBeVisible();
  await expect(button(page, 'Overdue passes: 1')).toBeVisible();
  for (const [report, shown] of [
    ['Pass register', /7 numbers passed over/],
    ['Item ledger', /Pass cancelled · GP-00002\s+Bridge site/],
    ['Dispatch by receiver', /7\.25 kg/],
    ['Open and overdue returnables', /3 days overdue/],
    ['Adjustments by reason', /1 pcs removed/],
    ['Reorder list', /^2\.25$/],
  ] as const) {
    await button(page, report).click();
    await expect(page.getByText(shown).last()).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Dispatch by receiver').click();
  await button(page, 'Item ledger · Annexe').click();
  await expect(button(page, /Issued · GP-00001/)).toBeVisible();
  await expect(button(page, /GP-00010/)).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Stock summary').click();
  await button(page, 'Date range').click();
  await button(page, 'Last month').click();
  await expect(page.getByText('No items to show')).toBeVisible();
  await button(page, 'Date range').click();
  await button(page, 'Choose dates').click();
  await page.getByLabel('From', { exact: true }).fill('2026-12-25');
  await page.getByLabel('To', { exact: true }).fill('2026-12-05');
  await button(page, 'Apply').click();
  await expect(page.getByText('The period ends before it starts')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await button(page, 'Date range').click();
  await button(page, 'This year').click();
  await button(page, /00123.*Closing.*42\.75/).click();
  await expect(button(page, /Issued · GP-00001/)).toBeVisible();
  await expect(button(page, /GP-00010/)).toBeHidden();
  await button(page, /Issued · GP-00001/).click();
  await expect(page.getByRole('heading', { name: 'GP-00001' })).toBeVisible();
});

test('a guard scans one pass after another', async ({ page }) => {
  const { books, bytes, sent, mistaken } = await smallStore();
  const [first, second] = [
    (await books.read(getRecord, sent.id))!,
    (await books.read(getRecord, mistaken.id))!,
  ];
  await openReports(page, bytes());
  await button(page, 'Verify pass').click();
  await expect(page.getByLabel('Number or check code')).toBeFocused();
  for (const [scan, verdict] of [
    [verificationText(first.number, first.seal!), /Valid.*GP-00001/],
    [verificationText(second.number, second.seal!), /Cancelled.*Wrong site/],
    ['GP-00007', /No match.*GP-00007/],
    [verificationText(first.number, second.seal!), /No match.*not the check code of GP-00001/],
  ] as const) {
    await typeKeys(page, `${scan}\n`);
    await expect(page.getByRole('alert')).toHaveText(verdict);
  }
  await expect(page.getByText('7.25 kg')).toBeVisible();
});

test('exports open in LibreOffice with the right types, and print', async ({ page, app }, testInfo) => {
  await openReports(page, (await smallStore()).bytes());
  await button(page, 'Item ledger').click();
  const exportAs = async (format: string) => {
    await button(page, /^Export$/).click();
    await button(page, `Export ${format}`).click();
  };

  /** The first movement's cells as LibreOffice understood them: type, then value. */
  async function firstRow(format: string, ...options: string[]) {
    const { name, bytes } = await app.download(() => exportAs(format));
    expect(name).toBe(`Item ledger 2026-03-01 2026-03-20.${format.toLowerCase()}`);
    const file = testInfo.outputPath(`ledger.${format.toLowerCase()}`);
    writeFileSync(file, bytes);
    const profile = `-env:UserInstallation=${pathToFileURL(testInfo.outputPath('office'))}`;
    execFileSync('soffice', [
      profile,
      '--headless',
      ...options,
      '--convert-to',
      'fods',
      '--outdir',
      testInfo.outputDir,
      file,
    ]);
    const sheet = readFileSync(testInfo.outputPath('ledger.fods'), 'utf8');
    // A CSV file keeps text as text by quoting it as a constant. Nothing may be calculated.
    expect(sheet).not.toMatch(/table:formula="of:=(?!&quot;)/);
    const row = sheet.split('<table:table-row').find((each) => each.includes('GP-00001'))!;
    const cells = row.matchAll(
      /office:value-type="(\w+)"(?: office:(?:date-)?value="([^"]*)")?[^>]*>\s*<text:p>([^<]*)/g,
    );
    return [...cells].map(([, type, value, text]) => `${type} ${value ?? text}`);
  }

  const words = ['00123', FORMULA, 'kg', 'Issued', 'GP-00001', 'Annexe'].map((text) => `string ${text}`);
  const typed = [
    'date 2026-03-10',
    ...words,
    'float -7.25',
    'float 42.75',
    `date ${lightFormat(ISSUED, "yyyy-MM-dd'T'HH:mm:ss")}`,
  ];
  expect(await firstRow('XLSX')).toEqual(typed);
  // With "Detect special numbers", without which LibreOffice leaves a date with a time as text.
  expect(await firstRow('CSV', '--infilter=CSV:44,34,76,1,,0,false,true')).toEqual(
    typed.map((cell) => cell.replace(FORMULA, `&apos;${FORMULA}`)),
  );

  const printout = await app.print(() => exportAs('PDF'));
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: await printout.pdf(),
    encoding: 'utf8',
  });
  expect(text).toMatch(
    /Item ledger[^]*1 Mar 2026 – 20 Mar 2026[^]*00123 +=1\+1 +kg +Issued +GP-00001 +Annexe +-7\.25 +42\.75/,
  );
});

test('a report too long for a PDF says so and offers CSV', async ({ page, app }) => {
  const { books, bytes } = await openNodeBooks({ now: () => ISSUED });
  await setUpBusiness(books);
  const lines: [number, number][] = [];
  while (lines.length < 100)
    lines.push([await addItem(books, { sku: `S${lines.length}`, opening: '99' }), 1]);
  for (let rows = 0; rows < MAX_PRINTED_ROWS; rows += lines.length) await issue(books, lines);
  await openReports(page, bytes());

  await button(page, 'Item ledger').click();
  await button(page, /^Export$/).click();
  await button(page, 'Export PDF').click();
  await expect(page.getByRole('alert')).toContainText('too long for a PDF');
  const csv = await app.download(() => button(page, 'Export CSV').click());
  // Under the headings and the movements come an empty row and the total.
  expect(csv.bytes.toString().trim().split('\n')).toHaveLength(1 + lines.length + MAX_PRINTED_ROWS + 2);
});
