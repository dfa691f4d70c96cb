import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { guideOn } from '../access/tour/guide';
import { TOOLS_PATH } from '../support/database';
import { expect, test } from '../support/test';

interface Storage {
  now: number;
  localStorage: Record<string, string>;
  /** The browser's private files by path, in base 64. */
  files: Record<string, string>;
}

/**
 * All that version 1.1.0 had stored in Chromium after this day: two items imported, a pass issued, a draft left,
 * a count begun, a backup made and Spanish chosen. How one version's code gives way to the next is in offline.spec.ts.
 */
const STORED: Storage = JSON.parse(
  gunzipSync(readFileSync(join(__dirname, 'browser-1.1.0.json.gz'))).toString(),
);

/** Runs in the page. */
async function putBack(stored: Storage) {
  Object.assign(localStorage, stored.localStorage);
  const root = await navigator.storage.getDirectory();
  for (const [path, bytes] of Object.entries(stored.files)) {
    const [folderName, name] = path.split('/');
    const folder = await root.getDirectoryHandle(folderName!, { create: true });
    const file = await (await folder.getFileHandle(name!, { create: true })).createWritable();
    await file.write(Uint8Array.from(atob(bytes), (byte) => byte.charCodeAt(0)));
    await file.close();
  }
}

test('a browser that ran 1.1.0 keeps its books, language, draft, open count and snapshots', async ({
  page,
  app,
}) => {
  const { steps, exactly, press, type, see, back, starting } = guideOn(app, 'es', async () => {});
  await page.clock.setSystemTime(STORED.now);
  await page.goto(TOOLS_PATH);
  await page.evaluate(putBack, STORED);
  await page.goto('/');
  await expect(steps.button(/^Hex bolt/)).toContainText('480');

  await press('passes.drafts.chip');
  await steps.press(/^Sita Traders/);
  await exactly('common.next');
  await exactly('common.next');
  await exactly('passes.pass.finish');
  await steps.button(starting('printing.print')).waitFor();
  await steps.see('GP-00002');
  await back();
  await expect(steps.button(/^Hex bolt/)).toContainText('473');

  await exactly('inventory.counts');
  await press('counts.allItems');
  for (const key of ['counts.review', 'counts.post', 'counts.confirmPost']) await exactly(key);
  await steps.see('CNT-00001');
  await back();
  await see('counts.new');
  await back();
  await expect(steps.button(/^Binding wire/)).toContainText('78 kg');

  await exactly('common.tabs.reports');
  await exactly('reports.verify.title');
  await type('reports.verify.field', 'GP-00001 AF53-3351-B39A');
  await page.keyboard.press('Enter');
  await see('reports.verify.valid');
  await back();

  await exactly('common.tabs.settings');
  await see('backup.make.last');
  await exactly('settings.rows.check');
  await see('audit.clean');
  await back();
  await exactly('settings.rows.restore');
  for (const reason of ['migration', 'import']) {
    await steps.texts(starting(`backup.snapshots.${reason}`)).click();
    await see('backup.confirm.holds');
    await steps.see('Mehta Castings');
    await back();
  }
});
