import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { stockMarker, type StockItem } from '@/domain/items/stock';
import { t } from '@/i18n/t';

import { Icon } from './Icon';
import { RADIUS, space, useColors } from '../theme';

export type Tone = 'red' | 'amber' | 'info' | 'plain';

export function useTone(tone: Tone): { backgroundColor: string; color: string } {
  const colors = useColors();
  return {
    red: { backgroundColor: colors.errorContainer, color: colors.onErrorContainer },
    amber: { backgroundColor: colors.amberGround, color: colors.amber },
    info: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    plain: { backgroundColor: colors.surfaceVariant, color: colors.onSurfaceVariant },
  }[tone];
}

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: string;
}

/** A state, as a word on a coloured ground. */
export function Tag({ label, tone = 'plain', icon }: TagProps): ReactElement {
  const { backgroundColor, color } = useTone(tone);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

/** The red or amber marker, or nothing where stock is sound. */
export function StockBadge({
  item,
}: {
  item: Pick<StockItem, 'quantity' | 'threshold'>;
}): ReactElement | null {
  const marker = stockMarker(item);
  if (!marker) return null;
  if (marker === 'amber') return <Tag tone="amber" icon="alert" label={t('common.marker.amber')} />;
  return (
    <Tag
      tone="red"
      icon="alert-octagon"
      label={t(item.quantity > 0 ? 'common.marker.red' : 'common.marker.out')}
    />
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: RADIUS / 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
