import type { Locator, Page } from '@playwright/test';

import { addStore } from '@/data/stores/stores';
import type { Header } from '@/domain/records/record';

import { addGoods, SYRUP } from '../test/passes/goods';
import { addItem, issue, must, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { typeKeys } from './support/keys';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const quantity = (page: Page, item: string) =>
  page.getByRole('textbox', { name: `Quantity of ${item}`, exact: true });

async function openStore(page: Page, trips: Partial<Header>[] = [], batchesAndStores = false) {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  await addItem(books, { sku: 'BLT-10', name: 'Bolt M10', barcode: '8901234567890', opening: '500' });
  await addItem(books, { sku: '22423', name: 'Cake stand', opening: '500' });
  const stock = batchesAndStores ? SYRUP : { opening: '80' };
  const wire = await addGoods(books, { ...stock, sku: 'WIRE', name: 'Wire', unit: 'kg' });
  if (batchesAndStores) must(await books.write(addStore, { name: 'Yard', firstName: 'Main' }));
  await issue(books, [[wire, 5]], {
    partyName: 'North depot',
    partyCompany: 'Hill Builders',
    driverName: 'Night driver',
  });
  for (const trip of trips) await issue(books, [[wire, 1]], trip);
  await seedDatabase(page, bytes());
}

async function goToItems(page: Page) {
  await openStore(page);
  await button(page, 'New gate pass').click();
  await button(page, /^Use receiver North depot/).click();
  await button(page, 'Next').click();
  await expect(page.getByRole('searchbox', { name: 'Search or scan items' })).toBeFocused();
}

for (const [where, batchesAndStores] of [
  ['a plain store', false],
  ['two stores with batches', true],
] as const)
  test(`a one-line pass to a known receiver prints in six taps in ${where}`, async ({ page, app }) => {
    await openStore(page, [], batchesAndStores);
    await expect(button(page, 'New gate pass')).toBeVisible();
    await page.evaluate(`globalThis.taps = 0; addEventListener('pointerdown', () => taps++, true)`);
    const tap = async (target: Locator) => {
      await expect(target).toBeInViewport();
      await target.click();
    };

    await tap(button(page, 'New gate pass'));
    await tap(button(page, /^Use receiver North depot/));
    await tap(button(page, 'Next'));
    await tap(button(page, /^Add Wire/));
    await expect(quantity(page, 'Wire')).toBeFocused();
    await page.keyboard.type('12.5');
    await tap(button(page, 'Next'));
    const printout = await app.print(() => tap(button(page, 'Issue and print')));

    expect(await page.evaluate('taps')).toBe(6);
    expect(printout.title).toBe('GP-00002');
    for (const text of ['North depot', 'Hill Builders', 'MH12AB1234', 'Night driver', 'Wire', '12.5'])
      expect(printout.html).toContain(text);

    await page.goBack();
    await expect(button(page, 'New gate pass')).toBeVisible();
    await expect(button(page, /^Drafts/)).toHaveCount(0);
  });

test('scans with no delay between keys are all counted, around an unknown code', async ({ page }) => {
  await goToItems(page);
  await typeKeys(page, `${'BLT-10\n22423\n8901234567890\n'.repeat(10)}NEW-1\nNEW-1\nwire\n`);

  await expect(quantity(page, 'Wire')).toHaveValue('1');
  await expect(quantity(page, 'Bolt M10')).toHaveValue('20');
  await expect(quantity(page, 'Cake stand')).toHaveValue('10');

  await button(page, 'Add item with the code NEW-1').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Washer');
  await button(page, 'Save').click();
  await expect(quantity(page, 'Washer')).toHaveValue('2');
  await expect(page.getByRole('searchbox', { name: 'Search or scan items' })).toBeFocused();

  await button(page, 'Options for Washer').click();
  await button(page, 'Remove').click();
  await expect(quantity(page, 'Washer')).toHaveCount(0);
  await typeKeys(page, 'wire\n');
  await expect(quantity(page, 'Wire')).toHaveValue('2');
});

for (const [code, item] of [
  ['8901234567890', 'Bolt M10'],
  ['22423', 'Cake stand'],
] as const) {
  test(`a scan of ${code} while the cursor is in a quantity adds its item and leaves the quantity`, async ({
    page,
  }) => {
    await goToItems(page);
    await button(page, /^Add Wire/).click();
    await expect(quantity(page, 'Wire')).toBeFocused();
    await typeKeys(page, '7');
    await typeKeys(page, `${code}\n${code}\n`);

    await expect(quantity(page, item)).toHaveValue('2');
    await expect(quantity(page, 'Wire')).toHaveValue('7');
  });
}

test('Back goes through the steps, and the draft survives a reload', async ({ page }) => {
  await goToItems(page);
  await button(page, /^Add Wire/).click();
  await quantity(page, 'Wire').fill('2.');
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Receiver name' })).toHaveValue('North depot');
  await page.goBack();
  await expect(button(page, 'Drafts (1)')).toBeVisible();

  await page.reload();
  await button(page, 'Drafts (1)').click();
  await button(page, /^North depot/).click();
  await button(page, 'Next').click();
  await expect(quantity(page, 'Wire')).toHaveValue('2.');
});

test('a pass is repeated, and the repeat is cancelled and reissued', async ({ page }) => {
  await openStore(page);
  await button(page, 'History').click();
  await button(page, /GP-00001/).click();
  await button(page, 'Repeat this pass').click();
  await button(page, 'Next').click();
  await expect(quantity(page, 'Wire')).toHaveValue('5');
  await quantity(page, 'Wire').fill('75');
  await button(page, 'Next').click();
  await button(page, 'Issue').click();
  await expect(page.getByRole('heading', { name: 'GP-00002' })).toBeVisible();

  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel and reissue' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong weight');
  await page.keyboard.press('Enter');
  await button(page, 'Next').click();
  await expect(page.getByText('75 kg available')).toBeVisible();
  await quantity(page, 'Wire').fill('57');
  await button(page, 'Next').click();
  await button(page, 'Issue').click();
  await expect(page.getByRole('heading', { name: 'GP-00003' })).toBeVisible();
  await expect(button(page, /GP-00002/)).toBeVisible();
});

test('four long-named receivers and the vehicle fit a small phone', async ({ page }) => {
  const places = ['East', 'West', 'South', 'Harbour'];
  await openStore(
    page,
    places.map((place) => ({
      partyName: `${place} side finished goods warehouse, second gate`,
      partyCompany: 'Consolidated Civil and Marine Contractors',
    })),
  );
  await button(page, 'New gate pass').click();
  for (const place of places)
    await expect(button(page, new RegExp(`^Use receiver ${place}`))).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Vehicle number' })).toBeInViewport({ ratio: 1 });
});

test('above a keyboard, two matches and a red line’s reason are in sight', async ({ page }) => {
  await goToItems(page);
  await page.setViewportSize({ width: 360, height: 340 });
  await page.keyboard.type('e');
  await expect(page.getByText('Matches for “e”')).toBeVisible();
  for (const match of [/^Add Cake stand/, /^Add Wire/])
    await expect(button(page, match)).toBeInViewport({ ratio: 1 });
  await button(page, /^Add Wire/).click();
  await quantity(page, 'Wire').fill('900');
  await expect(page.getByText(/^Not enough Wire/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Next')).toBeInViewport();
});

test('the line being typed stays in sight as the keyboard opens', async ({ page }) => {
  await goToItems(page);
  await typeKeys(page, 'wire\nBLT-10\n22423\n');
  await expect(quantity(page, 'Cake stand')).toHaveValue('1');
  await quantity(page, 'Wire').click();
  await page.setViewportSize({ width: 360, height: 340 });
  await expect(page.getByRole('group', { name: 'Wire' })).toBeInViewport({ ratio: 0.9 });
  await expect(quantity(page, 'Wire')).toBeFocused();
});

test('a repeated returnable pass goes on without a due date', async ({ page }) => {
  await openStore(page, [{ dueOn: '2999-01-01' }]);
  for (const name of ['History', /GP-00002/, 'Repeat this pass']) await button(page, name).click();
  await page.setViewportSize({ width: 360, height: 340 });
  await button(page, 'Next').click();
  await expect(page.getByRole('searchbox', { name: 'Search or scan items' })).toBeFocused();
});

test('Add a remark puts the cursor in the remark', async ({ page }) => {
  await goToItems(page);
  for (const name of [/^Add Wire/, 'Options for Wire', 'Add a remark']) await button(page, name).click();
  await expect(page.getByRole('textbox', { name: 'Remark for Wire' })).toBeFocused();
});
