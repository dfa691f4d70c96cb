import { useMemo } from 'react';

import { listItems } from '@/data/items/item-search';
import { listUsualItems, type PartyOf } from '@/data/parties/parties';
import type { StockItem } from '@/domain/items/stock';
import { t } from '@/i18n/t';
import { usePages, useRead, type Pages } from '@/ui/books/reads';

export type Choice =
  { type: 'heading'; key: string; text: string } | { type: 'choice'; key: string; item: StockItem };

function section(key: string, text: string, items: readonly StockItem[]): Choice[] {
  if (items.length === 0) return [];
  return [
    { type: 'heading', key, text },
    ...items.map((item): Choice => ({ type: 'choice', key: `choice-${item.id}`, item })),
  ];
}

/** The items to choose from: those that match the search, or else the party's usual ones and then all the rest. */
export function useChoices(party: PartyOf, search: string): Pages<Choice> {
  const pages = usePages(listItems, { search });
  const usual = useRead(listUsualItems, party);
  const data = useMemo(() => {
    // Both arrive together, so that no row moves under a finger.
    if (!pages.data || !(usual.data || usual.failed)) return undefined;
    if (search !== '') return section('matches', t('passes.lines.matches', { search }), pages.data);
    const first = usual.data ?? [];
    const rest = pages.data.filter(({ id }) => !first.some((item) => item.id === id));
    return [
      ...section('usual', t('passes.lines.usual', { party: party.partyName }), first),
      ...section('all', t('passes.lines.allItems'), rest),
    ];
  }, [pages.data, usual.data, usual.failed, search, party.partyName]);
  return { ...pages, data };
}
