import type { ReactElement } from 'react';

import { ExportMovements } from '@/common/export/ExportMovements';
import type { StockItem } from '@/domain/items/stock';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { IconButton } from '@/ui/controls/IconButton';

export function ItemActions({ item }: { item: StockItem }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <ExportMovements item={item} />
      <IconButton
        icon="barcode"
        label={t('inventory.labels')}
        onPress={() => navigation.navigate('Labels', { itemIds: [item.id] })}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ItemForm', { id: item.id })}
      />
    </>
  );
}
