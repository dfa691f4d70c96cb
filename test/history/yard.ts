import { listHistory, type HistoryFilter } from '@/data/records/history';
import type { Books } from '@/data/books/books';
import type { Result } from '@/domain/problem';

import { addItem, setUpBusiness, type Amounts } from '../support/books';

/** A small store: 10 drills and 20 ladders under Tools, and 50 kg of cement under Building. */
export async function stockYard(books: Books) {
  await setUpBusiness(books);
  return {
    drill: await addItem(books, {
      sku: 'DRL-1',
      name: 'Drill',
      category: 'Tools',
      unit: 'pcs',
      opening: '10',
      barcode: '8901',
    }),
    ladder: await addItem(books, {
      sku: 'LAD-1',
      name: 'Ladder',
      category: 'Tools',
      unit: 'pcs',
      opening: '20',
    }),
    cement: await addItem(books, {
      sku: 'CEM-1',
      name: 'Cement',
      category: 'Building',
      unit: 'kg',
      opening: '50',
    }),
  };
}

export const typedLines = (amounts: Amounts) =>
  amounts.map(([itemId, quantity]) => ({ itemId, quantity: String(quantity), remark: '' }));

export const codes = (result: Result<unknown>) => (result.ok ? [] : result.problems.map(({ code }) => code));

export async function numbers(books: Books, filter: HistoryFilter = {}) {
  return (await books.read(listHistory, filter)).rows.map(({ number }) => number);
}
