import { MAX_PRINTED_ROWS } from '@/domain/printing/paper';
import { ok, refuse, type Result } from '@/domain/problem';

import { across, framed, stack, text } from './layout/boxes';
import { A4_LANDSCAPE, contentWidth, PAGE_FORMATS, type PageFormat } from './layout/page-format';
import { printPages } from './layout/pages';
import type { Printout } from './layout/printout';
import { ruledTable, tableWidth, type TableColumn, type TableRows } from './layout/table';
import type { PrintContext } from './print-context';

export interface TitledTable {
  /** Names the PDF, without its extension. */
  name: string;
  title: string;
  /** The period, say. */
  subtitle?: string;
  business: string;
  columns: readonly TableColumn[];
  /** Plain text, already formatted. */
  rows: TableRows;
  /** Lines below the table: totals, or that there is nothing to show. */
  notes?: readonly string[];
}

const MOST_UPRIGHT_COLUMNS = 6;
const TYPE = { usual: 11, small: 10 };

/** Upright where the rows fit, then on its side, and only then in smaller type. */
function fitting({ columns, rows }: TitledTable): { format: PageFormat; size: number } {
  const upright = { format: PAGE_FORMATS.A4, size: TYPE.usual };
  // A sheet to write on goes on a clipboard.
  if (columns.length <= MOST_UPRIGHT_COLUMNS || columns.some(({ writeIn }) => writeIn)) return upright;
  const needed = tableWidth(columns, rows, TYPE.usual);
  if (needed <= contentWidth(upright.format)) return upright;
  return { format: A4_LANDSCAPE, size: needed <= contentWidth(A4_LANDSCAPE) ? TYPE.usual : TYPE.small };
}

export function checkPrintable(rows: number): Result<void> {
  return rows > MAX_PRINTED_ROWS ? refuse({ code: 'tooLongToPrint', rows, max: MAX_PRINTED_ROWS }) : ok();
}

/** Any table on A4, turned on its side when it is too wide. */
export function tablePages(table: TitledTable, context: PrintContext): Result<Printout> {
  const { name, title, subtitle = '', business, columns, rows, notes = [] } = table;
  const printable = checkPrintable(rows.length);
  if (!printable.ok) return printable;

  const { format, size } = fitting(table);
  const width = contentWidth(format);
  const titles = stack([text(title, { size: 20, bold: true }), text(subtitle, { size: 11 })]);
  const owner = text(business, { size: 13, bold: true, align: 'end' });
  const head = framed(
    across([{ box: titles }, { box: owner, width: Math.round(width * 0.4) }], 16, 'center'),
    { below: 8, under: 3 },
  );
  const ruled = ruledTable(columns, rows, { width, size });
  const pieces = [
    ...rows.map((row) => ruled.row(row)),
    ...notes.map((note) => framed(text(note, { size: 11, bold: true }), { above: 8 })(width)),
  ];
  return ok(printPages({ name, format, masthead: head, runningHead: head, pieces, foot: title }, context));
}
