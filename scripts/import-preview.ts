import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { describeFinding } from '@/spreadsheets/findings-table';
import { readFile } from '@/spreadsheets/read-file';
import { EMPTY_BOOKS } from '@/domain/import/books';
import type { ChosenColumns } from '@/domain/import/columns';
import { DATE_ORDERS } from '@/domain/import/extras/expiry';
import { EXTRA_FIELDS } from '@/domain/import/extras/fields';
import { FIELDS, type Field } from '@/domain/import/fields';
import { rowLabel } from '@/domain/import/findings';
import { columnLetters } from '@/domain/import/grid';
import { namesOf, proposeLayout, type Choices, type List } from '@/domain/import/layout';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/domain/import/limits';
import { planImport } from '@/domain/import/plan';
import { refuse, type Result } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';
import { uniqueKey } from '@/domain/text';
import { describeProblem } from '@/i18n/wording';

import { detailsOf } from './import-details';

const USAGE = `Usage: npm run -s import-preview -- FILE [--sheet NAME]... [--map sku=HEADING,name=HEADING,quantity=HEADING]
       [--header-row NUMBER] [--decimal-mark . | ,] [--encoding NAME] [--date-order dmy | mdy]
       [--store-column HEADING]... [--details]`;
const OPTION_FOR: Record<string, string> = {
  sheet: '--sheet NAME, once for each sheet to take',
  decimalMark: '--decimal-mark',
  dateOrder: '--date-order dmy or mdy',
  encoding: '--encoding NAME',
};

function must<T>(result: Result<T>): T {
  if (result.ok) return result.value;
  const lines = result.problems.map((problem) => {
    const option = problem.field && (OPTION_FOR[problem.field] ?? `--map ${problem.field}=HEADING`);
    const among = 'among' in problem ? ` It could be: ${problem.among.join(', ')}.` : '';
    return option ? `${describeProblem(problem)}${among} Answer with ${option}.` : describeProblem(problem);
  });
  throw new Error(lines.join('\n'));
}

function oneOf<T extends string>(known: readonly T[], what: string, wanted: string): T {
  const found = known.find((name) => uniqueKey(name) === uniqueKey(wanted));
  if (found === undefined)
    throw new Error(`There is no ${what} "${wanted}". Choose from: ${known.join(', ')}`);
  return found;
}

/** A heading may hold commas, so only one before a field's name ends it. */
function parseMap(map: string): [Field, string][] {
  return map.split(/,\s*(?=\w+=)/).map((pair) => {
    const [, name = '', heading] = /^(\w+)=(.*)$/s.exec(pair) ?? [];
    if (heading === undefined) throw new Error(USAGE);
    return [oneOf([...FIELDS, ...EXTRA_FIELDS], 'field', name), heading.trim()];
  });
}

/** A column goes by its heading or its letter. Nothing after the = says that the file has no such column. */
function mapColumns({ fileColumns }: List, pairs: [Field, string][]): ChosenColumns {
  const mapped: ChosenColumns = {};
  for (const [field, heading] of pairs) {
    const column =
      fileColumns.find(({ name }) => uniqueKey(name) === uniqueKey(heading)) ??
      fileColumns.find(({ index }) => columnLetters(index) === heading.toUpperCase());
    if (column || !heading) mapped[field] = column?.index ?? null;
  }
  return mapped;
}

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { ...text, multiple: true },
      map: text,
      details: { type: 'boolean' },
      'date-order': text,
      'store-column': { ...text, multiple: true },
      'header-row': text,
      'decimal-mark': text,
      encoding: text,
    },
  });
  const { 'decimal-mark': mark, 'date-order': order, 'header-row': row, encoding } = values;
  if (!positionals[0] || positionals.length > 1 || !/^\d+$/.test(row ?? '0')) throw new Error(USAGE);

  // npm runs a script in the project's folder, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  if (statSync(path).size > MAX_FILE_BYTES) must(refuse(FILE_TOO_LARGE));
  const { sheets } = must(await readFile({ name: basename(path), bytes: readFileSync(path) }, { encoding }));

  const pairs = values.map ? parseMap(values.map) : [];
  const choices: Choices = {
    sheets: values.sheet?.map((name) => oneOf(namesOf(sheets), 'sheet', name)),
    headerRow: row ? Number(row) : undefined,
    headings: pairs.flatMap(([, heading]) => heading || []),
    decimalMark: mark ? oneOf(['.', ','] as const, 'decimal mark', mark) : undefined,
    dateOrder: order ? oneOf(DATE_ORDERS, 'date order', order) : undefined,
  };
  const { lists } = proposeLayout(sheets, choices);
  const all = lists.flatMap(({ fileColumns }) => fileColumns);
  const columns = lists.map((list) => mapColumns(list, pairs));
  const named = (heading: string): string => (all[0] ? oneOf(namesOf(all), 'column', heading) : heading);
  for (const [field, heading] of pairs) if (!columns.some((mapped) => field in mapped)) named(heading);
  const storeColumns = values['store-column']?.map(named);
  const layout = proposeLayout(sheets, { ...choices, columns, storeColumns });
  const { items, findings } = must(await planImport(layout, EMPTY_BOOKS));

  const problems = [];
  for (const finding of findings) {
    const { kind, row: number, sheet } = finding;
    const reason = describeFinding(finding);
    if (kind === 'refused') problems.push({ row: number, sheet: sheet || undefined, reason });
    else console.error(`Row ${rowLabel(number, sheet)} ${kind}: ${reason}`);
  }
  for (const [what, names] of Object.entries(layout.leftOut))
    if (names.length > 0) console.error(`Left out ${what}: ${names.join(', ')}`);
  const shown = items.map((planned) => {
    const { sku, name, opening, unit } = planned.item;
    const details = values.details && detailsOf(planned);
    return { sku, name, quantity: quantityText(opening), unit: unit.code, ...details };
  });
  console.log(JSON.stringify({ items: shown, problems }));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
