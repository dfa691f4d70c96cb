import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanBox } from '@/common/scanning/ScanBox';
import { UnknownCodeBanner } from '@/common/scanning/UnknownCodeBanner';
import { ITEM_SORTS } from '@/data/items/item-search';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { space } from '@/ui/theme';

import type { ItemListState } from './useItemList';

export function ItemListControls({ list }: { list: ItemListState }): ReactElement {
  const navigation = useAppNavigation();
  const { scanner, filters, setFilters, unknownCode: code } = list;
  const sorts = ITEM_SORTS.map((sort) => ({
    label: t(`inventory.sort.${sort}`),
    selected: sort === filters.sort,
    onPress: () => setFilters({ sort }),
  }));
  const stores = [{ id: undefined, name: t('stores.all') }, ...list.stores].map(({ id, name }) => ({
    label: name,
    selected: id === list.store?.id,
    onPress: () => setFilters({ storeId: id }),
  }));
  return (
    <>
      <ScanBox label={t('inventory.search')} scanner={scanner}>
        {list.stores.length > 1 && <ActionMenu label={t('stores.show')} icon="warehouse" choices={stores} />}
        <ActionMenu label={t('inventory.sort.title')} icon="sort" choices={sorts} />
      </ScanBox>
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
