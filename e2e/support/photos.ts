import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { seededRandom } from '../../test/support/random';

export const FRAME = { width: 1280, height: 720 };

/** Something printed, in the printer's dots. */
export interface Paper {
  width: number;
  height: number;
  isInked(x: number, y: number): boolean;
}

/** Reads what `Pdf.picture` wrote: a page as a 203 dpi printer inks it. */
export function paperFrom(picture: string): Paper {
  const bytes = readFileSync(picture);
  const [header, width, height] = /^P4\s(\d+) (\d+)\s/.exec(bytes.toString('latin1', 0, 32))!;
  const rowBytes = Math.ceil(Number(width) / 8);
  return {
    width: Number(width),
    height: Number(height),
    isInked: (x, y) => Boolean(bytes[header.length + y * rowBytes + (x >> 3)]! & (128 >> (x & 7))),
  };
}

export interface Pose {
  /** The dot of the paper that the camera points at. By default its middle. */
  at?: { x: number; y: number };
  degrees?: number;
  /** Pixels to a dot. */
  zoom?: number;
}

const SHADES = { ink: 45, paper: 215, table: 110 };
const GRAIN = 18;
/** How much further away one side of the paper is than the other, for each pixel. */
const LEAN = { x: 0.00012, y: 0.0002 };
const BLUR = [-0.4, 0.4];

/** One byte a pixel: the paper on a table, turned and leaning away, unevenly lit, a little soft, and grainy. */
export function photograph(paper: Paper, { at, degrees = 0, zoom = 1.5 }: Pose = {}): Buffer {
  const centre = at ?? { x: paper.width / 2, y: paper.height / 2 };
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  function shadeAt(across: number, down: number) {
    const scale = zoom * (1 + across * LEAN.x + down * LEAN.y);
    const x = Math.floor(centre.x + (across * cos + down * sin) / scale);
    const y = Math.floor(centre.y + (down * cos - across * sin) / scale);
    if (x < 0 || y < 0 || x >= paper.width || y >= paper.height) return SHADES.table;
    return paper.isInked(x, y) ? SHADES.ink : SHADES.paper;
  }

  const { width, height } = FRAME;
  const { next } = seededRandom(degrees);
  const pixels = Buffer.alloc(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (const dx of BLUR) for (const dy of BLUR) sum += shadeAt(x + dx - width / 2, y + dy - height / 2);
      pixels[y * width + x] = (sum / BLUR.length ** 2) * (1 - (0.35 * x) / width) + (next() - next()) * GRAIN;
    }
  }
  return pixels;
}

/** A photograph as a camera app saves it. */
export async function asJpeg(page: Page, pixels: Buffer): Promise<Buffer> {
  const uri = await page.evaluate(
    ({ base64, width, height }) => {
      const shades = atob(base64);
      const picture = new ImageData(width, height);
      const colours = new Uint32Array(picture.data.buffer);
      for (let at = 0; at < colours.length; at++) colours[at] = 0xff000000 + shades.charCodeAt(at) * 0x010101;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      canvas.getContext('2d')!.putImageData(picture, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.8);
    },
    { base64: pixels.toString('base64'), ...FRAME },
  );
  return Buffer.from(uri.split(',')[1]!, 'base64');
}
