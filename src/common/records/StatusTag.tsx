import type { ReactElement } from 'react';

import type { HistoryRow } from '@/data/records/history';
import type { Day } from '@/domain/day';
import { kindHas } from '@/domain/records/kinds';
import { undoneLabel } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { Tag } from '@/ui/controls/Tag';

import { OpenTag } from './OpenTag';

interface Props {
  record: Pick<HistoryRow, 'kind' | 'status' | 'dueNow' | 'open'> & { leftAt?: number | null };
  today: Day;
}

export function StatusTag({
  record: { kind, status, dueNow, open, leftAt },
  today,
}: Props): ReactElement | null {
  const hasLeft = typeof leftAt === 'number';
  if (status === 'cancelled' && hasLeft)
    return <Tag tone="red" icon="truck-alert" label={t('gate.cancelledButLeft')} />;
  if (status === 'cancelled') return <Tag icon="cancel" label={undoneLabel(kind)} />;
  if (!kindHas(kind, 'numbered')) return null;
  const left = hasLeft && <Tag tone="info" icon="truck-check" label={t('gate.left')} />;
  if (dueNow === null) return left || <Tag label={t(`history.recorded.${kind}`)} />;
  return (
    <>
      {left}
      {open ? <OpenTag dueOn={dueNow} today={today} /> : <Tag icon="check" label={t('history.settled')} />}
    </>
  );
}
