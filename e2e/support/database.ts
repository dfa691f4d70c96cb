import { readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { basename, dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { BrowserContext, Page } from '@playwright/test';

export const TOOLS_PATH = '/test-tools/';
const WA_SQLITE = join(dirname(require.resolve('expo-sqlite/package.json')), 'web/wa-sqlite');

/** Carries a database between Node and the browser over HTTP: DevTools' protocol cannot take 200 MB. */
export class DatabaseCourier {
  origin = '';
  bytes: Uint8Array = new Uint8Array();

  async respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const name = basename(request.url ?? '');
    if (name === 'database') {
      if (request.method === 'PUT') this.bytes = await buffer(request);
      response.end(request.method === 'PUT' ? '' : this.bytes);
    } else if (name.endsWith('.js')) {
      const folder = name === 'pool-worker.js' ? __dirname : WA_SQLITE;
      response.setHeader('Content-Type', 'text/javascript').end(readFileSync(join(folder, name)));
    } else {
      response.setHeader('Content-Type', 'text/html').end('<link rel="icon" href="data:,">');
    }
  }
}

export const couriers = new WeakMap<BrowserContext, DatabaseCourier>();

async function withAppClosed(page: Page, action: 'read' | 'write'): Promise<void> {
  const { origin } = couriers.get(page.context())!;
  await page.goto(`${origin}${TOOLS_PATH}`);
  const failure = await page.evaluate(`new Promise((resolve) => {
    const worker = new Worker('pool-worker.js', { type: 'module' });
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve('the worker did not load');
    worker.postMessage('${action}');
  })`);
  if (failure) throw new Error(`Could not ${action} the browser's database: ${failure}`);
}

/** Leaves the app and makes these bytes its database. */
export async function placeDatabase(page: Page, bytes: Uint8Array): Promise<void> {
  couriers.get(page.context())!.bytes = bytes;
  await withAppClosed(page, 'write');
}

/** Makes these bytes the app's database, then opens the app. */
export async function seedDatabase(page: Page, bytes: Uint8Array): Promise<void> {
  await placeDatabase(page, bytes);
  await page.goto(couriers.get(page.context())!.origin);
}

/** Leaves the app and gives its database file. `page.goto('/')` opens it again. */
export async function readDatabase(page: Page): Promise<Uint8Array> {
  await withAppClosed(page, 'read');
  return couriers.get(page.context())!.bytes;
}
