import { nearestFirst, type Sighting } from '@/domain/camera/aim';

import { findBars, findSquares, TURNS } from './decoder.web';
import type { Report } from '../messages';

/** Longer sides in pixels. The first suits most photos, a smaller one hides grain, and a larger finds a far code. */
const SIZES = [1400, 800, 2800];

async function codesIn(picture: HTMLImageElement): Promise<string[]> {
  const sightings: Sighting[] = [];
  const longerSide = Math.max(picture.naturalWidth, picture.naturalHeight);
  for (const scale of new Set(SIZES.map((size) => Math.min(1, size / longerSide)))) {
    const [width, height] = [picture.naturalWidth * scale, picture.naturalHeight * scale];
    const whole = { picture, pictureWidth: width, pictureHeight: height, width, height };
    sightings.push(...(await findSquares(whole)));
    for (const degrees of TURNS) sightings.push(...(await findBars(whole, degrees)));
    if (sightings.length > 0) break;
  }
  return [...new Set(nearestFirst(sightings).map(({ code }) => code))];
}

export async function readPhoto(address: string, report: Report): Promise<void> {
  report({ type: 'readingPhoto' });
  const picture = new Image();
  const isPicture = await new Promise<boolean>((resolve) => {
    picture.onload = () => resolve(true);
    picture.onerror = () => resolve(false);
    picture.src = address;
  });
  URL.revokeObjectURL(address);
  report(isPicture ? { type: 'photo', codes: await codesIn(picture) } : { type: 'notAPhoto' });
}

/** A button as large as the page, seen only while it is pressed. The app draws its face. */
export function photoButton(label: string, onPhoto: (address: string) => void): HTMLElement {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  input.setAttribute('capture', 'environment');
  input.onchange = () => {
    const file = input.files?.[0];
    if (file) onPhoto(URL.createObjectURL(file));
    input.value = '';
  };
  const button = document.createElement('button');
  button.setAttribute('aria-label', label);
  button.style.cssText =
    'display:block;width:100%;height:100%;border:0;background:none;cursor:pointer;outline-offset:-4px';
  button.onpointerdown = () => button.animate({ backgroundColor: ['#fff3', '#fff0'] }, 400);
  button.onclick = () => input.click();
  return button;
}
