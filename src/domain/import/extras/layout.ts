import { ok, problemsOf, type Problem } from '../../problem';
import {
  isOwnExport,
  proposeColumns,
  type ChosenColumns,
  type ColumnProposal,
  type FileColumn,
} from '../columns';
import type { Line } from '../grid';
import type { ExtraBooks } from './books';
import { judgeDateOrder, type DateOrder } from './expiry';
import { findStoreColumns } from './store-columns';

export interface ExtraChoices {
  dateOrder?: DateOrder;
  /** The names of the columns that each hold one store's stock. */
  storeColumns?: readonly string[];
  /** What the books use. Rates and taxes are left out of books that have none. */
  books?: ExtraBooks;
}

export interface ExtraLayout {
  dateOrder: DateOrder;
  /** Where each store has a column of quantities. */
  stores: FileColumn[];
  questions: Problem[];
}

/** Proposes a list's columns, with what stores, expiry dates and rates add to that. */
export function proposeWithExtras(
  all: FileColumn[],
  lines: readonly Line[],
  { books, storeColumns, dateOrder }: ExtraChoices,
  own: ChosenColumns = {},
): ColumnProposal & ExtraLayout {
  const chosen =
    books?.values || isOwnExport(all) ? own : { taxCode: null, rate: null, taxRate: null, ...own };
  const plain = proposeColumns(all, chosen);
  const perStore = storeColumns
    ? all.filter(({ name }) => storeColumns.includes(name))
    : findStoreColumns(all, plain, books?.stores.map(({ name }) => name) ?? []);
  const stores = own.quantity === undefined ? perStore : [];
  const proposal = stores[0]
    ? proposeColumns(all, { ...chosen, quantity: stores[0].index, store: null })
    : plain;
  const unread = proposal.unread.filter((column) => !stores.includes(column));
  const order = dateOrder ? ok(dateOrder) : judgeDateOrder(lines, proposal.columns.expiry);
  return {
    ...proposal,
    unread,
    stores,
    dateOrder: order.ok ? order.value : 'dmy',
    questions: problemsOf(order),
  };
}
