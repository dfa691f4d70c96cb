import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import type { WriterOptions } from 'zxing-wasm/full';

import type { PageEvent } from '@/platform/camera/messages';
import { recordPages } from '@/printouts/records/record-pages';

import { webViewPage } from '../../config/web-view-pages';
import { ENGLISH, linesOf, passOf } from '../../test/printing/records';
import { must } from '../../test/support/books';
import { test } from '../paper/pdf';
import { printOnPaper } from '../support/camera';
import { watchForFaults } from '../support/faults';
import { asJpeg, photograph, type Paper, type Pose } from '../support/photos';
import { makersCode, partLabels, printLabels, qrCodeOn } from './papers';

test.slow();

/** As on Android: a touch in the page opens the camera app, which hands back a file. */
async function readInChromium(photos: Buffer[], page: Page) {
  const faults: string[] = [];
  const events: PageEvent[] = [];
  await watchForFaults(page.context(), 'about:blank', faults);
  await page.exposeFunction(
    'hear',
    (json: string) => json.includes('readingPhoto') || events.push(JSON.parse(json)),
  );
  await page.evaluate('window.ReactNativeWebView = { postMessage: hear }');
  await page.setContent(webViewPage('camera'));
  await expect.poll(() => events).toEqual([{ type: 'ready' }]);
  await page.evaluate(`cameraPage.send({ type: 'offerPhoto', label: 'Take a photo' })`);
  for (const [index, buffer] of photos.entries()) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Take a photo' }).click();
    await (await chooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
    await expect.poll(() => events.length, { intervals: [50] }).toBe(index + 2);
  }
  expect(faults).toEqual([]);
  return events.slice(1);
}

/** As on iOS: the app sends in what the photo picker gave it. */
async function readInWebKit(photos: Buffer[]) {
  const commands = photos.map((photo) => ({
    type: 'readPhoto',
    dataUri: `data:image/jpeg;base64,${photo.toString('base64')}`,
  }));
  const input = JSON.stringify({ html: webViewPage('camera'), commands });
  const script = join(__dirname, 'read-in-webkit.py');
  return JSON.parse(
    execFileSync('xvfb-run', ['-a', '/usr/bin/python3', script], { input, stdio: 'pipe' }).toString(),
  );
}

const GS1 = '(01)08901234567890(10)B-7(17)281231';
const GS1_AS_SENT = '010890123456789010B-7\x1d17281231';
const LONG_TEXT = 'Signed pass, 300 letters long.'.repeat(10);
const MAKERS_CODES: [text: string, options: WriterOptions, dots: number, read?: string][] = [
  ['8901234567890', { format: 'EAN13' }, 285],
  ['96385074', { format: 'EAN8' }, 201],
  ['036000291452', { format: 'UPCA' }, 285, '0036000291452'],
  ['04252614', { format: 'UPCE' }, 153, '0042100005264'],
  ['18901234567897', { format: 'ITF' }, 405],
  ['A/B-12', { format: 'Code39' }, 309],
  ['PUMP-7', { format: 'DataMatrix' }, 120],
  [GS1, { format: 'DataMatrix', options: 'gs1' }, 160, `]d2${GS1_AS_SENT}`],
  [GS1, { format: 'QRCode', options: 'gs1' }, 150, `]Q3${GS1_AS_SENT}`],
  [GS1, { format: 'Code128', options: 'gs1' }, 510, `]C1${GS1_AS_SENT}`],
  // 33 mm at 203 dpi.
  [LONG_TEXT, { format: 'QRCode', options: 'ecLevel=M' }, 264],
];

for (const [engine, read] of Object.entries({ Chromium: readInChromium, WebKit: readInWebKit })) {
  async function expectToRead(page: Page, shots: { paper: Paper; pose: Pose; code: unknown }[]) {
    const photos = [];
    for (const { paper, pose } of shots) photos.push(await asJpeg(page, photograph(paper, pose)));
    expect(await read(photos, page)).toEqual(shots.map(({ code }) => ({ type: 'photo', codes: [code] })));
  }

  test(`in ${engine}, the phone's page reads photos of 20 labels and of a pass on each paper`, async ({
    page,
  }) => {
    const shots = (await partLabels(page)).map(({ sku, paper, pose }) => ({
      paper,
      pose: pose as Pose,
      code: sku,
    }));
    for (const size of ['A4', '58mm', '80mm'] as const) {
      const paper = (
        await printOnPaper(page, must(recordPages(passOf(linesOf(3)), { paper: size }, ENGLISH)))
      )[0]!;
      shots.push({
        paper,
        pose: { at: await qrCodeOn(paper), degrees: -21, zoom: 1 },
        code: 'GP-00042 3F9A-07C2-B81D',
      });
    }
    await expectToRead(page, shots);
  });

  test(`in ${engine}, it reads every kind of code, and keeps the separators of GS1`, async ({ page }) => {
    const pose = { degrees: 19, zoom: 1.4 };
    const [hindi] = await printLabels(page, [{ sku: 'सीमेंट-50', name: 'Cement' }], {
      stock: 'roll50',
      code: 'qr',
    });
    const shots = [];
    for (const [text, options, dots, code = text] of MAKERS_CODES)
      shots.push({ paper: await makersCode(text, options, dots), pose, code });
    await expectToRead(page, [
      ...shots,
      { paper: hindi!, pose, code: expect.stringMatching(/^\ufeff?सीमेंट-50$/) },
    ]);
  });
}
