import { writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { Pdf } from '../paper/pdf';
import { launchApp } from './launch';
import { FRAME, paperFrom, photograph, type Paper, type Pose } from './photos';
import { expect, test as base } from './test';

const NOTHING: Paper = { width: 0, height: 0, isInked: () => false };
/** Pictures given to the decoder: enough frames for a code to count as gone, however quick the machine. */
const A_WHILE = 66;

/** A film of one frame. Chromium reads the file anew for each frame, so writing over it changes what is in view. */
function film(paper: Paper, pose?: Pose): Buffer {
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const noColour = Buffer.alloc((FRAME.width * FRAME.height) / 2, 128);
  return Buffer.concat([Buffer.from(header), photograph(paper, pose), noColour]);
}

const WATCH_THE_CAMERA = `
  globalThis.looks = 0;
  globalThis.tracks = [];
  const { getImageData } = CanvasRenderingContext2D.prototype;
  CanvasRenderingContext2D.prototype.getImageData = function (...area) {
    looks++;
    return getImageData.apply(this, area);
  };
  addEventListener('loadstart', ({ target }) => tracks.push(...(target.srcObject?.getTracks() ?? [])), true);`;

export interface FakeCamera {
  /** Holds a paper before the lens, until something else is shown. */
  show(paper: Paper, pose?: Pose): void;
  /** Waits while the app looks at many frames. */
  hold(): Promise<void>;
  /** Shows the bare table, for long enough that the same code would count again. */
  takeAway(): Promise<void>;
  isOn(): Promise<boolean>;
}

/** Each page of a printout, from a 203 dpi printer. */
export async function printOnPaper(page: Page, { html }: { html: string }): Promise<Paper[]> {
  const path = test.info().outputPath('paper.pdf');
  const printer = await page.context().newPage();
  await printer.setContent(html);
  await printer.pdf({ path, preferCSSPageSize: true });
  await printer.close();
  const pdf = new Pdf(path);
  return pdf.pages().map((_, index) => paperFrom(pdf.picture(index + 1)));
}

interface Fixtures {
  /** What the user answers when the browser asks for the camera. */
  permission: 'allow' | 'deny';
  /** One lens sees what the test shows it. Several see only Chromium's test card. */
  lenses: number;
  filmFile: string;
  camera: FakeCamera;
}

/** The app, in a Chromium whose own fake camera sees what the test shows it. */
export const test = base.extend<Fixtures>({
  permission: ['allow', { option: true }],
  lenses: [1, { option: true }],
  filmFile: async ({}, provide, testInfo) => {
    const path = testInfo.outputPath('camera.y4m');
    writeFileSync(path, film(NOTHING));
    await provide(path);
  },
  app: async (
    { viewport, locale, timezoneId, colorScheme, serviceWorkers, permission, lenses, filmFile },
    provide,
  ) => {
    const args = [
      `--use-fake-ui-for-media-stream=${permission}`,
      `--use-fake-device-for-media-stream=device-count=${lenses}`,
      ...(lenses === 1 ? [`--use-file-for-fake-video-capture=${filmFile}`] : []),
    ];
    const app = await launchApp({ viewport, locale, timezoneId, colorScheme, serviceWorkers, args });
    await app.context.addInitScript(WATCH_THE_CAMERA);
    await provide(app);
    await app.close();
    expect(app.faults).toEqual([]);
  },
  camera: async ({ page, filmFile }, provide) => {
    const show: FakeCamera['show'] = (paper, pose) =>
      writeFileSync(filmFile, film(paper, pose), { flag: 'r+' });
    async function hold() {
      const looks = () => page.evaluate<number>('looks');
      const before = await looks();
      await expect.poll(looks, { timeout: 90_000 }).toBeGreaterThan(before + A_WHILE);
    }
    await provide({
      show,
      hold,
      takeAway: () => (show(NOTHING), hold()),
      isOn: () => page.evaluate(`tracks.some((track) => track.readyState === 'live')`),
    });
  },
});

export { expect };
