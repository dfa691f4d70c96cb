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
import { findLots, type FoundLot } from '@/data/lots/lots';
import { findCode } from '@/data/scanning/find-code';
import { getFeatures } from '@/data/settings/features';
import { getStoreChoice, type Store } from '@/data/stores/stores';
import { looksLikeCode } from '@/domain/items/item-edit';
import { expiringBy } from '@/domain/items/lots';
import { readCode, type Code } from '@/domain/scanning/code';
import { uniqueKey } from '@/domain/text';
import { useBooks } from '@/ui/books/BooksProvider';
import { usePages, useRead, type Pages } from '@/ui/books/reads';
import { useToday } from '@/ui/hooks/useToday';

export interface ItemFilters {
  stock: StockFilter | 'expiring';
  storeId?: number;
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
  /** The batches and serial numbers that start with the search. */
  lots: FoundLot[];
  hasExpiry: boolean;
  stores: Store[];
  /** The one store whose stock is shown, if not all are. */
  store: Store | undefined;
  /** The last code entered, while no item has it. */
  unknownCode: string | null;
  forgetCode(): void;
}

/** Inventory's search, filters and rows. A code followed by Enter opens its item, or its lot. */
export function useItemList(
  open: (id: number, storeId?: number) => void,
  openLot: (id: number) => void,
): ItemListState {
  const books = useBooks();
  const [filters, setAll] = useState<ItemFilters>({ stock: 'all', sort: 'name' });
  const [missed, setMissed] = useState<string | null>(null);
  const features = useRead(getFeatures).data;
  const choice = useRead(getStoreChoice, undefined, { enabled: features?.stores === true }).data;
  const stores = features?.stores && choice ? choice.stores : [];
  const store = stores.find(({ id }) => id === filters.storeId);

  async function openItem(code: Code): Promise<boolean> {
    const item = await books.read(findCode, code);
    const found = item ? [] : await books.read(findLots, code.text);
    const [first, second] = found.filter(({ lot }) => uniqueKey(lot.code) === uniqueKey(code.text));
    if (item) open(item.id, store?.id);
    else if (second) scanner.setText(code.text);
    else if (first) openLot(first.lot.id);
    else return false;
    setMissed(null);
    return true;
  }

  const scanner: Scanner = useScanner({
    onScan: async (code) => {
      if (!(await openItem(code))) setMissed(code.text);
    },
    onTyped: async (code, putBack) => {
      if (await openItem(code)) return;
      const { text } = code;
      if ((await books.read(findLots, text)).length > 0) return putBack();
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
  const today = useToday();
  const search = scanner.text;
  const lots = useRead(findLots, search, { enabled: features?.lots === true && search !== '' }).data;
  const { stock } = filters;
  const query: ItemQuery = {
    ...filters,
    ...(stock === 'expiring' ? { stock: 'all', expiringBy: expiringBy(today) } : { stock }),
    search,
    storeId: store?.id,
    // A search or a filter still finds an item of which this store has none.
    heldOnly: stock === 'all' && search === '',
  };
  return {
    scanner,
    filters,
    setFilters,
    showAll: () => {
      scanner.setText('');
      setFilters({ stock: 'all', categoryId: undefined, storeId: undefined });
    },
    query,
    pages: usePages(listItems, query),
    lots: search === '' ? [] : (lots ?? []),
    hasExpiry: features?.expiry === true || stock === 'expiring',
    stores,
    store,
    unknownCode: holder.data === null && ['', missed].includes(scanner.text) ? missed : null,
    forgetCode: () => setMissed(null),
  };
}
