import { utcOffsetAt } from '@/domain/day';

/** A cell of `quantity` is in thousandths, of `day` is YYYY-MM-DD, and of `date` is an instant or a `Moment`. */
export type ColumnType = 'text' | 'number' | 'quantity' | 'date' | 'day';

export interface Column {
  heading: string;
  type: ColumnType;
  /** In characters, where the type's usual width would not do. */
  width?: number;
}

/** An instant, to be shown as a clock `utcOffset` minutes ahead of UTC showed it. */
export interface Moment {
  at: number;
  utcOffset: number;
}

export type Cell = string | number | Moment | null;
export type Rows = readonly (readonly Cell[])[];

export interface Table {
  columns: readonly Column[];
  /** Reads the rows afresh, a few thousand at most in each page. */
  pages(): AsyncIterable<Rows> | Iterable<Rows>;
  /** Where it is known, progress is exact and a table too long for a sheet is refused before any work. */
  rowCount?: number;
}

const PAGE_ROWS = 1000;
const MINUTE = 60_000;

/** The pages of rows that are already in memory. */
export function* listPages<Row>(rows: readonly Row[], cells: (row: Row) => Cell[]): Iterable<Rows> {
  for (let from = 0; from < rows.length; from += PAGE_ROWS)
    yield rows.slice(from, from + PAGE_ROWS).map(cells);
}

/** Spreadsheets know no time zones: this is the instant at which a UTC clock shows the cell's local time. */
export function wallClock(cell: Exclude<Cell, null>): number {
  if (typeof cell === 'string') return Date.parse(`${cell}T00:00:00Z`);
  return typeof cell === 'number' ? cell + utcOffsetAt(cell) * MINUTE : cell.at + cell.utcOffset * MINUTE;
}
