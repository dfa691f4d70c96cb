import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, type Page, type TestInfo } from '@playwright/test';

import type { Printout } from '@/printouts/layout/printout';

import { chromiumOptions } from '../support/chromium';

const run = (program: string, ...args: (string | number)[]) =>
  execFileSync(program, args.map(String), { encoding: 'utf8', maxBuffer: 1 << 28 });

const THERMAL_DPI = 203.2;

/** A PDF as Poppler and zbar see it, which share nothing with the code that made it. */
export class Pdf {
  constructor(readonly path: string) {}

  /** In points. */
  size() {
    const [, width, height] = /Page size: +([\d.]+) x ([\d.]+)/.exec(run('pdfinfo', this.path))!;
    return { width: Number(width), height: Number(height) };
  }

  /** Each page's text, in the order in which it was drawn. */
  pages() {
    return run('pdftotext', '-raw', this.path, '-').split('\f').slice(0, -1);
  }

  /** Each page's words, with their boxes in points. */
  words() {
    const word = /xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)</g;
    return run('pdftotext', '-bbox', this.path, '-')
      .split('<page ')
      .slice(1)
      .map((page) =>
        [...page.matchAll(word)].map(([, x0, y0, x1, y1, text]) => ({
          x0: +x0!,
          y0: +y0!,
          x1: +x1!,
          y1: +y1!,
          text: text!,
        })),
      );
  }

  /** A page as a 1-bit picture. With `dots`, only the strip that a thermal head of that width reaches. */
  picture(page: number, dots?: number) {
    const file = `${this.path}.${page}.${dots ?? 'whole'}`;
    const strip = dots
      ? ['-x', Math.round(((this.size().width / 72) * THERMAL_DPI - dots) / 2), '-W', dots]
      : [];
    run(
      'pdftoppm',
      '-mono',
      '-singlefile',
      '-r',
      THERMAL_DPI,
      '-f',
      page,
      '-l',
      page,
      ...strip,
      this.path,
      file,
    );
    return `${file}.pbm`;
  }
}

/** Counts the ink on a picture, or only what lies outside a strip down its middle. */
export function blackDots(picture: string, { outside = 0 } = {}) {
  const bytes = readFileSync(picture);
  const header = /^P4\s(\d+) \d+\s/.exec(bytes.toString('latin1', 0, 32))!;
  const width = Number(header[1]);
  const rowBytes = Math.ceil(width / 8);
  let count = 0;
  for (const [index, byte] of bytes.subarray(header[0].length).entries()) {
    for (let bit = 0; byte && bit < 8; bit++) {
      const x = (index % rowBytes) * 8 + bit;
      if (x < width && Math.abs(x + 0.5 - width / 2) >= outside / 2) count += (byte >> (7 - bit)) & 1;
    }
  }
  return count;
}

/** What a scanner reads from a picture. */
export function scan(picture: string) {
  const only = ['-Sdisable', '-Sqrcode.enable', '-Scode128.enable'];
  return run('zbarimg', '-q', '--raw', '--nodbus', ...only, picture)
    .split('\n')
    .filter(Boolean);
}

/** Chromium lays a page out at 96 pixels to the inch, and iOS at 90. */
export const LAYOUTS = { chromium: 1, ios: 96 / 90 };

async function printPdf(page: Page, { html }: Printout, path: string, scale = 1) {
  await page.setContent(html);
  writeFileSync(path, await page.pdf({ preferCSSPageSize: true, scale }));
  return new Pdf(path);
}

/** WebKit is slow to start, so it prints all that a test needs at once. */
export function printInWebKit(printouts: Printout[], testInfo: TestInfo) {
  const jobs = printouts.map((printout, index) => ({
    ...printout,
    path: testInfo.outputPath(`webkit-${index}.pdf`),
  }));
  const program = ['-a', '/usr/bin/python3', join(__dirname, 'print-in-webkit.py')];
  execFileSync('xvfb-run', program, { input: JSON.stringify(jobs), stdio: 'pipe' });
  return jobs.map(({ path }) => new Pdf(path));
}

/** These tests print pages without the app, so they need no build. */
export const test = base.extend<{ print(printout: Printout, scale?: number): Promise<Pdf> }>({
  launchOptions: [({}, provide) => provide(chromiumOptions()), { scope: 'worker' }],
  print: async ({ page }, provide, testInfo) => {
    let made = 0;
    await provide((printout, scale) => printPdf(page, printout, testInfo.outputPath(`${++made}.pdf`), scale));
  },
});
