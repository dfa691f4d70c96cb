import type { ReactElement } from 'react';

import { CHALLANS } from '@/data/settings/challans';
import { getPreference } from '@/data/settings/preferences';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';

import type { ItemFormValues } from './item-form';

/** Nothing, until delivery challans are turned on. */
export function RateFields({
  form,
  unit,
}: {
  form: Form<ItemFormValues>;
  unit: string;
}): ReactElement | null {
  if (!useRead(getPreference<boolean>, CHALLANS).data) return null;
  return (
    <>
      <TextField
        label={t('inventory.field.taxCode')}
        autoCapitalize="characters"
        {...form.field('taxCode')}
      />
      <TextField
        label={t('inventory.field.rate')}
        hint={t('inventory.field.rateHint', { unit })}
        unit=""
        {...form.field('rate')}
      />
      <TextField label={t('inventory.field.taxRate')} unit="%" {...form.field('taxRate')} />
    </>
  );
}
