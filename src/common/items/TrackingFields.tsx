import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LotFields } from '@/common/goods/LotFields';
import { TRACKINGS } from '@/domain/items/lots';
import type { Unit } from '@/domain/quantity';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { FieldLabel, FieldNote } from '@/ui/controls/FieldNote';
import { Folded } from '@/ui/controls/Folded';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';

import type { ItemFormValues } from './item-form';

interface Props {
  form: Form<ItemFormValues>;
  unit: Unit;
  /** The form takes opening stock, whose lots can be named here. */
  opens: boolean;
}

/** Track by and the shelf, folded away from a store that uses neither. */
export function TrackingFields({ form, unit, opens }: Props): ReactElement {
  const { name, tracking, shelf, opening, openingLots } = form.values;
  const label = t('inventory.field.tracking');
  const choices = [
    { value: null, label: t('inventory.field.untracked') },
    ...TRACKINGS.map((value) => ({ value, label: t(`inventory.lots.${value}.name`) })),
  ];
  return (
    <Folded label={t('inventory.field.more')} open={tracking !== null || shelf !== ''}>
      <View role="group" aria-label={label}>
        <FieldLabel text={label} />
        <ChipWrap>
          <ChoiceChips choices={choices} value={tracking} onChange={(next) => form.set({ tracking: next })} />
        </ChipWrap>
        <FieldNote
          error={form.errorOf('tracking')}
          hint={
            tracking
              ? t(opens ? 'inventory.field.openingLotsHint' : 'inventory.field.trackingHint')
              : undefined
          }
        />
      </View>
      {opens && (
        <LotFields
          direction="in"
          item={{ name, unit, tracking }}
          value={openingLots}
          onChange={(lots) => form.set({ openingLots: lots, opening })}
        />
      )}
      <TextField
        label={t('inventory.field.shelf')}
        hint={t('inventory.field.shelfHint')}
        autoCapitalize="characters"
        {...form.field('shelf')}
      />
    </Folded>
  );
}
