import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { describeAmount } from '@/common/goods/goods-words';
import type { ItemRow } from '@/data/items/item-search';
import { inPacks } from '@/domain/items/packs';
import { stockByStore } from '@/domain/items/stock';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { StockBadge } from '@/ui/controls/Tag';
import { Banner } from '@/ui/layout/Banner';
import { Facts, Figure, Muted } from '@/ui/text';
import { RADIUS, space, useColors } from '@/ui/theme';

export function ItemSummary({ item, actions }: { item: ItemRow; actions?: ReactNode }): ReactElement {
  const colors = useColors();
  const amount = (quantity: number): string => t('common.amount', { quantity, unit: item.unit.code });
  const packed = (quantity: number): string | null =>
    inPacks(quantity, item.packs) && describeAmount(quantity, item);
  const stores = stockByStore(item);
  const packs = (item.packs ?? []).map(({ name, size }) =>
    t('lines.packSize', { pack: isolated(name), quantity: size, unit: item.unit.code }),
  );
  return (
    <View style={styles.summary}>
      <View style={styles.head}>
        <Text variant="titleLarge" role="heading" selectable style={styles.fill}>
          {isolated(item.name)}
        </Text>
        {actions}
      </View>
      {item.archived && <Banner icon="archive-outline" text={t('inventory.detail.archived')} />}
      <View accessible style={[styles.stock, { backgroundColor: colors.surfaceVariant }]}>
        <View style={styles.figure}>
          <Muted variant="bodySmall">{t('inventory.detail.inStock')}</Muted>
          <Figure variant="headlineMedium">{amount(item.quantity)}</Figure>
          {packed(item.quantity) && <Text variant="bodyLarge">{packed(item.quantity)}</Text>}
        </View>
        <StockBadge item={item} />
      </View>
      {stores.length > 1 && (
        <Facts
          facts={stores.map(({ store, quantity }) => [
            store,
            [amount(quantity), packed(quantity)].filter(Boolean).join('\n'),
          ])}
        />
      )}
      <Facts
        facts={[
          [t('inventory.field.sku'), item.sku],
          [
            t('inventory.field.threshold'),
            item.threshold > 0 ? amount(item.threshold) : t('inventory.detail.noThreshold'),
          ],
          [t('inventory.field.category'), item.category],
          [t('inventory.field.barcode'), item.barcode],
          [t('inventory.field.shelf'), item.shelf ?? ''],
          [t('inventory.field.packs'), inOneLine(...packs)],
          [t('inventory.field.notes'), item.notes],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, paddingBottom: 0, gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  stock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: RADIUS,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
});
