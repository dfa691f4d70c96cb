import type { ReactElement } from 'react';

import { getDocumentHead, type DocumentHead } from '@/data/documents';
import { t } from '@/i18n/t';
import { ActionMenu } from '@/ui/ActionMenu';
import { useRead } from '@/ui/books/reads';
import { EmptyState, Loaded } from '@/ui/states';

import { DocumentBody } from './DocumentBody';
import { useDocumentActions } from './useDocumentActions';

interface DocumentParts {
  head: DocumentHead | null | undefined;
  menu: ReactElement | null;
  body: ReactElement;
}

/** What a record's own screen and its pane in History both show. */
export function useDocumentParts(id: number, previewBeside = false): DocumentParts {
  const read = useRead(getDocumentHead, id);
  const { choices, dialog } = useDocumentActions(read.data);
  return {
    head: read.data,
    menu: choices.length > 0 ? <ActionMenu label={t('common.more')} choices={choices} /> : null,
    body: (
      <>
        <Loaded read={read}>
          {(head) =>
            head ? (
              <DocumentBody key={head.id} head={head} choices={choices} previewBeside={previewBeside} />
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
