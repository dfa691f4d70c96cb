import { uniqueKey } from '../text';
import { FIELDS } from './fields';
import { cellText, filledCells, type GridRow } from './grid';
import { readHeading, type Heading } from './headings';
import { MAX_HEADER_ROW } from './limits';
import { looksNumeric } from './numbers';

export interface Header {
  /** The number in the file of the header's first row, or 0 where there is no header. */
  row: number;
  /** The index of the first row below it. */
  body: number;
  /** One for each column. */
  headings: Heading[];
  /** How surely these are the headings of a stock list. */
  score: number;
}

const EXACT = 2;
const LOOSE = 1;

function scoreOf(headings: readonly Heading[]): number {
  const best = new Map<string, number>();
  for (const { matches } of headings) {
    // One cell stands for one field, or a title such as "Item stock by category" would outdo the headings.
    const field =
      FIELDS.find((name) => matches[name]?.exact && !best.has(name)) ??
      FIELDS.find((name) => matches[name] && !best.has(name));
    if (field) best.set(field, matches[field]?.exact ? EXACT : LOOSE);
  }
  return [...best.values()].reduce((sum, points) => sum + points, 0);
}

function header(row: number, depth: number, texts: readonly string[]): Header {
  const headings = texts.map(readHeading);
  return { row, body: row - 1 + depth, headings, score: scoreOf(headings) };
}

/** An upper heading spans the columns after it, up to the next one. */
function joinedTexts(upper: GridRow, lower: GridRow): string[] {
  let span = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const above = cellText(upper[column]);
    const below = cellText(lower[column]);
    if (above || !below) span = below && above;
    return below && below !== above ? `${span} ${below}`.trim() : above;
  });
}

/** The header that starts at a row, taking in the next row where the two belong together. */
export function headerAt(rows: readonly GridRow[], row: number): Header {
  if (row === 0) return { row, body: 0, headings: [], score: 0 };
  const [upper = [], lower = []] = [rows[row - 1], rows[row]];
  const single = header(row, 1, upper.map(cellText));
  const below = filledCells(lower);
  if (below.length === 0 || below.some(looksNumeric)) return single;

  const alone = header(row + 1, 1, lower.map(cellText));
  const both = header(row, 2, joinedTexts(upper, lower));
  if (alone.score < EXACT || both.score === 0) return single;
  const isTitle = filledCells(upper).length < 2 && cellText(upper[0]) !== '' && cellText(lower[0]) !== '';
  const repeats = new Set(below).size < below.length;
  const leavesGaps = upper.some((cell, column) => cellText(cell) !== '' && cellText(lower[column]) === '');
  const fields = ({ headings }: Header): number =>
    FIELDS.filter((name) => headings.some(({ matches }) => matches[name])).length;
  const belongs = repeats || leavesGaps || fields(both) > fields(alone) || single.score >= alone.score;
  if (isTitle || !belongs || fields(both) < fields(single) - 1) return single;
  // Joined headings match loosely, and must not lose to their own lower row for that.
  return { ...both, score: Math.max(both.score, single.score, alone.score) };
}

/** The first row as wide as most, unless it holds numbers as the rows of items do. */
function unknownHeader(rows: readonly GridRow[]): Header {
  const widths = rows.map((row) => filledCells(row).length);
  const usual = widths.filter(Boolean).sort((a, b) => a - b);
  const index = widths.findIndex((width) => width >= (usual[usual.length >> 1] ?? 1));
  return headerAt(rows, index < 0 || filledCells(rows[index]).some(looksNumeric) ? 0 : index + 1);
}

/** `named` are headings that the user says the file has. */
export function findHeader(allRows: readonly GridRow[], named: readonly string[] = []): Header {
  const rows = allRows.slice(0, MAX_HEADER_ROW + 1);
  const wanted = named.map(uniqueKey);
  let best: Header | undefined;
  let bestScore = EXACT - 1;
  for (let row = 1; row <= Math.min(rows.length, MAX_HEADER_ROW); row++) {
    const cells = filledCells(rows[row - 1]);
    if (cells.length === 0) continue;
    const found = headerAt(rows, row);
    const keys = found.headings.map(({ text }) => uniqueKey(text));
    const hasNamed = wanted.length > 0 && wanted.every((key) => keys.includes(key));
    // One known word among numbers is an item, and alone above wider rows it is a title.
    const doubtful = cells.some(looksNumeric) || (cells.length === 1 && filledCells(rows.at(-1)).length > 1);
    const score = hasNamed ? Infinity : doubtful && found.score <= EXACT ? 0 : found.score;
    if (score > bestScore) [best, bestScore] = [found, score];
  }
  return best ?? unknownHeader(rows);
}
