// Writes the widths of the letters of South Asia and the Gulf, as Chromium sets them in the Noto faces.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '../e2e/support/chromium';

/** The first and last code point, the faces, and the virama of a script that joins its consonants with one. */
const SCRIPTS: [first: number, last: number, faces: string[], virama?: number][] = [
  [0x600, 0x6ff, ['Sans Arabic', 'Naskh Arabic']],
  [0x750, 0x77f, ['Sans Arabic', 'Naskh Arabic']],
  [0x780, 0x7b1, ['Sans Thaana']],
  [0x900, 0x97f, ['Sans Devanagari'], 0x94d],
  [0x980, 0x9ff, ['Sans Bengali'], 0x9cd],
  [0xa00, 0xa7f, ['Sans Gurmukhi'], 0xa4d],
  [0xa80, 0xaff, ['Sans Gujarati'], 0xacd],
  [0xb00, 0xb7f, ['Sans Oriya'], 0xb4d],
  [0xb80, 0xbff, ['Sans Tamil'], 0xbcd],
  [0xc00, 0xc7f, ['Sans Telugu'], 0xc4d],
  [0xc80, 0xcff, ['Sans Kannada'], 0xccd],
  [0xd00, 0xd7f, ['Sans Malayalam'], 0xd4d],
  [0xd80, 0xdff, ['Sans Sinhala'], 0xdca],
  [0xf00, 0xfbf, ['Serif Tibetan']],
  [0x1c50, 0x1c7f, ['Sans Ol Chiki']],
  [0xabc0, 0xabff, ['Sans Meetei Mayek']],
];

/** Runs in the browser. Gives each letter's width alone and joined, in hundredths of an em. */
function measure([first, last, faces, viramaCode]: (typeof SCRIPTS)[number]): number[] {
  const canvas = document.createElement('canvas').getContext('2d')!;
  const all = Array.from({ length: last - first + 1 }, (_, at) => String.fromCharCode(first + at));
  const virama = viramaCode ? String.fromCharCode(viramaCode) : '';
  const [from, to] = first === 0xd80 ? [0x1a, 0x47] : virama ? [0x15, 0x3a] : [0, all.length];
  const consonants = all.slice(from, to).filter((letter) => /\p{L}/u.test(letter));
  // RA is left out, as it is where these widths are used.
  const halves = consonants.filter((letter) => letter !== all[0x30]).map((letter) => letter + virama);
  // A pair of letters can be set a little wider than the two alone.
  const kerning = 1.02;
  const widths = Array<number>(2 * all.length).fill(0);
  for (const face of faces) {
    // Bold text is reckoned a tenth wider than these widths.
    for (const [weight, wider] of [
      [400, 1],
      [700, 1.1],
    ] as const) {
      canvas.font = `${weight} 100px "Noto ${face}"`;
      for (const [at, letter] of all.entries()) {
        const isMark = /\p{M}/u.test(letter);
        const isArabic = first < 0x780 && !isMark;
        // An Arabic letter takes its joined forms beside a tatweel.
        const alone = isMark ? consonants : isArabic ? ['', '\u0640'] : [''];
        const joined = virama && !isMark ? halves : alone;
        for (const [form, befores] of [alone, joined].entries()) {
          const after = isArabic && form === 1 ? '\u0640' : '';
          for (const before of befores) {
            const added =
              canvas.measureText(before + letter + after).width - canvas.measureText(before + after).width;
            widths[2 * at + form] = Math.max(
              widths[2 * at + form]!,
              Math.ceil((added * kerning) / wider - 0.01),
            );
          }
        }
      }
    }
  }
  return widths;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  const table: Record<string, string> = {};
  for (const script of SCRIPTS)
    table[`0x${script[0].toString(16)}`] = (await page.evaluate(measure, script)).join(' ');
  await browser.close();
  const file = join(__dirname, '../src/printouts/layout/letter-widths.json');
  writeFileSync(file, `${JSON.stringify(table, null, 2)}\n`);
}

void main();
