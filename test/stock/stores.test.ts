import { listCountLines } from '@/data/counts/count-lines';
import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { listItems } from '@/data/items/item-search';
import { adjustStock, enterImportedStock } from '@/data/items/stock';
import { countDrafts, saveDraft, startDraft } from '@/data/records/drafts';
import { issuePass } from '@/data/records/passes';
import { correctDate } from '@/data/records/redate';
import { recordReturn } from '@/data/records/returns';
import { nextNumber, saveSeries } from '@/data/records/series';
import { transferStock } from '@/data/records/transfers';
import { undoRecord } from '@/data/records/undo';
import { addStore, archiveStore, bringBackStore, deleteStore, updateStore } from '@/data/stores/stores';
import { EMPTY_HEADER } from '@/domain/records/record';

import { depot, lateOn, line, LOAN, MAIN, paper } from './depot';

async function twoStores() {
  const d = await depot();
  const itemId = await d.add('Cement', { opening: '100' });
  const yard = await d.addYard();
  const move = (quantity: number, storeId = MAIN, toStoreId = yard) => ({
    header: EMPTY_HEADER,
    lines: [line({ itemId, quantity: `${quantity}` })],
    storeId,
    toStoreId,
  });
  async function count(storeId: number, counted: number) {
    const countId = await d.run(startCount, { categoryId: null, hideBook: false, storeId });
    await d.run(enterCount, { countId, itemId, counted: `${counted}` });
    return d.run(postCount, { countId, note: '' });
  }
  return { ...d, itemId, yard, move, count };
}

test('a pass draws on one store, and a refusal says what the other has', async () => {
  const { itemId, yard, ...d } = await twoStores();
  const transfer = await d.run(transferStock, d.move(30));
  expect(await d.problem(issuePass, paper([{ itemId, quantity: '40' }], { storeId: yard }))).toMatchObject({
    code: 'overStoreStock',
    available: 30_000,
    store: 'Yard',
    elsewhere: 70_000,
    other: 'Main',
  });
  expect(await d.refusal(transferStock, d.move(1, MAIN, MAIN))).toEqual(['toStoreId:sameStore']);
  await d.run(updateStore, { id: yard, name: 'Shed' });
  expect(await d.record(transfer)).toMatchObject({
    number: 'TRF-00001',
    storeName: 'Main',
    toStoreName: 'Yard',
  });
  await d.undo(transfer);
  expect(await d.held(itemId)).toBe('Main 100');
});

test('the store is remembered, and a loan comes back to the one that it left', async () => {
  const { itemId, yard, ...d } = await twoStores();
  await d.run(transferStock, d.move(30));
  const loan = await d.issue([{ itemId, quantity: '10' }], { ...LOAN, storeId: yard });
  expect((await d.books.read(startDraft, { kind: 'inward', mark: '.' })).content.storeId).toBe(yard);
  await d.run(adjustStock, { itemId, mode: 'set', quantity: '19', reason: 'Torn' });
  await d.issue([{ itemId, quantity: '1' }], { storeId: MAIN });
  await d.run(recordReturn, d.back(loan, [{ itemId, quantity: '4' }]));
  await d.run(recordReturn, { ...d.back(loan, [{ itemId, quantity: '2' }]), storeId: MAIN });
  expect(await d.held(itemId)).toBe('Main 71, Yard 23');
  await d.undo(loan, true);
  expect(await d.held(itemId)).toBe('Main 71, Yard 27');
});

test('a store in use stays, an empty one is archived, and nothing goes into an archived one', async () => {
  const { itemId, yard, ...d } = await twoStores();
  expect(await d.refused(addStore, { name: ' yard' })).toBe('duplicateStore');
  await d.run(deleteStore, await d.run(addStore, { name: 'Loft' }));
  await d.run(transferStock, d.move(30));
  expect(await d.refused(deleteStore, yard)).toBe('storeHoldsStock');
  const loan = await d.issue([{ itemId, quantity: '30' }], { ...LOAN, storeId: yard });
  expect(await d.refused(archiveStore, yard)).toBe('storeBusy');
  await d.undo(loan);
  const back = await d.run(transferStock, d.move(30, yard, MAIN));
  expect(await d.refused(deleteStore, yard)).toBe('storeHasRecords');

  await d.run(archiveStore, yard);
  expect(await d.refused(undoRecord, { id: back.id, reason: 'No' })).toBe('storeArchived');
  expect(await d.refused(transferStock, d.move(1))).toBe('storeArchived');
  expect(await d.record(await d.issue([{ itemId, quantity: '100' }]))).toMatchObject({
    storeId: MAIN,
    storeName: '',
  });
  expect(await d.refused(archiveStore, MAIN)).toBe('storeLast');
  await d.run(bringBackStore, yard);
  expect(await d.refused(deleteStore, MAIN)).toBe('storeFirst');
  await d.run(archiveStore, MAIN);
  expect(await d.held(await d.add('Lime', { opening: '5' }))).toBe('Yard 5');
});

test('a late transfer is taken up only in the store that was counted', async () => {
  const { itemId, ...d } = await twoStores();
  d.on('2027-01-05');
  await d.count(MAIN, 70);
  d.on('2027-01-08');
  const transfer = await d.run(transferStock, { ...d.move(30), ...lateOn('2027-01-03') });
  expect(await d.held(itemId)).toBe('Main 70, Yard 30');
  expect(await d.refused(transferStock, { ...d.move(5, d.yard, MAIN), ...lateOn('2027-01-02') })).toBe(
    'dayBelowZero',
  );
  await d.run(correctDate, { id: transfer.id, day: '2027-01-06', reason: 'Later' });
  expect(await d.held(itemId)).toBe('Main 40, Yard 30');
});

test('a transfer is a draft until it is entered, and carries batches and numbers', async () => {
  const { yard, ...d } = await twoStores();
  const itemId = await d.add('Drill', {
    tracking: 'serial',
    opening: '3',
    openingLots: [{ code: 'D1', through: '2' }],
  });
  const { token, content } = await d.books.read(startDraft, { kind: 'transfer', mark: '.' });
  const lines = [line({ itemId, lots: [{ code: 'D2' }] })];
  await d.run(saveDraft, { token, kind: 'transfer', content: { ...content, lines, toStoreId: yard } });
  const saved = await d.books.read(startDraft, { kind: 'transfer', draftToken: token, mark: '.' });
  await d.run(transferStock, { ...saved.content, draftToken: token });
  expect(await d.held(itemId)).toBe('Main 1, Main D1 1, Yard D2 1');
  expect(await d.books.read(countDrafts)).toBe(0);
  const countId = await d.run(startCount, { categoryId: null, hideBook: false, storeId: yard });
  expect(await d.refused(enterCount, { countId, itemId, lot: { code: 'D1' }, counted: '1' })).toBe(
    'serialInStock',
  );
});

test('transfers take a prefix that is free', async () => {
  const d = await depot();
  await d.run(saveSeries, { kind: 'inward', values: { prefix: 'trf', nextNumber: '1', width: '3' } });
  await d.addYard();
  expect(await d.books.read(nextNumber, 'transfer')).toBe('TRF2-00001');
});

test('lists and imported figures go by store', async () => {
  const { itemId, yard, ...d } = await twoStores();
  await d.run(transferStock, d.move(30));
  await d.add('Lime', { opening: '40', storeId: yard });
  await d.add('Sand', { opening: '500' });
  const { rows } = await d.books.read(listItems, { storeId: yard, heldOnly: true, sort: 'quantityDown' });
  expect(rows).toMatchObject([
    { name: 'Lime', inStore: 40_000 },
    { name: 'Cement', inStore: 30_000, quantity: 100_000 },
  ]);

  const item = await d.item(itemId);
  const file = (storeId?: number) => ({
    openings: [],
    figures: [{ item, quantity: 25_000, storeId }],
    reason: 'File',
  });
  expect(await d.refused(enterImportedStock, file())).toBe('storeNeeded');
  await d.run(enterImportedStock, file(yard));
  expect(await d.held(itemId)).toBe('Main 70, Yard 25');
});

test('a count lists its own store’s stock, by shelf', async () => {
  const { yard, ...d } = await twoStores();
  await d.run(transferStock, d.move(30));
  for (const [name, shelf] of [
    ['Axe', 'A10'],
    ['Saw', 'a2'],
    ['Bit', 'B1'],
    ['Nut', 'A2'],
  ])
    await d.add(name!, { shelf, opening: '1' });
  const countId = await d.run(startCount, { categoryId: null, hideBook: false, storeId: yard });
  const first = await d.books.read(listCountLines, { countId, view: 'all', size: 3 });
  const rest = await d.books.read(listCountLines, { countId, view: 'all', after: first.next! });
  expect([...first.rows, ...rest.rows].map(({ name, quantity }) => `${name} ${quantity}`).join()).toBe(
    'Nut 0,Saw 0,Axe 0,Bit 0,Cement 30000',
  );
});
