import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { pictureOf } from '@/printouts/layout/picture';
import { recordPages } from '@/printouts/records/record-pages';

import { webViewPage } from '../../config/web-view-pages';
import { ENGLISH, linesOf, LONGEST_CODE, passOf, SCRIBBLE, SIGNED } from '../../test/printing/records';
import { must } from '../../test/support/books';
import { scan, test } from './pdf';

async function drawInChromium(scripts: string[], page: Page) {
  await page.setContent(webViewPage('picture'));
  const answers = [];
  for (const script of scripts) {
    const answer = `new Promise((postMessage) => { window.ReactNativeWebView = { postMessage }; ${script} })`;
    answers.push(JSON.parse(await page.evaluate(answer)));
  }
  return answers;
}

async function drawInWebKit(scripts: string[]) {
  const input = JSON.stringify({ html: webViewPage('picture'), scripts });
  const program = ['-a', '/usr/bin/python3', join(__dirname, 'draw-in-webkit.py')];
  return JSON.parse(execFileSync('xvfb-run', program, { input, stdio: 'pipe' }).toString());
}

async function inspect(png: string) {
  const image = Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
  await image.decode();
  const { width, height } = image;
  const pen = new OffscreenCanvas(width, height).getContext('2d')!;
  pen.drawImage(image, 0, 0);
  const pixels = (right: number, bottom: number) =>
    new Uint32Array(pen.getImageData(0, 0, right, bottom).data.buffer);
  const colours = [...new Set(pixels(width, height))].sort();
  return { width, colours, hasLogo: pixels(66, 76).filter((pixel) => pixel === 0xff000000).length > 1800 };
}

for (const [engine, draw] of Object.entries({ Chromium: drawInChromium, WebKit: drawInWebKit })) {
  test(`a phone’s page draws a slip in black and white in ${engine}, and its code scans`, async ({
    page,
  }, testInfo) => {
    const scripts = (['58mm', '80mm'] as const).map((paper) => {
      const context = { ...ENGLISH, direction: paper === '58mm' ? 'ltr' : 'rtl' } as const;
      const slip = must(
        recordPages(passOf(linesOf(7), SIGNED), { paper, signatures: { driver: SCRIBBLE } }, context),
      );
      return `drawPicture(${JSON.stringify(must(pictureOf(slip, paper)))})`;
    });
    const answers = await draw(scripts, page);
    for (const [index, width] of [384, 576].entries()) {
      expect(answers[index]).toEqual({ png: expect.any(String) });
      const file = testInfo.outputPath(`${width}.png`);
      writeFileSync(file, answers[index].png, 'base64');
      const seen = await page.evaluate(inspect, answers[index].png as string);
      expect(seen).toMatchObject({
        width,
        colours: [0xff000000, 0xffffffff],
        ...(index === 0 && { hasLogo: true }),
      });
      expect(scan(file)).toEqual([LONGEST_CODE]);
    }
  });
}
