import { toBlackAndWhite } from './black-and-white';
import type { Drawn, PictureJob } from './job';

/** Text may wrap a little differently as a picture, so the canvas is longer than the page, and is cut afterwards. */
const SPARE = 1.1;
const FOOT_DOTS = 16;

async function loadImage(src: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src });
  await image.decode();
  return image;
}

/** Lays the page out unseen, for its size and the places of its logo. */
function measure(page: HTMLElement): { width: number; height: number; logos: DOMRect[] } {
  const host = document.createElement('div');
  host.style.cssText = 'all: initial; position: fixed; top: 0; left: 0; direction: ltr; visibility: hidden';
  host.attachShadow({ mode: 'closed' }).append(page);
  document.body.append(host);
  const { x, y, width, height } = page.getBoundingClientRect();
  const logos = Array.from(page.querySelectorAll('use'), (use) => {
    const box = use.parentElement!.getBoundingClientRect();
    return new DOMRect(box.x - x, box.y - y, box.width, box.height);
  });
  host.remove();
  return { width: Math.ceil(width), height: Math.ceil(height * SPARE) + FOOT_DOTS, logos };
}

async function draw({ html, dots, dotsPerPixel }: PictureJob): Promise<string> {
  const page = new DOMParser().parseFromString(html, 'text/html').documentElement;
  page.querySelectorAll('meta, title').forEach((element) => element.remove());
  page.style.cssText = `width: max-content; transform: scale(${dotsPerPixel}); transform-origin: 0 0`;
  // WebKit draws an SVG before the pictures inside it have loaded, so the logo is drawn on its own.
  const logo = page.querySelector('image');
  logo?.remove();
  const { width, height, logos } = measure(page);
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">` +
    `${new XMLSerializer().serializeToString(page)}</foreignObject></svg>`;

  const canvas = Object.assign(document.createElement('canvas'), { width: dots, height });
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, dots, height);
  pen.translate(Math.round((dots - width) / 2), 0);
  pen.drawImage(await loadImage(`data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`), 0, 0);
  if (logo) {
    const image = await loadImage(logo.getAttribute('href')!);
    for (const box of logos) pen.drawImage(image, box.x, box.y, box.width, box.height);
  }

  const pixels = pen.getImageData(0, 0, dots, height);
  canvas.height = Math.min(height, toBlackAndWhite(pixels.data, dots) + FOOT_DOTS);
  pen.putImageData(pixels, 0, 0);
  return canvas.toDataURL('image/png').split(',')[1]!;
}

export function drawPicture(job: PictureJob): Promise<Drawn> {
  return draw(job).then(
    (png) => (png ? { png } : { reason: 'The canvas is too large' }),
    (error) => ({ reason: String(error) }),
  );
}
