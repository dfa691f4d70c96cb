import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { keepEventTimes } from '../e2e/support/event-times';
import { typeKeys } from '../e2e/support/keys';
import { launchApp, type App } from '../e2e/support/launch';
import { stepsOn } from '../e2e/support/steps';

// Redraws the README's pictures from the running app and its sample store. Needs Chromium and Poppler.

const FOLDER = path.join(__dirname, '../docs/pictures');
const SETTLE_MS = 800;

async function inSampleStore(
  viewport: { width: number; height: number },
  job: (app: App, shoot: (name: string) => Promise<void>) => Promise<void>,
): Promise<void> {
  const app = await launchApp({ viewport, deviceScaleFactor: 1.5, hasTouch: true });
  const { page } = app;
  try {
    await keepEventTimes(page);
    await page.clock.setSystemTime(new Date(2027, 0, 6, 16, 20));
    await page.goto('/');
    await stepsOn(page).press('Try with sample data');
    await stepsOn(page).button('New gate pass').waitFor();
    await job(app, async (name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: path.join(FOLDER, `${name}.png`) });
    });
  } finally {
    await app.close();
  }
}

async function main(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  await inSampleStore({ width: 390, height: 780 }, async (app, shoot) => {
    const { press, type, field } = stepsOn(app.page);
    await shoot('inventory');

    await press('New gate pass');
    await press(/^Use receiver Site office/);
    await press('Next');
    await field('Search or scan items').focus();
    await typeKeys(app.page, 'CEM-50\nSTL-12\nPVC-110\nBLT-10\n');
    await type(/^Quantity of Hex bolt/, '4');
    await type(/^Quantity of PVC pipe/, '36');
    await type(/^Quantity of Steel bar/, '412.5');
    await type(/^Quantity of Cement/, '80');
    await shoot('new-pass');

    await press('Next');
    const printout = await app.print(() => press('Issue and print'));
    await shoot('pass-detail');
    const page = ['-png', '-singlefile', '-r', '100', '-', path.join(FOLDER, 'printed-pass')];
    execFileSync('pdftoppm', page, { input: await printout.pdf() });
  });
  await inSampleStore({ width: 1180, height: 740 }, async (app, shoot) => {
    await stepsOn(app.page).press(/^Cement, 50 kg/);
    await shoot('tablet');
  });
}

void main();
