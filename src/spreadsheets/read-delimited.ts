import Papa from 'papaparse';

import { unguardText } from '@/domain/import/csv-text';
import { filledCells, type Sheet } from '@/domain/import/grid';
import { findHeader } from '@/domain/import/header-row';
import { MAX_COLUMNS, MAX_HEADER_ROW, MAX_ITEM_ROWS, MAX_SHEET_ROWS } from '@/domain/import/limits';
import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Excel's way of naming the delimiter, on a line that it does not count as a row. */
const DELIMITER_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 100_000;
const MOST_ROWS = 0.6;
const STEP_ROWS = 5000;

/**
 * The delimiter under which the headings make sense, or else most rows are alike: counting marks alone is misled by
 * titles and decimal commas. There is none for a text that is no table.
 */
function chooseDelimiter(text: string): string | undefined {
  const merits = DELIMITERS.map((delimiter) => {
    const sample = tidyQuotes(text.slice(0, SAMPLE_LENGTH), delimiter);
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: MAX_HEADER_ROW });
    const { score, headings } = findHeader(data.map((row) => row.slice(0, MAX_COLUMNS)));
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

/** People put spaces around quoted fields, and start names with a quote, which would swallow the rows after it. */
function tidyQuotes(text: string, delimiter: string): string {
  if (!text.includes('"')) return text;
  const mark = `\\u${delimiter.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const quoted = new RegExp(`(^|${mark}) *(?:("[^"]*(?:""[^"]*)*") *(?=${mark}|$)|("[^${mark}\\n]*))`, 'gm');
  return text.replace(
    quoted,
    (_, before: string, proper: string | undefined, stray: string) =>
      before + (proper ?? `"${stray.replaceAll('"', '""')}"`),
  );
}

/** Reads CSV, TSV and their kin. */
export async function readDelimited(
  content: string,
  name: string,
  watcher: Watcher,
): Promise<Result<Sheet[]>> {
  const lines = content.replace(/\r\n?/g, '\n').replace(/\u001a\s*$/, '');
  const [named = '', delimiter = chooseDelimiter(lines)] = DELIMITER_LINE.exec(lines) ?? [];
  if (!/[^\s,;|]/.test(lines)) return refuse({ code: 'fileEmpty' });
  if (!delimiter) return refuse({ code: 'notATable' });
  const text = tidyQuotes(lines.slice(named.length), delimiter);
  const pace = pacer(watcher);
  const rows: string[][] = [];
  for (let at = 0; at < text.length;) {
    const config = { delimiter, newline: '\n', preview: STEP_ROWS, fastMode: false } as const;
    const { data, meta } = Papa.parse<string[]>(text.slice(at), config);
    for (const row of data) {
      const isEmpty = filledCells(row).length === 0;
      if (!isEmpty && rows.length >= MAX_SHEET_ROWS)
        return refuse({ code: 'tooManyRows', max: MAX_ITEM_ROWS });
      if (filledCells(row.slice(MAX_COLUMNS)).length > 0)
        return refuse({ code: 'tooManyColumns', max: MAX_COLUMNS });
      if (rows.length < MAX_SHEET_ROWS) rows.push(isEmpty ? [] : row.slice(0, MAX_COLUMNS).map(unguardText));
    }
    at = meta.truncated ? at + meta.cursor : text.length;
    const going = await pace(rows.length);
    if (!going.ok) return going;
  }
  return ok([{ name, rows, delimiter }]);
}
