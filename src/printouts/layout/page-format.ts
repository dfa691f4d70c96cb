import type { Paper } from '@/domain/printing/paper';

/** iOS lays a page out at 1.25 CSS pixels to the point and Chromium at 1.33. What fits the first fits both. */
export const PIXELS_PER_POINT = 1.25;
export const CHROMIUM_PIXELS_PER_POINT = 96 / 72;
export const POINTS_PER_MM = 72 / 25.4;
/** Of a thermal head at 203 dpi. */
export const DOTS_PER_MM = 8;
export const DOTS_PER_PIXEL = DOTS_PER_MM / POINTS_PER_MM / CHROMIUM_PIXELS_PER_POINT;

/** The width of each roll that a head reaches. */
export const PRINTABLE_MM = { '80mm': 72, '58mm': 48 } as const;

export interface PageFormat {
  /** In points. On a roll the height is the longest that one page may be. */
  width: number;
  height: number;
  pixelsPerPoint: number;
  /** In pixels. */
  side: number;
  top: number;
  bottom: number;
  roll: boolean;
}

const METRE = 2835;

function sheet(width: number, height: number, margin: number): PageFormat {
  return {
    width,
    height,
    pixelsPerPoint: PIXELS_PER_POINT,
    side: margin,
    top: margin,
    bottom: margin,
    roll: false,
  };
}

/**
 * A roll is laid out at Chromium's scale, since allowing for both engines would waste paper. WebKit shrinks the page to
 * fit.
 */
function roll(width: number, printableMm: number): PageFormat {
  const pixelsPerPoint = CHROMIUM_PIXELS_PER_POINT;
  const side = Math.ceil(((width - printableMm * POINTS_PER_MM) * pixelsPerPoint) / 2 + 0.5);
  return { width, height: METRE, pixelsPerPoint, side, top: 4, bottom: 4, roll: true };
}

export const PAGE_FORMATS: Record<Paper, PageFormat> = {
  A4: sheet(595, 842, 30),
  A5: sheet(420, 595, 22),
  Letter: sheet(612, 792, 30),
  '80mm': roll(227, PRINTABLE_MM['80mm']),
  '58mm': roll(164, PRINTABLE_MM['58mm']),
};

export const A4_LANDSCAPE = sheet(842, 595, 30);

export function contentWidth({ width, side, pixelsPerPoint }: PageFormat): number {
  return Math.floor(width * pixelsPerPoint - 2 * side);
}
