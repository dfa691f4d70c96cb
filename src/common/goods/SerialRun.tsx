import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanButton } from '@/common/camera/ScanButton';
import { useOuterScanner } from '@/common/scanning/ScanArea';
import type { LotValues } from '@/domain/items/lots';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import { space } from '@/ui/theme';

import { useHalfRow } from './useHalfRow';

interface Props {
  /** The number or run that is in the fields. */
  typing: LotValues;
  invalid?: boolean;
  /** Those that have been entered. */
  entered: readonly LotValues[];
  onType(changes: Partial<LotValues>): void;
  onEnter(): void;
  onRemove(lot: LotValues): void;
}

const nameOf = ({ code, through }: LotValues): string =>
  through ? `${isolated(code)} – ${isolated(through)}` : code;

/** Takes one serial number or run after another, typed or through the camera. It stands in a `ScanArea`. */
export function SerialRun({ typing, invalid, entered, onType, onEnter, onRemove }: Props): ReactElement {
  const scanner = useOuterScanner();
  const field = {
    autoCapitalize: 'characters',
    invalid,
    onSubmitEditing: onEnter,
    style: useHalfRow(110),
  } as const;
  return (
    <>
      <View style={styles.row}>
        <TextField
          {...field}
          label={t('lines.serial.one')}
          value={typing.code}
          onChangeText={(code) => onType({ code })}
        />
        <TextField
          {...field}
          label={t('lines.through')}
          value={typing.through ?? ''}
          onChangeText={(through) => onType({ through })}
        />
        {scanner && typing.code === '' ? (
          <ScanButton many onCode={scanner.take} />
        ) : (
          <IconButton icon="plus" label={t('lines.serial.another')} onPress={onEnter} />
        )}
      </View>
      {entered.length > 0 && (
        <ChipWrap>
          {entered.map((lot, index) => (
            <Chip
              key={index}
              icon="close"
              label={nameOf(lot)}
              accessibilityLabel={t('passes.lines.removeItem', { item: nameOf(lot) })}
              onPress={() => onRemove(lot)}
            />
          ))}
        </ChipWrap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.xs },
});
