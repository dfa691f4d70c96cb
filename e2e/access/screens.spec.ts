import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/test';
import { clippedTexts, doubleText } from './large-text';
import { tour } from './tour';

async function seriousFindings(page: Page) {
  // The frames are printouts, which hold no script for axe to run in.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]!.html.slice(0, 240)}`);
}

/** Set SHOTS to a folder to keep a picture of each stop. */
function photographer(page: Page, run: string) {
  let count = 0;
  return async (stop: string) => {
    const name = `${run}-${String(++count).padStart(2, '0')}-${stop.replace(/\W/g, '-')}.png`;
    if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}` });
  };
}

const RUNS = [
  { run: 'phone', language: 'en', use: {} },
  {
    run: 'dark-urdu-tablet',
    language: 'ur',
    use: { viewport: { width: 1280, height: 800 }, colorScheme: 'dark', locale: 'ur-PK' },
  },
] as const;

for (const { run, language, use } of RUNS) {
  test.describe(run, () => {
    test.use(use);
    test('axe-core finds nothing serious on any screen', async ({ page, app }) => {
      test.slow();
      const shoot = photographer(page, run);
      await tour(app, language, async (stop) => {
        await shoot(stop);
        expect.soft(await seriousFindings(page), stop).toEqual([]);
      });
    });
  });
}

test('text at 200% is not clipped on a small phone', async ({ page, app }) => {
  test.slow();
  const shoot = photographer(page, 'large');
  await tour(app, 'en', async (stop) => {
    const doubled = await page.evaluateHandle(doubleText);
    await page.waitForTimeout(200);
    await shoot(stop);
    expect.soft(await page.evaluate(clippedTexts), stop).toEqual([]);
    await doubled.evaluate(({ undo }) => undo());
  });

  await page.setContent('<div style="height: 20px; overflow: hidden">A box of fixed height</div>');
  await page.evaluate(doubleText);
  expect(await page.evaluate(clippedTexts)).toEqual(['A box of fixed height']);
});
