import type { PrintContext } from '../print-context';
import { across, framed, isPresent, joinBlocks, stack, text, type Block, type Box, type Part } from './boxes';
import { escapeHtml } from './escape';
import { textWidth } from './measure';
import { contentWidth, type PageFormat } from './page-format';
import { heightOf, paginate, type Piece } from './paginate';
import { printout, type Printout } from './printout';

export interface Pages {
  name: string;
  format: PageFormat;
  /** Heads the first page. */
  masthead: Box;
  /** Heads each later page. */
  runningHead: Box;
  pieces: readonly Piece[];
  /** Stands beside the page number. */
  foot: string;
  /** Each copy's label, or one empty label for a single copy. */
  copies?: readonly string[];
  /** A word across every page. */
  stamp?: string;
  shared?: string;
}

/** Engines round a page's height differently, and one pixel too many makes a blank page. */
const SPARE = 4;
/** A pixel's rounding in a roll's small width is multiplied along its length. */
const ROLL_SPARE = 1.006;
const MOST_PAGES = 8888;

function pageFoot({ foot, format }: Pages, page: number, pages: number, { t }: PrintContext): Box {
  const count = t('printing.paper.page', { page, pages });
  const line = format.roll
    ? stack([text(foot, { size: 10, align: 'center' }), text(count, { size: 10, align: 'center' })])
    : across(
        [
          { box: text(foot, { size: 9, bold: true }) },
          { box: text(count, { size: 9, align: 'end' }), width: 130 },
        ],
        12,
      );
  return framed(framed(line, { over: 1, above: 4 }), { above: 8 });
}

/** In outline, so that the lines under it can still be read on a photocopy. */
function watermark(word: string, index: number, words: readonly string[]): string {
  const size = Math.min(130, Math.floor(720 / textWidth(word, { size: 1, bold: true })));
  const y = 400 + 150 * (index - (words.length - 1) / 2);
  return (
    '<svg class="mark" viewBox="0 0 720 720"><text x="360" transform="rotate(-30 360 360)" ' +
    `y="${y}" font-size="${size}">${escapeHtml(word)}</text></svg>`
  );
}

function topLine(words: readonly string[], { roll }: PageFormat): Part {
  if (words.length === 0) return null;
  const line = words.join(' · ');
  if (!roll) return framed(text(line, { size: 11, bold: true, align: 'end' }), { below: 6 });
  const stamp = text(line, { size: 12, bold: true, align: 'center', tight: true });
  return framed(framed(stamp, { border: 1, above: 1, below: 1, sides: 2 }), { below: 3 });
}

function pageStyle(format: PageFormat, height: number): string {
  const width = contentWidth(format);
  if (format.roll)
    return `.page{width:${width + 2 * format.side}px;padding:${format.top}px ${format.side}px 0}`;
  // Where an engine has more pixels to the page, half of the extra height goes above the content.
  const extra = `(100% - ${format.width * format.pixelsPerPoint}px)*${(format.height / format.width / 2).toFixed(3)}`;
  return (
    `.page{padding-top:calc(${format.top}px + ${extra})}` +
    `.body{position:relative;width:${width}px;margin:0 auto}.flow{min-height:${height}px}` +
    '.mark{position:absolute;top:0;left:0;width:100%;height:100%;font-weight:700;text-anchor:middle;fill:none;stroke:#666;stroke-width:1.4}'
  );
}

/** The least room that needs no more pages, so that a roll is no longer than its content. */
function leastRoom(most: number, pagesIn: (room: number) => number, tallest: number): number {
  const pages = pagesIn(most);
  let [low, high] = [Math.min(tallest, most), most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (pagesIn(middle) <= pages) high = middle;
    else low = middle + 1;
  }
  return high;
}

export function printPages(plan: Pages, context: PrintContext): Printout {
  const { name, format, pieces, copies = [''], shared } = plan;
  const width = contentWidth(format);
  const stamps = [plan.stamp ?? null, context.sample ? context.t('printing.paper.sample') : null].filter(
    isPresent,
  );
  const head = (copy: string, page: number): Block =>
    stack([
      topLine([...stamps, copy].filter(Boolean), format),
      page === 0 ? plan.masthead : plan.runningHead,
    ])(width);
  const headHeight = (page: number): number => Math.max(...copies.map((copy) => head(copy, page).height));
  const [first, later] = [headHeight(0), headHeight(1)];
  const deal = (room: number): Block[][] => paginate(pieces, { first: room - first, later: room - later });

  const margins = format.top + format.bottom + SPARE;
  const longest = Math.floor(format.height * format.pixelsPerPoint);
  // A slip in one piece needs no page number.
  const hasFoot = !format.roll || margins + first + heightOf(pieces) > longest;
  const around = margins + (hasFoot ? pageFoot(plan, MOST_PAGES, MOST_PAGES, context)(width).height : 0);
  const most = longest - around;
  const tallest = first + (pieces[0]?.height ?? 0);
  const room = format.roll ? leastRoom(most, (each) => deal(each).length, tallest) : most;
  const dealt = deal(room);

  const marks = format.roll ? '' : stamps.map(watermark).join('');
  const pages = copies.flatMap((copy) =>
    dealt.map((blocks, page) => {
      const flow = joinBlocks([head(copy, page), ...blocks]).html;
      const foot = hasFoot ? pageFoot(plan, page + 1, dealt.length, context)(width).html : '';
      return `<div class="body"><div class="flow">${flow}</div>${foot}${marks}</div>`;
    }),
  );
  const height = format.roll
    ? Math.ceil(((room + around) * ROLL_SPARE) / format.pixelsPerPoint)
    : format.height;
  return printout(
    { name, width: format.width, height, style: pageStyle(format, room), shared, pages },
    context,
  );
}
