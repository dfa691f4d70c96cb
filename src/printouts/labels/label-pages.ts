import { sumOf } from '@/domain/collections';
import {
  LABEL_STOCKS,
  MAX_LABELS,
  mostUsedLabels,
  type LabelFormat,
  type LabelItem,
  type LabelStock,
} from '@/domain/printing/label';
import { ok, problemsOf, refuse, type Problem, type Result } from '@/domain/problem';
import { ONE, type Quantity } from '@/domain/quantity';
import { inTurn } from '@/i18n/order';
import type { Translate } from '@/i18n/t';

import { POINTS_PER_MM } from '../layout/page-format';
import { printout, type Printout } from '../layout/printout';
import { inPrintLocale, type PrintContext } from '../print-context';
import { labelFace, type Face } from './label-face';

export interface LabelOrder extends LabelFormat {
  wanted: readonly { item: LabelItem; copies: number }[];
  /** Places left empty on the first sheet. */
  used?: number;
}

/** The white above and below a label on plain roll paper, with the line to cut along. */
const CUT_MARGIN = 2;
/** A page's box stops short of the paper's foot, or rounding could start a blank page. */
const SPARE = 1;

export function labelField({ id, pack }: LabelItem): string {
  return `label-${id}-${pack?.id ?? 0}`;
}

/** "1 box = 100 pcs", or nothing on the label of one unit. */
export function packHolds({ pack, unit }: LabelItem, t: Translate): string {
  if (!pack) return '';
  const amount = (quantity: Quantity, name = ''): string => t('common.amount', { quantity, unit: name });
  return inTurn([amount(ONE, pack.name), amount(pack.size, unit?.code)], ' = ');
}

function insetAbove({ paper, inset }: LabelStock): number {
  return paper.height === 'continuous' ? CUT_MARGIN : inset;
}

/** A strip is never wider than it is long, or the print service would turn it on its side. */
function paperLength(stock: LabelStock, labels: number): number {
  const { paper, rows, height } = stock;
  if (paper.height !== 'continuous') return paper.height;
  return Math.max(paper.width, Math.ceil(labels / Math.ceil(labels / rows)) * height);
}

// Labels must meet their die cuts whatever an engine's pixel is, so every place is a share of the paper's width.
function labelPage(faces: readonly (Face | null)[], stock: LabelStock, length: number): string {
  const { paper, columns, rows, width, height, gap, inset } = stock;
  const continuous = paper.height === 'continuous';
  const start = (paper.width - columns * (width + gap) + gap) / 2 + inset;
  const top = (continuous ? 0 : (length - rows * height) / 2) + insetAbove(stock);
  const share = (millimetres: number): string => `${((100 * millimetres) / paper.width).toFixed(3)}%`;

  let codes = '';
  let words = '';
  for (const [place, face] of faces.entries()) {
    if (!face) continue;
    const x = start + (place % columns) * (width + gap);
    const y = top + Math.floor(place / columns) * height;
    codes += `<g transform="translate(${x} ${y})">${face.code}</g>`;
    if (continuous && place > 0)
      codes += `<path class="cut" d="M${x} ${y - CUT_MARGIN}h${width - 2 * inset}"/>`;
    const box = `left:${share(x + face.words.x)};margin-top:${share(y + face.words.y)};width:${share(face.words.width)}`;
    words += `<div class="words" style="${box}">${face.words.html}</div>`;
  }
  const view = `0 0 ${paper.width} ${length - SPARE}`;
  return `<div style="padding-top:${share(length - SPARE)}"></div><svg viewBox="${view}" preserveAspectRatio="none">${codes}</svg>${words}`;
}

const STYLE =
  '.page>svg{position:absolute;top:0;left:0;width:100%;height:100%}.words{position:absolute;top:0}' +
  '.cut{stroke:#000;stroke-width:.15;stroke-dasharray:1}';

/** Names every item whose code would not scan, each at its own field. */
export function labelPages(order: LabelOrder, context: PrintContext): Result<Printout> {
  const stock: LabelStock = LABEL_STOCKS[order.stock];
  const total = sumOf(order.wanted, ({ copies }) => copies);
  if (total === 0) return refuse({ code: 'noLabels' });
  if (total > MAX_LABELS) return refuse({ code: 'tooManyLabels', labels: total, max: MAX_LABELS });

  const room = { width: stock.width - 2 * stock.inset, height: stock.height - 2 * insetAbove(stock) };
  const places = Array<Face | null>(Math.min(order.used ?? 0, mostUsedLabels(stock))).fill(null);
  const problems: Problem[] = [];
  for (const { item, copies } of order.wanted.filter((each) => each.copies > 0)) {
    const name = context.sample ? `${context.t('printing.paper.sample')} · ${item.name}` : item.name;
    const holds = inPrintLocale(context, () => packHolds(item, context.t));
    const face = labelFace({ ...item, name, holds }, order.code, room);
    if (face.ok) places.push(...Array<Face>(copies).fill(face.value));
    problems.push(...problemsOf(face).map((problem) => ({ ...problem, field: labelField(item) })));
  }
  if (problems.length > 0) return refuse(...problems);

  const length = paperLength(stock, total);
  const perPage = stock.columns * Math.min(stock.rows, Math.floor(length / stock.height));
  const pages = Array.from({ length: Math.ceil(places.length / perPage) }, (_, page) =>
    labelPage(places.slice(page * perPage, (page + 1) * perPage), stock, length),
  );
  const size = {
    width: Math.round(stock.paper.width * POINTS_PER_MM),
    height: Math.round(length * POINTS_PER_MM),
  };
  return ok(printout({ name: context.t('printing.labels.title'), ...size, style: STYLE, pages }, context));
}
