import { auditBooks } from '@/data/audit/audit';
import { importItems } from '@/data/import/import';
import { listItems } from '@/data/items/item-search';
import { listMovements } from '@/data/items/stock';
import type { Books } from '@/data/books/books';
import { itemsTable } from '@/spreadsheets/list-tables';
import { tableFile } from '@/spreadsheets/table-file';
import { speak } from '@/i18n/languages';
import { setLocale } from '@/i18n/locale';

import { addItem, issue, must, setUpBusiness, stockOf } from '../support/books';
import { openNodeBooks } from '../support/node-store';
import { allRows } from '../support/rows';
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

  expect(must(await importInto(books, file))).toEqual({ added: 1, updated: 1, adjusted: 0 });
  expect((await itemsIn(books))[1]).toMatchObject({
    name: 'Hex nut',
    category: 'Fasteners',
    notes: 'Bin 4',
    barcode: '77',
    quantity: 10_000,
  });

  expect(must(await importInto(books, file, { adjustReason: 'From file' }))).toEqual({
    added: 0,
    updated: 2,
    adjusted: 1,
  });
  expect((await books.read(listMovements, { itemId: id })).rows[0]).toMatchObject({
    type: 'adjust',
    delta: -6000,
    reason: 'From file',
  });

  must(await importInto(books, 'SKU,Name\nA-1,Hex nut', { adjustReason: 'No quantities' }));
  expect(await stockOf(books, id)).toBe('4');
  expect(await books.read(auditBooks)).toEqual([]);
});

test('rows without SKUs find their items again, in any order and after a rename', async () => {
  const books = await newStore();
  await addItem(books, { sku: 'OWN', name: 'washer' });
  must(await importInto(books, 'Item,Qty\nNut 1/2,1\nNut 1-2,2\nBolt,3\nBolt,4\nWasher,5'));
  const skus = (await itemsIn(books)).map(({ sku }) => sku);
  expect(skus).toHaveLength(5);
  must(await importInto(books, `SKU,Name\n${skus[2]},Renamed`));
  expect(
    must(await importInto(books, 'Item,Qty\nWasher,5\nBolt,3\nNut 1-2,2\nBolt,4\nNut 1/2,1')),
  ).toMatchObject({ added: 0, updated: 5 });
});

test('the rules of codes and units hold against the books', async () => {
  const books = await newStore();
  await issue(books, [[await addItem(books, { sku: 'MOVED', unit: 'kg', opening: '2' }), 1]]);
  await addItem(books, { sku: 'HALF', unit: 'kg', opening: '2.5', barcode: '77' });
  await addItem(books, { sku: 'FREE', unit: 'kg', opening: '2' });
  const file = 'SKU,Name,Qty,Unit,Barcode\nMOVED,a,1,pcs\nHALF,b,1,pcs\n77,c,1\nNEW,d,1,,half\nFREE,e,1,box';
  expect(findingsOf(await plan(file, { books }))).toEqual([
    '2 refused unitLocked',
    '3 refused stockNotWhole',
    '4 refused duplicateSku',
    '5 repaired barcodeLeftOut',
  ]);
  must(await importInto(books, file));
  expect((await itemsIn(books)).map(({ sku, unit }) => `${sku} ${unit.code}`)).toEqual([
    'NEW pcs',
    'FREE box',
    'HALF kg',
    'MOVED kg',
  ]);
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
    const awkward = [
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
    for (const item of awkward) await addItem(books, item);
    const { bytes } = must(await tableFile(itemsTable(books, {}), { name: 'Items', format }));

    const fresh = await newStore();
    must(await importInto(fresh, bytes));
    expect(await itemsIn(fresh)).toEqual(await itemsIn(books));
    const before = await allRows(books);
    must(await importInto(books, bytes, { adjustReason: 'Again' }));
    expect(await allRows(books)).toEqual(before);
  });
});
