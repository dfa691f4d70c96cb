import { checkDay, dayOf, type Day } from '../../day';
import { ok, refuse, type Result } from '../../problem';
import { westernDigits } from '../../text';
import type { FileColumn } from '../columns';
import { cellIn, cellText, type Line } from '../grid';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ALL_FIGURES = /^(\d\d?)[-/. ](\d\d?)[-/. ]\d{2}/;

/** Whether a column writes the day or the month first. One date with a figure above 12 settles it. */
export function judgeDateOrder(lines: readonly Line[], column?: FileColumn): Result<DateOrder> {
  let doubt: { row: number; value: string } | undefined;
  for (const line of column ? lines : []) {
    const value = cellText(cellIn(line, column));
    const [, first = 0, second = 0] = ALL_FIGURES.exec(westernDigits(value))?.map(Number) ?? [];
    if (Math.max(first, second) > MONTHS.length) return ok(first > second ? 'dmy' : 'mdy');
    if (first !== second) doubt ??= { row: line.row, value };
  }
  return doubt ? refuse({ code: 'whichDateOrder', ...doubt, field: 'dateOrder' }) : ok('dmy');
}

/** Reads a date in figures or with an English month. A month alone, as on medicines, means its last day. */
export function readExpiry(text: string, order: DateOrder): Day | undefined {
  const date = westernDigits(text)
    .replace(/[T ]\d\d?:\d\d.*/, '')
    .toLowerCase();
  const words = date.match(/\d+|[a-z]+/g) ?? [];
  const figures = words.map((word) => Number(word) || MONTHS.indexOf(word.slice(0, 3)) + 1);
  const isYearFirst = /^\d{4}/.test(date);
  if (isYearFirst) figures.reverse();
  const written = figures.pop() ?? 0;
  const year = written < 100 ? 2000 + written : written;
  if (isYearFirst || (order === 'dmy' ? /^\d/ : /^\d+\W*[a-z]/).test(date)) figures.reverse();
  const [month = 0, day] = figures;
  if (figures.length > 2 || written === 0 || month < 1 || month > MONTHS.length) return undefined;
  const pad = (figure: number): string => String(figure).padStart(2, '0');
  const checked = checkDay(`${year}-${pad(month)}-${pad(day ?? 1)}`);
  if (!checked.ok) return undefined;
  return day === undefined ? dayOf(new Date(year, month, 0)) : checked.value;
}
