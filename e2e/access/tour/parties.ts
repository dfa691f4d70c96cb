import type { Guide } from './guide';

export async function parties(guide: Guide) {
  const { page, steps, exactly, press, type, word, starting, at, open, visit, close, leaveDetail } = guide;
  await guide.enterSample();
  await exactly('common.tabs.reports');
  await visit('reports.jobWork.title', leaveDetail);

  await exactly('common.tabs.settings');
  await open('parties.title');
  await visit('parties.add', close);
  await type('parties.search', word('sample.parties.bender'));
  await page
    .getByRole('button', { name: starting('sample.parties.bender') })
    .first()
    .click();
  await at('party');
  await open('parties.view.sent');
  await open('parties.view.records');
  await press('parties.view.holds');
  await steps.press(/SAMPLE-/);
  await exactly('returns.record');
  await open('returns.work.title');
}
