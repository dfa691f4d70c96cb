import type { Reader, ReportArgs, ReportSource } from '@/data/reports/reading';

/** Every row of a report. `between` runs after each batch, as a storekeeper might. */
export async function readReport<Row>(
  source: ReportSource<Row>,
  books: Reader,
  args: Partial<ReportArgs> = {},
  between?: () => Promise<unknown>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const batch of source(books, { period: null, now: Date.now(), ...args })) {
    rows.push(...batch.rows);
    await between?.();
  }
  return rows;
}
