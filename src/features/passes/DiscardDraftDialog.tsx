import type { ReactElement } from 'react';

import { discardDraft } from '@/data/drafts';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { useAction } from '@/ui/useAction';

interface Props {
  token: string;
  onDiscarded(): void;
  onClose(): void;
}

export function DiscardDraftDialog({ token, onDiscarded, onClose }: Props): ReactElement {
  const store = useStore();
  const discard = useAction(async () => {
    const result = await store.write(discardDraft, token, { token });
    if (result.ok) onDiscarded();
    return result;
  });
  return (
    <ConfirmDialog
      danger
      title={t('passes.drafts.discardTitle')}
      body={t('passes.drafts.discardBody')}
      confirm={t('common.leave.discard')}
      busy={discard.busy}
      onConfirm={() => void discard.run()}
      onClose={onClose}
    />
  );
}
