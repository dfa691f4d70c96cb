import type { Page } from '@playwright/test';

import { stockYard } from '../test/history/yard';
import { issue } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { stepsOn } from './support/steps';
import { typeKeys } from './support/keys';
import { expect, test } from './support/test';

test.describe('on a device that has moved to Dubai', () => {
  test.use({ timezoneId: 'Asia/Dubai' });
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  test.afterEach(() => void (process.env.TZ = ownZone));

  test('a pass keeps its day from Kolkata, where 31 March ended at 18:30 UTC', async ({ page }) => {
    process.env.TZ = 'Asia/Kolkata';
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

    await page.getByRole('button', { name: 'Reports' }).click();
    await page.getByRole('button', { name: 'Pass register' }).click();
    await expect(passes).toHaveText([/GP-00002.*1 Apr 2027, 0?0:00/s]);
  });
});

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
  await press('More');
  await press('Share as text');
  await expect(page.getByText('Copied. Paste it into a message.')).toBeInViewport({ ratio: 1 });
});

test('after Back from History’s search, a scan reaches Inventory', async ({ page }) => {
  const { see } = await openHistory(page);
  await page.getByRole('searchbox').last().click();
  await page.goBack();
  await see('New gate pass');
  await typeKeys(page, '8901\n');
  await see('Item detail');
});
