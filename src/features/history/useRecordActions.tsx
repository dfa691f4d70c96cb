import { useState, type ReactElement } from 'react';

import { useShareAsText } from '@/common/printing/useShareAsText';
import type { RecordHead } from '@/data/records/records';
import { outstandingOnPass } from '@/data/records/returns';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import type { MenuChoice } from '@/ui/overlays/ActionMenu';

import { CancelDialog, ReissueDialog } from './CancelDialog';

interface RecordActions {
  choices: MenuChoice[];
  dialog: ReactElement | null;
}

/** What can be done with a record besides printing it, and the dialog that asks for a reason. */
export function useRecordActions(head: RecordHead | null | undefined): RecordActions {
  const navigation = useAppNavigation();
  const shareAsText = useShareAsText();
  const [asking, setAsking] = useState<'cancel' | 'reissue' | null>(null);
  const returnable = typeof head?.dueOn === 'string';
  const out = useRead(outstandingOnPass, head?.id ?? 0, { enabled: returnable }).data;
  if (!head) return { choices: [], dialog: null };

  const { id, kind, status } = head;
  const repeat = {
    label: t('history.repeat'),
    icon: 'repeat',
    onPress: () => navigation.push('NewPass', { repeatOf: id }),
  };
  const reissue = {
    label: t('history.cancel.reissue'),
    icon: 'file-replace-outline',
    onPress: () => setAsking('reissue'),
  };
  const labels = {
    label: t('history.labels'),
    icon: 'barcode',
    onPress: () => navigation.push('Labels', { recordId: id }),
  };
  const cancel = {
    label: t(kind === 'pass' ? 'history.cancel.pass' : 'history.cancel.inward'),
    icon: 'cancel',
    onPress: () => setAsking('cancel'),
  };
  const choices: MenuChoice[] = [
    { label: t('printing.shareText'), icon: 'message-text-outline', onPress: () => shareAsText(id) },
  ];
  if (kind === 'pass') choices.push(repeat);
  // A reissue copies only what is still out, which on a closed pass is nothing.
  const closed = returnable && !out?.length;
  if (kind === 'pass' && status === 'issued') choices.push(...(closed ? [cancel] : [reissue, cancel]));
  if (kind === 'inward' && status === 'issued') choices.push(labels, cancel);

  const Asking = asking === 'cancel' ? CancelDialog : ReissueDialog;
  return { choices, dialog: asking && <Asking head={head} onClose={() => setAsking(null)} /> };
}
