import type { Pack } from '../items/packs';

export const LABEL_CODES = ['code128', 'qr'] as const;
export type LabelCode = (typeof LABEL_CODES)[number];

export interface LabelFormat {
  stock: LabelStockName;
  code: LabelCode;
}

/** In millimetres. The labels stand in the middle of the paper, `gap` apart across it and touching down it. */
export interface LabelStock {
  paper: { width: number; height: number | 'continuous' };
  width: number;
  height: number;
  columns: number;
  rows: number;
  gap: number;
  /** The white kept inside each label, for a sheet that feeds a little askew. */
  inset: number;
}

const A4 = { width: 210, height: 297 };
const ROLL = { columns: 1, gap: 0 };

export const LABEL_STOCKS = {
  sheet14: { paper: A4, width: 99.1, height: 38.1, columns: 2, rows: 7, gap: 2.5, inset: 3 },
  sheet21: { paper: A4, width: 63.5, height: 38.1, columns: 3, rows: 7, gap: 2.5, inset: 2.5 },
  sheet24: { paper: A4, width: 63.5, height: 33.9, columns: 3, rows: 8, gap: 2.5, inset: 2.5 },
  sheet24Wide: { paper: A4, width: 70, height: 37, columns: 3, rows: 8, gap: 0, inset: 4.5 },
  sheet65: { paper: A4, width: 38.1, height: 21.2, columns: 5, rows: 13, gap: 2.5, inset: 1.2 },
  roll50: { ...ROLL, paper: { width: 50, height: 25 }, width: 50, height: 25, rows: 1, inset: 1.5 },
  roll58: {
    ...ROLL,
    paper: { width: 58, height: 'continuous' },
    width: 48,
    height: 32,
    rows: 30,
    inset: 0.5,
  },
  roll80: {
    ...ROLL,
    paper: { width: 80, height: 'continuous' },
    width: 72,
    height: 36,
    rows: 27,
    inset: 0.5,
  },
} as const satisfies Record<string, LabelStock>;
export type LabelStockName = keyof typeof LABEL_STOCKS;

export const MAX_LABELS = 2000;

export interface LabelItem {
  id: number;
  name: string;
  sku: string;
  /** On a pack's label, the pack's own code. */
  barcode: string;
  unit?: { code: string };
  packs?: readonly Pack[];
  /** The pack that the label is for, if it is not for one unit. */
  pack?: Pack;
}

export function isAscii(code: string): boolean {
  return /^[ -~]+$/.test(code);
}

/** A scanner types on a Latin keyboard, so an item whose SKU is in another script goes by its barcode if it can. */
export function labelContent({ sku, barcode, pack }: LabelItem): string {
  return pack || (!isAscii(sku) && isAscii(barcode)) ? barcode : sku;
}

/** How many labels of a sheet can have been peeled off already. A roll has no such thing. */
export function mostUsedLabels({ columns, rows }: LabelStock): number {
  return columns > 1 ? columns * rows - 1 : 0;
}
