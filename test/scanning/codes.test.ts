import { eq } from 'drizzle-orm';

import { checkItemInBooks } from '@/data/items/new-items';
import { findCode } from '@/data/scanning/find-code';
import { items } from '@/data/schema';
import { EMPTY_ITEM } from '@/domain/items/item';
import { ok } from '@/domain/problem';
import { readCode, withUnknown } from '@/domain/scanning/code';
import { gtinForms } from '@/domain/scanning/gtin';
import { uniqueKey } from '@/domain/text';

import { addItem, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';

const GS = '\u001d';

/** The barcodes are written unchecked, since older books may hold several forms of one. */
async function booksWith(...barcodes: string[]) {
  const { books } = await openNodeBooks();
  await setUpBusiness(books);
  for (const [index, barcode] of barcodes.entries()) {
    const id = await addItem(books, { sku: `S${index}` });
    const change = { barcode, barcodeKey: uniqueKey(barcode) };
    await books.write(
      async ({ db }) => ok(await db.update(items).set(change).where(eq(items.id, id))),
      undefined,
    );
  }
  return books;
}

async function finder(...barcodes: string[]) {
  const books = await booksWith(...barcodes);
  return async (scanned: string) => (await books.read(findCode, readCode(scanned)))?.barcode;
}

test.each([
  [['036000291452', '0036000291452', '00036000291452']],
  [['96385074', '0000096385074', '00000096385074']],
  // One for each of the four ways in which UPC-E leaves out zeros.
  [['04252614', '042100005264', '0042100005264']],
  [['01234531', '012300000451']],
  [['01234543', '012340000053']],
  [['01234565', '012345000065', '00012345000065']],
])('each of %j finds an item that holds any other', async (forms) => {
  for (const held of forms) {
    const find = await finder(held);
    for (const form of forms) expect([await find(form), await find(`]E0${form}`)]).toEqual([held, held]);
    expect(await find(`]C101${forms.at(-1)!.padStart(14, '0')}10A7`)).toBe(held);
  }
});

test('an exact match wins where items hold several forms of one code', async () => {
  const held = ['036000291452', '0036000291452', ']E00036000291452', '010003600029145210A7'];
  const find = await finder(...held);
  for (const code of held) expect(await find(code)).toBe(code);
});

test('another form of an item’s barcode is refused, unless the item has it already', async () => {
  const books = await booksWith('036000291452', '0036000291452');
  const check = (values, id?) =>
    books.write(
      (tx) => checkItemInBooks(tx, { ...EMPTY_ITEM, name: 'New', sku: 'N', ...values }, id),
      undefined,
    );
  const code = '00036000291452';
  for (const values of [{ barcode: code }, { packs: [{ name: 'box', size: '6', barcodes: [code] }] }])
    expect(await check(values)).toMatchObject({ problems: [{ code: 'duplicateBarcode' }] });
  expect(await check({ barcode: '036000291452' }, 1)).toMatchObject({ ok: true });
});

test('zeros matter in a code that is no product number, and a carton is not its piece', async () => {
  const find = await finder('036000291453', '123', '5012345678900');
  for (const code of ['0036000291453', '0123', '15012345678907']) expect(await find(code)).toBeUndefined();
  expect(gtinForms('15012345678907')).toEqual(['15012345678907']);
});

test.each([
  `]d201050123456789001728033110AB-7${GS}21S99`,
  `]C110AB-7${GS}0105012345678900310300125021S99${GS}17280331`,
  `01050123456789001126010117280300${GS}10AB-7${GS}21S99`,
  '(01)05012345678900(17)280331(10)AB-7(21)S99',
  'https://example.com/p/01/05012345678900/10/AB%2D7/21/S99?17=280331',
])('%j gives the item, batch, expiry and serial number', (scanned) => {
  expect(readCode(scanned)).toMatchObject({
    text: '5012345678900',
    batch: 'AB-7',
    expiry: '2028-03-31',
    serial: 'S99',
  });
});

test('a date that does not exist is no expiry, and the item is still read', () => {
  expect(readCode('010501234567890017280231')).toMatchObject({ text: '5012345678900', expiry: undefined });
});

test.each([
  '01-BOLT',
  '010501234567890110A',
  '(big) bolt',
  ']E0',
  `GP-00001 3F9A-07C2-B81D ${'A1'.repeat(138)}`,
])('%s stays as it is', (text) => expect(readCode(text)).toEqual({ sent: text, text, forms: [text] }));

test('two forms of one unknown code wait as one', () => {
  const first = withUnknown([], readCode('036000291452'), 1);
  expect(withUnknown(first, readCode(']E00036000291452'), 1)).toEqual([{ code: '036000291452', scans: 2 }]);
});
