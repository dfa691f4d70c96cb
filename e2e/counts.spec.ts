import { stockYard } from '../test/history/yard';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { typeKeys } from './support/keys';
import { expect, test } from './support/test';

test('a count takes figures from the keyboard alone, and a burst of scans', async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await stockYard(books);
  await seedDatabase(page, bytes());
  for (const name of ['Stock counts', 'New count', 'Start count', /^Cement/])
    await page.getByRole('button', { name }).click();

  await expect(page.getByLabel('Counted quantity')).toBeFocused();
  await typeKeys(page, '49.5\n');
  await expect(page.getByRole('heading', { name: 'Drill' })).toBeVisible();
  await typeKeys(page, '1\n');
  await expect(page.getByRole('heading', { name: 'Ladder' })).toBeVisible();
  await typeKeys(page, '20\n');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await typeKeys(page, '8901\n'.repeat(11));
  await expect(page.getByText('Last scan: Drill, now 12 pcs')).toBeVisible();

  await page.getByRole('button', { name: 'Review differences' }).click();
  await page.getByRole('button', { name: 'Post count' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'CNT-00001' })).toBeVisible();
  await expect(page.getByText('+2 pcs').filter({ visible: true })).toBeVisible();
});
