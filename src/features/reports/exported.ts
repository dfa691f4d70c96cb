import { withoutMarks } from '@/common/tables/table-spec';
import type { Books, Db } from '@/data/books/books';
import type { ReportArgs } from '@/data/reports/reading';
import { getFeatures } from '@/data/settings/features';
import { listStores } from '@/data/stores/stores';
import { t } from '@/i18n/t';
import type { Cell, Table } from '@/spreadsheets/table';

import type { ColumnName } from './definitions/parts';
import type { Report } from './definitions/report';
import { Tally } from './table/arrange';

export interface ReportTable extends Table {
  /** The totals of each group, of the pages that were last read. */
  totals(): string[];
}

/** Words stand in the first column of text, since a column of dates can hold none. */
function withWords({ columns }: Pick<Table, 'columns'>, words: string, cells: readonly Cell[] = []): Cell[] {
  const first = columns.findIndex(({ type }) => type === 'text');
  return columns.map((_, at) => (at === first ? words : (cells[at] ?? null)));
}

/** The report's rows, and then its totals by unit. Each reading of its pages starts from the books as they are then. */
export function reportTable(
  report: Report,
  books: Books,
  args: ReportArgs,
  beforeTotals: Cell[][] = [],
): ReportTable {
  const columns = report.columns();
  let totals: string[] = [];
  return {
    columns,
    totals: () => totals,
    async *pages() {
      const tally = new Tally(columns);
      let previous: unknown;
      totals = [];
      for await (const { rows } of report.source(books, args)) {
        yield rows.map((row) => {
          const total = report.total?.(row, previous);
          if (total) totals.push(total);
          previous = row;
          const cells = report.cells(row);
          tally.add(cells);
          return cells;
        });
      }
      const sums = tally.totals().map((cells) => withWords({ columns }, t('reports.table.total'), cells));
      if (sums.length > 0) yield [...beforeTotals, ...sums];
    },
  };
}

/**
 * The screen and the PDF drop a column once it proves empty. A sheet's headings are written before its rows, so it asks
 * which features the books use instead.
 */
async function unusedColumns(db: Db, storeId: number | undefined): Promise<(ColumnName | false)[]> {
  return [
    (await listStores(db)).length < 2 && 'store',
    !(await getFeatures(db)).lots && 'lot',
    storeId === undefined && 'transferred',
  ];
}

/** The report as a spreadsheet. An empty row keeps the totals out of a sort or a filter of the rows above. */
export async function reportSheet(report: Report, books: Books, args: ReportArgs): Promise<Table> {
  const table = reportTable(report, books, args, [[]]);
  const unused = await books.read(unusedColumns, args.storeId);
  const kept = report.columns().flatMap(({ name }, at) => (unused.includes(name) ? [] : at));
  const columns = table.columns.filter((_, at) => kept.includes(at));
  return {
    columns,
    async *pages() {
      for await (const page of table.pages()) yield page.map((cells) => kept.map((at) => cells[at] ?? null));
      yield table.totals().map((total) => withWords({ columns }, withoutMarks(total)));
    },
  };
}
