import { millisecondsInMinute } from 'date-fns/constants';

import type { Day } from '@/domain/day';
import type { Movement } from '@/domain/items/stock';
import { KINDS, type NumberedKind, type RecordKind } from '@/domain/records/kinds';
import { NO_DUE_DATE, type BookRecord, type RecordTime } from '@/domain/records/record';

import { formatDateTime, formatDay } from './format';
import { t } from './t';

const USUAL_LABELS = {
  party: 'printing.paper.receiver',
  issuer: 'printing.paper.issuedBy',
  reference: 'printing.paper.reference',
  remarks: 'printing.paper.remarks',
} as const;

/** What the fields of a header are called on each kind of record, on screen and on paper. */
export const KIND_LABELS = {
  pass: USUAL_LABELS,
  transfer: USUAL_LABELS,
  inward: {
    ...USUAL_LABELS,
    party: 'printing.paper.supplier',
    issuer: 'printing.paper.receivedBy',
    reference: 'printing.paper.supplierDocument',
  },
  return: {
    ...USUAL_LABELS,
    party: 'printing.paper.returnedBy',
    issuer: 'printing.paper.receivedBy',
    remarks: 'returns.note',
  },
  writeOff: {
    ...USUAL_LABELS,
    party: 'printing.paper.heldBy',
    issuer: 'printing.paper.recordedBy',
    remarks: 'common.reason',
  },
  count: { ...USUAL_LABELS, issuer: 'printing.paper.countedBy', remarks: 'returns.note' },
} as const satisfies Record<NumberedKind, Record<keyof typeof USUAL_LABELS, string>>;

/** A record goes by its number, or by its kind if it has none. */
export function recordName({ kind, number }: { kind: RecordKind; number: string }): string {
  return number || t(`common.kind.${kind}`);
}

/** "Cancelled" or "Undone", after the button that did it. */
export function undoneLabel(kind: RecordKind): string {
  return t(KINDS[kind].undo === 'cancel' ? 'common.status.cancelled' : 'history.undo.status');
}

export function enteredAnotherDay({ day, enteredAt, utcOffset }: RecordTime): boolean {
  return day !== new Date(enteredAt + utcOffset * millisecondsInMinute).toISOString().slice(0, day.length);
}

/** The day on which a record counts, with the time of entry if that was on the same day. */
export function describeDay(time: RecordTime): string {
  return enteredAnotherDay(time) ? formatDay(time.day) : formatDateTime(time.enteredAt, time.utcOffset);
}

export function describeEntry({ enteredAt, utcOffset }: Omit<RecordTime, 'day'>): string {
  return t('history.entered', { when: formatDateTime(enteredAt, utcOffset) });
}

/** The day, followed by the time of entry where the two differ. */
export function bothDates(time: RecordTime): [string, string | false] {
  return [describeDay(time), enteredAnotherDay(time) && describeEntry(time)];
}

/** A return from before version 2 counts on the day of its entry, and still shows the date that was typed on it. */
export function typedReturnDay(record: Omit<BookRecord, 'lines'>): string | null {
  const { kind, late, firstDay } = record;
  return KINDS[kind].settles && !late && enteredAnotherDay({ ...record, day: firstDay })
    ? formatDay(firstDay)
    : null;
}

export function describeDue(dueOn: Day): string {
  return dueOn === NO_DUE_DATE ? t('returns.noDueDate') : t('history.dueBack', { dueOn });
}

export function describeMovement({
  type,
  effect,
  redated,
}: Pick<Movement, 'type' | 'effect' | 'redated'>): string {
  if (effect === 'takeUp') return t('history.movement.takeUp');
  let event: string = t(`common.movement.${type}`);
  if (effect === 'undo') {
    event =
      type === 'issue' || type === 'inward'
        ? t(`history.movement.cancelled.${type}`)
        : t('history.movement.undone', { event });
  }
  return redated ? t(`history.movement.${redated}`, { event }) : event;
}
