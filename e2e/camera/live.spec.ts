import type { Page } from '@playwright/test';

import { qrCode } from '@/printouts/layout/codes';

import { addItem, issue, setUpBusiness } from '../../test/support/books';
import { openNodeBooks } from '../../test/support/node-books';
import { expect, printOnPaper, test } from '../support/camera';
import { seedDatabase } from '../support/database';
import { asJpeg, photograph } from '../support/photos';
import { stepsOn } from '../support/steps';
import { makersCode, partLabels, PARTS, printLabels, qrCodeOn } from './papers';

test.slow();

const AIM = /^Put the cross on the code/;
const answers = (page: Page) => page.getByRole('log').locator('> *');
const quantity = (page: Page, name: string) => stepsOn(page).field(`Quantity of ${name}`);
/** The middle of a label in the middle column of a 65-label sheet, in dots. */
const inRow = (row: number) => ({ x: 840, y: 8 * (10.7 + 21.2 * (row + 0.5)) });

async function openBooks(page: Page) {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  const ids = [];
  for (const part of PARTS) ids.push(await addItem(books, { ...part, opening: '50' }));
  await issue(books, [[ids[0]!, 1]], { partyName: 'North depot' });
  await seedDatabase(page, bytes());
}

async function scanIntoPass(page: Page) {
  const { press } = stepsOn(page);
  await openBooks(page);
  for (const name of ['New gate pass', /^Use receiver North depot/, 'Next', 'Scan']) await press(name);
}

test('20 labels go on a pass with none lost or doubled, and the printed pass verifies', async ({
  page,
  app,
  camera,
}) => {
  const { press } = stepsOn(page);
  const labels = await partLabels(page);
  await scanIntoPass(page);
  for (const { paper, pose, name } of labels) {
    camera.show(paper, pose);
    await expect(answers(page).first()).toContainText(name);
  }
  await camera.takeAway();
  await expect(page.getByText('Scanned: 20')).toBeVisible();
  expect(await camera.isOn()).toBe(true);
  await press('Done');
  await expect.poll(camera.isOn).toBe(false);

  await press('Next');
  const printout = await app.print(() => press('Issue and print'));
  const words = printout.html.replace(/<[^>]*>/g, ' ');
  for (const { name } of PARTS)
    expect(words.match(new RegExp(`${name}\\s+(PRT-\\d+\\s+)?1\\s+pcs`, 'g')), name).toHaveLength(1);

  const pass = (await printOnPaper(page, printout)).at(-1)!;
  camera.show(pass, { at: await qrCodeOn(pass), degrees: 24, zoom: 1.2 });
  await page.goto('/');
  for (const name of ['Reports', 'Verify pass', 'Scan']) await press(name);
  await expect(page.getByRole('alert')).toHaveText(/Valid.*GP-00002/);
  expect(await camera.isOn()).toBe(false);
});

test('only the label under the cross counts: once while in view, and again when it comes back', async ({
  page,
  camera,
}) => {
  const sheet = (await printLabels(page, PARTS, { stock: 'sheet65', code: 'code128' }))[0]!;
  await scanIntoPass(page);
  camera.show(sheet, { at: inRow(1), degrees: 3 });
  await expect(answers(page)).toHaveText([/Part 108/]);
  camera.show(sheet, { at: inRow(1), degrees: 41 });
  await camera.hold();
  await expect(answers(page)).toHaveText([/Part 108/]);

  await camera.takeAway();
  camera.show(sheet, { at: inRow(1), degrees: -8 });
  await expect(answers(page)).toHaveText([/Part 108/, /Part 108/]);
  camera.show(await makersCode('8901234567890', { format: 'EAN13' }, 285));
  await expect(answers(page).first()).toContainText('8901234567890');
  await expect(page.getByText('Scanned: 2')).toBeVisible();
  await stepsOn(page).press('Done');
  await expect(quantity(page, 'Part 108')).toHaveValue('2');
});

test('a QR code of 300 letters, 33 mm wide at 203 dpi, is read', async ({ page, camera }) => {
  const text = 'Signed pass, 300 letters long.'.repeat(10);
  const { modules, path } = qrCode(text);
  const html = `<style>@page { size: 58mm 50mm; margin: 5mm }</style>
    <svg width="33mm" viewBox="0 0 ${modules} ${modules}"><path d="${path}"/></svg>`;
  const [slip] = await printOnPaper(page, { html });
  camera.show(slip!, { degrees: -33, zoom: 1.3 });
  await openBooks(page);
  for (const name of ['Reports', 'Verify pass', 'Scan']) await stepsOn(page).press(name);
  await expect(page.getByRole('alert')).toContainText(text.slice(0, 30));
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the decoder loads at the first scan and no sooner, with the server gone', async ({
    page,
    app,
    camera,
  }) => {
    const { press, see } = stepsOn(page);
    const [label] = await printLabels(page, [PARTS[6]!], { stock: 'roll50', code: 'code128' });
    await openBooks(page);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await app.stopServer();
    const files: Promise<string>[] = [];
    page.on('response', (response) => {
      if (/\/static\/js\/|zxing/.test(response.url()))
        files.push(response.text().then((text) => response.url() + text));
    });
    const decoderFiles = async () =>
      (await Promise.all(files)).filter((file) => file.includes('zxing_reader')).length;
    await page.goto('/');
    await see('Part 101');
    expect(await decoderFiles()).toBe(0);

    camera.show(label!, { degrees: 80 });
    await press('Scan');
    await expect(page.getByRole('heading', { name: 'Part 107' })).toBeVisible();
    expect(await decoderFiles()).toBe(2);
  });
});

test.describe('with the camera refused', () => {
  test.use({ permission: 'deny' });

  test('photos take its place, and one with several codes adds only the one chosen', async ({
    page,
    app,
  }) => {
    const { press, see } = stepsOn(page);
    const sheet = (await printLabels(page, PARTS, { stock: 'sheet65', code: 'code128' }))[0]!;
    const [label] = await printLabels(page, [PARTS[1]!], { stock: 'roll50', code: 'qr' });
    const choose = (bytes: Buffer) =>
      app.pick(() => press('Choose a photo'), { name: 'photo.jpg', mimeType: 'image/jpeg', bytes });
    await scanIntoPass(page);
    await see(/^The camera is not allowed/);

    await choose(Buffer.from('not a picture'));
    await see(/^This picture could not be opened/);
    await choose(await asJpeg(page, photograph(sheet, { at: inRow(10) })));
    await see(/^No code was found/);
    await choose(await asJpeg(page, photograph(label!, { degrees: 30 })));
    await expect(answers(page)).toHaveText([/Part 102/]);
    await choose(await asJpeg(page, photograph(sheet, { at: inRow(1), degrees: 5 })));
    await press('PRT-113');
    await expect(answers(page)).toHaveText([/Part 113/, /Part 102/]);
    await expect(answers(page).first()).toBeInViewport();
  });
});

test.describe('with three lenses', () => {
  test.use({ lenses: 3 });

  test('the lens is switched and remembered, the torch works, and a lost camera can be started again', async ({
    page,
  }) => {
    const { press, see } = stepsOn(page);
    const lensesOn = () =>
      page.evaluate(`tracks.filter((track) => track.readyState === 'live').map(({ label }) => label)`);
    // Chromium's fake lenses have no torch.
    await page.addInitScript(`
      globalThis.torch = [];
      MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
      MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) => void torch.push(advanced[0].torch);`);
    await openBooks(page);
    for (const name of ['Scan', 'Turn the torch on', 'Turn the torch off']) await press(name);
    await expect.poll(() => page.evaluate('torch')).toEqual([true, false]);

    await expect.poll(lensesOn).toEqual(['fake_device_0']);
    await press('Switch lens');
    await expect.poll(lensesOn).toEqual(['fake_device_1']);
    await press('Back');
    await expect.poll(lensesOn).toEqual([]);
    await press('Scan');
    await expect.poll(lensesOn).toEqual(['fake_device_1']);

    await page.evaluate(`tracks.at(-1).dispatchEvent(new Event('ended'))`);
    await see(/^No camera could be opened/);
    await press('Try again');
    await see(AIM);
  });
});
