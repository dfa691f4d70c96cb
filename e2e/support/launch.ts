import { EventEmitter, once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { appFiles, BUILD_FOLDER, listen } from '../../bin/server';
import { chromiumOptions } from './chromium';
import { couriers, DatabaseCourier, TOOLS_PATH } from './database';
import { watchForFaults } from './faults';
import { capturePrinting, type Printout } from './printing';

const PATIENCE_MS = 30_000;

export interface AppOptions extends BrowserContextOptions {
  /** A profile folder to keep. With the same `port`, a later launch finds the same books. */
  profile?: string;
  port?: number;
  /** The build to serve, if not dist/. */
  folder?: string;
  /** More switches for Chromium. */
  args?: string[];
}

export interface App {
  /** Blank until `page.goto('/')` or `seedDatabase`. */
  page: Page;
  context: BrowserContext;
  origin: string;
  port: number;
  /** Uncaught errors, and requests for anything but the app's own files. */
  faults: string[];
  printouts: Printout[];
  /** Gives what the action sends to the print dialog. */
  print(action: () => Promise<unknown>): Promise<Printout>;
  /** Gives the file that the action downloads. */
  download(action: () => Promise<unknown>): Promise<{ name: string; bytes: Buffer }>;
  /** Answers the file picker that the action opens. */
  pick(
    action: () => Promise<unknown>,
    file: { name: string; bytes: Uint8Array; mimeType?: string },
  ): Promise<void>;
  stopServer(): Promise<void>;
  close(): Promise<void>;
}

/** Serves the browser build on a free loopback port, and opens Chromium on a profile of its own, on disk. */
export async function launchApp({
  profile,
  port = 0,
  folder = BUILD_FOLDER,
  args = [],
  ...options
}: AppOptions = {}): Promise<App> {
  if (!existsSync(join(folder, 'index.html'))) throw new Error('There is no build. Run "npm run build:web".');
  const browserOptions = chromiumOptions(args);
  const courier = new DatabaseCourier();
  const serveApp = appFiles(folder);
  const server = await listen(
    (request, response) =>
      request.url?.startsWith(TOOLS_PATH) ? courier.respond(request, response) : serveApp(request, response),
    port,
  );
  courier.origin = server.origin;

  const scratch = mkdtempSync(join(tmpdir(), 'gate-pass-'));
  const context = await chromium.launchPersistentContext(profile ?? join(scratch, 'profile'), {
    ...browserOptions,
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    serviceWorkers: 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
    baseURL: server.origin,
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  couriers.set(context, courier);
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = (value) => value');

  const faults: string[] = [];
  await watchForFaults(context, server.origin, faults);
  const printouts: Printout[] = [];
  const printer = new EventEmitter();
  await capturePrinting(context, (printout) => {
    printouts.push(printout);
    printer.emit('printout', printout);
  });
  const page = context.pages()[0]!;

  return {
    page,
    context,
    origin: server.origin,
    port: server.port,
    faults,
    printouts,
    async print(action) {
      const [[printout]] = await Promise.all([
        once(printer, 'printout', { signal: AbortSignal.timeout(PATIENCE_MS) }),
        action(),
      ]);
      return printout;
    },
    async download(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
    },
    async pick(action, { name, bytes, mimeType = 'application/octet-stream' }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
      await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
    },
    stopServer: server.close,
    async close() {
      await context.close();
      await server.close();
      rmSync(scratch, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
