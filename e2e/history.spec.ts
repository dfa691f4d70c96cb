import { stockYard } from '../test/history/yard';
import { issue } from '../test/support/books';
import { openNodeStore } from '../test/support/node-store';
import { seedDatabase } from './support/database';
import { expect, test } from './support/test';

test('in Kolkata, 31 March ends at 18:30 UTC', async ({ page }) => {
  let now = Date.parse('2027-03-31T18:29:59Z');
  const { store, bytes } = await openNodeStore({ now: () => now });
  const { drill } = await stockYard(store);
  await issue(store, [[drill, 1]]);
  now = Date.parse('2027-03-31T18:30:00Z');
  await issue(store, [[drill, 1]]);
  await page.clock.install({ time: '2027-04-01T06:00:00Z' });
  await seedDatabase(page, bytes());

  await page.getByRole('button', { name: 'History' }).click();
  const passes = page.getByRole('button', { name: /^GP-/ });
  await expect(passes).toHaveCount(2);
  await page.getByRole('button', { name: /^Date range/ }).click();
  await page.getByRole('button', { name: 'Yesterday' }).click();
  await expect(passes).toHaveText([/GP-00001/]);
});

test('a count takes figures from the keyboard alone, and a burst of scans', async ({ page }) => {
  const { store, bytes } = await openNodeStore();
  await stockYard(store);
  await seedDatabase(page, bytes());
  for (const name of ['More', 'Stock counts', 'New count', 'Start count', /^Cement/])
    await page.getByRole('button', { name }).click();

  await expect(page.getByLabel('Counted quantity')).toBeFocused();
  await page.keyboard.type('49.5\n');
  await expect(page.getByRole('heading', { name: 'Drill' })).toBeVisible();
  await page.keyboard.type('1\n');
  await expect(page.getByRole('heading', { name: 'Ladder' })).toBeVisible();
  await page.keyboard.type('20\n');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('searchbox', { name: 'Search or scan an item' }).last().click();
  await page.keyboard.type('8901\n'.repeat(11));
  await expect(page.getByText('Last scan: Drill, now 12 pcs')).toBeVisible();

  await page.getByRole('button', { name: 'Review differences' }).click();
  await page.getByRole('button', { name: 'Post count' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'CNT-00001' })).toBeVisible();
  await expect(page.getByText('+2 pcs').filter({ visible: true })).toBeVisible();
});
