import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { uniqueKey } from '@/domain/text';
import { useCramped } from '@/ui/hooks/useCramped';
import { Footer } from '@/ui/layout/Footer';
import { PagedList } from '@/ui/layout/PagedList';
import { useSteady } from '@/ui/steady';

import { Attention } from './Attention';
import { DailyJobs } from './DailyJobs';
import { Filters } from './Filters';
import { ItemListControls } from './ItemListControls';
import { ItemListRow } from './ItemListRow';
import { LotMatches } from './lots/LotMatches';
import { NoRows } from './NoRows';
import type { ItemListState } from './useItemList';

interface Props {
  list: ItemListState;
  selectedId?: number;
  onOpen(id: number): void;
  /** Buttons for the foot of the list. */
  actions: ReactNode;
}

export function ItemList({ list, selectedId, onOpen, actions }: Props): ReactElement {
  const searching = list.scanner.text !== '';
  const cramped = useCramped();
  // A lot that is the whole search leads. Those that only start with it follow the items.
  const exact = list.lots.filter(({ lot }) => uniqueKey(lot.code) === uniqueKey(list.scanner.text));
  const setFilters = useSteady(list.setFilters);
  const showExpiring = useSteady(() =>
    setFilters({ stock: 'expiring', categoryId: undefined, storeId: undefined }),
  );
  const header = (
    <>
      <View style={searching && styles.hidden}>
        <Attention onExpiring={showExpiring} />
        <DailyJobs severalStores={list.stores.length > 1} />
      </View>
      <Filters filters={list.filters} setFilters={setFilters} hasExpiry={list.hasExpiry} />
      <LotMatches found={exact} />
    </>
  );
  return (
    <>
      <ItemListControls list={list} />
      <View style={styles.rows}>
        <PagedList
          pages={list.pages}
          extraData={selectedId}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <ItemListRow item={item} selected={item.id === selectedId} onPress={() => onOpen(item.id)} />
          )}
          ListHeaderComponent={header}
          ListFooterComponent={<LotMatches found={list.lots.filter((each) => !exact.includes(each))} />}
          ListEmptyComponent={list.lots.length > 0 ? null : <NoRows list={list} />}
        />
      </View>
      {actions && !(searching && cramped) && <Footer>{actions}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 }, hidden: { display: 'none' } });
