/** A spreadsheet's number stays a number, since no decimal mark applies to it. Everything else is text. */
export type Cell = string | number;
export type GridRow = readonly Cell[];

/** Cells of one column that are merged into the one at `top`. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

export interface Sheet {
  name: string;
  /** Index 0 is the file's row 1. Rows may differ in length. */
  rows: readonly GridRow[];
  /** What separated the fields, if the file was text. */
  delimiter?: string;
  merges?: readonly Merge[];
  hidden?: boolean;
}

/** A spreadsheet shows 15 digits; anything beyond is the noise of its binary fractions. */
const SHOWN_DIGITS = 15;

export function cellText(cell: Cell | undefined): string {
  if (typeof cell !== 'number') return cell?.trim() ?? '';
  return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(SHOWN_DIGITS)));
}

export function filledCells(row: GridRow | undefined): string[] {
  return row ? row.map(cellText).filter(Boolean) : [];
}

/** 0 is A, and 26 is AA. */
export function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}
