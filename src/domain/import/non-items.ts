import { looksLikeCode } from '../items/item-edit';
import type { Entry } from './entries';
import { cellIn, cellText, filledCells, isFilled, type Line } from './grid';
import { isSummary } from './groups';
import type { List } from './layout';
import { figureOf, isAmount } from './numbers';
import { Phrases, wordsOf } from './phrases';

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

type Reason = 'aboveHeader' | 'headingRow' | 'totalRow' | 'groupRow' | 'captionRow';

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
export function nonItemSpotter(list: List): (entry: Entry, next?: Line) => Reason | undefined {
  const { columns, decimalMark } = list;
  const sample = list.lines.slice(0, SAMPLE).filter(({ cells }) => filledCells(cells).length > 1);
  const usually = (test: (line: Line) => boolean): boolean => sample.filter(test).length * 2 > sample.length;
  const hasSkus = usually((line) => isFilled(cellIn(line, columns.sku)));
  const hasFullRows = !isSummary(list) && usually(({ cells }) => filledCells(cells).length >= FULL_ROW);
  const hasUnits = usually((line) => isFilled(cellIn(line, columns.unit)));
  const isNumbered = columns.sku?.index !== 0 && (list.fileColumns[0]?.numbers ?? 0) > 0.5;
  const sums = { section: 0, all: 0 };
  // A list with titles has several rows of one cell. If it has only one, just under the header, that is more likely an
  // item.
  const loneRows = list.lines.filter((line) => !line.aboveHeader && filledCells(line.cells).length === 1);
  let lastItemRow = loneRows.length > 1 || hasSkus ? 0 : list.header.lastRow;

  function isTotal({ line, cells }: Entry, filled: string[], quantity: number): boolean {
    const [sku, name] = [cellText(cells.sku), cellText(cells.name)];
    if (sku !== '' && name !== '' && sku !== name)
      return !/\d/.test(sku) && !isFilled(cells.unit) && /^\d+\b/.test(name) && totalIn(sku) === 'sure';
    const addsUp = quantity > 0 && [sums.section, sums.all].some((sum) => Math.abs(sum - quantity) < 1);
    const labels = name === '' ? filled.filter((cell) => !isAmount(cell)) : [name, filled[0] ?? ''];
    if (labels.length === 0) return addsUp && sku === '';
    const signs = labels.map(totalIn);
    const isBare =
      (hasSkus || hasUnits || (isNumbered && !isFilled(line.cells[0]))) &&
      ![cells.unit, cells.category, cells.barcode].some(isFilled);
    return signs.includes('sure') || (signs.includes('maybe') && (addsUp || name === '' || isBare));
  }

  /** Text alone in its row is a group's title, a note, or an item of which only the name or code is known. */
  function whyAlone({ line, cells }: Entry, text: string, next?: Line): Reason | undefined {
    const nextName = next?.row === line.row + 1 ? cellText(cellIn(next, columns.name)) : '';
    const shouts = text === text.toUpperCase() && !/\d/.test(text) && nextName !== nextName.toUpperCase();
    const standsOut = lastItemRow !== line.row - 1 || shouts || line.sheet.looks?.[line.row - 1]?.bold;
    const isItem = isFilled(cells.name)
      ? !text.startsWith('# ') && !(hasFullRows && (hasSkus || standsOut))
      : isFilled(cells.sku) && looksLikeCode(text) && !text.includes('..');
    return isItem ? undefined : standsOut && nextName ? 'groupRow' : 'captionRow';
  }

  function why(entry: Entry, quantity: number, next?: Line): Reason | undefined {
    const { line, cells } = entry;
    const filled = filledCells(line.cells);
    const isFull = filled.length >= FULL_ROW;
    if (line.aboveHeader) {
      const fits = isFull && isFilled(cells.name) && (!hasSkus || looksLikeCode(cellText(cells.sku)));
      if (!fits || !isAmount(cellText(cells.quantity)) || filled.join().includes(':')) return 'aboveHeader';
    }
    if (filled.every((text, at) => (isFull && text === String(at + 1)) || /^[-=_:+*]+$/.test(text)))
      return 'headingRow';
    if (isTotal(entry, filled, quantity)) return 'totalRow';
    const [first = ''] = filled;
    // Where items are numbered 1, 2, 3, their groups are lettered, and words such as "Checked by" begin a note.
    const isLabelled = isNumbered && filled.length === 2 && filled[1] === cellText(cells.name);
    if (isLabelled && /^(?:[A-Z]|[IVX]+)[.)]?$/.test(first)) return 'groupRow';
    if (isLabelled && /^\p{L}\D*$/u.test(first) && !isFilled(cells.quantity) && !isFilled(cells.sku))
      return 'captionRow';
    if (filled.length === 1 && !isAmount(first)) return whyAlone(entry, first, next);
    return [cells.sku, cells.name, cells.quantity].some(isFilled) ? undefined : 'captionRow';
  }

  return (entry, next) => {
    const quantity = figureOf(entry.cells.quantity, decimalMark);
    const reason = why(entry, quantity, next);
    if (reason === 'totalRow' || reason === 'groupRow') sums.section = 0;
    if (reason) return reason;
    sums.section += quantity;
    sums.all += quantity;
    lastItemRow = entry.line.row;
    return undefined;
  };
}
