import type { ReactElement } from 'react';

import { ClockWarning } from '@/common/records/ClockWarning';
import type { Item } from '@/data/items/items';
import { listUnits } from '@/data/items/units';
import type { ItemValues } from '@/domain/items/item';
import { TEXT_LIMITS } from '@/domain/limits';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { Loaded } from '@/ui/layout/states';

import { CategoryField } from './CategoryField';
import { UnitField } from './UnitField';

/** The fields of the item form. `item` is the one being edited. */
export function ItemFields({ form, item }: { form: Form<ItemValues>; item?: Item }): ReactElement {
  const unit = form.values.unit.slice(0, TEXT_LIMITS.unit);
  return (
    <Loaded read={useRead(listUnits)}>
      {(units) => (
        <>
          <TextField label={t('inventory.field.name')} required autoFocus={!item} {...form.field('name')} />
          <TextField
            label={t('inventory.field.sku')}
            required
            hint={t('inventory.field.skuHint')}
            autoCapitalize="characters"
            {...form.field('sku')}
          />
          <CategoryField {...form.field('category')} />
          <UnitField form={form} binding={form.field('unit')} units={units} locked={item?.moved ?? false} />
          {!item && <TextField label={t('inventory.field.opening')} unit={unit} {...form.field('opening')} />}
          <TextField
            label={t('inventory.field.threshold')}
            hint={t('inventory.field.thresholdHint')}
            unit={unit}
            {...form.field('threshold')}
          />
          <TextField
            label={t('inventory.field.barcode')}
            hint={t('inventory.field.barcodeHint')}
            autoCapitalize="none"
            {...form.field('barcode')}
          />
          <TextField label={t('inventory.field.notes')} multiline {...form.field('notes')} />
          {!item && <ClockWarning />}
        </>
      )}
    </Loaded>
  );
}
