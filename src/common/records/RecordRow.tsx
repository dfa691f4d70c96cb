import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { describeLineAmount, describeLots } from '@/common/goods/goods-words';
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

import { describeRoute } from './route-words';
import { StatusTag } from './StatusTag';

interface Props {
  row: HistoryRow;
  today: Day;
  selected?: boolean;
  onPress(id: number): void;
}

function subjectOf(row: HistoryRow): string {
  const { kind, category, remarks, partyName, partyCompany } = row;
  if (row.toStoreName) return describeRoute(row);
  if (!KINDS[kind].numbered) return remarks;
  return KINDS[kind].figures ? category || t('counts.allItems') : inOneLine(partyName, partyCompany);
}

function describeGoods(line: HistoryRow['goods'][number]): string {
  const [lot, ...others] = line.lots ?? [];
  const lots = others.length > 0 ? describeLots(line.lots ?? [], line.unit) : lot?.code;
  return t('history.goods', { name: isolated(line.name), amount: inOneLine(describeLineAmount(line), lots) });
}

function goodsOf({ goods, lineCount }: HistoryRow): string {
  const named = inOneLine(...goods.map(describeGoods));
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
            {inOneLine(
              !enteredAnotherDay(row) && formatTime(row.enteredAt, row.utcOffset),
              !row.toStoreName && row.storeName,
            )}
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
