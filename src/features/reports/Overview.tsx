import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { lowCount } from '@/data/items/item-search';
import { countOverdue } from '@/data/records/returns';
import { passesPerDay } from '@/data/reports/passes-per-day';
import { getFeatures } from '@/data/settings/features';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Icon } from '@/ui/controls/Icon';
import { useToday } from '@/ui/hooks/useToday';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import type { ReportChoice } from './definitions/report';
import { PassesChart } from './PassesChart';

interface CountProps {
  label: string;
  count: number | undefined;
  /** How a count above zero is marked. */
  alarm?: { icon: string; color: string };
  onPress(): void;
}

function Count({ label, count, alarm, onPress }: CountProps): ReactElement {
  const mark = count ? alarm : undefined;
  const figure = count === undefined ? '–' : formatNumber(count);
  return (
    <TouchableRipple
      role="button"
      aria-label={t('reports.overview.count', { label, figure })}
      onPress={onPress}
      style={styles.count}
    >
      <View>
        <View style={styles.figure}>
          <Figure variant="headlineMedium" style={mark && { color: mark.color }}>
            {figure}
          </Figure>
          {mark && <Icon name={mark.icon} color={mark.color} />}
        </View>
        <Muted>{label}</Muted>
      </View>
    </TouchableRipple>
  );
}

/** The day at a glance. Each count opens the report behind it. */
export function Overview({ onOpen }: { onOpen(choice: ReportChoice): void }): ReactElement {
  const colors = useColors();
  const today = useToday();
  const days = useRead(passesPerDay, today).data;
  const overdue = useRead(countOverdue, today).data;
  const lends = useRead(getFeatures).data?.loans;
  return (
    <View style={[styles.overview, { borderColor: colors.outlineVariant }]}>
      <View style={styles.counts}>
        <Count
          label={t('reports.overview.today')}
          count={days?.at(-1)?.passes}
          onPress={() => onOpen({ name: 'register', period: 'today' })}
        />
        <Count
          label={t('reports.overview.low')}
          count={useRead(lowCount).data}
          alarm={{ icon: 'alert', color: colors.amber }}
          onPress={() => onOpen({ name: 'reorder' })}
        />
        {lends && (
          <Count
            label={t('reports.overview.overdue')}
            count={overdue}
            alarm={{ icon: 'clock-alert', color: colors.amber }}
            onPress={() => onOpen({ name: 'returnables' })}
          />
        )}
      </View>
      {days && <PassesChart days={days} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: space.xs, paddingBottom: space.md, borderBottomWidth: StyleSheet.hairlineWidth },
  counts: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm },
  count: { flexGrow: 1, padding: space.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
