import type { ReactElement } from 'react';

import { discardDraft } from '@/data/records/drafts';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

interface Props {
  token: string;
  onDiscarded(): void;
  onClose(): void;
}

export function DiscardDraftDialog({ token, onDiscarded, onClose }: Props): ReactElement {
  const books = useBooks();
  const discard = useAction(async () => {
    const result = await books.write(discardDraft, token, { token });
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
