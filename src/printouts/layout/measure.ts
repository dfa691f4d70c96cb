// Android runs no script in a page that it prints, so text is measured here. Each width is the most that a
// character takes in Roboto, Arial and the Noto faces: a guess that is too wide only leaves a little white.

/** Widths in ems. The first class that holds a character decides. */
const WIDTHS: readonly (readonly [characters: RegExp, width: number])[] = [
  [/[\u0300-\u036f\u064b-\u065f\u0670\u0900-\u0902\u093c\u0941-\u0948\u094d\u200c\u200d\ufe0f]/, 0],
  [/[\u061c\u200e\u200f\u2066-\u2069]/, 0],
  [/[ ijl.,'·\u00a0\u202f]/, 0.29],
  [/[:;!]/, 0.31],
  [/[frtI()[\]{}/\\`-]/, 0.42],
  [/[0-9aceksvxyzJL"]/, 0.58],
  [/[bdghnopquF]/, 0.62],
  [/[ABEKPSTVXYZ#$*+<=>?^_|–−]/, 0.68],
  [/[CDGHNOQRUw&~À-ÅÇ-åç-ÿ]/, 0.79],
  [/[mMW%@Ææ]/, 1.02],
  [/[اأإآ]/, 0.36],
  [/[رزڑژدذڈوؤء،؟\u0660-\u0669\u06f0-\u06f9]/, 0.6],
  [/[بتثپٹنںيیئى]/, 0.46],
  [/[جحخچعغفقكکگلمهةہھۃ]/, 0.72],
  [/[سشصضطظ]/, 1],
  [/[\u093e-\u0940\u0949-\u094c\u0903]/, 0.32],
  [/[\u0915-\u0939\u0966-\u096f]/, 0.8],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.02],
  [/[\u0100-\u01c3\u0370-\u045f\u0590-\u07ff\u0900-\u097f\u0e00-\u0eff\u1e00-\u1eff\u2010-\u2027]/, 1.25],
  [/[\ufdf0-\ufdff\u2e3a\u2e3b\u{12000}-\u{1254f}]/u, 11],
];
const OTHER_WIDTH = 2;

/** An Arabic letter that ends a word grows a tail, unless it is one that never joins the next. */
const ARABIC_TAIL =
  /[\u0626\u0628\u062a-\u062e\u0633-\u0647\u0649\u064a\u0679\u067e\u0686\u06a9-\u06d3](?![\u0622-\u064a\u0671-\u06d3])/g;
const TAIL_WIDTH = 0.62;
const BOLD = 1.1;

export interface Font {
  size: number;
  bold?: boolean;
}

/** By code point, as they are met. */
const known = new Map<number, number>();

function characterWidth(code: number): number {
  let width = known.get(code);
  if (width === undefined) {
    const character = String.fromCodePoint(code);
    width = WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? OTHER_WIDTH;
    known.set(code, width);
  }
  return width;
}

export function textWidth(value: string, { size, bold }: Font): number {
  let ems = (value.match(ARABIC_TAIL)?.length ?? 0) * TAIL_WIDTH;
  // By index: an iterator over a string makes an object for every character.
  for (let at = 0; at < value.length; at++) {
    const code = value.codePointAt(at)!;
    ems += characterWidth(code);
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
    for (const word of paragraph.split(' ')) {
      const wordWidth = textWidth(word, font);
      used += space + wordWidth;
      if (used <= width) continue;
      const broken = wordWidth > width ? breakWord(word, font, width) : { lines: 1, used: wordWidth };
      lines += broken.lines;
      used = broken.used;
    }
  }
  return lines;
}
