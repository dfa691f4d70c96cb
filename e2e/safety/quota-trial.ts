import { expect } from '@playwright/test';
import initSqlJs from 'sql.js';

import { placeDatabase, readDatabase } from '../support/database';
import type { App } from '../support/launch';
import type { Scene } from './quota-scenes';

const PATIENCE = { timeout: 60_000, intervals: [50] };

async function inspect(bytes: Uint8Array, sql = 'SELECT 1') {
  const database = new (await initSqlJs()).Database(bytes.slice());
  const rows = (query: string) => database.exec(query)[0]?.values ?? [];
  expect(rows('PRAGMA integrity_check')).toEqual([['ok']]);
  // A pass that could not be issued may have been saved as a draft.
  const tables = rows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'draft%' ORDER BY name",
  );
  const found = {
    content: JSON.stringify(tables.map(([name]) => rows(`SELECT * FROM ${name}`))),
    answer: rows(sql)[0]![0],
  };
  database.close();
  return found;
}

/**
 * Runs a job with this much of the browser's quota to spare. Throws unless it ends with the new books, or with the
 * old ones and word that storage is full.
 */
export async function tryWithRoom(app: App, scene: Scene, spareBytes: number): Promise<'done' | 'full'> {
  const { page, context, origin } = app;
  const devTools = await context.newCDPSession(page);
  await placeDatabase(page, scene.books);
  await page.evaluate(`localStorage.clear();
    navigator.storage.getDirectory().then((root) => root.removeEntry('snapshots', { recursive: true })).catch(() => {})`);
  const usage = async () => (await devTools.send('Storage.getUsageAndQuota', { origin })).usage;
  // Chromium reserves more than an open file needs, and gives that back a moment after it closes.
  await expect.poll(usage, PATIENCE).toBeLessThan(scene.books.length + 40_000);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: (await usage()) + spareBytes });

  await page.goto('/');
  await scene.begin(app);
  const shown = async () => ((await scene.isDone(page)) ? 'done' : page.locator('body').innerText());
  await expect.poll(shown, PATIENCE).toMatch(/^done$|Storage is full/);
  const isDone = await scene.isDone(page);

  const [sql, answer] = scene.proof;
  const after = await inspect(await readDatabase(page), isDone ? sql : undefined);
  if (isDone) expect(after.answer).toBe(answer);
  else expect(after.content === (await inspect(scene.books)).content, 'The books are unchanged').toBe(true);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await devTools.detach();
  return isDone ? 'done' : 'full';
}
