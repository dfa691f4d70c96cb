import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_SORTS } from '@/data/item-search';
import { t } from '@/i18n/t';
import { ActionMenu } from '@/ui/ActionMenu';
import { ChipBar } from '@/ui/Chips';
import { space } from '@/ui/theme';

import { ScanBox } from '../lines/ScanBox';
import { useAppNavigation } from '../routes';
import { UnknownCodeBanner } from './UnknownCodeBanner';
import type { ItemListState } from './useItemList';

export function ItemListControls({ list, chips }: { list: ItemListState; chips: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const { scanner, filters, setFilters, unknownCode: code } = list;
  const sorts = ITEM_SORTS.map((sort) => ({
    label: t(`inventory.sort.${sort}`),
    selected: sort === filters.sort,
    onPress: () => setFilters({ sort }),
  }));
  return (
    <>
      <ScanBox label={t('inventory.search')} scanner={scanner}>
        <ActionMenu label={t('inventory.sort.title')} icon="sort" choices={sorts} />
      </ScanBox>
      {chips && <ChipBar>{chips}</ChipBar>}
      {code !== null && (
        <View style={styles.offer}>
          <UnknownCodeBanner
            code={code}
            onAdd={() => navigation.navigate('ItemForm', { code })}
            onClose={list.forgetCode}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
