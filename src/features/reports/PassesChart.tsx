import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { DayCount } from '@/data/reports/passes-per-day';
import { sumOf } from '@/domain/collections';
import { dayStart } from '@/domain/day';
import { formatShortDate } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { ChartCaption } from './ChartCaption';

const HEIGHT = 56;
const BAR = 10;
const GAP = 3;
/** A day without passes keeps a stub, so that the days can be counted. */
const STUB = 2;

export function PassesChart({ days }: { days: DayCount[] }): ReactElement | null {
  const colors = useColors();
  const [first] = days;
  const most = Math.max(...days.map((day) => day.passes));
  if (!first || most === 0) return null;
  const count = sumOf(days, (day) => day.passes);
  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.overview.spoken', { count, most, from: first.day })}
      style={styles.chart}
    >
      <Muted variant="bodySmall">{t('reports.overview.perDay', { most })}</Muted>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${days.length * (BAR + GAP) - GAP} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {days.map(({ day, passes }, index) => {
          const height = STUB + (passes / most) * (HEIGHT - STUB);
          const fill = passes > 0 ? colors.primary : colors.outlineVariant;
          return (
            <Rect
              key={day}
              x={index * (BAR + GAP)}
              y={HEIGHT - height}
              width={BAR}
              height={height}
              fill={fill}
            />
          );
        })}
      </Svg>
      <ChartCaption first={formatShortDate(dayStart(first.day).getTime())} last={t('common.dates.today')} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.sm },
});
