import type { ReactElement } from 'react';

import { CategoryChip } from '@/common/items/CategoryChip';
import { STOCK_FILTERS } from '@/data/items/item-search';
import { t } from '@/i18n/t';
import { ChoiceChips } from '@/ui/controls/Chips';

import type { ItemListState } from './useItemList';

export function FilterChips({ list: { filters, setFilters } }: { list: ItemListState }): ReactElement {
  return (
    <>
      <ChoiceChips
        choices={STOCK_FILTERS.map((value) => ({ value, label: t(`inventory.stock.${value}`) }))}
        value={filters.stock}
        onChange={(stock) => setFilters({ stock })}
      />
      <CategoryChip value={filters.categoryId} onChange={(categoryId) => setFilters({ categoryId })} />
    </>
  );
}
