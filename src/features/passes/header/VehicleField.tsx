import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BY_HAND } from '@/domain/records/header';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { Chip } from '@/ui/controls/Chips';
import { FieldNote } from '@/ui/controls/FieldNote';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { space } from '@/ui/theme';

/** The vehicle's number, with a shortcut for goods carried on foot. */
export function VehicleField({ value = '', error, ...field }: Omit<TextFieldProps, 'label'>): ReactElement {
  const byHand = value === BY_HAND;
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextField
          label={t('passes.header.vehicle')}
          autoCapitalize="characters"
          selectTextOnFocus
          value={describeVehicle(value)}
          invalid={error !== undefined}
          accessibilityHint={error}
          style={styles.number}
          {...field}
        />
        <Chip
          icon="walk"
          label={t('common.byHand')}
          selected={byHand}
          onPress={() => field.onChangeText?.(byHand ? '' : BY_HAND)}
        />
      </View>
      <FieldNote error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
  number: { flexGrow: 1, flexBasis: 180 },
});
