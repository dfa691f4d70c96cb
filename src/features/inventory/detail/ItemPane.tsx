import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItem } from '@/data/items/items';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { EmptyState, Loaded } from '@/ui/layout/states';

import { ItemActions } from './ItemActions';
import { ItemDetail } from './ItemDetail';

/** Item detail beside the list. Memoised, so that typing a search does not draw it again. */
export const ItemPane = memo(function ItemPane({
  id = 0,
  storeId,
}: {
  id?: number;
  storeId?: number;
}): ReactElement {
  return (
    <View role="region" aria-label={t('inventory.detail.title')} style={styles.pane}>
      <Loaded read={useRead(getItem, id)}>
        {(item) =>
          item ? (
            <ItemDetail item={item} storeId={storeId} actions={<ItemActions item={item} />} />
          ) : (
            <EmptyState
              icon="package-variant"
              title={t('inventory.choose')}
              body={t('inventory.chooseHelp')}
            />
          )
        }
      </Loaded>
    </View>
  );
});

const styles = StyleSheet.create({ pane: { flex: 1 } });
