import type { ZipDeflate as Part } from 'fflate';

import { columnLetters } from '@/domain/import/grid';
import { quantityText } from '@/domain/quantity';

import { wallClock, type Cell, type Column, type ColumnType } from './table';
import type { TableWriter } from './writer';
import { MAIN, OFFICE_TYPE, PROLOG, SHEET_PATH, STYLE, workbookParts, xmlText } from './xlsx-parts';

/** A sheet's rows, less the heading. */
const MAX_ROWS = 1_048_575;
const DAY = 86_400_000;
/** Spreadsheets count days from 30 December 1899. */
const DAYS_BEFORE_1970 = 25_569;
const WIDTHS: Record<ColumnType, number> = { text: 20, number: 11, quantity: 12, date: 18, day: 12 };

function textCell(place: string, style: number, text: string): string {
  return `<c r="${place}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${xmlText(text)}</t></is></c>`;
}

function cellXml(place: string, cell: Cell, type: ColumnType): string {
  if (cell === null || cell === '') return '';
  if (type === 'text') return textCell(place, STYLE.text, String(cell));
  const value =
    type === 'quantity'
      ? quantityText(Number(cell))
      : type === 'number'
        ? Number(cell)
        : wallClock(cell) / DAY + DAYS_BEFORE_1970;
  return `<c r="${place}" s="${STYLE[type]}"><v>${value}</v></c>`;
}

function sheetHead(columns: readonly Column[]): string {
  const widths = columns.map(({ heading, type, width = WIDTHS[type] }, index) => {
    const wide = Math.max(width, heading.length + 2);
    return `<col min="${index + 1}" max="${index + 1}" width="${wide}" customWidth="1"/>`;
  });
  const headings = columns.map(({ heading }, index) =>
    textCell(`${columnLetters(index)}1`, STYLE.heading, heading),
  );
  return `${PROLOG}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`;
}

/** This streams, where SheetJS holds every cell: its writer exhausts a 250 MB heap on 250,000 rows of nine. */
export async function xlsxWriter(columns: readonly Column[], title: string): Promise<TableWriter> {
  const { strToU8, Zip, ZipDeflate } = await import('fflate');
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const open = (path: string): Part => {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    return part;
  };
  for (const [path, xml] of Object.entries(workbookParts(title)))
    open(path).push(strToU8(PROLOG + xml), true);

  const sheet = open(SHEET_PATH);
  sheet.push(strToU8(sheetHead(columns)));
  const places = columns.map(({ type }, index) => ({ type, letters: columnLetters(index) }));
  let line = 1;
  return {
    mimeType: `${OFFICE_TYPE}.sheet`,
    maxRows: MAX_ROWS,
    add(rows) {
      const xml = rows.map((row) => {
        line += 1;
        const cells = places.map(({ type, letters }, index) =>
          cellXml(letters + line, row[index] ?? null, type),
        );
        return `<row r="${line}">${cells.join('')}</row>`;
      });
      sheet.push(strToU8(xml.join('')));
    },
    end() {
      sheet.push(strToU8('</sheetData></worksheet>'), true);
      zip.end();
      return chunks;
    },
  };
}
