import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { getItemExtras } from '@/data/items/item-extras';
import { findItemByCode, listItems } from '@/data/items/item-search';
import { deleteItem, updateItem } from '@/data/items/items';
import { createItem, proposeSku } from '@/data/items/new-items';
import { adjustStock, receiveStock } from '@/data/items/stock';
import { startDraft } from '@/data/records/drafts';
import { recordInward } from '@/data/records/inward';
import { issuePass } from '@/data/records/passes';
import { recordReturn } from '@/data/records/returns';
import { getFeatures } from '@/data/settings/features';
import { EMPTY_ITEM } from '@/domain/items/item';
import type { ItemExtras } from '@/domain/items/item-extras';
import { inPacks, linePacks, raisedAmount, type AmountValues } from '@/domain/items/packs';

import { depot, LOAN, paper } from './depot';

async function screws(size = '100') {
  const d = await depot();
  const values = { ...EMPTY_ITEM, name: 'Screws', sku: 'SCR', barcode: 'PIECE' };
  const itemId = await d.add('Screws', {
    ...values,
    opening: '250',
    barcodes: ['OLD'],
    packs: [{ name: 'box', size, barcodes: ['BOX'] }],
  });
  const packId = (await d.item(itemId)).packs![0]!.id;
  const edit = (extras: ItemExtras) => ({ id: itemId, values: { ...values, ...extras } });
  return { ...d, itemId, packId, edit };
}

test('2 box and 30 pcs are one line, which keeps its pack when the box changes', async () => {
  const { itemId, packId, ...d } = await screws();
  const pass = await d.issue([{ itemId, packId, packs: '2', quantity: '30' }]);
  const repeated = async () =>
    (await d.books.read(startDraft, { kind: 'pass', repeatOf: pass.id, mark: '.' })).content.lines;
  expect(await d.held(itemId)).toBe('20');
  expect(await repeated()).toEqual([{ itemId, packId, packs: '2', quantity: '30', remark: '' }]);

  await d.run(updateItem, d.edit({ packs: [{ id: packId, name: 'box', size: '50', barcodes: [] }] }));
  await d.undo(pass);
  expect(await d.held(itemId)).toBe('250');
  expect((await d.record(pass)).lines.map(linePacks)).toEqual([
    { name: 'box', size: 100_000, packs: 2000, loose: 30_000 },
  ]);
  expect(await repeated()).toEqual([{ itemId, quantity: '230', remark: '' }]);
});

test('two scans of the box and one of the piece are 201', async () => {
  const { itemId, ...d } = await screws();
  let amount: AmountValues = { quantity: '' };
  for (const code of ['BOX', 'box', 'PIECE']) {
    const item = (await d.books.read(findItemByCode, code))!;
    amount = raisedAmount(amount, item, { packId: item.packId, times: 1 }, '.');
  }
  await d.issue([{ itemId, ...amount }]);
  expect(await d.held(itemId)).toBe('49');
});

test('half a box is refused only where it splits a piece', async () => {
  const { itemId, packId, ...d } = await screws('25');
  expect(await d.problem(issuePass, paper([{ itemId, packId, packs: '0.5' }]))).toMatchObject({
    code: 'packSplits',
    quantity: 12_500,
  });
  await d.issue([{ itemId, packId, packs: '0.4' }]);
  expect(await d.held(itemId)).toBe('240');
});

test('every kind of entry takes packs', async () => {
  const { itemId, packId, ...d } = await screws();
  const boxes = (packs: string, quantity = '') => ({ itemId, packId, packs, quantity, reason: 'Why' });
  await d.run(recordInward, paper([boxes('3')]));
  await d.run(receiveStock, boxes('1', '5'));
  await d.run(adjustStock, { ...boxes('2'), mode: 'remove' });
  await d.run(recordReturn, d.back(await d.issue([boxes('4')], LOAN), [boxes('1', '1')]));
  expect(await d.held(itemId)).toBe('156');
  await d.run(adjustStock, { ...boxes('7'), mode: 'set' });
  expect(await d.held(itemId)).toBe('700');
  const countId = await d.run(startCount, { categoryId: null, hideBook: false });
  await d.run(enterCount, { countId, itemId, packId, packs: '6', counted: '42' });
  await d.run(postCount, { countId, note: '' });
  const { quantity, packs } = await d.item(itemId);
  expect(inPacks(quantity, packs)).toMatchObject({ name: 'box', packs: 6000, loose: 42_000 });
});

test('a code leads to one item and one pack', async () => {
  const d = await screws();
  const nails = { ...EMPTY_ITEM, name: 'Nails' };
  expect(await d.refusal(createItem, { ...nails, sku: 'box' })).toEqual(['sku:duplicateSku']);
  expect(
    await d.refusal(createItem, { ...nails, packs: [{ name: 'bag', size: '5', barcodes: ['OLD'] }] }),
  ).toEqual(['pack-0-barcodes:duplicateBarcode']);
  expect(await d.refused(updateItem, d.edit({ barcodes: ['PIECE'] }))).toBe('codeRepeated');
  expect(await d.refused(updateItem, d.edit({ barcodes: ['BOX'] }))).toBe('codeRepeated');
  expect((await d.books.read(listItems, { search: 'old' })).rows).toMatchObject([{ name: 'Screws' }]);

  await d.run(deleteItem, { id: d.itemId, reason: 'Gone' });
  await d.add('Nails', { barcodes: ['BOX'] });
  expect(Object.values(await d.books.read(getFeatures))).not.toContain(true);
});

test('an edit changes only what it gives, and packs can swap names or go', async () => {
  const { itemId, packId, ...d } = await screws();
  const read = () => d.books.read(getItemExtras, { id: itemId, mark: '.' });
  const before = await read();
  await d.run(updateItem, d.edit({ shelf: 'A1', rate: '1,250' }));
  expect(await read()).toEqual({ ...before, shelf: 'A1', rate: '1250' });

  await d.run(
    updateItem,
    d.edit({ rate: '', packs: [...before.packs, { name: 'bag', size: '10', barcodes: ['BAG'] }] }),
  );
  const [bag, box] = (await read()).packs;
  const swapped = [
    { ...bag!, name: 'box' },
    { ...box!, name: 'bag' },
  ];
  await d.run(updateItem, d.edit({ packs: swapped }));
  expect(await read()).toEqual({ ...before, shelf: 'A1', packs: swapped });

  expect(
    await d.refusal(updateItem, d.edit({ packs: [{ name: 'PCS', size: '0.5', barcodes: [] }] })),
  ).toEqual(['pack-0-name:packNameTaken', 'pack-0-size:notWhole']);
  await d.run(updateItem, d.edit({ packs: [] }));
  expect(await d.books.read(findItemByCode, 'BAG')).toBeNull();
  expect(await d.refused(issuePass, paper([{ itemId, packId, packs: '1' }]))).toBe('packMissing');
});

test('a name is enough for a new item', async () => {
  const d = await depot();
  await d.add('Cement', { sku: 'cem-50', barcode: 'CEM-051' });
  expect((await d.item(await d.add('Cement, white'))).sku).toBe('CEM-052');
  expect(await d.books.read(proposeSku, 'सीमेंट')).toBe('ITM-001');
  expect(await d.books.read(proposeSku, '2" Válvula')).toBe('VAL-001');
});
