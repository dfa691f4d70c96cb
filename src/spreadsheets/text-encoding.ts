import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** The encodings that can be chosen, each with the script it is for. */
export const ENCODINGS = {
  'utf-8': 'unicode',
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
} as const;

const SAMPLE_BYTES = 32_768;
const GLIMPSE_LETTERS = 24;
const SPACE = 0x20;
/** Every Windows encoding has it here, so it tells nothing. */
const NO_BREAK_SPACE = 0xa0;
const WORD_ENDS = new Set([...' ,;\t\r\n'].map((mark) => mark.charCodeAt(0)));

/** chardet's score for an encoding that the bytes only fail to rule out. */
const MERELY_POSSIBLE = 10;
/** A few words score this well by chance, and a long text does not. */
const CONVINCING = { short: 50, long: 20 };
const LONG_TEXT = 200;

const WESTERN = 'windows-1252';
const ALWAYS_MARKED = /^UTF-(?:16|32)/;
const LATIN = /^windows-125[024]$/;
const BEYOND_ASCII = /[^\0-\x7f]/g;
/** In Latin text such letters stand alone, or as a pair in a word. Other scripts read as Latin make runs of them. */
const ACCENTS = /(?<=[a-z])[^\0-\x7f]{2}(?![^\0-\x7f])|(?<![^\0-\x7f])[^\0-\x7f](?![^\0-\x7f])/g;
/** What Turkish, Central European and Macintosh letters turn into, and a Western list seldom holds. */
const NOT_WESTERN = /[ðýþŠšŽžŸ†‡ˆ‰ƒ¹]|[a-z][³¿„€][a-z]/i;
const UNREADABLE = /[\u0080-\u009f\ue000-\uf8ff\ufffd]/;

/**
 * The words that go beyond ASCII, each once. Among many English ones, a few Russian names would be read as accents,
 * and a name that comes a hundred times would pass for a long text.
 */
function beyondAscii(bytes: Uint8Array): Uint8Array {
  const words = new Map<string, number[]>();
  let [start, telling, seen] = [0, false, 0];
  for (let at = 0; at <= bytes.length && seen < SAMPLE_BYTES; at++) {
    const byte = bytes[at];
    if (byte === undefined || WORD_ENDS.has(byte)) {
      if (telling) {
        const word = [...bytes.subarray(start, Math.min(at, start + SAMPLE_BYTES)), SPACE];
        words.set(word.join(), word);
        seen += word.length;
      }
      [start, telling] = [at + 1, false];
    } else telling ||= byte > 0x7f && byte !== NO_BREAK_SPACE;
  }
  return Uint8Array.from([...words.values()].flat());
}

/** The likeliest encoding, and whether it is likely enough to go unasked. */
export function detectEncoding(bytes: Uint8Array): { encoding: string; sure: boolean } {
  const marked = getBOMEncoding(bytes);
  if (marked) return { encoding: marked, sure: true };
  const sample = beyondAscii(bytes);
  if (sample.length === 0 && bytes.includes(NO_BREAK_SPACE)) return { encoding: WESTERN, sure: true };
  // Other text is hardly ever valid as UTF-8, yet for a word or two chardet may rank Western above it.
  if (!legacyHookDecode(sample, 'utf-8').includes('\ufffd')) return { encoding: 'utf-8', sure: true };

  const likeliest = analyse(sample).find(
    ({ name, confidence }) => confidence > MERELY_POSSIBLE && !ALWAYS_MARKED.test(name),
  );
  const guess = normalizeEncoding(likeliest?.name ?? '') ?? WESTERN;
  const text = legacyHookDecode(sample, guess);
  // chardet names a rare encoding mostly by mistake: German as Baltic, which is harmless, or Urdu as Hebrew.
  const isRare = !(guess in ENCODINGS);
  if (isRare && text !== legacyHookDecode(sample, WESTERN)) return { encoding: guess, sure: false };
  const encoding = isRare ? WESTERN : guess;

  if (encoding === WESTERN && NOT_WESTERN.test(text)) return { encoding, sure: false };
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

/** The places of a few words: first those that tell the readings apart, then the earliest others. */
function wordsToShow(readings: readonly string[][]): number[] {
  const words = readings[0] ?? [];
  const shown: number[] = [];
  const toldApart = (places: number[]): number =>
    new Set(readings.map((reading) => places.map((place) => reading[place]).join(' '))).size;
  let told = 1;
  for (const place of words.keys()) {
    const withIt = toldApart([...shown, place]);
    if (withIt > told) shown.push(place);
    told = withIt;
  }
  for (const place of words.keys()) {
    if (shown.map((each) => words[each]).join(' ').length >= GLIMPSE_LETTERS) break;
    if (!shown.includes(place)) shown.push(place);
  }
  return shown.sort((a, b) => a - b);
}

/** The different ways in which a file can be read, beginning with `first`, for the user to pick the one that is words. */
export function readingsOf(bytes: Uint8Array, first: string): Reading[] {
  const sample = beyondAscii(bytes);
  const encodings = [...new Set([first, ...Object.keys(ENCODINGS)])];
  const readings = encodings.map((encoding) => legacyHookDecode(sample, encoding).split(' '));
  const places = wordsToShow(readings);
  const glimpses = readings.map((words) => places.map((place) => words[place]).join(' '));
  return encodings
    .map((encoding, index) => ({ encoding, glimpse: glimpses[index]!.trim() }))
    .filter(({ encoding, glimpse }) => encoding === first || !UNREADABLE.test(glimpse));
}
