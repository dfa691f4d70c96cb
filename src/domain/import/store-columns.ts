import { ONE, type DecimalMark } from '../quantity';
import { cleanText, uniqueKey } from '../text';
import type { ColumnProposal, FileColumn } from './columns';
import { cellText, isFilled, type Cell } from './grid';
import { figureOf, readAmount, unitIn } from './numbers';
import { isUnitWord, unitKey } from './unit-words';

// Some lists have a column of quantities for each store.

const STOCK_WORDS =
  /\b(?:(?:closing|current) )?(?:qty|quantity|stock|balance|existencias?)\b\.?(?: (?:in|at|en)\b)?|[():]/gi;
const TOTAL = /total|कुल|مجموع|إجمالي|итого|всего|gesamt|合计/i;

/** "Stock in Yard" is the store Yard. */
export const storeNameOf = ({ name }: FileColumn): string =>
  cleanText(name.replace(STOCK_WORDS, ' ')).replace(/^[-/] ?| ?[-/]$/g, '') || name;

export const withoutTotals = (columns: readonly FileColumn[]): FileColumn[] =>
  columns.filter(({ name }) => !TOTAL.test(name));

/** The columns that are headed as stores, provided that no other column could hold more of the stock. */
export function findStoreColumns(
  all: readonly FileColumn[],
  { columns }: ColumnProposal,
  known: readonly string[],
): FileColumn[] {
  const figures = withoutTotals(all).filter(
    ({ index, heading, numbers }) =>
      numbers >= 0.5 &&
      !heading.money &&
      (index === columns.quantity || !Object.values(columns).includes(index)),
  );
  const stores = figures.filter(
    (column) =>
      known.map(uniqueKey).includes(uniqueKey(storeNameOf(column))) ||
      (column.heading.store && !column.heading.notStock && !column.heading.opening),
  );
  const rest = figures.filter((column) => !stores.includes(column));
  const isAll = rest.every(
    ({ heading, countsRows }) => !heading.matches.quantity && (heading.other || countsRows),
  );
  return stores.length > 1 && isAll ? stores : [];
}

/** The row's quantity over all its stores. Cells that cannot be added give a text that is refused as no number. */
export function addedUp(cells: readonly Cell[], mark: DecimalMark): Cell {
  const filled = cells.filter(isFilled);
  if (filled.length < 2) return filled[0] ?? '';
  const units = filled.map(unitIn).filter(Boolean);
  const fit = new Set(units.map(unitKey)).size < 2 && units.every(isUnitWord);
  if (!fit || filled.some((cell) => !readAmount(cell, mark).ok)) return filled.map(cellText).join(' + ');
  const value = filled.reduce<number>((sum, cell) => sum + figureOf(cell, mark), 0) / ONE;
  return units[0] ? { value, unit: units[0] } : value;
}
