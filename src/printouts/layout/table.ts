import { across, blank, framed, stack, text, type Box } from './boxes';
import { textWidth, type Font } from './measure';
import type { Piece } from './paginate';

export interface TableColumn {
  title: string;
  align?: 'start' | 'end';
  bold?: boolean;
  /** Leaves room to write in by hand, as on a count sheet. */
  writeIn?: boolean;
  /** Takes the width that is left over. By default, the column with the longest text does. */
  grow?: boolean;
}

/** A cell's text, or its text with a note in smaller type below. */
export type TableCell = string | { text: string; note: string };
export type TableRows = readonly (readonly TableCell[])[];

/** Between columns: the most where there is room, so that figures do not run together. */
const GAP = { least: 10, most: 22 };
const WRITE_IN = { width: 96, height: 20 };

function titleFont(size: number): Font {
  return { size: size - 1, bold: true };
}

function mainText(cell: TableCell = ''): string {
  return typeof cell === 'string' ? cell : cell.text;
}

/** Each column gets what it needs. Where that is too much, the widest ones give way, and the growing one last. */
function shareWidth(needs: readonly number[], growing: number, room: number): number[] {
  const weight = (index: number): number => (index === growing ? 2 : 1);
  const order = [...needs.keys()].sort((a, b) => needs[a]! / weight(a) - needs[b]! / weight(b));
  const widths = [...needs];
  let free = room;
  let shares = needs.length + 1;
  for (const index of order) {
    widths[index] = Math.min(needs[index]!, Math.floor((free * weight(index)) / shares));
    free -= widths[index];
    shares -= weight(index);
  }
  widths[growing]! += free;
  return widths;
}

/** The width at which none of a column's cells wraps. */
function widthsNeeded(columns: readonly TableColumn[], rows: TableRows, size: number): number[] {
  return columns.map(({ title, bold, writeIn }, index) =>
    Math.ceil(
      rows.reduce(
        (most, row) => Math.max(most, textWidth(mainText(row[index]), { size, bold })),
        Math.max(textWidth(title, titleFont(size)), writeIn ? WRITE_IN.width : 0),
      ),
    ),
  );
}

function sum(widths: readonly number[]): number {
  return widths.reduce((all, width) => all + width, 0);
}

/** The least width in which every row takes one line. */
export function tableWidth(columns: readonly TableColumn[], rows: TableRows, size: number): number {
  return sum(widthsNeeded(columns, rows, size)) + GAP.least * (columns.length - 1);
}

/** A ruled table, as one piece for each row under a heading that every page repeats. */
export function tablePieces(
  columns: readonly TableColumn[],
  rows: TableRows,
  { width, size }: { width: number; size: number },
): Piece[] {
  const handwritten = columns.some((column) => column.writeIn);
  const needs = widthsNeeded(columns, rows, size);
  const gaps = columns.length - 1;
  const gap = Math.max(GAP.least, Math.min(GAP.most, Math.floor((width - sum(needs)) / (gaps || 1))));
  const chosen = columns.findIndex((column) => column.grow);
  const growing = chosen >= 0 ? chosen : needs.indexOf(Math.max(...needs));
  const widths = shareWidth(needs, growing, width - gap * gaps);
  const line = (cell: (column: TableColumn, index: number) => Box | null): Box =>
    across(
      columns.map((column, index) => ({ box: cell(column, index), width: widths[index] })),
      gap,
      handwritten ? 'center' : 'stretch',
    );

  const titles = line(({ title, align }) => text(title, { ...titleFont(size), align }));
  const heading = framed(titles, { above: 4, below: 4, under: 2 })(width);
  return rows.map((row) => {
    const cells = line(({ align, bold, writeIn }, index) => {
      const cell = row[index];
      if (writeIn && !mainText(cell)) return framed(blank(WRITE_IN.height), { border: 1 });
      const note = typeof cell === 'object' ? cell.note : '';
      return stack([text(mainText(cell), { size, bold, align }), text(note, { size: size - 2, align })]);
    });
    return { ...framed(cells, { above: 3, below: 3, under: 1 })(width), heading };
  });
}
