import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';

import { Dialog } from './Dialog';
import { Button } from '../controls/Button';

interface Props {
  title: string;
  body: string;
  confirm: string;
  dismiss?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  body,
  confirm,
  dismiss,
  danger,
  busy,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Dialog
      textOnly
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button grow label={dismiss ?? t('common.cancel')} onPress={onClose} />
          <Button grow kind={danger ? 'danger' : 'main'} label={confirm} busy={busy} onPress={onConfirm} />
        </>
      }
    >
      <Text variant="bodyLarge">{body}</Text>
    </Dialog>
  );
}
