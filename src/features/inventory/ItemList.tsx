import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n/t';
import { Button } from '@/ui/Button';
import { PagedList } from '@/ui/PagedList';
import { Footer } from '@/ui/Footer';
import { useCramped } from '@/ui/useCramped';

import { useAppNavigation } from '../routes';
import { ItemListControls } from './ItemListControls';
import { ItemListRow } from './ItemListRow';
import { NoRows } from './NoRows';
import { Shortcuts } from './Shortcuts';
import type { ItemListState } from './useItemList';

interface Props {
  list: ItemListState;
  selectedId?: number;
  onOpen(id: number): void;
}

export function ItemList({ list, selectedId, onOpen }: Props): ReactElement {
  const navigation = useAppNavigation();
  const searching = list.scanner.text !== '';
  const cramped = useCramped();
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
          ListHeaderComponent={searching ? null : Shortcuts}
          ListEmptyComponent={<NoRows list={list} />}
        />
      </View>
      {!(searching && cramped) && (
        <Footer>
          <Button
            grow
            icon="plus"
            label={t('inventory.addItem')}
            onPress={() => navigation.navigate('ItemForm')}
          />
          <Button
            style={styles.main}
            kind="main"
            icon="truck-outline"
            label={t('inventory.newPass')}
            onPress={() => navigation.navigate('NewPass')}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 }, main: { flexGrow: 8, flexShrink: 1 } });
