import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Language } from '@/domain/language';
import { en } from '@/i18n/en/catalogue';

import type { App } from '../support/launch';
import { stepsOn } from '../support/steps';

const TRANSLATIONS = path.join(__dirname, '../../src/i18n/translations');

/** Finds controls by catalogue key, so that one tour serves every language. */
export function wordsOf(language: Language) {
  const catalogue =
    language === 'en' ? en : JSON.parse(readFileSync(`${TRANSLATIONS}/${language}.json`, 'utf8'));
  const word = (key: string): string => key.split('.').reduce((part, name) => part[name], catalogue);
  const starting = (key: string) =>
    new RegExp(
      `^${word(key)
        .replace(/[.*+?()[\]]/g, '\\$&')
        .replace(/\{\{.*?\}\}/g, '.+')}`,
    );
  return { word, starting };
}

async function settle(page: Page) {
  await page.getByRole('progressbar').filter({ visible: true }).first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(400);
}

/** Goes through every screen and the main dialogs, calling `look` at each. */
export async function tour(app: App, language: Language, look: (stop: string) => Promise<void>) {
  const { page } = app;
  const steps = stepsOn(page);
  const { word, starting } = wordsOf(language);
  const press = (key: string) => steps.press(starting(key));
  const exactly = (key: string) => steps.press(word(key));
  const type = (key: string, text: string) => steps.type(starting(key), text);
  const back = () => exactly('common.back');
  const close = () => exactly('common.close');
  const at = async (stop: string) => {
    await settle(page);
    await look(stop);
  };
  const visit = async (key: string, leave = back) => {
    await press(key);
    await at(key);
    await leave();
  };
  const fromMenu = async (key: string) => {
    await exactly('common.more');
    await exactly(key);
  };
  const twoPane = page.viewportSize()!.width >= 840;
  const leaveDetail = async () => twoPane || back();

  await page.goto('/');
  await exactly('common.save');
  await at('first run');
  await visit('settings.business.restore');
  await exactly('sample.try');
  await steps.button(word('inventory.newPass')).waitFor();
  await at('inventory');
  await visit('inventory.addItem');
  await press('sample.items.cement');
  await at('item');
  await visit('inventory.change.receive', close);
  await visit('inventory.change.adjust', close);
  await leaveDetail();

  await exactly('inventory.newPass');
  await at('receiver');
  await steps.press(new RegExp(word('sample.parties.siteOffice')));
  await exactly('common.next');
  await steps.field(word('passes.lines.search')).focus();
  await page.keyboard.type('CEM-50\nSTL-12\nVLV-25\n');
  await steps.button(starting('passes.lines.receiveItem')).waitFor();
  await at('lines');
  await press('passes.lines.receiveItem');
  await steps.type(word('common.quantity'), '5');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await exactly('common.next');
  await steps.button(word('passes.pass.finish')).waitFor();
  await at('review');
  await exactly('passes.pass.finish');
  await steps.button(word('printing.exportPdf')).waitFor();
  await at('pass');
  await fromMenu('history.cancel.pass');
  await at('cancel');
  await close();
  await visit('printing.signatures.signAs');
  await back();

  await visit('common.more', close);
  for (const key of ['inventory.inward', 'inventory.drafts', 'inventory.labels']) {
    await fromMenu(key);
    await at(key);
    await back();
  }
  await fromMenu('inventory.counts');
  await at('counts');
  await exactly('counts.new');
  await at('new count');
  await exactly('counts.start');
  await at('counting');
  await press('sample.items.cement');
  await steps.type(word('counts.found'), '600');
  await at('count entry');
  await exactly('common.save');
  await visit('counts.review');
  await back();
  await back();

  await exactly('common.tabs.history');
  await at('history');
  await press('common.dates.title');
  await exactly('common.dates.custom');
  await visit('common.dates.from', close);
  await close();
  await exactly('history.overdue');
  await settle(page);
  await steps.press(/^SAMPLE-/);
  await at('returnable pass');
  await visit('returns.record');
  await leaveDetail();

  await exactly('common.tabs.reports');
  await at('reports');
  for (const report of [
    'register',
    'summary',
    'ledger',
    'dispatch',
    'returnables',
    'adjustments',
    'reorder',
  ]) {
    await visit(`reports.${report}.title`, async () => void (await leaveDetail()));
  }
  await press('reports.verify.title');
  await type('reports.verify.field', 'SAMPLE-0003');
  await page.keyboard.press('Enter');
  await at('verify');
  await back();

  await exactly('common.tabs.settings');
  await at('settings');
  const rows = ['backup', 'check', 'categories', 'units', 'archived', 'printing', 'printerHelp'];
  for (const key of ['business.title', 'series.title', 'about.title', ...rows.map((row) => `rows.${row}`)]) {
    await visit(`settings.${key}`);
  }
  await exactly('settings.rows.import');
  await at('import');
  const list = 'SKU,Name,Quantity\nA 1,Hinge,4\nB2,Latch,-1\n';
  await app.pick(() => press('importing.choose'), { name: 'stock.csv', bytes: Buffer.from(list) });
  await steps.see(word('importing.counts.refused'));
  await at('import preview');
}
