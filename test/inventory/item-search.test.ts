import fc from 'fast-check';

import { listCategories } from '@/data/items/categories';
import {
  findItemByCode,
  ITEM_SORTS,
  listItems,
  lowCount,
  STOCK_FILTERS,
  type ItemQuery,
} from '@/data/items/item-search';
import { archiveItem } from '@/data/items/items';
import { listMovements } from '@/data/reports/item-ledger';
import { Books } from '@/data/books/books';
import { quantityText } from '@/domain/quantity';
import { stockMarker } from '@/domain/items/stock';
import { sha256 } from '@/platform/device/sha256';

import { addItem, issue, must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';

async function allRows(books: Books, query: ItemQuery, size = 50) {
  let page = await books.read(listItems, { ...query, size });
  const rows = [...page.rows];
  while (page.next) {
    page = await books.read(listItems, { ...query, size, after: page.next });
    rows.push(...page.rows);
  }
  return rows;
}

const skus = async (books: Books, query: ItemQuery, size?: number) =>
  (await allRows(books, query, size)).map((row) => row.sku);

describe('search', () => {
  let books: Books;
  beforeAll(async () => {
    ({ books } = await openNodeBooks());
    await addItem(books, { sku: 'BLT-100', name: 'Anchor bolt', category: 'Fasteners', opening: '5' });
    await addItem(books, {
      sku: 'BLT-10',
      name: 'Hex bolt',
      category: 'Fasteners',
      barcode: '8901234567890',
    });
    await addItem(books, { sku: 'WSH', name: 'Washer for BLT-10' });
    await addItem(books, { sku: 'ACID_5', name: 'Acid 5%' });
    await addItem(books, { sku: 'ÉCROU', name: 'Écrou à œil' });
    await addItem(books, { sku: 'کیل-۱', name: 'کیل' });
    must(await books.write(archiveItem, await addItem(books, { sku: 'OLD', name: 'Old bolt' })));
  });

  test.each([
    ['bolt hex', ['BLT-10']],
    ['  FASTEN   anchor ', ['BLT-100']],
    ['bolt', ['BLT-100', 'BLT-10']],
    ['bolt washer', []],
    ['%', ['ACID_5']],
    ['_', ['ACID_5']],
    ['ecrou', ['ÉCROU']],
    ['كيل', ['کیل-۱']],
    ['8901234567890', ['BLT-10']],
    ["' OR 1=1 --", []],
  ])('%s finds %j', async (search, expected) => {
    expect(await skus(books, { search })).toEqual(expected);
  });

  test.each([1, 2, 50])('an exact SKU comes first, and once, in pages of %i', async (size) => {
    expect(await skus(books, { search: 'blt-10' }, size)).toEqual(['BLT-10', 'BLT-100', 'WSH']);
  });

  test('an exact SKU still obeys the filters', async () => {
    expect(await skus(books, { search: 'BLT-100', stock: 'out' })).toEqual([]);
    expect(await skus(books, { search: 'OLD' })).toEqual([]);
    expect(await skus(books, { search: 'OLD', archived: true })).toEqual(['OLD']);
  });

  test('a code is a whole SKU or barcode, in any case or Unicode form', async () => {
    const found = async (code: string) => (await books.read(findItemByCode, code))?.sku;
    expect(await found(' blt-10 ')).toBe('BLT-10');
    expect(await found('8901234567890')).toBe('BLT-10');
    expect(await found('e\u0301crou')).toBe('ÉCROU');
    expect(await found('old')).toBe('OLD');
    expect(await found('BLT')).toBeUndefined();
    expect(await found('')).toBeUndefined();
  });
});

test('0.3 kg less 0.1 and 0.2 is exactly 0, and shows under Out', async () => {
  const { books } = await openNodeBooks();
  await setUpBusiness(books);
  const id = await addItem(books, { sku: 'FLUX', unit: 'kg', opening: '0.3' });
  await issue(books, [[id, '0.1']]);
  expect(await skus(books, { stock: 'out' })).toEqual([]);
  await issue(books, [[id, '0.2']]);
  expect(await allRows(books, { stock: 'out' })).toMatchObject([{ id, quantity: 0 }]);
});

test('every filter and sort agrees with the markers, page after page', async () => {
  const { books } = await openNodeBooks();
  const amount = fc.constantFrom(0, 1, 9999, 10_000, 19_999, 20_000, 20_001);
  const arbitrary = fc.record({
    name: fc.constantFrom('a', 'B', 'c'),
    category: fc.constantFrom('', 'Paint'),
    quantity: amount,
    threshold: amount,
    archived: fc.constantFrom(false, false, false, true),
  });
  const model = [];
  for (const [index, item] of fc.sample(arbitrary, { seed: 7, numRuns: 150 }).entries()) {
    const sku = `S${1000 + index}`;
    const id = await addItem(books, {
      sku,
      name: item.name,
      category: item.category,
      unit: 'kg',
      opening: quantityText(item.quantity),
      threshold: quantityText(item.threshold),
    });
    if (item.archived) must(await books.write(archiveItem, id));
    else model.push({ ...item, id, sku });
  }
  type Modelled = (typeof model)[number];
  const paint = (await books.read(listCategories, {})).rows[0]!.id;
  const keeps = { all: () => true, low: stockMarker, out: (item: Modelled) => item.quantity === 0 };
  const orders = {
    name: (a: Modelled, b: Modelled) => a.name.localeCompare(b.name) || a.id - b.id,
    quantity: (a: Modelled, b: Modelled) => a.quantity - b.quantity || a.id - b.id,
    quantityDown: (a: Modelled, b: Modelled) => b.quantity - a.quantity || b.id - a.id,
  };
  for (const stock of STOCK_FILTERS) {
    for (const sort of ITEM_SORTS) {
      for (const categoryId of [undefined, paint]) {
        const expected = model.filter((item) => keeps[stock](item) && (!categoryId || item.category));
        expect(expected.length).toBeGreaterThan(3);
        expect(await skus(books, { stock, sort, categoryId }, 3)).toEqual(
          expected.sort(orders[sort]).map((item) => item.sku),
        );
      }
    }
  }
  expect(await books.read(lowCount)).toBe(model.filter(stockMarker).length);
});

test('later pages seek into an index, and the log never sorts', async () => {
  const { connection } = await openNodeBooks();
  const plans: string[] = [];
  const explaining = {
    ...connection,
    query: async (...[sql, params]: Parameters<typeof connection.query>) => {
      plans.push(
        ...(await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map((row) => String(row[3])),
      );
      return connection.query(sql, params);
    },
  };
  const books = new Books(explaining, { now: Date.now, decimalMark: () => '.', sha256 });
  const planOf = async (read: Promise<unknown>) => read.then(() => plans.splice(0).join('\n'));

  const after = ['m', 5] as const;
  expect(await planOf(books.read(listItems, { after }))).toMatch(
    /items_name \(archived=\? AND \(?search_key/,
  );
  expect(await planOf(books.read(listItems, { after, stock: 'low' }))).toMatch(/items_low \(search_key>/);
  expect(await planOf(books.read(listItems, { after: [9, 5], sort: 'quantityDown' }))).toMatch(/quantity</);
  expect(await planOf(books.read(listItems, { search: 'bolt' }))).not.toMatch(/SCAN items/);
  expect(await planOf(books.read(findItemByCode, 'BLT'))).not.toMatch(/SCAN/);
  const log = await planOf(books.read(listMovements, { itemId: 1, after: 9 }));
  expect(log).toMatch(/movements_item \(item_id=\? AND rowid<\?\)/);
  expect(log).not.toMatch(/SCAN|TEMP/);
});
