import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import {
  findItemByCode,
  listItems,
  type ItemQuery,
  type ItemRow,
  type ItemSort,
  type StockFilter,
} from '@/data/items/item-search';
import { looksLikeCode } from '@/domain/items/item-edit';
import { useBooks } from '@/ui/books/BooksProvider';
import { usePages, useRead, type Pages } from '@/ui/books/reads';

export interface ItemFilters {
  stock: StockFilter;
  categoryId?: number;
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

/** Inventory's search, filters and rows. A code followed by Enter opens its item. */
export function useItemList(open: (id: number) => void): ItemListState {
  const books = useBooks();
  const [filters, setAll] = useState<ItemFilters>({ stock: 'all', sort: 'name' });
  const [missed, setMissed] = useState<string | null>(null);

  const scanner = useScanner(async (code, putBack) => {
    const item = await books.read(findItemByCode, code);
    if (item) {
      setMissed(null);
      open(item.id);
      return;
    }
    // Several words, or any that find items, were typed as a search.
    const isSearch =
      code.includes(' ') || (await books.read(listItems, { search: code, size: 1 })).rows.length > 0;
    setMissed(!isSearch || looksLikeCode(code) ? code : null);
    if (isSearch) {
      putBack();
      // With no keyboard up, this would only take the cursor from a box that waits for the next scan.
      if (Keyboard.isVisible()) Keyboard.dismiss();
    }
  });
  const holder = useRead(findItemByCode, missed ?? '', { enabled: missed !== null });

  const setFilters = (changes: Partial<ItemFilters>): void => setAll((last) => ({ ...last, ...changes }));
  const query = { ...filters, search: scanner.text };
  return {
    scanner,
    filters,
    setFilters,
    showAll: () => {
      scanner.setText('');
      setFilters({ stock: 'all', categoryId: undefined });
    },
    query,
    pages: usePages(listItems, query),
    unknownCode: holder.data === null && ['', missed].includes(scanner.text) ? missed : null,
    forgetCode: () => setMissed(null),
  };
}
