import Papa from 'papaparse';

import { guardText } from '@/domain/import/csv-text';
import { quantityText, type DecimalMark } from '@/domain/quantity';

import { wallClock, type Cell, type Column, type ColumnType } from './table';
import type { TableWriter } from './writer';

/** A spreadsheet may split at any of the usual delimiters, and the rest of the text could then start a formula. */
const needsQuotes = (text: string): boolean => /[,;\t]/.test(text);

function field(cell: Cell, type: ColumnType | undefined, mark: DecimalMark): string {
  if (cell === null || cell === '') return '';
  switch (type) {
    case 'quantity':
      // A fourth decimal shows any reader that 1,005 is not a thousand and five.
      return quantityText(Number(cell), mark).replace(/,\d{3}$/, '$&0');
    case 'number':
      return String(cell).replace('.', mark);
    case 'date':
      return new Date(wallClock(cell)).toISOString().slice(0, 19);
    case 'day':
      return String(cell);
    default:
      return guardText(String(cell));
  }
}

/** Where the comma is the decimal mark, spreadsheets expect semicolons between the fields. */
export function csvWriter(columns: readonly Column[], mark: DecimalMark): TableWriter {
  const delimiter = mark === ',' ? ';' : ',';
  const encoder = new TextEncoder();
  const lines = (rows: string[][]): string => `${Papa.unparse(rows, { delimiter, quotes: needsQuotes })}\r\n`;
  // Without the mark, Excel takes UTF-8 for the system's old code page.
  const chunks = [
    encoder.encode(Papa.BYTE_ORDER_MARK + lines([columns.map(({ heading }) => guardText(heading))])),
  ];
  return {
    mimeType: 'text/csv',
    maxRows: Infinity,
    add(rows) {
      const fields = rows.map((row) => row.map((cell, index) => field(cell, columns[index]?.type, mark)));
      chunks.push(encoder.encode(lines(fields)));
    },
    end: () => chunks,
  };
}
