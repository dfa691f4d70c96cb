import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Category } from '@/data/categories';
import {
  findItemByCode,
  listItems,
  type ItemQuery,
  type ItemRow,
  type ItemSort,
  type StockFilter,
} from '@/data/item-search';
import { useStore } from '@/ui/books/BooksProvider';
import { usePages, useRead, type Pages } from '@/ui/books/reads';

import { useScanner, type Scanner } from '../lines/useScanner';

export interface ItemFilters {
  stock: StockFilter;
  category: Category | null;
  sort: ItemSort;
}

export interface ItemListState {
  scanner: Scanner;
  filters: ItemFilters;
  setFilters(changes: Partial<ItemFilters>): void;
  showAll(): void;
  query: ItemQuery;
  pages: Pages<ItemRow>;
  /** The last code entered, while no item has it. */
  unknownCode: string | null;
  forgetCode(): void;
}

/** One word with a digit in it. A word without one that finds items was typed as a search. */
const LOOKS_LIKE_CODE = /^\S*\d\S*$/;

/** Inventory's search, filters and rows. A code followed by Enter opens its item. */
export function useItemList(open: (id: number) => void): ItemListState {
  const store = useStore();
  const [filters, setAll] = useState<ItemFilters>({ stock: 'all', category: null, sort: 'name' });
  const [missed, setMissed] = useState<string | null>(null);

  const scanner = useScanner(async (code, putBack) => {
    const item = await store.read(findItemByCode, code);
    if (item) {
      setMissed(null);
      open(item.id);
      return;
    }
    const found = (await store.read(listItems, { search: code, size: 1 })).rows.length > 0;
    setMissed(!found || LOOKS_LIKE_CODE.test(code) ? code : null);
    if (found) {
      putBack();
      Keyboard.dismiss();
    }
  });
  const holder = useRead(findItemByCode, missed ?? '', { enabled: missed !== null });

  const setFilters = (changes: Partial<ItemFilters>): void => setAll((last) => ({ ...last, ...changes }));
  const { stock, category, sort } = filters;
  const query = { search: scanner.text, stock, categoryId: category?.id, sort };
  return {
    scanner,
    filters,
    setFilters,
    showAll: () => {
      scanner.setText('');
      setFilters({ stock: 'all', category: null });
    },
    query,
    pages: usePages(listItems, query),
    unknownCode: holder.data === null && ['', missed].includes(scanner.text) ? missed : null,
    forgetCode: () => setMissed(null),
  };
}
