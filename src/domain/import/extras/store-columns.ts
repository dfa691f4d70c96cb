import { ONE, type DecimalMark } from '../../quantity';
import { cleanText, uniqueKey } from '../../text';
import type { ColumnProposal, FileColumn } from '../columns';
import { cellIn, cellText, isFilled, type Cell, type Line } from '../grid';
import { DATES, MINIMUM, MOVED, STORE } from '../heading-words';
import type { List } from '../layout';
import { figureOf, readAmount, unitIn } from '../numbers';
import { Phrases, remembered, wordsOf } from '../phrases';
import { isUnitWord, unitKey } from '../unit-words';

// Some lists have a column of quantities for each store.

const STOCK_WORDS =
  /\b(?:(?:closing|current) )?(?:qty|quantity|stock|balance|existencias?)\b\.?(?: (?:in|at|en)\b)?|[():]/gi;
const TOTAL = /total|कुल|مجموع|إجمالي|итого|всего|gesamt|合计/i;
const storeWords = new Phrases(`${STORE}, yard, depot, shop`);
const notStock = new Phrases(`${MOVED}, ${MINIMUM}, ${DATES}, in, max, id, code`);

export const namesStore = (text: string): boolean => storeWords.areIn(wordsOf(text));

/** "Stock in Yard" is the store Yard. */
export const storeNameOf = remembered(
  (name): string => cleanText(name.replace(STOCK_WORDS, ' ')).replace(/^[-/] ?| ?[-/]$/g, '') || name,
);

export const withoutTotals = (columns: readonly FileColumn[]): FileColumn[] =>
  columns.filter(({ name }) => !TOTAL.test(name));

/** The columns that are headed as stores, provided that no other column could hold more of the stock. */
export function findStoreColumns(
  all: readonly FileColumn[],
  { columns, unread }: ColumnProposal,
  known: readonly string[],
): FileColumn[] {
  const figures = withoutTotals(all).filter(
    (column) =>
      column.numbers >= 0.5 && !column.heading.money && [columns.quantity, ...unread].includes(column),
  );
  const stores = figures.filter(
    (column) =>
      known.map(uniqueKey).includes(uniqueKey(storeNameOf(column.name))) ||
      (namesStore(column.name) && !notStock.areIn(wordsOf(column.name)) && !column.heading.opening),
  );
  const rest = figures.filter((column) => !stores.includes(column));
  const isAll = rest.every(
    ({ heading, countsRows }) => !heading.matches.quantity && (heading.other || countsRows),
  );
  return stores.length > 1 && isAll ? stores : [];
}

/** The row's quantity over all its stores. Cells that cannot be added give a text that is refused as no number. */
function addedUp(cells: readonly Cell[], mark: DecimalMark): Cell {
  const filled = cells.filter(isFilled);
  if (filled.length < 2) return filled[0] ?? '';
  const units = filled.map(unitIn).filter(Boolean);
  const fit = new Set(units.map(unitKey)).size < 2 && units.every(isUnitWord);
  if (!fit || filled.some((cell) => !readAmount(cell, mark).ok)) return filled.map(cellText).join(' + ');
  const value = filled.reduce<number>((sum, cell) => sum + figureOf(cell, mark), 0) / ONE;
  return units[0] ? { value, unit: units[0] } : value;
}

/** The quantity of a row that has no one cell for it. */
export function impliedQuantity({ columns, stores, decimalMark }: List, line: Line): Cell | undefined {
  const cells = stores.map((column) => cellIn(line, column));
  if (cells.length > 0) return addedUp(cells, decimalMark);
  // A register of serial numbers needs no quantities.
  return !columns.quantity && isFilled(cellIn(line, columns.serial)) ? 1 : undefined;
}

/** The columns that tell apart the parts of one item's stock. */
export function partColumns({ fileColumns, columns, stores }: List): FileColumn[] {
  const read = [columns.batch, columns.serial, columns.store];
  return fileColumns.filter((one) => (one.heading.part || read.includes(one)) && !stores.includes(one));
}
