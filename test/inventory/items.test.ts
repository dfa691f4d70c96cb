import { findItemByCode, listArchivedItems, listItems, lowCount } from '@/data/items/item-search';
import { archiveItem, bringBackItem, deleteItem, getItem, updateItem } from '@/data/items/items';
import { createItem } from '@/data/items/new-items';
import { issuePass } from '@/data/records/passes';
import { undoRecord } from '@/data/records/undo';
import { receiveStock } from '@/data/items/stock';
import { listMovements } from '@/data/reports/item-ledger';
import { EMPTY_ITEM, type ItemValues } from '@/domain/items/item';
import { itemFromCode } from '@/domain/items/item-edit';

import { addItem, issue, must, passValues, stockOf } from '../support/books';
import { openBooks, type TestBooks } from './books';

let books: TestBooks['books'];
let connection: TestBooks['connection'];
let refusal: TestBooks['refusal'];
beforeEach(async () => {
  ({ books, connection, refusal } = await openBooks());
});

const values = (changes: Partial<ItemValues>) => ({ ...EMPTY_ITEM, name: 'Wire', sku: 'W1', ...changes });

describe('adding', () => {
  test.each([
    [{ name: ' ', sku: '' }, ['name:required']],
    [{ name: 'x'.repeat(201), notes: 'x'.repeat(1001) }, ['name:tooLong', 'notes:tooLong']],
    [{ sku: 'A B' }, ['sku:skuCharacters']],
    [{ sku: 'A'.repeat(41) }, ['sku:tooLong']],
    [{ sku: ' blt-10 ', category: 'New', unit: 'drum' }, ['sku:duplicateSku']],
    [{ sku: 'ВИНТ' }, ['sku:duplicateSku']],
    [{ sku: '8901' }, ['sku:duplicateSku']],
    [{ barcode: 'BLT-10' }, ['barcode:duplicateBarcode']],
    [{ unit: 'BOX', opening: '1.5', threshold: '-1' }, ['opening:notWhole', 'threshold:negative']],
    [{ unit: 'bag', wholeOnly: true, opening: '0.5' }, ['opening:notWhole']],
    [{ opening: '10000000' }, ['opening:tooLarge']],
    [{ unit: '' }, ['unit:required']],
  ])('bad input %# is refused at its field', async (changes, expected) => {
    await addItem(books, { sku: 'BLT-10', barcode: '8901' });
    await addItem(books, { sku: 'винт' });
    expect(await refusal(createItem, values(changes))).toEqual(expected);
  });

  test('units and categories are found whatever their case', async () => {
    await addItem(books, { sku: 'A', category: 'Paint' });
    const id = await addItem(books, { sku: 'B', category: 'PAINT', unit: 'KG', wholeOnly: true });
    expect(await books.read(getItem, id)).toMatchObject({
      category: 'Paint',
      unit: { code: 'kg', wholeOnly: false },
    });
  });

  test.each([
    ['BLT-10', 'BLT-10', ''],
    ['8901234567890', '8901234567890', '8901234567890'],
    ['(01) 4711+A', '', '(01) 4711+A'],
  ])('an item started from the code %s is found by it', async (code, sku, barcode) => {
    expect(itemFromCode(code)).toMatchObject({ sku, barcode });
    const id = await addItem(books, { ...itemFromCode(code), name: 'New', sku: sku || 'OWN' });
    expect(await books.read(findItemByCode, code)).toMatchObject({ id });
  });
});

describe('editing', () => {
  test('changes the details and the search, and never the quantity', async () => {
    const id = await addItem(books, { sku: 'W1', name: 'Cable', opening: '7' });
    must(
      await books.write(updateItem, { id, values: values({ sku: 'w1', category: 'Power', opening: '99' }) }),
    );
    expect(await books.read(getItem, id)).toMatchObject({ name: 'Wire', sku: 'w1', quantity: 7000 });
    expect((await books.read(listMovements, { itemId: id })).rows).toHaveLength(1);
    expect((await books.read(listItems, { search: 'power wire' })).rows).toHaveLength(1);
    expect((await books.read(listItems, { search: 'cable' })).rows).toHaveLength(0);
  });

  test('cannot take the SKU of another item', async () => {
    await addItem(books, { sku: 'W1' });
    const id = await addItem(books, { sku: 'W2' });
    expect(await refusal(updateItem, { id, values: values({}) })).toEqual(['sku:duplicateSku']);
  });

  test('2.5 kg received and 1 issued cannot become pcs, and 1.5 kg remains', async () => {
    const id = await addItem(books, { sku: 'W1', unit: 'kg' });
    must(await books.write(receiveStock, { itemId: id, quantity: '2.5', reason: '' }));
    await issue(books, [[id, 1]]);
    expect(await refusal(updateItem, { id, values: values({ unit: 'pcs' }) })).toEqual(['unit:unitLocked']);
    expect(await stockOf(books, id)).toBe('1.5');
    must(await books.write(updateItem, { id, values: values({ unit: 'KG' }) }));
  });

  test('with only opening stock the unit may change, but not to a whole one over a fraction', async () => {
    const id = await addItem(books, { sku: 'W1', unit: 'kg', opening: '2.5' });
    const whole = await addItem(books, { sku: 'W2', unit: 'kg', opening: '2' });
    expect(await refusal(updateItem, { id, values: values({ unit: 'bag', wholeOnly: true }) })).toEqual([
      'unit:stockNotWhole',
    ]);
    expect(await refusal(updateItem, { id: whole, values: values({ sku: 'W2', threshold: '0.5' }) })).toEqual(
      ['threshold:notWhole'],
    );
    must(await books.write(updateItem, { id, values: values({ unit: 'm' }) }));
    expect(await books.read(getItem, id)).toMatchObject({ unit: { code: 'm' }, quantity: 2500 });
  });
});

describe('deleting and archiving', () => {
  test('an item on no numbered record can be deleted, and its id is not used again', async () => {
    const id = await addItem(books, { sku: 'W1', opening: '3' });
    must(await books.write(receiveStock, { itemId: id, quantity: '1', reason: '' }));
    must(await books.write(deleteItem, { id, reason: 'Scrapped' }));
    expect(await connection.query('SELECT delta FROM movements')).toEqual([[3000], [1000], [-4000]]);
    expect(await refusal(deleteItem, { id, reason: 'Scrapped' })).toEqual(['itemMissing']);
    expect(await addItem(books, { sku: 'W1' })).toBeGreaterThan(id);
  });

  test('an item on a pass stays, even once the pass is cancelled', async () => {
    const id = await addItem(books, { sku: 'W1', opening: '3' });
    must(await books.write(undoRecord, { id: (await issue(books, [[id, 1]])).id, reason: 'Mistake' }));
    expect(await refusal(deleteItem, { id, reason: 'Scrapped' })).toEqual(['itemOnRecord']);
  });

  test('an item on a draft or in an open count stays', async () => {
    const drafted = await addItem(books, { sku: 'D' });
    const id = await addItem(books, { sku: 'W1', unit: 'kg' });
    await connection.exec(`
      INSERT INTO drafts (token, kind, content, updated_at) VALUES ('t', 'pass', '{}', 0);
      INSERT INTO draft_items (token, item_id) VALUES ('t', ${drafted});
      INSERT INTO counts (id, hide_book, started_at) VALUES (1, 0, 0);
      INSERT INTO count_entries (count_id, item_id, counted, book, counted_on, as_of) VALUES (1, ${id}, 1500, 0, '', 0);`);
    expect(await refusal(deleteItem, { id: drafted, reason: 'Scrapped' })).toEqual(['itemOnDraft']);
    expect(await refusal(deleteItem, { id, reason: 'Scrapped' })).toEqual(['itemBeingCounted']);
    expect(await refusal(updateItem, { id, values: values({}) })).toEqual(['unit:unitBeingCounted']);
  });

  test('an archived item has its own list, cannot move, and can be brought back', async () => {
    const id = await addItem(books, { sku: 'W1', opening: '3', threshold: '5' });
    must(await books.write(archiveItem, id));
    expect((await books.read(listItems, {})).rows).toEqual([]);
    expect((await books.read(listArchivedItems, {})).rows).toMatchObject([{ id, quantity: 3000 }]);
    expect(await books.read(lowCount)).toBe(0);
    expect(await refusal(issuePass, passValues([[id, 1]]))).toEqual([`line-${id}:itemArchived`]);
    expect(await refusal(receiveStock, { itemId: id, quantity: '1', reason: '' })).toEqual(['stockArchived']);
    expect(await refusal(createItem, values({}))).toEqual(['sku:codeArchived']);

    must(await books.write(bringBackItem, id));
    expect(await books.read(lowCount)).toBe(1);
    await issue(books, [[id, 1]]);
  });
});
