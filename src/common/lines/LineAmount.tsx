import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AmountField, type AmountFieldProps } from '@/common/goods/AmountField';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useCramped } from '@/ui/hooks/useCramped';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { QuantityRow } from './QuantityRow';

interface Props extends Omit<AmountFieldProps, 'label' | 'children'> {
  name: string;
  sku?: string;
  stock?: string;
  /** The line's menu. */
  children: ReactNode;
}

/** A line's item and its quantity. Packs take a second field, so the two then stand under the name. */
export function LineAmount({
  name,
  sku,
  stock,
  item,
  value,
  onChange,
  children,
  ...rest
}: Props): ReactElement {
  const cramped = useCramped();
  // Selecting comes a moment after the focus, and in an empty field would catch the first digit typed.
  const [filled, setFilled] = useState(!!value.quantity);
  const field: typeof rest = {
    ...rest,
    selectTextOnFocus: filled,
    onBlur: (event) => {
      setFilled(!!value.quantity);
      rest.onBlur?.(event);
    },
  };
  if (!item.packs?.length && !value.packs) {
    return (
      <QuantityRow
        {...{ ...field, name, sku, stock }}
        unit={item.unit.code}
        brief={cramped}
        value={value.quantity}
        onChangeText={(quantity) => onChange({ quantity })}
      >
        {children}
      </QuantityRow>
    );
  }
  return (
    <View style={styles.packed}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="titleMedium">{isolated(name)}</Text>
          <Muted>{inOneLine(sku, stock)}</Muted>
        </View>
        {children}
      </View>
      <AmountField
        {...{ ...field, item, value, onChange }}
        hideLabel
        label={t('passes.lines.quantity', { item: name })}
        contentStyle={styles.figure}
        style={styles.fields}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  packed: { gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  fields: { marginEnd: space.lg },
  figure: { fontWeight: '700' },
});
