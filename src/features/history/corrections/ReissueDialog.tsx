import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { LeftWarning } from '@/common/gate/GateEntries';
import { getReplacedPass } from '@/data/records/reissue';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Banner } from '@/ui/layout/Banner';
import { FormDialog } from '@/ui/overlays/FormDialog';
import type { CorrectionProps } from './correction';
import { checkReason } from '@/domain/records/header';

/** Only asks the reason: the pass is cancelled in the transaction that issues its replacement. */
export function ReissueDialog({ head, onClose }: CorrectionProps): ReactElement {
  const navigation = useAppNavigation();
  const pass = useRead(getReplacedPass, head.id).data;
  const form = useForm({
    initialValues: { reason: '' },
    submit: async ({ reason }) => checkReason(reason),
    onDone: ({ reason }) => {
      onClose();
      navigation.push('NewPass', { reissueOf: { id: head.id, reason } });
    },
  });
  return (
    <FormDialog
      title={t('history.cancel.title', { number: head.number })}
      form={form}
      confirm={t('common.next')}
      onClose={onClose}
    >
      <LeftWarning record={head} />
      <Text variant="bodyLarge">{t('history.cancel.reissueHelp')}</Text>
      {pass?.ok && pass.value.partlySettled && <Banner text={t('history.cancel.onlyStillOut')} />}
      <TextField label={t('common.reason')} required autoFocus {...form.field('reason')} />
    </FormDialog>
  );
}
