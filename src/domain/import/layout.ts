import { ok, problemsOf, type Problem } from '../problem';
import type { DecimalMark } from '../quantity';
import type { KnownBooks } from './books';
import { fileColumns, proposeColumns, type ColumnProposal, type FileColumn } from './columns';
import { judgeDecimalMark } from './decimal-mark';
import { judgeDateOrder, type DateOrder } from './expiry';
import type { Columns } from './fields';
import { skipped, type Finding } from './findings';
import { filledCells, isFilled, type Line, type Sheet } from './grid';
import { findHeader, headerAt, isAnotherHeader, type Header } from './header-row';
import { MOVEMENT_SHEETS } from './heading-words';
import { Phrases, wordsOf } from './phrases';
import { findStoreColumns, storeNameOf } from './store-columns';

/** What the user has decided. Whatever is left out is proposed. */
export interface Choices {
  /** By name. */
  sheets?: readonly string[];
  /** A row's number in the file, or 0 for a list without headings. */
  headerRow?: number;
  /** Headings that the header is known to have. */
  headings?: readonly string[];
  /** For each of the layout's lists, by its place among them. */
  columns?: Record<number, Partial<Columns>>;
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
  /** The names of the columns that each hold one store's stock. */
  storeColumns?: readonly string[];
  /** What the books use. Rates and taxes are left out of books that have none. */
  books?: Pick<KnownBooks, 'stores' | 'values'>;
}

/** The rows under one set of headings, from every section and sheet that has those headings. */
export interface List extends ColumnProposal {
  header: Header;
  lines: Line[];
  fileColumns: FileColumn[];
  decimalMark: DecimalMark;
  dateOrder: DateOrder;
  /** Where each store has a column of quantities. */
  stores: { store: string; index: number }[];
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
  leftOut: { what: 'sheets' | 'columns'; names: string[] }[];
  questions: Problem[];
}

const movementSheets = new Phrases(MOVEMENT_SHEETS);
const SAMPLE_ROWS = 300;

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

  return {
    lists: [...sections.values()].map((section, at) => listOf(section, choices, choices.columns?.[at])),
    headingRows,
  };
}

function listOf(
  { header, lines }: Pick<List, 'header' | 'lines'>,
  choices: Choices,
  own: Partial<Columns> = {},
): List {
  const body = lines.filter(({ aboveHeader }) => !aboveHeader);
  const all = fileColumns(header.headings, body);
  const takesValues = choices.books?.values || all.some(({ heading }) => heading.matches.wholeOnly);
  const chosen = takesValues ? own : { taxCode: null, rate: null, taxRate: null, ...own };
  const knownStores = choices.books?.stores.map(({ name }) => name) ?? [];
  const perStore = choices.storeColumns
    ? all.filter(({ name }) => choices.storeColumns?.includes(name))
    : findStoreColumns(all, proposeColumns(all, chosen), knownStores);
  const stores =
    own.quantity === undefined
      ? perStore.map((column) => ({ store: storeNameOf(column), index: column.index }))
      : [];
  const { columns, unclear } = proposeColumns(
    all,
    stores[0] ? { ...chosen, quantity: stores[0].index, store: null } : chosen,
  );

  const mark = choices.decimalMark ? ok(choices.decimalMark) : judgeDecimalMark(body, all, columns, stores);
  const order = choices.dateOrder ? ok(choices.dateOrder) : judgeDateOrder(body, columns.expiry);
  const questions = [...unclear].map(([field, candidates]): Problem => ({
    code: field === 'sku' ? 'whichSkuColumn' : field === 'name' ? 'whichNameColumn' : 'whichQuantityColumn',
    among: candidates.map(({ name }) => name),
    field,
  }));
  questions.push(...problemsOf(mark), ...problemsOf(order));
  const [decimalMark, dateOrder] = [mark.ok ? mark.value : '.', order.ok ? order.value : 'dmy'] as const;
  return { header, lines, fileColumns: all, columns, unclear, stores, decimalMark, dateOrder, questions };
}

/** The sheets with the best claim to be stock lists, and any others that have the same headings. */
function likelySheets(sheets: readonly Sheet[]): Sheet[] {
  if (sheets.length < 2) return [...sheets];
  const claims = sheets.map((sheet) => {
    const { lists } = listsOf([{ ...sheet, rows: sheet.rows.slice(0, SAMPLE_ROWS) }], {});
    const has = (field: 'name' | 'quantity'): boolean =>
      lists.some((list) =>
        list.fileColumns.some(({ heading, values }) => heading.matches[field] && values[0]),
      );
    const words = wordsOf(sheet.name);
    const isLog = movementSheets.areIn(words) || words.at(-1) === 'in';
    const merit = has('name') ? (isLog ? 1 : 2) + (has('quantity') ? 2 : 0) + (sheet.hidden ? 0 : 4) : 0;
    return { sheet, merit, headings: lists[0]?.header.headings.join() };
  });
  const best = claims.reduce((one, other) => (other.merit > one.merit ? other : one));
  return claims
    .filter(
      ({ sheet, merit, headings }) =>
        merit === best.merit || (merit > 0 && !sheet.hidden && headings === best.headings),
    )
    .map(({ sheet }) => sheet);
}

/** Proposes the sheets, headers, columns and decimal mark, and asks wherever the file leaves a doubt. */
export function proposeLayout(all: readonly Sheet[], choices: Choices = {}): Layout {
  const likely = likelySheets(all);
  const chosen = all.filter(({ name }) => choices.sheets?.includes(name));
  if (chosen.length === 0 && likely.length > 1) {
    const question: Problem = { code: 'whichSheet', among: likely.map(({ name }) => name), field: 'sheet' };
    return { sheets: [], likely, lists: [], headingRows: [], leftOut: [], questions: [question] };
  }
  const sheets = chosen.length > 0 ? chosen : likely;
  const { lists, headingRows } = listsOf(sheets, choices);
  const unread = lists.flatMap(({ fileColumns: own, columns, stores }) =>
    own.filter(
      ({ index, values }) =>
        values.length > 0 &&
        ![...Object.values(columns), ...stores.map((store) => store.index)].includes(index),
    ),
  );
  const leftOut = [
    { what: 'sheets' as const, names: all.flatMap((sheet) => (sheets.includes(sheet) ? [] : sheet.name)) },
    { what: 'columns' as const, names: [...new Set(unread.map(({ name }) => name))] },
  ].filter(({ names }) => names.length > 0);
  return { sheets, likely, lists, headingRows, leftOut, questions: lists.flatMap((list) => list.questions) };
}
