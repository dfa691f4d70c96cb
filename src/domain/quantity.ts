import { ok, refuse, type Result } from './problem';
import { cleanText, westernDigits } from './text';

/** An amount of stock in integer thousandths of its unit. */
export type Quantity = number;
export type DecimalMark = '.' | ',';

export interface Unit {
  code: string;
  wholeOnly: boolean;
}

export const ONE: Quantity = 1000;
export const MAX_QUANTITY: Quantity = 9_999_999 * ONE;

const DECIMALS = 3;
const ARABIC_DECIMAL_MARK = '\u066b';
/** Digits in threes (1,234,567) or in lakhs (12,34,567), with one mark throughout. */
const GROUPED = /^(?:[1-9]\d{0,2}([ .,])\d{3}(?:\1\d{3})*|[1-9]\d?([ .,])(?:\d{2}\2)+\d{3})$/;

export function isWhole(quantity: Quantity): boolean {
  return quantity % ONE === 0;
}

/** The quantity as plain digits without grouping, which `parseQuantity` reads back unchanged. */
export function quantityText(quantity: Quantity, mark: DecimalMark = '.'): string {
  const digits = String(Math.abs(quantity)).padStart(DECIMALS + 1, '0');
  const fraction = digits.slice(-DECIMALS).replace(/0+$/, '');
  return `${quantity < 0 ? '-' : ''}${digits.slice(0, -DECIMALS)}${fraction && mark + fraction}`;
}

function fromParts(whole: string, fraction: string, unit: Unit): Result<Quantity> {
  const readable = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (!readable || whole + fraction === '') return refuse({ code: 'notANumber' });
  if (/[1-9]/.test(fraction.slice(DECIMALS))) return refuse({ code: 'tooManyDecimals' });
  const quantity = Number(whole.replace(/\D/g, '') + fraction.slice(0, DECIMALS).padEnd(DECIMALS, '0'));
  if (quantity > MAX_QUANTITY) return refuse({ code: 'tooLarge', max: MAX_QUANTITY });
  if (unit.wholeOnly && !isWhole(quantity)) return refuse({ code: 'notWhole', unit: unit.code });
  return ok(quantity);
}

function parseUnsigned(text: string, unit: Unit, mark: DecimalMark): Result<Quantity> {
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','), text.lastIndexOf(ARABIC_DECIMAL_MARK));
  if (at < 0) return fromParts(text, '', unit);

  const last = text.charAt(at);
  const before = text.slice(0, at);
  const after = text.slice(at + 1);
  if (before.includes(last)) return fromParts(text, '', unit);
  if (last === mark || !GROUPED.test(text)) return fromParts(before, after, unit);

  // The only case left is a mark that is not the locale's decimal mark, before exactly three digits, such as 1,500 in
  // English.
  if (unit.wholeOnly) return fromParts(text, '', unit);
  const asWhole = before + after;
  return refuse({ code: 'ambiguousNumber', asWhole, asFraction: quantityText(Number(asWhole), mark) });
}

/** Reads a typed quantity of zero or more. `mark` is the decimal mark of the typist's locale. */
export function parseQuantity(typed: string, unit: Unit, mark: DecimalMark): Result<Quantity> {
  const text = westernDigits(cleanText(typed))
    .replace(/['\u2019\u066c]/g, ' ')
    .replace(/\u060c/g, ',');
  if (text === '') return refuse({ code: 'required' });
  if (/^[-\u2212] ?[\d.,]/.test(text)) return refuse({ code: 'negative' });
  return parseUnsigned(text.replace(/^\+/, ''), unit, mark);
}

export function parsePositiveQuantity(typed: string, unit: Unit, mark: DecimalMark): Result<Quantity> {
  const parsed = parseQuantity(typed, unit, mark);
  return parsed.ok && parsed.value === 0 ? refuse({ code: 'notAboveZero' }) : parsed;
}

/** For fields where nothing typed means none. */
export function parseOptionalQuantity(typed: string, unit: Unit, mark: DecimalMark): Result<Quantity> {
  return cleanText(typed) === '' ? ok(0) : parseQuantity(typed, unit, mark);
}
