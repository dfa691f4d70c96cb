import type { ReactElement } from 'react';

import { t } from '@/i18n/t';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  /** Why the text would be lost, where that is not plain. */
  body?: string;
  onDiscard(): void;
  onClose(): void;
}

/** Asks before the text typed on a screen is lost. */
export function DiscardDialog({ body, onDiscard, onClose }: Props): ReactElement {
  return (
    <ConfirmDialog
      danger
      title={t('common.leave.title')}
      body={body ?? t('common.leave.body')}
      confirm={t('common.leave.discard')}
      dismiss={t('common.leave.stay')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
