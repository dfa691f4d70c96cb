import { test as base, expect } from '@playwright/test';
import { launchApp, type App } from './launch';

/** Every test gets its own server and browser profile, and fails on an uncaught error or a foreign request. */
export const test = base.extend<{ app: App }>({
  app: async ({ viewport, locale, timezoneId, colorScheme, hasTouch, serviceWorkers }, provide, testInfo) => {
    const app = await launchApp({ viewport, locale, timezoneId, colorScheme, hasTouch, serviceWorkers });
    await provide(app);
    if (testInfo.status !== testInfo.expectedStatus)
      await app.page.screenshot({ path: testInfo.outputPath('failure.png'), timeout: 5000 }).catch(() => {});
    await app.close();
    expect(app.faults).toEqual([]);
  },
  context: ({ app }, provide) => provide(app.context),
  page: ({ app }, provide) => provide(app.page),
});

export { expect };
