import { read, set_cptable, SSF, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';
import { unzipSync } from 'fflate';

import { filledCells, type Cell, type Merge, type Sheet } from '@/domain/import/grid';
import {
  inMegabytes,
  MAX_COLUMNS,
  MAX_ITEM_ROWS,
  MAX_SHEET_ROWS,
  MAX_UNPACKED_BYTES,
} from '@/domain/import/limits';
import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import { splitXlsx, type ZipEntry } from './split-xlsx';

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

/** A sheet whose rows arrive in any order. */
interface Growing extends Sheet {
  rows: Cell[][];
  merges: Merge[];
}

type Step = () => Promise<Result<void>>;

async function addRows(sheet: Growing, part: WorkSheet, step: Step): Promise<Result<void>> {
  for (const { s, e } of part['!merges'] ?? []) sheet.merges.push({ column: s.c, top: s.r, bottom: e.r });
  for (const [place, cells] of Object.entries((part['!data'] ?? []) as CellObject[][])) {
    const row = Array.from(cells ?? [], cellOf);
    while (row.at(-1) === '') row.pop();
    if (row.length > MAX_COLUMNS) return refuse({ code: 'tooManyColumns', max: MAX_COLUMNS });
    if (filledCells(row).length > 0) {
      if (Number(place) >= MAX_SHEET_ROWS) return refuse({ code: 'tooManyRows', max: MAX_ITEM_ROWS });
      while (sheet.rows.length < Number(place)) sheet.rows.push([]);
      sheet.rows[Number(place)] = row;
    }
    const going = await step();
    if (!going.ok) return going;
  }
  return ok();
}

/** Reads a workbook from its parts: XLSX, XLS and ODS, and the HTML or XML that programs save under those names. */
export async function readWorkbook(
  parts: Iterable<Uint8Array | string>,
  watcher: Watcher,
): Promise<Result<Sheet[]>> {
  const pace = pacer(watcher);
  let rowsRead = 0;
  const sheets: Growing[] = [];
  for (const part of parts) {
    const book = parse(part);
    if (!book.ok) return book;
    const { SheetNames, Sheets, Workbook } = book.value;
    for (const [index, name] of SheetNames.entries()) {
      const hidden = Boolean(Workbook?.Sheets?.[index]?.Hidden);
      const sheet = (sheets[index] ??= { name, rows: [], merges: [], hidden });
      if (!Sheets[name]) return refuse({ code: 'workbookDamaged' });
      const added = await addRows(sheet, Sheets[name], () => pace(++rowsRead));
      if (!added.ok) return added;
    }
  }
  return ok(sheets);
}

/** The zip's directory tells its unpacked size before anything is unpacked. */
export async function readZippedWorkbook(bytes: Uint8Array, watcher: Watcher): Promise<Result<Sheet[]>> {
  try {
    const entries: ZipEntry[] = [];
    unzipSync(bytes, { filter: (entry) => entries.push(entry) < 0 });
    if (entries.reduce((sum, { originalSize }) => sum + originalSize, 0) > MAX_UNPACKED_BYTES)
      return refuse({ code: 'unpacksTooLarge', limitMb: inMegabytes(MAX_UNPACKED_BYTES) });
    return await readWorkbook(splitXlsx(bytes, entries), watcher);
  } catch {
    return refuse({ code: 'workbookDamaged' });
  }
}
