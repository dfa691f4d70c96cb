import { typeKeys } from '../../support/keys';
import { settle, type Guide } from './guide';

export async function stock(guide: Guide) {
  const { exactly, press, type, at, open, visit, fromMenu, back, close, leaveDetail } = guide;
  await guide.enterSample();
  await at('inventory');
  await visit('inventory.sort.title', close);
  await visit('inventory.field.category', close);
  await visit('exporting.menu', close);
  await visit('common.more', close);
  await open('inventory.addItem');
  await type('inventory.field.name', 'Hinge');
  await back();
  await at('leaving a form');
  await exactly('common.leave.discard');

  // Its place in the list differs from language to language.
  await type('inventory.search', 'CEM-50');
  await open('sample.items.cement');
  await visit('inventory.change.receive', close);
  await open('inventory.change.adjust');
  await type('common.quantity', '5');
  await close();
  await at('closing a form');
  await exactly('common.leave.discard');
  await exactly('common.edit');
  await at('edit item');
  await visit('inventory.form.delete', close);
  await back();
  await visit('inventory.labels');
  await leaveDetail();

  await fromMenu('inventory.counts');
  await open('counts.new');
  await open('counts.start');
  await visit('counts.discard', close);
  await type('counts.search', 'CEM-50');
  await press('sample.items.cement');
  await type('counts.found', '600');
  await at('count entry');
  await exactly('common.save');
  await open('counts.review');
  await open('counts.post');
  await exactly('counts.confirmPost');
  await guide.steps.see(/CNT-00001/);
  await at('posted count');
}

export async function passes(guide: Guide) {
  const { page, steps, word, exactly, press, at, open, visit, fromMenu, back, close } = guide;
  await guide.enterSample();
  await open('inventory.newPass');
  await steps.press(new RegExp(word('sample.parties.siteOffice')));
  await exactly('common.next');
  await steps.field(word('passes.lines.search')).focus();
  await typeKeys(page, 'CEM-50\nSTL-12\nVLV-25\nUNKNOWN-1\n');
  const skip = steps.button(new RegExp(word('passes.lines.skipCode').replace('{{code}}', '.?UNKNOWN-1.?')));
  await skip.waitFor();
  await at('lines');
  await skip.click();
  await visit('passes.lines.options', close);
  await press('passes.lines.receiveItem');
  await steps.type(word('common.quantity'), '5');
  await exactly('common.save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await open('common.next');
  await visit('printing.preview.enlarge');
  await exactly('passes.pass.finish');
  await steps.button(word('printing.print')).waitFor();
  await at('pass');
  await visit('printing.signatures.signAs');
  await fromMenu('history.cancel.reissue');
  await close();
  await fromMenu('history.cancel.pass');
  await guide.type('common.reason', 'Mistake');
  await exactly('history.cancel.pass');
  await guide.see('common.status.cancelled');
  await at('cancelled pass');
  await back();
  await fromMenu('inventory.inward');
}

const REPORTS = ['register', 'summary', 'dispatch', 'returnables', 'adjustments', 'expiry', 'reorder'];

export async function records(guide: Guide) {
  const { page, steps, exactly, press, type, at, open, visit, close, leaveDetail } = guide;
  await guide.enterSample();
  await open('common.tabs.history');
  await press('common.dates.title');
  await open('common.dates.custom');
  await close();
  await exactly('history.overdue');
  await settle(page);
  await steps.press(/^\u2068?SAMPLE-/);
  await at('returnable pass');
  await visit('returns.record');
  await visit('returns.writeOff');
  await leaveDetail();

  await open('common.tabs.reports');
  for (const report of REPORTS) await visit(`reports.${report}.title`, leaveDetail);
  await open('reports.ledger.title');
  await visit('reports.filter.item.all', close);
  await leaveDetail();
  await press('reports.verify.title');
  for (const number of ['SAMPLE-9999', 'SAMPLE-0003']) {
    await type('reports.verify.field', number);
    await page.keyboard.press('Enter');
    await at(`verify ${number}`);
  }
  await exactly('gate.mark.left');
  await guide.see('gate.marked.left');
  await guide.back();
  await open('reports.notLeft.title');
}

export async function settings(guide: Guide) {
  const { app, exactly, see, at, open, visit, back, close } = guide;
  await guide.enterSample();
  await open('common.tabs.settings');
  for (const key of ['business.title', 'about.title', 'rows.backup', 'rows.printing', 'rows.printerHelp']) {
    await visit(`settings.${key}`);
  }
  for (const [list, dialog] of [
    ['settings.series.title', 'common.kind.inward'],
    ['settings.rows.categories', 'inventory.categories.renameNamed'],
    ['settings.rows.units', 'inventory.units.add'],
  ] as const) {
    await open(list);
    await visit(dialog, close);
    await back();
  }

  await open('settings.rows.import');
  const list = 'SKU,Name,Quantity\nA 1,Hinge,4\nB2,Latch,plenty\n';
  await app.pick(() => exactly('importing.choose'), { name: 'stock.csv', bytes: Buffer.from(list) });
  await see('importing.lists.refused');
  await at('import preview');
  await visit('importing.lists.refused');
  await guide.press('importing.confirm_one');
  await see('importing.done.title');
  await at('imported');
}
