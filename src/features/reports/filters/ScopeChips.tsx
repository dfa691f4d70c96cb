import type { ReactElement } from 'react';

import type { Db } from '@/data/books/books';
import { listItems } from '@/data/items/item-search';
import { listSavedParties } from '@/data/parties/party-list';
import { listStores } from '@/data/stores/stores';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip } from '@/ui/controls/Chips';
import { ActionMenu } from '@/ui/overlays/ActionMenu';

import { readScopeNames } from './scope-names';
import { SearchChip, type Found } from './SearchChip';
import type { Filter, Scope } from '../definitions/report';

const SUGGESTIONS = 20;

async function findItems(db: Db, search: string): Promise<Found[]> {
  const found: Found[] = [];
  for (const archived of [false, true]) {
    const { rows } = await listItems(db, { search, archived, size: SUGGESTIONS });
    for (const { id, name, sku } of rows)
      found.push({ id, title: name, detail: inOneLine(sku, archived && t('stores.archived')) });
  }
  return found;
}

async function findParties(db: Db, search: string): Promise<Found[]> {
  const { rows } = await listSavedParties(db, { search, size: SUGGESTIONS });
  return rows.map(({ id, name, company }) => ({ id, title: name, detail: company }));
}

interface Props {
  scope: Scope;
  onChange(changes: Scope): void;
}

/** An archived store is offered too, since it keeps its past. */
function StoreChip({ scope, onChange }: Props): ReactElement | null {
  const { data: stores = [] } = useRead(listStores);
  if (stores.length < 2) return null;
  const choices = [{ id: undefined, name: t('stores.all') }, ...stores].map(({ id, name }) => ({
    label: name,
    selected: id === scope.storeId,
    onPress: () => onChange({ storeId: id }),
  }));
  const name = choices.find(({ selected }) => selected)?.label ?? '';
  return (
    <ActionMenu
      label={t('stores.show')}
      choices={choices}
      anchor={(open) => (
        <Chip
          opens
          label={name}
          accessibilityLabel={t('lines.labelled', { label: t('stores.show'), name })}
          selected={scope.storeId !== undefined}
          onPress={open}
        />
      )}
    />
  );
}

/** A report's filters besides its dates. Each narrows what the others leave. */
export function ScopeChips({ filters, ...props }: Props & { filters: readonly Filter[] }): ReactElement {
  const { scope, onChange } = props;
  const names = useRead(readScopeNames, scope).data;
  return (
    <>
      {filters.includes('store') && <StoreChip {...props} />}
      {filters.includes('item') && (
        <SearchChip
          subject="item"
          chosen={names?.item}
          find={findItems}
          onChoose={(itemId) => onChange({ itemId })}
        />
      )}
      {filters.includes('party') && (
        <SearchChip
          subject="party"
          chosen={names?.party}
          find={findParties}
          onChoose={(partyId) => onChange({ partyId })}
        />
      )}
    </>
  );
}
