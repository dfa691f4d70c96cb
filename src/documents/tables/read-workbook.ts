import { read, set_cptable, SSF, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';

import { filledCells, type Cell, type Sheet } from '@/domain/import/grid';
import { MAX_COLUMNS, MAX_ITEM_ROWS, MAX_SHEET_ROWS } from '@/domain/import/limits';
import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

// Workbooks from before Excel 97, which accounting programs still write, name a code page.
set_cptable(codePages);

/** A format such as 00000 or 000-0000, which is where a numeric code keeps its leading zeros. */
const PADDED = /^0[0\\ -]*0$/;
/** Read past the limit, so that a sheet over it shows itself even with a few empty rows there. */
const SPARE_ROWS = 1000;

function cellOf(cell: CellObject | undefined): Cell {
  if (!cell) return '';
  const { t: type, v: value, z: format, f: formula } = cell;
  if (type === 'e') return utils.format_cell(cell) || '#N/A';
  // A formula that was never worked out is not an empty cell, which would count as 0.
  if (type === 'z' || value === undefined) return formula ? `=${formula}` : '';
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value !== 'number') return String(value);
  if (typeof format !== 'string' || format === 'General') return value;
  // Excel makes a date of 1/2, and the date's serial number must not pass for a quantity.
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', value);
  return PADDED.test(format) && Number.isInteger(value) ? SSF.format(format, value) : value;
}

function parse(source: Uint8Array | string): Result<WorkBook> {
  try {
    return ok(
      read(source, {
        type: typeof source === 'string' ? 'string' : 'array',
        dense: true,
        raw: true,
        cellNF: true,
        cellText: false,
        cellHTML: false,
        sheetStubs: true,
        sheetRows: MAX_SHEET_ROWS + SPARE_ROWS,
      }),
    );
  } catch (error) {
    const message = error instanceof Error ? error.message : '';
    if (/password|encrypt/i.test(message)) return refuse({ code: 'workbookLocked' });
    return refuse({
      code:
        typeof source === 'string' || /unsupported|cannot find/i.test(message)
          ? 'notATable'
          : 'workbookDamaged',
    });
  }
}

async function rowsOf(sheet: WorkSheet, watcher: Watcher): Promise<Result<Cell[][]>> {
  const pace = pacer(watcher);
  const rows: Cell[][] = [];
  for (const cells of (sheet['!data'] ?? []) as (CellObject[] | undefined)[]) {
    const row = Array.from(cells ?? [], cellOf);
    while (row.at(-1) === '') row.pop();
    if (row.length > MAX_COLUMNS) return refuse({ code: 'tooManyColumns', max: MAX_COLUMNS });
    if (rows.length < MAX_SHEET_ROWS) rows.push(row);
    else if (filledCells(row).length > 0) return refuse({ code: 'tooManyRows', max: MAX_ITEM_ROWS });
    const going = await pace(rows.length);
    if (!going.ok) return going;
  }
  return ok(rows);
}

/** Reads XLSX, XLS and ODS, and the HTML or XML that programs save under those names. */
export async function readWorkbook(source: Uint8Array | string, watcher: Watcher): Promise<Result<Sheet[]>> {
  const book = parse(source);
  if (!book.ok) return book;
  const sheets: Sheet[] = [];
  for (const [index, name] of book.value.SheetNames.entries()) {
    const sheet = book.value.Sheets[name];
    if (!sheet) return refuse({ code: 'workbookDamaged' });
    const rows = await rowsOf(sheet, watcher);
    if (!rows.ok) return rows;
    const merges = (sheet['!merges'] ?? []).map(({ s, e }) => ({ column: s.c, top: s.r, bottom: e.r }));
    sheets.push({
      name,
      rows: rows.value,
      merges,
      hidden: Boolean(book.value.Workbook?.Sheets?.[index]?.Hidden),
    });
  }
  return ok(sheets);
}
