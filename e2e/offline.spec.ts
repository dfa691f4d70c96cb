import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { addItem, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { launchApp, type App, type AppOptions } from './support/launch';

const seesTheBooks = (page: Page) => expect(page.getByText('Hex bolt').first()).toBeVisible();

/** One sitting at the PC: the browser starts, and is closed again. */
async function visit(options: AppOptions, work: (app: App) => Promise<void>): Promise<number> {
  const app = await launchApp({
    ...options,
    profile: test.info().outputPath('profile'),
    serviceWorkers: 'allow',
  });
  try {
    await work(app);
    expect(app.faults).toEqual([]);
    return app.port;
  } finally {
    await app.close();
  }
}

async function install({ page }: App): Promise<void> {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  await addItem(books, { sku: 'BLT-10', name: 'Hex bolt' });
  await seedDatabase(page, bytes());
  await seesTheBooks(page);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
}

function releaseNextVersion(folder: string): void {
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<body>', '<body data-version="next">'));
  const script = `import('./scripts/offline-app.mjs').then((build) => build.writeServiceWorker(process.argv[1]))`;
  execFileSync(process.execPath, ['--eval', script, folder]);
}

test('after one visit the app can be installed, and starts with its server gone', async () => {
  const port = await visit({}, async (app) => {
    await install(app);
    const devTools = await app.context.newCDPSession(app.page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  });

  await visit({ port }, async ({ page, stopServer }) => {
    await stopServer();
    await page.goto('/');
    await seesTheBooks(page);

    // Also the parts that load only when they are needed, such as the spreadsheet reader.
    const files = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter(
      (path) => path !== 'service-worker.js' && statSync(join('dist', path)).isFile(),
    );
    for (const path of files)
      expect(await page.evaluate(async (url) => (await fetch(url)).ok, `/${path}`)).toBe(true);
  });
});

test('an update waits until the app is closed, and keeps the books', async () => {
  const folder = test.info().outputPath('build');
  cpSync('dist', folder, { recursive: true });
  const port = await visit({ folder }, install);
  releaseNextVersion(folder);

  await visit({ folder, port }, async ({ page }) => {
    await page.goto('/');
    const hasUpdate = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
    await expect.poll(hasUpdate).toBe(true);
    await expect(page.locator('body')).not.toHaveAttribute('data-version');
    await seesTheBooks(page);
  });

  await visit({ folder, port }, async ({ page, stopServer }) => {
    await stopServer();
    await page.goto('/');
    await expect(page.locator('body')).toHaveAttribute('data-version', 'next');
    await seesTheBooks(page);
  });
});
