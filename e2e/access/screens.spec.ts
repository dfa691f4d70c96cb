import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Language } from '@/domain/language';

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
    .filter(({ id, impact }) => impact === 'serious' || impact === 'critical' || id === 'region')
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

const DEVICES = {
  phone: {},
  'dark tablet': { viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
} as const;
const LOCALES = { en: 'en-GB', es: 'es-MX', ur: 'ur-PK', hi: 'hi-IN', ar: 'ar-AE' } satisfies Record<
  Language,
  string
>;
const LANGUAGES = Object.keys(LOCALES) as Language[];

/**
 * The languages take turns. Every leg runs once on a phone, where room is scarcest, and every third on a tablet too,
 * in the next language. Set TOUR=full for every leg in every language on both.
 */
function legsFor(device: string, language: Language) {
  return Object.entries(LEGS).filter((_, leg) => {
    const hasTurn = (turn: number) => LANGUAGES[turn % LANGUAGES.length] === language;
    return (
      process.env.TOUR === 'full' || (device === 'phone' ? hasTurn(leg) : leg % 3 === 1 && hasTurn(leg + 1))
    );
  });
}

for (const [device, screen] of Object.entries(DEVICES)) {
  for (const language of LANGUAGES) {
    const run = `${device}, ${language}`;
    test.describe(`${run}: axe-core finds nothing serious, targets are 48 dp and text at 200% is whole`, () => {
      test.use({ ...screen, locale: LOCALES[language] });
      for (const [name, leg] of legsFor(device, language)) {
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
}

test('each of the checks can fail', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <div style="height: 20px; overflow: hidden">A box of fixed height</div>
    <div style="display: flex; overflow: hidden"><b>Label_of_some_length</b><div dir="auto">Words that do not ask to shrink in a row</div></div>
    <button style="width: 48px; height: 40px"></button>`);
  expect(await faultsOf(page, 'faults')).toEqual({
    axe: [expect.stringContaining('button-name'), expect.stringContaining('region')],
    small: [': 48 x 40'],
    clipped: ['A box of fixed height', 'Words that do not ask to shrink in a row'],
  });
});
