import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { ItemRow } from '@/data/items/item-search';
import { uniqueKey } from '@/domain/text';
import { useCramped } from '@/ui/hooks/useCramped';
import { Footer } from '@/ui/layout/Footer';
import { DRAW_DISTANCE, PagedList } from '@/ui/layout/PagedList';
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

/** Each key replaces every row, so until the results are scrolled hardly any are drawn out of sight. */
const DRAW_DISTANCE_WHILE_TYPING = 20;

const keyOf = ({ id }: ItemRow): string => String(id);

export function ItemList({ list, selectedId, onOpen, actions }: Props): ReactElement {
  const { filters, hasExpiry, lots, pages } = list;
  const searching = list.scanner.text !== '';
  const severalStores = list.stores.length > 1;
  const cramped = useCramped();
  // A lot whose code is exactly the search is listed above the items. Those that only start with it come below.
  const exact = lots.filter(({ lot }) => uniqueKey(lot.code) === uniqueKey(list.scanner.text));
  const others = lots.filter((each) => !exact.includes(each));
  const leading = exact.length > 0 ? exact : null;

  // The list's props keep their identity, so a key draws it only once its results have come.
  const setFilters = useSteady(list.setFilters);
  const open = useSteady(onOpen);
  const [scrolled, setScrolled] = useState(false);
  const onScroll = useSteady((event: { nativeEvent: NativeScrollEvent }) =>
    setScrolled(event.nativeEvent.contentOffset.y > 0),
  );
  const header = useMemo(
    () => (
      <>
        <View style={searching && styles.hidden}>
          <Attention
            onExpiring={() => setFilters({ stock: 'expiring', categoryId: undefined, storeId: undefined })}
          />
          <DailyJobs severalStores={severalStores} />
        </View>
        <Filters filters={filters} setFilters={setFilters} hasExpiry={hasExpiry} />
        {leading && <LotMatches found={leading} />}
      </>
    ),
    [searching, severalStores, filters, setFilters, hasExpiry, leading],
  );
  const renderItem = useCallback(
    ({ item }: { item: ItemRow }) => (
      <ItemListRow item={item} selected={item.id === selectedId} onPress={() => open(item.id)} />
    ),
    [selectedId, open],
  );
  return (
    <>
      <ItemListControls list={list} />
      <View style={styles.rows}>
        <PagedList
          pages={pages}
          onScroll={onScroll}
          drawDistance={searching && !scrolled ? DRAW_DISTANCE_WHILE_TYPING : DRAW_DISTANCE}
          // Spare rows would be drawn again for each key too.
          maxItemsInRecyclePool={1}
          keyExtractor={keyOf}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListFooterComponent={others.length > 0 ? <LotMatches found={others} /> : null}
          ListEmptyComponent={pages.data?.length === 0 && lots.length === 0 ? <NoRows list={list} /> : null}
        />
      </View>
      {actions && !(searching && cramped) && <Footer>{actions}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 }, hidden: { display: 'none' } });
