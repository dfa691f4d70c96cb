import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n/t';
import { Button } from '@/ui/Button';
import { ChipWrap } from '@/ui/Chips';
import { PagedList } from '@/ui/PagedList';
import { Footer } from '@/ui/Screen';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/theme';

import { BackupReminder } from '../backup/BackupReminder';
import { DraftsButton } from '../passes/DraftsButton';
import { OverdueChip } from '../returns/OverdueChip';
import { useAppNavigation } from '../routes';
import { ItemListControls } from './ItemListControls';
import { ItemListRow } from './ItemListRow';
import type { ItemListState } from './useItemList';

function NoRows({ list }: { list: ItemListState }): ReactElement | null {
  const navigation = useAppNavigation();
  const { stock, category } = list.filters;
  const showAll = <Button label={t('inventory.showAll')} onPress={list.showAll} />;
  if (category || list.scanner.text.trim() !== '') {
    return (
      <EmptyState icon="magnify" title={t('inventory.noMatch')}>
        {showAll}
      </EmptyState>
    );
  }
  if (list.pages.stale) return null;
  if (stock !== 'all') {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t(stock === 'low' ? 'inventory.noneLow' : 'inventory.noneOut')}
      >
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

/** What waits to be done. It scrolls away with the list, and gives way to a search. */
function Reminders(): ReactElement {
  return (
    <>
      <BackupReminder />
      <View style={styles.reminders}>
        <ChipWrap>
          <DraftsButton />
          <OverdueChip />
        </ChipWrap>
      </View>
    </>
  );
}

interface Props {
  list: ItemListState;
  selectedId?: number;
  onOpen(id: number): void;
}

export function ItemList({ list, selectedId, onOpen }: Props): ReactElement {
  const navigation = useAppNavigation();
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
          ListHeaderComponent={list.scanner.text === '' ? Reminders : null}
          ListEmptyComponent={<NoRows list={list} />}
        />
      </View>
      <Footer>
        <Button icon="plus" label={t('inventory.addItem')} onPress={() => navigation.navigate('ItemForm')} />
        <Button
          grow
          kind="main"
          icon="truck-outline"
          label={t('inventory.newPass')}
          onPress={() => navigation.navigate('NewPass')}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 }, reminders: { paddingHorizontal: space.lg } });
