import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { auditBooks } from '@/data/audit/audit';

import { addItem, issue, setUpBusiness, stockOf } from '../../test/support/books';
import { openNodeBooks } from '../../test/support/node-books';
import { readDatabase, seedDatabase } from '../support/database';
import { launchApp, type App } from '../support/launch';

const LINES = 12;
const OPENING = 100_000;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function firstBooks() {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  const amounts: [number, number][] = [];
  for (let line = 1; line <= LINES; line++) {
    amounts.push([await addItem(books, { sku: `ITEM-${line}`, opening: String(OPENING) }), line]);
  }
  await issue(books, amounts);
  return bytes();
}

/** The ids of this browser's own processes, with the browser itself last. */
async function processIds({ context }: App) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return processInfo
    .sort((a, b) => Number(a.type === 'browser') - Number(b.type === 'browser'))
    .map(({ id }) => id);
}

async function reviewRepeat(page: Page) {
  await button(page, 'Repeat this pass').last().click();
  const issueButton = button(page, 'Issue');
  await button(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Quantity of ITEM-1', exact: true }).waitFor();
  await button(page, 'Next').click();
  await issueButton.click({ trial: true });
  return issueButton;
}

/** Issues a pass or two, and kills the browser somewhere between pressing Issue and a little after it shows. */
async function issueUntilKilled(app: App, shown: Set<string>, random: () => number) {
  const { page } = app;
  // Reported from inside the page, so a pass counts as shown from the moment that it is drawn.
  await page.exposeFunction('reportShown', (number: string) => shown.add(number));
  await page.addInitScript(`new MutationObserver(() => {
    for (const { textContent } of document.querySelectorAll('[role=heading]'))
      if (/^GP-\\d+$/.test(textContent) && (globalThis.highest ?? '') < textContent) reportShown(globalThis.highest = textContent);
  }).observe(document, { subtree: true, childList: true, characterData: true })`);
  await page.goto('/');
  await button(page, 'History').click();
  await button(page, /GP-\d+/)
    .first()
    .click();

  let issueMs = 0;
  for (let whole = 1 + Math.floor(random() * 2); whole > 0; whole--) {
    const issueButton = await reviewRepeat(page);
    const [before, start] = [shown.size, performance.now()];
    await issueButton.dispatchEvent('click');
    while (shown.size === before) {
      assert.ok(performance.now() - start < 30_000, 'The pass was never shown');
      await sleep(2);
    }
    issueMs = performance.now() - start;
  }

  const issueButton = await reviewRepeat(page);
  const ids = await processIds(app);
  const before = shown.size;
  issueButton.dispatchEvent('click').catch(() => undefined);
  await sleep(random() * issueMs * 1.3);
  for (const id of ids) {
    try {
      process.kill(id, 'SIGKILL');
    } catch {
      // It has ended by itself.
    }
  }
  await app.close();
  return shown.size > before;
}

/** Gives the number of passes, once the books have opened and proved whole. */
async function checkSurvivors({ page }: App, shown: Set<string>) {
  await page.goto('/');
  await button(page, 'New gate pass').waitFor();
  const { books, connection } = await openNodeBooks({ bytes: await readDatabase(page) });
  assert.deepEqual(await connection.query('PRAGMA integrity_check'), [['ok']]);
  assert.deepEqual(await books.read(auditBooks), []);
  assert.deepEqual(await connection.query('SELECT * FROM gaps'), []);
  const numbers = (await connection.query("SELECT number FROM records WHERE kind = 'pass'")).flat();
  assert.deepEqual(
    [...shown].filter((number) => !numbers.includes(number)),
    [],
    'Shown as issued, and lost',
  );
  assert.equal(await stockOf(books, LINES), String(OPENING - LINES * numbers.length));
  return numbers.length;
}

export interface KillTally {
  passes: number;
  /** What became of the pass being issued at each kill. */
  notIssued: number;
  issuedUnseen: number;
  issuedAndShown: number;
}

/** Kills Chromium again and again during a run of issues. Throws if a shown pass is lost or the audit fails. */
export async function killRun(kills: number, random: () => number, onKill?: (tally: KillTally) => void) {
  const profile = mkdtempSync(join(tmpdir(), 'gate-pass-kill-'));
  const shown = new Set(['GP-00001']);
  const tally: KillTally = { passes: 0, notIssued: 0, issuedUnseen: 0, issuedAndShown: 0 };
  let app = await launchApp({ profile });
  try {
    await seedDatabase(app.page, await firstBooks());
    await button(app.page, 'New gate pass').waitFor();
    for (let kill = 0; kill < kills; kill++) {
      const wasShown = await issueUntilKilled(app, shown, random);
      assert.deepEqual(app.faults, []);
      app = await launchApp({ profile, port: app.port });
      tally.passes = await checkSurvivors(app, shown);
      tally[wasShown ? 'issuedAndShown' : tally.passes > shown.size ? 'issuedUnseen' : 'notIssued']++;
      // The next round opens the newest pass, and must not take that for an issue of its own.
      shown.add(`GP-${String(tally.passes).padStart(5, '0')}`);
      onKill?.(tally);
    }
    return tally;
  } finally {
    await app.close();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
  }
}
