import { listHistory, type HistoryFilter } from '@/data/history';
import type { Store } from '@/data/store';
import type { Result } from '@/domain/problem';

import { addItem, setUpBusiness, type Amounts } from '../support/books';

/** A small store: 10 drills and 20 ladders under Tools, and 50 kg of cement under Building. */
export async function stockYard(store: Store) {
  await setUpBusiness(store);
  return {
    drill: await addItem(store, {
      sku: 'DRL-1',
      name: 'Drill',
      category: 'Tools',
      unit: 'pcs',
      opening: '10',
      barcode: '8901',
    }),
    ladder: await addItem(store, {
      sku: 'LAD-1',
      name: 'Ladder',
      category: 'Tools',
      unit: 'pcs',
      opening: '20',
    }),
    cement: await addItem(store, {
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

export async function numbers(store: Store, filter: HistoryFilter = {}) {
  return (await store.read(listHistory, filter)).rows.map(({ number }) => number);
}
