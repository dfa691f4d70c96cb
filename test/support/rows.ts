import type { Books } from '@/data/books/books';

/** Every row of every table, to prove that something changed nothing. */
export function allRows(books: Books) {
  return books.borrow(async (connection) => {
    const tables = await connection.query(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    );
    const rows: Record<string, unknown[][]> = {};
    for (const [name] of tables) rows[String(name)] = await connection.query(`SELECT * FROM "${name}"`);
    return rows;
  });
}
