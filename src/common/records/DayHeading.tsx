import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { shiftDay, type Day } from '@/domain/day';
import { inOneLine } from '@/i18n/bidi';
import { formatDay } from '@/i18n/format';
import { t } from '@/i18n/t';
import { space, useColors } from '@/ui/theme';

export function DayHeading({ day, today }: { day: Day; today: Day }): ReactElement {
  const colors = useColors();
  return (
    <Text
      variant="titleSmall"
      role="heading"
      style={[styles.heading, { color: colors.primary, borderColor: colors.primary }]}
    >
      {inOneLine(
        day === today && t('common.dates.today'),
        day === shiftDay(today, -1) && t('common.dates.yesterday'),
        formatDay(day),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
  },
});
