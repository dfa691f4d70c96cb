import type { ReactElement } from 'react';

import { listArchivedItems } from '@/data/items/item-search';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Screen } from '@/ui/layout/Screen';

import { ItemListRow } from '../ItemListRow';
import { SearchedList } from './SearchedList';

export function ArchivedItemsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title={t('inventory.archive.title')} subtitle={t('inventory.archive.help')} body="column">
      <SearchedList
        label={t('inventory.search')}
        query={listArchivedItems}
        row={(item) => (
          <ItemListRow item={item} onPress={() => navigation.navigate('ItemDetail', { id: item.id })} />
        )}
        empty={{
          icon: 'archive-outline',
          title: t('inventory.archive.empty'),
          body: t('inventory.archive.emptyHelp'),
        }}
      />
    </Screen>
  );
}
