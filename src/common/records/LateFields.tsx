import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shiftDay, type Day } from '@/domain/day';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { DayField } from '@/ui/controls/DayField';
import { useToday } from '@/ui/hooks/useToday';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';

interface Props {
  label: string;
  /** Empty for the day of entry, so that a draft left overnight does not become a late entry. */
  day: Day;
  error?: string;
  paperNumber: Omit<TextFieldProps, 'label'>;
  onDay(day: Day): void;
}

/** For goods that moved on an earlier day, perhaps on a paper written by hand. */
export function LateFields({ label, day, error, paperNumber, onDay }: Props): ReactElement {
  const today = useToday();
  const usual = [
    { value: '', label: t('common.dates.today') },
    { value: shiftDay(today, -1), label: t('common.dates.yesterday') },
  ];
  return (
    <>
      <View>
        <DayField label={label} value={day} max={today} error={error} onChange={onDay} />
        <ChipWrap>
          <ChoiceChips choices={usual} value={day === today ? '' : day} onChange={onDay} />
        </ChipWrap>
      </View>
      <TextField
        label={t('printing.paper.paperNumber')}
        hint={t('history.late.paperHint')}
        autoCapitalize="characters"
        {...paperNumber}
      />
    </>
  );
}
