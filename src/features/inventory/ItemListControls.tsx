import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_SORTS, STOCK_FILTERS } from '@/data/item-search';
import { t } from '@/i18n/t';
import { ActionMenu } from '@/ui/ActionMenu';
import { ChipBar, ChoiceChips } from '@/ui/Chips';
import { space } from '@/ui/theme';

import { ScanBox } from '../lines/ScanBox';
import { useAppNavigation } from '../routes';
import { CategoryChip } from './CategoryChip';
import { UnknownCodeBanner } from './UnknownCodeBanner';
import type { ItemListState } from './useItemList';

export function ItemListControls({ list }: { list: ItemListState }): ReactElement {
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
      <ChipBar>
        <ChoiceChips
          choices={STOCK_FILTERS.map((value) => ({ value, label: t(`inventory.stock.${value}`) }))}
          value={filters.stock}
          onChange={(stock) => setFilters({ stock })}
        />
        <CategoryChip value={filters.categoryId} onChange={(categoryId) => setFilters({ categoryId })} />
      </ChipBar>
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
