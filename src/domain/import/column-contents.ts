import { cellText, type GridRow } from './grid';
import { looksNumeric, splitAmount } from './numbers';
import { isUnitWord } from './unit-words';

/** What the first filled cells of a column are like. Shares run from 0 to 1. */
export interface Contents {
  values: string[];
  numbers: number;
  /** Single words with a digit in them. */
  codes: number;
  distinct: number;
  /** 1, 2, 3 and so on. */
  countsRows: boolean;
  /** Nothing but 0 and 1. */
  flags: boolean;
}

const SAMPLE = 200;
const MOST = 0.8;

function isAmount(text: string): boolean {
  const { digits, unit } = splitAmount(text);
  return looksNumeric(digits) && (unit === '' || isUnitWord(unit));
}

export function contentsOf(rows: readonly GridRow[], from: number, column: number): Contents {
  const values: string[] = [];
  for (let index = from; index < rows.length && values.length < SAMPLE; index++) {
    const text = cellText(rows[index]?.[column]);
    if (text !== '') values.push(text);
  }
  const share = (test: (text: string, index: number) => boolean): number =>
    values.filter(test).length / (values.length || 1);
  const follows = (text: string, index: number): boolean =>
    Number(text) === 1 || Number(text) === Number(values[index - 1]) + 1;
  const distinct = new Set(values).size;
  return {
    values,
    numbers: share(isAmount),
    codes: share((text) => /\d/.test(text) && !/\s/.test(text)),
    distinct: distinct / (values.length || 1),
    countsRows:
      distinct > 1 && values.slice(0, 3).some((text) => Number(text) === 1) && share(follows) >= MOST,
    flags: values.length > 0 && values.every((text) => text === '0' || text === '1'),
  };
}
