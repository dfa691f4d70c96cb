import { useMemo } from 'react';

import type { Db } from '@/data/books/books';
import { listItems } from '@/data/items/item-search';
import { listUsualItems, type PartyOf } from '@/data/parties/parties';
import { getStockItems } from '@/data/records/ledger';
import { stockIn, type StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';
import type { ItemQuantity } from '@/domain/records/draft';
import { t } from '@/i18n/t';
import { usePages, useRead, type Pages } from '@/ui/books/reads';

export type Choice =
  | { type: 'heading'; key: string; text: string }
  /** `available` is what the record may draw on: the stock of its store, and whatever a reissue puts back. */
  | { type: 'choice'; key: string; item: StockItem; available: Quantity };

export interface ChoiceSource {
  /** A transfer has none. */
  party: PartyOf | null;
  released?: readonly ItemQuantity[];
}

type Offered = StockItem & { inStore?: Quantity };

async function readUsual(
  db: Db,
  { party, storeId }: { party: PartyOf | null; storeId: number },
): Promise<Offered[]> {
  const usual = party ? await listUsualItems(db, party) : [];
  const held = await getStockItems(
    db,
    usual.map(({ id }) => id),
  );
  return usual.map((item) => ({ ...item, inStore: stockIn(held.get(item.id) ?? item, storeId) }));
}

/** The items to choose from: those that match the search, or else the party's usual ones and then all the rest. */
export function useChoices(
  { party, released }: ChoiceSource,
  storeId: number,
  search: string,
): Pages<Choice> {
  const pages = usePages(listItems, { search, storeId });
  const usual = useRead(readUsual, { party, storeId });
  const partyName = party?.partyName ?? '';
  const data = useMemo(() => {
    function section(key: string, text: string, items: readonly Offered[]): Choice[] {
      const choices = items.map((item): Choice => {
        const back = released?.find(({ itemId }) => itemId === item.id)?.quantity ?? 0;
        return {
          type: 'choice',
          key: `choice-${item.id}`,
          item: back ? { ...item, quantity: item.quantity + back } : item,
          available: (item.inStore ?? item.quantity) + back,
        };
      });
      return items.length === 0 ? [] : [{ type: 'heading', key, text }, ...choices];
    }
    // Both arrive together, so that no row moves under a finger.
    if (!pages.data || !(usual.data || usual.failed)) return undefined;
    if (search !== '') return section('matches', t('passes.lines.matches', { search }), pages.data);
    const first = usual.data ?? [];
    const rest = pages.data.filter(({ id }) => !first.some((item) => item.id === id));
    return [
      ...section('usual', t('passes.lines.usual', { party: partyName }), first),
      ...section('all', t('passes.lines.allItems'), rest),
    ];
  }, [pages.data, usual.data, usual.failed, search, partyName, released]);
  return { ...pages, data };
}
