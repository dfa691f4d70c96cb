import { PAD } from '@/domain/records/signature';

import type { Fact, SignatureSpace } from './wording';
import { across, blank, framed, stack, text, type Box, type Part, type TextStyle } from '../layout/boxes';
import { qrCode } from '../layout/codes';
import { escapeHtml } from '../layout/escape';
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

export function qrBox(content: string, size: number): Box {
  const { modules, path } = qrCode(content);
  const html = `<svg style="margin:0 auto" width="${size}" height="${size}" viewBox="0 0 ${modules} ${modules}"><path d="${path}"/></svg>`;
  return () => ({ html, height: size });
}

/** In pixels, however small the box. */
const PEN = 1.4;

function ink(path: string, height: number): Box {
  const html =
    `<svg width="100%" height="${height}" viewBox="0 0 ${PAD.width} ${PAD.height}"><path d="${escapeHtml(path)}" ` +
    `fill="none" stroke="#000" stroke-width="${(PEN * PAD.height) / height}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return () => ({ html, height });
}

export function signatureBox({ label, name, path }: SignatureSpace, size: number, room: number): Box {
  const content = stack([
    text(label, { size, bold: true }),
    path ? ink(path, room) : blank(room),
    text(name, { size }),
  ]);
  return framed(content, { border: 1, above: 3, below: 3, sides: 6, fill: true });
}

/** The last line stays with what closes the record. */
export function keepLast<T>(pieces: readonly T[]): T[] {
  return pieces.map((piece, index) =>
    index === pieces.length - 1 ? { ...piece, keepWithNext: true } : piece,
  );
}
