import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

test('a date is typed key by key, and one left unfinished is marked and not taken', async ({ page }) => {
  const { press, field, button } = stepsOn(page);
  await page.goto('/');
  for (const name of ['Try with sample data', 'History', /^Date range/, 'Choose dates']) await press(name);
  await field('From').pressSequentially('03032025');
  await field('To').pressSequentially('040425');
  await press('Apply');
  await expect(field('To')).toHaveAttribute('aria-invalid', 'true');
  await expect(field('From')).toHaveValue('2025-03-03');
  await field('To').fill('2025-04-04');
  await press('Apply');
  await expect(button(/^Date range/)).toContainText('3 Mar 2025 – 4 Apr 2025');
});
