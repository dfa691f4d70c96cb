import type { ReactElement } from 'react';

import { unknownAnswer } from '@/common/scanning/answers';
import { ScanArea } from '@/common/scanning/ScanArea';
import { UnseenScanBox } from '@/common/scanning/UnseenScanBox';
import { useScanner } from '@/common/scanning/useScanner';
import { getItem } from '@/data/items/items';
import { findGoods } from '@/data/scanning/find-code';
import { t } from '@/i18n/t';
import { useAppNavigation, type ScreenProps } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { useNotify } from '@/ui/overlays/Notices';

import { ItemActions } from './ItemActions';
import { ItemDetail } from './ItemDetail';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  const read = useRead(getItem, route.params.id);
  const books = useBooks();
  const navigation = useAppNavigation();
  const notify = useNotify();
  // A scan in Inventory leads here, so this is where the next one arrives.
  const scanner = useScanner({
    onScan: async (code) => {
      const [goods] = await books.read(findGoods, code);
      if (goods) navigation.navigate('ItemDetail', { ...route.params, id: goods.item.id });
      else notify(unknownAnswer(code.text).text, 'error');
    },
  });
  return (
    <ScanArea scanner={scanner}>
      <Screen
        title={t('inventory.detail.title')}
        actions={read.data && <ItemActions item={read.data} />}
        body="column"
      >
        <Loaded read={read}>
          {(item) =>
            item ? (
              <ItemDetail key={item.id} item={item} storeId={route.params.storeId} />
            ) : (
              <EmptyState icon="package-variant" title={t('inventory.detail.gone')} />
            )
          }
        </Loaded>
        <UnseenScanBox />
      </Screen>
    </ScanArea>
  );
}
