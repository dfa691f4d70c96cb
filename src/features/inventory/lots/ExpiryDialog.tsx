import type { ReactElement } from 'react';

import { changeExpiry, type Lot } from '@/data/lots/lots';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { DayField } from '@/ui/controls/DayField';
import { FieldNote } from '@/ui/controls/FieldNote';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { useForm } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';

export function ExpiryDialog({ lot, onClose }: { lot: Lot; onClose(): void }): ReactElement {
  const books = useBooks();
  const form = useForm({
    initialValues: { expiresOn: lot.expiresOn ?? '', never: false },
    submit: ({ expiresOn, never }, token) =>
      books.write(changeExpiry, { lotId: lot.id, expiresOn: never ? null : expiresOn }, { token }),
    onDone: onClose,
  });
  const { expiresOn, never } = form.values;
  return (
    <FormDialog
      title={t('inventory.lots.changeExpiry')}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      {!never && (
        <DayField
          label={t('lines.expiry')}
          value={expiresOn}
          error={form.errorOf('expiresOn')}
          onChange={(day) => form.set({ expiresOn: day })}
        />
      )}
      <SwitchRow
        label={t('inventory.lots.noExpiry')}
        value={never}
        onChange={(on) => form.set({ never: on })}
      />
      <FieldNote hint={t('inventory.lots.expiryHint')} />
    </FormDialog>
  );
}
