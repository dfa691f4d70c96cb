import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { HistoryRow } from '@/data/records/history';
import type { Day } from '@/domain/day';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { StatusTag } from './StatusTag';

interface Props {
  row: HistoryRow;
  today: Day;
  selected?: boolean;
  onPress(id: number): void;
}

function subjectOf({ kind, purpose, partyName, partyCompany }: HistoryRow): string {
  if (kind === 'count') return purpose || t('counts.allItems');
  return inOneLine(partyName, partyCompany);
}

/** One entry of the register. */
export function RecordRow({ row, today, selected, onPress }: Props): ReactElement {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      aria-current={selected}
      onPress={() => onPress(row.id)}
      style={[
        styles.frame,
        { borderColor: colors.outlineVariant },
        selected && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.line}>
          <Figure style={row.status === 'cancelled' && styles.struck}>{row.number}</Figure>
          <StatusTag record={row} today={today} />
        </View>
        <View style={styles.line}>
          <Text variant="bodyLarge" numberOfLines={2} style={styles.subject}>
            {subjectOf(row)}
          </Text>
          {row.vehicleNo !== '' && <Figure variant="titleSmall">{describeVehicle(row.vehicleNo)}</Figure>}
        </View>
        <View style={styles.line}>
          <Muted>{formatDateTime(row.issuedAt, row.utcOffset)}</Muted>
          <Muted>{t('common.lines', { count: row.lineCount })}</Muted>
        </View>
        {row.open && row.dueOn && <Muted>{t('history.dueBack', { dueOn: row.dueOn })}</Muted>}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  subject: { flexGrow: 1, flexBasis: '50%' },
  struck: { textDecorationLine: 'line-through' },
});
