import { deleteCategory, listCategories, renameCategory } from '@/data/items/categories';
import { listItems } from '@/data/items/item-search';
import { archiveItem, deleteItem, getItem } from '@/data/items/items';
import { addUnit, deleteUnit, findUnit, listUnitUse, updateUnit } from '@/data/items/units';

import { addItem, issue, must } from '../support/books';
import { openBooks } from './books';

test('a category is renamed for its items and their search, but never onto another', async () => {
  const { books, refusal } = await openBooks();
  await addItem(books, { sku: 'A', category: 'Bolts' });
  await addItem(books, { sku: 'B', category: 'Émail' });
  const { id } = (await books.read(listCategories, { search: 'bol' })).rows[0]!;
  expect(await refusal(renameCategory, { id, name: ' éMAIL ' })).toEqual(['name:duplicateCategory']);
  expect(await refusal(renameCategory, { id, name: '' })).toEqual(['name:required']);
  must(await books.write(renameCategory, { id, name: 'BOLTS' }));
  must(await books.write(renameCategory, { id, name: 'Fasteners' }));
  expect((await books.read(listItems, { search: 'fasten' })).rows).toMatchObject([{ category: 'Fasteners' }]);
  expect((await books.read(listItems, { search: 'bolts' })).rows).toEqual([]);
});

test('a category goes only once no item, archived or not, and no count uses it', async () => {
  const { books, connection, refusal } = await openBooks();
  const itemId = await addItem(books, { sku: 'A', category: 'Bolts' });
  must(await books.write(archiveItem, itemId));
  const { id, items } = (await books.read(listCategories, {})).rows[0]!;
  expect(items).toBe(1);
  expect(await refusal(deleteCategory, id)).toEqual(['categoryInUse']);
  must(await books.write(deleteItem, { id: itemId, reason: 'Scrapped' }));
  await connection.exec(`INSERT INTO counts (category_id, hide_book, started_at) VALUES (${id}, 0, 0)`);
  expect(await refusal(deleteCategory, id)).toEqual(['categoryInUse']);
  await connection.exec('DELETE FROM counts');
  must(await books.write(deleteCategory, id));
  expect(await refusal(deleteCategory, id)).toEqual(['entryMissing']);
});

test('a custom unit is added, edited, and deleted when unused; a built-in one is fixed', async () => {
  const { books, refusal } = await openBooks();
  expect(await refusal(addUnit, { code: 'KG', wholeOnly: true })).toEqual(['code:duplicateUnit']);
  expect(await refusal(addUnit, { code: 'x'.repeat(17), wholeOnly: true })).toEqual(['code:tooLong']);
  const kg = (await books.read(findUnit, 'kg'))!;
  expect(await refusal(updateUnit, { ...kg, wholeOnly: true })).toEqual(['unitBuiltIn']);
  expect(await refusal(deleteUnit, kg.id)).toEqual(['unitBuiltIn']);

  must(await books.write(addUnit, { code: 'bga', wholeOnly: false }));
  const itemId = await addItem(books, { sku: 'A', unit: 'BGA', opening: '3' });
  const { id, items } = (await books.read(listUnitUse)).at(-1)!;
  expect(items).toBe(1);
  must(await books.write(updateUnit, { id, code: 'bag', wholeOnly: true }));
  expect(await books.read(getItem, itemId)).toMatchObject({ unit: { code: 'bag', wholeOnly: true } });
  expect(await refusal(deleteUnit, id)).toEqual(['unitInUse']);
  must(await books.write(deleteItem, { id: itemId, reason: 'Scrapped' }));
  must(await books.write(deleteUnit, id));
  expect(await books.read(findUnit, 'bag')).toBeUndefined();
});

test.each([
  ['stock', { opening: '1.5' }, null],
  ['threshold', { threshold: '0.5' }, null],
  ['pass that could be cancelled', { opening: '1.5' }, '0.5'],
])('a unit cannot become whole over a fractional %s', async (_where, values, issued) => {
  const { books, refusal } = await openBooks();
  const itemId = await addItem(books, { sku: 'A', unit: 'ton', ...values });
  if (issued) await issue(books, [[itemId, issued]]);
  const unit = (await books.read(findUnit, 'ton'))!;
  expect(await refusal(updateUnit, { ...unit, wholeOnly: true })).toEqual(['wholeOnly:unitHasFractions']);
});

test('a unit that stock has moved in changes only the case of its name', async () => {
  const { books, refusal } = await openBooks();
  await issue(books, [[await addItem(books, { sku: 'A', unit: 'ton', opening: '2' }), 1]]);
  const unit = (await books.read(findUnit, 'ton'))!;
  expect(await refusal(updateUnit, { ...unit, code: 'bag' })).toEqual(['code:unitNameLocked']);
  must(await books.write(updateUnit, { ...unit, code: 'Ton' }));
});
