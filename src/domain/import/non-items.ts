import type { Problem } from '../problem';
import { cellText, filledCells, type GridRow } from './grid';
import type { Layout } from './layout';
import { looksNumeric, readAmount } from './numbers';
import { Phrases, wordsOf } from './phrases';
import { isUnitWord } from './unit-words';

const TOTALS = `total, totals, grand total, sum, totales, total general, suma, totais, total geral, soma, totaux, somme,
  summe, gesamt, insgesamt, всего, разом, всього, مجموع, إجمالي, جملة, कुल, योग, कुल योग, میزان, ٹوٹل`;
/** No product's name starts with one of these, as it may with "Total". */
const SURE_TOTALS = `subtotal, sub total, grand total, sous total, zwischensumme, gesamtsumme, итого, итог, 合计, 总计, 小计,
  合計, 總計, carried forward, brought forward`;
const COUNTED = `items, item, stock, qty, quantity, value, products, units, inventory, rows, lines, records, amount,
  general, geral, all, for, estoque, inventario, artículos, productos, produtos, itens, كلي, عام`;

const totals = new Phrases(TOTALS);
const sureTotals = new Phrases(SURE_TOTALS);
const counted = new Phrases(COUNTED);
const SAMPLE = 200;
const FULL_ROW = 3;
const HALF_A_THOUSANDTH = 0.0005;

function totalIn(text: string): 'sure' | 'maybe' | undefined {
  const words = wordsOf(text);
  if (totals.are(words) || sureTotals.areIn(words)) return 'sure';
  const [first = '', ...rest] = words;
  if (!totals.are([first])) return totals.are(words.slice(-1)) ? 'maybe' : undefined;
  return /^\S+ ?[:(]/.test(text) || rest.every((word) => /^\d+$/.test(word) || counted.are([word]))
    ? 'sure'
    : 'maybe';
}

/** Gives a function that is shown each filled row in turn, and says why it is no item, if it is none. */
export function nonItemSpotter(layout: Layout): (row: GridRow, filled: string[]) => Problem | undefined {
  const { sheet, header, columns, decimalMark } = layout;
  const text = (row: GridRow, column: number | null): string => cellText(row[column ?? -1]);
  const headerRows = sheet.rows
    .slice(Math.max(header.row - 1, 0), header.body)
    .map((row) => filledCells(row).join());
  const sample = sheet.rows
    .slice(header.body, header.body + SAMPLE)
    .filter((row) => filledCells(row).length > 1);
  const usually = (test: (row: GridRow) => boolean): boolean =>
    sample.filter(test).length * 2 > sample.length;
  const hasSkus = usually((row) => text(row, columns.sku) !== '');
  const hasFullRows = usually((row) => filledCells(row).length >= FULL_ROW);
  const sums = { section: 0, all: 0 };

  function isTotal(row: GridRow, filled: string[], quantity: number): boolean {
    const [sku, name] = [text(row, columns.sku), text(row, columns.name)];
    if (sku !== '' && name !== '') {
      return (
        text(row, columns.unit) === '' &&
        !/\d/.test(sku) &&
        looksNumeric(name.split(' ')[0] ?? '') &&
        totalIn(sku) === 'sure'
      );
    }
    const addsUp =
      quantity > 0 && [sums.section, sums.all].some((sum) => Math.abs(sum - quantity) < HALF_A_THOUSANDTH);
    const labels = name === '' ? filled.filter((cell) => !looksNumeric(cell)) : [name, filled[0] ?? ''];
    if (labels.length === 0) return addsUp && sku === '';
    const signs = labels.map(totalIn);
    if (signs.includes('sure')) return true;
    return signs.includes('maybe') && (addsUp || name === '' || (hasSkus && !hasOwnDetails(row)));
  }

  function hasOwnDetails(row: GridRow): boolean {
    return [columns.unit, columns.category, columns.barcode].some((column) => text(row, column) !== '');
  }

  /** A group's title or a footnote, alone in its row. A lone code is an item that lacks its name. */
  function isCaption(row: GridRow, [cell = '', ...others]: string[]): boolean {
    if (others.length > 0 || looksNumeric(cell)) return false;
    if (/^(?:# |[-=_*]{3,}$)/.test(cell)) return true;
    return text(row, columns.sku) === '' ? hasFullRows : /\s/.test(cell) || !/\d/.test(cell);
  }

  return (row, filled) => {
    const numbersColumns =
      filled.length >= FULL_ROW && filled.every((cell, index) => cell === String(index + 1));
    const isRule = filled.every((cell) => /^[-=_:+]{2,}$/.test(cell));
    const givesUnits =
      row === sheet.rows[header.body] &&
      filled.every((cell) => /^[([].*[)\]]$|^-$/.test(cell) || isUnitWord(cell));
    if (numbersColumns || isRule || givesUnits || headerRows.includes(filled.join()))
      return { code: 'headingRow' };
    const quantity =
      Number(readAmount(row[columns.quantity ?? -1], decimalMark).digits.replace(',', '.')) || 0;
    if (isTotal(row, filled, quantity)) {
      sums.section = 0;
      return { code: 'totalRow' };
    }
    if (isCaption(row, filled)) return { code: 'captionRow' };
    sums.section += quantity;
    sums.all += quantity;
    return undefined;
  };
}
