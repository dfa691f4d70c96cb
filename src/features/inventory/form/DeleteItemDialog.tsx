import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { ClockWarning } from '@/common/records/ClockWarning';
import { deleteItem, type Item } from '@/data/items/items';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { useNotify } from '@/ui/overlays/Notices';

const USUAL_REASONS = ['form.mistake', 'change.reasons.damaged', 'change.reasons.lost'] as const;

interface Props {
  item: Item;
  onDeleted(): void;
  onClose(): void;
}

/** Stock never leaves the books unexplained, so an item that still has some needs a reason. */
export function DeleteItemDialog({ item, onDeleted, onClose }: Props): ReactElement {
  const { id, name, quantity, unit } = item;
  const books = useBooks();
  const notify = useNotify();
  const form = useForm({
    initialValues: { reason: '' },
    submit: ({ reason }, token) => books.write(deleteItem, { id, reason }, { token }),
    onDone: () => {
      notify(t('inventory.form.deleted', { name }));
      onDeleted();
    },
  });
  const reasons = USUAL_REASONS.map((each) => t(`inventory.${each}`));
  return (
    <FormDialog
      danger
      title={t('inventory.form.deleteTitle')}
      form={form}
      confirm={t('common.delete')}
      onClose={onClose}
    >
      <Text variant="bodyLarge">{t('inventory.form.deleteBody', { name })}</Text>
      {quantity > 0 && (
        <>
          <Text variant="bodyLarge">{t('inventory.form.deleteStock', { quantity, unit: unit.code })}</Text>
          <ClockWarning />
          <TextField required label={t('common.reason')} returnKeyType="done" {...form.field('reason')} />
          <ChipWrap>
            <ChoiceChips
              choices={reasons.map((label) => ({ value: label, label }))}
              value={form.values.reason}
              onChange={(reason) => form.set({ reason })}
            />
          </ChipWrap>
        </>
      )}
    </FormDialog>
  );
}
