import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { dayOf, dayStart, shiftDay, type Day } from '@/domain/day';
import { formatDay, formatNumber } from '@/i18n/format';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { firstWeekday } from '@/platform/device/week';

import { Dialog } from './Dialog';
import { IconButton } from '../controls/IconButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Muted } from '../text';
import { RADIUS, space, TARGET, useColors } from '../theme';

interface Props {
  title: string;
  /** Empty until a day is chosen. */
  value: Day;
  onChange(day: Day): void;
  onClose(): void;
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Every month gets the height of the longest, so that the buttons stay under the thumb. */
const MOST_WEEKS = 6;

function weeksOf(month: Date): Day[][] {
  return eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn: firstWeekday() }).map(
    (first) => WEEK.map((days) => shiftDay(dayOf(first), days)),
  );
}

/** The grid is Gregorian, so its names must be too, whichever calendar the locale prefers. */
function gregorian(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(`${locale().tag.split('-u-')[0]}-u-ca-gregory`, options);
}

function DayCell(props: { day: Day; selected: boolean; today: boolean; onPress(): void }): ReactElement {
  const { day, selected, today, onPress } = props;
  const colors = useColors();
  const borderColor = today ? colors.primary : 'transparent';
  return (
    <TouchableRipple
      role="button"
      aria-label={formatDay(day)}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      borderless
      onPress={onPress}
      style={[styles.cell, styles.day, { borderColor }, selected && { backgroundColor: colors.primary }]}
    >
      <Text variant="bodyLarge" maxFontSizeMultiplier={2} style={selected && { color: colors.onPrimary }}>
        {formatNumber(dayStart(day).getDate())}
      </Text>
    </TouchableRipple>
  );
}

/** Paper's calendar has targets under 48 dp and a fixed height, and reads out a hidden list of a hundred years. */
export function CalendarDialog({ title, value, onChange, onClose }: Props): ReactElement {
  const [today] = useState(() => dayOf(new Date()));
  const [month, setMonth] = useState(() => startOfMonth(dayStart(value || today)));
  const weeks = weeksOf(month);
  const [months, weekdays] = useMemo(
    () => [gregorian({ month: 'long', year: 'numeric' }), gregorian({ weekday: 'short' })] as const,
    [],
  );
  const name = months.format(month);
  useAnnouncement(name);
  const turn = (by: number) => () => setMonth(addMonths(month, by));
  const choose = (day: Day): void => {
    onChange(day);
    onClose();
  };
  return (
    <Dialog flush title={title} onClose={onClose}>
      <View style={styles.row}>
        <IconButton icon="chevron-double-left" label={t('common.dates.previousYear')} onPress={turn(-12)} />
        <IconButton icon="chevron-left" label={t('common.dates.previousMonth')} onPress={turn(-1)} />
        <Text variant="titleMedium" role="status" style={styles.name}>
          {name}
        </Text>
        <IconButton icon="chevron-right" label={t('common.dates.nextMonth')} onPress={turn(1)} />
        <IconButton icon="chevron-double-right" label={t('common.dates.nextYear')} onPress={turn(12)} />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <Muted
            key={day}
            variant="labelMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {weekdays.format(dayStart(day))}
          </Muted>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.row}>
            {week.map((day) =>
              dayStart(day).getMonth() === month.getMonth() ? (
                <DayCell
                  key={day}
                  day={day}
                  selected={day === value}
                  today={day === today}
                  onPress={() => choose(day)}
                />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  name: { flex: 1, textAlign: 'center' },
  weeks: { minHeight: MOST_WEEKS * TARGET, marginVertical: space.sm },
  cell: { flex: 1, minHeight: TARGET, borderWidth: 1, borderColor: 'transparent' },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
