import fc from 'fast-check';

import { recordInward } from '@/data/records/inward';
import { PRINT_LANGUAGE } from '@/data/settings/language';
import { undoRecord } from '@/data/records/undo';
import { setPreference } from '@/data/settings/preferences';
import { COPIES, PAPER } from '@/data/settings/print-choices';
import { recordReturn, writeOff } from '@/data/records/returns';
import { SAMPLE_MARK } from '@/data/settings/sample-mark';
import { getSignatures, signRecord } from '@/data/records/signatures';
import type { Books } from '@/data/books/books';
import { paginate, type Piece } from '@/printouts/layout/paginate';
import { recordPages } from '@/printouts/records/record-pages';
import { readRecordPages, readRecordText } from '@/common/printing/stored-record';
import { tablePages } from '@/printouts/table-pages';
import { PAPERS } from '@/domain/printing/paper';
import { formatNumber } from '@/i18n/format';
import { locale, setLocale } from '@/i18n/locale';

import { addItem, issue, must, passValues, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { CANCELLED, ENGLISH, linesOf, LOGO, longestPass, passOf, SCRIBBLE } from './records';

const wordsOf = (html: string) => [...html.matchAll(/<p [^>]*>([^<]*)/g)].map(([, words]) => words);
const pagesOf = async (books: Books, id: number, choices = {}) =>
  must(await books.read(readRecordPages, { id, ...choices }));

async function storeWithPass(name = 'Hex bolt', header = {}) {
  const opened = await openNodeBooks({ now: () => new Date(2026, 2, 31, 12).getTime() });
  await setUpBusiness(opened.books, { taxId: 'OLD-TAX', footerNote: 'Old note', securityBox: true });
  const itemId = await addItem(opened.books, { sku: 'BLT-10', name, opening: '50' });
  return { ...opened, itemId, pass: await issue(opened.books, [[itemId, 5]], header) };
}

test('the paginator keeps order, headings and room, and starts no empty page', () => {
  const heading = { html: 'heading', height: 30 };
  const piece = fc.record({
    height: fc.integer({ min: 1, max: 150 }),
    keepWithNext: fc.boolean(),
    inTable: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 60, size: 'max' }), (drawn) => {
      const pieces: Piece[] = drawn.map(({ inTable, keepWithNext, height }, index) => ({
        html: String(index),
        height,
        keepWithNext: keepWithNext && index % 2 === 1,
        heading: inTable ? heading : undefined,
      }));
      const pages = paginate(pieces, { first: 300, later: 400 });

      expect(pages.flat().filter((block) => block !== heading)).toEqual(pieces);
      for (const [number, page] of pages.entries()) {
        expect(page.reduce((sum, { height }) => sum + height, 0)).toBeLessThanOrEqual(
          number === 0 ? 300 : 400,
        );
        expect((page[0] as Piece).heading).toBeUndefined();
        if (number < pages.length - 1) expect((page.at(-1) as Piece).keepWithNext).toBe(false);
      }
    }),
    { seed: 7 },
  );
});

test('a pass prints with the business as it was at issue', async () => {
  const { books, pass, itemId } = await storeWithPass();
  await setUpBusiness(books, { name: 'Southgate Traders', taxId: 'NEW-TAX' }, { nextNumber: '2' });
  const later = await issue(books, [[itemId, 1]]);

  expect(wordsOf((await pagesOf(books, pass.id)).html)).toEqual(
    expect.arrayContaining(['Northgate Stores', 'Tax ID: OLD-TAX', 'Old note', 'Security']),
  );
  expect((await pagesOf(books, pass.id)).html).not.toMatch(/Southgate|NEW-TAX/);
  expect((await pagesOf(books, later.id)).html).not.toMatch(/Northgate|OLD-TAX|>Security/);
});

test('the time is the one on the clock where the pass was issued', () => {
  const timeAt = (utcOffset: number) =>
    wordsOf(must(recordPages(passOf(linesOf(1), { utcOffset }), { paper: 'A4' }, ENGLISH)).html);
  expect(timeAt(330)).toContainEqual(expect.stringMatching(/^1 Apr 2026, 0?0:15$/));
  expect(timeAt(-300)).toContain('31 Mar 2026, 13:45');
});

test('markup in a name is printed as typed', async () => {
  const { books, pass } = await storeWithPass('Pipe <10mm & "A"><img src=x>');
  const { html } = await pagesOf(books, pass.id);
  expect(wordsOf(html)).toContain('Pipe &lt;10mm &amp; &quot;A&quot;&gt;&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
  expect(html).toContain("default-src 'none'");
});

test.each(PAPERS)('no field, logo or signature can add markup on %s', (paper) => {
  const markup = '"><b>';
  const pass = longestPass(markup, 1);
  const hostile = {
    ...pass,
    number: markup,
    vehicleNo: markup,
    seal: markup,
    letterhead: { ...pass.letterhead, logo: `${LOGO}${markup}` },
  };
  const { html } = must(recordPages(hostile, { paper, signatures: { issuer: markup } }, ENGLISH));
  expect(html).not.toMatch(/<b>|<image/i);
});

test('the logo is held once, however many pages and copies there are', () => {
  const { html, pages } = must(
    recordPages(passOf(linesOf(200), CANCELLED), { paper: 'A4', copies: 3 }, ENGLISH),
  );
  expect(html.split(LOGO)).toHaveLength(2);
  expect(html.match(/<text [^>]*>CANCELLED/g)).toHaveLength(pages);
});

test.each(['A4', '58mm'])(
  'each kind of record has its own words on %s, and only a pass has copies',
  async (paper) => {
    const { books, itemId, pass } = await storeWithPass('Drill', {
      dueOn: '2026-04-30',
      purpose: 'For repair',
      vehicleNo: 'BYHAND',
    });
    const lines = [{ itemId, quantity: '1' }];
    const back = must(
      await books.write(recordReturn, { passId: pass.id, lines, datedOn: '2026-03-31', note: 'Works' }),
    );
    const lost = must(await books.write(writeOff, { passId: pass.id, lines, reason: 'Burnt out' }));
    const inward = must(await books.write(recordInward, passValues([[itemId, 9]], { reference: 'INV-4' })));

    for (const [record, pages, words] of [
      [
        pass,
        2,
        ['GATE PASS', 'RETURNABLE', '30 Apr 2026', 'For repair', 'By hand', 'Check code', 'GATE COPY'],
      ],
      [back, 1, ['RETURN RECEIPT', 'Against pass', 'GP-00001', 'Returned by', 'Works']],
      [lost, 1, ['WRITE-OFF', 'GP-00001', 'Burnt out', 'Approved by']],
      [inward, 1, ['GOODS INWARD NOTE', 'Supplier', 'INV-4', 'Received by']],
    ] as const) {
      const printout = await pagesOf(books, record.id, { paper, copies: 2 });
      const phrases = wordsOf(printout.html).flatMap((row) => row.split(' · '));
      expect(phrases).toEqual(expect.arrayContaining([record.number, ...words]));
      expect(printout.pages).toBe(pages);
    }
  },
);

test('a chosen print language sets the months and digits, and leaves those of the screens alone', async () => {
  const { books, pass } = await storeWithPass();
  const device = locale();
  setLocale({ tag: 'ar-EG', decimalMark: '.' });
  const asTheDevice = wordsOf((await pagesOf(books, pass.id)).html);
  await books.write(setPreference, { preference: PRINT_LANGUAGE, value: 'en' });
  const inEnglish = (await pagesOf(books, pass.id)).html + must(await books.read(readRecordText, pass.id));
  const onScreen = formatNumber(5);
  setLocale(device);

  expect(asTheDevice).toContain('٥');
  expect(inEnglish).toMatch(/Mar/);
  expect(inEnglish).not.toMatch(/\p{Script=Arabic}/u);
  expect(onScreen).toBe('٥');
});

test('the sample store marks its pages and its messages', async () => {
  const { books, pass } = await storeWithPass();
  expect((await pagesOf(books, pass.id)).html).not.toContain('SAMPLE');
  await books.write(setPreference, { preference: SAMPLE_MARK, value: true });
  for (const paper of PAPERS)
    expect(wordsOf((await pagesOf(books, pass.id, { paper })).html)).toContain('SAMPLE');
  expect(must(await books.read(readRecordText, pass.id))).toMatch(/^SAMPLE\n/);
});

test('a paper that this version does not know falls back to one A4 copy', async () => {
  const { books, pass } = await storeWithPass();
  await books.write(setPreference<unknown>, { preference: PAPER, value: 'A0' });
  await books.write(setPreference<unknown>, { preference: COPIES, value: 9 });
  expect(await pagesOf(books, pass.id)).toMatchObject({ width: 595, height: 842, pages: 1 });
});

test('a table past the limit is refused', () => {
  const table = { name: 'x', title: 'x', business: 'x', columns: [{ title: 'x' }] };
  expect(tablePages({ ...table, rows: Array(5000).fill(['x']) }, ENGLISH).ok).toBe(true);
  expect(tablePages({ ...table, rows: Array(5001).fill(['x']) }, ENGLISH)).toMatchObject({
    problems: [{ code: 'tooLongToPrint', max: 5000 }],
  });
});

test('a signature is printed, travels with the database, and cannot be changed', async () => {
  const { books, pass, connection, bytes } = await storeWithPass();
  const sign = (role: 'driver' | 'issuer', path: string) =>
    books.write(signRecord, { recordId: pass.id, kind: 'pass', role, path });
  const refusal = (code: string) => ({ ok: false, problems: [{ code }] });

  for (const path of ['', 'M5 5L5 5', `${SCRIBBLE}"/>`])
    expect(await sign('driver', path)).toMatchObject(refusal('signatureEmpty'));
  expect(await sign('driver', SCRIBBLE.repeat(100))).toMatchObject(refusal('signatureTooLong'));
  must(await sign('driver', SCRIBBLE));
  expect(await sign('driver', 'M1 1L2 2L3 3L4 4')).toMatchObject(refusal('alreadySigned'));
  await expect(connection.exec("UPDATE signatures SET path = 'M1 1'")).rejects.toThrow('cannot be changed');
  must(await books.write(undoRecord, { id: pass.id, reason: 'Mistake' }));
  expect(await sign('issuer', SCRIBBLE)).toMatchObject(refusal('alreadyCancelled'));

  const copy = (await openNodeBooks({ bytes: bytes() })).books;
  expect(await copy.read(getSignatures, pass.id)).toEqual({ driver: SCRIBBLE });
  expect((await pagesOf(copy, pass.id)).html).toContain(SCRIBBLE);
});

test.each(['A4', '58mm'] as const)(
  'on %s, a late pass has both dates and is not valid at the gate',
  (paper) => {
    const late = passOf(linesOf(1), { late: true, day: '2026-03-29', paperNumber: 'B-17' });
    const { html } = must(recordPages(late, { paper }, ENGLISH));
    for (const words of ['NOT VALID AT THE GATE', '29 Mar 2026', 'Entered on', '1 Apr 2026', 'B-17'])
      expect(html).toContain(words);
    expect(must(recordPages(passOf(linesOf(1)), { paper }, ENGLISH)).html).not.toMatch(
      /NOT VALID|Entered on/,
    );
  },
);

test('a cancellation after the change to summer time prints at the hour that the clock showed', () => {
  const pass = passOf(linesOf(1), {
    ...{ day: '2026-03-27', enteredAt: Date.UTC(2026, 2, 27, 9), utcOffset: 0, status: 'cancelled' },
    undoing: {
      id: 2,
      day: '2026-03-30',
      enteredAt: Date.UTC(2026, 2, 30, 9),
      utcOffset: 60,
      reason: 'Mistake',
    },
  });
  expect(must(recordPages(pass, { paper: 'A4' }, ENGLISH)).html).toMatch(
    /27 Mar 2026, 0?9:00[^]*30 Mar 2026, 10:00/,
  );
});

test('a return from version 1 still prints the date that was typed on it', () => {
  const receipt = passOf(linesOf(1), { kind: 'return', firstDay: '2026-03-29' });
  const { html } = must(recordPages(receipt, { paper: 'A4' }, ENGLISH));
  expect(html).toMatch(/Date returned[^]*29 Mar 2026/);
  expect(html).not.toContain('Check code');
});
