import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

interface Props extends Omit<TextFieldProps, 'label' | 'children'> {
  name: string;
  sku?: string;
  /** How much there is to draw on. */
  stock?: string;
  unit: string;
  /** Keeps a long name to one line, where the field would otherwise be pushed out of sight. */
  brief?: boolean;
  /** A control after the field. */
  children?: ReactNode;
}

/** A longer name gets the row's whole width: its end is often all that tells it from the next size. */
const LONGEST_NAME_BESIDE = 32;
/** The figure and its unit share this many characters. Past them the unit shows only beside the stock. */
const FIELD_CHARACTERS = 10;
const LONGEST_INLINE_UNIT = 5;

/** An item and the field for its quantity, on a pass, an inward note or a return. */
export function QuantityRow({ name, sku, stock, unit, brief, children, ...field }: Props): ReactElement {
  const long = name.length > LONGEST_NAME_BESIDE;
  const unitFits =
    unit.length <= Math.min(LONGEST_INLINE_UNIT, FIELD_CHARACTERS - (field.value ?? '').length);
  const title = (
    <Text
      variant="titleMedium"
      numberOfLines={long && brief ? 1 : undefined}
      ellipsizeMode="middle"
      style={long && styles.above}
    >
      {isolated(name)}
    </Text>
  );
  return (
    <View>
      {long && title}
      <View style={styles.row}>
        <View style={styles.words}>
          {!long && title}
          {sku && <Muted variant="bodySmall">{isolated(sku)}</Muted>}
          {stock && <Muted>{stock}</Muted>}
        </View>
        <TextField
          hideLabel
          label={t('passes.lines.quantity', { item: name })}
          unit={unitFits ? unit : ''}
          contentStyle={styles.figure}
          style={styles.field}
          {...field}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { paddingEnd: space.lg, paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingEnd: space.sm },
  field: { width: '40%', maxWidth: 200 },
  figure: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
