import { useState, type ReactElement } from 'react';

import { ExportItems } from '@/common/export/ExportItems';
import { ScanArea } from '@/common/scanning/ScanArea';
import { lowCount } from '@/data/items/item-search';
import { hasItems } from '@/data/items/items';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useShortWindow } from '@/ui/hooks/useCramped';
import { usePanes, useRail } from '@/ui/layout/breakpoints';
import { TwoPanes } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';

import { ItemPane } from './detail/ItemPane';
import { InventoryMenu } from './InventoryMenu';
import { ItemList } from './ItemList';
import { MainActions } from './MainActions';
import { useItemList } from './useItemList';

function NoItems(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="package-variant" title={t('inventory.empty')} body={t('inventory.emptyHelp')}>
      <Button
        kind="main"
        icon="plus"
        label={t('inventory.addItem')}
        onPress={() => navigation.navigate('ItemForm')}
      />
      <Button
        icon="file-import-outline"
        label={t('inventory.importItems')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

export function InventoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const rail = useRail();
  const { twoPane } = usePanes();
  // A phone on its side has width to spare in the bar, and no height for a footer.
  const sideways = useShortWindow() && rail;
  const [shownId, setShownId] = useState<number>();
  const open = (id: number, storeId?: number): void =>
    twoPane ? setShownId(id) : navigation.navigate('ItemDetail', { id, storeId });
  const list = useItemList(open, (id) => navigation.navigate('Lot', { id }));
  const stocked = useRead(hasItems);
  const low = useRead(lowCount).data;

  // The pane starts on the first row, and stays with that item however the list changes.
  const firstId = list.pages.data?.[0]?.id;
  if (twoPane && shownId === undefined && firstId !== undefined) setShownId(firstId);

  const lowLine = low ? t('inventory.low', { count: low }) : t('inventory.noneLow');
  const items = (
    <ItemList
      list={list}
      selectedId={twoPane ? shownId : undefined}
      onOpen={(id) => open(id, list.store?.id)}
      actions={!sideways && <MainActions />}
    />
  );
  return (
    <ScanArea scanner={list.scanner}>
      <Screen
        title={list.store?.name ?? t('common.tabs.inventory')}
        subtitle={stocked.data && low !== undefined ? lowLine : undefined}
        actions={
          <>
            {stocked.data && sideways && <MainActions onBar />}
            {stocked.data && <ExportItems query={list.query} />}
            <InventoryMenu severalStores={list.stores.length > 1} />
          </>
        }
        body="fill"
      >
        <Loaded read={stocked}>
          {(any) => {
            if (!any) return <NoItems />;
            return twoPane ? (
              <TwoPanes
                list={items}
                detail={<ItemPane key={shownId} id={shownId} storeId={list.store?.id} />}
              />
            ) : (
              items
            );
          }}
        </Loaded>
      </Screen>
    </ScanArea>
  );
}
