import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/day';
import { formatDay } from '@/i18n/format';
import { t } from '@/i18n/t';

import { Button } from './Button';
import { FieldLabel, FieldNote } from './FieldNote';
import { CalendarDialog } from '../overlays/CalendarDialog';
import { space } from '../theme';

interface Props {
  label: string;
  /** Empty until a day is chosen. */
  value: Day;
  error?: string;
  onChange(day: Day): void;
}

/** A day, chosen from a calendar: a typed one would be ambiguous between locales. */
export function DayField({ label, value, error, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = value === '' ? t('common.dates.choose') : formatDay(value);
  return (
    <View style={styles.field}>
      <FieldLabel text={label} />
      <Button
        icon="calendar"
        label={shown}
        accessibilityLabel={t('common.dates.labelled', { label, day: shown })}
        onPress={() => setOpen(true)}
      />
      <FieldNote error={error} />
      {open && (
        <CalendarDialog title={label} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
