import { expect } from '@playwright/test';

import { isSignedBy, signerFrom } from '@/domain/gate/ed25519';
import { signPass } from '@/domain/gate/sign-pass';
import { examineCode } from '@/domain/gate/verdict';
import { recordPages } from '@/printouts/records/record-pages';

import { ENGLISH, linesOf, LONGEST_CODE, passOf, SIGNED } from '../../test/printing/records';
import { must } from '../../test/support/books';
import { expectWholePass } from './checks';
import { GOODS, namesOf } from './names';
import { blackDots, printInWebKit, scan, test } from './pdf';

const ROLLS = [
  { paper: '58mm', points: 164, dots: 384 },
  { paper: '80mm', points: 227, dots: 576 },
] as const;

for (const { paper, points, dots } of ROLLS) {
  for (const lines of [20, 200]) {
    test(`a ${lines}-line slip lies within ${dots} dots, and its QR code scans`, async ({ print }) => {
      const pass = passOf(linesOf(lines), SIGNED);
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
      expect(scan(pdf.picture(pages.length, dots))).toEqual([LONGEST_CODE]);
    });
  }
}

test('a signed slip whose number is in another script is read back as a true pass', async ({ print }) => {
  const signer = signerFrom(new Uint8Array(32));
  const pairing = { business: '', publicKey: signer.publicKey, earlierKeys: [], since: 0, hours: 24 };
  for (const number of ['पास-00042', 'گیٹ/27-00042', 'AÑO-00042']) {
    const pass = passOf(linesOf(4), { number });
    const signedText = signPass({ ...pass, issuedAt: pass.enteredAt, replaces: null }, signer);
    const pdf = await print(must(recordPages({ ...pass, signedText }, { paper: '58mm' }, ENGLISH)));
    const [code] = scan(pdf.picture(1, 384));
    expect(examineCode(code!, [pairing], isSignedBy)).toMatchObject({ number, pass: { from: pairing } });
  }
});

test('Arabic words run from right to left around a number', async ({ print }) => {
  const pass = passOf(linesOf(1, ['أنبوب 20 حديد 35 مم']));
  const words = (await print(must(recordPages(pass, { paper: '58mm' }, ENGLISH)))).words()[0]!;
  const placeOf = (text: string) => words.findLast((word) => word.text === text)!.x0;
  expect(placeOf('20')).toBeGreaterThan(placeOf('35'));
});

test('sixty lines leave at most 15% of a slip blank in any script, and none is cut off', async ({
  print,
}) => {
  for (const [script, goods] of Object.entries(GOODS)) {
    const printout = must(recordPages(passOf(linesOf(60, namesOf(goods))), { paper: '58mm' }, ENGLISH));
    const pages = (await print(printout)).words();
    const used = pages.reduce((sum, words) => sum + Math.max(...words.map(({ y1 }) => y1)), 0);
    expect(pages, script).toHaveLength(printout.pages);
    expect.soft(used / (printout.pages * printout.height), script).toBeGreaterThan(0.85);
  }
});

test('WebKit shrinks a slip onto its roll, in either direction', ({}, testInfo) => {
  const pass = passOf(linesOf(20), SIGNED);
  const printouts = (['ltr', 'rtl'] as const).map((direction) =>
    must(recordPages(pass, { paper: '58mm' }, { ...ENGLISH, direction })),
  );
  for (const [index, pdf] of printInWebKit(printouts, testInfo).entries()) {
    expectWholePass(pdf, printouts[index]!, pass);
    expect(scan(pdf.picture(1, 384))).toEqual([LONGEST_CODE]);
  }
});
