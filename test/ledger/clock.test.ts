import { postCount } from '@/data/counts/counts';
import { clockDoubt, confirmClock } from '@/data/records/clock';
import { enterRecord } from '@/data/records/enter';

import { openNodeBooks } from '../support/node-store';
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
