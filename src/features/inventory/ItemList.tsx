import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar } from '@/ui/controls/Chips';
import { useCramped, useShortWindow } from '@/ui/hooks/useCramped';
import { Footer } from '@/ui/layout/Footer';
import { PagedList } from '@/ui/layout/PagedList';

import { FilterChips } from './FilterChips';
import { ItemListControls } from './ItemListControls';
import { ItemListRow } from './ItemListRow';
import { NoRows } from './NoRows';
import { Shortcuts } from './Shortcuts';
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
  // A short window has no room to pin the filters, so they scroll away with the list.
  const short = useShortWindow();
  const filters = <FilterChips list={list} />;
  const header = searching ? short && <ChipBar>{filters}</ChipBar> : <Shortcuts chips={short && filters} />;
  return (
    <>
      <ItemListControls list={list} chips={!short && filters} />
      <View style={styles.rows}>
        <PagedList
          pages={list.pages}
          extraData={selectedId}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <ItemListRow item={item} selected={item.id === selectedId} onPress={() => onOpen(item.id)} />
          )}
          ListHeaderComponent={header || null}
          ListEmptyComponent={<NoRows list={list} />}
        />
      </View>
      {actions && !(searching && cramped) && <Footer>{actions}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 } });
