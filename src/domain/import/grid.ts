/** A spreadsheet's number stays a number, since no decimal mark applies to it. Its format may name a unit. */
export type Cell = string | number | { value: number; unit: string };
export type GridRow = readonly Cell[];

/** How the first filled cell of a row is set. */
export interface Look {
  bold: boolean;
  indent: number;
}

export interface Sheet {
  name: string;
  /** Index 0 is the file's row 1, here and in `merged` and `looks`. Rows may differ in length. */
  rows: readonly GridRow[];
  /** What shows in the cells that are merged with one above them. */
  merged?: readonly Record<number, Cell>[];
  looks?: readonly (Look | undefined)[];
  /** What separated the fields, if the file was text. */
  delimiter?: string;
  hidden?: boolean;
}

/** A row that holds something, numbered as the user's spreadsheet numbers it. */
export interface Line {
  sheet: Sheet;
  row: number;
  cells: GridRow;
  aboveHeader: boolean;
}

/** A spreadsheet shows 15 digits; anything beyond is the noise of its binary fractions. */
const SHOWN_DIGITS = 15;

export function cellText(cell: Cell | undefined): string {
  if (typeof cell === 'object') return `${cellText(cell.value)} ${cell.unit}`;
  if (typeof cell !== 'number') return cell?.trim() ?? '';
  return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(SHOWN_DIGITS)));
}

export const isFilled = (cell: Cell | undefined): boolean => cellText(cell) !== '';

/** The cell in a column that the file may lack. */
export const cellIn = ({ cells }: Line, column?: { index: number }): Cell => cells[column?.index ?? -1] ?? '';

export function filledCells(row: GridRow | undefined): string[] {
  return row ? row.map(cellText).filter(Boolean) : [];
}

/** 0 is A, and 26 is AA. */
export function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}
