import type { Problem } from '../problem';
import type { DecimalMark } from '../quantity';
import { fileColumns, proposeColumns, type FileColumn } from './columns';
import { judgeDecimalMark } from './decimal-mark';
import type { Columns, Field } from './fields';
import { columnLetters, filledCells, type Sheet } from './grid';
import { findHeader, headerAt, type Header } from './header-row';
import { MOVEMENT_SHEETS, STOCK_SHEETS } from './heading-words';
import { Phrases, wordsOf } from './phrases';
import { unitInHeading } from './unit-words';

/** What the user has decided. Whatever is left out is proposed. */
export interface Choices {
  sheet?: number;
  /** A row's number in the file, or 0 for a list without headings. */
  headerRow?: number;
  columns?: Partial<Columns>;
  decimalMark?: DecimalMark;
}

/** How a sheet is to be read. */
export interface Layout {
  sheet: Sheet;
  header: Header;
  fileColumns: FileColumn[];
  columns: Columns;
  decimalMark: DecimalMark;
  /** The unit that the quantity's heading names, if any. */
  headingUnit: string;
  /** What the user must answer first. Each names its field: a column's, `sheet` or `decimalMark`. */
  questions: Problem[];
  /** The columns that came into question for each field that is asked about. */
  candidates: Partial<Record<Field, FileColumn[]>>;
}

const stockSheets = new Phrases(STOCK_SHEETS);
const movementSheets = new Phrases(MOVEMENT_SHEETS);

function columnName({ heading, index }: FileColumn): string {
  return heading.text || columnLetters(index);
}

/** 0 for a sheet that is no list of items. */
function sheetMerit(sheet: Sheet): number {
  const { columns, unclear } = proposeColumns(fileColumns(sheet.rows, findHeader(sheet.rows)));
  const has = (field: keyof Columns): boolean =>
    columns[field] !== null || unclear.some((doubt) => doubt.field === field && doubt.candidates.length > 0);
  if (!has('name')) return 0;
  const words = wordsOf(sheet.name);
  const byName = movementSheets.areIn(words) ? 0 : stockSheets.are(words) ? 2 : 1;
  return 1 + byName + (has('quantity') ? 3 : 0) + (sheet.hidden ? 0 : 6);
}

/** The sheets with the best claim to be the stock list: one where the choice is clear. */
export function likelySheets(sheets: readonly Sheet[]): Sheet[] {
  const filled = sheets.filter(({ rows }) => rows.some((row) => filledCells(row).length > 0));
  if (filled.length < 2) return filled;
  const merits = filled.map(sheetMerit);
  const best = Math.max(...merits);
  return filled.filter((_, index) => merits[index] === best);
}

/** Proposes the sheet, header, columns and decimal mark, and asks wherever the file leaves a doubt. */
export function proposeLayout(sheets: readonly Sheet[], choices: Choices = {}): Layout {
  const likely =
    choices.sheet === undefined ? likelySheets(sheets) : sheets.slice(choices.sheet, choices.sheet + 1);
  const sheet = likely[0] ?? { name: '', rows: [] };
  const { rows, delimiter } = sheet;
  const header = choices.headerRow === undefined ? findHeader(rows) : headerAt(rows, choices.headerRow);
  const all = fileColumns(rows, header);
  const { columns, unclear } = proposeColumns(all, choices.columns);
  const headingUnit = unitInHeading(all[columns.quantity ?? -1]?.heading.text ?? '');
  const verdict = choices.decimalMark
    ? { mark: choices.decimalMark }
    : judgeDecimalMark({ rows, from: header.body, columns, delimiter, headingUnit });

  const doubts = unclear.map(
    ({ field, candidates }) => [field, candidates.length > 0 ? candidates : all] as const,
  );
  const questions: Problem[] = doubts.map(([field, candidates]) => ({
    code: field === 'sku' ? 'whichSkuColumn' : field === 'name' ? 'whichNameColumn' : 'whichQuantityColumn',
    headings: candidates.slice(0, 12).map(columnName).join(', '),
    field,
  }));
  if ('doubt' in verdict)
    questions.push({ code: 'whichDecimalMark', ...verdict.doubt, field: 'decimalMark' });
  const whichSheet: Problem = {
    code: 'whichSheet',
    sheets: likely.map(({ name }) => name).join(', '),
    field: 'sheet',
  };
  return {
    sheet,
    header,
    fileColumns: all,
    columns,
    decimalMark: 'mark' in verdict ? verdict.mark : '.',
    headingUnit,
    questions: likely.length > 1 ? [whichSheet] : questions,
    candidates: Object.fromEntries(doubts),
  };
}
