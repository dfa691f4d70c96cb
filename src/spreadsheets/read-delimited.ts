import Papa from 'papaparse';

import { unguardText } from '@/domain/import/csv-text';
import type { Sheet } from '@/domain/import/grid';
import { findHeader } from '@/domain/import/header-row';
import {
  MAX_COLUMNS,
  MAX_HEADER_ROW,
  MAX_SHEET_ROWS,
  MAX_TEXT_CELLS,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
} from '@/domain/import/limits';
import { isAmount } from '@/domain/import/numbers';
import { findPartyHeader } from '@/domain/import/parties/party-columns';
import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Excel's way of naming the delimiter, on a line that it does not count as a row. */
const DELIMITER_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const FILLED = /[^\s,;|"]/;
/** The text is parsed this much at a time, so no row can be longer. */
const STEP_LENGTH = 500_000;
const MOST_ROWS = 0.6;

/**
 * The delimiter under which the headings make sense, or else most rows are alike: counting marks alone is misled by
 * titles and decimal commas. There is none for a text that is no table.
 */
function chooseDelimiter(text: string): string | undefined {
  const merits = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(tidyQuotes(text, delimiter), {
      delimiter,
      preview: MAX_HEADER_ROW,
    });
    const rows = data.map((row) => row.slice(0, MAX_COLUMNS));
    const [ofItems, ofParties] = [findHeader(rows), findPartyHeader(rows)];
    const score = Math.max(ofItems.score, 2 * ofParties.fields);
    const headings = (score > ofItems.score && rows[ofParties.row - 1]) || ofItems.headings;
    const widths = data.filter((row) => row.join('') !== '').map((row) => Math.min(row.length, MAX_COLUMNS));
    const width = headings.length || (widths[widths.length >> 1] ?? 0);
    const alike = widths.filter((other) => other === width).length / (widths.length || 1);
    if (width > 1) return score > 1 || alike > MOST_ROWS ? 1 + score + alike : 0;
    // A list of names alone, in which a comma is part of a name.
    return delimiter === '\t' && score > 1 ? 1 : 0;
  });
  const best = Math.max(...merits);
  return best > 0 ? DELIMITERS[merits.indexOf(best)] : undefined;
}

/** A quoted field may hold line breaks. But if its lines are each as wide as a row and hold figures, they are rows. */
function areRows(lines: string[][], width: number): boolean {
  const isRow = (cells: string[] = []): boolean =>
    cells.length >= width && cells.some((cell) => !cell || isAmount(cell));
  return isRow(lines[0]) && lines.filter(isRow).length * 2 > lines.length;
}

/** People put spaces around quoted fields, and start names with a quote, which would swallow the rows after it. */
function tidyQuotes(text: string, delimiter: string): string {
  if (!text.includes('"')) return text;
  const cellsOf = (line: string): string[] => line.replace(/"[^"]*"/g, '').split(delimiter);
  const widest = Math.max(...text.split('\n', MAX_HEADER_ROW).map((line) => cellsOf(line).length));
  const mark = `\\u${delimiter.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const stray = `"[^${mark}\\n]*`;
  const quoted = new RegExp(`(^|${mark}) *(?:("[^"]*(?:""[^"]*)*") *(?=${mark}|$)|(${stray}))`, 'gm');
  return text.replace(quoted, (all: string, lead: string, proper = '', open = '', at: number) => {
    if (proper && !proper.includes('\n')) return lead + proper;
    const before = text.slice(text.lastIndexOf('\n', at) + 1, at) + lead;
    const after = text.slice(at + all.length, text.indexOf('\n', at + all.length));
    const lines = (before + proper.replaceAll('"', '') + after).split(/\n+/).map(cellsOf);
    if (proper && !areRows(lines, Math.min(widest, cellsOf(before + after).length))) return lead + proper;
    const [cell = ''] = new RegExp(stray).exec(proper || open) ?? [];
    return `${lead}"${cell.replaceAll('"', '""')}"${tidyQuotes(proper.slice(cell.length), delimiter)}`;
  });
}

/** Reads CSV, TSV and their kin. */
export async function readDelimited(content: string, watcher: Watcher): Promise<Result<Sheet[]>> {
  const lines = `${content.replace(/\r\n?|\u001a/g, '\n')}\n`;
  if (!FILLED.test(lines)) return refuse({ code: 'fileEmpty' });
  const [named = '', delimiter = chooseDelimiter(lines.slice(0, STEP_LENGTH / 5))] =
    DELIMITER_LINE.exec(lines) ?? [];
  return delimiter
    ? readRows(tidyQuotes(lines.slice(named.length), delimiter), delimiter, watcher)
    : refuse({ code: 'notATable' });
}

async function readRows(text: string, delimiter: string, watcher: Watcher): Promise<Result<Sheet[]>> {
  const pace = pacer(watcher);
  const rows: string[][] = [];
  let [at, cells, widest] = [0, 0, 0];
  while (at < text.length && rows.length < MAX_SHEET_ROWS) {
    const from = at;
    const step = ({ data: row, meta }: Papa.ParseStepResult<string[]>): void => {
      // The last row of a step is cut short, and is read again by the next.
      if (meta.cursor >= STEP_LENGTH || rows.length >= MAX_SHEET_ROWS) return;
      at = from + meta.cursor;
      // A header keeps its empty cells, which show how wide its rows may be.
      while (row.length > (rows.length < MAX_HEADER_ROW ? MAX_COLUMNS : 0) && !row.at(-1)?.trim()) row.pop();
      [cells, widest] = [cells + row.length, Math.max(widest, row.length)];
      rows.push(row.map(unguardText));
    };
    Papa.parse(text.slice(from, from + STEP_LENGTH), { delimiter, newline: '\n', fastMode: false, step });
    if (at === from || widest > MAX_COLUMNS) return refuse(TOO_MANY_COLUMNS);
    if (cells > MAX_TEXT_CELLS) return refuse({ code: 'tooManyCells', max: MAX_TEXT_CELLS });
    const going = await pace(rows.length);
    if (!going.ok) return going;
  }
  return FILLED.test(text.slice(at)) ? refuse(TOO_MANY_ROWS) : ok([{ name: '', rows, delimiter }]);
}
