import { enterCount, postCount } from '@/data/counts/counts';
import { issuePass } from '@/data/records/passes';

import { addItem, passValues, stockOf, type Amounts } from '../support/books';
import { scene } from './scene';

/** Of 100, a pass for 30 is issued on the 4th, and the shelf is counted on the 5th. It is now the 8th. */
async function countedAfterPass(found: number) {
  const s = await scene(100);
  const cable = await addItem(s.books, { sku: 'Cable', opening: '80' });
  s.on('2027-01-04');
  const pass = await s.issue(30);
  s.on('2027-01-05');
  const open = await s.openCount(found);
  await s.run(enterCount, { ...open, itemId: cable, counted: '50' });
  const count = await s.run(postCount, open);
  s.on('2027-01-08');
  const closings = () =>
    Promise.all(['04', '05', '06', '07', '08'].map((day) => s.closing(`2027-01-${day}`)));
  return { ...s, cable, pass, counted: count, closings };
}

const reissueOf = ({ id }: { id: number }, amounts: Amounts, beforeCount?: boolean, day = '') => ({
  ...passValues(amounts),
  late: { day, paperNumber: '', beforeCount },
  replaces: { id, reason: 'Mistyped' },
});

test.each([30, 20, 45])(
  'when %d had left before the count, a reissue for them leaves the counted stock',
  async (left) => {
    const s = await countedAfterPass(100 - left);
    expect(await s.refusal(issuePass, reissueOf(s.pass, [[s.itemId, left]]))).toEqual([
      'beforeCount:orderUnanswered',
    ]);
    await s.run(issuePass, reissueOf(s.pass, [[s.itemId, left]], true));
    expect(await s.month('2027-01')).toEqual({ in: 100, out: -left, adjusted: 0, closing: 100 - left });
  },
);

test('goods that had left need not be on the shelf for their pass to be reissued', async () => {
  const s = await countedAfterPass(70);
  await s.issue(70);
  await s.run(issuePass, reissueOf(s.pass, [[s.itemId, 30]], true));
  expect(await s.stock()).toBe(0);
});

test('goods that were still on the shelf at the count leave once', async () => {
  const s = await countedAfterPass(100);
  await s.run(issuePass, reissueOf(s.pass, [[s.itemId, 20]], false));
  expect(await s.month('2027-01')).toEqual({ in: 100, out: -20, adjusted: 0, closing: 80 });
});

test('a pass that named the wrong item is reissued, and both keep their counted stock', async () => {
  const s = await countedAfterPass(100);
  await s.run(issuePass, reissueOf(s.pass, [[s.cable, 30]], true));
  expect([await s.stock(), await stockOf(s.books, s.cable)]).toEqual([100, '50']);
});

test('a reissue that is entered late is taken up once', async () => {
  const s = await countedAfterPass(80);
  await s.run(issuePass, reissueOf(s.pass, [[s.itemId, 20]], undefined, '2027-01-04'));
  expect(await s.month('2027-01')).toEqual({ in: 100, out: -20, adjusted: 0, closing: 80 });
});

test('the reissue stays before the count when either is moved, or it is reissued again', async () => {
  const s = await countedAfterPass(80);
  const second = await s.run(issuePass, reissueOf(s.pass, [[s.itemId, 25]], true));
  await s.redate(s.counted, '2027-01-06');
  expect(await s.closings()).toEqual([70, 70, 80, 80, 80]);
  for (const day of ['2027-01-07', '2027-01-04']) {
    await s.redate(second, day);
    expect(
      await s.connection.query(
        `SELECT day FROM movements WHERE source_id = ${second.id} GROUP BY day HAVING sum(delta)`,
      ),
    ).toEqual([[day]]);
    expect(await s.closings()).toEqual([70, 70, 80, 80, 80]);
  }
  await s.redate(s.counted, '2027-01-05');
  await s.run(issuePass, reissueOf(second, [[s.itemId, 20]], true));
  expect(await s.closings()).toEqual([70, 80, 80, 80, 80]);
  await s.undo(s.counted);
  expect(await s.month('2027-01')).toEqual({ in: 100, out: -20, adjusted: 0, closing: 80 });
});
