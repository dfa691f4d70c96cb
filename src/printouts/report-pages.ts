import { sumOf } from '@/domain/collections';
import { pacer, type Watcher } from '@/domain/pace';
import { MAX_PRINTED_ROWS } from '@/domain/printing/paper';
import { refuse, type Result } from '@/domain/problem';
import { formatDateTime, formatDay, formatNumber, formatQuantity } from '@/i18n/format';
import type { Cell, ColumnType, Table } from '@/spreadsheets/table';

import type { Printout } from './layout/printout';
import type { PrintContext } from './print-context';
import { tablePages, type TitledTable } from './table-pages';

const NUMBER_FORMATS = { quantity: formatQuantity, date: formatDateTime, number: formatNumber };

export function cellText(cell: Cell, type: ColumnType): string {
  if (cell === null) return '';
  if (typeof cell === 'object') return formatDateTime(cell.at, cell.utcOffset);
  if (typeof cell === 'string') return type === 'day' ? formatDay(cell) : cell;
  return NUMBER_FORMATS[type === 'quantity' || type === 'date' ? type : 'number'](cell);
}

interface ReportTitles extends Omit<TitledTable, 'columns' | 'rows' | 'notes'> {
  /** Stands in for the rows where there are none. */
  empty: string;
  /** Lines below the table, asked for once it has been read. */
  totals(): string[];
}

/** A spreadsheet's table as A4 pages, less its empty columns. It stops reading once it proves too long to print. */
export async function reportPages(
  table: Table,
  { empty, totals, ...titles }: ReportTitles,
  context: PrintContext,
  watcher?: Watcher,
): Promise<Result<Printout>> {
  const pace = pacer(watcher);
  const rows: string[][] = [];
  for await (const page of table.pages()) {
    if (rows.length + page.length > MAX_PRINTED_ROWS)
      return refuse({ code: 'pdfTooLong', max: MAX_PRINTED_ROWS });
    for (const cells of page)
      rows.push(table.columns.map(({ type }, at) => cellText(cells[at] ?? null, type)));
    const going = await pace(rows.length);
    if (!going.ok) return going;
  }
  // The spare width goes to the column with the most text in all, not to one with a single long note.
  const lengths = table.columns.map(({ type }, at) =>
    type === 'text' ? sumOf(rows, (row) => row[at]?.length ?? 0) : -1,
  );
  const fullest = lengths.indexOf(Math.max(...lengths));
  const columns = table.columns.map(({ heading, type }, at) => ({
    grow: at === fullest,
    title: heading,
    align: type === 'number' || type === 'quantity' ? ('end' as const) : undefined,
  }));
  const isUsed = table.columns.map((_, at) => rows.some((row) => row[at] !== ''));
  const used = <T>(cells: T[]): T[] => cells.filter((_, at) => isUsed[at]);
  const notes = rows.length === 0 ? [empty, ...totals()] : totals();
  return tablePages({ ...titles, columns: used(columns), rows: rows.map(used), notes }, context);
}
