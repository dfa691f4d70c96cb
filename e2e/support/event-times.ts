import type { Page } from '@playwright/test';

/**
 * Playwright's clock replaces each event's time with the moment at which the page reads it, so on a busy machine a
 * scanner's keys look as slow as a finger's. Call this before the first use of `page.clock` to keep their own times.
 */
export async function keepEventTimes(page: Page) {
  await page.context().addInitScript(() => {
    const own = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp')!;
    addEventListener('DOMContentLoaded', () => Object.defineProperty(Event.prototype, 'timeStamp', own));
  });
}
