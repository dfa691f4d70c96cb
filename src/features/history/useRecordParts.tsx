import type { ReactElement } from 'react';

import { getRecordHead, type RecordHead } from '@/data/records/records';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { ActionMenu } from '@/ui/overlays/ActionMenu';

import { RecordBody } from './RecordBody';
import { useRecordActions } from './useRecordActions';

interface RecordParts {
  head: RecordHead | null | undefined;
  menu: ReactElement | null;
  body: ReactElement;
}

/** What a record's own screen and its pane in History both show. */
export function useRecordParts(id: number, previewBeside = false): RecordParts {
  const read = useRead(getRecordHead, id);
  const { choices, dialog } = useRecordActions(read.data);
  return {
    head: read.data,
    menu: choices.length > 0 ? <ActionMenu label={t('common.more')} choices={choices} /> : null,
    body: (
      <>
        <Loaded read={read}>
          {(head) =>
            head ? (
              <RecordBody key={head.id} head={head} choices={choices} previewBeside={previewBeside} />
            ) : (
              <EmptyState icon="file-question-outline" title={t('history.missing')} />
            )
          }
        </Loaded>
        {dialog}
      </>
    ),
  };
}
