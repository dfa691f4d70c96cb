import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Item } from '@/data/items/items';
import type { StoredUnit } from '@/data/items/units';
import { uniqueKey } from '@/domain/text';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { FieldNote } from '@/ui/controls/FieldNote';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import type { ItemFormValues } from './item-form';
import { WholeOnlySwitch } from './WholeOnlySwitch';

/** An imported list may bring many units. Those past this many are reached by typing. */
const OFFERED = 12;

interface Props {
  form: Form<ItemFormValues>;
  binding: Omit<TextFieldProps, 'label'>;
  units: readonly StoredUnit[];
  /** The one being edited. */
  item?: Item;
}

export function UnitField({ form, binding, units, item }: Props): ReactElement {
  const key = uniqueKey(form.values.unit);
  const offered = units.slice(0, OFFERED);
  const [custom, setCustom] = useState(() => !offered.some((unit) => unit.key === key));
  const [change, setChange] = useState<'asking' | 'agreed' | null>(null);
  const choose = (code: string): void => {
    setCustom(code === '');
    form.set({ unit: code });
  };
  const heading = <Muted variant="titleSmall">{t('inventory.field.unit')}</Muted>;
  // A new unit would relabel the stock, so the choices stay away until the typist has been told.
  if (item && (item.moved || (item.quantity > 0 && change !== 'agreed'))) {
    return (
      <View style={styles.field}>
        {heading}
        <View style={styles.row}>
          <Text variant="bodyLarge">{binding.value}</Text>
          {!item.moved && (
            <Button kind="text" label={t('inventory.form.changeUnit')} onPress={() => setChange('asking')} />
          )}
        </View>
        <FieldNote error={binding.error} hint={item.moved ? t('inventory.field.unitLocked') : undefined} />
        {change === 'asking' && (
          <ConfirmDialog
            title={t('inventory.form.unitTitle')}
            body={t('inventory.form.unitBody', { quantity: item.quantity, unit: item.unit.code })}
            confirm={t('inventory.form.changeUnit')}
            onConfirm={() => setChange('agreed')}
            onClose={() => setChange(null)}
          />
        )}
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

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
