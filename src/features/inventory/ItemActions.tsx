import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { IconButton } from '@/ui/IconButton';

import { useAppNavigation } from '../routes';

export function ItemActions({ itemId }: { itemId: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        icon="barcode"
        label={t('inventory.labels')}
        onPress={() => navigation.navigate('Labels', { itemIds: [itemId] })}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ItemForm', { id: itemId })}
      />
    </>
  );
}
