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
const STEP_ROWS = 5000;

/** The delimiter under which the headings make sense. Counting marks alone is misled by titles and decimal commas. */
function chooseDelimiter(text: string): string {
  const merits = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: MAX_HEADER_ROW,
    }).data;
    const { score, headings, body } = findHeader(rows.map((row) => row.slice(0, MAX_COLUMNS)));
    const width = headings.length || (rows[body]?.length ?? 0);
    const alike = rows.filter((row) => row.length === width).length / (rows.length || 1);
    return width > 1 ? 1 + score + alike : 0;
  });
  // In a list of one column, a comma is part of a name.
  return DELIMITERS[merits.indexOf(Math.max(...merits))] ?? '\t';
}

/** Reads CSV, TSV and their kin. */
export async function readDelimited(
  content: string,
  name: string,
  watcher: Watcher,
): Promise<Result<Sheet[]>> {
  const lines = content.replace(/\r\n?/g, '\n').replace(/\u001a\s*$/, '');
  const [named = '', delimiter = chooseDelimiter(lines)] = DELIMITER_LINE.exec(lines) ?? [];
  const text = lines.slice(named.length);
  const pace = pacer(watcher);
  const rows: string[][] = [];
  for (let at = 0; at < text.length;) {
    const config = { delimiter, newline: '\n', preview: STEP_ROWS, fastMode: false } as const;
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(at), config);
    // An open quote swallows the rows after it, so that none of them could be trusted.
    if (errors[0]) return refuse({ code: 'strayQuote', row: rows.length + (errors[0].row ?? 0) + 1 });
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
