import { itemsTable } from '@/common/tables/items-table';
import { auditBooks } from '@/data/audit/audit';
import type { Books } from '@/data/books/books';
import { importItems, readKnownBooks } from '@/data/import/import';
import { setChallans } from '@/data/settings/challans';
import { getFeatures } from '@/data/settings/features';
import { readExpiry } from '@/domain/import/extras/expiry';
import { packsText } from '@/domain/import/extras/pack-text';
import { speak } from '@/i18n/languages';
import { setLocale } from '@/i18n/locale';
import { tableFile } from '@/spreadsheets/table-file';

import { must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { awkward } from './awkward-files';
import { findingsOf, importInto, plan, refusals } from './support';

const SET_STOCK = { setStock: true };

async function booksFrom(...files: (string | Uint8Array)[]) {
  const { books } = await openNodeBooks();
  await setUpBusiness(books);
  for (const file of files) must(await importInto(books, file, SET_STOCK));
  expect(await books.read(auditBooks)).toEqual([]);
  return books;
}

/** Each holding as "SKU store lot expiry quantity". */
async function holdingsIn(books: Books) {
  const { items } = await readKnownBooks(books);
  const all = items.flatMap(({ sku, holdings = [] }) => holdings.map((held) => ({ sku, ...held })));
  return all
    .filter(({ quantity }) => quantity > 0)
    .map(({ sku, store, code, expiresOn, quantity }) =>
      [sku, store, code, expiresOn, quantity / 1000].filter(Boolean).join(' '),
    )
    .sort();
}

test('a row for each batch and store gives each its stock', async () => {
  expect(await holdingsIn(await booksFrom(awkward('lots-abbreviated.csv')))).toEqual([
    'E-220 B2 F11 1200',
    'Q-007 B1 A9 2028-03-15 3.5',
    'R-101 B1 L2401 2028-06-30 25',
    'R-101 B1 L2407 2028-12-31 14.572',
    'R-101 B2 L2407 2028-12-31 0.423',
  ]);
});

test('a billing program’s list gives packs and shelves, and rates only where challans are on', async () => {
  const file = awkward('billing-app-items.xlsx');
  const books = await booksFrom(file);
  const pen = async () => (await readKnownBooks(books)).items.find(({ name }) => name === 'Ball pen');
  expect(await pen()).toMatchObject({
    quantity: 50_000,
    threshold: 20_000,
    unit: { code: 'pcs' },
    packs: [{ name: 'box', size: 20_000 }],
    shelf: 'Rack 2',
    rate: null,
  });
  must(await books.write(setChallans, true));
  must(await importInto(books, file));
  expect(await pen()).toMatchObject({ taxCode: '9608', rate: 600, taxRate: 1800 });
});

test('a plain list leaves the books plain, and their export too', async () => {
  const books = await booksFrom('Serial No,SKU,Name,Qty,Price,Pack size\n1,A,Nut,4,9,10\n2,B,Pin,5,9,10');
  expect(Object.values(await books.read(getFeatures))).not.toContain(true);
  expect((await itemsTable(books, {})).columns).toHaveLength(9);
});

test('a column for each godown is taken where the headings say so, and asked about where they do not', async () => {
  const books = await booksFrom('SKU,Name,Godown 1,Godown 2,Total\nA,Nut,4,5,9\nB,Pin,,6,6\nC,Tee,few,1,1');
  expect(await holdingsIn(books)).toEqual(['A Godown 1 4', 'A Godown 2 5', 'B Godown 2 6']);

  expect(await refusals('SKU,Name,Godown 1,Godown 2,Loft\nA,Nut,4,5,9')).toEqual(['whichQuantityColumn']);
  const other = await booksFrom();
  const planned = await plan('SKU,Name,Stock North,Stock South\nA,Nut,4,5', {
    books: other,
    storeColumns: ['Stock North', 'Stock South'],
  });
  must(await other.write(importItems, { plan: planned }));
  expect(await holdingsIn(other)).toEqual(['A North 4', 'A South 5']);
});

test('a long list is entered in several records, and all of its stock arrives', async () => {
  const books = await booksFrom();
  const rows = Array.from({ length: 10_001 }, (_, at) => `A${at},Nut,2`);
  expect(must(await importInto(books, ['SKU,Name,Qty', ...rows].join('\n'))).records).toHaveLength(2);
  expect((await readKnownBooks(books)).items.filter(({ quantity }) => quantity === 2000)).toHaveLength(
    10_001,
  );
});

const SUMMARY = 'Particulars,Closing Balance,,\n,Quantity,Rate,Value\n';

test.each([
  [
    'godowns under its items',
    'Nut,7 Nos,1,7\n  Main Location,5 Nos,1,5\n  Pune,2 Nos,1,2',
    ['Main Location 5', 'Pune 2'],
  ],
  [
    'items under its godowns',
    'Main Location,5 Nos,1,5\n  Nut,5 Nos,1,5\nPune,2 Nos,1,2\n  Nut,2 Nos,1,2',
    ['Main Location 5', 'Pune 2'],
  ],
])(
  'a summary with %s gives stock by store, and changes nothing the second time',
  async (_, rows, holdings) => {
    const books = await booksFrom(SUMMARY + rows);
    expect((await holdingsIn(books)).map((held) => held.replace(/^\S+ /, ''))).toEqual(holdings);
    expect(must(await importInto(books, SUMMARY + rows, SET_STOCK))).toMatchObject({
      added: 0,
      updated: 0,
      adjusted: 0,
    });
  },
);

test('batches under the items of a summary do not become stores', async () => {
  const planned = await plan(
    `${SUMMARY}Nut,7 Nos,1,7\n  Jan,5 Nos,1,5\n  Feb,2 Nos,1,2\nPin,1 Nos,1,1\n  Jan,1 Nos,1,1`,
  );
  expect([planned.newStores, [...planned.totals]]).toEqual([[], [['pcs', 8000]]]);
});

test('packs and loose pieces are added up by the size in the row, or else in the books', async () => {
  const books = await booksFrom('SKU,Name,Pcs per box,Qty\nA,Pin,5000,2 Box 7 Pcs');
  const stock = async () => (await readKnownBooks(books)).items.map(({ quantity }) => quantity / 1000);
  expect(await stock()).toEqual([10_007]);
  for (const [cell, pieces] of [
    ['1 Box 3 Pcs', 5003],
    ['3 boxes', 15_000],
  ]) {
    must(await importInto(books, `SKU,Name,Qty\nA,Pin,${cell}`, SET_STOCK));
    expect(await stock()).toEqual([pieces]);
  }
});

const BATCHES = 'SKU,Name,Godown,Batch,Qty\nA,Wax,Main,L1,5\nA,Wax,Main,L2,6\nA,Wax,Yard,L1,7';

test.each([
  [
    'one store’s list empties only that store’s other batches',
    'SKU,Name,Godown,Batch,Qty\nA,Wax,main,l2,4\nA,Wax,Main,L3,1',
    ['A Main L2 4', 'A Main L3 1', 'A Yard L1 7'],
  ],
  [
    'an empty quantity leaves its batch alone',
    'SKU,Name,Godown,Batch,Qty\nA,Wax,Main,L1,\nA,Wax,Main,L2,1',
    ['A Main L1 5', 'A Main L2 1', 'A Yard L1 7'],
  ],
  [
    'one figure is not shared out',
    'SKU,Name,Qty\nA,Wax,3\nB,Tar,2',
    ['A Main L1 5', 'A Main L2 6', 'A Yard L1 7', 'B Main 2'],
  ],
  ['a figure of 0 empties them all', 'SKU,Name,Qty\nA,Wax,0', []],
])('with Set stock, %s', async (_, file, holdings) => {
  expect(await holdingsIn(await booksFrom(BATCHES, file))).toEqual(holdings);
});

test('a holding that would be emptied, and a figure that cannot be shared out, are listed', async () => {
  const books = await booksFrom(BATCHES);
  expect(findingsOf(await plan('SKU,Name,Godown,Batch,Qty\nA,Wax,Main,L2,4', { books }))).toEqual([
    '2 repaired holdingLeftOut',
  ]);
  expect(findingsOf(await plan('SKU,Name,Qty\nA,Wax,3', { books }))).toEqual(['2 repaired stockKept']);
  expect(findingsOf(await plan('SKU,Name,Qty\nA,Wax,18', { books }))).toEqual([]);
});

test('stock that had no batch or store is replaced, and not added to', async () => {
  expect(await holdingsIn(await booksFrom('SKU,Name,Qty\nA,Wax,18', BATCHES))).toEqual([
    'A Main L1 5',
    'A Main L2 6',
    'A Yard L1 7',
  ]);
});

test('a batch below zero does not raise the item’s total', async () => {
  const file = 'SKU,Name,Batch,Qty\nA,Wax,L1,10\nA,Wax,L2,-4';
  expect(findingsOf(await plan(file))).toContain('2 repaired partBelowZero');
  expect(await holdingsIn(await booksFrom(file))).toEqual(['A L1 6']);
});

test('serial numbers come one to a piece, and once', async () => {
  const file =
    'SKU,Name,Serial No,Qty\nD,Drill,"DX1, DX2",2\nD,Drill,DX3,1\nS,Saw,SX1,4\nG,Gun,GX1,1\nG,Gun,gx1,1';
  expect(findingsOf(await plan(file))).toEqual([
    '3 merged addedUp',
    '4 repaired serialsLeftOut',
    '5 refused lotRepeated',
    '6 refused lotRepeated',
  ]);
  expect(await holdingsIn(await booksFrom(file, 'SKU,Name,Serial No\nD,Drill,DX3\nD,Drill,DX4'))).toEqual([
    'D DX3 1',
    'D DX4 1',
    'S 4',
  ]);
});

test('a barcode that a pack or another item has is left out', async () => {
  const books = await booksFrom('SKU,Name,Packs\nA,Nut,box = 10 = 555');
  const file = 'SKU,Name,Qty,Barcode,More barcodes,Pcs per carton\nB,Pin,1,555,,12\nC,Tee,1,,"7, 555",';
  const planned = await plan(file, { books });
  expect(findingsOf(planned)).toEqual(['2 repaired duplicateBarcode', '3 repaired duplicateBarcode']);
  expect(packsText(planned.items[0]!.item.packs!)).toBe('carton = 12');
});

test.each([
  ['2028-02-03', 'mdy', '2028-02-03'],
  ['03/02/28', 'dmy', '2028-02-03'],
  ['02/03/2028 00:00', 'mdy', '2028-02-03'],
  ['3-Feb-28', 'mdy', '2028-02-03'],
  ['Feb 3, 2028', 'dmy', '2028-02-03'],
  ['02/28', 'dmy', '2028-02-29'],
  ['Feb-2028', 'dmy', '2028-02-29'],
  ['31/02/2028', 'dmy', undefined],
  ['soon', 'dmy', undefined],
] as const)('the expiry %s under %s is %s', (text, order, day) => {
  expect(readExpiry(text, order)).toBe(day);
});

test('dates that read two ways raise a question', async () => {
  expect(await refusals('SKU,Name,Batch,Expiry,Qty\nA,Wax,L1,03/02/2028,1')).toEqual(['whichDateOrder']);
});

const EVERYTHING = `SKU,Name,Qty,Unit,Packs,More barcodes,Shelf,Store,Track by,Batch,Serial number,Expiry,HSN,Rate,Tax rate
A,Wax,1.005,kg,tin = 0.5 = 007 | tin = 0.5 = 008 | drum = 25,0011 | 12,A-1,Main,,007,,2028-02-03,3404,61.99,18
A,Wax,2,kg,,,,Yard,,007
A,Wax,3,kg,,,,Yard
D,Drill,1,pcs,,,,Yard,,,DX1,,,1200,0
E,Empty,0,pcs,,,,,Batch`;

describe.each(['en', 'hi', 'ur', 'ar', 'es'] as const)(
  'packs, lots, stores and rates exported in %s',
  (language) => {
    test.each(['csv', 'xlsx'] as const)('import back unchanged from %s', async (format) => {
      const books = await booksFrom();
      must(await books.write(setChallans, true));
      must(await importInto(books, EVERYTHING));
      await speak(language, () => {});
      setLocale({ tag: language, decimalMark: language === 'es' ? ',' : '.' });
      const { bytes } = must(await tableFile(await itemsTable(books, {}), { name: 'Items', format }));

      const fresh = await booksFrom(bytes);
      expect(await holdingsIn(fresh)).toEqual([
        'A Main 007 2028-02-03 1.005',
        'A Yard 007 2028-02-03 2',
        'A Yard 3',
        'D Yard DX1 1',
      ]);
      expect((await readKnownBooks(fresh)).items).toMatchObject([
        { sku: 'D', tracking: 'serial', rate: 120_000, taxRate: 0 },
        { sku: 'E', tracking: 'batch', rate: null },
        {
          sku: 'A',
          tracking: 'batch',
          shelf: 'A-1',
          taxCode: '3404',
          rate: 6199,
          taxRate: 1800,
          barcodes: ['0011', '12'],
          packs: [
            { name: 'tin', size: 500, barcodes: ['007', '008'] },
            { name: 'drum', size: 25_000 },
          ],
        },
      ]);
      expect(must(await importInto(books, bytes, SET_STOCK))).toMatchObject({
        added: 0,
        updated: 0,
        adjusted: 0,
      });
    });
  },
);
