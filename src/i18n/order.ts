const RIGHT_TO_LEFT = /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const DIGITS = '\\d\u0660-\u0669\u06f0-\u06f9';
const PHONE = `[+0][${DIGITS}]+(?:[ -][${DIGITS}]{2,})+`;
const SIGNED = `[-+\u2212][${DIGITS}]+(?:[.,\u066b\u066c][${DIGITS}]+)*`;
const CODE = `[${DIGITS}][${DIGITS}A-Za-z.]*(?:[-/][${DIGITS}A-Za-z]+(?:\\.[${DIGITS}]+)*)+`;
const LATIN_DATE = '\\d{1,2} [A-Za-z]+\\.? \\d{4}(?:, \\d+:\\d+(?:\\s[AaPp][Mm])?)?';
const TURNS_ROUND = new RegExp(`(^|[\\s(:«\u060c])(${LATIN_DATE}|${PHONE}|${SIGNED}|${CODE})`, 'g');

export function hasRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/** After a right-to-left word, 2027-00001 shows as 00001-2027 and −40 as 40−, unless each is set apart. */
export function keepFigures(text: string): string {
  return hasRightToLeft(text) ? text.replace(TURNS_ROUND, '$1\u2066$2\u2069') : text;
}

const AMOUNT = /\{\{(?:\w+, quantity|typed)\}\} \{\{unit\}\}/g;

/**
 * Sets each amount in a right-to-left catalogue's sentences apart. After a right-to-left word, 75 pcs would otherwise
 * show as pcs 75, unlike the same amount standing alone.
 */
export function keepAmounts(catalogue: object): object {
  return JSON.parse(JSON.stringify(catalogue), (_, text: unknown) =>
    typeof text === 'string' && text.replace(AMOUNT, '') !== ''
      ? text.replace(AMOUNT, '\u2068$&\u2069')
      : text,
  ) as object;
}

/** Joins the parts that are not empty, so that none trades words with its neighbour where their directions differ. */
export function inTurn(parts: readonly string[], separator = ' · '): string {
  const present = parts.filter(Boolean);
  const plain = present.join(separator);
  if (present.length < 2 || !hasRightToLeft(plain)) return plain;
  // Isolated parts do not set the direction of the whole text. So if the first word runs right to left, a direction
  // mark is put before it.
  const mark = hasRightToLeft(plain.split(/[A-Za-z]/, 1)[0]!) ? '\u200f' : '';
  return mark + present.map((part) => `\u2068${part}\u2069`).join(separator);
}

/** A number plate shows each Arabic letter alone. Side by side they would join into a word. */
export function plateLetters(plate: string): string {
  return plate
    .replace(/[\u0621-\u063f\u0641-\u064a\u0671-\u06d3]\u0640?/g, ' $& ')
    .replace(/ +/g, ' ')
    .trim();
}
