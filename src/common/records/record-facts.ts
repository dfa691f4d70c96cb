import type { BookRecord } from '@/domain/records/record';
import { checkCode } from '@/domain/records/seal';
import { formatDay } from '@/i18n/format';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';

const PARTY = { pass: 'receiver', inward: 'supplier', return: 'returnedBy', writeOff: 'receiver' } as const;

export function kindName({ kind, dueOn }: Pick<BookRecord, 'kind' | 'dueOn'>): string {
  return dueOn === null ? t(`common.kind.${kind}`) : t('history.returnablePass');
}

/** A record's header under the labels that suit its kind. */
export function recordFacts(head: Omit<BookRecord, 'lines'>): [label: string, value: string | null][] {
  const { kind, dueOn, datedOn, seal, remarks } = head;
  if (kind === 'count') {
    return [
      [t('inventory.field.category'), head.purpose || t('inventory.allCategories')],
      [t('history.facts.note'), remarks],
    ];
  }
  const inward = kind === 'inward';
  const remarksLabel = kind === 'return' ? t('history.facts.note') : t('history.facts.remarks');
  return [
    [t(`history.facts.${PARTY[kind]}`), head.partyName],
    [t('history.facts.vehicle'), describeVehicle(head.vehicleNo)],
    [t('history.facts.due'), dueOn && formatDay(dueOn)],
    [t('history.facts.purpose'), head.purpose],
    [t('history.facts.company'), head.partyCompany],
    [t('history.facts.phone'), head.partyPhone],
    [t('history.facts.driver'), head.driverName],
    [t('history.facts.destination'), head.destination],
    [t(inward ? 'history.facts.supplierDocument' : 'history.facts.reference'), head.reference],
    [t(inward ? 'history.facts.receivedBy' : 'history.facts.issuedBy'), head.issuedBy],
    [t('history.facts.returnedOn'), datedOn && formatDay(datedOn)],
    [kind === 'writeOff' ? t('common.reason') : remarksLabel, remarks],
    [t('history.facts.checkCode'), seal && checkCode(seal)],
  ];
}
