import { useState, type ReactElement } from 'react';

import type { DocumentHead } from '@/data/documents';
import { useAppNavigation } from '@/features/routes';
import { t } from '@/i18n/t';
import type { MenuChoice } from '@/ui/ActionMenu';

import { CancelDialog, ReissueDialog } from './CancelDialog';

interface DocumentActions {
  choices: MenuChoice[];
  dialog: ReactElement | null;
}

/** What can be done with a record besides printing it, and the dialog that asks for a reason. */
export function useDocumentActions(head: DocumentHead | null | undefined): DocumentActions {
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState<'cancel' | 'reissue' | null>(null);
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
    onPress: () => navigation.push('Labels', { documentId: id }),
  };
  const cancel = {
    label: t(kind === 'pass' ? 'history.cancel.pass' : 'history.cancel.inward'),
    icon: 'cancel',
    onPress: () => setAsking('cancel'),
  };
  const choices: MenuChoice[] = [];
  if (kind === 'pass') choices.push(repeat);
  if (kind === 'pass' && status === 'issued') choices.push(reissue, cancel);
  if (kind === 'inward' && status === 'issued') choices.push(labels, cancel);

  const Asking = asking === 'cancel' ? CancelDialog : ReissueDialog;
  return { choices, dialog: asking && <Asking head={head} onClose={() => setAsking(null)} /> };
}
