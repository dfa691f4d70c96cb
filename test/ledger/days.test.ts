import { postCount } from '@/data/counts/counts';
import { previewLate } from '@/data/records/late';
import { issuePass } from '@/data/records/passes';
import { getRecord } from '@/data/records/records';
import { previewDateChange } from '@/data/records/redate';

import { scene } from './scene';
import { numbers } from '../history/yard';

test('a pass entered on the 6th counts on the 4th, when it left', async () => {
  const s = await scene(100);
  s.on('2027-01-06');
  const { id } = await s.issueLate(10, '2027-01-04');
  expect([await s.closing('2027-01-03'), await s.closing('2027-01-04')]).toEqual([100, 90]);
  expect(await s.books.read(getRecord, id)).toMatchObject({
    late: true,
    paperNumber: 'Pad 7',
    day: '2027-01-04',
    enteredAt: s.clock.now,
  });
  expect(await s.refusal(issuePass, s.latePass(1, '2027-01-07'))).toEqual(['day:dayInFuture']);
});

test('the first later count takes up a late pass, in a movement of its own', async () => {
  const s = await scene(100);
  s.on('2027-01-05');
  const count = await s.count(90);
  s.on('2027-01-06');
  await s.count(90);
  expect(await s.books.read(previewLate, { itemIds: [s.itemId], day: '2027-01-04' })).toMatchObject({
    later: [{ count }],
    sameDay: [],
  });
  const pass = await s.issueLate(10, '2027-01-04');
  expect(await s.month('2027-01')).toEqual({ in: 100, out: -10, adjusted: 0, closing: 90 });
  expect(
    await s.connection.query("SELECT day, delta, source_id, record_id FROM movements WHERE type = 'count'"),
  ).toEqual([
    ['2027-01-05', -10_000, count.id, count.id],
    ['2027-01-05', 10_000, count.id, pass.id],
  ]);
  await s.undo(pass, false);
  expect(await s.stock()).toBe(90);
});

test.each([100, 0])('a count that found %d keeps that stock after a late pass', async (found) => {
  const s = await scene(100);
  s.on('2027-01-05');
  await s.count(found);
  await s.issueLate(10, '2027-01-04');
  expect(await s.stock()).toBe(found);
});

test('a late pass after the figure was taken, but before it was posted, comes off stock', async () => {
  const s = await scene(100);
  const open = await s.openCount(100);
  s.on('2027-01-05');
  await s.run(postCount, open);
  await s.issueLate(10, '2027-01-04');
  expect(await s.stock()).toBe(90);
});

test.each([
  [true, 90],
  [false, 80],
])('on the day of a count, a late pass must say whether it came first (%s)', async (beforeCount, left) => {
  const s = await scene(100);
  await s.count(90);
  expect(await s.refusal(issuePass, s.latePass(10, '2027-01-01'))).toEqual(['beforeCount:orderUnanswered']);
  await s.issueLate(10, '2027-01-01', beforeCount);
  expect(await s.stock()).toBe(left);
});

test('a late return that a count has found already settles the loan and adds nothing', async () => {
  const s = await scene(10);
  const pass = await s.lend(5);
  s.on('2027-01-05');
  await s.count(10);
  await s.giveBack(pass, 5, '2027-01-03');
  expect([await s.stock(), await s.out(pass), await s.closing('2027-01-03')]).toEqual([10, 0, 10]);
});

test('no day may close below zero, whether it is the day given or a later one', async () => {
  const s = await scene(0);
  s.on('2027-01-05');
  const receipt = await s.receive(50);
  const refusedOn = async (left: string, day: string) =>
    expect(await s.books.write(issuePass, s.latePass(10, left))).toMatchObject({
      problems: [{ code: 'dayBelowZero', item: 'Wire', day }],
    });
  await refusedOn('2027-01-04', '2027-01-04');
  s.on('2027-01-07');
  await s.issue(45);
  s.on('2027-01-09');
  await s.receive(50);
  await refusedOn('2027-01-06', '2027-01-07');
  expect(await s.redateRefusal(receipt, '2027-01-08')).toEqual([`line-${s.itemId}:dayBelowZero`]);
  await s.issue(55);
  await s.redate(receipt, '2027-01-07');
  expect([await s.closing('2027-01-06'), await s.stock()]).toEqual([0, 0]);
});

test('a pass issued under a clock a year ahead is brought back, and keeps its seal', async () => {
  const s = await scene(30);
  s.on('2028-01-06');
  const pass = await s.issue(30);
  const { seal } = (await s.books.read(getRecord, pass.id))!;
  s.on('2027-01-06');
  expect(await s.undoRefusal(pass)).toEqual(['recordInFuture']);
  await s.redate(pass, '2027-01-06');
  expect(await s.month('2027-01')).toEqual({ in: 30, out: -30, adjusted: 0, closing: 0 });
  expect(await s.month('2028-01')).toEqual({ in: 0, out: 0, adjusted: 0, closing: 0 });
  expect(await numbers(s.books, { period: { from: '2027-01-01', to: '2027-01-31' } })).toEqual([pass.number]);
  expect(await s.books.read(getRecord, pass.id)).toMatchObject({
    seal,
    day: '2027-01-06',
    firstDay: '2028-01-06',
  });
});

test('a count that allowed for a misdated pass does not allow for it again', async () => {
  const s = await scene(100);
  s.on('2028-01-02');
  const pass = await s.issue(30);
  s.on('2027-01-05');
  await s.count(70);
  await s.redate(pass, '2027-01-02');
  expect(await s.month('2027-01')).toEqual({ in: 100, out: -30, adjusted: 0, closing: 70 });
});

test('a pass that changes sides with a count changes its difference, there and back', async () => {
  const s = await scene(100);
  const pass = await s.issue(10);
  s.on('2027-01-05');
  await s.count(100);
  s.on('2027-01-08');
  expect(
    await s.books.read(previewDateChange, { id: pass.id, day: '2027-01-06', today: '2027-01-08' }),
  ).toMatchObject({
    value: { changes: [{ item: 'Wire', now: 100_000, after: 90_000 }] },
  });
  await s.redate(pass, '2027-01-06');
  expect(await s.month('2027-01')).toEqual({ in: 100, out: -10, adjusted: 0, closing: 90 });
  expect(await s.redateRefusal(pass, '2027-01-05')).toEqual(['beforeCount:orderUnanswered']);
  await s.redate(pass, '2027-01-05', true);
  expect(await s.month('2027-01')).toEqual({ in: 100, out: -10, adjusted: 10, closing: 100 });
});

test('a whole morning under a wrong clock is corrected in order', async () => {
  const s = await scene(100);
  s.on('2028-01-02');
  const pass = await s.lend(30);
  const entries = [pass, await s.giveBack(pass, 10), await s.count(75), await s.undo(pass, true)];
  s.on('2027-01-03');
  await s.issue(5);
  expect(await s.redateRefusal(entries[1]!, '2027-01-02')).toEqual(['day:beforeParent']);
  expect(await s.redateRefusal(entries[2]!, '2027-01-02')).toEqual(['day:pastMovements']);
  for (const entry of entries) await s.redate(entry, '2027-01-02');
  expect(await s.month('2027-01')).toEqual({ in: 110, out: -15, adjusted: -5, closing: 90 });
  expect(await s.stock()).toBe(90);
  expect(await s.redateRefusal(pass, '2027-01-03')).toEqual(['day:afterFollower']);
});

test('a count moves up to its item’s movements but not past them, with what it has taken up', async () => {
  const s = await scene(100);
  s.on('2027-01-05');
  const count = await s.count(80);
  s.on('2027-01-08');
  await s.issue(1);
  s.on('2027-01-10');
  await s.issueLate(10, '2027-01-03');
  for (const day of ['2027-01-02', '2027-01-09'])
    expect(await s.redateRefusal(count, day)).toEqual(['day:pastMovements']);
  await s.redate(count, '2027-01-08');
  expect([await s.closing('2027-01-07'), await s.closing('2027-01-08')]).toEqual([90, 79]);
  await s.redate(count, '2027-01-03');
  expect([await s.closing('2027-01-03'), await s.stock()]).toEqual([80, 79]);
});

test('a cancelled pass and its cancellation each stay on their side of a count', async () => {
  const s = await scene(100);
  const pass = await s.issue(30);
  s.on('2027-01-05');
  await s.count(70);
  s.on('2027-01-08');
  const cancellation = await s.undo(pass, true);
  expect(await s.redateRefusal(pass, '2027-01-06')).toEqual(['day:undonePastCount']);
  expect(await s.redateRefusal(cancellation, '2027-01-04')).toEqual(['day:undonePastCount']);
  for (const record of [pass, cancellation]) await s.redate(record, '2027-01-05');
  expect([await s.closing('2027-01-04'), await s.stock()]).toEqual([100, 100]);
});

test('a cancellation counts on its own day', async () => {
  const s = await scene(100, '2026-11-20');
  const pass = await s.issue(30);
  s.on('2026-12-01');
  await s.undo(pass);
  expect(await s.month('2026-11')).toMatchObject({ out: -30, closing: 70 });
  expect(await s.month('2026-12')).toMatchObject({ out: 30, closing: 100 });
});
