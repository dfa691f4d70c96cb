import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueDateField } from '@/common/records/DueDateField';
import type { HeaderValues } from './header-values';
import { t } from '@/i18n/t';
import { useToday } from '@/ui/hooks/useToday';
import { NO_DUE_DATE } from '@/domain/records/record';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { space } from '@/ui/theme';

interface Props {
  form: Form<HeaderValues>;
  purpose: ReturnType<Form<HeaderValues>['field']>;
}

export function ReturnableFields({ form, purpose }: Props): ReactElement {
  const today = useToday();
  const { dueOn } = form.values;
  const setDue = (day: string | null): void => form.set({ dueOn: day });
  return (
    <>
      <SwitchRow
        label={t('passes.header.returnable')}
        hint={t('passes.header.returnableHint')}
        value={dueOn !== null}
        onChange={(returnable) => setDue(returnable ? NO_DUE_DATE : null)}
      />
      {dueOn !== null && (
        <View style={styles.loan}>
          <DueDateField
            from={form.values.day || today}
            value={dueOn}
            error={form.errorOf('dueOn')}
            onChange={setDue}
          />
          <TextField label={t('passes.header.purpose')} {...purpose} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ loan: { gap: space.xs, paddingTop: space.sm } });
