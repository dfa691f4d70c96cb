import { useState, type ReactElement } from 'react';

import type { OpenCount } from '@/data/count-lines';
import { discardCount } from '@/data/counts';
import { useAppNavigation } from '@/features/routes';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { IconButton } from '@/ui/IconButton';
import { useAction } from '@/ui/useAction';

export function DiscardCountButton({ count }: { count: OpenCount }): ReactElement {
  const store = useStore();
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);
  const discard = useAction(async () => {
    const discarded = await store.write(discardCount, count.id);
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
