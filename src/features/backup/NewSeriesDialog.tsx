import type { ReactElement } from 'react';

import type { Counter } from '@/domain/backup/numbering';
import { readNewSeries } from '@/domain/backup/paper-number';
import { ALL_SERIES_KINDS } from '@/domain/records/kinds';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';

interface Props {
  series: readonly Counter[];
  asked: readonly Counter[];
  onAdd(counter: Counter): void;
  onClose(): void;
}

export function NewSeriesDialog({ series, asked, onAdd, onClose }: Props): ReactElement {
  const form = useForm<Pick<Counter, 'kind' | 'prefix'>, Counter>({
    initialValues: { kind: 'pass', prefix: '' },
    submit: async (values) => readNewSeries(values, series, asked),
    onDone(counter) {
      onAdd(counter);
      onClose();
    },
  });
  const kinds = ALL_SERIES_KINDS.map((kind) => ({ value: kind, label: t(`common.kind.${kind}`) }));
  return (
    <FormDialog title={t('backup.paper.newPrefix')} form={form} confirm={t('common.next')} onClose={onClose}>
      <ChipWrap>
        <ChoiceChips choices={kinds} value={form.values.kind} onChange={(kind) => form.set({ kind })} />
      </ChipWrap>
      <TextField
        required
        label={t('backup.paper.prefix')}
        hint={t('backup.paper.prefixHint')}
        autoCapitalize="characters"
        returnKeyType="done"
        {...form.field('prefix')}
      />
    </FormDialog>
  );
}
