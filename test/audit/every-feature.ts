import type { Command } from '@/data/books/books';
import { enterCount, postCount, startCount, zeroUncountedLots } from '@/data/counts/counts';
import { recordAtGate } from '@/data/gate/gate-log';
import { updateItem } from '@/data/items/items';
import { createItem } from '@/data/items/new-items';
import { giveLots } from '@/data/items/stock';
import { changeExpiry } from '@/data/lots/lots';
import { recordInward } from '@/data/records/inward';
import { issuePass } from '@/data/records/passes';
import { recordReturn } from '@/data/records/returns';
import { transferStock } from '@/data/records/transfers';
import { undoRecord } from '@/data/records/undo';
import { setChallans } from '@/data/settings/challans';
import { addStore, archiveStore, bringBackStore, deleteStore, updateStore } from '@/data/stores/stores';
import { shiftDay } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';
import type { LineValues } from '@/domain/records/lines';

import { passValues } from '../support/books';

type Write = <Input, T>(command: Command<Input, T>, input: Input) => Promise<T>;

const line = (itemId: number, quantity: string, more: Partial<LineValues> = {}) => ({
  itemId,
  quantity,
  remark: '',
  ...more,
});

/** Uses packs, batches, serial numbers, stores, goods that are not stock, job work, values and the gate log. */
export async function keepEveryFeature(write: Write, today: string) {
  const yard = await write(addStore, { firstName: 'Main', name: 'Yard' });
  const shed = await write(addStore, { name: 'Shed' });
  await write(updateStore, { id: shed, name: 'Old shed' });
  await write(archiveStore, shed);
  await write(bringBackStore, shed);
  await write(deleteStore, shed);

  const named = (sku: string) => ({ ...EMPTY_ITEM, name: sku, sku });
  const packs = [{ name: 'carton', size: '12', barcodes: ['8901000000019'] }];
  const paint = await write(createItem, { ...named('PAINT'), packs, tracking: 'batch', shelf: 'A1' });
  const shaft = await write(createItem, named('SHAFT'));
  const level = await write(createItem, { ...named('LEVEL'), opening: '2' });
  await write(updateItem, { id: level, values: { ...named('LEVEL'), tracking: 'serial' } });
  await write(giveLots, { itemId: level, lots: [{ code: 'L1', through: 'L2' }] });

  const { header } = passValues([]);
  const batches = [
    { code: 'A', quantity: '40', expiresOn: shiftDay(today, 90) },
    { code: 'B', quantity: '25', expiresOn: shiftDay(today, 30) },
  ];
  await write(recordInward, { header, lines: [line(paint, '', { lots: batches })] });
  await write(changeExpiry, { lotId: 3, expiresOn: shiftDay(today, 60) });

  await write(setChallans, true);
  const loan = await write(issuePass, {
    header: {
      ...header,
      dueOn: '',
      partyAddress: '2 Mill Lane',
      partyTaxId: 'T-1',
      gross: '900',
      tare: '700',
    },
    lines: [
      line(paint, '6', { packId: 1, packs: '2', taxCode: '3208', rate: '61.99', taxRate: '18' }),
      line(level, '2', { lots: [{ code: 'L1' }, { code: 'L2' }] }),
      line(-1, '1', { free: { description: 'Borrowed pump', unit: { code: 'pcs', wholeOnly: true } } }),
    ],
  });
  await write(recordAtGate, { passId: loan.id, action: 'stopped', note: 'One drum over' });
  await write(recordAtGate, { passId: loan.id, action: 'left', note: '' });
  await write(recordReturn, {
    ...{ passId: loan.id, datedOn: today, note: '' },
    lines: [
      { ...line(paint, '20', { lots: [{ code: 'B' }] }), madeInto: [line(shaft, '120')] },
      line(level, '1', { lots: [{ code: 'L2' }] }),
    ],
  });

  const toYard = { header, storeId: 1, toStoreId: yard, lines: [line(paint, '10')] };
  await write(undoRecord, { id: (await write(transferStock, toYard)).id, reason: 'Wrong truck' });
  await write(transferStock, toYard);
  const countId = await write(startCount, { categoryId: null, hideBook: false, storeId: yard });
  await write(enterCount, { countId, itemId: paint, lot: { code: 'C' }, counted: '9' });
  await write(zeroUncountedLots, { countId, itemId: paint });
  await write(postCount, { countId, note: '' });
}
