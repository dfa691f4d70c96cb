import type { Guide } from './guide';

export async function lotsAndStores(guide: Guide) {
  const { steps, exactly, press, at, open, visit, back, close, leaveDetail } = guide;
  await guide.enterSample();
  await visit('stores.show', close);
  await exactly('inventory.stock.expiring');
  await open('sample.items.sealant');
  await visit('inventory.change.receive', close);
  await visit('inventory.change.adjust', close);
  await exactly('common.edit');
  await at('an item with a pack');
  await back();
  await steps.press(/^\u2068?B-104/);
  await at('a batch');
  await visit('inventory.lots.changeExpiry', close);
  await back();
  await leaveDetail();

  await exactly('inventory.stock.all');
  await guide.type('inventory.search', 'STL-ST');
  await press('sample.items.stirrup');
  await exactly('common.edit');
  await exactly('inventory.field.more');
  await exactly('inventory.lots.serial.name');
  await exactly('common.save');
  await press('sample.items.stirrup');
  await visit('inventory.lots.serial.give', close);
  await leaveDetail();

  await press('common.tabs.settings');
  await exactly('stores.title');
  await at('stores');
  await visit('stores.add', close);
}
