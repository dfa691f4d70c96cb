import { ok, type Result } from '../problem';
import { ONE, parseQuantity, type DecimalMark } from '../quantity';
import { cleanText, westernDigits } from '../text';
import type { Cell } from './grid';
import { isUnitWord } from './unit-words';

const PLAIN = /^\d*$/;
const WITH_UNIT =
  /^([-+\u2212(]?[\d.,'\u2019\u066b\u066c ]*\d\)?) ?((?:[Ss][Qq]\.? ?)?\p{L}[\p{L}\p{M}]*[23²³]?\.?)$/u;
const NUMERIC = /^[-+\u2212(]?[\d.,'\u2019\u066b\u066c ]*\d[.,)-]?$/;
/** Accounting formats show 0 as a dash. */
const NOTHING = /^(?:[-\u2013\u2014]+|nil|not stocked|out of stock|-0+(?:[.,]0+)?)$/i;
/** One mark before three digits: 1,500 is either fifteen hundred or one and a half. */
export const TWO_WAYS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const FOURTH_DECIMAL = /^(.*[.,\u066b]\d{3})(\d+)$/;
const TINY = /^-?\d(?:[.,]\d+)?e-\d+$/i;
const EXPONENT = /^-?\d(?:[.,](\d*))?e\+(\d+)$/i;
const MAX_NUMBER_LENGTH = 60;

/** A text such as "1,200 kg", in its two parts. */
export function splitAmount(text: string): { digits: string; unit: string } {
  if (PLAIN.test(text) || text.length > MAX_NUMBER_LENGTH) return { digits: text, unit: '' };
  // A leading apostrophe is how a spreadsheet is told that a number is text, and accounts write minus as (-).
  const clean = westernDigits(cleanText(text))
    .replace(/^'/, '')
    .replace(/^(?:\(-\)|[-\u2212]) ?/, '-');
  if (NOTHING.test(clean)) return { digits: '0', unit: '' };
  const [, digits = clean, unit = ''] = WITH_UNIT.exec(clean) ?? [];
  return { digits: digits.replace(/^\((.*)\)$|^([\d.,]+)-$/, '-$1$2'), unit };
}

/** A number, with or without a unit. "40W" is a name or a code. */
export function isAmount(text: string): boolean {
  const { digits, unit } = splitAmount(text);
  if (text.length > MAX_NUMBER_LENGTH || !NUMERIC.test(digits.replace(/e[-+]\d+$/i, ''))) return false;
  return unit === '' || text.includes(' ') || isUnitWord(unit);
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

/** 1.250000e+03 has all of its digits, where a spreadsheet's 1.25E+03 may have been 1,254. */
function isWrittenInFull(digits: string): boolean {
  const [, fraction = '', exponent] = EXPONENT.exec(digits) ?? [];
  return exponent !== undefined && fraction.length >= Number(exponent);
}

export const unitIn = (cell: Cell): string =>
  typeof cell === 'number' ? '' : (typeof cell === 'string' ? splitAmount(cell.trim()) : cell).unit;

/** A filled cell in thousandths. It may be negative or finer than stock is kept, since only an item's sum is judged. */
export function readAmount(cell: Cell, mark: DecimalMark): Result<number> {
  if (typeof cell !== 'string') return ok((typeof cell === 'number' ? cell : cell.value) * ONE);
  const { digits } = splitAmount(cell.trim());
  if (PLAIN.test(digits) || TINY.test(digits) || isWrittenInFull(digits))
    return ok(Number(digits.replace(',', '.')) * ONE);
  const size = (TWO_WAYS.test(digits) ? digits.replace(otherMark(mark), '') : digits).replace(/^-/, '');
  const [, kept, finer = ''] = FOURTH_DECIMAL.exec(size) ?? [];
  const parsed = parseQuantity(kept ? `${kept}0` : size, { code: '', wholeOnly: false }, mark);
  return parsed.ok ? ok((parsed.value + Number(`0.${finer}`)) * (digits.startsWith('-') ? -1 : 1)) : parsed;
}

/** For seeing what adds up to what: a cell that cannot be read counts as nothing. */
export function figureOf(cell: Cell | undefined, mark: DecimalMark): number {
  const amount = readAmount(cell ?? '', mark);
  return amount.ok ? amount.value : 0;
}
