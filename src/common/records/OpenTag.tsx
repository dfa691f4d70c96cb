import type { ReactElement } from 'react';

import type { Day } from '@/domain/day';
import { isOverdue } from '@/domain/records/returns';
import { t } from '@/i18n/t';
import { Tag } from '@/ui/controls/Tag';

/** The state of a returnable pass with something still out. */
export function OpenTag({ dueOn, today }: { dueOn: Day; today: Day }): ReactElement {
  return isOverdue(dueOn, today) ? (
    <Tag tone="amber" icon="clock-alert-outline" label={t('history.overdue')} />
  ) : (
    <Tag tone="info" icon="swap-horizontal" label={t('history.open')} />
  );
}
