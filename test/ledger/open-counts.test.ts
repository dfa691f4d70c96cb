import { getCountProgress, listCountLines, type CountView } from '@/data/counts/count-lines';
import { enterCount, postCount, raiseCount } from '@/data/counts/counts';
import { archiveItem, getItem } from '@/data/items/items';
import { enterImportedStock } from '@/data/items/stock';

import { scene, type Scene } from './scene';
import { addItem, stockOf } from '../support/books';

const entries = async (s: Scene, { countId }: { countId: number }, view: CountView) =>
  (await s.books.read(listCountLines, { countId, view })).rows.map(({ entry }) => entry);

test('goods that move after a figure apply on top of it', async () => {
  const s = await scene(100);
  const open = await s.openCount(90);
  await s.issue(20);
  expect(await entries(s, open, 'review')).toEqual([
    { counted: 90_000, book: 100_000, moved: true, again: false },
  ]);
  await s.run(postCount, open);
  expect(await s.stock()).toBe(70);
});

test('a further scan once stock has moved asks for the item to be counted again', async () => {
  const s = await scene(10);
  const open = await s.openCount(9);
  await s.issue(4);
  expect(await s.run(raiseCount, open)).toMatchObject({ again: true });
  expect(await s.books.read(getCountProgress, open.countId)).toMatchObject({
    counted: 0,
    uncounted: 1,
    again: 1,
  });
  expect(await s.refusal(postCount, open)).toEqual([`line-${s.itemId}:countOutdated`]);
  await s.run(enterCount, { ...open, counted: '6' });
  await s.run(postCount, open);
  expect(await s.stock()).toBe(6);
});

async function importSixty(s: Scene) {
  const item = (await s.books.read(getItem, s.itemId))!;
  return s.run(enterImportedStock, { openings: [], figures: [{ item, quantity: 60_000 }], reason: 'File' });
}

test.each<[string, (s: Scene) => Promise<unknown>]>([
  ['Set to', (s) => s.adjust('set', 60)],
  ['Remove', (s) => s.adjust('remove', 7)],
  ['an import', importSixty],
  ['a late pass', (s) => s.issueLate(7, '2027-01-01')],
])('book 67, count 60, and %s makes it 60: the 7 are not taken twice', async (_name, correct) => {
  const s = await scene(67);
  const other = await addItem(s.books, { sku: 'B', opening: '5' });
  const open = await s.openCount(60);
  await s.run(enterCount, { ...open, itemId: other, counted: '4' });
  await correct(s);
  expect(await entries(s, open, 'uncounted')).toMatchObject([{ again: true }]);
  expect(await s.refusal(postCount, open)).toEqual([`line-${s.itemId}:countOutdated`]);
  await s.run(postCount, { ...open, leaveOut: true });
  expect([await s.stock(), await stockOf(s.books, other)]).toEqual([60, '4']);
});

test('a pass that never left is cancelled during a count, and its goods are not added twice', async () => {
  const s = await scene(100);
  const pass = await s.issue(30);
  const open = await s.openCount(100);
  await s.undo(pass);
  expect(await entries(s, open, 'again')).toHaveLength(1);
  await s.run(enterCount, { ...open, counted: '100' });
  await s.run(postCount, open);
  expect(await s.stock()).toBe(100);
});

test('a change of date asks for the item to be counted again', async () => {
  const s = await scene(100);
  const pass = await s.issue(30);
  s.on('2027-01-03');
  const open = await s.openCount(70);
  await s.redate(pass, '2027-01-02');
  expect(await entries(s, open, 'again')).toHaveLength(1);
});

test.each(['', '12'])(
  'an item added during a count with opening stock "%s" is counted as 12',
  async (opening) => {
    const s = await scene(1);
    const open = await s.openCount(1);
    const itemId = await addItem(s.books, { sku: 'NEW', opening });
    await s.run(enterCount, { ...open, itemId, counted: '12' });
    await s.run(postCount, open);
    expect(await stockOf(s.books, itemId)).toBe('12');
  },
);

test('a counted item stays in the count when it is archived', async () => {
  const s = await scene(10);
  await addItem(s.books, { sku: 'Z' });
  const open = await s.openCount(9);
  await s.run(archiveItem, s.itemId);
  expect(await entries(s, open, 'all')).toMatchObject([{ counted: 9000 }, null]);
});
