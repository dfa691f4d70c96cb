import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { OutLine } from '@/domain/returns';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { FieldNote } from '@/ui/FieldNote';
import { Muted } from '@/ui/text';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { space, useColors } from '@/ui/theme';

/** A line that is out, with a field for how much of it is settled. Its error gets the row's whole width. */
function LineField({
  line,
  error,
  ...field
}: { line: OutLine } & Omit<TextFieldProps, 'label'>): ReactElement {
  const colors = useColors();
  const unit = line.unit.code;
  return (
    <View style={[styles.line, { borderColor: colors.outlineVariant }]}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="bodyLarge">{isolated(line.name)}</Text>
          <Muted>{inOneLine(line.sku, t('returns.out', { quantity: line.quantity, unit }))}</Muted>
        </View>
        <TextField
          hideLabel
          label={t('returns.quantityOf', { item: line.name })}
          unit={unit}
          placeholder="0"
          invalid={error !== undefined}
          accessibilityHint={error}
          style={styles.field}
          {...field}
        />
      </View>
      <FieldNote error={error} />
    </View>
  );
}

/** A keystroke redraws one line of up to 200. Its handlers come from the form, and any render's will do. */
export const OutLineField = memo(
  LineField,
  (last, next) => last.line === next.line && last.value === next.value && last.error === next.error,
);

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 3 },
  field: { flex: 2 },
});
