import type { Page } from '@playwright/test';

const SPECIAL = {
  '\n': { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  // The separator of a GS1 code is typed as Ctrl+].
  '\u001d': { key: ']', modifiers: 2, windowsVirtualKeyCode: 221 },
};

/** Types with each key stamped `gap` ms after the last, so that the app sees that pace however busy this machine is. */
export async function keyboardOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  let now = 0;
  return async (text: string, gap = 5) => {
    now = Math.max(now, Date.now()) + 2000;
    for (const key of text) {
      const event = { ...(SPECIAL[key] ?? { key, text: key }), timestamp: (now += gap) / 1000 };
      await session.send('Input.dispatchKeyEvent', { ...event, type: 'keyDown' });
      await session.send('Input.dispatchKeyEvent', { ...event, type: 'keyUp' });
    }
  };
}
