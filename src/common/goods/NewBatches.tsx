import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LotValues } from '@/domain/items/lots';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { DayField } from '@/ui/controls/DayField';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import { space } from '@/ui/theme';

import { AmountField } from './AmountField';
import type { LotProps, LotUpdate } from './lot-props';
import { useHalfRow } from './useHalfRow';

const rowsOf = (lots: readonly LotValues[]): readonly LotValues[] =>
  lots.length > 0 ? lots : [{ code: '' }];

/** A lone batch needs no quantity, since it takes the whole line. */
export function NewBatches({
  item,
  value,
  onChange,
  update,
  problems = [],
}: LotProps & { update: LotUpdate }): ReactElement {
  const half = useHalfRow(150);
  const rows = rowsOf(value);
  const several = rows.length > 1;

  function batch(row: LotValues, index: number): ReactElement {
    const change = (changes: Partial<LotValues>): void =>
      update((lots) => rowsOf(lots).map((each, at) => (at === index ? { ...each, ...changes } : each)));
    const label = several ? t('lines.nthBatch', { place: index + 1 }) : t('lines.batch.one');
    return (
      <View key={index} style={styles.batch}>
        <View style={styles.pair}>
          <TextField
            label={label}
            autoCapitalize="characters"
            invalid={problems.some(({ lotIndex }) => lotIndex === index)}
            value={row.code}
            onChangeText={(code) => change({ code })}
            style={half}
          />
          <View style={half}>
            <DayField
              label={t('lines.expiry')}
              value={row.expiresOn ?? ''}
              onChange={(expiresOn) => change({ expiresOn })}
            />
          </View>
        </View>
        {(several || row.quantity !== undefined || row.packs !== undefined) && (
          <View style={styles.amount}>
            <AmountField
              label={t('passes.lines.quantity', { item: label })}
              item={item}
              value={row}
              onChange={change}
              style={styles.fill}
            />
            <IconButton
              icon="close"
              label={t('passes.lines.removeItem', { item: label })}
              onPress={() => onChange(rows.filter((each) => each !== row))}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      {rows.map(batch)}
      <ChipWrap>
        <Chip
          icon="plus"
          label={t('lines.batch.another')}
          onPress={() => onChange([...rows, { code: '' }])}
        />
      </ChipWrap>
    </>
  );
}

const styles = StyleSheet.create({
  batch: { gap: space.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  amount: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
});
