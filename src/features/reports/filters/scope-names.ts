import type { Db } from '@/data/books/books';
import { getParty } from '@/data/parties/party-names';
import { getStockItems } from '@/data/records/ledger';
import { listStores } from '@/data/stores/stores';

import type { Scope } from '../definitions/report';

export type ScopeNames = Partial<Record<'item' | 'sku' | 'party' | 'store', string>>;

export async function readScopeNames(db: Db, { itemId, partyId, storeId }: Scope): Promise<ScopeNames> {
  const item = itemId === undefined ? null : (await getStockItems(db, [itemId])).get(itemId);
  const party = partyId === undefined ? null : await getParty(db, partyId);
  const store = (await listStores(db)).find(({ id }) => id === storeId);
  return { item: item?.name, sku: item?.sku, party: party?.name, store: store?.name };
}
