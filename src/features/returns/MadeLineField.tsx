import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AmountField } from '@/common/goods/AmountField';
import { LotFields } from '@/common/goods/LotFields';
import { QuantityRow } from '@/common/lines/QuantityRow';
import type { StockItem } from '@/domain/items/stock';
import type { Problem } from '@/domain/problem';
import type { LineValues } from '@/domain/records/lines';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { FieldNote } from '@/ui/controls/FieldNote';
import { IconButton } from '@/ui/controls/IconButton';
import { space } from '@/ui/theme';

interface Props {
  item: StockItem;
  value: LineValues;
  problems: readonly Problem[];
  autoFocus: boolean;
  onChange(changes: Partial<LineValues>): void;
  onRemove(): void;
}

/** One item that job work came back as, with the batches or serial numbers under which it enters stock. */
export function MadeLineField({ item, value, problems, autoFocus, onChange, onRemove }: Props): ReactElement {
  const problem = problems.find(({ lotIndex }) => lotIndex === undefined);
  const error = problem && describeProblem(problem);
  const field = { autoFocus, invalid: error !== undefined, accessibilityHint: error };
  const remove = (
    <IconButton icon="close" label={t('passes.lines.removeItem', { item: item.name })} onPress={onRemove} />
  );
  return (
    <View style={styles.line}>
      {item.packs?.length ? (
        <>
          <View style={styles.head}>
            <Text variant="titleMedium" style={styles.name}>
              {isolated(item.name)}
            </Text>
            {remove}
          </View>
          <AmountField
            hideLabel
            label={t('passes.lines.quantity', { item: item.name })}
            item={item}
            value={value}
            onChange={onChange}
            {...field}
          />
        </>
      ) : (
        <QuantityRow
          name={item.name}
          sku={item.sku}
          unit={item.unit.code}
          value={value.quantity}
          onChangeText={(quantity) => onChange({ quantity })}
          {...field}
        >
          {remove}
        </QuantityRow>
      )}
      <LotFields
        direction="in"
        item={item}
        value={value.lots ?? []}
        problems={problems}
        onChange={(lots) => onChange({ lots })}
      />
      <FieldNote error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
