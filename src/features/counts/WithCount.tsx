import type { ReactElement } from 'react';

import { getCountProgress, type CountProgress } from '@/data/counts/count-lines';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';

/** Shows a screen of an open count, or else that it is loading or closed. */
export function WithCount(props: { id: number; children(count: CountProgress): ReactElement }): ReactElement {
  const read = useRead(getCountProgress, props.id);
  if (read.data && !read.failed) return props.children(read.data);
  return (
    <Screen title={t('common.kind.count')}>
      <Loaded read={read}>
        {() => <EmptyState icon="clipboard-check-outline" title={t('counts.closed')} />}
      </Loaded>
    </Screen>
  );
}
