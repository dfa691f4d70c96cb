import { read, set_cptable, SSF, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';

import { isFilled, type Cell, type Look, type Sheet } from '@/domain/import/grid';
import {
  MAX_COLUMNS,
  MAX_OLD_WORKBOOK_BYTES,
  MAX_SHEET_ROWS,
  MB,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
} from '@/domain/import/limits';
import { remembered } from '@/domain/import/phrases';
import { ok, refuse, type Result } from '@/domain/problem';

import { unpackWorkbook } from './unpack-workbook';

// Workbooks from before Excel 97, which accounting programs still write, name a code page.
set_cptable(codePages);

/** A format such as 00000 or 000-0000, which is where a numeric code keeps its leading zeros. */
const PADDED = /^0[0\\ -]*0$/;
const OPTIONS = { dense: true, raw: true, cellNF: true, cellText: false, cellHTML: false };

/** What SheetJS gives of an XLSX file beyond its declared types. */
interface StyledBook extends WorkBook {
  Styles?: { Fonts?: { bold?: number }[]; CellXf?: { fontId: number; alignment?: { indent?: string } }[] };
  Workbook?: { Sheets?: { id?: string; Hidden?: 0 | 1 | 2 }[] };
}

/** The word after the digits in a format such as 0.00" Kgs". */
const unitInFormat = remembered((format) =>
  /^[^;]*[0#] ?["\\]([^;/\d]*\p{L}[^;]*)/u
    .exec(format)?.[1]
    ?.replace(/["\\]|_./g, '')
    .trim(),
);

function cellOf(cell: CellObject | undefined): Cell {
  if (!cell) return '';
  const { t: type, v: value, z: format, f: formula } = cell;
  if (type === 'e') return utils.format_cell(cell) || '#N/A';
  // A formula that was never worked out is not an empty cell, which would count as 0.
  if (Number.isNaN(value) || (formula && value === undefined)) return `=${formula ?? ''}`;
  if (value === undefined) return '';
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value !== 'number') return String(value);
  if (typeof format !== 'string' || format === 'General') return value;
  // Excel makes a date of 1/2, and the date's serial number must not pass for a quantity.
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', value);
  if (format.endsWith('%')) return `${Number((value * 100).toFixed(6))}%`;
  const unit = unitInFormat(format);
  if (unit) return { value, unit };
  return PADDED.test(format) && Number.isInteger(value) ? SSF.format(format, value) : value;
}

function gridOf(sheet: WorkSheet): Pick<Sheet, 'rows' | 'merged'> {
  const rows = Array.from((sheet['!data'] ?? []) as CellObject[][], (cells = []) => {
    const row = Array.from(cells, cellOf);
    while (row.length > 0 && !isFilled(row.at(-1))) row.pop();
    return row;
  });
  while (rows.at(-1)?.length === 0) rows.pop();
  const merged: Record<number, Cell>[] = [];
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const shown = rows[start.r]?.[start.c];
    for (let at = start.r + 1; shown && at <= end.r && at < rows.length; at++)
      (merged[at] ??= {})[start.c] = shown;
  }
  return { rows, merged };
}

function sheetsOf(book: StyledBook, rowStyles?: Map<string, number[]>): Result<Sheet[]> {
  const { SheetNames, Sheets, Workbook, Styles } = book;
  const styles = (Styles?.CellXf ?? []).map(({ fontId, alignment }): Look => ({
    bold: Boolean(Styles?.Fonts?.[fontId]?.bold),
    indent: Number(alignment?.indent ?? 0),
  }));
  const sheets: Sheet[] = [];
  for (const [index, name] of SheetNames.entries()) {
    if (!Sheets[name]) return refuse({ code: 'workbookDamaged' });
    const { id = '', Hidden } = Workbook?.Sheets?.[index] ?? {};
    const { rows, merged } = gridOf(Sheets[name]);
    if (rows.length > MAX_SHEET_ROWS) return refuse(TOO_MANY_ROWS);
    if (rows.some((row) => row.length > MAX_COLUMNS)) return refuse(TOO_MANY_COLUMNS);
    const looks = rowStyles?.get(id)?.map((style) => styles[style]);
    sheets.push({ name, rows, merged, looks, hidden: Boolean(Hidden) });
  }
  return ok(sheets);
}

/** Reads XLSX and ODS, which are `zipped`, or XLS, or the HTML or XML that programs save under that name. */
export async function readWorkbook(source: Uint8Array | string, zipped = false): Promise<Result<Sheet[]>> {
  const isText = typeof source === 'string';
  if (!zipped && source.length > MAX_OLD_WORKBOOK_BYTES)
    return refuse({ code: 'oldWorkbookTooLarge', limitMb: MAX_OLD_WORKBOOK_BYTES / MB });
  try {
    const unpacked = zipped && !isText ? await unpackWorkbook(source) : undefined;
    if (unpacked?.ok === false) return unpacked;
    const book = read(unpacked?.value.bytes ?? source, { ...OPTIONS, type: isText ? 'string' : 'array' });
    return sheetsOf(book, unpacked?.value.rowStyles);
  } catch (error) {
    const message = !zipped && error instanceof Error ? error.message : '';
    if (/password|encrypt/i.test(message)) return refuse({ code: 'workbookLocked' });
    const isOther = isText || /unsupported|cannot find/i.test(message);
    return refuse({ code: isOther ? 'notATable' : 'workbookDamaged' });
  }
}
