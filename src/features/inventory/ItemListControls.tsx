import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_SORTS, STOCK_FILTERS } from '@/data/item-search';
import { TEXT_LIMITS } from '@/domain/limits';
import { t } from '@/i18n/t';
import { ActionMenu } from '@/ui/ActionMenu';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChipBar, ChoiceChips } from '@/ui/Chips';
import { IconButton } from '@/ui/IconButton';
import { SearchBox } from '@/ui/SearchBox';
import { space } from '@/ui/theme';

import { useAppNavigation } from '../routes';
import { CategoryChip } from './CategoryChip';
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
      <SearchBox label={t('inventory.search')} {...scanner.input}>
        <ActionMenu label={t('inventory.sort.title')} icon="sort" choices={sorts} />
      </SearchBox>
      <ChipBar>
        <ChoiceChips
          choices={STOCK_FILTERS.map((value) => ({ value, label: t(`inventory.stock.${value}`) }))}
          value={filters.stock}
          onChange={(stock) => setFilters({ stock })}
        />
        <CategoryChip value={filters.category} onChange={(category) => setFilters({ category })} />
      </ChipBar>
      {code !== null && (
        <View style={styles.offer}>
          <Banner
            icon="barcode-scan"
            text={t('inventory.unknownCode', { code: code.slice(0, TEXT_LIMITS.barcode) })}
          >
            <Button
              kind="text"
              label={t('inventory.addCode')}
              accessibilityLabel={t('inventory.addCodeName')}
              onPress={() => navigation.navigate('ItemForm', { code })}
            />
            <IconButton icon="close" label={t('common.close')} onPress={list.forgetCode} />
          </Banner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
