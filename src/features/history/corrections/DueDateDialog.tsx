import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { ClockWarning } from '@/common/records/ClockWarning';
import { NO_DUE_DATE } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { useToday } from '@/ui/hooks/useToday';
import { FormDialog } from '@/ui/overlays/FormDialog';
import type { CorrectionProps } from './correction';
import { DueDateField } from '@/common/records/DueDateField';
import { changeDueDate } from '@/data/records/returns';

export function DueDateDialog({ head, onClose }: CorrectionProps): ReactElement {
  const books = useBooks();
  const form = useForm({
    initialValues: { dueOn: head.dueNow ?? NO_DUE_DATE, reason: '' },
    submit: (values, token) => books.write(changeDueDate, { passId: head.id, ...values }, { token }),
    onDone: () => onClose(),
  });
  return (
    <FormDialog title={t('returns.changeDue')} form={form} confirm={t('common.save')} onClose={onClose}>
      <Text variant="bodyLarge">{t('returns.changeDueHelp')}</Text>
      <ClockWarning />
      <DueDateField
        from={useToday()}
        value={form.values.dueOn}
        error={form.errorOf('dueOn')}
        onChange={(dueOn) => form.set({ dueOn })}
      />
      <TextField label={t('common.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
