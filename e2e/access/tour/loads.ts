import { typeKeys } from '../../support/keys';
import { settle, type Guide } from './guide';

/** A transfer and a delivery challan, with packs, batches, serial numbers and a line that is not stock. */
export async function loads(guide: Guide) {
  const { page, steps, word, starting, exactly, press, type, at, open, visit, back, close } = guide;
  async function scanLine(code: string, shows: string) {
    await steps.field(word('passes.lines.search')).waitFor();
    await settle(page);
    await typeKeys(page, `${code}\n`);
    await steps.button(starting(shows)).waitFor();
  }
  async function finish(stop: string) {
    await open('common.next');
    await exactly('passes.pass.finish');
    await steps.button(word('printing.print')).waitFor();
    await at(stop);
    await back();
  }

  await guide.enterSample();
  await open('common.kind.transfer');
  await exactly('common.next');
  await scanLine('LVL-01', 'lines.serial.choose');
  await visit('lines.serial.choose', close);
  await visit('camera.scan');
  await finish('transfer');

  await exactly('common.tabs.settings');
  await exactly('settings.rows.printing');
  await page.getByRole('switch', { name: word('printing.settings.challans') }).click();
  await at('challans on');
  await back();
  await exactly('common.tabs.inventory');
  await exactly('inventory.newPass');
  await steps.press(new RegExp(word('sample.parties.depot')));
  await press('passes.pass.moreWithIssuer');
  await at('every field of a challan');
  await exactly('common.next');
  await scanLine('SEA-280-C', 'lines.batch.choose');
  await type('passes.lines.search', 'Old pump');
  await press('lines.addFree');
  await page.getByRole('group', { name: 'Old pump' }).getByLabel(starting('passes.lines.quantity')).fill('1');
  await at('lines of a challan');
  await finish('challan');
}
