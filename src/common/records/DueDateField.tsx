import type { ReactElement } from 'react';
import { shiftDay, type Day } from '@/domain/day';
import { NO_DUE_DATE } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { DayField } from '@/ui/controls/DayField';

const USUAL_LOAN_DAYS = [1, 7, 30];

interface Props {
  /** The day from which "In 7 days" counts. */
  from: Day;
  value: Day;
  error?: string;
  onChange(dueOn: Day): void;
}

export function DueDateField({ from, ...field }: Props): ReactElement {
  const usual = USUAL_LOAN_DAYS.map((count) => ({
    value: shiftDay(from, count),
    label: t('passes.header.inDays', { count }),
  }));
  return (
    <>
      <DayField label={t('passes.header.dueOn')} {...field} />
      <ChipWrap>
        <ChoiceChips
          choices={[...usual, { value: NO_DUE_DATE, label: t('returns.noDueDate') }]}
          value={field.value}
          onChange={field.onChange}
        />
      </ChipWrap>
    </>
  );
}
