import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { ClockWarning } from '@/common/records/ClockWarning';
import { cancelInward } from '@/data/records/inward';
import { cancelPass } from '@/data/records/passes';
import type { RecordHead } from '@/data/records/records';
import { checkReason } from '@/domain/records/header';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { TextField } from '@/ui/controls/TextField';
import { useForm, type Form } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { useNotify } from '@/ui/overlays/Notices';

interface Props {
  head: RecordHead;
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
  const books = useBooks();
  const notify = useNotify();
  const kind = head.kind === 'inward' ? 'inward' : 'pass';
  const form = useForm({
    initialValues: { reason: '' },
    submit: ({ reason }, token) =>
      books.write(kind === 'inward' ? cancelInward : cancelPass, { id: head.id, reason }, { token }),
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
