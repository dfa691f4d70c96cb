import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { StoredUnit } from '@/data/items/units';
import type { ItemValues } from '@/domain/items/item';
import { uniqueKey } from '@/domain/text';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { FieldNote } from '@/ui/controls/FieldNote';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { WholeOnlySwitch } from './WholeOnlySwitch';

/** An imported list may bring many units. Those past this many are reached by typing. */
const OFFERED = 12;

interface Props {
  form: Form<ItemValues>;
  binding: Omit<TextFieldProps, 'label'>;
  units: readonly StoredUnit[];
  locked: boolean;
}

export function UnitField({ form, binding, units, locked }: Props): ReactElement {
  const key = uniqueKey(form.values.unit);
  const offered = units.slice(0, OFFERED);
  const [custom, setCustom] = useState(() => !offered.some((unit) => unit.key === key));
  const choose = (code: string): void => {
    setCustom(code === '');
    form.set({ unit: code });
  };
  const heading = <Muted variant="titleSmall">{t('inventory.field.unit')}</Muted>;
  if (locked) {
    return (
      <View style={styles.field}>
        {heading}
        <Text variant="bodyLarge">{binding.value}</Text>
        <FieldNote error={binding.error} hint={t('inventory.field.unitLocked')} />
      </View>
    );
  }
  return (
    <View role="group" aria-label={t('inventory.field.unit')} style={styles.field}>
      {heading}
      <ChipWrap>
        {offered.map((unit) => (
          <Chip
            key={unit.id}
            label={unit.code}
            selected={!custom && unit.key === key}
            onPress={() => choose(unit.code)}
          />
        ))}
        <Chip
          label={t('inventory.field.customUnit')}
          selected={custom}
          onPress={() => custom || choose('')}
        />
      </ChipWrap>
      {custom ? (
        <TextField
          label={t('inventory.field.unitCode')}
          required
          autoFocus={key === ''}
          autoCapitalize="none"
          {...binding}
        />
      ) : (
        <FieldNote error={binding.error} />
      )}
      {custom && !units.some((unit) => unit.key === key) && <WholeOnlySwitch form={form} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
