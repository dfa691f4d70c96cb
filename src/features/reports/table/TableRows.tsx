import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { directionOf } from '@/domain/language';
import { isolated } from '@/i18n/bidi';
import { currentLanguage } from '@/i18n/languages';
import { t } from '@/i18n/t';
import type { Cell } from '@/spreadsheets/table';
import { Icon } from '@/ui/controls/Icon';
import { space, TARGET, useColors } from '@/ui/theme';

import type { Sorting } from './arrange';
import { CELL_TEXT_SIZE, SORT_ARROW, textOf, type ShownColumn } from './columns';

const CELL_PADDING = 6;
/** Every column gets a little of any spare width, and those whose lines would wrap get most of it. */
const EVEN_SHARE = 12;

function isFigure({ type }: ShownColumn): boolean {
  return type === 'number' || type === 'quantity';
}

function cellStyle(column: ShownColumn): ViewStyle {
  return {
    ...styles.cell,
    flexBasis: column.least + 2 * CELL_PADDING,
    flexGrow: column.whole - column.least + EVEN_SHARE,
    alignItems: isFigure(column) ? 'flex-end' : 'flex-start',
  };
}

/** Ends every line of a wrapped heading where its figures end. Phones mirror `right` by themselves, and browsers do not. */
function endAligned(): TextStyle {
  return { textAlign: Platform.OS === 'web' && directionOf(currentLanguage()) === 'rtl' ? 'left' : 'right' };
}

interface HeadProps {
  columns: readonly ShownColumn[];
  sorting: Sorting | null;
  /** Left out while the rows cannot be sorted. */
  onSort?: (at: number) => void;
}

export function TableHead({ columns, sorting, onSort }: HeadProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, styles.head, { borderColor: colors.onSurface }]}>
      {columns.map((column) => {
        const order = sorting?.at !== column.at ? 'by' : sorting.falling ? 'down' : 'up';
        return (
          <TouchableRipple
            key={column.at}
            role="button"
            aria-label={t(`reports.table.sort.${order}`, { column: column.heading })}
            disabled={!onSort}
            onPress={() => onSort?.(column.at)}
            style={[cellStyle(column), styles.target]}
          >
            <View style={styles.heading}>
              <Text variant="labelMedium" style={[styles.text, isFigure(column) && endAligned()]}>
                {column.heading}
              </Text>
              {order !== 'by' && <Icon name={`arrow-${order}`} size={SORT_ARROW} color={colors.primary} />}
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

interface RowProps {
  columns: readonly ShownColumn[];
  cells: readonly Cell[];
}

function Cells({ columns, cells, bold, color }: RowProps & { bold?: boolean; color?: string }): ReactElement {
  return (
    <View style={styles.row}>
      {columns.map((column) => (
        <View key={column.at} style={cellStyle(column)}>
          <Text
            variant={bold ? 'titleSmall' : 'bodyMedium'}
            style={[styles.text, color !== undefined && { color }]}
          >
            {isolated(textOf(column, cells[column.at]))}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow({
  alarming,
  onPress,
  ...row
}: RowProps & { alarming: boolean; onPress?: () => void }): ReactElement {
  const colors = useColors();
  const frame = [styles.target, styles.ruled, { borderColor: colors.outlineVariant }];
  const content = <Cells {...row} color={alarming ? colors.error : undefined} />;
  if (!onPress) return <View style={frame}>{content}</View>;
  const spoken = row.columns.flatMap((column) => {
    const figure = textOf(column, row.cells[column.at]);
    return figure ? `${column.heading}: ${figure}` : [];
  });
  return (
    <TouchableRipple role="button" aria-label={spoken.join(', ')} onPress={onPress} style={frame}>
      {content}
    </TouchableRipple>
  );
}

/** Stays in sight under the rows. No report adds up its first column, so the word Total stands there. */
export function TableTotals({
  columns,
  totals,
}: Pick<RowProps, 'columns'> & { totals: readonly Cell[][] }): ReactElement {
  const colors = useColors();
  const labelled = columns.map((column, index): ShownColumn =>
    index === 0 ? { ...column, type: 'text' } : column,
  );
  return (
    <ScrollView
      role="region"
      aria-label={t('reports.table.total')}
      tabIndex={0}
      style={[styles.totals, { borderColor: colors.onSurface, backgroundColor: colors.surfaceVariant }]}
      contentContainerStyle={styles.totalRows}
    >
      {totals.map((cells, index) => (
        <Cells
          key={index}
          bold
          columns={labelled}
          cells={cells.map((cell, at) =>
            index === 0 && at === columns[0]?.at ? t('reports.table.total') : cell,
          )}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.lg - CELL_PADDING },
  cell: { minWidth: TARGET, justifyContent: 'center', flexShrink: 1, paddingHorizontal: CELL_PADDING },
  text: { fontSize: CELL_TEXT_SIZE, flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  target: { minHeight: TARGET, justifyContent: 'center' },
  ruled: { paddingVertical: space.xs, borderBottomWidth: StyleSheet.hairlineWidth },
  head: { borderBottomWidth: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  totals: { flexGrow: 0, flexShrink: 0, maxHeight: 152, borderTopWidth: 2 },
  totalRows: { gap: 2, paddingVertical: space.sm },
});
