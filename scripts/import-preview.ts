import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { describeFinding } from '@/spreadsheets/findings-table';
import { readFile } from '@/spreadsheets/read-file';
import { ENCODINGS } from '@/spreadsheets/text-encoding';
import { EMPTY_BOOKS } from '@/domain/import/books';
import { FIELDS, type Columns, type Field } from '@/domain/import/fields';
import { columnLetters, type Sheet } from '@/domain/import/grid';
import { findHeader, headerAt } from '@/domain/import/header-row';
import { likelySheets, proposeLayout, type Choices } from '@/domain/import/layout';
import { inMegabytes, MAX_COLUMNS, MAX_FILE_BYTES } from '@/domain/import/limits';
import { planImport } from '@/domain/import/plan';
import { refuse, type Problem, type Result } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';
import { uniqueKey } from '@/domain/text';
import { describeProblem } from '@/i18n/wording';

const USAGE = `Usage: npm run -s import-preview -- FILE [--sheet NAME] [--map sku=HEADING,name=HEADING,quantity=HEADING]
       [--header-row NUMBER] [--decimal-mark . | ,] [--encoding NAME]`;
const OPTION_FOR: Record<string, string> = {
  sheet: '--sheet NAME',
  decimalMark: '--decimal-mark',
  encoding: '--encoding NAME',
};

function candidatesFor(question: Problem): string {
  if ('sheets' in question) return ` It could be: ${question.sheets}.`;
  if ('headings' in question) return ` It could be: ${question.headings}.`;
  return question.code === 'whichEncoding'
    ? ` Its encoding could be: ${Object.keys(ENCODINGS).join(', ')}.`
    : '';
}

function must<T>(result: Result<T>): T {
  if (result.ok) return result.value;
  const lines = result.problems.map((problem) => {
    const option = problem.field && (OPTION_FOR[problem.field] ?? `--map ${problem.field}=HEADING`);
    return option
      ? `${describeProblem(problem)}${candidatesFor(problem)} Answer with ${option}.`
      : describeProblem(problem);
  });
  throw new Error(lines.join('\n'));
}

function sheetNamed(sheets: readonly Sheet[], name: string): number {
  const index = sheets.findIndex((sheet) => uniqueKey(sheet.name) === uniqueKey(name));
  if (index < 0)
    throw new Error(
      `No sheet with rows is named "${name}". The file has: ${sheets.map((sheet) => sheet.name).join(', ')}.`,
    );
  return index;
}

/** A heading may hold commas, so only one before a field's name ends it. */
function parseMap(map: string): [Field, string][] {
  return map.split(/,\s*(?=\w+=)/).map((pair) => {
    const [, name, heading = ''] = /^(\w+)=(.*)$/s.exec(pair) ?? [];
    const field = FIELDS.find((known) => known === name);
    if (!field) throw new Error(`"${pair}" is not FIELD=HEADING. The fields are: ${FIELDS.join(', ')}.`);
    return [field, heading.trim()];
  });
}

/** A column goes by its heading or its letter. Nothing after the = says that the file has no such column. */
function mapColumns(sheet: Sheet, map: string, headerRow: number | undefined): Choices {
  const pairs = parseMap(map);
  const named = pairs.map(([, heading]) => heading).filter(Boolean);
  const header = headerRow === undefined ? findHeader(sheet.rows, named) : headerAt(sheet.rows, headerRow);
  const texts = header.headings.map(({ text }) => text);
  const letters = Array.from({ length: MAX_COLUMNS }, (_, index) => columnLetters(index));
  const columns: Partial<Columns> = {};
  for (const [field, heading] of pairs) {
    const byHeading = texts.map(uniqueKey).indexOf(uniqueKey(heading));
    const column = byHeading >= 0 ? byHeading : letters.indexOf(heading);
    if (heading && column < 0)
      throw new Error(`No column is headed "${heading}". The file has: ${texts.join(', ')}.`);
    columns[field] = heading ? column : null;
  }
  return { headerRow: header.row, columns };
}

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sheet: text, map: text, 'header-row': text, 'decimal-mark': text, encoding: text },
  });
  const { 'decimal-mark': decimalMark, 'header-row': row, encoding } = values;
  const markIsKnown = decimalMark === undefined || decimalMark === '.' || decimalMark === ',';
  if (!positionals[0] || positionals.length > 1 || !markIsKnown || !/^\d+$/.test(row ?? '0'))
    throw new Error(USAGE);

  // npm runs a script in the project's folder, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  if (statSync(path).size > MAX_FILE_BYTES)
    must(refuse({ code: 'pickedFileTooLarge', limitMb: inMegabytes(MAX_FILE_BYTES) }));
  const { sheets } = must(await readFile({ name: basename(path), bytes: readFileSync(path) }, { encoding }));

  const sheet = values.sheet === undefined ? undefined : sheetNamed(sheets, values.sheet);
  const headerRow = row === undefined ? undefined : Number(row);
  const [chosen, rival] = sheet === undefined ? likelySheets(sheets) : [sheets[sheet]];
  const mapped = values.map && chosen && !rival ? mapColumns(chosen, values.map, headerRow) : {};
  const plan = must(
    await planImport(proposeLayout(sheets, { sheet, headerRow, decimalMark, ...mapped }), EMPTY_BOOKS),
  );

  const items = plan.items.map(({ item }) => ({
    sku: item.sku,
    name: item.name,
    quantity: quantityText(item.opening),
    unit: item.unit.code,
  }));
  const problems = [];
  for (const finding of plan.findings) {
    if (finding.kind === 'refused') problems.push({ row: finding.row, reason: describeFinding(finding) });
    else console.error(`Row ${finding.row} ${finding.kind}: ${describeFinding(finding)}`);
  }
  console.log(JSON.stringify({ items, problems }));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
