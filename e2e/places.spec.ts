import { addItem, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { settle } from './access/tour/guide';
import { seedDatabase } from './support/database';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

test('a list keeps its place after Back, also when the books have changed meanwhile', async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  for (let size = 100; size < 300; size++)
    await addItem(books, { sku: `B${size}`, name: `Bolt ${size}`, opening: '5' });
  await seedDatabase(page, bytes());
  const { press, type, button, see } = stepsOn(page);
  const row = button(/^Bolt 230/);
  await button(/^Bolt 101/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await settle(page);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await settle(page);
  const place = await row.boundingBox();

  await row.click();
  await press('Receive stock');
  await type('Quantity', '2');
  await press('Save');
  await see('Balance 7');
  await press('Back');
  await expect(row).toContainText('7 pcs');
  expect(await row.boundingBox()).toEqual(place);
});
