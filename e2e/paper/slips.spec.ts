import { expect } from '@playwright/test';

import { recordPages } from '@/printouts/records/record-pages';

import { ENGLISH, linesOf, passOf } from '../../test/printing/records';
import { must } from '../../test/support/books';
import { expectWholePass } from './checks';
import { blackDots, printInWebKit, scan, test } from './pdf';

const ROLLS = [
  { paper: '58mm', points: 164, dots: 384 },
  { paper: '80mm', points: 227, dots: 576 },
] as const;
const CODE = 'GP-00042 3F9A-07C2-B81D';

for (const { paper, points, dots } of ROLLS) {
  for (const lines of [1, 20, 200]) {
    test(`a ${lines}-line slip lies within ${dots} dots, and its QR code scans`, async ({ print }) => {
      const pass = passOf(linesOf(lines));
      const printout = must(recordPages(pass, { paper }, ENGLISH));
      const pdf = await print(printout);
      const pages = expectWholePass(pdf, printout, pass);

      expect(Math.round(pdf.size().width)).toBe(points);
      if (lines <= 20) expect(pages).toHaveLength(1);
      for (const [index, words] of pdf.words().entries()) {
        expect(blackDots(pdf.picture(index + 1), { outside: dots }), 'ink beyond the head').toBe(0);
        expect(Math.max(...words.map(({ y1 }) => y1)) / printout.height, 'the paper is used').toBeGreaterThan(
          0.88,
        );
      }
      expect(scan(pdf.picture(pages.length, dots))).toEqual([CODE]);
    });
  }
}

test('Arabic words run from right to left around a number', async ({ print }) => {
  const pass = passOf(linesOf(1, ['أنبوب 20 حديد 35 مم']));
  const words = (await print(must(recordPages(pass, { paper: '58mm' }, ENGLISH)))).words()[0]!;
  const placeOf = (text: string) => words.findLast((word) => word.text === text)!.x0;
  expect(placeOf('20')).toBeGreaterThan(placeOf('35'));
});

test('WebKit shrinks a slip onto its roll, in either direction', ({}, testInfo) => {
  const pass = passOf(linesOf(20));
  for (const direction of ['ltr', 'rtl'] as const) {
    const printout = must(recordPages(pass, { paper: '58mm' }, { ...ENGLISH, direction }));
    const pdf = printInWebKit(printout, testInfo.outputPath(`${direction}.pdf`));
    expectWholePass(pdf, printout, pass);
    expect(scan(pdf.picture(1, 384))).toEqual([CODE]);
  }
});
