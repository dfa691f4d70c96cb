import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes, writeBarcode, type WriterOptions } from 'zxing-wasm/full';

import { LABEL_CODES } from '@/domain/printing/label';
import { labelPages, type LabelOrder } from '@/printouts/labels/label-pages';

import { ENGLISH } from '../../test/printing/records';
import { must } from '../../test/support/books';
import { printOnPaper } from '../support/camera';
import type { Paper, Pose } from '../support/photos';

const wasm = readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export const PARTS = Array.from({ length: 20 }, (_, index) => ({
  sku: `PRT-${101 + index}`,
  name: `Part ${101 + index}`,
}));

export function printLabels(page: Page, parts: typeof PARTS, order: Omit<LabelOrder, 'wanted'>) {
  const wanted = parts.map((part, id) => ({ item: { id, barcode: '', ...part }, copies: 1 }));
  return printOnPaper(page, must(labelPages({ ...order, wanted }, ENGLISH)));
}

/** A 50 mm label for each part, half in bars and half in QR codes, turned to angles all round the circle. */
export async function partLabels(page: Page) {
  const papers: Paper[] = [];
  for (const [half, code] of LABEL_CODES.entries())
    papers.push(
      ...(await printLabels(page, PARTS.slice(half * 10, half * 10 + 10), { stock: 'roll50', code })),
    );
  return PARTS.map((part, index) => ({ ...part, paper: papers[index]!, pose: { degrees: 4 + index * 37 } }));
}

/** Where a person would point the camera: at the one QR code on a page. */
export async function qrCodeOn({ width, height, isInked }: Paper): Promise<Pose['at']> {
  const colours = Uint32Array.from({ length: width * height }, (_, at) =>
    isInked(at % width, Math.floor(at / width)) ? 0xff000000 : 0xffffffff,
  );
  const picture = { width, height, data: new Uint8ClampedArray(colours.buffer) } as ImageData;
  const { topLeft, bottomRight } = (await readBarcodes(picture, { formats: ['QRCode'] }))[0]!.position;
  return { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
}

/** A code that someone else printed, `dots` wide without its margin. */
export async function makersCode(text: string, options: WriterOptions, dots: number): Promise<Paper> {
  const { symbol, error } = await writeBarcode(text, options);
  if (error) throw new Error(error);
  const margin = 45;
  const isBars = options.format !== 'QRCode' && options.format !== 'DataMatrix';
  const height = isBars ? 110 : (dots * symbol.height) / symbol.width;
  return {
    width: dots + 2 * margin,
    height: height + 2 * margin,
    isInked(x, y) {
      const [across, down] = [(x - margin) / dots, (y - margin) / height];
      if (across < 0 || across >= 1 || down < 0 || down >= 1) return false;
      return (
        symbol.data[Math.floor(down * symbol.height) * symbol.width + Math.floor(across * symbol.width)] === 0
      );
    },
  };
}
