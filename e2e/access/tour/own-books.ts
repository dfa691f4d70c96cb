import { keepEveryKind } from '../../../test/backup/every-kind';
import { openNodeBooks } from '../../../test/support/node-books';
import { seedDatabase } from '../../support/database';
import type { Guide } from './guide';

const YEAR_MS = 365 * 86_400_000;

async function everyKindOfRecord() {
  const { books, bytes } = await openNodeBooks();
  await keepEveryKind(books);
  return bytes();
}

export async function emptyStore(guide: Guide) {
  const { page, exactly, press, type, see, at, open, visit, fromMenu, back, close, leaveDetail } = guide;
  await page.goto('/');
  await exactly('common.save');
  await at('first run');
  await visit('settings.language.app', close);
  await visit('settings.business.restore');
  await type('settings.business.name', 'Yard');
  await exactly('common.save');
  await see('inventory.empty');
  await at('no items');

  await open('common.tabs.history');
  await exactly('history.newPass');
  await exactly('common.next');
  await at('receiver refused');
  await type('passes.pass.partyName', 'Workshop');
  await exactly('common.byHand');
  await open('common.next');
  await visit('passes.lines.newItem', close);
  await back();
  await back();
  await see('passes.drafts.kept');
  await at('notice');
  await exactly('common.tabs.inventory');
  await fromMenu('inventory.drafts');
  await open('passes.drafts.discardNamed');
  await exactly('common.leave.discard');
  await see('passes.drafts.none');
  await at('no drafts');
  await back();

  await open('common.tabs.reports');
  await visit('reports.register.title', leaveDetail);
  await press('common.tabs.settings');
  await visit('settings.rows.categories');
  await visit('settings.rows.archived');
}

export async function safekeeping(guide: Guide) {
  const { app, page, exactly, see, at, open, visit, back, close } = guide;
  const file = await everyKindOfRecord();
  await seedDatabase(page, file);
  await exactly('common.tabs.settings');
  await open('settings.rows.backup');
  const backup = await app.download(() => exactly('backup.make.download'));
  await at('backed up');
  await back();
  await visit('settings.rows.check');

  await open('settings.rows.restore');
  await app.pick(() => exactly('backup.choose.file'), { name: 'empty.db', bytes: new Uint8Array() });
  await page.getByRole('alert').waitFor();
  await at('backup refused');
  await app.pick(() => exactly('backup.choose.file'), backup);
  await see('backup.confirm.holds');
  await at('confirm restore');
  await guide.type('backup.confirm.typeWord', 'RESTORE');
  await exactly('backup.restore');
  await see('backup.confirm.done');
  await exactly('common.tabs.settings');
  await exactly('settings.rows.restore');
  await page.getByText(guide.word('backup.snapshots.restore')).click();
  await see('backup.confirm.holds');
  await at('snapshot');
  await visit('common.delete', close);
  await open('backup.confirm.records');

  await seedDatabase(page, file.slice().fill(0, 0, 4096));
  await see('backup.recovery.heading');
  await at('recovery');
  await visit('backup.recovery.startEmpty', close);
}

/** A backup goes to a device that knows none of its numbers, and whose clock is years ahead. */
export async function newDevice(guide: Guide) {
  const { app, page, exactly, type, see, at, visit, close } = guide;
  const file = await everyKindOfRecord();
  await page.clock.setSystemTime(Date.now() + 5 * YEAR_MS);
  await page.goto('/');
  await exactly('settings.business.restore');
  await app.pick(() => exactly('backup.choose.file'), { name: 'gate-pass.db', bytes: file });
  await see('backup.paper.title');
  await at('numbers on paper');
  await visit('backup.paper.newPrefix', close);
  for (const number of await page.locator('[inputmode=numeric]:visible').all()) await number.fill('9000');
  await type('backup.confirm.typeWord', 'RESTORE');
  await exactly('backup.restore');
  await see('backup.paper.jumpTitle');
  await at('a large jump');
  await exactly('backup.paper.jumpIsRight');
  await exactly('inventory.addItem');
  await see('history.clock.yes');
  await at('doubtful clock');
}

export async function secondTab({ app, page, see, at }: Guide) {
  const first = await app.context.newPage();
  await first.goto('/');
  await first.getByRole('textbox').first().waitFor();
  await page.bringToFront();
  await page.goto('/');
  await see('backup.otherTab.title');
  await at('second tab');
}
