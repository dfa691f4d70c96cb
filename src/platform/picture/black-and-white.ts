/** Darker than this is ink. It is above the middle, so that thin strokes stay unbroken. */
const INK_BELOW = 150;
/** Tones beyond these are taken as solid, so that a dark logo is black and an off-white ground is clean. */
const SOLID = { black: 80, white: 235 };
const FLAT = 6;
const BAYER = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];

/**
 * Makes every pixel of an opaque picture black or white, and gives the number of rows down to the last ink.
 * Edges stay sharp. An even tone, such as a yellow logo's, becomes a pattern of dots instead of vanishing.
 */
export function toBlackAndWhite(rgba: Uint8ClampedArray, width: number): number {
  const above = new Uint8Array(width);
  let rows = 0;
  let before = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    const x = (at / 4) % width;
    const y = Math.floor(at / 4 / width);
    const tone = (77 * rgba[at]! + 150 * rgba[at + 1]! + 29 * rgba[at + 2]!) >> 8;
    const isEven =
      tone > SOLID.black &&
      tone < SOLID.white &&
      Math.abs(tone - before) < FLAT &&
      Math.abs(tone - above[x]!) < FLAT;
    const isInk = tone < (isEven ? 16 * BAYER[4 * (y % 4) + (x % 4)]! + 8 : INK_BELOW);
    before = above[x] = tone;
    rgba[at] = rgba[at + 1] = rgba[at + 2] = isInk ? 0 : 255;
    if (isInk) rows = y + 1;
  }
  return rows;
}
