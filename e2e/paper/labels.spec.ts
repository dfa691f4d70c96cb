import { expect } from '@playwright/test';

import { labelPages, type LabelOrder } from '@/printouts/labels/label-pages';
import { LABEL_CODES, LABEL_STOCKS, type LabelStockName } from '@/domain/printing/label';

import { ENGLISH, SCRIPTS } from '../../test/printing/records';
import { must } from '../../test/support/books';
import { squeeze } from './checks';
import { blackDots, LAYOUTS, printInWebKit, scan, test, type Pdf } from './pdf';

const HEAD_DOTS: Partial<Record<LabelStockName, number>> = { roll50: 384, roll58: 384, roll80: 576 };
const NAMES = Object.values(SCRIPTS);

const wanting = (skus: string[]): LabelOrder['wanted'] =>
  skus.map((sku, id) => ({ item: { id, sku, name: NAMES[id % NAMES.length]!, barcode: '' }, copies: 1 }));

function scanAll(pdf: Pdf, dots?: number) {
  return pdf
    .pages()
    .flatMap((_, page) => scan(pdf.picture(page + 1, dots)))
    .sort();
}

const EVERY_LENGTH = Array.from({ length: 39 }, (_, index) => 'Ab-c_d/E.f'.repeat(4).slice(0, index + 2));

for (const stock of Object.keys(LABEL_STOCKS) as LabelStockName[]) {
  for (const code of LABEL_CODES) {
    test(`every ${code} label that ${stock} accepts scans, up to its longest SKU`, async ({ print }) => {
      const accepts = (sku: string) => labelPages({ stock, code, wanted: wanting([sku]) }, ENGLISH).ok;
      const longest = EVERY_LENGTH.filter(accepts).at(-1)!;
      const otherScripts = ['پائپ-12', 'सीमेंट-50', 'Ñandú-1', 'सीमेंट'.repeat(6)].filter(accepts);
      const skus = ['BLT-10', '00123456', longest, ...otherScripts];
      const printout = must(labelPages({ stock, code, wanted: wanting(skus) }, ENGLISH));
      const dots = HEAD_DOTS[stock];

      expect(otherScripts.length > 0).toBe(code === 'qr');
      for (const scale of Object.values(LAYOUTS)) {
        const pdf = await print(printout, scale);
        expect(pdf.pages()).toHaveLength(printout.pages);
        expect(scanAll(pdf, dots)).toEqual([...skus].sort());
        if (dots) expect(blackDots(pdf.picture(1), { outside: dots })).toBe(0);
      }
    });
  }
}

test('labels meet the die cuts of a 24-label sheet in Chromium and in WebKit', async ({
  print,
}, testInfo) => {
  const skus = Array.from({ length: 30 }, (_, index) => `L${index + 100}`);
  const printout = must(
    labelPages({ stock: 'sheet24', code: 'code128', wanted: wanting(skus), used: 2 }, ENGLISH),
  );
  const mm = (points: number) => (points * 25.4) / 72;

  for (const pdf of [await print(printout), ...printInWebKit([printout], testInfo)]) {
    const pages = pdf.words();
    expect(pages).toHaveLength(2);
    for (const [index, sku] of skus.entries()) {
      const place = (index + 2) % 24;
      const { x0, x1, y0, y1 } = pages[Math.floor((index + 2) / 24)]!.find(({ text }) => text === sku)!;
      const top = 12.9 + Math.floor(place / 3) * 33.9;
      expect(Math.abs(mm((x0 + x1) / 2) - (39 + (place % 3) * 66))).toBeLessThan(0.6);
      expect(mm(y0)).toBeGreaterThan(top + 11);
      expect(mm(y1)).toBeLessThan(top + 33);
    }
  }
});

test('a pack’s label says what it holds and scans as the pack, even at the smallest size', async ({
  print,
}, testInfo) => {
  const pack = { id: 12, name: 'box', size: 100_000 };
  const item = { id: 1, sku: 'BLT-10', name: 'Hex bolt', barcode: 'PK12', unit: { code: 'pcs' }, pack };
  const printouts = LABEL_CODES.map((code) =>
    must(labelPages({ stock: 'sheet65', code, wanted: [{ item, copies: 1 }] }, ENGLISH)),
  );
  for (const pdf of [
    await print(printouts[0]!),
    await print(printouts[1]!),
    ...printInWebKit(printouts, testInfo),
  ]) {
    expect(pdf.pages().map(squeeze)).toEqual(['HexboltBLT-101box=100pcs']);
    expect(scanAll(pdf)).toEqual(['PK12']);
  }
});
