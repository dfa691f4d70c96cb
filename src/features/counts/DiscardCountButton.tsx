import { useState, type ReactElement } from 'react';

import type { OpenCount } from '@/data/counts/count-lines';
import { discardCount } from '@/data/counts/counts';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { IconButton } from '@/ui/controls/IconButton';
import { useAction } from '@/ui/hooks/useAction';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

export function DiscardCountButton({ count }: { count: OpenCount }): ReactElement {
  const books = useBooks();
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);
  const discard = useAction(async () => {
    const discarded = await books.write(discardCount, count.id);
    setAsking(false);
    if (discarded.ok) navigation.goBack();
    return discarded;
  });
  return (
    <>
      <IconButton icon="delete-outline" label={t('counts.discard')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={t('counts.discardTitle')}
          body={t('counts.discardHelp')}
          confirm={t('counts.discard')}
          busy={discard.busy}
          onConfirm={() => void discard.run()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
