import { expect } from '@playwright/test';

import type { Printout } from '@/printouts/layout/printout';
import type { BookRecord } from '@/domain/records/record';

import { skuOf } from '../../test/printing/records';
import type { Pdf } from './pdf';

/** The 4 mm at each side that a printer cannot reach, in points. */
const EDGE = 11.3;

export const squeeze = (text: string) => text.replace(/[\s·]/g, '');

/** What must hold of any pass on any paper. */
export function expectWholePass(pdf: Pdf, printout: Printout, pass: BookRecord) {
  const pages = pdf.pages().map(squeeze);
  expect(pages).toHaveLength(printout.pages);
  const isSlip = printout.width < 300;
  for (const [index, page] of pages.entries()) {
    const foot = isSlip && pages.length === 1 ? '' : `.*${pass.number}Page${index + 1}of${pages.length}`;
    expect(page).toMatch(new RegExp(pass.number + foot));
    expect(page.includes('CANCELLED')).toBe(pass.status === 'cancelled');
    if (!isSlip && /SKU\d/.test(page)) expect(page).toMatch(/No\..*Item.*Quantity/);
  }
  expect(pages.join('').match(/SKU\d{4}/g)).toEqual(pass.lines.map((_, index) => skuOf(index)));
  expect(pages.join('')).toMatch(/Total:\d+line/);
  expect(pages.at(-1)).toMatch(/Issuedby.*Driver.*Receiver/);

  const { width, height } = pdf.size();
  expect(Math.abs(width - printout.width) + Math.abs(height - printout.height)).toBeLessThan(1);
  const outside = pdf
    .words()
    .flat()
    .filter(({ x0, x1, y0, y1 }) => x0 < EDGE || x1 > width - EDGE || y0 < 0 || y1 > height);
  expect(outside.slice(0, 3)).toEqual([]);
  return pages;
}
