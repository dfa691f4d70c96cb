import type { Guide } from './guide';

export async function parties(guide: Guide) {
  const { page, steps, exactly, press, type, word, starting, at, open, visit, close, leaveDetail } = guide;
  await guide.enterSample();
  await exactly('common.tabs.reports');
  await visit('reports.jobWork.title', leaveDetail);

  await exactly('common.tabs.settings');
  await open('parties.title');
  await visit('parties.add', close);
  await press('importing.parties.title');
  const list = { name: 'parties.csv', bytes: Buffer.from('Name,Phone\nSita Traders,022 1234\n') };
  await guide.app.pick(() => exactly('importing.choose'), list);
  await guide.see('importing.layout.title');
  await at('parties to import');
  await exactly('importing.parties.title');
  await exactly('importing.parties.back');
  await type('parties.search', word('sample.parties.bender'));
  await page
    .getByRole('button', { name: starting('sample.parties.bender') })
    .first()
    .click();
  await at('party');
  await press('parties.options');
  await open('parties.merge.title');
  await visit('sample.parties.depot', close);
  await guide.back();
  await open('parties.view.sent');
  await open('parties.view.records');
  await press('parties.view.holds');
  await steps.press(/SAMPLE-/);
  await exactly('returns.record');
  await open('returns.work.title');
}
