import { enterCount, postCount, raiseCount, startCount } from '@/data/counts/counts';

import { addGoods, held } from '../passes/goods';
import { issue } from '../support/books';
import { scene } from './scene';

async function tenWithNoBatch() {
  const s = await scene(1);
  const itemId = await addGoods(s.books, { name: 'Glue', opening: '10', tracking: 'batch' });
  const countId = await s.run(startCount, { categoryId: null, hideBook: false });
  const count = (code: string, counted: string) =>
    s.run(enterCount, { countId, itemId, lot: { code }, counted });
  return { s, itemId, countId, count };
}

test('10 of a batch cannot be posted over 10 with no batch, until those have a figure', async () => {
  const { s, itemId, countId, count } = await tenWithNoBatch();
  await count('X', '10');
  expect(await s.refusal(postCount, { countId, note: '' })).toEqual(['countedTwice']);
  await count('', '0');
  await s.run(postCount, { countId, note: '' });
  expect(await held(s.books, itemId)).toEqual({ X: 10 });
});

test('a figure that is left out of the posting does not answer for the stock with no batch', async () => {
  const { s, itemId, countId, count } = await tenWithNoBatch();
  await count('', '1');
  await issue(s.books, [[itemId, 1]]);
  await s.run(raiseCount, { countId, itemId, lot: { code: '' } });
  await count('X', '9');
  expect(await s.refusal(postCount, { countId, note: '', leaveOut: true })).toEqual(['countedTwice']);
});
