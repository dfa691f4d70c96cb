import type { Query, Books } from '@/data/books/books';
import type { Page, PageArgs } from '@/data/books/page';
import type { Cell, Rows } from '@/spreadsheets/table';

const PAGE_ROWS = 1000;

/** The pages of a list query, each read on its own so that a write can get in between. */
export async function* queryPages<Args extends object, Row, Cursor>(
  books: Books,
  query: Query<Args & PageArgs<Cursor>, Page<Row, Cursor>>,
  args: NoInfer<Args>,
  cells: (row: Row) => Cell[],
): AsyncIterable<Rows> {
  let after: Cursor | undefined;
  do {
    const page: Page<Row, Cursor> = await books.read(query, { ...args, after, size: PAGE_ROWS });
    yield page.rows.map(cells);
    after = page.next ?? undefined;
  } while (after !== undefined);
}
