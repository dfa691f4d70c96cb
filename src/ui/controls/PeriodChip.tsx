import { useState, type ReactElement } from 'react';

import { checkPeriod, dayOf, type Period } from '@/domain/day';
import { PERIOD_PRESETS, presetOf, presetPeriod } from '@/domain/period-presets';
import { t } from '@/i18n/t';

import { Chip } from './Chips';
import { DayField } from './DayField';
import { useForm } from '../hooks/useForm';
import { ActionMenu, type MenuChoice } from '../overlays/ActionMenu';
import { FormDialog } from '../overlays/FormDialog';

interface Props {
  value: Period | null;
  onChange(period: Period): void;
  /** Offers "Any date". */
  onClear?: () => void;
}

function PeriodDialog({ value, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  const form = useForm({
    initialValues: value ?? { from: '', to: '' },
    submit: async (period) => checkPeriod(period),
    onDone: (period) => {
      onChange(period);
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('common.dates.custom')}
      form={form}
      confirm={t('common.dates.apply')}
      onClose={onClose}
    >
      {(['from', 'to'] as const).map((end) => (
        <DayField
          key={end}
          label={t(`common.dates.${end}`)}
          value={form.values[end]}
          error={form.errorOf(end)}
          onChange={(day) => form.set({ [end]: day })}
        />
      ))}
    </FormDialog>
  );
}

/** A date range: one of the usual ones, or any two days. */
export function PeriodChip({ value, onChange, onClear }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const today = (): string => dayOf(new Date());
  const preset = value && presetOf(value, today());
  const dates = value ? t('common.dates.range', { ...value }) : t('common.dates.anyDate');
  const label = preset ? t(`common.dates.${preset}`) : dates;
  const choices: MenuChoice[] = [
    ...(onClear ? [{ label: t('common.dates.anyDate'), selected: !value, onPress: onClear }] : []),
    ...PERIOD_PRESETS.map((each) => ({
      label: t(`common.dates.${each}`),
      selected: each === preset,
      onPress: () => onChange(presetPeriod(each, today())),
    })),
    {
      label: t('common.dates.custom'),
      selected: value !== null && !preset,
      onPress: () => setChoosing(true),
    },
  ];
  return (
    <>
      <ActionMenu
        label={t('common.dates.title')}
        choices={choices}
        anchor={(open) => (
          <Chip
            opens
            icon="calendar"
            label={label}
            selected={value !== null}
            accessibilityLabel={t('common.dates.labelled', { label: t('common.dates.title'), day: label })}
            onPress={open}
          />
        )}
      />
      {choosing && <PeriodDialog value={value} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
