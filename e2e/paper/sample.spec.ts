import { writeFileSync } from 'node:fs';

import { expect, test } from '../support/test';
import { Pdf, scan } from './pdf';

const POINTS_PER_CM = 72 / 2.54;

test('the sample’s two-line slip is 15 cm or less, and its picture holds the same code', async ({
  page,
  app,
}, testInfo) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  await page.goto('/');
  await button('Try with sample data').click();
  await button('History').click();
  await page.getByRole('searchbox').last().fill('SAMPLE-0001');
  await button(/SAMPLE-0001/).click();
  await button('Paper: A4').click();
  await button('58 mm').click();

  const pdf = new Pdf(testInfo.outputPath('slip.pdf'));
  writeFileSync(pdf.path, await (await app.print(() => button('Print').click())).pdf());
  expect(pdf.pages()).toEqual([
    expect.stringMatching(/SAMPLE-0001[^]*2 lines[^]*Issued by[^]*Driver[^]*Receiver/),
  ]);
  expect(pdf.size().height / POINTS_PER_CM).toBeLessThanOrEqual(15);

  await button('More').click();
  const { name, bytes } = await app.download(() => button('Share as picture').click());
  writeFileSync(testInfo.outputPath(name), bytes);
  expect([name, bytes.readUInt32BE(16)]).toEqual(['SAMPLE-0001.png', 384]);
  expect(scan(testInfo.outputPath(name))).toEqual(scan(pdf.picture(1, 384)));
});
