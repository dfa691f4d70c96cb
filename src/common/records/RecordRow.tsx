import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { HistoryRow } from '@/data/records/history';
import type { Day } from '@/domain/day';
import { KINDS } from '@/domain/records/kinds';
import { describeDue, describeEntry, enteredAnotherDay, recordName } from '@/i18n/record-words';
import { inOneLine, isolated } from '@/i18n/bidi';
import { formatTime } from '@/i18n/format';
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

function subjectOf({ kind, category, remarks, partyName, partyCompany }: HistoryRow): string {
  if (!KINDS[kind].numbered) return remarks;
  return KINDS[kind].figures ? category || t('counts.allItems') : inOneLine(partyName, partyCompany);
}

function goodsOf({ goods, lineCount }: HistoryRow): string {
  const named = inOneLine(...goods.map((line) => t('history.goods', { ...line, name: isolated(line.name) })));
  const more = lineCount - goods.length;
  return more > 0 ? t('history.andMore', { goods: named, more }) : named;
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
          <Figure style={row.status === 'cancelled' && styles.struck}>{recordName(row)}</Figure>
          <Muted style={styles.time}>
            {enteredAnotherDay(row) ? '' : formatTime(row.enteredAt, row.utcOffset)}
          </Muted>
          <StatusTag record={row} today={today} />
        </View>
        <View style={styles.line}>
          <Text variant="bodyLarge" numberOfLines={2} style={styles.subject}>
            {subjectOf(row)}
          </Text>
          {row.vehicleNo !== '' && <Figure variant="titleSmall">{describeVehicle(row.vehicleNo)}</Figure>}
        </View>
        <Muted numberOfLines={2}>{goodsOf(row)}</Muted>
        {enteredAnotherDay(row) && <Muted>{describeEntry(row)}</Muted>}
        {row.open && row.dueNow !== null && <Muted>{describeDue(row.dueNow)}</Muted>}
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
  time: { flexGrow: 1 },
  subject: { flexGrow: 1, flexBasis: '50%' },
  struck: { textDecorationLine: 'line-through' },
});
