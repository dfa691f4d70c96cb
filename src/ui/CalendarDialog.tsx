import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { dayOf, dayStart, type Day } from '@/domain/day';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';

import { Dialog } from './Dialog';

interface Props {
  title: string;
  value: Day;
  onChange(day: Day): void;
  onClose(): void;
}

export default function CalendarDialog({ title, value, onChange, onClose }: Props): ReactElement {
  // The grid is Gregorian, so its month names must be too, whichever calendar the locale prefers.
  const tag = `${locale().tag.split('-u-')[0]}-u-ca-gregory`;
  // Month and day names come from the locale; these two are the only words of its own that the calendar shows.
  registerTranslation(tag, {
    ...enGB,
    previous: t('common.dates.previousMonth'),
    next: t('common.dates.nextMonth'),
  });
  return (
    <Dialog flush title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={tag}
          startYear={2000}
          endYear={2100}
          date={value === '' ? undefined : dayStart(value)}
          onChange={({ date }) => {
            if (date) onChange(dayOf(date));
            onClose();
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ calendar: { height: 430 } });
