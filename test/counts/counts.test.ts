import { listCategories } from '@/data/items/categories';
import { getCountProgress, listCountLines, listOpenCounts, type CountView } from '@/data/counts/count-lines';
import {
  clearCount,
  discardCount,
  enterCount,
  postCount,
  raiseCount,
  startCount,
} from '@/data/counts/counts';
import { getRecord } from '@/data/records/records';
import { listRecordLines } from '@/data/records/history';
import { readCountSheet } from '@/common/printing/count-sheet';

import { addItem, issue, must, stockOf } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { allRows } from '../support/rows';
import { codes, stockYard } from '../history/yard';

async function counting(category?: string, hideBook = false) {
  const { books, connection } = await openNodeBooks();
  const yard = await stockYard(books);
  const idOf = async (search?: string) =>
    search ? (await books.read(listCategories, { search })).rows[0]!.id : null;
  const start = async (name?: string) => books.write(startCount, { categoryId: await idOf(name), hideBook });
  const countId = must(await start(category));
  return {
    ...{ books, connection, ...yard, countId, start, idOf },
    enter: (itemId: number, counted: string) => books.write(enterCount, { countId, itemId, counted }),
    post: () => books.write(postCount, { countId, note: '' }),
    names: async (view: CountView, search = '') =>
      (await books.read(listCountLines, { countId, view, search })).rows.map(({ name }) => name),
  };
}

test('trucks keep leaving: each difference is against the book figure when it was counted', async () => {
  const { books, drill, ladder, cement, enter, post } = await counting();
  await issue(books, [[drill, 2]]);
  must(await enter(drill, '7'));
  must(await enter(cement, '50'));
  await issue(books, [
    [drill, 4],
    [cement, 10],
    [ladder, 1],
  ]);

  const { id } = must(await post());
  expect(await Promise.all([drill, cement, ladder].map((item) => stockOf(books, item)))).toEqual([
    '3',
    '40',
    '19',
  ]);
  expect(await books.read(getRecord, id)).toMatchObject({
    number: 'CNT-00001',
    lines: [
      { name: 'Cement', quantity: 50_000, book: 50_000 },
      { name: 'Drill', quantity: 7000, book: 8000 },
    ],
  });
  expect((await books.read(listRecordLines, { recordId: id, differencesOnly: true })).rows).toMatchObject([
    { name: 'Drill' },
  ]);
});

test('a count is posted once', async () => {
  const { books, drill, enter, post } = await counting();
  expect(codes(await post())).toEqual(['nothingCounted']);
  must(await enter(drill, '0'));
  must(await post());
  const before = await allRows(books);
  expect(codes(await post())).toEqual(['countClosed']);
  expect(codes(await enter(drill, '1'))).toEqual(['countClosed']);
  expect(await allRows(books)).toEqual(before);
  expect(await stockOf(books, drill)).toBe('0');
  expect(await books.read(listOpenCounts)).toEqual([]);
});

test('when more has left than was found, the item must be counted again', async () => {
  const { books, drill, enter, post } = await counting();
  must(await enter(drill, '2'));
  await issue(books, [[drill, 5]]);
  const before = await allRows(books);
  expect(await post()).toMatchObject({ problems: [{ code: 'countOutdated', item: 'Drill' }] });
  expect(await allRows(books)).toEqual(before);

  must(await enter(drill, '4'));
  must(await post());
  expect(await stockOf(books, drill)).toBe('4');
});

test('figures are typed, raised by scans and cleared', async () => {
  const { books, countId, drill, ladder, cement, enter, names } = await counting();
  expect(codes(await enter(drill, '1.5'))).toEqual(['notWhole']);
  expect(codes(await enter(drill, '-1'))).toEqual(['negative']);
  must(await enter(drill, '8'));
  await Promise.all([drill, drill, ladder].map((itemId) => books.write(raiseCount, { countId, itemId })));
  must(await enter(cement, '1.005'));
  must(await books.write(clearCount, { countId, itemId: cement }));

  expect(await books.read(getCountProgress, countId)).toMatchObject({
    counted: 2,
    uncounted: 1,
    differences: 1,
  });
  expect(await names('counted')).toEqual(['Drill', 'Ladder']);
  expect(await names('uncounted')).toEqual(['Cement']);
  expect(await names('differences')).toEqual(['Ladder']);
  expect(await names('all', 'lad')).toEqual(['Ladder']);
});

test('no item is in two open counts', async () => {
  const { books, connection, countId, drill, cement, enter, start, idOf, names } = await counting('Tools');
  expect(await names('all')).toEqual(['Drill', 'Ladder']);
  expect(codes(await enter(cement, '1'))).toEqual(['notInCount']);
  expect(codes(await start())).toEqual(['countOverlaps']);
  expect(codes(await start('Tools'))).toEqual(['countOverlaps']);
  const other = must(await start('Building'));

  must(await enter(drill, '9'));
  await connection.query('UPDATE items SET category_id = ? WHERE id = ?', [await idOf('Building'), drill]);
  const inOther = () => books.write(raiseCount, { countId: other, itemId: drill });
  expect(codes(await inOther())).toEqual(['inOtherCount']);

  must(await books.write(discardCount, countId));
  expect(await stockOf(books, drill)).toBe('10');
  must(await inOther());
});

test('pages hold each item once, also among items of one name', async () => {
  const { books, countId } = await counting();
  for (const sku of ['A', 'B', 'C']) await addItem(books, { sku, name: 'Drill' });
  const skus = [];
  let after;
  do {
    const page: Awaited<ReturnType<typeof listCountLines>> = await books.read(listCountLines, {
      countId,
      view: 'all',
      size: 2,
      after,
    });
    skus.push(...page.rows.map(({ sku }) => sku));
    after = page.next ?? undefined;
  } while (after);
  expect(skus).toEqual(['CEM-1', 'A', 'B', 'C', 'DRL-1', 'LAD-1']);
});

test.each([false, true])('the sheet shows the book figure unless it is hidden (%s)', async (hideBook) => {
  const { books, countId } = await counting('Building', hideBook);
  const { html } = must(await books.read(readCountSheet, (await books.read(getCountProgress, countId))!));
  expect(html).toContain('Cement');
  expect(html).not.toContain('Drill');
  expect(html.includes('>50<')).toBe(!hideBook);
});
