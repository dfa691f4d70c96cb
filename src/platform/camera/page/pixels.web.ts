/** The middle of a picture, `width` by `height` once the picture has been scaled. */
export interface Cutout {
  picture: CanvasImageSource;
  pictureWidth: number;
  pictureHeight: number;
  width: number;
  height: number;
}

export function pixelsOf(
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

/** Spreads the dark shades and crowds the light ones together. */
const LIGHTER = Uint8ClampedArray.from({ length: 256 }, (_, shade) => 110 * Math.log(shade / 22));

/** Turns the grey fringe of the ink towards white, which opens up a dense code whose dots have run together. */
export function thinInk(pixels: ImageData): ImageData {
  const { data } = pixels;
  for (let at = 0; at < data.length; at++) data[at] = LIGHTER[data[at]!]!;
  return pixels;
}
