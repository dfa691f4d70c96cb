import {
  prepareZXingModule,
  purgeZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ReadResult,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';

import { distanceToShape, type Point, type Sighting } from '@/domain/camera/aim';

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

const OPTIONS: ReaderOptions = {
  // Like a scanner out of its box, this takes Code 39 letter for letter: the extended kind reads A/B as A".
  formats: ['QRCode', 'DataMatrix', 'Code128', 'Code39Std', 'EAN13', 'EAN8', 'UPCA', 'UPCE', 'ITF'],
  textMode: 'Plain',
};

/** The decoder reads bars only along rows and columns, so a tilted label is tried at each of these degrees. */
export const TURNS = [0, 15, -15, 30, -30, 45] as const;

/** The middle of a picture, `width` by `height` once the picture has been scaled. */
export interface Cutout {
  picture: CanvasImageSource;
  pictureWidth: number;
  pictureHeight: number;
  width: number;
  height: number;
}

/** A GS1 code keeps its separators, and gets the prefix by which a scanner would mark it, such as ]d2. */
function codeOf({ contentType, symbologyIdentifier, text }: ReadResult): string {
  return contentType === 'GS1' ? symbologyIdentifier + text : text;
}

/**
 * ITF has no sure marks for its ends, so a line that leaves a tilted code by its top edge can read 18901234567897 as
 * 18901234. Such a piece is read along only a sliver, and the whole code across much of its height.
 */
function isWhole({ symbology, text, position: { topLeft, topRight, bottomLeft } }: ReadResult): boolean {
  if (symbology !== 'ITF') return true;
  const lengthTo = ({ x, y }: Point): number => Math.hypot(x - topLeft.x, y - topLeft.y);
  return text.length >= 6 && lengthTo(bottomLeft) >= 0.06 * lengthTo(topRight);
}

function pixelsOf(
  { picture, pictureWidth, pictureHeight, width, height }: Cutout,
  degrees: number,
): ImageData {
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.abs(Math.sin(angle))];
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * cos + height * sin);
  canvas.height = Math.ceil(width * sin + height * cos);
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  // A code saved on a clear ground would otherwise be black on black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate(angle);
  pen.drawImage(picture, -pictureWidth / 2, -pictureHeight / 2, pictureWidth, pictureHeight);
  const pixels = pen.getImageData(0, 0, canvas.width, canvas.height);
  // WebKit limits the memory of all canvases together, and is slow to free it unasked.
  canvas.width = 0;
  return pixels;
}

export async function findCodes(cutout: Cutout, degrees: number): Promise<Sighting[]> {
  const pixels = pixelsOf(cutout, degrees);
  return (await readBarcodes(pixels, OPTIONS)).filter(isWhole).map((result) => {
    const { topLeft, topRight, bottomRight, bottomLeft } = result.position;
    const corners = [topLeft, topRight, bottomRight, bottomLeft].map(({ x, y }) => ({
      x: x - pixels.width / 2,
      y: y - pixels.height / 2,
    }));
    return {
      code: codeOf(result),
      isBars: result.symbology !== 'QRCode' && result.symbology !== 'DataMatrix',
      offCentre: distanceToShape(corners) / Math.min(cutout.width, cutout.height),
    };
  });
}
