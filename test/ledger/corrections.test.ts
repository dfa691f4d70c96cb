import { postCount } from '@/data/counts/counts';
import { listArchivedItems, listItems } from '@/data/items/item-search';
import { bringBackItem, deleteItem, getItem } from '@/data/items/items';
import { addItems } from '@/data/items/new-items';
import { enterImportedStock, receiveStock } from '@/data/items/stock';
import { findUnit, updateUnit } from '@/data/items/units';
import { getRecord, listCorrections } from '@/data/records/records';
import { changeDueDate, countOverdue, writeOff } from '@/data/records/returns';
import { previewUndo, undoRecord } from '@/data/records/undo';
import { NO_DUE_DATE } from '@/domain/records/record';

import { scene } from './scene';
import { addItem, stockOf } from '../support/books';

test('undoing a mistaken return opens the loan again, once', async () => {
  const s = await scene(10);
  const pass = await s.lend(5);
  const back = await s.giveBack(pass, 5);
  const undoing = await s.undo(back);
  expect([await s.stock(), await s.out(pass)]).toEqual([5, 5]);
  expect(await s.books.read(getRecord, back.id)).toMatchObject({
    status: 'cancelled',
    undoing: { reason: 'Mistake' },
  });
  expect(await s.undoRefusal(back)).toEqual(['alreadyUndone']);
  expect(await s.undoRefusal(undoing)).toEqual(['recordFinal']);
});

test('a return whose goods have left again cannot be undone', async () => {
  const s = await scene(10);
  const pass = await s.lend(5);
  const { id } = await s.giveBack(pass, 5);
  await s.issue(10);
  expect(await s.books.write(undoRecord, { id, reason: 'Mistake' })).toMatchObject({
    problems: [{ code: 'overStock', item: 'Wire' }],
  });
  expect(await s.out(pass)).toBe(0);
});

test('a write-off can be undone until its pass is cancelled', async () => {
  const s = await scene(10);
  const pass = await s.lend(5);
  const lose = () =>
    s.run(writeOff, { passId: pass.id, lines: [{ itemId: s.itemId, quantity: '2' }], reason: 'Lost' });
  await s.undo(await lose());
  expect([await s.stock(), await s.out(pass)]).toEqual([5, 5]);
  const lost = await lose();
  await s.undo(pass);
  expect(await s.stock()).toBe(8);
  expect(await s.undoRefusal(lost)).toEqual(['passCancelled']);
});

test('a count takes 100 to 90, 20 are issued, and undoing the count leaves 80', async () => {
  const s = await scene(100);
  const count = await s.count(90);
  await s.issue(20);
  await s.undo(count);
  expect(await s.stock()).toBe(80);
});

test.each([
  [100, false, 100],
  [70, true, 100],
  [70, false, 70],
])(
  'a pass for 30, a count of %d, then Cancel with goods moving %s, leaves %d',
  async (found, goodsMove, left) => {
    const s = await scene(100);
    const pass = await s.issue(30);
    const count = await s.count(found);
    expect(await s.books.read(previewUndo, { id: pass.id, today: '2027-01-01' })).toMatchObject({
      value: { countedSince: [{ item: 'Wire', count }] },
    });
    expect(await s.undoRefusal(pass)).toEqual(['goodsMove:goodsMoveUnanswered']);
    const january = await s.month('2027-01');
    s.on('2027-02-01');
    await s.undo(pass, goodsMove);
    expect(await s.stock()).toBe(left);
    expect(await s.month('2027-01')).toEqual(january);
  },
);

test('a mistaken receipt that a count has put right is not taken off twice, nor when the count is undone', async () => {
  const s = await scene(100);
  const receipt = await s.receive(50);
  const count = await s.count(100);
  await s.undo(receipt, false);
  expect(await s.stock()).toBe(100);
  await s.undo(count);
  expect(await s.stock()).toBe(100);
});

test('a later count takes up the undoing of an earlier one', async () => {
  const s = await scene(100);
  const first = await s.count(9);
  await s.adjust('set', 90);
  await s.undo(first, false);
  expect(await s.stock()).toBe(90);
});

test('a pass issued between a figure and its posting has not been counted since', async () => {
  const s = await scene(100);
  const open = await s.openCount(90);
  const pass = await s.issue(20);
  await s.run(postCount, open);
  await s.undo(pass);
  expect(await s.stock()).toBe(90);
});

test('an import’s stock changes are undone together', async () => {
  const s = await scene(100);
  const item = (await s.books.read(getItem, s.itemId))!;
  const imported = await s.run(async (tx) => {
    const { openings } = await addItems(tx, [{ ...item, sku: 'NEW', category: '', opening: 7000 }]);
    return enterImportedStock(tx, { openings, figures: [{ item, quantity: 60_000 }], reason: 'stock.csv' });
  }, undefined);
  const stocks = async () => [await s.stock(), await stockOf(s.books, s.itemId + 1)];
  expect(await stocks()).toEqual([60, '7']);
  await s.undo(imported!);
  expect(await stocks()).toEqual([100, '0']);
});

test('an undoing leaves no fraction of a unit that has become whole', async () => {
  const s = await scene(0);
  const half = { itemId: await addItem(s.books, { sku: 'B', unit: 'bag' }), quantity: '0.5', reason: '' };
  const receipt = await s.run(receiveStock, half);
  await s.run(receiveStock, half);
  await s.run(updateUnit, { id: (await s.books.read(findUnit, 'bag'))!.id, code: 'bag', wholeOnly: true });
  expect(await s.undoRefusal(receipt)).toEqual([`line-${half.itemId}:wouldSplit`]);
});

test('deleting an item frees its SKU, and leaves its past as it was', async () => {
  const s = await scene(100, '2026-11-02');
  const lost = await s.adjust('remove', 70);
  s.on('2026-12-05');
  expect(await s.refusal(deleteItem, { id: s.itemId, reason: '' })).toEqual(['reason:required']);
  await s.run(deleteItem, { id: s.itemId, reason: 'Scrapped' });
  expect(await s.month('2026-11')).toEqual({ in: 100, out: 0, adjusted: -70, closing: 30 });
  expect(await s.month('2026-12')).toEqual({ in: 0, out: 0, adjusted: -30, closing: 0 });

  for (const list of [listItems, listArchivedItems]) expect((await s.books.read(list, {})).rows).toEqual([]);
  expect(await s.refusal(bringBackItem, s.itemId)).toEqual(['itemMissing']);
  expect(await s.undoRefusal(lost)).toEqual(['itemDeleted']);
  expect(await s.redateRefusal(lost, '2026-11-03')).toEqual(['itemDeleted']);
  expect(await addItem(s.books, { sku: 'W' })).not.toBe(s.itemId);
});

test('a due date can be given, moved and taken away, and the pass keeps its seal', async () => {
  const s = await scene(10);
  const { id } = await s.lend(5);
  const { seal } = (await s.books.read(getRecord, id))!;
  const overdueOnceDue = async (dueOn: string) => {
    await s.run(changeDueDate, { passId: id, dueOn });
    expect(await s.books.read(getRecord, id)).toMatchObject({ seal, dueOn: NO_DUE_DATE, dueNow: dueOn });
    return s.books.read(countOverdue, '2027-01-10');
  };
  expect(await overdueOnceDue('2027-01-09')).toBe(1);
  expect(await overdueOnceDue('2027-01-10')).toBe(0);
  expect(await overdueOnceDue(NO_DUE_DATE)).toBe(0);
  expect(await s.refusal(changeDueDate, { passId: id, dueOn: '2026-12-31' })).toEqual([
    'dueOn:dueBeforeIssue',
  ]);
  expect(await s.books.read(listCorrections, id)).toHaveLength(3);
});
