import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';

import { importItems, readKnownBooks, type ImportOrder } from '@/data/import';
import type { Store } from '@/data/store';
import { readFile } from '@/documents/tables/read-file';
import { EMPTY_BOOKS } from '@/domain/import/books';
import { proposeLayout, type Choices } from '@/domain/import/layout';
import { planImport, type Plan } from '@/domain/import/plan';
import { problemsOf } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';

import { must } from '../support/books';

type Source = string | Uint8Array;
type Options = Choices & { store?: Store; addUp?: boolean };

async function tryPlan(source: Source, { store, addUp, ...choices }: Options = {}) {
  const bytes = typeof source === 'string' ? new Uint8Array(Buffer.from(source)) : source;
  const file = await readFile({ name: 'stock', bytes });
  if (!file.ok) return file;
  const books = store ? await readKnownBooks(store) : EMPTY_BOOKS;
  return planImport(proposeLayout(file.value.sheets, choices), books, { addUp });
}

export const plan = async (source: Source, options?: Options) => must(await tryPlan(source, options));

export const refusals = async (source: Source) => problemsOf(await tryPlan(source)).map(({ code }) => code);

/** Each item as "SKU|name|quantity unit". */
export const itemsOf = ({ items }: Plan) =>
  items.map(({ item }) => `${item.sku}|${item.name}|${quantityText(item.opening)} ${item.unit.code}`);

/** Each finding as "row kind code". */
export const findingsOf = ({ findings }: Plan) =>
  findings.map(({ row, kind, problem }) => `${row} ${kind} ${problem.code}`);

export async function importInto(store: Store, source: Source, order: Partial<ImportOrder> = {}) {
  return store.write(importItems, { plan: await plan(source, { store }), ...order });
}

export function workbook(sheets: Record<string, unknown[][] | WorkSheet>, bookType: BookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, Array.isArray(rows) ? utils.aoa_to_sheet(rows) : rows, name);
  }
  return new Uint8Array(write(book, { bookType, type: 'buffer' }));
}
