import { Column, is, type SQLWrapper } from 'drizzle-orm';

type Select<Row> = PromiseLike<Row[]> & { values(): unknown };

/**
 * The rows of a query that selects exactly these fields, none nested or with `mapWith`.
 * Drizzle works out each field's decoder anew for every value, which takes as long as SQLite does to find the rows.
 */
export async function quickRows<Row>(fields: Record<string, SQLWrapper>, query: Select<Row>): Promise<Row[]> {
  const readers = Object.entries(fields).map(([key, field], at) => ({
    key,
    at,
    column: is(field, Column) && field,
  }));
  return ((await query.values()) as unknown[][]).map((values) => {
    const row: Record<string, unknown> = {};
    for (const { key, at, column } of readers) {
      const value = values[at];
      row[key] = column && value !== null ? column.mapFromDriverValue(value) : value;
    }
    return row as Row;
  });
}
