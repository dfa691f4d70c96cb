import { expect } from '@playwright/test';

import type { Printout } from '@/printouts/layout/printout';
import type { BookRecord } from '@/domain/records/record';

import { skuOf } from '../../test/printing/records';
import type { Pdf } from './pdf';

/** The 4 mm at each side that a printer cannot reach, in points. */
const EDGE = 11.3;

const squeeze = (text: string) => text.replace(/\s/g, '');

/** What must hold of any pass on any paper. */
export function expectWholePass(pdf: Pdf, printout: Printout, pass: BookRecord) {
  const pages = pdf.pages().map(squeeze);
  expect(pages).toHaveLength(printout.pages);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(`Page${index + 1}of${pages.length}`);
    expect(page.split(pass.number).length - 1, 'the number in the head and the foot').toBeGreaterThanOrEqual(
      2,
    );
    expect(page.includes('CANCELLED')).toBe(pass.status === 'cancelled');
    if (/SKU\d/.test(page)) expect(page).toContain('ItemQuantity');
  }
  expect(pages.join('').match(/SKU\d{4}/g)).toEqual(pass.lines.map((_, index) => skuOf(index)));
  expect(pages.at(-1)).toMatch(/Total:\d+lines?.*Issuedby.*Driver.*Receiver/);

  const { width, height } = pdf.size();
  expect(Math.abs(width - printout.width) + Math.abs(height - printout.height)).toBeLessThan(1);
  const outside = pdf
    .words()
    .flat()
    .filter(({ x0, x1, y0, y1 }) => x0 < EDGE || x1 > width - EDGE || y0 < 0 || y1 > height);
  expect(outside.slice(0, 3)).toEqual([]);
  return pages;
}
