import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { dayOf, dayStart } from '@/domain/day';
import { formatDay } from '@/i18n/format';
import { t } from '@/i18n/t';
import { logError } from '@/platform/errors/log';

import { Button } from './Button';
import type { DayFieldProps } from './day-field';
import { FieldLabel, FieldNote } from './FieldNote';
import { Dialog } from '../overlays/Dialog';
import { space, useColors } from '../theme';

/** The calendar opens on the chosen day or on today, or else on the nearest day that it offers. */
function calendarDates({ value, min, max }: DayFieldProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  let day = value || dayOf(Date.now());
  if (max && day > max) day = max;
  if (min && day < min) day = min;
  return {
    value: dayStart(day),
    minimumDate: min ? dayStart(min) : undefined,
    // A clock that was put back can leave the last day before the first, for which the picker throws.
    maximumDate: max ? dayStart(max < day ? day : max) : undefined,
  };
}

/** iOS's calendar also reports a day as its month is turned, and none for the day that it opened on. Hence Done. */
function CalendarDialog({ onClose, ...field }: DayFieldProps & { onClose(): void }): ReactElement {
  const colors = useColors();
  const [dates, setDates] = useState(() => calendarDates(field));
  const choose = (): void => {
    field.onChange(dayOf(dates.value));
    onClose();
  };
  return (
    <Dialog
      flush
      title={field.label}
      onClose={onClose}
      actions={<Button grow kind="main" label={t('common.done')} onPress={choose} />}
    >
      <DateTimePicker
        {...dates}
        display="inline"
        accentColor={colors.primary}
        onValueChange={(_event, value) => setDates({ ...dates, value })}
        style={styles.calendar}
      />
    </Dialog>
  );
}

/** A day, chosen from the system's calendar. */
export function DayField(props: DayFieldProps): ReactElement {
  const { label, value, error, onChange } = props;
  const [open, setOpen] = useState(false);
  const shown = value === '' ? t('common.dates.choose') : formatDay(value);

  function openCalendar(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setOpen(true);
    DateTimePickerAndroid.open({
      ...calendarDates(props),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onChange(dayOf(date)),
      onError: logError,
    });
  }

  return (
    <View style={styles.field}>
      <FieldLabel text={label} />
      <Button
        icon="calendar"
        label={shown}
        accessibilityLabel={t('common.dates.labelled', { label, day: shown })}
        onPress={openCalendar}
      />
      <FieldNote error={error} />
      {open && <CalendarDialog {...props} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs }, calendar: { alignSelf: 'center' } });
