import { countSheetTable, readCountSheet } from '@/common/printing/count-sheet';
import { readRecordPages, readRecordText } from '@/common/printing/stored-record';
import { getCountProgress } from '@/data/counts/count-lines';
import { enterCount } from '@/data/counts/counts';
import { findItemByCode } from '@/data/items/item-search';
import { codePacks } from '@/data/printing/pack-codes';
import { formatQuantity } from '@/i18n/format';
import { printLanguage } from '@/i18n/languages';
import { locale, setLocale } from '@/i18n/locale';
import { keepFigures } from '@/i18n/order';
import { describeVehicle } from '@/i18n/wording';
import { safeFileName } from '@/platform/exchange/file-name';
import { toBlackAndWhite } from '@/platform/picture/black-and-white';
import { pictureOf } from '@/printouts/layout/picture';
import { recordPages } from '@/printouts/records/record-pages';

import { addItem, must } from '../support/books';
import { ENGLISH, linesOf, passOf, withSerials } from './records';
import { openWorks, SAYS } from './works';

const wordsOf = (html: string) => [...html.matchAll(/<p [^>]*>([^<]*)/g)].map(([, words]) => words).join('|');

test('each record says all that it holds when shared as text', async () => {
  const { books, records } = await openWorks();
  for (const [name, { id }] of Object.entries(records)) {
    const text = must(await books.read(readRecordText, id)).replaceAll('\n', ' ');
    for (const words of SAYS[name as keyof typeof SAYS]) expect(text).toContain(words);
  }
  expect(must(await books.read(readRecordText, records.jobWork.id))).toContain(
    'Total: 3 lines\nUsed up in job work · 480 kg\nCame back · 120 pcs · 18 kg',
  );
});

test.each(['A4', '58mm'] as const)('a plain store’s pass shows none of it on %s', (paper) => {
  expect(wordsOf(must(recordPages(passOf(linesOf(3)), { paper }, ENGLISH)).html)).not.toMatch(
    /returnable|Shelf|Packed|\|Store|Batch|Serial|weight|challan|Rate|Purpose/i,
  );
});

test('only an Indian challan has three marked copies, and one from elsewhere has one tax', async () => {
  const marks = async (taxId: string, copies?: 'first') => {
    const { books, records } = await openWorks(taxId);
    const { html } = must(await books.read(readRecordPages, { id: records.farChallan.id, copies }));
    return [...new Set(wordsOf(html).match(/\w+ FOR \w+|\b[CSI]GST|Tax(?=\|)|₹?914\.36/g))];
  };
  const original = ['ORIGINAL FOR CONSIGNEE', 'IGST', '₹914.36'];
  expect(await marks('27AAAAA0000A1Z5')).toEqual([
    ...original,
    'DUPLICATE FOR TRANSPORTER',
    'TRIPLICATE FOR CONSIGNER',
  ]);
  expect(await marks('27AAAAA0000A1Z5', 'first')).toEqual(original);
  expect(await marks('100234567800003')).toEqual(['Tax', '914.36']);
});

test('a challan in Chandigarh has UTGST, and a line with no rate claims no value', () => {
  const plain = passOf(linesOf(1), { taxLayout: 'withinState' });
  const challan = { ...plain, letterhead: { ...plain.letterhead, taxId: '04AAAAA0000A1Z5' } };
  const words = wordsOf(must(recordPages(challan, { paper: 'A4' }, ENGLISH)).html);
  expect(words).toContain('CGST|UTGST');
  expect(words).not.toContain('0.00');
});

test('the count sheet goes by shelf, with a row for each lot held or found', async () => {
  const { books, openCount, glue } = await openWorks();
  must(
    await books.write(enterCount, { countId: openCount, itemId: glue, lot: { code: 'NEW' }, counted: '3' }),
  );
  const count = (await books.read(getCountProgress, openCount))!;
  expect(wordsOf(must(await books.read(readCountSheet, count)).html)).toMatch(
    /Main · .*\|A1\|GLU-1\|Thread lock\|A-77\|Expiry 5 Apr 2027\|pcs\|33\|A1\|GLU-1\|Thread lock\|NEW\|pcs\|0\|3\|B2\|BLT-10.*SN017.*SN020/,
  );
  const rows = [];
  for await (const page of (await countSheetTable(books, { ...count, hideBook: true })).pages())
    rows.push(...page);
  expect(rows[1]).toEqual(['A1', 'GLU-1', 'Thread lock', 'NEW', 'pcs', 3000]);
});

test('a pack with no barcode is given a free one, once', async () => {
  const { books, bolt } = await openWorks();
  await addItem(books, { sku: 'pk1' });
  for (let times = 0; times < 2; times++)
    expect([...must(await books.write(codePacks, [1]))]).toEqual([[1, 'PK1-2']]);
  expect(await books.read(findItemByCode, 'PK1-2')).toMatchObject({ id: bolt, packId: 1 });
  expect(await books.write(codePacks, [2])).toMatchObject({ problems: [{ code: 'packMissing' }] });
});

test('what is too long for a printout or a picture is refused', () => {
  expect(recordPages(passOf(withSerials(linesOf(51))), { paper: 'A4' }, ENGLISH)).toMatchObject({
    problems: [{ code: 'tooLongToPrint' }],
  });
  const slip = must(recordPages(passOf(withSerials(linesOf(4))), { paper: '58mm' }, ENGLISH));
  expect(pictureOf(slip, '58mm')).toMatchObject({ problems: [{ code: 'pictureTooLong' }] });
});

test('a yellow logo becomes dots, and the white below it is not counted', () => {
  const pixels = new Uint8ClampedArray(4 * 16 * 32).map((_, at) =>
    at < 4 * 16 * 16 && at % 4 === 2 ? 0 : 255,
  );
  expect(toBlackAndWhite(pixels, 16)).toBe(16);
  expect(new Set(pixels.filter((_, at) => at % 4 === 0))).toEqual(new Set([0, 255]));
});

describe('among right-to-left words', () => {
  const shown = (text: string) => text.replaceAll('\u2066', '<').replaceAll('\u2069', '>');

  test.each(['2027-00001', '26-27/GP-00001', '−٤٠', '+1,200.5', '+91 20 5550 0142', '0300 1234567'])(
    '%s keeps its order',
    (figure) => {
      expect(shown(keepFigures(`تصريح ${figure}.`))).toBe(`تصريح <${figure}>.`);
      expect(keepFigures(`Pass ${figure}`)).toBe(`Pass ${figure}`);
    },
  );

  test('every sentence does so, and a file’s name stays clean', async () => {
    const { t } = await printLanguage('ur');
    const name = t('counts.sheetName', { day: '2027-01-05' });
    expect(shown(name)).toContain('<2027-01-05>');
    expect(safeFileName(`${name}.pdf`)).toMatch(/ 2027-01-05\.pdf$/);
  });

  test('a plate’s letters stand apart, and a minus is a full one in front', () => {
    expect(describeVehicle('أبج1234')).toBe('أ ب ج 1234');
    const device = locale();
    setLocale({ tag: 'ar-EG', decimalMark: '.' });
    const written = formatQuantity(-40_000);
    setLocale(device);
    expect(written).toBe('−٤٠');
  });
});
