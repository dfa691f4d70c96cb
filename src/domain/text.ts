import { ok, refuse, type Result } from './problem';

/** Control characters, direction overrides and half a surrogate pair: none prints, and some do not survive SQLite. */
const UNPRINTABLE =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu;

/** Arabic-Indic, Urdu, Devanagari and full-width digits. Each block's zero ends in 0, but Devanagari's in 6. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const DEVANAGARI_ZERO = 0x966;

/** Latin accents, Arabic vowel marks and tatweel, the nukta, and joiners. Indic vowel signs are letters, and stay. */
const SEARCH_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u093c\u200c\u200d]/g;

/** Most text has none of these, and needs none of the slow Unicode work: anything beyond ASCII, or a stray space. */
const UNTIDY = /[^ -~]|^ | $| {2}/;

export function westernDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code >> 8 === DEVANAGARI_ZERO >> 8 ? code - DEVANAGARI_ZERO : code & 0xf);
  });
}

/** One line of text as it is stored: composed, trimmed, with single spaces. */
export function cleanText(text: string): string {
  if (!UNTIDY.test(text)) return text;
  return text.replace(UNPRINTABLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Decides whether two codes or names are the same one. SQLite folds the case of ASCII only. */
export function uniqueKey(text: string): string {
  if (!UNTIDY.test(text)) return text.toLowerCase();
  return cleanText(text).normalize('NFKC').toUpperCase().toLowerCase().replace(/ς/g, 'σ').normalize('NFC');
}

/** Looser than `uniqueKey`: it also forgets accents, the script of digits, and the forms of yeh and kaf. */
export function searchKey(text: string): string {
  if (!UNTIDY.test(text)) return text.toLowerCase();
  return westernDigits(uniqueKey(text))
    .normalize('NFD')
    .replace(SEARCH_MARKS, '')
    .replace(/[\u0649\u06cc\u06d2]/g, '\u064a')
    .replace(/\u06a9/g, '\u0643');
}

/** The key of several fields. The tab between them sorts first, and no typed word can match across it. */
export function joinedSearchKey(...fields: string[]): string {
  return fields.map(searchKey).join('\t');
}

const MAX_SEARCH_WORDS = 32;

/** An apostrophe parts words too, since an iPhone types a curly one and a spreadsheet holds a straight one. */
export function searchWords(text: string): string[] {
  return [
    ...new Set(
      searchKey(text)
        .split(/ |\b['’](?=[a-z])/)
        .filter(Boolean),
    ),
  ].slice(0, MAX_SEARCH_WORDS);
}

interface TextRule {
  max: number;
  required?: boolean;
  /** Keeps line breaks, up to this many lines. */
  lines?: number;
}

export function checkText(typed: string, { max, required = false, lines }: TextRule): Result<string> {
  const rows = (lines ? typed.split(/\r\n?|\n/) : [typed]).map(cleanText).filter(Boolean);
  const text = rows.join('\n');
  if (required && text === '') return refuse({ code: 'required' });
  if (text.length > max && [...text].length > max) return refuse({ code: 'tooLong', max });
  if (lines && rows.length > lines) return refuse({ code: 'tooManyTextLines', max: lines });
  return ok(text);
}

export function checkWholeNumber(typed: string, min: number, max: number): Result<number> {
  const digits = westernDigits(cleanText(typed));
  if (digits === '') return refuse({ code: 'required' });
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max
    ? ok(value)
    : refuse({ code: 'notInRange', min, max });
}
