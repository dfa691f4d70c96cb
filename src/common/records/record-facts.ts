import type { Quantity } from '@/domain/quantity';
import { KINDS, kindHas } from '@/domain/records/kinds';
import type { BookRecord } from '@/domain/records/record';
import { netWeight } from '@/domain/records/weights';
import { KIND_LABELS, typedReturnDay } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { checkCode } from '@/domain/records/seal';

export function kindName({ kind, dueNow }: Pick<BookRecord, 'kind' | 'dueNow'>): string {
  return KINDS[kind].crossing && dueNow !== null ? t('history.returnablePass') : t(`common.kind.${kind}`);
}

const inKg = (quantity: Quantity | null): string | null =>
  quantity === null ? null : t('common.amount', { quantity, unit: 'kg' });

/** The header's facts besides the party and the vehicle, under the labels that suit its kind. */
export function recordFacts(head: Omit<BookRecord, 'lines'>): [label: string, value: string | null][] {
  const { kind, seal, remarks } = head;
  if (!kindHas(kind, 'numbered')) return [[t('common.reason'), remarks]];
  const labels = KIND_LABELS[kind];
  return [
    [t(head.toStoreName ? 'lines.fromStore' : 'lines.store'), head.storeName],
    [t('lines.toStore'), head.toStoreName],
    [t('passes.header.vehicle'), head.partyName === '' ? describeVehicle(head.vehicleNo) : null],
    [
      t('printing.paper.category'),
      KINDS[kind].figures ? head.category || t('inventory.allCategories') : null,
    ],
    [t('printing.paper.purpose'), head.purpose],
    [t('printing.paper.driver'), head.driverName],
    [t('printing.paper.destination'), head.destination],
    [t('passes.header.phone'), head.partyPhone],
    [t('passes.load.address'), head.partyAddress],
    [t('passes.load.taxId'), head.partyTaxId],
    [t('passes.load.placeOfSupply'), head.placeOfSupply],
    [t('passes.load.gross'), inKg(head.grossWeight)],
    [t('passes.load.tare'), inKg(head.tareWeight)],
    [t('passes.load.net'), inKg(netWeight(head))],
    [t(labels.reference), head.reference],
    [t('printing.paper.paperNumber'), head.paperNumber],
    [t('returns.date'), typedReturnDay(head)],
    [t(labels.issuer), head.issuedBy],
    [t(labels.remarks), remarks],
    [t('printing.paper.checkCode'), KINDS[kind].opensGate && seal ? checkCode(seal) : null],
  ];
}
