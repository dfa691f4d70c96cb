import type { ReactElement } from 'react';

import { ScanButton } from '@/common/camera/ScanButton';
import { readCode } from '@/domain/scanning/code';
import { t } from '@/i18n/t';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';

/** A scan replaces what the field held. Of a GS1 code it keeps the product number, which every batch shares. */
export function BarcodeField(binding: Omit<TextFieldProps, 'label'>): ReactElement {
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
