import { across, blank, framed, stack, text, type Block, type Box, type Part } from './boxes';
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
  /** Is given its width first, since a figure that wraps can be misread. */
  whole?: boolean;
}

/** A cell's text, or its text with a note in smaller type below. */
export type TableCell = string | { text: string; note: string; bold?: boolean };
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

function isBold(cell: TableCell = ''): boolean {
  return typeof cell === 'object' && cell.bold === true;
}

/** Each column gets what it needs. Where that is too much, the widest ones give way, and the growing one last. */
function shareWidth(
  columns: readonly TableColumn[],
  needs: readonly number[],
  growing: number,
  room: number,
): number[] {
  const weight = (index: number): number => (columns[index]!.whole ? 20 : index === growing ? 2 : 1);
  const order = [...needs.keys()].sort((a, b) => needs[a]! / weight(a) - needs[b]! / weight(b));
  const widths = [...needs];
  let free = room;
  let shares = sum(order.map(weight));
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
        (most, row) =>
          Math.max(most, textWidth(mainText(row[index]), { size, bold: bold || isBold(row[index]) })),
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

interface TableStyle {
  width: number;
  size: number;
  /** Has a rule down each side. */
  boxed?: boolean;
}

/** The space around a row, and the weight of the rule over and under it. */
interface RowFrame {
  above?: number;
  below?: number;
  over?: number;
  under?: number;
}

/** Makes a table's rows, each a piece under a heading that every page repeats. */
export interface RuledTable {
  row(cells: readonly TableCell[], frame?: RowFrame): Piece;
  /** A row that starts at the growing column and runs to the table's end, which is `noteWidth` away. */
  note(part: Part, frame: RowFrame): Piece;
  noteWidth: number;
}

/** From a boxed table's outer edge to its text. */
export const TABLE_INSET = 7;

export function ruledTable(
  columns: readonly TableColumn[],
  rows: TableRows,
  { width, size, boxed }: TableStyle,
): RuledTable {
  const inner = boxed ? width - 2 * TABLE_INSET : width;
  const handwritten = columns.some((column) => column.writeIn);
  const needs = widthsNeeded(columns, rows, size);
  const gaps = columns.length - 1;
  const gap = Math.max(GAP.least, Math.min(GAP.most, Math.floor((inner - sum(needs)) / (gaps || 1))));
  const chosen = columns.findIndex((column) => column.grow);
  const growing = chosen >= 0 ? chosen : needs.indexOf(Math.max(...needs));
  const widths = shareWidth(columns, needs, growing, inner - gap * gaps);
  const noteWidth = inner - sum(widths.slice(0, growing)) - gap * growing;
  const line = (cell: (column: TableColumn, index: number) => Part): Box =>
    across(
      columns.map((column, index) => ({ box: cell(column, index), width: widths[index] })),
      gap,
      handwritten ? 'center' : 'stretch',
    );
  const sides = boxed ? { border: 1, sides: TABLE_INSET - 1 } : {};
  const ruled = (box: Box, frame?: RowFrame): Block =>
    framed(box, { ...sides, above: 3, below: 3, over: 0, under: 1, ...frame })(width);

  const titles = line(({ title, align }) => text(title, { ...titleFont(size), align }));
  const heading = ruled(titles, { above: 4, below: 4, over: boxed ? 2 : 0, under: 2 });
  return {
    noteWidth,
    note: (part, frame) => ({
      ...ruled(across([{ box: null }, { box: part, width: noteWidth }], 0), frame),
      heading,
    }),
    row(row, frame) {
      const cells = line(({ align, bold, writeIn }, index) => {
        const cell = row[index];
        if (writeIn && !mainText(cell)) return framed(blank(WRITE_IN.height), { border: 1 });
        const notes = typeof cell === 'object' ? cell.note.split('\n') : [];
        return stack([
          text(mainText(cell), { size, bold: bold || isBold(cell), align }),
          ...notes.map((note) => text(note, { size: Math.max(8, size - 2), align })),
        ]);
      });
      return { ...ruled(cells, frame), heading };
    },
  };
}
