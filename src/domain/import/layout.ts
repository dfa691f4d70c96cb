import { ok, problemsOf, type Problem } from '../problem';
import type { DecimalMark } from '../quantity';
import { fileColumns, type ChosenColumns, type ColumnProposal, type FileColumn } from './columns';
import { judgeDecimalMark } from './decimal-mark';
import { proposeWithExtras, type ExtraChoices, type ExtraLayout } from './extras/layout';
import { skipped, type Finding } from './findings';
import { filledCells, isFilled, type Line, type Sheet } from './grid';
import { findHeader, headerAt, isAnotherHeader, type Header } from './header-row';
import { MOVEMENT_SHEETS } from './heading-words';
import { Phrases, wordsOf } from './phrases';

/** What the user has decided. Whatever is left out is proposed. */
export interface Choices extends ExtraChoices {
  /** By name. */
  sheets?: readonly string[];
  /** A row's number in the file, or 0 for a list without headings. */
  headerRow?: number;
  /** Headings that the header is known to have. */
  headings?: readonly string[];
  /** For each of the layout's lists, by its place among them. */
  columns?: Record<number, ChosenColumns>;
  decimalMark?: DecimalMark;
}

/** The rows under one set of headings, from every section and sheet that has those headings. */
export interface List extends ColumnProposal, ExtraLayout {
  header: Header;
  lines: Line[];
  fileColumns: FileColumn[];
  decimalMark: DecimalMark;
  /** What the user must answer first. Each names its field: a column's, `decimalMark` or `dateOrder`. */
  questions: Problem[];
}

/** How a file is to be read. Each filled row of the sheets that are taken is in a list or in `headingRows`. */
export interface Layout {
  sheets: Sheet[];
  /** The sheets that look like stock lists. */
  likely: Sheet[];
  lists: List[];
  headingRows: Finding[];
  /** What holds something and is not read. */
  leftOut: Record<'sheets' | 'columns', string[]>;
  questions: Problem[];
}

const movementSheets = new Phrases(MOVEMENT_SHEETS);
const SAMPLE_ROWS = 300;

export const namesOf = (all: readonly { name: string }[]): string[] => [
  ...new Set(all.map(({ name }) => name)),
];

function listsOf(sheets: readonly Sheet[], choices: Choices): Pick<Layout, 'lists' | 'headingRows'> {
  const sections = new Map<string, Pick<List, 'header' | 'lines'>>();
  const headingRows: Finding[] = [];
  for (const source of sheets) {
    // Rows are known by their sheet's name only where there are several sheets.
    const sheet = sheets.length > 1 ? source : { ...source, name: '' };
    const { rows } = sheet;
    const { headerRow: chosen } = choices;
    const main = chosen === undefined ? findHeader(rows, choices.headings) : headerAt(rows, chosen);
    const mainTexts = filledCells(rows[main.row - 1]);
    const headers = [main];
    for (let row = (chosen ?? 0) + 1; row <= rows.length && chosen !== 0; row++) {
      if (!isAnotherHeader(rows[row - 1] ?? [], mainTexts)) continue;
      const header = headerAt(rows, row);
      if (header.lastRow < main.row || row > main.lastRow) headers.push(header);
      row = header.lastRow;
    }
    headers.sort((a, b) => a.row - b.row);
    for (const [at, header] of headers.entries()) {
      const key = header.headings.join('\t').trimEnd().toLowerCase();
      const section = sections.get(key) ?? { header, lines: [] };
      for (let row = at > 0 ? header.row : 1; row < (headers[at + 1]?.row ?? rows.length + 1); row++) {
        const line = { sheet, row, cells: rows[row - 1] ?? [], aboveHeader: row < header.row };
        if (!line.cells.some(isFilled)) continue;
        if (row > header.lastRow || (line.aboveHeader && chosen === undefined)) section.lines.push(line);
        else headingRows.push(skipped(line, { code: line.aboveHeader ? 'aboveHeader' : 'headingRow' }));
      }
      if (section.lines.length > 0 || header === main) sections.set(key, section);
    }
  }
  const lists = [...sections.values()].map(({ header, lines }, at) => listOf(header, lines, choices, at));
  return { lists, headingRows };
}

function listOf(header: Header, lines: Line[], choices: Choices, at: number): List {
  const body = lines.filter(({ aboveHeader }) => !aboveHeader);
  const all = fileColumns(header.headings, body);
  const proposal = proposeWithExtras(all, body, choices, choices.columns?.[at]);
  const mark = choices.decimalMark ? ok(choices.decimalMark) : judgeDecimalMark(body, proposal);
  const questions = [...proposal.unclear].map(([field, candidates]): Problem => ({
    code: field === 'sku' ? 'whichSkuColumn' : field === 'name' ? 'whichNameColumn' : 'whichQuantityColumn',
    among: namesOf(candidates),
    field,
  }));
  questions.push(...problemsOf(mark), ...proposal.questions);
  return { ...proposal, header, lines, fileColumns: all, decimalMark: mark.ok ? mark.value : '.', questions };
}

/** The sheets with the best claim to be stock lists, and any others that have the same headings. */
function likelySheets(sheets: readonly Sheet[]): Sheet[] {
  if (sheets.length < 2) return [...sheets];
  const claims = sheets.map((sheet) => {
    const { lists } = listsOf([{ ...sheet, rows: sheet.rows.slice(0, SAMPLE_ROWS) }], {});
    const filled = lists.flatMap((list) => list.fileColumns.filter(({ values }) => values.length > 0));
    const has = (field: 'name' | 'quantity'): boolean => filled.some(({ heading }) => heading.matches[field]);
    const words = wordsOf(sheet.name);
    const isLog = movementSheets.areIn(words) || words.at(-1) === 'in';
    const merit = has('name') ? (isLog ? 1 : 2) + (has('quantity') ? 2 : 0) + (sheet.hidden ? 0 : 4) : 0;
    return { sheet, merit, headings: lists[0]?.header.headings.join() };
  });
  const best = claims.reduce((one, other) => (other.merit > one.merit ? other : one));
  return claims.flatMap(({ sheet, merit, headings }) =>
    merit === best.merit || (merit > 0 && !sheet.hidden && headings === best.headings) ? sheet : [],
  );
}

/** Proposes the sheets, headers, columns and decimal mark, and asks wherever the file leaves a doubt. */
export function proposeLayout(all: readonly Sheet[], choices: Choices = {}): Layout {
  const likely = likelySheets(all);
  const chosen = all.filter(({ name }) => choices.sheets?.includes(name));
  const sheets = chosen.length > 0 || likely.length > 1 ? chosen : likely;
  const { lists, headingRows } = listsOf(sheets, choices);
  const questions = lists.flatMap((list) => list.questions);
  if (!sheets[0]) questions.push({ code: 'whichSheet', among: namesOf(likely), field: 'sheet' });
  const leftOut = {
    sheets: namesOf(all.filter((sheet) => !sheets.includes(sheet))),
    columns: namesOf(lists.flatMap(({ unread }) => unread.filter(({ values }) => values.length > 0))),
  };
  return { sheets, likely, lists, headingRows, leftOut, questions };
}
