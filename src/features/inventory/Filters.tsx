import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { CategoryChip } from '@/common/items/CategoryChip';
import { STOCK_FILTERS } from '@/data/items/item-search';
import { t } from '@/i18n/t';
import { space, TARGET, useColors } from '@/ui/theme';

import type { ItemListState } from './useItemList';

type Props = Pick<ItemListState, 'filters' | 'setFilters' | 'hasExpiry'>;

/** Tabs at the head of the rows that they choose among. */
export const Filters = memo(function Filters({ filters, setFilters, hasExpiry }: Props): ReactElement {
  const colors = useColors();
  const choices = hasExpiry ? ([...STOCK_FILTERS, 'expiring'] as const) : STOCK_FILTERS;
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      <View style={styles.tabs}>
        {choices.map((stock) => {
          const selected = stock === filters.stock;
          return (
            <TouchableRipple
              key={stock}
              role="button"
              aria-pressed={selected}
              accessibilityState={{ selected }}
              onPress={() => setFilters({ stock })}
              style={[styles.tab, { borderColor: selected ? colors.primary : 'transparent' }]}
            >
              <Text
                variant="labelLarge"
                style={{ color: selected ? colors.primary : colors.onSurfaceVariant }}
              >
                {t(`inventory.stock.${stock}`)}
              </Text>
            </TouchableRipple>
          );
        })}
      </View>
      <CategoryChip value={filters.categoryId} onChange={(categoryId) => setFilters({ categoryId })} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    paddingStart: space.xs,
    paddingEnd: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexShrink: 1 },
  tab: {
    minHeight: TARGET,
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingTop: 3,
    borderBottomWidth: 3,
  },
});
