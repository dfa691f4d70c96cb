import type { ReactElement } from 'react';

import { getItem } from '@/data/items/items';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';

import { ItemActions } from './ItemActions';
import { ItemDetail } from './ItemDetail';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  const read = useRead(getItem, route.params.id);
  return (
    <Screen
      title={t('inventory.detail.title')}
      actions={read.data && <ItemActions item={read.data} />}
      body="column"
    >
      <Loaded read={read}>
        {(item) =>
          item ? (
            <ItemDetail key={item.id} item={item} />
          ) : (
            <EmptyState icon="package-variant" title={t('inventory.detail.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
