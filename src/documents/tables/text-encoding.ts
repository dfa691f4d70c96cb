import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** The encodings that can be chosen, each with the script it is for. */
export const ENCODINGS = {
  'utf-8': 'unicode',
  'windows-1252': 'western',
  macintosh: 'western',
  'windows-1250': 'central',
  'windows-1251': 'cyrillic',
  ibm866: 'cyrillic',
  'windows-1254': 'turkish',
  'windows-1256': 'arabic',
  gb18030: 'chinese',
  big5: 'chinese',
  shift_jis: 'japanese',
} as const;

const SAMPLE_BYTES = 32_768;
const GLIMPSE_BYTES = 24;
const CELL_ENDS = new Set([...',;\t\r\n'].map((mark) => mark.charCodeAt(0)));
const SPACE = 0x20;
const WORD_ENDS = new Set([...CELL_ENDS, SPACE]);

/** chardet's score for an encoding that the bytes only fail to rule out. */
const MERELY_POSSIBLE = 10;
/** A few words score this well by chance, and a long text does not. */
const CONVINCING = { short: 50, long: 20 };
const LONG_TEXT = 200;

const LATIN = /^(?:windows-125[02478]|iso-8859-2)$/;
const BEYOND_ASCII = /[^\0-\x7f]/g;
/** In Latin text such letters stand alone, or as a pair in a word. Other scripts read as Latin make runs of them. */
const ACCENTS = /(?<=[a-z])[^\0-\x7f]{2}(?![^\0-\x7f])|(?<![^\0-\x7f])[^\0-\x7f](?![^\0-\x7f])/g;
/** What Turkish, Central European and Macintosh letters turn into, and a Western list seldom holds. */
const NOT_WESTERN = /[ðýþŠšŽžŸ‡ˆ‰ƒ¹]|[a-z][³¿][a-z]/i;
const UNREADABLE = /[\u0080-\u009f\ue000-\uf8ff\ufffd]/;

/** The cells or words that go beyond ASCII. Among many English ones, a few Russian names would be read as accents. */
function beyondAscii(bytes: Uint8Array, ends: Set<number>, enough: number): Uint8Array {
  const sample: number[] = [];
  let [start, telling] = [0, false];
  for (let at = 0; at <= bytes.length && sample.length < enough; at++) {
    const byte = bytes[at];
    if (byte === undefined || ends.has(byte)) {
      if (telling) sample.push(...bytes.subarray(start, Math.min(at, start + SAMPLE_BYTES)), SPACE);
      [start, telling] = [at + 1, false];
    } else telling ||= byte > 0x7f;
  }
  return Uint8Array.from(sample);
}

/** The likeliest encoding, and whether it is likely enough to go unasked. */
export function detectEncoding(bytes: Uint8Array): { encoding: string; sure: boolean } {
  const sample = beyondAscii(bytes, CELL_ENDS, SAMPLE_BYTES);
  if (sample.length === 0) return { encoding: 'utf-8', sure: true };
  const likeliest = analyse(sample).find(({ confidence }) => confidence > MERELY_POSSIBLE);
  const encoding = normalizeEncoding(likeliest?.name ?? '') ?? 'windows-1252';

  const text = legacyHookDecode(sample, encoding);
  if (encoding === 'windows-1252' && NOT_WESTERN.test(text)) return { encoding, sure: false };
  const lengthOf = (letters: RegExp): number => text.match(letters)?.join('').length ?? 0;
  const sure = LATIN.test(encoding)
    ? lengthOf(ACCENTS) * 2 > lengthOf(BEYOND_ASCII)
    : (likeliest?.confidence ?? 0) >= CONVINCING[lengthOf(BEYOND_ASCII) < LONG_TEXT ? 'short' : 'long'];
  return { encoding, sure };
}

export interface Reading {
  encoding: string;
  /** Some of the file's words, read that way. Empty where all of it is ASCII. */
  glimpse: string;
}

/** The different ways in which a file can be read, beginning with `first`, for the user to pick the one that is words. */
export function readingsOf(bytes: Uint8Array, first: string): Reading[] {
  const sample = beyondAscii(bytes, WORD_ENDS, GLIMPSE_BYTES);
  return [...new Set([first, ...Object.keys(ENCODINGS)])]
    .map((encoding) => ({ encoding, glimpse: legacyHookDecode(sample, encoding).trim() }))
    .filter(({ encoding, glimpse }) => encoding === first || !UNREADABLE.test(glimpse));
}
