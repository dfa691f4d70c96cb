import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';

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
type Options = Choices & { books?: Books; addUp?: boolean };

async function tryPlan(source: Source, { books, addUp, ...choices }: Options = {}) {
  const bytes = typeof source === 'string' ? new Uint8Array(Buffer.from(source)) : source;
  const file = await readFile({ name: 'stock', bytes });
  if (!file.ok) return file;
  const known = books ? await readKnownBooks(books) : EMPTY_BOOKS;
  return planImport(proposeLayout(file.value.sheets, choices), known, { addUp });
}

export const plan = async (source: Source, options?: Options) => must(await tryPlan(source, options));

export const refusals = async (source: Source) => problemsOf(await tryPlan(source)).map(({ code }) => code);

/** Each item as "SKU|name|quantity unit". */
export const itemsOf = ({ items }: Plan) =>
  items.map(({ item }) => `${item.sku}|${item.name}|${quantityText(item.opening)} ${item.unit.code}`);

/** Each finding as "row kind code". */
export const findingsOf = ({ findings }: Plan) =>
  findings.map(({ row, kind, problem }) => `${row} ${kind} ${problem.code}`);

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
