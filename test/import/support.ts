import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { importItems, readKnownBooks, type ImportOrder } from '@/data/import/import';
import type { Books } from '@/data/books/books';
import { readFile } from '@/spreadsheets/read-file';
import { EMPTY_BOOKS } from '@/domain/import/books';
import { proposeLayout, type Choices } from '@/domain/import/layout';
import { planImport, type Plan } from '@/domain/import/plan';
import { problemsOf } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';

import { must } from '../support/books';

type Source = string | Uint8Array;
type Options = Omit<Choices, 'books'> & { books?: Books; addUp?: boolean };

export async function tryPlan(source: Source, { books, addUp, ...choices }: Options = {}) {
  const bytes = typeof source === 'string' ? new Uint8Array(Buffer.from(source)) : source;
  const file = await readFile({ name: 'stock', bytes });
  if (!file.ok) return file;
  const known = books ? await readKnownBooks(books) : EMPTY_BOOKS;
  return planImport(proposeLayout(file.value.sheets, { ...choices, books: known }), known, { addUp });
}

export const plan = async (source: Source, options?: Options) => must(await tryPlan(source, options));

export const refusals = async (source: Source) => problemsOf(await tryPlan(source)).map(({ code }) => code);

/** Each item as "SKU|name|quantity unit". */
export const itemsOf = ({ items }: Plan) =>
  items.map(({ item }) => `${item.sku}|${item.name}|${quantityText(item.opening)} ${item.unit.code}`);

/** Each finding as "row kind code", but for the rows of headings. */
export const findingsOf = ({ findings }: Plan) =>
  findings
    .filter(({ problem }) => problem.code !== 'headingRow')
    .map(({ row, kind, problem }) => `${row} ${kind} ${problem.code}`);

export async function importInto(books: Books, source: Source, order: Partial<ImportOrder> = {}) {
  return books.write(importItems, { plan: await plan(source, { books }), ...order });
}

export function workbook(sheets: Record<string, unknown[][] | WorkSheet>, bookType: BookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, Array.isArray(rows) ? utils.aoa_to_sheet(rows) : rows, name);
  }
  return new Uint8Array(write(book, { bookType, type: 'buffer' }));
}

export const FIRST_SHEET = 'xl/worksheets/sheet1.xml';

export function rewritten(bytes: Uint8Array, part: string, change: (xml: string) => string) {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [part]: strToU8(change(strFromU8(parts[part]!))) });
}

/** A workbook in which a first cell that starts with * is bold, and is indented once for each > before that. */
export function styledWorkbook(rows: unknown[][]) {
  const marks = rows.map(([first]) => /^(>*)(\*?)/.exec(String(first ?? ''))!);
  const plain = rows.map(([first = '', ...rest], at) => [String(first).slice(marks[at]![0].length), ...rest]);
  const added = marks.map(
    ([, indent, bold]) =>
      `<xf numFmtId="0" fontId="${bold!.length}"><alignment indent="${indent!.length}"/></xf>`,
  );
  let first = 0;
  const styled = rewritten(workbook({ Stock: plain }), 'xl/styles.xml', (xml) => {
    first = Number(/<cellXfs count="(\d+)"/.exec(xml)![1]);
    return xml
      .replace('</fonts>', '<font><b/></font></fonts>')
      .replace('</cellXfs>', `${added.join('')}</cellXfs>`);
  });
  return rewritten(styled, FIRST_SHEET, (xml) =>
    xml.replace(/<c r="A(\d+)"/g, (tag, row) => `${tag} s="${first + Number(row) - 1}"`),
  );
}
