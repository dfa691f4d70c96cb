export const PAGE_SIZE = 50;

/** Part of a list. `next` goes back to the query as `after` for the rows that follow, and is null at the end. */
export interface Page<Row, Cursor> {
  rows: Row[];
  next: Cursor | null;
}

export interface PageArgs<Cursor> {
  after?: Cursor;
  size?: number;
}

/** Makes a page of rows that were read with a limit of `size`. */
export function pageOf<Row, Cursor>(
  rows: Row[],
  size: number,
  cursor: (row: Row) => Cursor,
): Page<Row, Cursor> {
  const last = rows[size - 1];
  return { rows, next: last === undefined ? null : cursor(last) };
}
