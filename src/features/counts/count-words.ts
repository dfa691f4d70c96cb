import type { CountProgress, OpenCount } from '@/data/counts/count-lines';
import { listStores } from '@/data/stores/stores';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';

/** Gives a count's category, and its store where there are several. */
export function useDescribeScope(): (count: OpenCount) => string {
  const stores = useRead(listStores).data ?? [];
  return ({ category, storeId }) => {
    const store = stores.length > 1 && stores.find(({ id }) => id === storeId)?.name;
    return store ? inOneLine(store, category) : (category ?? t('counts.allItems'));
  };
}

export function describeProgress({ items, itemsDone }: CountProgress): string {
  return t('counts.progress', { counted: itemsDone, total: items });
}
