import type { DecimalMark } from '../quantity';
import { cleanText, westernDigits } from '../text';
import type { Cell } from './grid';

/** A cell such as "1,200 kg", in its two parts. */
export interface Amount {
  digits: string;
  unit: string;
}

const PLAIN = /^\d*$/;
const WITH_UNIT = /^([-+\u2212(]?[\d.,'\u2019\u066b\u066c ]*\d\)?) ?(\p{L}[\p{L}\p{M}]*[23²³]?\.?)$/u;
const NUMERIC = /^[-+\u2212(]?[\d.,'\u2019\u066b\u066c ]*\d[.,)-]?$/;
/** Accounting formats show 0 as a dash. */
const NOTHING = /^(?:[-\u2013\u2014]+|nil|-0+(?:[.,]0+)?)$/i;
/** One mark before three digits: 1,500 is either fifteen hundred or one and a half. */
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LONG_FRACTION = /^-?\d+[.,]\d{9,}$|^-?\d(?:[.,]\d+)?e-\d+$/i;
const EXPONENT = /^\d(?:[.,](\d*))?e\+(\d+)$/i;
const MAX_NUMBER_LENGTH = 60;

export function splitAmount(text: string): Amount {
  if (PLAIN.test(text) || text.length > MAX_NUMBER_LENGTH) return { digits: text, unit: '' };
  // A leading apostrophe is how a spreadsheet is told that a number is text, and accounts write minus as (-).
  const clean = westernDigits(cleanText(text))
    .replace(/^'/, '')
    .replace(/^\(-\) ?/, '-');
  if (NOTHING.test(clean)) return { digits: '0', unit: '' };
  const [, digits = clean, unit = ''] = WITH_UNIT.exec(clean) ?? [];
  return { digits: digits.replace(/^\((.*)\)$|^([\d.,]+)-$/, '-$1$2'), unit };
}

export function looksNumeric(text: string): boolean {
  if (text.length > MAX_NUMBER_LENGTH) return false;
  return NUMERIC.test(westernDigits(cleanText(text)).replace(/e[-+]\d+$/i, ''));
}

export function readsTwoWays(digits: string): boolean {
  return TWO_WAYS.test(digits);
}

/** The decimal mark that a number proves by the way it is written, if it proves one. */
export function provenMark(digits: string): DecimalMark | undefined {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0 || !NUMERIC.test(digits) || TWO_WAYS.test(digits.replace(/^[-+]/, ''))) return undefined;
  const last = digits.charAt(at) as DecimalMark;
  if (digits.indexOf(last) === at) return last;
  return /^-?\d{1,3}(?:[.,]\d{2,3})+[.,]\d{3}$/.test(digits) ? otherMark(last) : undefined;
}

export function otherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

/** 0.30000000000000004 is a spreadsheet's 0.3. A true fourth decimal is kept, for the check to refuse. */
function withoutNoise(value: number): string {
  const nearest = Math.round(value * 1000) / 1000;
  const isNoise = Math.abs(value - nearest) <= 1e-9 + Math.abs(value) * 1e-14;
  return isNoise ? String(nearest + 0) : value.toFixed(12);
}

/** 1.250000e+03 has all of its digits, where a spreadsheet's 1.25E+03 may have been 1,254. */
function isWrittenInFull(digits: string): boolean {
  const [, fraction = '', exponent] = EXPONENT.exec(digits) ?? [];
  return exponent !== undefined && fraction.length >= Number(exponent);
}

/** The cell's number as `parseQuantity` reads it under the column's decimal mark, and the unit after it. */
export function readAmount(cell: Cell | undefined, mark: DecimalMark): Amount {
  if (typeof cell === 'number') return { digits: withoutNoise(cell).replace('.', mark), unit: '' };
  const { digits, unit } = splitAmount(cell?.trim() ?? '');
  if (LONG_FRACTION.test(digits) || isWrittenInFull(digits))
    return { ...readAmount(Number(digits.replace(',', '.')), mark), unit };
  return { digits: TWO_WAYS.test(digits) ? digits.replace(otherMark(mark), '') : digits, unit };
}
