import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { listDrafts } from '@/data/records/drafts';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';

import { DiscardDraftDialog } from './DiscardDraftDialog';
import { DraftRow } from './DraftRow';

export function DraftsScreen(): ReactElement {
  const [discarding, setDiscarding] = useState<string | null>(null);
  const close = (): void => setDiscarding(null);
  return (
    <Screen title={t('passes.drafts.title')} body="column">
      <Loaded read={useRead(listDrafts)}>
        {(drafts) =>
          drafts.length === 0 ? (
            <EmptyState
              icon="file-check-outline"
              title={t('passes.drafts.none')}
              body={t('passes.drafts.noneHelp')}
            />
          ) : (
            <FlashList
              data={drafts}
              keyExtractor={(draft) => draft.token}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => <DraftRow draft={item} onDiscard={() => setDiscarding(item.token)} />}
            />
          )
        }
      </Loaded>
      {discarding && <DiscardDraftDialog token={discarding} onDiscarded={close} onClose={close} />}
    </Screen>
  );
}
