import type { Page } from '@playwright/test';

import type { App } from './launch';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** From the import screen to the moment at which the file is handed over. */
export function chooseStockList(app: App, name: string, bytes: Uint8Array): Promise<void> {
  return app.pick(() => button(app.page, /^Choose (another )?file$/).click(), { name, bytes });
}

export const confirmButton = (page: Page) => button(page, /^Import [\d,]+ items?$/);

export async function confirmImport(page: Page): Promise<void> {
  await confirmButton(page).click({ timeout: 120_000 });
  await page.getByRole('heading', { name: 'Import finished' }).waitFor({ timeout: 120_000 });
}

/** A stock list in which item `n` has `n % 100 + 1` in stock. */
export function longStockList(rows: number): Uint8Array {
  const lines = Array.from(
    { length: rows },
    (_, n) => `SKU-${n},Hex bolt size ${n},${(n % 100) + 1},pcs,Rack ${n % 40},10`,
  );
  return Buffer.from(['SKU,Name,Quantity,Unit,Category,Reorder level', ...lines].join('\n'));
}
