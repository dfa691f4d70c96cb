import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayOf, shiftDay } from '@/domain/day';
import type { Header } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { DayField } from '@/ui/controls/DayField';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { space } from '@/ui/theme';

const USUAL_LOAN_DAYS = [1, 7, 30];

interface Props {
  form: Form<Header>;
  purpose: ReturnType<Form<Header>['field']>;
}

export function ReturnableFields({ form, purpose }: Props): ReactElement {
  const [today] = useState(() => dayOf(Date.now()));
  const { dueOn } = form.values;
  const setDue = (day: string | null): void => form.set({ dueOn: day });
  const usual = USUAL_LOAN_DAYS.map((count) => ({
    value: shiftDay(today, count),
    label: t('passes.header.inDays', { count }),
  }));
  return (
    <>
      <SwitchRow
        label={t('passes.header.returnable')}
        hint={t('passes.header.returnableHint')}
        value={dueOn !== null}
        onChange={(returnable) => setDue(returnable ? '' : null)}
      />
      {dueOn !== null && (
        <View style={styles.loan}>
          <DayField
            label={t('passes.header.dueOn')}
            value={dueOn}
            error={form.errorOf('dueOn')}
            onChange={setDue}
          />
          <ChipWrap>
            <ChoiceChips choices={usual} value={dueOn} onChange={setDue} />
          </ChipWrap>
          <TextField label={t('passes.header.purpose')} {...purpose} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ loan: { gap: space.xs, paddingTop: space.sm } });
