import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuantityRow } from '@/common/lines/QuantityRow';
import type { OutLine } from '@/domain/records/returns';
import { t } from '@/i18n/t';
import { FieldNote } from '@/ui/controls/FieldNote';
import type { TextFieldProps } from '@/ui/controls/TextField';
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
      <QuantityRow
        name={line.name}
        sku={line.sku}
        stock={t('returns.out', { quantity: line.quantity, unit })}
        unit={unit}
        invalid={error !== undefined}
        accessibilityHint={error}
        {...field}
      />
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
});
