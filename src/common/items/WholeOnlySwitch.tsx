import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import type { Form } from '@/ui/hooks/useForm';

interface Props {
  form: Pick<Form<{ wholeOnly: boolean }>, 'values' | 'set'>;
}

export function WholeOnlySwitch({ form }: Props): ReactElement {
  return (
    <SwitchRow
      label={t('inventory.field.wholeOnly')}
      hint={t('inventory.field.wholeOnlyHint')}
      value={form.values.wholeOnly}
      onChange={(wholeOnly) => form.set({ wholeOnly })}
    />
  );
}
