import {
  prepareZXingModule,
  purgeZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ReadResult,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';

import { distanceToShape, type Sighting } from '@/domain/camera/aim';

import { BAND, bands } from './bands.web';
import { pixelsOf, thinInk, type Cutout } from './pixels.web';

/** Where the decoder's WebAssembly is. Left to itself, the library would fetch it from the internet. */
export type DecoderSource = Pick<ZXingModuleOverrides, 'wasmBinary' | 'locateFile'>;

export async function loadDecoder(overrides: DecoderSource): Promise<void> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would otherwise answer the next try with this same failure.
    purgeZXingModule();
    throw error;
  }
}

const SQUARES: ReaderOptions = { formats: ['QRCode', 'DataMatrix'], textMode: 'Plain' };
const BARS: ReaderOptions = {
  // Like a scanner out of its box, this takes Code 39 letter for letter: the extended kind reads A/B as A".
  formats: ['Code128', 'Code39Std', 'EAN13', 'EAN8', 'UPCA', 'UPCE', 'ITF'],
  textMode: 'Plain',
  tryRotate: false,
  binarizer: 'FixedThreshold',
};

/** The decoder reads bars only along rows and columns, so a tilted label is tried at each of these degrees. */
export const TURNS = [0, 15, -15, 30, -30, 45] as const;

/** A GS1 code keeps its separators, and gets the prefix by which a scanner would mark it, such as ]d2. */
function codeOf({ contentType, symbologyIdentifier, text }: ReadResult): string {
  return contentType === 'GS1' ? symbologyIdentifier + text : text;
}

/**
 * ITF has no sure marks for its ends, so a line that leaves a tilted code by its top edge can read 18901234567897 as
 * 18901234. Such a piece is read along only a sliver, and the whole code across much of its height.
 */
function isWhole({ symbology, symbologyIdentifier, text, position }: ReadResult): boolean {
  const isCheckedCartonCode = text.length === 14 && symbologyIdentifier === ']I1';
  if (symbology !== 'ITF' || isCheckedCartonCode) return true;
  const { topLeft, topRight, bottomLeft } = position;
  return (
    text.length >= 6 && Math.abs(bottomLeft.y - topLeft.y) * BAND >= 0.06 * Math.abs(topRight.x - topLeft.x)
  );
}

/** `rowHeight` is how many of the cutout's pixels each row of the picture stands for. */
async function sightingsIn(
  picture: ImageData,
  options: ReaderOptions,
  cutout: Cutout,
  rowHeight: number,
): Promise<Sighting[]> {
  return (await readBarcodes(picture, options)).filter(isWhole).map((result) => {
    const { topLeft, topRight, bottomRight, bottomLeft } = result.position;
    const corners = [topLeft, topRight, bottomRight, bottomLeft].map(({ x, y }) => ({
      x: x - picture.width / 2,
      y: (y - picture.height / 2) * rowHeight,
    }));
    const offCentre = distanceToShape(corners) / Math.min(cutout.width, cutout.height);
    return { code: codeOf(result), isBars: options === BARS, offCentre };
  });
}

/** QR and Data Matrix codes, at any tilt. */
export async function findSquares(cutout: Cutout): Promise<Sighting[]> {
  const pixels = pixelsOf(cutout, 0);
  const found = await sightingsIn(pixels, SQUARES, cutout, 1);
  return found.length > 0 ? found : sightingsIn(thinInk(pixels), SQUARES, cutout, 1);
}

/** Bars that stand upright or lie flat once the cutout has been turned. */
export async function findBars(cutout: Cutout, degrees: number): Promise<Sighting[]> {
  const pixels = pixelsOf(cutout, degrees);
  return [
    ...(await sightingsIn(bands(pixels, 'rows'), BARS, cutout, BAND)),
    ...(await sightingsIn(bands(pixels, 'columns'), BARS, cutout, BAND)),
  ];
}
