import { useState, type ReactElement } from 'react';

import { findExit, listGateEntries, type GateEntry } from '@/data/gate/gate-log';
import { troubleAtGate } from '@/data/gate/paired';
import { GATE_KINDS } from '@/domain/gate/gate-entry';
import { KINDS } from '@/domain/records/kinds';
import type { BookRecord } from '@/domain/records/record';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Banner } from '@/ui/layout/Banner';

interface Props {
  record: Pick<BookRecord, 'id' | 'kind' | 'status' | 'replacedBy'>;
}

export const ACTION_ICONS = { left: 'truck-check', stopped: 'hand-back-left' } as const;

export function describeExit({
  number,
  at,
  utcOffset,
}: Pick<GateEntry, 'number' | 'at'> & { utcOffset?: number }): string {
  return t('gate.leftOn', { number, when: formatDateTime(at, utcOffset) });
}

function GuardWarning({ passId }: { passId: number }): ReactElement | null {
  const [now] = useState(Date.now);
  const { data: trouble, stale } = useRead(troubleAtGate, { passId, now });
  return trouble && !stale ? <Banner tone="red" text={t(`gate.trouble.${trouble}`)} /> : null;
}

/** What the gate has seen of a pass, and of those that it replaces. It is nothing where no gate log is kept. */
export function GateEntries({ record: { id, kind, status, replacedBy } }: Props): ReactElement {
  const { data = [], stale } = useRead(listGateEntries, id, { enabled: KINDS[kind].opensGate });
  const entries = stale ? [] : data;
  const hasLeft = entries.some(({ action, passId }) => action === 'left' && passId === id);
  return (
    <>
      {hasLeft && status === 'cancelled' && (
        <Banner
          tone="red"
          text={
            replacedBy
              ? t('gate.replacedButLeftHelp', { number: replacedBy.number })
              : t('gate.cancelledButLeftHelp')
          }
        />
      )}
      {KINDS[kind].opensGate && status === 'issued' && !hasLeft && <GuardWarning passId={id} />}
      {entries.map((entry) => (
        <Banner
          key={entry.id}
          tone={entry.action === 'left' ? 'info' : 'plain'}
          icon={ACTION_ICONS[entry.action]}
          text={inOneLine(
            entry.passId !== id && entry.number,
            t(`common.kind.${GATE_KINDS[entry.action]}`),
            formatDateTime(entry.at, entry.utcOffset),
            entry.byGuard && t('gate.guard.title'),
            entry.note,
          )}
        />
      ))}
    </>
  );
}

/** Stands in a dialog that cancels the record. */
export function LeftWarning({ record: { id, kind } }: Props): ReactElement | null {
  const exit = useRead(findExit, id, { enabled: KINDS[kind].opensGate }).data;
  return exit ? (
    <Banner tone="red" icon="truck-alert" text={`${describeExit(exit)} ${t('gate.cancelWarning')}`} />
  ) : null;
}
