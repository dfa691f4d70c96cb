import { CHROMIUM_PIXELS_PER_POINT } from './page-format';
import type { Printout } from './printout';

/** Between two pages on screen. */
const PAGE_GAP = 12;

export interface Preview {
  html: string;
  /** One page, in CSS pixels. */
  width: number;
  height: number;
  pages: number;
}

/** The very pages that would be printed, set one below another for a screen. */
export function previewOf(printed: Printout): Preview {
  const width = Math.ceil(printed.width * CHROMIUM_PIXELS_PER_POINT);
  const height = Math.ceil(printed.height * CHROMIUM_PIXELS_PER_POINT);
  const screen =
    `<meta name="viewport" content="width=${width}">` +
    `<style>html{background:#8a9a9f;scrollbar-width:none}.page{height:${height}px;background:#fff;box-shadow:2px 0 #fff}.page+.page{margin-top:${PAGE_GAP}px}</style>`;
  return { html: printed.html.replace('</head>', `${screen}</head>`), width, height, pages: printed.pages };
}
