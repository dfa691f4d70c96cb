import type { ReactElement } from 'react';

import { ArchivedMatches } from '@/common/items/ArchivedMatches';
import { looksLikeCode } from '@/domain/items/item-edit';
import { cleanText } from '@/domain/text';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/layout/states';

import type { ItemListState } from './useItemList';

const NONE = { all: 'noneInStore', low: 'noneLow', out: 'noneOut', expiring: 'noneExpiring' } as const;

/** Why a store that has items lists none, and the way on. */
export function NoRows({ list }: { list: ItemListState }): ReactElement | null {
  const navigation = useAppNavigation();
  const { stock, categoryId } = list.filters;
  const search = cleanText(list.scanner.text);
  const showAll = <Button label={t('inventory.showAll')} onPress={list.showAll} />;
  if (search !== '' || categoryId !== undefined) {
    // Under a filter the item may well exist.
    const missing = stock === 'all' && categoryId === undefined;
    const add = (): void =>
      navigation.navigate('ItemForm', looksLikeCode(search) ? { code: search } : { name: search });
    const noMatch = (
      <EmptyState icon="magnify" title={t('inventory.noMatch')}>
        {missing && <Button kind="tonal" icon="plus" label={t('inventory.addCodeName')} onPress={add} />}
        {showAll}
      </EmptyState>
    );
    return missing ? <ArchivedMatches search={search}>{noMatch}</ArchivedMatches> : noMatch;
  }
  if (list.pages.stale) return null;
  if (stock !== 'all' || list.store) {
    return (
      <EmptyState icon="check-circle-outline" title={t(`inventory.${NONE[stock]}`)}>
        {showAll}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="archive-outline" title={t('inventory.allArchived')}>
      <Button label={t('inventory.archive.title')} onPress={() => navigation.navigate('ArchivedItems')} />
    </EmptyState>
  );
}
