import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { ClockWarning } from '@/common/records/ClockWarning';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { DayField } from '@/ui/controls/DayField';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { useToday } from '@/ui/hooks/useToday';
import { Banner } from '@/ui/layout/Banner';
import { FormDialog } from '@/ui/overlays/FormDialog';
import type { CorrectionProps } from './correction';
import { OrderQuestion } from '@/common/records/LateNotes';
import { correctDate, previewDateChange } from '@/data/records/redate';

/** Correct the date. Moving a record past a count changes today's stock, which is shown before saving. */
export function DateDialog({ head, onClose }: CorrectionProps): ReactElement {
  const books = useBooks();
  const today = useToday();
  const { id } = head;
  const form = useForm({
    initialValues: { day: head.day > today ? today : '', reason: '', beforeCount: null as boolean | null },
    submit: ({ day, reason, beforeCount }, token) =>
      books.write(correctDate, { id, day, reason, beforeCount: beforeCount ?? undefined }, { token }),
    onDone: () => onClose(),
  });
  const { day } = form.values;
  const beforeCount = form.values.beforeCount ?? undefined;
  const { data: preview, stale } = useRead(
    previewDateChange,
    { id, day, today, beforeCount },
    { enabled: day !== '' },
  );
  const unanswered = preview?.ok === false && preview.problems.some(({ code }) => code === 'orderUnanswered');
  const changes = preview?.ok && !stale ? preview.value.changes : [];
  return (
    <FormDialog title={t('history.redate.action')} form={form} confirm={t('common.save')} onClose={onClose}>
      <Text variant="bodyLarge">{t('history.redate.help', { day: head.day })}</Text>
      {/* A record in the future is itself what the clock seems to be behind. */}
      {head.day <= today && <ClockWarning />}
      <DayField
        label={t('history.redate.day')}
        value={day}
        max={today}
        error={form.errorOf('day')}
        onChange={(chosen) => form.set({ day: chosen, beforeCount: null })}
      />
      {(unanswered || beforeCount !== undefined) && (
        <OrderQuestion
          text={t('history.redate.whichFirst')}
          answer={beforeCount}
          error={form.errorOf('beforeCount')}
          onAnswer={(answer) => form.set({ beforeCount: answer })}
        />
      )}
      {changes.length > 0 && (
        <Banner
          tone="amber"
          text={changes.map((change) => t('history.redate.stock', { ...change })).join('\n')}
        />
      )}
      <TextField label={t('common.reason')} required {...form.field('reason')} />
    </FormDialog>
  );
}
