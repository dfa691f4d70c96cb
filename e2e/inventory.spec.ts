import { stockYard } from '../test/history/yard';
import { addItem, issue, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { typeKeys } from './support/keys';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

test('a long list pages and sorts, and a scanner and keyboard alone receive stock', async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  for (let size = 100; size < 220; size++) {
    await addItem(books, { name: `Washer ${size}`, sku: `W-${size}`, opening: String(size) });
  }
  const wire = await addItem(books, {
    name: 'Binding wire',
    sku: 'WIR',
    barcode: '8901',
    unit: 'kg',
    opening: '5',
  });
  await issue(books, [[wire, 2]]);
  await seedDatabase(page, bytes());
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await button(/^Binding wire/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(/^Washer 219/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await button('Sort').click();
  await button('Quantity, most first').click();
  await expect(button(/^Washer 215/)).toBeInViewport();
  await expect(button(/^Washer 219/)).toBeInViewport();

  await typeKeys(page, '8901\n');
  await button('Receive stock').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toBeFocused();
  await typeKeys(page, '1.005\nBill 17\n', 150);
  await expect(page.getByText('Balance 4.005')).toBeAttached();
  await expect(page.getByText('Bill 17')).toBeAttached();

  await button(/GP-00001/).click();
  await expect(page.getByRole('heading', { name: /GP-00001/ })).toBeVisible();
});

test('a scan opens its item though an earlier search is still in the box', async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await stockYard(books);
  await seedDatabase(page, bytes());
  const { press, type } = stepsOn(page);

  await type('Search items', 'ladd');
  await press(/^Ladder/);
  await press('Back');
  await press('All');
  await typeKeys(page, '8901\n');
  await expect(page.getByRole('heading', { name: 'Drill' })).toBeVisible();
});

test.describe('with the keyboard open', () => {
  test.use({ viewport: { width: 360, height: 340 } });

  test('a search shows its matches, and Adjust the new balance', async ({ page }) => {
    const { books, bytes } = await openNodeBooks();
    await stockYard(books);
    await seedDatabase(page, bytes());
    const { button, press, type, texts } = stepsOn(page);

    await type('Search items', 'ladd');
    await expect(button(/^Ladder/)).toBeInViewport({ ratio: 0.9 });
    await press(/^Ladder/);
    await press('Adjust');
    await type('Quantity', '3');
    await expect(texts('17 pcs')).toBeInViewport({ ratio: 1 });
  });
});

test('a quantity keeps its first keys on a page too busy to run its timers', async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await stockYard(books);
  await seedDatabase(page, bytes());
  const { press } = stepsOn(page);
  await press(/^Ladder/);
  await press('Receive stock');
  const quantity = page.getByRole('textbox', { name: 'Quantity' });
  await expect(quantity).toBeFocused();

  // Timers set as the field takes the cursor run a second late.
  await quantity.evaluate((input) => {
    const onTime = window.setTimeout;
    input.blur();
    Object.assign(window, { setTimeout: (job: () => void) => onTime(job, 1000) });
    input.focus();
    Object.assign(window, { setTimeout: onTime });
  });
  await typeKeys(page, '12', 150);
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await typeKeys(page, '5', 150);
  await expect(quantity).toHaveValue('125');
});
