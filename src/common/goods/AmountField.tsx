import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseAmount, type AmountValues, type Packed } from '@/domain/items/packs';
import { inOneLine, isolated } from '@/i18n/bidi';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { FieldLabel, FieldNote } from '@/ui/controls/FieldNote';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { useHalfRow } from './useHalfRow';

export interface AmountFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'unit'
> {
  item: Packed;
  value: Partial<AmountValues>;
  onChange(changes: Partial<AmountValues>): void;
}

/** A quantity in the item's unit. An item that has packs gets a second field, for how many of those. */
export function AmountField({ item, value, onChange, ...field }: AmountFieldProps): ReactElement {
  const half = useHalfRow(100);
  const { packs = [] } = item;
  const unit = item.unit.code;
  const loose = {
    unit,
    value: value.quantity ?? '',
    onChangeText: (quantity: string) => onChange({ quantity }),
  };
  const pack = packs.find(({ id }) => id === value.packId) ?? (value.packs ? undefined : packs[0]);
  if (!pack && !value.packs) return <TextField {...field} {...loose} />;

  const { label, hideLabel, required, error, hint, style, invalid = error !== undefined } = field;
  const { onSubmitEditing, onFocus, onBlur, contentStyle } = field;
  const part = { hideLabel: true, invalid, error: undefined, hint: undefined, style: half };
  const total = parseAmount(value, item, locale().decimalMark);
  const sum = inOneLine(
    pack && t('lines.packSize', { pack: isolated(pack.name), quantity: pack.size, unit }),
    total.ok && !!total.value.packQuantity && t('lines.inAll', { quantity: total.value.quantity, unit }),
  );
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <FieldLabel text={required ? `${label} *` : label} />}
      {packs.length > 1 && (
        <ChipWrap>
          <ChoiceChips
            choices={packs.map(({ id, name }) => ({ value: id, label: name }))}
            value={pack?.id}
            onChange={(packId) => onChange({ packId })}
          />
        </ChipWrap>
      )}
      <View style={styles.row}>
        {/* A draft may hold packs that the item no longer has, and this field is then there to be emptied. */}
        <TextField
          {...{ ...part, onSubmitEditing, onFocus, onBlur, contentStyle }}
          label={t('lines.inPack', { label, pack: pack?.name ?? '' })}
          unit={pack?.name ?? ''}
          value={value.packs ?? ''}
          onChangeText={(typed) => onChange({ packId: pack?.id, packs: typed })}
        />
        <Muted aria-hidden>+</Muted>
        <TextField accessibilityHint={error} {...field} {...part} {...loose} />
      </View>
      <FieldNote error={error} hint={hint ? `${sum}\n${hint}` : sum} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
