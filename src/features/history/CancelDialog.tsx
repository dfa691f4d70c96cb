import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import type { DocumentHead } from '@/data/documents';
import { cancelInward } from '@/data/inward';
import { cancelPass } from '@/data/passes';
import { checkReason } from '@/domain/header';
import { useAppNavigation } from '@/features/routes';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { ClockWarning } from '@/ui/ClockWarning';
import { FormDialog } from '@/ui/FormDialog';
import { useNotify } from '@/ui/Notices';
import { TextField } from '@/ui/TextField';
import { useForm, type Form } from '@/ui/useForm';

interface Props {
  head: DocumentHead;
  onClose(): void;
}

function ReasonDialog(
  props: Props & { form: Form<{ reason: string }>; help: string; confirm: string; danger?: boolean },
): ReactElement {
  const { head, help, ...dialog } = props;
  return (
    <FormDialog title={t('history.cancel.title', { number: head.number })} {...dialog}>
      <Text variant="bodyLarge">{help}</Text>
      <ClockWarning />
      <TextField label={t('common.reason')} required autoFocus {...dialog.form.field('reason')} />
    </FormDialog>
  );
}

export function CancelDialog({ head, onClose }: Props): ReactElement {
  const store = useStore();
  const notify = useNotify();
  const kind = head.kind === 'inward' ? 'inward' : 'pass';
  const form = useForm({
    initialValues: { reason: '' },
    submit: ({ reason }, token) =>
      store.write(kind === 'inward' ? cancelInward : cancelPass, { id: head.id, reason }, { token }),
    onDone: () => {
      notify(t('history.cancel.done', { number: head.number }));
      onClose();
    },
  });
  const goodsLeft = form.problems.some(({ code }) => code === 'overStock');
  return (
    <ReasonDialog
      danger
      head={head}
      form={form}
      help={
        goodsLeft
          ? t('history.cancel.goodsLeft')
          : t(`history.cancel.${head.dueOn === null ? kind : 'returnable'}Help`)
      }
      confirm={t(`history.cancel.${kind}`)}
      onClose={onClose}
    />
  );
}

/** Only asks the reason: the pass is cancelled in the transaction that issues its replacement. */
export function ReissueDialog({ head, onClose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const form = useForm({
    initialValues: { reason: '' },
    submit: async ({ reason }) => checkReason(reason),
    onDone: ({ reason }) => {
      onClose();
      navigation.push('NewPass', { reissueOf: { id: head.id, reason } });
    },
  });
  return (
    <ReasonDialog
      head={head}
      form={form}
      help={t('history.cancel.reissueHelp')}
      confirm={t('common.next')}
      onClose={onClose}
    />
  );
}
