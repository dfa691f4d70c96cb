import { auditBooks } from '@/data/audit/audit';
import { postCount } from '@/data/counts/counts';
import { deleteItem } from '@/data/items/items';
import { clockDoubt, confirmClock, firstFutureEntry } from '@/data/records/clock';
import { enterRecord } from '@/data/records/enter';
import { correctDate } from '@/data/records/redate';
import { dayOf } from '@/domain/day';

import { must } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { olderBooks } from '../upgrade/fixtures';
import { scene } from './scene';

test('a clock over 45 days ahead of the last entry is doubted until it is confirmed', async () => {
  const s = await scene(1);
  const doubtOn = async (day: string) => {
    s.on(day);
    return (await s.books.read(clockDoubt, s.clock.now))?.doubt;
  };
  expect(await doubtOn('2026-12-31')).toBe('behind');
  expect(await doubtOn('2027-02-15')).toBeUndefined();
  expect(await doubtOn('2027-02-16')).toBe('ahead');
  await s.run(confirmClock, undefined);
  expect(await doubtOn('2027-02-17')).toBeUndefined();
  expect(await doubtOn('2028-02-17')).toBe('ahead');
});

test.each([
  ['ahead', 365],
  ['behind', -365],
])('an upgrade under a clock that is %s leaves the clock in doubt', async (doubt, days) => {
  const { bytes, answers } = olderBooks('steady');
  const now = answers.now + days * 86_400_000;
  const { books } = await openNodeBooks({ bytes, now: () => now });
  expect(await books.read(clockDoubt, now)).toMatchObject({ doubt });
  expect(await books.read(clockDoubt, answers.now)).toBeNull();
});

test('the last entry of older books is their latest, whatever its kind', async () => {
  const { books, connection } = await openNodeBooks({ bytes: olderBooks('steady').bytes });
  const [[lastEntryAt]] = (await connection.query(
    "SELECT max(entered_at) FROM records WHERE kind <> 'olderBooks'",
  )) as [[number]];
  expect(await books.read(clockDoubt, 0)).toEqual({ doubt: 'behind', lastEntryAt });
});

test('a gate entry under a wrong clock leaves the clock in doubt', async () => {
  const s = await scene(1);
  const pass = await s.issue(1);
  s.on('2028-01-01');
  await s.run(enterRecord, { kind: 'gateLeft', parentId: pass.id });
  expect(await s.books.read(clockDoubt, s.clock.now)).toMatchObject({ doubt: 'ahead' });
});

test('a figure that was taken while the clock was a year behind still takes up a late pass', async () => {
  const s = await scene(100);
  s.on('2026-01-05');
  const open = await s.openCount(90);
  s.on('2027-01-05');
  await s.run(postCount, open);
  await s.issueLate(10, '2027-01-04');
  expect(await s.stock()).toBe(90);
});

test('a receipt and a deletion under a clock a year ahead can both be put on their day', async () => {
  const s = await scene(30);
  s.on('2028-01-05');
  await s.receive(5);
  await s.run(deleteItem, { id: s.itemId, reason: 'Scrapped' });
  s.on('2027-01-06');
  const next = () => s.books.read(firstFutureEntry, '2027-01-06');
  await s.redate((await next())!, '2027-01-05');
  const deletion = (await next())!;
  expect(await s.redateRefusal(deletion, '2027-01-04')).toEqual([`line-${s.itemId}:dayBelowZero`]);
  await s.redate(deletion, '2027-01-05');
  expect(await next()).toBeNull();
  expect(await s.month('2027-01')).toEqual({ in: 35, out: 0, adjusted: -35, closing: 0 });
});

test('no change of date gives a deleted item stock', async () => {
  const s = await scene(30);
  s.on('2027-01-05');
  await s.adjust('set', 20);
  s.on('2028-01-05');
  const lost = await s.adjust('remove', 5);
  await s.run(deleteItem, { id: s.itemId, reason: 'Scrapped' });
  s.on('2027-01-06');
  expect(await s.redateRefusal(lost, '2027-01-03')).toEqual(['itemDeleted']);
});

test('a pass from the future stays before the count that was entered after it', async () => {
  const s = await scene(100);
  s.on('2028-01-02');
  const pass = await s.issue(10);
  s.on('2027-01-03');
  await s.count(90);
  s.on('2027-01-06');
  await s.redate(pass, '2027-01-06');
  expect(await s.stock()).toBe(90);
});

test('every future entry of older books can come to today, in the order that Reports offers them', async () => {
  const { bytes, answers } = olderBooks('odd-clocks');
  const { books, connection } = await openNodeBooks({ bytes, now: () => answers.now });
  const day = dayOf(answers.now);
  const stock = await connection.query('SELECT id, quantity FROM items ORDER BY id');
  const findings = await books.read(auditBooks);
  let moved = 0;
  for (let entry; (entry = await books.read(firstFutureEntry, day)); moved++)
    must(await books.write(correctDate, { id: entry.id, day, reason: 'Wrong clock', beforeCount: false }));
  expect(moved).toBe(93);
  const closing = 'SELECT coalesce(sum(delta), 0) FROM movements WHERE item_id = items.id AND day <= ?';
  expect(await connection.query(`SELECT id, (${closing}) FROM items ORDER BY id`, [day])).toEqual(stock);
  expect(await books.read(auditBooks)).toEqual(findings);
}, 60_000);
