import { expect } from '@playwright/test';

import { readCountSheet } from '@/common/printing/count-sheet';
import { readRecordPages } from '@/common/printing/stored-record';
import { getCountProgress } from '@/data/counts/count-lines';
import type { Printout } from '@/printouts/layout/printout';
import { recordPages } from '@/printouts/records/record-pages';

import { ENGLISH, linesOf, passOf, withSerials } from '../../test/printing/records';
import { openWorks, SAYS } from '../../test/printing/works';
import { must } from '../../test/support/books';
import { expectWholePass, squeeze } from './checks';
import { LAYOUTS, printInWebKit, test } from './pdf';

test('every kind of load is read back from Chromium’s and WebKit’s PDF', async ({ print }, testInfo) => {
  const { books, records, openCount } = await openWorks();
  const cases: [Printout, string[]][] = [];
  for (const [name, { id }] of Object.entries(records)) {
    for (const paper of name === 'challan' ? (['A4', 'A5', '58mm'] as const) : (['A4', '58mm'] as const))
      cases.push([must(await books.read(readRecordPages, { id, paper })), SAYS[name as keyof typeof SAYS]]);
  }
  const count = (await books.read(getCountProgress, openCount))!;
  cases.push([
    must(await books.read(readCountSheet, count)),
    ['A1 GLU-1', 'A-77', 'Expiry 5 Apr 2027', 'SN020'],
  ]);
  const abroad = await openWorks('100234567800003');
  cases.push([
    must(await abroad.books.read(readRecordPages, abroad.records.farChallan)),
    ['Tax code', 'Tax 139.48', '914.36'],
  ]);

  const inWebKit = printInWebKit(
    cases.map(([printout]) => printout),
    testInfo,
  );
  for (const [index, [printout, says]] of cases.entries()) {
    for (const pdf of [await print(printout), inWebKit[index]!]) {
      const pages = pdf.pages();
      expect(pages).toHaveLength(printout.pages);
      const text = squeeze(pages.join(''));
      expect(
        says.filter((words) => !text.includes(squeeze(words))),
        text,
      ).toEqual([]);
    }
  }
});

for (const [paper, scale] of [
  ['A4', LAYOUTS.ios],
  ['80mm', LAYOUTS.chromium],
] as const) {
  test(`1,500 serial numbers run on over ${paper} pages, each once`, async ({ print }) => {
    // With two lines of one length, a roll's pages could part between them.
    const [first, second] = withSerials(linesOf(2));
    const pass = passOf([first!, { ...second!, quantity: 500_000, lots: second!.lots!.slice(0, 500) }]);
    const printout = must(recordPages(pass, { paper }, ENGLISH));
    const pages = expectWholePass(await print(printout, scale), printout, pass);
    expect(pages.join('').match(/SN\d{6}/g)).toEqual(
      pass.lines.flatMap(({ lots }) => lots!.map(({ code }) => code)),
    );
    expect(pages.join('')).toMatch(/Line\d,continued/);
  });
}
