import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { stockTrend, type StockTrend } from '@/data/reports/stock-trend';
import { formatDate } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { ChartCaption } from './ChartCaption';

const WIDTH = 1000;
const HEIGHT = 112;
const EDGE = 2;
/** The share of the width for the first and the last balance, which would otherwise have none. */
const END_STEP = 0.04;

function stepPath(points: StockTrend['points'], y: (balance: number) => number): string {
  const start = points[0]?.at ?? 0;
  const span = (points.at(-1)?.at ?? 0) - start;
  const steps = points.map(({ at, balance }, index) => {
    const along = span > 0 ? (at - start) / span : index / (points.length - 1);
    const x = WIDTH * (END_STEP + along * (1 - 2 * END_STEP));
    return index === 0 ? `M0 ${y(balance)}` : `H${x.toFixed(1)}V${y(balance)}`;
  });
  return `${steps.join('')}H${WIDTH}`;
}

/** Stock over the item's latest movements, with its threshold. It shows nothing until stock has changed once. */
export function StockChart({ itemId }: { itemId: number }): ReactElement | null {
  const colors = useColors();
  const { data } = useRead(stockTrend, itemId);
  const [openedAt] = useState(Date.now);
  const [first, last] = [data?.points[0], data?.points.at(-1)];
  if (data?.item.id !== itemId || !first || !last || first === last) return null;

  const { quantity, threshold } = data.item;
  const unit = data.item.unit.code;
  const balances = data.points.map((point) => point.balance);
  const [lowest, highest] = [Math.min(...balances), Math.max(...balances)];
  const top = Math.max(highest, threshold, 1);
  const y = (balance: number): number => Math.round(EDGE + (HEIGHT - 2 * EDGE) * (1 - balance / top));
  const now = { at: Math.max(openedAt, last.at), balance: last.balance };
  const path = stepPath([...data.points, now], y);
  const facts = { from: first.at, lowest, highest, quantity, threshold, unit };

  return (
    <View
      accessible
      role="img"
      aria-label={t(threshold > 0 ? 'reports.chart.spokenWithThreshold' : 'reports.chart.spoken', facts)}
      style={styles.chart}
    >
      <View style={styles.legend}>
        <Muted variant="bodySmall">{t('reports.chart.range', facts)}</Muted>
        {threshold > 0 && (
          <Muted variant="bodySmall" style={{ color: colors.amber }}>
            {t('reports.chart.threshold', facts)}
          </Muted>
        )}
      </View>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={`${path}V${y(0)}H0Z`} fill={colors.primaryContainer} />
        <Path
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
        {threshold > 0 && (
          <Line
            x1={0}
            x2={WIDTH}
            y1={y(threshold)}
            y2={y(threshold)}
            stroke={colors.amber}
            strokeWidth={1.5}
            strokeDasharray="14 10"
          />
        )}
      </Svg>
      <ChartCaption first={formatDate(first.at)} last={formatDate(now.at)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
