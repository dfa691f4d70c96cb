import { addItem, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

const SPREADSHEET_CODE = 'SheetJS';
const A_SPANISH_STRING = 'Nuevo pase';

test('spreadsheet code and unused languages load only when they are needed', async ({ page, app }) => {
  const { press, see } = stepsOn(page);
  const scripts: Promise<string>[] = [];
  page.on('response', (response) => {
    if (response.url().includes('/static/js/')) scripts.push(response.text());
  });
  const loaded = async (marker: string) => (await Promise.all(scripts)).some((code) => code.includes(marker));

  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  await addItem(books, { sku: 'BLT', opening: '5' });
  await seedDatabase(page, bytes());
  await see('5 pcs');
  expect([await loaded(SPREADSHEET_CODE), await loaded(A_SPANISH_STRING)]).toEqual([false, false]);

  await press('Export');
  const workbook = await app.download(() => press('Export XLSX'));
  await press('Settings');
  await press('Import items');
  await app.pick(() => press('Choose file'), workbook);
  await expect.poll(() => loaded(SPREADSHEET_CODE)).toBe(true);

  await press('Back');
  await press(/^Language Same as the device/);
  await press(/^Español/);
  await see('Inventario');
  expect(await loaded(A_SPANISH_STRING)).toBe(true);
});

test('the first screen loads the font of its icons', async ({ page }) => {
  await page.goto('/');
  const fonts = () => page.evaluate('[...document.fonts].map(({ family, status }) => [family, status])');
  await expect.poll(fonts).toEqual([['MaterialDesignIcons', 'loaded']]);
});
