import type { ReactElement } from 'react';

import type { ScreenProps } from '@/features/routes';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { usePanes } from '@/ui/breakpoints';
import { Screen } from '@/ui/Screen';

import { kindName } from './document-facts';
import { useDocumentParts } from './useDocumentParts';

/** Pass detail, and the same for every other kind of record. */
export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { twoPane } = usePanes();
  const { head, menu, body } = useDocumentParts(route.params.id, twoPane);
  return (
    <Screen
      title={head?.number ?? t('common.tabs.history')}
      subtitle={
        head
          ? inOneLine(kindName(head), head.status === 'cancelled' && t('common.status.cancelled'))
          : undefined
      }
      actions={menu}
      body={twoPane ? 'fill' : 'column'}
    >
      {body}
    </Screen>
  );
}
