import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listUnits } from '@/data/items/units';
import type { LineValues } from '@/domain/records/lines';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip } from '@/ui/controls/Chips';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { space } from '@/ui/theme';

type Free = NonNullable<LineValues['free']>;

interface Props extends Pick<TextFieldProps, 'invalid' | 'onFocus' | 'onBlur' | 'onSubmitEditing'> {
  free: Free;
  onChange(free: Free): void;
}

/** What goods that are not stock are called, and their unit. */
export function FreeFields({ free, onChange, ...field }: Props): ReactElement {
  const label = t('inventory.field.unit');
  const name = free.unit.code;
  const choices = (useRead(listUnits).data ?? []).map(({ code, wholeOnly }) => ({
    label: code,
    selected: code === name,
    onPress: () => onChange({ ...free, unit: { code, wholeOnly } }),
  }));
  return (
    <View style={styles.row}>
      <TextField
        {...field}
        label={t('lines.description')}
        value={free.description}
        onChangeText={(description) => onChange({ ...free, description })}
        style={styles.fill}
      />
      <ActionMenu
        label={label}
        choices={choices}
        anchor={(open) => (
          <Chip opens label={name} accessibilityLabel={t('lines.labelled', { label, name })} onPress={open} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  fill: { flex: 1 },
});
