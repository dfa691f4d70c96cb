import type { Locator, Page } from '@playwright/test';

import { stockYard } from '../test/history/yard';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { chooseStockList, confirmButton, longStockList } from './support/importing';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

async function openYard(page: Page) {
  const { books, bytes } = await openNodeBooks();
  await stockYard(books);
  await seedDatabase(page, bytes());
  return stepsOn(page);
}

for (const pointer of ['mouse', 'finger'] as const) {
  /**
   * Taps twice on one spot of a control. The second tap is sent only once the first has `brought` something there,
   * but bears a time 150 ms after the first, so that the speed of the machine decides nothing.
   */
  async function doubleTap(control: Locator, brought: Locator) {
    const page = control.page();
    await control.click({ trial: true });
    const box = (await control.boundingBox())!;
    const spot = { x: box.x + box.width * 0.8, y: box.y + box.height / 2 };
    const input = await page.context().newCDPSession(page);
    const start = Date.now() / 1000 + 1;
    async function tap(clickCount: number, timestamp: number) {
      if (pointer === 'mouse') {
        for (const type of ['mousePressed', 'mouseReleased'] as const)
          await input.send('Input.dispatchMouseEvent', {
            type,
            ...spot,
            button: 'left',
            clickCount,
            timestamp,
          });
        return;
      }
      await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot], timestamp });
      await input.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: timestamp + 0.05,
      });
    }
    await tap(1, start);
    await brought.waitFor();
    await tap(2, start + 0.15);
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 100))));
  }

  test.describe(`a double tap by ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'finger' });

    test('on Post count stops at the confirmation', async ({ page }) => {
      const { press, button, see } = await openYard(page);
      for (const name of ['Stock counts', 'New count', 'Start count']) await press(name);
      await button(/^Cement/).waitFor();
      await page.keyboard.type('8901\n');
      await see(/^Last scan: Drill/);
      await press('Review differences');
      await doubleTap(button('Post count'), button('Post'));
      await expect(button('Post')).toHaveAttribute('aria-busy', 'false');
      await button('Post').press('Enter');
      await see('CNT-00001');
    });

    test('on Import does not cancel the import', async ({ page, app }) => {
      const { press, button, see } = await openYard(page);
      await press('Settings');
      await press(/^Import items/);
      await chooseStockList(app, 'stock.csv', longStockList(5000));
      await doubleTap(confirmButton(page), button('Cancel'));
      await see('Import finished');
    });

    test('on an item adds it alone, and leaves the cursor in its quantity', async ({ page }) => {
      const { press, type, button, field } = await openYard(page);
      await press('New gate pass');
      await type('Receiver name', 'Workshop');
      await press('By hand');
      await press('Next');
      await doubleTap(button(/^Add Ladder/), field('Quantity of Ladder'));
      await expect(page.getByLabel(/^Quantity of/)).toHaveCount(1);
      await expect(field('Quantity of Ladder')).toBeFocused();
    });

    test('on Save does not open what lies beneath', async ({ page }) => {
      const { press, type, button } = await openYard(page);
      await press('Add item');
      await type('Name', 'Nails');
      await type('SKU', 'NAILS');
      await doubleTap(button('Save'), button('Settings'));
      await expect(button('Inventory')).toHaveAttribute('aria-current', 'true');
    });
  });
}

test('a double click still selects a word, and single clicks on one spot all count', async ({ page }) => {
  const { press, type, field, see } = await openYard(page);
  await press('New gate pass');
  await type('Receiver name', 'North workshop');
  await field('Receiver name').dblclick({ position: { x: 24, y: 24 } });
  await page.keyboard.insertText('South');
  await expect(field('Receiver name')).toHaveValue('South workshop');
  await press('By hand');
  await press('Next');
  await press(/^Add Ladder/);
  await type('Quantity of Ladder', '2');
  await press('Next');
  await press('Issue');
  await see('Export PDF');
});
