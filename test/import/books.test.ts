import { auditBooks } from '@/data/audit/audit';
import { importItems } from '@/data/import/import';
import { listItems } from '@/data/items/item-search';
import { archiveItem } from '@/data/items/items';
import { listMovements } from '@/data/reports/item-ledger';
import { undoRecord } from '@/data/records/undo';
import type { Books } from '@/data/books/books';
import { itemsTable } from '@/common/tables/items-table';
import { tableFile } from '@/spreadsheets/table-file';
import { speak } from '@/i18n/languages';
import { setLocale } from '@/i18n/locale';

import { addItem, issue, must, setUpBusiness, stockOf } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { allRows } from '../support/rows';
import { awkward } from './awkward-files';
import { findingsOf, importInto, plan } from './support';

async function newStore() {
  const { books } = await openNodeBooks();
  await setUpBusiness(books);
  return books;
}

const itemsIn = async (books: Books) => (await books.read(listItems, {})).rows.map(({ id, ...item }) => item);

test('importing again updates details, and stock only when asked', async () => {
  const books = await newStore();
  const id = await addItem(books, { sku: 'A-1', name: 'Nut', opening: '10', notes: 'Bin 4', barcode: '77' });
  const file = 'SKU,Name,Qty,Category\na-1,Hex nut,4,Fasteners\nB,Bolt,6,';

  expect(must(await importInto(books, file))).toMatchObject({ added: 1, updated: 1, adjusted: 0 });
  expect((await itemsIn(books))[1]).toMatchObject({
    name: 'Hex nut',
    category: 'Fasteners',
    notes: 'Bin 4',
    barcode: '77',
    quantity: 10_000,
  });

  expect(must(await importInto(books, file, { setStock: true, reason: 'From file' }))).toMatchObject({
    added: 0,
    updated: 0,
    adjusted: 1,
  });
  expect((await books.read(listMovements, { itemId: id })).rows[0]).toMatchObject({
    type: 'adjust',
    delta: -6000,
    reason: 'From file',
  });

  must(await importInto(books, 'SKU,Name\nA-1,Hex nut', { setStock: true, reason: 'No quantities' }));
  expect(await stockOf(books, id)).toBe('4');
  expect(await books.read(auditBooks)).toEqual([]);
});

test('rows without SKUs find their items again, in any order and after a rename', async () => {
  const books = await newStore();
  await addItem(books, { sku: 'OWN', name: 'washer' });
  must(await importInto(books, 'Item,Qty\nNut 1/2,1\nNut 1-2,2\nBolt,3\nBolt,4\nWasher,5'));
  const skus = (await itemsIn(books)).map(({ sku }) => sku);
  expect(skus).toHaveLength(4);
  must(await importInto(books, `SKU,Name\n${skus[2]},Renamed`));
  expect(
    must(await importInto(books, 'Item,Qty\nWasher,5\nBolt,3\nNut 1-2,2\nBolt,4\nNut 1/2,1')),
  ).toMatchObject({ added: 0, updated: 1 });
});

test('the rules of codes and units hold against the books', async () => {
  const books = await newStore();
  await issue(books, [[await addItem(books, { sku: 'MOVED', unit: 'kg', opening: '2' }), 2]]);
  await addItem(books, { sku: 'HALF', unit: 'kg', opening: '2.5', barcode: '77' });
  await addItem(books, { sku: 'FREE', unit: 'kg', opening: '0' });
  const file = 'SKU,Name,Qty,Unit,Barcode\nMOVED,a,1,pcs\nHALF,b,1,pcs\n77,c,1\nNEW,d,1,,half\nFREE,e,1,box';
  expect(findingsOf(await plan(file, { books }))).toEqual([
    '2 refused unitLocked',
    '3 refused unitKept',
    '4 refused duplicateSku',
    '5 repaired duplicateBarcode',
  ]);
  must(await importInto(books, file));
  expect((await itemsIn(books)).map(({ sku, unit }) => `${sku} ${unit.code}`)).toEqual([
    'NEW pcs',
    'FREE box',
    'HALF kg',
    'MOVED kg',
  ]);
});

const SET_STOCK = { setStock: true, reason: 'From file' };
const stockIn = async (books: Books) =>
  (await itemsIn(books)).map(({ name, quantity, unit }) => `${name} ${quantity / 1000} ${unit.code}`);

test('Set stock passes over an empty cell, an item with an unreadable row and one in another unit', async () => {
  const books = await newStore();
  must(await importInto(books, 'SKU,Name,Qty\nA,a,100\nB,b,100\nC,c,9\nD,d,100'));
  const file = 'SKU,Name,Qty,Unit\nA,a,\nB,b,60\nB,b,forty\nC,c,9,kg\nD,d,-';
  expect(findingsOf(await plan(file, { books }))).toEqual([
    '3 refused otherRowRefused',
    '4 refused notANumber',
    '5 refused unitKept',
  ]);
  expect(must(await importInto(books, file, SET_STOCK))).toMatchObject({ updated: 0, adjusted: 1 });
  expect(await stockIn(books)).toEqual(['a 100 pcs', 'b 100 pcs', 'c 9 pcs', 'd 0 pcs']);
});

test('rows of one name keep their own stock when another is put before them', async () => {
  const books = await newStore();
  must(await importInto(books, awkward('same-name.csv')));
  must(await importInto(books, awkward('same-name-later.csv'), SET_STOCK));
  expect(await stockIn(books)).toEqual([
    'Bolt M10 20 pcs',
    'Bolt M12 30 pcs',
    'Bolt M6 99 pcs',
    'Bolt M8 10 pcs',
    'Nut 5 pcs',
  ]);
  must(await importInto(books, 'Item,Size,Qty\nBolt,M10,21\nNut,M6,1\nNut,M8,6', SET_STOCK));
  expect(await stockIn(books)).toEqual([
    'Bolt M10 21 pcs',
    'Bolt M12 30 pcs',
    'Bolt M6 99 pcs',
    'Bolt M8 10 pcs',
    'Nut M6 1 pcs',
    'Nut M8 6 pcs',
  ]);
});

test('a name that could mean two items is refused', async () => {
  const books = await newStore();
  must(await importInto(books, 'SKU,Name,Qty\nB1,Bolt,1\nB2,Bolt,2\nN,Nut,3'));
  expect(findingsOf(await plan('Item,Size,Qty\nBolt,,5\nNut,M6,1\nNut,M8,2', { books }))).toEqual(
    [2, 3, 4].map((row) => `${row} refused nameAmbiguous`),
  );
});

test.each(['tally-summary.xlsx', 'billing-app-items.xlsx', 'shop-variants.csv', 'fraction-later.csv'])(
  '%s changes nothing the second time, for all its repairs',
  async (name) => {
    const books = await newStore();
    must(await importInto(books, awkward(name)));
    expect(findingsOf(await plan(awkward(name), { books })).join()).not.toContain('refused');
    expect(must(await importInto(books, awkward(name), SET_STOCK))).toMatchObject({
      added: 0,
      updated: 0,
      adjusted: 0,
    });
  },
);

test('an import’s stock changes are undone together', async () => {
  const books = await newStore();
  must(await importInto(books, 'SKU,Name,Qty\nA,a,100'));
  const { records } = must(await importInto(books, 'SKU,Name,Qty\nA,a,60\nB,b,5', SET_STOCK));
  must(await books.write(undoRecord, { id: records[0]!.id, reason: 'Wrong file' }));
  expect(await stockIn(books)).toEqual(['a 100 pcs', 'b 0 pcs']);
});

test('an archived item is named, and left as it is', async () => {
  const books = await newStore();
  const id = await addItem(books, { sku: 'OLD', opening: '0' });
  must(await books.write(archiveItem, id));
  const planned = await plan('SKU,Name,Qty\nOLD,Renamed,5', { books });
  expect([planned.items, findingsOf(planned)]).toEqual([[], ['2 refused metArchived']]);
});

test('a cancelled import, and one planned on older books, change nothing', async () => {
  const books = await newStore();
  const planned = await plan('SKU,Name,Qty,Category\nA,Nut,1,New', { books });
  const before = await allRows(books);
  const running = new AbortController();
  running.abort();
  expect(await books.write(importItems, { plan: planned, signal: running.signal })).toMatchObject({
    problems: [{ code: 'stopped' }],
  });
  expect(await allRows(books)).toEqual(before);

  must(await books.write(importItems, { plan: planned }));
  expect(await books.write(importItems, { plan: planned })).toMatchObject({
    problems: [{ code: 'importStale' }],
  });
  expect(await itemsIn(books)).toHaveLength(1);
});

describe.each(['en', 'hi', 'ur', 'ar', 'es'] as const)('an item list exported in %s', (language) => {
  test.each(['csv', 'xlsx'] as const)('imports back unchanged from %s', async (format) => {
    await speak(language, () => {});
    setLocale({ tag: language, decimalMark: language === 'es' ? ',' : '.' });
    const books = await newStore();
    const odd = [
      { sku: '007', name: '=1+1', opening: '1.005', unit: 'kg', barcode: '0012345678905', category: '@home' },
      {
        sku: '1E5',
        name: "'=quoted",
        opening: '1250',
        notes: 'One; "two",\n-three _x0041_',
        category: '2024',
      },
      { sku: '-', name: 'Total', unit: 'Nos', opening: '2.125', threshold: '0.5' },
      {
        sku: 'N/A',
        name: 'Pipe <10mm & "A"> सरिया حديد',
        unit: 'crate',
        wholeOnly: true,
        barcode: '1.5E+10',
      },
      { sku: '12345678901234567890', name: '#N/A', notes: '="007"' },
    ];
    for (const item of odd) await addItem(books, item);
    const { bytes } = must(await tableFile(await itemsTable(books, {}), { name: 'Items', format }));

    const fresh = await newStore();
    must(await importInto(fresh, bytes));
    expect(await itemsIn(fresh)).toEqual(await itemsIn(books));
    const before = await allRows(books);
    must(await importInto(books, bytes));
    expect(await allRows(books)).toEqual(before);
    expect(must(await importInto(books, bytes, SET_STOCK))).toMatchObject({
      added: 0,
      updated: 0,
      adjusted: 0,
    });
  });
});
