import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StockItem } from '@/domain/items/stock';
import { linePartField, type LineValues } from '@/domain/records/lines';
import { hundredthsText } from '@/domain/records/values';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { space } from '@/ui/theme';

interface Props extends Pick<TextFieldProps, 'onFocus' | 'onBlur' | 'onSubmitEditing'> {
  name: string;
  item: StockItem | null;
  line: LineValues;
  /** The field that the line's problem names. */
  failing?: string;
  onChange(changes: Partial<LineValues>): void;
}

/** A line's values on a delivery challan. Each is the item's own until it is changed. */
export function LineValueFields({ name, item, line, failing, onChange, ...events }: Props): ReactElement {
  const { decimalMark } = locale();
  const usual = {
    taxCode: item?.taxCode ?? '',
    rate: hundredthsText(item?.rate, decimalMark),
    taxRate: hundredthsText(item?.taxRate, decimalMark),
  };
  return (
    <View style={styles.row}>
      {(['rate', 'taxRate', 'taxCode'] as const).map((part) => (
        <TextField
          key={part}
          {...events}
          label={t(`lines.${part}`)}
          aria-label={t('lines.labelled', { label: t(`lines.${part}`), name })}
          unit={part === 'taxCode' ? undefined : ''}
          invalid={failing === linePartField(line.itemId, part)}
          value={line[part] ?? usual[part]}
          onChangeText={(typed) => onChange({ [part]: typed })}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  field: { flexGrow: 1, flexBasis: 90 },
});
