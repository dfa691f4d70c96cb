import type { Page } from '@playwright/test';

const SPECIAL: Record<string, object> = {
  '\n': { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  // The separator of a GS1 code is typed as Ctrl+].
  '\u001d': { key: ']', modifiers: 2, windowsVirtualKeyCode: 221 },
};

const clocks = new WeakMap<Page, number>();

/**
 * Pauses, then types as a scanner does. Each key is stamped `gap` ms after the last, so the app sees that pace however
 * busy this machine is, and no real time need pass.
 */
export async function typeKeys(page: Page, text: string, gap = 5) {
  const session = await page.context().newCDPSession(page);
  let now = Math.max(clocks.get(page) ?? 0, Date.now()) + 2000;
  for (const key of text) {
    const event = { ...(SPECIAL[key] ?? { key, text: key }), timestamp: (now += gap) / 1000 };
    await session.send('Input.dispatchKeyEvent', { ...event, type: 'keyDown' });
    await session.send('Input.dispatchKeyEvent', { ...event, type: 'keyUp' });
  }
  clocks.set(page, now);
  await session.detach();
}
