import type { ReactElement } from 'react';

import type { HistoryRow } from '@/data/records/history';
import type { Day } from '@/domain/day';
import { kindHas } from '@/domain/records/kinds';
import { undoneLabel } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { Tag } from '@/ui/controls/Tag';

import { OpenTag } from './OpenTag';

interface Props {
  record: Pick<HistoryRow, 'kind' | 'status' | 'dueNow' | 'open'>;
  today: Day;
}

export function StatusTag({ record: { kind, status, dueNow, open }, today }: Props): ReactElement | null {
  if (status === 'cancelled') return <Tag icon="cancel" label={undoneLabel(kind)} />;
  if (!kindHas(kind, 'numbered')) return null;
  if (dueNow === null) return <Tag label={t(`history.recorded.${kind}`)} />;
  return open ? <OpenTag dueOn={dueNow} today={today} /> : <Tag icon="check" label={t('history.settled')} />;
}
