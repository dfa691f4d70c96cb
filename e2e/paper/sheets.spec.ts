import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';

import { textWidth } from '@/printouts/layout/measure';
import { recordPages } from '@/printouts/records/record-pages';
import { recordText } from '@/printouts/records/record-text';
import { tablePages } from '@/printouts/table-pages';
import { NO_BACKGROUND } from '@/domain/printing/background';
import { PAPERS } from '@/domain/printing/paper';
import { i18n } from '@/i18n/t';
import ur from '@/i18n/translations/ur';

import {
  CANCELLED,
  ENGLISH,
  linesOf,
  LONGEST_CODE,
  longestPass,
  passOf,
  SCRIBBLE,
  SCRIPTS,
  SIGNED,
  skuOf,
} from '../../test/printing/records';
import { must } from '../../test/support/books';
import { expectWholePass } from './checks';
import { GOODS } from './names';
import { blackDots, LAYOUTS, printInWebKit, scan, test } from './pdf';

const onA4 = (pass: ReturnType<typeof passOf>) => must(recordPages(pass, { paper: 'A4' }, ENGLISH));

for (const [layout, scale] of Object.entries(LAYOUTS)) {
  test(`200 lines print once each and whole on A4, laid out as in ${layout}`, async ({ print }) => {
    const pass = passOf(linesOf(200), { ...CANCELLED, ...SIGNED });
    const printout = onA4(pass);
    const pdf = await print(printout, scale);
    const pages = expectWholePass(pdf, printout, pass);

    expect(pages.length).toBeLessThanOrEqual(7);
    for (const [index, { name, unit }] of pass.lines.entries()) {
      const page = pages.find((each) => each.includes(skuOf(index)))!;
      const row = page.split(skuOf(index))[1]!.split(/\d+SKU|Total|GP-/)[0]!;
      if (/^[ -~]+$/.test(name)) expect(row).toContain(name.replace(/ /g, ''));
      expect(row.endsWith(unit), row).toBe(true);
    }
    // A cancelled pass must not carry the signed part, which a guard's phone would call genuine.
    expect(scan(pdf.picture(1))).toEqual(['GP-00042 3F9A-07C2-B81D']);
  });

  test(`the longest signed code scans from A4, laid out as in ${layout}`, async ({ print }) => {
    const pdf = await print(onA4(passOf(linesOf(2), SIGNED)), scale);
    expect(scan(pdf.picture(1))).toEqual([LONGEST_CODE]);
  });
}

test('passes of every length around the first two page ends hold', async ({ print }) => {
  const pagesFor = (lines: number) => onA4(passOf(linesOf(lines))).pages;
  const lengths = Array.from({ length: 90 }, (_, index) => index + 1);
  const [second, third] = [2, 3].map((pages) => lengths.find((lines) => pagesFor(lines) === pages)!);
  expect(second, 'an ordinary pass of 20 lines fits one page').toBeGreaterThan(20);

  // From where the signatures last fit a page to where the lines alone overflow it.
  for (const lines of lengths.filter((each) =>
    [second!, third!].some((end) => each >= end - 2 && each <= end + 7),
  )) {
    const pass = passOf(linesOf(lines));
    const printout = onA4(pass);
    const pages = expectWholePass(await print(printout, LAYOUTS.ios), printout, pass);
    expect(pages.at(-1), 'the signatures have a line above them').toContain(skuOf(lines - 1));
  }
});

for (const paper of PAPERS) {
  test(`${paper} holds every field at its longest in each script`, async ({ print }) => {
    // A sheet has the least room on iOS, and a roll is cut to Chromium's length.
    const scale = paper.endsWith('mm') ? LAYOUTS.chromium : LAYOUTS.ios;
    for (const [script, words] of Object.entries(SCRIPTS)) {
      const taxLayout = script === 'capitals' || script === 'hindi' ? 'withinState' : null;
      const pass = { ...longestPass(words, 3), ...SIGNED, taxLayout } as const;
      const direction = script === 'urdu' ? 'rtl' : 'ltr';
      const printout = must(
        recordPages(pass, { paper, copies: 'first' }, { ...ENGLISH, direction, sample: true }),
      );
      await test.step(script, async () => {
        const pages = expectWholePass(await print(printout, scale), printout, pass);
        for (const page of pages) expect(page).toContain('SAMPLE');
      });
    }
  });
}

test('each sheet has its own page box', async ({ print }) => {
  for (const [paper, size] of [
    ['A4', [595, 842]],
    ['A5', [420, 595]],
    ['Letter', [612, 792]],
  ] as const) {
    const { width, height } = (await print(must(recordPages(passOf(linesOf(3)), { paper }, ENGLISH)))).size();
    expect([Math.round(width), Math.round(height)]).toEqual(size);
  }
});

test('three copies are labelled and numbered apart, and each has the logo and the signature', async ({
  print,
}) => {
  const pass = passOf(linesOf(40));
  const options = { paper: 'A4', copies: 3 } as const;
  const signed = await print(
    must(recordPages(pass, { ...options, signatures: { driver: SCRIBBLE } }, ENGLISH)),
  );
  const bare = await print(
    must(recordPages({ ...pass, letterhead: { ...pass.letterhead, logo: '' } }, options, ENGLISH)),
  );

  expect(
    signed.pages().map((page) => [/(\S+) COPY/.exec(page)?.[1], /Page (\d) of 2/.exec(page)?.[1]].join(' ')),
  ).toEqual(['RECEIVER’S 1', 'RECEIVER’S 2', 'DRIVER’S 1', 'DRIVER’S 2', 'GATE 1', 'GATE 2']);
  const extraInk = (page: number) => blackDots(signed.picture(page)) - blackDots(bare.picture(page));
  expect(extraInk(5)).toBeGreaterThan(5000);
  expect(extraInk(6)).toBeGreaterThan(300);
});

test('a wide table turns on its side, and repeats its header', async ({ print }) => {
  const columns = ['SKU', 'Item', 'Opening', 'In', 'Out', 'Adjusted', 'Closing'].map((title) => ({ title }));
  const rows = linesOf(150).map(({ sku, name }) => [sku, name, '1', '2', '3', '4', '5']);
  const printout = must(
    tablePages({ name: 'Summary', title: 'Stock summary', business: 'Northgate', columns, rows }, ENGLISH),
  );
  const pdf = await print(printout, LAYOUTS.ios);

  expect(Math.round(pdf.size().width)).toBe(842);
  expect(pdf.pages()).toHaveLength(printout.pages);
  for (const page of pdf.pages()) expect(page).toContain('Opening In Out Adjusted Closing');
  expect(
    pdf
      .pages()
      .join('')
      .match(/SKU\d{4}/g),
  ).toEqual(rows.map(([sku]) => sku));
});

test('in Urdu, a tax ID, a running head and a check code keep their digits in order', async ({ page }) => {
  i18n.addResourceBundle('ur', 'translation', ur);
  const urdu = { ...ENGLISH, t: i18n.getFixedT('ur'), direction: 'rtl' } as const;
  const plain = passOf(linesOf(40), { number: '2027-00001', seal: '343429e57f47'.padEnd(64, '0') });
  const pass = { ...plain, letterhead: { ...plain.letterhead, taxId: '1234567-8' } };
  const startsBeforeItEnds = (value: string, after = '') =>
    page
      .locator('p, pre', { hasText: new RegExp(`${after}.*${value}`) })
      .evaluate(({ firstChild }, value) => {
        const placeOf = (at: number) => {
          const range = new Range();
          range.setStart(firstChild!, at);
          range.setEnd(firstChild!, at + 1);
          return range.getBoundingClientRect().x;
        };
        const start = firstChild!.textContent!.indexOf(value);
        return placeOf(start) < placeOf(start + value.length - 1);
      }, value);

  await page.setContent(must(recordPages(pass, { paper: 'A4' }, urdu)).html);
  expect(await startsBeforeItEnds('1234567-8')).toBe(true);
  expect(await startsBeforeItEnds('2027-00001', urdu.t('common.kind.pass'))).toBe(true);
  await page.setContent(
    `<meta charset="utf-8"><pre dir="rtl">${must(recordText(pass, NO_BACKGROUND, urdu))}</pre>`,
  );
  expect(await startsBeforeItEnds('3434-29E5-7F47')).toBe(true);
});

test('no word is wider in a real typeface than it was reckoned', async ({ page }) => {
  const ascii = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index).repeat(4));
  const words = [
    ...ascii,
    ...Object.values({ ...SCRIPTS, ...GOODS }).flatMap((each) => each.split(' ')),
    'Ёмкость',
    'தண்ணீர்',
    'বালতি',
    'ป้ายชื่อ',
    '\ufdfd',
  ];
  const tooNarrow: string[] = [];
  // Liberation Sans has the widths of Arial and Helvetica.
  for (const face of ['Roboto', 'Noto Sans', 'Liberation Sans']) {
    for (const bold of [false, true]) {
      // A browser puts another face in place of a missing one, and says nothing.
      const installed = execFileSync('fc-list', [`${face}:style=${bold ? 'Bold' : 'Regular'}`]).toString();
      expect(installed, `${face} is installed: see .ci/debian-packages`).not.toBe('');
      const font = `${bold ? 700 : 400} 100px "${face}", "Noto Sans", "Noto Sans Arabic"`;
      const widths = await page.evaluate(
        ({ font, words }) => {
          const canvas = document.createElement('canvas').getContext('2d')!;
          canvas.font = font;
          return words.map((word) => canvas.measureText(word).width);
        },
        { font, words },
      );
      for (const [index, word] of words.entries()) {
        const reckoned = textWidth(word, { size: 100, bold });
        if (widths[index]! > reckoned)
          tooNarrow.push(
            `${word} in ${face}${bold ? ' bold' : ''}: ${(widths[index]! / reckoned).toFixed(2)}`,
          );
      }
    }
  }
  expect(tooNarrow).toEqual([]);
});

test('WebKit prints the A4 pass with its header on each page and no blank page', ({}, testInfo) => {
  const passes = [passOf(linesOf(200), CANCELLED), longestPass(SCRIPTS.urdu, 8)];
  const printouts = passes.map(onA4);
  for (const [index, pdf] of printInWebKit(printouts, testInfo).entries())
    expectWholePass(pdf, printouts[index]!, passes[index]!);
});
