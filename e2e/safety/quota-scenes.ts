import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { expect, type Locator, type Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import { addItem, issue, setUpBusiness } from '../../test/support/books';
import { openNodeBooks } from '../../test/support/node-books';
import { chooseStockList, confirmButton, longStockList } from '../support/importing';
import type { App } from '../support/launch';
import { stepsOn } from '../support/steps';

/** One job that writes, to be tried with little room. */
export interface Scene {
  books: Uint8Array;
  /** From a closed app to the moment at which the job has begun. */
  begin(app: App): Promise<unknown>;
  isDone(page: Page): Promise<boolean>;
  /** A query, and its answer once the job is done. */
  proof: [sql: string, answer: unknown];
}

const [LIVE_MB, BACKUP_MB] = [2.3, 23];
const OLDER_BOOKS = join(__dirname, '../../test/upgrade/fixtures/steady.db.gz');

const showing = (find: (page: Page) => Locator) => (page: Page) => find(page).first().isVisible();

async function padded(bytes: Uint8Array, megabytes: number) {
  const database = new (await initSqlJs()).Database(bytes.slice());
  database.exec(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${megabytes * 1000})
    INSERT INTO preferences SELECT 'padding ' || i, json_quote(hex(randomblob(480))) FROM n`);
  return database.export();
}

async function booksWithPasses(...counts: number[]) {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  const wire = await addItem(books, { sku: 'WIRE', name: 'Wire', opening: '80' });
  const files = [];
  for (const count of counts) {
    for (let pass = 0; pass < count; pass++) await issue(books, [[wire, 1]]);
    files.push(bytes());
  }
  return files;
}

export function putAppAway(page: Page) {
  return page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    delete document.visibilityState;`);
}

export async function quotaScenes() {
  const [earlier, later] = await booksWithPasses(1, 1);
  const [books, backup] = [await padded(later!, LIVE_MB), await padded(earlier!, BACKUP_MB)];
  const STOCK = 'SELECT total(quantity) / 1000 FROM items';
  return {
    issue: {
      books,
      async begin({ page }) {
        const { press, type } = stepsOn(page);
        for (const name of ['New gate pass', /^Use receiver Site office/, 'Next', /^Add Wire/])
          await press(name);
        await type('Quantity of Wire', '8');
        for (const name of ['Next', 'Issue']) await press(name);
      },
      isDone: showing((page) => stepsOn(page).button('Export PDF')),
      proof: [STOCK, 70],
    },
    import: {
      books,
      async begin(app) {
        for (const name of ['Settings', 'Import items']) await stepsOn(app.page).press(name);
        await chooseStockList(app, 'list.csv', longStockList(3000));
        await confirmButton(app.page).click();
      },
      isDone: showing((page) => page.getByText('Import finished')),
      proof: [STOCK, 78 + 30 * 5050],
    },
    migration: {
      books: await padded(new Uint8Array(gunzipSync(readFileSync(OLDER_BOOKS))), LIVE_MB),
      begin: async () => {},
      isDone: showing((page) => stepsOn(page).button('New gate pass')),
      proof: ["SELECT count(*) FROM records WHERE kind = 'olderBooks'", 1],
    },
    snapshot: {
      books,
      async begin({ page }) {
        await stepsOn(page).see('Wire');
        await putAppAway(page);
      },
      isDone: async (page) =>
        /"lastPass":"GP-00002"/.test(await page.evaluate('Object.values(localStorage).join()')),
      proof: [STOCK, 78],
    },
    restore: {
      books,
      async begin(app) {
        const { press, type, field } = stepsOn(app.page);
        for (const name of ['Settings', 'Restore']) await press(name);
        await app.pick(() => press('Choose backup file'), { name: 'backup.db', bytes: backup });
        await expect(field('Type RESTORE to confirm')).toBeVisible({ timeout: 60_000 });
        await type('Type RESTORE to confirm', 'RESTORE');
        await press('Restore');
      },
      isDone: showing((page) => stepsOn(page).button('New gate pass')),
      proof: [STOCK, 79],
    },
  } satisfies Record<string, Scene>;
}
