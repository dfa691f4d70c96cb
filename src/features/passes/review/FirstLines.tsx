import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { describeLineAmount, describeLots } from '@/common/goods/goods-words';
import type { Line } from '@/domain/records/record';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

const SHOWN = 5;

/** The lines at reading size, since a whole page on a phone is too small to check a quantity by. */
export function FirstLines({ lines }: { lines: readonly Line[] }): ReactElement {
  const colors = useColors();
  return (
    <View>
      {lines.slice(0, SHOWN).map((line, index) => (
        <View key={index} style={[styles.line, { borderColor: colors.outlineVariant }]}>
          <View style={styles.name}>
            <Text variant="bodyLarge" numberOfLines={2}>
              {isolated(line.name)}
            </Text>
            {!!line.packQuantity && <Muted>{describeLineAmount(line)}</Muted>}
            {line.lots && <Muted>{describeLots(line.lots, line.unit)}</Muted>}
          </View>
          <Figure>{t('common.amount', { quantity: line.quantity, unit: line.unit })}</Figure>
        </View>
      ))}
      {lines.length > SHOWN && (
        <Muted style={styles.more}>{t('passes.lines.more', { count: lines.length - SHOWN })}</Muted>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  name: { flex: 1 },
  more: { paddingTop: space.sm },
});
