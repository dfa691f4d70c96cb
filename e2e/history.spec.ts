import type { Page } from '@playwright/test';

import { stockYard } from '../test/history/yard';
import { issue } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-store';
import { seedDatabase } from './support/database';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

test('in Kolkata, 31 March ends at 18:30 UTC', async ({ page }) => {
  let now = Date.parse('2027-03-31T18:29:59Z');
  const { books, bytes } = await openNodeBooks({ now: () => now });
  const { drill } = await stockYard(books);
  await issue(books, [[drill, 1]]);
  now = Date.parse('2027-03-31T18:30:00Z');
  await issue(books, [[drill, 1]]);
  await page.clock.install({ time: '2027-04-01T06:00:00Z' });
  await seedDatabase(page, bytes());

  await page.getByRole('button', { name: 'History' }).click();
  const passes = page.getByRole('button', { name: /^GP-/ });
  await expect(passes).toHaveCount(2);
  await page.getByRole('button', { name: /^Date range/ }).click();
  await page.getByRole('button', { name: 'Yesterday' }).click();
  await expect(passes).toHaveText([/GP-00001/]);
});

for (const [locale, firstDay] of [
  ['en-GB', 'Mon'],
  ['en-IN', 'Sun'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the calendar's week starts on ${firstDay}`, async ({ page }) => {
      const { press, texts } = stepsOn(page);
      await page.goto('/');
      await press('Try with sample data');
      await press('History');
      await press(/^Date range/);
      await press('Choose dates');
      await press(/^From/);
      await expect(texts(/^(Mon|Sun)$/).first()).toHaveText(firstDay);
    });
  });
}

async function openHistory(page: Page) {
  const { books, bytes } = await openNodeBooks();
  const { drill } = await stockYard(books);
  await issue(books, [[drill, 1]]);
  await seedDatabase(page, bytes());
  const steps = stepsOn(page);
  await steps.press('History');
  return steps;
}

test('a record’s notice is in sight on a phone on its side', async ({ page }) => {
  await page.setViewportSize({ width: 740, height: 360 });
  const { press } = await openHistory(page);
  await press(/GP-00001/);
  await press('Share as text');
  await expect(page.getByText('Copied. Paste it into a message.')).toBeInViewport({ ratio: 1 });
});

test('after Back from History’s search, a scan reaches Inventory', async ({ page }) => {
  const { see } = await openHistory(page);
  await page.getByRole('searchbox').last().click();
  await page.goBack();
  await see('New gate pass');
  await page.keyboard.type('8901\n');
  await see('Item detail');
});
