import { getBOMEncoding, legacyHookDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** The encodings that can be chosen, each with the script it is for. */
export const ENCODINGS = {
  'windows-1252': 'western',
  macintosh: 'western',
  'windows-1250': 'central',
  'windows-1251': 'cyrillic',
  ibm866: 'cyrillic',
  'windows-1253': 'greek',
  'windows-1254': 'turkish',
  'windows-1256': 'arabic',
  gb18030: 'chinese',
  big5: 'chinese',
  shift_jis: 'japanese',
  'euc-kr': 'korean',
  'utf-8': 'unicode',
} as const;
export type Encoding = keyof typeof ENCODINGS;

const SAMPLE_BYTES = 32_768;
const GLIMPSE_WORDS = 3;
const SPACE = 0x20;
const WORD_ENDS = new Set([...' ,;\t\r\n'].map((mark) => mark.charCodeAt(0)));

export function isUnicode(bytes: Uint8Array): boolean {
  try {
    if (!getBOMEncoding(bytes)) new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return true;
  } catch {
    return false;
  }
}

/** The first words that go beyond ASCII. All others are the same in every encoding. */
function beyondAscii(bytes: Uint8Array): Uint8Array {
  const sample: number[] = [];
  for (let [at, start] = [0, 0]; at <= bytes.length && sample.length < SAMPLE_BYTES; at++) {
    if (!WORD_ENDS.has(bytes[at] ?? SPACE)) continue;
    const word = bytes.subarray(start, Math.min(at, start + SAMPLE_BYTES));
    if (word.some((byte) => byte > 0x7f)) sample.push(...word, SPACE);
    start = at + 1;
  }
  return Uint8Array.from(sample);
}

/** Each encoding with some of the file's words read in it, in the order of chardet's guesses. Broken ones go last. */
export function readingsOf(bytes: Uint8Array): { encoding: Encoding; glimpse: string }[] {
  const sample = beyondAscii(bytes);
  const guesses = analyse(sample).map(({ name }) => normalizeEncoding(name) ?? '');
  const encodings = [...new Set([...guesses, ...Object.keys(ENCODINGS)])].filter((name) => name in ENCODINGS);
  const readings = encodings.map((encoding) => legacyHookDecode(sample, encoding).split(' '));
  // The words shown are those that tell the readings apart, and then the earliest others.
  const shown: number[] = [];
  const glimpse = (words: string[], places = shown): string =>
    places.flatMap((place) => words[place] || []).join(' ');
  const toldApart = (places: number[]): number =>
    new Set(readings.map((words) => glimpse(words, places))).size;
  const places = [...new Map(readings[0]?.map((word, place) => [word, place])).values()];
  for (const place of places) if (toldApart([place, ...shown]) > toldApart(shown)) shown.push(place);
  shown.push(...places.slice(0, GLIMPSE_WORDS).filter((place) => !shown.includes(place)));
  return readings
    .map((words, at) => ({ encoding: encodings[at] as Encoding, glimpse: glimpse(words) }))
    .sort((a, b) => Number(a.glimpse.includes('\ufffd')) - Number(b.glimpse.includes('\ufffd')));
}
