import { writeFileSync } from 'node:fs';

import { recordInward } from '@/data/records/inward';

import { LOGO } from '../../test/printing/records';
import { addItem, issue, must, passValues, setUpBusiness } from '../../test/support/books';
import { openNodeBooks } from '../../test/support/node-books';
import { seedDatabase } from '../support/database';
import { expect, test } from '../support/test';
import { Pdf, scan } from './pdf';

const PIPE = 'Pipe <10mm & "A"><img src=x>';

test.beforeEach(async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books, { logo: LOGO });
  const pipe = await addItem(books, { sku: 'PIPE-10', name: PIPE, opening: '50' });
  const cement = await addItem(books, { sku: 'सीमेंट-50', barcode: '8901234567890', name: 'White cement' });
  await issue(books, [[pipe, 5]]);
  must(
    await books.write(
      recordInward,
      passValues(
        [
          [pipe, 1],
          [cement, 9],
        ],
        { partyName: 'Hill Suppliers' },
      ),
    ),
  );
  await seedDatabase(page, bytes());
  await page.getByRole('button', { name: 'History' }).click();
});

test('the preview shows the chosen paper, and a drawn signature reaches the printout', async ({
  page,
  app,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  await button(/GP-00001/).click();
  await button('Sign: Driver').click();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 30, y: 100 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let step = 1; step < 30; step++)
    await page.mouse.move(x + 30 + step * 9, y + 75 + 40 * Math.cos(step));
  await page.mouse.up();
  // Wide enough for two panes, and back: turning the phone must not lose the signature.
  const upright = page.viewportSize()!;
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await pad.boundingBox())?.width).toBeGreaterThan(upright.width);
  await page.setViewportSize(upright);
  await button('Save signature').click();
  await expect(page.getByRole('img', { name: 'Signed: Driver' })).toBeVisible();

  await button('Paper: A4').click();
  await button('58 mm').click();
  await button(/preview/i).click();
  await expect(page.getByText('58 mm, 1 page')).toBeVisible();
  await button('Enlarge preview').click();
  await expect(page.getByRole('dialog').frameLocator('iframe').getByText(PIPE)).toBeVisible();
  await button('Back').click();

  const { html, title } = await app.print(() => button('Print').click());
  expect(title).toBe('GP-00001');
  expect(html).toMatch(/<path d="M5\d 1[78]\d(L\d+ \d+){25,}"/);
  expect(html).toContain('size:164pt');
});

test('each label of an inward note, once scanned, finds its item', async ({ page, app }, testInfo) => {
  await page.getByRole('button', { name: /Hill Suppliers/ }).click();
  await page.getByRole('button', { name: /labels/i }).click();
  const printout = await app.print(() => page.getByRole('button', { name: 'Print 2 labels' }).click());
  const pdf = new Pdf(testInfo.outputPath('labels.pdf'));
  writeFileSync(pdf.path, await printout.pdf());
  const codes = scan(pdf.picture(1)).sort();
  expect(codes).toEqual(['8901234567890', 'PIPE-10']);

  for (const [index, name] of ['White cement', PIPE].entries()) {
    await page.goto('/');
    await page.getByRole('searchbox').first().fill(codes[index]!);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
});
