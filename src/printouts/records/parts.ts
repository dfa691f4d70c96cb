import { PAD } from '@/domain/records/signature';

import type { Fact, SignatureSpace } from './wording';
import { across, blank, framed, stack, text, type Box, type Part, type TextStyle } from '../layout/boxes';
import { qrCode } from '../layout/codes';
import { escapeHtml } from '../layout/escape';
import { DOTS_PER_PIXEL } from '../layout/page-format';
import type { Pages } from '../layout/pages';

/** How a record is arranged on one kind of paper. */
export type RecordLayout = Pick<Pages, 'masthead' | 'runningHead' | 'pieces'>;

export function labelled({ label, value }: Fact, labelSize: number, style: TextStyle): Box {
  return stack([text(label, { size: labelSize, align: style.align }), text(value, style)]);
}

/** Boxes side by side in as many rows as they need. Those of the last row share all of its width. */
export function inRows(boxes: readonly Part[], columns: number, gap: number): Box[] {
  return Array.from({ length: Math.ceil(boxes.length / columns) }, (_, row) =>
    across(
      boxes.slice(row * columns, (row + 1) * columns).map((box) => ({ box })),
      gap,
    ),
  );
}

/**
 * A QR module is a whole number of a thermal head's dots. With fewer than four it scans badly, so a long code is drawn
 * larger than the size asked for.
 */
const MODULE_DOTS = { least: 4, most: 6 };

export function qrCell(content: string, most: number): { box: Box; width: number } {
  const { modules, path } = qrCode(content);
  const fitting = Math.floor((most * DOTS_PER_PIXEL) / modules);
  const moduleSize = Math.max(MODULE_DOTS.least, Math.min(MODULE_DOTS.most, fitting)) / DOTS_PER_PIXEL;
  // Engines round a drawing's box to whole pixels, so the box is whole and the code keeps its size inside it.
  const width = Math.ceil(modules * moduleSize);
  const view = (width / moduleSize).toFixed(3);
  const html = `<svg style="margin:0 auto" width="${width}" height="${width}" viewBox="0 0 ${view} ${view}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
  return { width, box: () => ({ html, height: width }) };
}

/** In pixels, however small the box. */
const PEN = 1.4;

export function roomToSign(path: string | undefined, height: number): Box {
  if (!path) return blank(height);
  const html =
    `<svg width="100%" height="${height}" viewBox="0 0 ${PAD.width} ${PAD.height}"><path d="${escapeHtml(path)}" ` +
    `fill="none" stroke="#000" stroke-width="${(PEN * PAD.height) / height}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return () => ({ html, height });
}

export function signatureBox({ label, name, path }: SignatureSpace, size: number, room: number): Box {
  const content = stack([text(label, { size, bold: true }), roomToSign(path, room), text(name, { size })]);
  return framed(content, { border: 1, above: 3, below: 3, sides: 6, fill: true });
}

/** The last line stays with what closes the record. */
export function keepLast<T>(pieces: readonly T[]): T[] {
  return pieces.map((piece, index) =>
    index === pieces.length - 1 ? { ...piece, keepWithNext: true } : piece,
  );
}
