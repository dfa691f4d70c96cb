import type { ReactElement } from 'react';

import { StoreField } from '@/common/goods/StoreField';
import { ClockWarning } from '@/common/records/ClockWarning';
import { ScanArea } from '@/common/scanning/ScanArea';
import { UnseenScanBox } from '@/common/scanning/UnseenScanBox';
import { useScanner } from '@/common/scanning/useScanner';
import type { Item } from '@/data/items/items';
import { proposeSku } from '@/data/items/new-items';
import { listUnits } from '@/data/items/units';
import { skuStem } from '@/domain/items/item-edit';
import { TEXT_LIMITS } from '@/domain/limits';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { Loaded } from '@/ui/layout/states';
import { useNotify } from '@/ui/overlays/Notices';

import { BarcodeField, BarcodeList } from './BarcodeField';
import { CategoryField } from './CategoryField';
import type { ItemFormValues } from './item-form';
import { PackFields } from './PackFields';
import { RateFields } from './RateFields';
import { TrackingFields } from './TrackingFields';
import { UnitField } from './UnitField';

interface Props {
  form: Form<ItemFormValues>;
  /** The one being edited. */
  item?: Item;
  withoutOpening?: boolean;
}

/** The fields of the item form. A scan goes to Barcode, unless the cursor is in SKU. */
export function ItemFields({ form, item, withoutOpening }: Props): ReactElement {
  const notify = useNotify();
  const scanner = useScanner({
    onScan: ({ text, forms }) => {
      if (!['', ...forms].includes(form.values.barcode)) return notify(t('scanning.barcodeKept'), 'error');
      form.set({ barcode: text });
      notify(t('scanning.barcodeSet', { code: text }));
    },
  });
  const opens = !item && !withoutOpening;
  const unit = form.values.unit.slice(0, TEXT_LIMITS.unit);
  const { name, barcode, barcodes, opening, openingLots } = form.values;
  const proposed = useRead(proposeSku, skuStem(name), { enabled: !item }).data;
  const sku = name === '' || form.values.sku !== '' ? undefined : proposed;
  return (
    <Loaded read={useRead(listUnits)}>
      {(units) => (
        <ScanArea scanner={scanner}>
          <TextField label={t('inventory.field.name')} required autoFocus={!item} {...form.field('name')} />
          <TextField
            holds="code"
            label={t('inventory.field.sku')}
            required={!!item}
            placeholder={sku}
            hint={sku ? t('inventory.field.skuProposed', { sku }) : t('inventory.field.skuHint')}
            autoCapitalize="characters"
            {...form.field('sku')}
          />
          <CategoryField {...form.field('category')} />
          <UnitField form={form} binding={form.field('unit')} units={units} item={item} />
          {opens && <TextField label={t('inventory.field.opening')} unit={unit} {...form.field('opening')} />}
          {(opening !== '' || openingLots.length > 0) && (
            <StoreField value={form.values.storeId} onChange={(storeId) => form.set({ storeId })} />
          )}
          <TextField
            label={t('inventory.field.threshold')}
            hint={t('inventory.field.thresholdHint')}
            unit={unit}
            {...form.field('threshold')}
          />
          <BarcodeField {...form.field('barcode')} />
          {barcode + barcodes !== '' && (
            <BarcodeList label={t('inventory.field.otherBarcode')} {...form.field('barcodes')} />
          )}
          <TextField label={t('inventory.field.notes')} multiline {...form.field('notes')} />
          <PackFields form={form} unit={unit} />
          <TrackingFields form={form} unit={{ code: unit, wholeOnly: false }} opens={opens} />
          <RateFields form={form} unit={unit} />
          {opens && <ClockWarning />}
          <UnseenScanBox amongFields />
        </ScanArea>
      )}
    </Loaded>
  );
}
