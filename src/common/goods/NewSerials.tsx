import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LotValues } from '@/domain/items/lots';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import { space } from '@/ui/theme';

import type { LotProps, LotUpdate } from './lot-props';

const nameOf = ({ code, through }: LotValues): string =>
  through ? `${isolated(code)} – ${isolated(through)}` : code;

/** The last number or run is the one in the fields, so it counts even if Enter is never pressed. */
export function NewSerials({
  value,
  onChange,
  update,
  problems = [],
}: LotProps & { update: LotUpdate }): ReactElement {
  const earlier = value.slice(0, -1);
  const typing = value.at(-1) ?? { code: '' };
  const change = (changes: Partial<LotValues>): void =>
    update((lots) => [...lots.slice(0, -1), { code: '', ...lots.at(-1), ...changes }]);
  function next(): void {
    if (typing.code.trim() !== '') update((lots) => [...lots, { code: '' }]);
  }
  const field = {
    autoCapitalize: 'characters',
    invalid: problems.some(({ lotIndex }) => lotIndex === earlier.length),
    onSubmitEditing: next,
    style: styles.fill,
  } as const;
  return (
    <>
      <View style={styles.row}>
        <TextField
          {...field}
          label={t('lines.serial.one')}
          value={typing.code}
          onChangeText={(code) => change({ code })}
        />
        <TextField
          {...field}
          label={t('lines.through')}
          value={typing.through ?? ''}
          onChangeText={(through) => change({ through })}
        />
        <IconButton icon="plus" label={t('lines.serial.another')} onPress={next} />
      </View>
      {earlier.length > 0 && (
        <ChipWrap>
          {earlier.map((lot, index) => (
            <Chip
              key={index}
              icon="close"
              label={nameOf(lot)}
              accessibilityLabel={t('passes.lines.removeItem', { item: nameOf(lot) })}
              onPress={() => onChange(value.filter((each) => each !== lot))}
            />
          ))}
        </ChipWrap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  fill: { flex: 1 },
});
