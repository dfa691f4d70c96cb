import { ok, refuse, type Result } from '@/domain/problem';

import { DOTS_PER_MM, DOTS_PER_PIXEL, PRINTABLE_MM } from './page-format';
import type { Printout } from './printout';

/** Each is at most a metre long, and an iPhone's canvas holds no more. */
const MOST_PAGES = 3;

interface Picture {
  html: string;
  dots: number;
  dotsPerPixel: number;
}

/** A slip as it is to be drawn, a pixel for each dot of the roll's printer. */
export function pictureOf({ html, pages }: Printout, roll: keyof typeof PRINTABLE_MM): Result<Picture> {
  if (pages > MOST_PAGES) return refuse({ code: 'pictureTooLong' });
  return ok({ html, dots: PRINTABLE_MM[roll] * DOTS_PER_MM, dotsPerPixel: DOTS_PER_PIXEL });
}
