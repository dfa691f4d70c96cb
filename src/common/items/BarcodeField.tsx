import type { ReactElement } from 'react';

import { ScanButton } from '@/common/camera/ScanButton';
import { readCode } from '@/domain/scanning/code';
import { t } from '@/i18n/t';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';

/** A scan replaces what the field held. Of a GS1 code it keeps the product number, which every batch shares. */
export function BarcodeField(binding: Partial<TextFieldProps>): ReactElement {
  return (
    <TextField
      holds="code"
      label={t('inventory.field.barcode')}
      hint={t('inventory.field.barcodeHint')}
      autoCapitalize="none"
      button={<ScanButton onCode={(scanned) => void binding.onChangeText?.(readCode(scanned).text)} />}
      {...binding}
    />
  );
}

/** Any number of barcodes, one on each line of `value`. There is always an empty field for the next. */
export function BarcodeList({
  label,
  value = '',
  onChangeText,
  error,
  inputRef,
}: TextFieldProps): ReactElement {
  const typed = value.split('\n');
  const codes = typed.at(-1) === '' ? typed : [...typed, ''];
  return (
    <>
      {codes.map((code, index) => (
        <BarcodeField
          key={index}
          {...(index === 0 ? { label, error, inputRef } : { label: `${label} ${index + 1}` })}
          hint={undefined}
          value={code}
          onChangeText={(text) =>
            onChangeText?.(codes.map((each, at) => (at === index ? text : each)).join('\n'))
          }
        />
      ))}
    </>
  );
}
