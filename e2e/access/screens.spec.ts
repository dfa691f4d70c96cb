import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/test';
import { clippedTexts, doubleText } from './large-text';
import { smallTargets } from './targets';
import { guideOn, settle } from './tour/guide';
import { LEGS } from './tour/legs';

async function seriousFindings(page: Page) {
  // The frames are printouts, which hold no script for axe to run in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]!.html.slice(0, 240)}`);
}

/** Set SHOTS to a folder to keep a picture of each stop. */
async function photograph(page: Page, name: string) {
  if (process.env.SHOTS)
    await page.screenshot({ path: `${process.env.SHOTS}/${name.replace(/\W/g, '-')}.png` });
}

async function faultsOf(page: Page, picture: string) {
  await photograph(page, picture);
  const faults = { axe: await seriousFindings(page), small: await page.evaluate(smallTargets) };
  const doubled = await page.evaluateHandle(doubleText);
  await settle(page);
  await photograph(page, `large ${picture}`);
  const clipped = await page.evaluate(clippedTexts);
  await doubled.evaluate(({ undo }) => undo());
  return { ...faults, clipped };
}

const RUNS = [
  { run: 'phone', language: 'en', use: {} },
  {
    run: 'dark Urdu tablet',
    language: 'ur',
    use: { viewport: { width: 1280, height: 800 }, colorScheme: 'dark', locale: 'ur-PK' },
  },
] as const;

for (const { run, language, use } of RUNS) {
  test.describe(`${run}: axe-core finds nothing serious, targets are 48 dp and text at 200% is whole`, () => {
    test.use(use);
    for (const [name, leg] of Object.entries(LEGS)) {
      test(name, async ({ page, app }) => {
        test.slow();
        let count = 10;
        const look = async (stop: string) => {
          const faults = await faultsOf(page, `${run} ${name} ${count++} ${stop}`);
          expect.soft(faults, stop).toEqual({ axe: [], small: [], clipped: [] });
        };
        await leg(guideOn(app, language, look));
      });
    }
  });
}

test('each of the checks can fail', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <div style="height: 20px; overflow: hidden">A box of fixed height</div>
    <div style="display: flex; overflow: hidden"><b>Label_of_some_length</b><div dir="auto">Words that do not ask to shrink in a row</div></div>
    <button style="width: 48px; height: 40px"></button>`);
  expect(await faultsOf(page, 'faults')).toEqual({
    axe: [expect.stringContaining('button-name')],
    small: [': 48 x 40'],
    clipped: ['A box of fixed height', 'Words that do not ask to shrink in a row'],
  });
});
