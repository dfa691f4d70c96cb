import { saveSeries } from '@/data/records/series';
import type { Books } from '@/data/books/books';
import { numberAsFileName } from '@/domain/records/series';

import { addItem, issue, must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';

let books: Books;
let bolt: number;
beforeEach(async () => {
  ({ books } = await openNodeBooks());
  await setUpBusiness(books);
  bolt = await addItem(books, { sku: 'BLT', opening: '100' });
});

const next = async () => (await issue(books, [[bolt, 1]])).number;
const start = (prefix: string, nextNumber: number) =>
  books.write(saveSeries, { kind: 'pass', values: { prefix, nextNumber: String(nextNumber), width: '5' } });
const gaps = () => books.borrow((db) => db.query('SELECT first, last, reason FROM gaps'));

test('saving a form opened before a pass was issued does not go back', async () => {
  must(await start('GP', 5));
  const shown = { prefix: 'GP', nextNumber: '5', width: '5' };
  await next();
  must(await books.write(saveSeries, { kind: 'pass', values: shown, shown }));
  expect(await next()).toBe('GP-00006');
});

test('a prefix remembers its highest number, whatever its case', async () => {
  must(await start('GP', 12));
  await next();
  must(await start('X', 1));
  expect(await next()).toBe('X-00001');
  expect(await start('gp', 12)).toMatchObject({
    problems: [{ code: 'numberUsed', field: 'nextNumber', next: 13 }],
  });
  must(await start('gp', 13));
  expect(await next()).toBe('gp-00013');
});

test('a mistyped start can come back down until it is used, and then its gap is recorded', async () => {
  await next();
  must(await start('GP', 5000));
  must(await start('GP', 50));
  expect(await gaps()).toEqual([]);
  expect(await next()).toBe('GP-00050');
  expect(await gaps()).toEqual([[2, 49, 'start']]);
});

test('a number outgrows its width', async () => {
  must(await start('GP', 99_999));
  expect([await next(), await next()]).toEqual(['GP-99999', 'GP-100000']);
});

test('a prefix may hold a slash, which its file name does not', async () => {
  must(await start('GP/26-27', 1));
  expect(numberAsFileName(await next())).toBe('GP-26-27-00001');
});

test.each([
  ['', 'required'],
  ['G P', 'prefixCharacters'],
  ['ABCDEFGHIJKLM', 'tooLong'],
  ['grn', 'prefixTaken'],
])('the prefix %j is refused', async (prefix, code) => {
  expect(await start(prefix, 1)).toMatchObject({ problems: [{ code, field: 'prefix' }] });
});
