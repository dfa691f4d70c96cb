import type { ReactElement } from 'react';

import { kindName } from '@/common/records/record-facts';
import { inOneLine } from '@/i18n/bidi';
import { recordName, undoneLabel } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/routes';
import { usePanes } from '@/ui/layout/breakpoints';
import { Screen } from '@/ui/layout/Screen';

import { useRecordParts } from './useRecordParts';

/** Pass detail, and the same for every other kind of record. */
export function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { twoPane } = usePanes();
  const { head, menu, body } = useRecordParts(route.params.id, twoPane);
  return (
    <Screen
      title={head ? recordName(head) : t('common.tabs.history')}
      subtitle={
        head
          ? inOneLine(head.number && kindName(head), head.status === 'cancelled' && undoneLabel(head.kind))
          : undefined
      }
      actions={menu}
      body={twoPane ? 'fill' : 'column'}
    >
      {body}
    </Screen>
  );
}
