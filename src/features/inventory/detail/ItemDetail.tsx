import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReceiveDialog } from '@/common/items/ReceiveDialog';
import { useBringBack } from '@/common/items/useBringBack';
import type { Item } from '@/data/items/items';
import { listMovements } from '@/data/reports/item-ledger';
import { StockChart } from '@/features/reports/StockChart';
import { ItemOutstanding } from '@/features/returns/ItemOutstanding';
import { t } from '@/i18n/t';
import { usePages } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Footer } from '@/ui/layout/Footer';
import { Section } from '@/ui/layout/layout';
import { PagedList } from '@/ui/layout/PagedList';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { AdjustDialog } from './AdjustDialog';
import { ItemSummary } from './ItemSummary';
import { MovementListRow } from './MovementListRow';
import { GiveLotsDialog } from '../lots/GiveLotsDialog';
import { ItemLots } from '../lots/ItemLots';

interface Props {
  item: Item;
  /** The one store that Inventory shows, in which Receive and Adjust start. */
  storeId?: number;
  /** Given in a pane, which has no bar to hold them. */
  actions?: ReactNode;
}

export function ItemDetail({ item, storeId, actions }: Props): ReactElement {
  const log = usePages(listMovements, { itemId: item.id });
  const bringBack = useBringBack(item);
  const [dialog, setDialog] = useState<'receive' | 'adjust' | null>(null);
  const [namingIn, setNamingIn] = useState<number | null>(null);
  const close = (): void => setDialog(null);
  // Beside the list, New gate pass is the screen's one main action.
  const kind = actions ? 'tonal' : 'main';
  return (
    <>
      <View style={styles.log}>
        <PagedList
          pages={log}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item: movement }) => <MovementListRow movement={movement} />}
          ListHeaderComponent={
            <>
              <ItemSummary item={item} actions={actions} />
              {(item.tracking || item.hasLots) && <ItemLots item={item} onGiveLots={setNamingIn} />}
              <ItemOutstanding itemId={item.id} />
              <Section inset title={t('inventory.detail.log')}>
                <View style={styles.inset}>
                  <StockChart itemId={item.id} />
                </View>
              </Section>
            </>
          }
          ListEmptyComponent={<Muted style={styles.inset}>{t('inventory.detail.noMovements')}</Muted>}
        />
      </View>
      <Footer>
        {item.archived ? (
          <Button
            grow
            kind={kind}
            icon="archive-arrow-up-outline"
            label={t('inventory.detail.bringBack')}
            onPress={bringBack}
          />
        ) : (
          <>
            <Button
              icon="plus-minus-variant"
              label={t('inventory.change.adjust')}
              onPress={() => setDialog('adjust')}
            />
            <Button
              grow
              kind={kind}
              icon="tray-arrow-down"
              label={t('inventory.change.receive')}
              onPress={() => setDialog('receive')}
            />
          </>
        )}
      </Footer>
      {dialog === 'receive' && <ReceiveDialog itemId={item.id} storeId={storeId} onClose={close} />}
      {dialog === 'adjust' && <AdjustDialog item={item} storeId={storeId} onClose={close} />}
      {namingIn !== null && (
        <GiveLotsDialog item={item} storeId={namingIn} onClose={() => setNamingIn(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ log: { flex: 1 }, inset: { paddingHorizontal: space.lg } });
