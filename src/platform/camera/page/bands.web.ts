/** How many lines of a picture make one row of its `bands`. */
export const BAND = 4;
/**
 * The grey given to a place as light as its surroundings, where the decoder takes 127 and below for ink. Rows take these
 * in turn: the first suits faint print, and the last the swollen bars of a hot thermal head.
 */
const PLAIN_GREYS = [136, 160, 190];
/** A place's surroundings reach this far on each side, as a share of the line: further than any bar is wide. */
const REACH = 1 / 32;

/**
 * A picture made ready for reading bars. Each of its rows is the mean of several rows or columns, so that grain cancels
 * out along the bars. Each place is then weighed against its surroundings: the decoder would choose one shade for a
 * whole row to tell ink from paper, and lose a small label on a dark shelf or half in the phone's shadow.
 */
export function bands({ data, width, height }: ImageData, of: 'rows' | 'columns'): ImageData {
  const [length, lines, along, across] =
    of === 'rows' ? [width, height, 1, width] : [height, width, width, 1];
  const banded = new ImageData(length, Math.max(1, Math.floor(lines / BAND)));
  const greys = new Uint32Array(banded.data.buffer);
  const reach = Math.ceil(length * REACH);
  const lightBefore = new Uint32Array(length + 1);
  const meanLight = (from: number, to: number): number =>
    (lightBefore[to]! - lightBefore[from]!) / (to - from);

  for (let row = 0; row < banded.height; row++) {
    for (let place = 0, light = 0; place < length; place++) {
      for (let line = row * BAND; line < (row + 1) * BAND; line++) {
        const at = 4 * (place * along + line * across);
        // Bars are printed to show under a scanner's red light, so blue is left out.
        light += data[at]! + data[at + 1]!;
      }
      lightBefore[place + 1] = light;
    }
    const plain = PLAIN_GREYS[row % PLAIN_GREYS.length]!;
    for (let place = 0; place < length; place++) {
      const around = meanLight(Math.max(0, place - reach), Math.min(length, place + reach));
      const grey = Math.min(255, Math.floor((plain * meanLight(place, place + 1)) / (around || 1)));
      greys[row * length + place] = 0xff000000 + grey * 0x010101;
    }
  }
  return banded;
}
