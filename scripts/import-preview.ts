import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { describeFinding } from '@/spreadsheets/findings-table';
import { readFile } from '@/spreadsheets/read-file';
import { EMPTY_BOOKS } from '@/domain/import/books';
import { DATE_ORDERS } from '@/domain/import/expiry';
import { EXTRA_FIELDS, FIELDS, type Columns, type Field } from '@/domain/import/fields';
import { rowLabel } from '@/domain/import/findings';
import { columnLetters, type Sheet } from '@/domain/import/grid';
import { proposeLayout, type List } from '@/domain/import/layout';
import { inMegabytes, MAX_FILE_BYTES } from '@/domain/import/limits';
import { planImport } from '@/domain/import/plan';
import { refuse, type Result } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';
import { uniqueKey } from '@/domain/text';
import { describeProblem } from '@/i18n/wording';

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

function sheetNamed(sheets: readonly Sheet[], wanted: string): string {
  const names = sheets.map(({ name }) => name);
  const found = names.find((name) => uniqueKey(name) === uniqueKey(wanted));
  if (!found) throw new Error(`No sheet with rows is named "${wanted}". The file has: ${names.join(', ')}.`);
  return found;
}

/** A heading may hold commas, so only one before a field's name ends it. */
function parseMap(map: string): [Field, string][] {
  return map.split(/,\s*(?=\w+=)/).map((pair) => {
    const [, name, heading = ''] = /^(\w+)=(.*)$/s.exec(pair) ?? [];
    const fields = [...FIELDS, ...EXTRA_FIELDS];
    const field = fields.find((known) => known === name);
    if (!field) throw new Error(`"${pair}" is not FIELD=HEADING. The fields are: ${fields.join(', ')}.`);
    return [field, heading.trim()];
  });
}

/** A column goes by its heading or its letter. Nothing after the = says that the file has no such column. */
function mapColumns(lists: readonly List[], pairs: [Field, string][]): Partial<Columns>[] {
  const mapped = lists.map((): Partial<Columns> => ({}));
  for (const [field, heading] of pairs) {
    for (const [at, { fileColumns }] of lists.entries()) {
      const column =
        fileColumns.find(({ name }) => uniqueKey(name) === uniqueKey(heading)) ??
        fileColumns.find(({ index }) => columnLetters(index) === heading);
      if (column || !heading) mapped[at]![field] = column?.index ?? null;
    }
    const names = lists.flatMap(({ header }) => header.headings).join(', ');
    if (!mapped.some((columns) => field in columns))
      throw new Error(`No column is headed "${heading}". The file has: ${names}.`);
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
  const { 'decimal-mark': decimalMark, 'header-row': row, encoding } = values;
  const markIsKnown = decimalMark === undefined || decimalMark === '.' || decimalMark === ',';
  if (!positionals[0] || positionals.length > 1 || !markIsKnown || !/^\d+$/.test(row ?? '0'))
    throw new Error(USAGE);

  // npm runs a script in the project's folder, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  if (statSync(path).size > MAX_FILE_BYTES)
    must(refuse({ code: 'pickedFileTooLarge', limitMb: inMegabytes(MAX_FILE_BYTES) }));
  const { sheets } = must(await readFile({ name: basename(path), bytes: readFileSync(path) }, { encoding }));

  const pairs = values.map ? parseMap(values.map) : [];
  const choices = {
    sheets: values.sheet?.map((name) => sheetNamed(sheets, name)),
    headerRow: row === undefined ? undefined : Number(row),
    headings: pairs.flatMap(([, heading]) => heading || []),
    decimalMark,
    dateOrder: DATE_ORDERS.find((order) => order === values['date-order']),
    storeColumns: values['store-column'],
  } as const;
  let layout = proposeLayout(sheets, choices);
  if (pairs[0] && layout.lists[0])
    layout = proposeLayout(sheets, { ...choices, columns: mapColumns(layout.lists, pairs) });
  const headings = layout.lists.flatMap(({ fileColumns }) => fileColumns.map(({ name }) => name));
  const missing = choices.storeColumns?.find((name) => headings.length > 0 && !headings.includes(name));
  if (missing) throw new Error(`No column is headed "${missing}". The file has: ${headings.join(', ')}.`);
  const plan = must(await planImport(layout, EMPTY_BOOKS));

  const items = plan.items.map(({ item, parts }) => ({
    sku: item.sku,
    name: item.name,
    quantity: quantityText(item.opening),
    unit: item.unit.code,
    ...(values.details && {
      packs: (item.packs ?? []).map(({ name, size }) => ({ name, size: quantityText(size) })),
      stock: parts.map(({ store, code, expiresOn, quantity }) => ({
        store,
        lot: code,
        expiresOn,
        quantity: quantityText(quantity),
      })),
    }),
  }));
  const problems = [];
  for (const finding of plan.findings) {
    const { kind, row: number, sheet } = finding;
    const reason = describeFinding(finding);
    if (kind === 'refused') problems.push({ row: number, sheet: sheet || undefined, reason });
    else console.error(`Row ${rowLabel(number, sheet)} ${kind}: ${reason}`);
  }
  for (const { what, names } of layout.leftOut) console.error(`Left out ${what}: ${names.join(', ')}`);
  // As one string, the longest list would need more memory than reading it did.
  process.stdout.write('{"items":[');
  process.stdout.write(
    Buffer.concat(items.map((item, at) => Buffer.from((at ? ',' : '') + JSON.stringify(item)))),
  );
  console.log(`],"problems":${JSON.stringify(problems)}}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
