import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import {
  listItems,
  type ItemQuery,
  type ItemRow,
  type ItemSort,
  type StockFilter,
} from '@/data/items/item-search';
import { findCode } from '@/data/scanning/find-code';
import { looksLikeCode } from '@/domain/items/item-edit';
import { readCode, type Code } from '@/domain/scanning/code';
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

  async function openItem(code: Code): Promise<boolean> {
    const item = await books.read(findCode, code);
    if (!item) return false;
    setMissed(null);
    open(item.id);
    return true;
  }

  const scanner = useScanner({
    onScan: async (code) => {
      if (!(await openItem(code))) setMissed(code.text);
    },
    onTyped: async (code, putBack) => {
      if (await openItem(code)) return;
      const { text } = code;
      // Several words, or any that find items, were typed as a search.
      const finds = async (archived: boolean): Promise<boolean> =>
        (await books.read(listItems, { search: text, archived, size: 1 })).rows.length > 0;
      const isSearch = text.includes(' ') || (await finds(false)) || (await finds(true));
      setMissed(!isSearch || looksLikeCode(text) ? text : null);
      if (!isSearch) return;
      putBack();
      // With no keyboard up, this would only take the cursor from a box that waits for the next scan.
      if (Keyboard.isVisible()) Keyboard.dismiss();
    },
  });
  const holder = useRead(findCode, readCode(missed ?? ''), { enabled: missed !== null });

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
