import type { ReactElement } from 'react';

import type { StockItem } from '@/domain/stock';
import { t } from '@/i18n/t';
import { IconButton } from '@/ui/IconButton';

import { ExportMovements } from '@/features/export/ExportMovements';
import { useAppNavigation } from '@/features/routes';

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
