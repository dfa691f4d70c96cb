import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { awkward, AWKWARD_RESULTS } from '../test/import/awkward-files';
import { setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { readDatabase, seedDatabase } from './support/database';
import { chooseStockList, confirmButton, confirmImport, longStockList } from './support/importing';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function openImport(page: Page) {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  await seedDatabase(page, bytes());
  await button(page, 'Import items').click();
}

/** The number of items and their total stock, from the database itself. */
async function storedFigures(page: Page) {
  const { connection } = await openNodeBooks({ bytes: await readDatabase(page) });
  return (await connection.query('SELECT count(*), total(quantity) / 1000 FROM items'))[0];
}

async function expectFigures(page: Page, items: number, totals: Record<string, number>) {
  await expect(figure(page, `New: ${items.toLocaleString('en')}`)).toBeVisible({ timeout: 60_000 });
  await expect(figure(page, 'Refused: 0')).toBeVisible();
  for (const [unit, sum] of Object.entries(totals))
    await expect(page.getByRole('group', { name: /^Total quantity/ })).toContainText(
      `${sum.toLocaleString('en')} ${unit}`,
    );
}

const SAMPLES = [
  ['northwind-products.csv', 77, 3119, '22 items low'],
  ['openboxes-main-warehouse.csv', 57, 198_656],
  ['woocommerce-sample.csv', 24, 0],
  ['brazil-clothing-semicolon.csv', 289, 1801],
  ['ukraine-appliances-1c.csv', 159, 244],
  ['arabic-spare-parts.xlsx', 3153, 23_522],
] as const;

// The public sample lists are not part of the project. SAMPLES_DIR names a folder that holds them.
for (const [name, items, quantity, header] of process.env.SAMPLES_DIR ? SAMPLES : []) {
  test(`${name} imports with nothing changed by hand`, async ({ page, app }) => {
    await openImport(page);
    await chooseStockList(app, name, readFileSync(join(process.env.SAMPLES_DIR!, name)));
    await expectFigures(page, items, quantity ? { pcs: quantity } : {});
    await confirmImport(page);
    await button(page, 'Go to Inventory').click();
    if (header) await expect(page.getByText(header)).toBeVisible();
    expect(await storedFigures(page)).toEqual([items, quantity]);
  });
}

test('each awkward file shows its result', async ({ page, app }) => {
  test.slow();
  await openImport(page);
  const choose = async (name: string) => {
    await chooseStockList(app, name, awkward(name));
    await page.getByText(name).waitFor();
  };
  for (const [name, items, totals] of AWKWARD_RESULTS) {
    await choose(name);
    await expectFigures(page, items, totals);
  }
  for (const name of ['damaged-checksum.xlsx', 'damaged-stream.xlsx']) {
    await choose(name);
    await expect(page.getByRole('alert')).toContainText('damaged');
  }
  await choose('two-sheets.xlsx');
  await button(page, /^All of these/).click();
  await confirmImport(page);
  expect(await storedFigures(page)).toEqual([3, 13]);
});

test('answers a question, exports the refused rows, and imports again without doubling', async ({
  page,
  app,
}) => {
  const list = (sand: string) =>
    Buffer.from(`Code;Name;Stock north;Stock south\nS-1;Sand;1;${sand}\nL-1;Lime;2;few`);
  const choose = async (bytes: Uint8Array) => {
    await chooseStockList(app, 'yard.csv', bytes);
    await expect(button(page, 'Import items')).toBeDisabled();
    await expect(page.getByText('Which column holds the quantity in stock?')).toBeVisible();
    await button(page, /^Stock south/).click();
  };
  await openImport(page);
  await chooseStockList(app, 'letter.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText('not a table');

  await choose(list('30'));
  await button(page, /^Refused rows/).click();
  await button(page, 'Export').click();
  const { bytes } = await app.download(() => button(page, 'Export CSV').click());
  expect(bytes.toString()).toContain('Quantity “few”');
  await button(page, 'Back').click();
  await confirmImport(page);

  await choose(list('12'));
  await expect(figure(page, 'Unchanged: 1')).toBeVisible();
  await page.getByRole('switch', { name: 'Set stock to the file’s quantities' }).click();
  await expect(figure(page, 'Updated: 1')).toBeVisible();
  await confirmImport(page);
  expect(await storedFigures(page)).toEqual([1, 12]);
});

test('a long import can be cancelled, and then run to its end', async ({ page, app }) => {
  test.slow();
  await openImport(page);
  await chooseStockList(app, 'long.csv', longStockList(50_000));
  await confirmButton(page).click();
  await page.getByText(/^Importing: [1-9]/).waitFor();
  await button(page, 'Cancel').click();
  await expect(page.getByText('Stopped. Nothing was changed.')).toBeVisible();
  await confirmImport(page);
  expect(await storedFigures(page)).toEqual([50_000, 2_525_000]);
});
