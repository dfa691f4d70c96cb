import { MAX_PRINTED_ROWS } from '@/domain/paper';
import { ok, refuse, type Result } from '@/domain/problem';

import { across, framed, stack, text } from './layout/boxes';
import { A4_LANDSCAPE, contentWidth, PAGE_FORMATS } from './layout/page-format';
import { printPages } from './layout/pages';
import type { Printout } from './layout/printout';
import { tablePieces, type TableCell, type TableColumn } from './layout/table';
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
  rows: readonly (readonly TableCell[])[];
  /** Lines below the table: totals, or that there is nothing to show. */
  notes?: readonly string[];
}

const MOST_UPRIGHT_COLUMNS = 6;

export function checkPrintable(rows: number): Result<void> {
  return rows > MAX_PRINTED_ROWS ? refuse({ code: 'tooLongToPrint', rows, max: MAX_PRINTED_ROWS }) : ok();
}

/** Any table on A4, turned on its side when it has many columns. */
export function tablePages(table: TitledTable, context: PrintContext): Result<Printout> {
  const { name, title, subtitle = '', business, columns, rows, notes = [] } = table;
  const printable = checkPrintable(rows.length);
  if (!printable.ok) return printable;

  const format = columns.length > MOST_UPRIGHT_COLUMNS ? A4_LANDSCAPE : PAGE_FORMATS.A4;
  const width = contentWidth(format);
  const titles = stack([text(title, { size: 20, bold: true }), text(subtitle, { size: 11 })]);
  const owner = text(business, { size: 13, bold: true, align: 'end' });
  const head = framed(
    across([{ box: titles }, { box: owner, width: Math.round(width * 0.4) }], 16, 'center'),
    { below: 8, under: 3 },
  );
  const pieces = [
    ...tablePieces(columns, rows, { width, size: 11 }),
    ...notes.map((note) => framed(text(note, { size: 11, bold: true }), { above: 8 })(width)),
  ];
  return ok(printPages({ name, format, masthead: head, runningHead: head, pieces, foot: title }, context));
}
