import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { APP_LANGUAGE } from '@/data/settings/language';
import { setPreference } from '@/data/settings/preferences';

import { keepEveryKind, LOGO } from '../../test/backup/every-kind';
import { paperNumbers } from '../../test/backup/paper-numbers';
import { openNodeBooks } from '../../test/support/node-books';
import { allRows } from '../../test/support/rows';
import { readDatabase, seedDatabase } from '../support/database';
import { launchApp, type App } from '../support/launch';
import { expect, test } from '../support/test';
import { putAppAway } from './quota-scenes';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const rowsOf = async (bytes: Uint8Array) => allRows((await openNodeBooks({ bytes })).books);
const OTHER_TAB = 'Gate Pass is open in another tab';

async function openBooks(page: Page) {
  const { books, bytes } = await openNodeBooks();
  await keepEveryKind(books);
  const file = bytes();
  await seedDatabase(page, file);
  await expect(page.getByText('Hex bolt')).toBeVisible();
  return file;
}

async function openSetting(page: Page, name: string) {
  await button(page, 'Settings').click();
  await button(page, name).click();
}

async function confirm(page: Page, lastOnPaper?: string) {
  for (const [label, last] of lastOnPaper ? paperNumbers(lastOnPaper) : [])
    await page.getByLabel(label).fill(last);
  await page.getByLabel('Type RESTORE to confirm').fill('RESTORE');
  await page.keyboard.press('Enter');
}

async function printFirstPass({ page, print }: App) {
  await page.goto('/');
  await button(page, 'History').click();
  await page.getByRole('searchbox', { name: 'Search history' }).fill('GP-00001');
  await button(page, /GP-00001/).click();
  return (await print(() => button(page, 'Print').click())).html;
}

async function takeDailySnapshot(page: Page) {
  await putAppAway(page);
  const sizes = `(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('snapshots', { create: true });
    const files = (await Array.fromAsync(folder.values())).filter(({ name }) => name.endsWith('.db'));
    return (await Promise.all(files.map((file) => file.getFile()))).filter(({ size }) => size > 0).length;
  })()`;
  await expect.poll(() => page.evaluate(sizes).catch(() => 0)).toBe(1);
}

test('back up, wipe and restore gives identical rows and an identical printed pass', async ({
  page,
  app,
  timezoneId,
}) => {
  const original = await openBooks(page);
  await openSetting(page, 'Back up');
  const backup = await app.download(() => button(page, 'Download backup').click());
  await expect(page.getByText(`${backup.name} was checked`)).toBeVisible();
  const printed = await printFirstPass(app);
  expect(printed).toContain(LOGO);

  const fresh = await launchApp({ timezoneId });
  try {
    await fresh.page.goto('/');
    await button(fresh.page, 'Restore a backup').click();
    await fresh.pick(() => button(fresh.page, 'Choose backup file').click(), { ...backup, name: 'books.db' });
    await expect(fresh.page.getByText('Backup made')).toBeVisible();
    await confirm(fresh.page, 'GP-00010');
    await expect(fresh.page.getByText('Hex bolt')).toBeVisible();
    expect(await rowsOf(await readDatabase(fresh.page))).toEqual(await rowsOf(original));
    expect(await printFirstPass(fresh)).toBe(printed);
    expect(fresh.faults).toEqual([]);
  } finally {
    await fresh.close();
  }
});

test('bad files are refused, and more restores than the pool has files leave a safety copy', async ({
  page,
  app,
}) => {
  const original = await openBooks(page);
  const pick = (bytes: Uint8Array) =>
    app.pick(() => button(page, 'Choose backup file').click(), { name: 'a.db', bytes });
  await openSetting(page, 'Restore');
  for (const [bytes, cause] of [
    [new Uint8Array(), 'is empty'],
    [original.slice(0, 20_000), 'cut short'],
    [original.slice().fill(0xa5, 4096, 20_000), 'is damaged'],
    [original.slice().fill(0xa5, -8192), 'is damaged'],
    [original.slice().fill(1, 68, 72), 'another app'],
    [original.slice().fill(0xa5, 100, 600), 'is damaged'],
  ] as const) {
    await pick(bytes);
    await expect(page.getByRole('alert')).toContainText(cause);
  }

  await pick(original);
  await page.getByText('What will be lost').waitFor();
  await page.goBack();
  await expect(button(page, 'Choose backup file')).toBeVisible();

  for (let round = 0; round < 7; round++) {
    await pick(original);
    await confirm(page);
    await expect(page.getByText('Hex bolt')).toBeVisible();
    await openSetting(page, 'Restore');
  }
  await expect(button(page, /Safety copy/)).not.toHaveCount(0);
  await button(page, /Safety copy/)
    .first()
    .click();
  await confirm(page);
  await expect(page.getByText('Hex bolt')).toBeVisible();
  await openSetting(page, 'Check books');
  await expect(page.getByText('The books add up')).toBeVisible();
  expect(await rowsOf(await readDatabase(page))).toEqual(await rowsOf(original));
});

test('a damaged database leads to recovery, where it is exported and a snapshot restored', async ({
  page,
  app,
}) => {
  const damaged = (await openBooks(page)).slice().fill(0, 0, 4096);
  await takeDailySnapshot(page);
  await seedDatabase(page, damaged);
  await expect(page.getByText('Your books could not be opened')).toBeVisible();
  const exported = await app.download(() => button(page, 'Export the damaged file').click());
  expect(Buffer.compare(exported.bytes, damaged)).toBe(0);

  await button(page, /Daily/).click();
  await confirm(page, '12');
  await expect(page.getByText('Restored. The next pass is GP-00013.')).toBeVisible();
  await page.reload();
  await openSetting(page, 'Restore');
  await expect(button(page, /Books that would not open/)).toBeVisible();
});

test('a damaged page is told of that day, and the books are rescued', async ({ page }) => {
  const damaged = (await openBooks(page)).slice();
  const start = Math.floor(Buffer.from(damaged).indexOf('M10 10L40 60') / 4096) * 4096;
  await seedDatabase(page, damaged.fill(0, start, start + 4096));
  await expect(page.getByText('Hex bolt')).toBeVisible();
  await putAppAway(page);
  await button(page, 'What to do').click();
  await button(page, 'Rescue what can be read').click();
  await confirm(page);
  await expect(page.getByText('Restored. The next pass is GP-00011.')).toBeVisible();
  const { connection } = await openNodeBooks({ bytes: await readDatabase(page) });
  expect(await connection.query('PRAGMA integrity_check')).toEqual([['ok']]);
});

test('recovery speaks the language that was chosen in the books', async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await keepEveryKind(books);
  await books.write(setPreference<string | null>, { preference: APP_LANGUAGE, value: 'es' });
  await seedDatabase(page, bytes());
  await expect(page.getByText('Hex bolt')).toBeVisible();
  await seedDatabase(page, bytes().fill(0, 0, 4096));
  await expect(page.getByText(/El archivo que los contiene está dañado/)).toBeVisible();
});

test('a backup from version 1.1.0 is read, and restored', async ({ page, app }) => {
  const bytes = readFileSync(join(__dirname, '../../test/backup/fixtures/format-2.db'));
  await page.goto('/');
  await button(page, 'Restore a backup').click();
  await app.pick(() => button(page, 'Choose backup file').click(), { name: 'a.db', bytes });
  await button(page, 'Records in this copy').click();
  await expect(button(page, /CNT-00001/)).toBeVisible();
  await page.goBack();
  await confirm(page, '10');
  await openSetting(page, 'Check books');
  await expect(page.getByText('The books add up')).toBeVisible();
});

test('a second tab says so, and opens once the first has closed', async ({ page, context }) => {
  await openBooks(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(OTHER_TAB)).toBeVisible();
  await page.close();
  await expect(second.getByText('Hex bolt')).toBeVisible();
});

test('a reload is not taken for a second tab, and lasting storage is asked for', async ({ page }) => {
  const seen = new Set<string>();
  await page.exposeFunction('report', (what: string) => seen.add(what));
  await page.addInitScript(`
    navigator.storage.persist = async () => report('persist');
    new MutationObserver(() => /${OTHER_TAB}|could not be opened/.test(document.body?.textContent) && report('refused'))
      .observe(document, { subtree: true, childList: true });`);
  await openBooks(page);
  for (let reload = 0; reload < 6; reload++) {
    await page.reload();
    if (reload % 2) await expect(page.getByText('Hex bolt')).toBeVisible();
  }
  expect([...seen]).toEqual(['persist']);
});
