// Android runs no script in a page that it prints, so text is measured here. Each width is the most that a
// character takes in Roboto, Arial and the Noto faces: a guess that is too wide only leaves a little white.

import MEASURED from './letter-widths.json';

/** Widths in ems. The first class that holds a character decides. */
const WIDTHS: readonly (readonly [characters: RegExp, width: number])[] = [
  [/[\u0300-\u036f\u200c\u200d\ufe0f]/, 0],
  [/[\u061c\u200e\u200f\u2066-\u2069]/, 0],
  [/[ ijl.,'·\u00a0\u202f]/, 0.29],
  [/[:;!’]/, 0.31],
  [/[frtI()[\]{}/\\`-]/, 0.42],
  // WebKit may round each character up to a whole pixel, and a figure must never wrap.
  [/\d/, 0.6],
  [/[aceksvxyzJL"]/, 0.58],
  [/[bdghnopquF]/, 0.62],
  [/[ABEKPSTVXYZ#$*+<=>?^_|–−×₹°²³]/, 0.68],
  [/[CDGHNOQRUw&~À-ÅÇ-åç-ÿ]/, 0.79],
  [/[mMW%@Ææ]/, 1.02],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.02],
  [/[\u0100-\u01c3\u0370-\u045f\u0590-\u07ff\u0e00-\u0eff\u1e00-\u1eff\u2010-\u2027]/, 1.25],
  [/[\ufdf0-\ufdff\u2e3a\u2e3b\u{12000}-\u{1254f}]/u, 11],
];
const OTHER_WIDTH = 2;

/** The Indic viramas, after which a consonant may shrink or go below the one before it. */
const VIRAMAS = new Set([0x94d, 0x9cd, 0xa4d, 0xacd, 0xb4d, 0xbcd, 0xc4d, 0xccd, 0xd4d, 0xdca]);
const BOLD = 1.1;

export interface Font {
  size: number;
  bold?: boolean;
}

type Widths = readonly [alone: number, joined: number];

/** By code point, as they are met. */
const known = new Map<number, Widths>();

/** scripts/measure-letters.ts lists two widths for each letter of a script, from its first code point on. */
function lookUp(code: number): Widths {
  const [first, list] = Object.entries(MEASURED)
    .filter(([start]) => Number(start) <= code)
    .at(-1) ?? ['0', ''];
  const [alone, joined] = list.split(' ').slice(2 * (code - Number(first)));
  if (joined) return [Number(alone) / 100, Number(joined) / 100];
  const character = String.fromCodePoint(code);
  const width = WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? OTHER_WIDTH;
  return [width, width];
}

/** RA has the same place in each Indic script. It turns into a mark itself, and the next consonant stays whole. */
function followsHalfLetter(value: string, at: number): boolean {
  return VIRAMAS.has(value.charCodeAt(at - 1)) && value.charCodeAt(at - 2) % 0x80 !== 0x30;
}

/** An Arabic letter loses its tail before one of these. */
function joinsBack(code: number): boolean {
  return (code >= 0x622 && code <= 0x64a) || (code >= 0x675 && code <= 0x6d3);
}

export function textWidth(value: string, { size, bold }: Font): number {
  let ems = 0;
  // By index: an iterator over a string makes an object for every character.
  for (let at = 0; at < value.length; at++) {
    const code = value.codePointAt(at)!;
    let widths = known.get(code);
    if (!widths) known.set(code, (widths = lookUp(code)));
    const isJoined =
      widths[0] !== widths[1] && (followsHalfLetter(value, at) || joinsBack(value.charCodeAt(at + 1)));
    ems += widths[isJoined ? 1 : 0];
    if (code > 0xffff) at++;
  }
  return ems * size * (bold ? BOLD : 1);
}

/** A word wider than the line starts a line of its own, and then breaks between any two letters. */
function breakWord(word: string, font: Font, width: number): { lines: number; used: number } {
  let lines = 1;
  let used = 0;
  for (const letter of word.match(/.\p{M}*/gu) ?? []) {
    const letterWidth = textWidth(letter, font);
    if (used > 0 && used + letterWidth > width) [lines, used] = [lines + 1, 0];
    used += letterWidth;
  }
  return { lines, used };
}

/** The most lines that the text can take. */
export function countLines(value: string, font: Font, width: number): number {
  if (textWidth(value, font) <= width && !value.includes('\n')) return 1;
  const space = textWidth(' ', font);
  let lines = 0;
  for (const paragraph of value.split('\n')) {
    let used = Infinity;
    let before = space;
    // Tibetan has no spaces, and breaks after the dot that ends each syllable.
    for (const word of paragraph.replace(/\u0f0b/g, '$& ').split(' ')) {
      const wordWidth = textWidth(word, font);
      used += before + wordWidth;
      before = word.endsWith('\u0f0b') ? 0 : space;
      if (used <= width) continue;
      const broken = wordWidth > width ? breakWord(word, font, width) : { lines: 1, used: wordWidth };
      lines += broken.lines;
      used = broken.used;
    }
  }
  return lines;
}
