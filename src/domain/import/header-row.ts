import { looksLikeCode } from '../items/item-edit';
import { cleanText, uniqueKey } from '../text';
import { FIELDS } from './fields';
import { cellText, filledCells, isFilled, type GridRow } from './grid';
import { headsItems, isUnderstood, readHeading } from './headings';
import { MAX_HEADER_ROW } from './limits';
import { isAmount } from './numbers';
import { isUnitWord } from './unit-words';

export interface Header {
  /** The numbers in the file of its first and last rows, or 0 where there is no header. */
  row: number;
  lastRow: number;
  /** One for each column. */
  headings: string[];
  /** How surely these are the headings of a stock list. */
  score: number;
}

const EXACT = 2;
const LOOSE = 1;
const MOST_ROWS = 6;

/** "Pcs" can head a column, but is far more often an item's unit. */
const isPlainUnit = (text: string): boolean => isUnitWord(text) && !readHeading(text).matches.unit;
const isHeading = (text: string): boolean => isUnderstood(readHeading(text)) && !isPlainUnit(text);
const repeats = (texts: readonly string[]): boolean => new Set(texts).size < texts.length;

function scoreOf(texts: readonly string[]): number {
  const best = new Map<string, number>();
  for (const { matches } of [...new Set(texts)].map(readHeading)) {
    // One cell stands for one field, or a title such as "Item stock by category" would outdo the headings.
    const free = FIELDS.filter((name) => matches[name] && !best.has(name));
    const field = free.find((name) => matches[name]?.exact) ?? free[0];
    if (field) best.set(field, matches[field]?.exact ? EXACT : LOOSE);
  }
  return [...best.values()].reduce((sum, points) => sum + points, 0);
}

/** Whether a row is more of the header that starts with `top`. A row that names an item never is. */
function continues(top: GridRow, row: GridRow): boolean {
  const [above, texts] = [filledCells(top), filledCells(row)];
  if (texts.length === 0 || texts.some(isAmount) || above[0]?.endsWith(':')) return false;
  const names = top.flatMap((cell, column) => (headsItems(cellText(cell)) ? cellText(row[column]) : []));
  if (names.length > 0 && !names.some(Boolean)) return !isFilled(row[0]);
  // A line of units, such as "(kg)" under "Stock".
  if (texts.every((text) => /^[([].*[)\]]$|^-$/.test(text))) return names.length > 0;
  const isTitle = new Set(above).size < 2 && isFilled(top[0]);
  const isItem = isFilled(top[0]) && above.some((text) => isAmount(text) || looksLikeCode(text));
  if (isTitle || isItem || !names.every((text) => text === '' || headsItems(text))) return false;
  const leavesGaps = top.some((cell, column) => isFilled(cell) && !isFilled(row[column]));
  const belongs = repeats(texts) || (names.length > 0 && (leavesGaps || above.length >= texts.length));
  return belongs && texts.length > 1 && texts.filter(isHeading).length * 2 > texts.length;
}

/** An upper heading spans the columns after it, up to the next one. The lowest two say what a column is. */
function joined(rows: readonly GridRow[]): string[] {
  let stack: string[] = [];
  return Array.from({ length: Math.max(...rows.map((row) => row.length)) }, (_, column) => {
    const own = rows.map((row) => cleanText(cellText(row[column])));
    const first = own.findIndex(Boolean);
    stack =
      first > 0 && stack.slice(first).some(Boolean) ? [...stack.slice(0, first), ...own.slice(first)] : own;
    return [...new Set(stack)].filter(Boolean).slice(-2).join(' ');
  });
}

/** The header that starts at a row, with the rows under it that belong to it. */
export function headerAt(rows: readonly GridRow[], row: number): Header {
  const top = rows[row - 1];
  if (!top) return { row, lastRow: row, headings: [], score: 0 };
  let lastRow = row;
  while (lastRow - row + 1 < MOST_ROWS && continues(top, rows[lastRow] ?? [])) lastRow += 1;
  const block = rows.slice(row - 1, lastRow);
  const headings = joined(block);
  const doubt = repeats(headings.filter(Boolean)) ? LOOSE / 2 : 0;
  return { row, lastRow, headings, score: scoreOf(block.flatMap(filledCells)) - doubt };
}

/** The likeliest header. `named` are headings that the user says the file has. */
export function findHeader(allRows: readonly GridRow[], named: readonly string[] = []): Header {
  const rows = allRows.slice(0, MAX_HEADER_ROW).map(filledCells);
  const widths = rows.flatMap(({ length }) => length || []).sort((a, b) => a - b);
  const usual = widths[widths.length >> 1] ?? 1;
  let best: Header | undefined;
  for (const [index, texts] of rows.entries()) {
    if (texts.length === 0) continue;
    const found = headerAt(allRows, index + 1);
    const keys = found.headings.filter(Boolean).map(uniqueKey);
    if (named.length > 0 && named.every((name) => keys.includes(uniqueKey(name)))) return found;
    // A few known words among numbers are an item, and one alone above wider rows is a title.
    const isItem = texts.some((text) => isAmount(text) || isPlainUnit(text));
    const score = found.score - (isItem || (keys.length === 1 && usual > 1) ? EXACT : 0);
    if (score > (best?.score ?? LOOSE)) best = { ...found, score };
  }
  // Failing known words, it is the first row as wide as most, unless that holds numbers as the rows of items do.
  const first = rows.findIndex(({ length }) => length >= usual);
  return best ?? headerAt(allRows, rows[first]?.some(isAmount) ? 0 : first + 1);
}

/** Whether a row starts another section, or repeats the headings on a new page. */
export function isAnotherHeader(row: GridRow, main: readonly string[]): boolean {
  if (row.some((cell) => typeof cell !== 'string' || /^\d+$/.test(cell)) && cellText(row[0]) !== main[0])
    return false;
  const texts = filledCells(row);
  if (texts.length === main.length && texts.every((text, at) => text === main[at])) return true;
  if (!texts.some((text) => !/\d/.test(text) && headsItems(text)) || texts.some(isAmount)) return false;
  const known = texts.filter(isHeading);
  const sharesOne = known.some((text) => main.map(uniqueKey).includes(uniqueKey(text)) && !isUnitWord(text));
  return scoreOf(known) > EXACT && !texts[0]?.endsWith(':') && (sharesOne || known.length === texts.length);
}
