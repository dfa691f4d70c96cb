import { settle, type Guide } from './guide';

export async function corrections(guide: Guide) {
  const { page, steps, exactly, press, type, see, at, open, visit, fromMenu, close, leaveDetail } = guide;
  await guide.enterSample();
  await exactly('common.tabs.history');
  await visit('history.kindIs', close);
  await exactly('history.overdue');
  await settle(page);
  await steps.press(/^\u2068?SAMPLE-/);
  await visit('printing.paperIs', close);
  for (const dialog of ['returns.changeDue', 'history.redate.action']) {
    await fromMenu(dialog);
    await close();
  }
  await exactly('returns.writeOff');
  await exactly('returns.everything');
  await type('common.reason', 'Lost on site');
  await exactly('returns.writeOff');
  await see('returns.recorded');
  await leaveDetail();
  await exactly('history.overdue');
  await settle(page);
  await steps.press(/^\u2068?WOFF-00001/);
  await at('write-off');
  await fromMenu('history.undo.action');
  await type('common.reason', 'Found');
  await exactly('history.undo.action');
  await see('history.undo.on');
  await at('undone');
  await leaveDetail();

  await press('common.tabs.reports');
  await open('reports.losses.title');
}
