import type { Page } from '@playwright/test';

import { addItem, setUpBusiness } from '../../test/support/books';
import { openNodeBooks } from '../../test/support/node-books';
import { seedDatabase } from '../support/database';
import { stepsOn } from '../support/steps';
import { expect, test } from '../support/test';
import { wordsOf } from './tour/words';

async function openStore(page: Page) {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  await addItem(books, { sku: 'WIRE', name: 'Wire', unit: 'kg', opening: '2500' });
  await seedDatabase(page, bytes());
  return stepsOn(page);
}

type Steps = Pick<ReturnType<typeof stepsOn>, 'press'> & { type(label: string, text: string): Promise<void> };

async function enterFourOfWire({ press, type }: Steps) {
  await press('New gate pass');
  await type('Receiver name', 'Workshop');
  await press('By hand');
  await press('Next');
  await press(/^Add Wire/);
  await type('Quantity of Wire', '4');
}

test('a store is set up, and a pass issued and cancelled, by keyboard alone', async ({ page }) => {
  const { button, field, see } = stepsOn(page);
  const tabTo = async (control: ReturnType<typeof button>) => {
    await expect(control).toBeEnabled();
    for (let tabs = 0; tabs < 40; tabs++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  };
  const press = async (name: string | RegExp) => {
    await tabTo(button(name));
    await page.keyboard.press('Enter');
  };
  const type = async (label: string, text: string) => {
    await tabTo(field(label));
    await page.keyboard.type(text);
  };

  await page.goto('/');
  await type('Business name', 'Yard');
  await press('Save');
  await press('Add item');
  await type('Name', 'Wire');
  await type('SKU', 'WIRE');
  await type('Opening quantity', '9');
  await press('Save');
  await enterFourOfWire({ press, type });
  await press('Next');
  await press('Issue');
  await see('GP-00001');

  await press('More');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button('More')).toBeFocused();
  await press('Cancel pass');
  await type('Reason', 'Mistake\n');
  await see('Cancelled');
});

test('Back closes a dialog, a step and a screen in turn, and Forward reopens nothing', async ({ page }) => {
  const { press, type, see, button } = await openStore(page);
  await enterFourOfWire({ press, type });
  await press('Options for Wire');
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await see('Receiver name *');
  await press('Next');
  await see('2,500 kg available');
  await press('Next');
  await press('Issue');
  await see('Export PDF');
  await page.waitForFunction('history.state.depth === 1');
  await page.goBack();
  await see('2,496 kg');
  await page.goForward();
  await page.waitForFunction('!history.state?.depth');
  await expect(button('New gate pass')).toBeVisible();
});

test('the language is changed in Settings and kept, and printouts have their own', async ({ page, app }) => {
  const { press, type, see, button } = await openStore(page);
  const { word, starting } = wordsOf('ur');
  await press('Settings');
  await press(/^Language of printouts/);
  await press(/^Español/);
  await press(/^Language Same as the device/);
  await press(/^اردو/);
  await see(word('settings.groups.records'));

  await page.reload();
  await see(word('inventory.newPass'));
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const left = async (key: string) => (await button(word(key)).boundingBox())!.x;
  expect(await left('common.tabs.inventory')).toBeGreaterThan(await left('common.tabs.settings'));

  await press(word('inventory.newPass'));
  await type(word('passes.pass.partyName'), 'Workshop');
  await press(word('common.byHand'));
  await press(word('common.next'));
  await press(/^Wire/);
  await type(starting('passes.lines.quantity'), '۱۲');
  await press(word('common.next'));
  const { html } = await app.print(() => press(word('passes.pass.finishAndPrint')));
  for (const text of ['Página 1 de 1', 'A mano']) expect(html).toContain(text);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });
  test('numbers are read and written the German way', async ({ page }) => {
    const { press, type, see } = await openStore(page);
    await press(/^Wire/);
    await press('Receive stock');
    await type('Quantity', '1.500');
    await press('Save');
    await see('This can be read two ways. Type 1500 or 1,5.');
    await type('Quantity', '1,500');
    await press('Save');
    await see('2.501,5 kg');
  });
});

test('a form keeps the field in use and its button in sight as the keyboard opens', async ({ page }) => {
  const { press, field, button } = await openStore(page);
  await press('Add item');
  const last = field('Safety threshold');
  await last.focus();
  await last.evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await page.setViewportSize({ width: 360, height: 340 });
  await expect(last).toBeInViewport({ ratio: 1 });
  await expect(button('Save')).toBeInViewport({ ratio: 1 });
});

test('a refused field at the foot of the screen shows its error', async ({ page }) => {
  const { press, field } = await openStore(page);
  await press('Add item');
  await field('Name').fill('Nails');
  await field('SKU').fill('NAILS');
  const last = field('Opening quantity');
  await last.fill('1.5');
  await last.evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await press('Save');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test.describe('on a phone on its side', () => {
  test.use({ viewport: { width: 640, height: 300 } });
  test('the whole rail is in sight', async ({ page }) => {
    const { texts } = await openStore(page);
    await expect(texts('Settings')).toBeInViewport({ ratio: 1 });
  });

  test('Inventory shows a whole row, its filters and its main action', async ({ page }) => {
    const { button } = await openStore(page);
    for (const name of [/^Wire/, 'Low', 'Add item', 'New gate pass'])
      await expect(button(name)).toBeInViewport({ ratio: 1 });
  });

  test('an empty screen scrolls to its button', async ({ page }) => {
    const { press, type, button } = stepsOn(page);
    await page.goto('/');
    await type('Business name', 'Yard');
    await press('Save');
    await button('Add item').hover();
    await page.mouse.wheel(0, 300);
    await expect(button('Import items')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('on an upright tablet', () => {
  test.use({ viewport: { width: 744, height: 1133 } });
  test('an item stands beside the list, and a report takes the screen', async ({ page }) => {
    const { press, button } = await openStore(page);
    for (const name of ['New gate pass', 'Receive stock']) await expect(button(name)).toBeInViewport();
    await press('Reports');
    await press(/^Stock summary/);
    await expect(button('Back')).toBeVisible();
  });
});
