import type { ReactElement } from 'react';

import type { HistoryRow } from '@/data/records/history';
import type { Day } from '@/domain/day';
import { t } from '@/i18n/t';
import { Tag } from '@/ui/controls/Tag';

import { OpenTag } from './OpenTag';

interface Props {
  record: Pick<HistoryRow, 'kind' | 'status' | 'dueOn' | 'open'>;
  today: Day;
}

export function StatusTag({ record: { kind, status, dueOn, open }, today }: Props): ReactElement {
  if (status === 'cancelled') return <Tag icon="cancel" label={t('common.status.cancelled')} />;
  if (dueOn === null)
    return <Tag label={kind === 'pass' ? t('common.status.issued') : t(`history.recorded.${kind}`)} />;
  return open ? <OpenTag dueOn={dueOn} today={today} /> : <Tag icon="check" label={t('history.settled')} />;
}
