import { KINDS, type NumberedKind } from '@/domain/records/kinds';
import type { Day } from '@/domain/day';
import { passCode } from '@/domain/gate/pass-code';
import type { Background } from '@/domain/printing/background';
import type { Quantity } from '@/domain/quantity';
import { NO_DUE_DATE, type NumberedRecord } from '@/domain/records/record';
import { checkCode } from '@/domain/records/seal';
import type { SignaturePaths, Signer } from '@/domain/records/signature';
import { netWeight } from '@/domain/records/weights';
import { formatDateTime, formatDay } from '@/i18n/format';
import { inTurn } from '@/i18n/order';
import { describeDay, enteredAnotherDay, KIND_LABELS, typedReturnDay } from '@/i18n/record-words';
import type { Translate } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';

import type { PrintContext } from '../print-context';
import { isIndianChallan, taxIdWords, totalValues } from './challan-words';
import { lineWords, totalWords, type LineWords, type Total } from './line-words';

export interface Fact {
  label: string;
  value: string;
}

export interface SignatureSpace {
  label: string;
  name: string;
  path?: string;
}

export interface Party extends Fact {
  details: string[];
}

export interface Notice {
  title: string;
  facts: Fact[];
  isLoan?: boolean;
}

/** What a record says, in one language. Sheets, slips and plain text arrange the same words. */
export interface RecordWords {
  title: string;
  number: string;
  when: string;
  /** That a challan is the gate pass too, and that the goods are not to come back. */
  terms: string;
  business: { name: string; details: string[]; footerNote: string };
  /** The other side, or the two stores of a transfer. */
  parties: Party[];
  vehicle: Fact | null;
  /** What a guard must not miss: that it is cancelled, that its goods have gone already, or that the goods must come back. */
  notices: Notice[];
  facts: Fact[];
  weights: Fact[];
  lines: LineWords[];
  totals: Total[];
  /** A challan's sums of money. */
  values: Fact[];
  check: (Fact & { qr: string }) | null;
  signatures: SignatureSpace[];
}

export function signerLabel(kind: NumberedKind, signer: Signer, t: Translate): string {
  const { issuer, party } = KIND_LABELS[kind];
  return t(({ issuer, driver: 'printing.paper.driver', receiver: party } as const)[signer]);
}

function filled(facts: readonly (readonly [label: string, value: string | null | undefined])[]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function dueDay(dueOn: Day, t: Translate): string {
  return dueOn === NO_DUE_DATE ? t('returns.noDueDate') : formatDay(dueOn);
}

function noticesOf(record: NumberedRecord, t: Translate): Notice[] {
  const notices: Notice[] = [];
  const { undoing, dueNow } = record;
  if (undoing) {
    const facts = filled([
      [t('printing.paper.cancelledOn'), describeDay(undoing)],
      [t('common.reason'), undoing.reason],
    ]);
    notices.push({ title: t('printing.paper.cancelled'), facts });
  }
  if (record.late && KINDS[record.kind].opensGate) {
    const facts = filled([[t('printing.paper.leftOn'), formatDay(record.day)]]);
    notices.push({ title: t('printing.paper.notForGate'), facts });
  }
  if (dueNow !== null) {
    const facts = filled([
      [t('printing.paper.dueOn'), dueDay(dueNow, t)],
      [t('printing.paper.purpose'), record.purpose],
    ]);
    notices.push({ title: t('printing.paper.returnable'), facts, isLoan: true });
  }
  return notices;
}

function factsOf(record: NumberedRecord, { onlyStillOut }: Background, t: Translate): Fact[] {
  const { dueOn, dueNow, replaces } = record;
  const labels = KIND_LABELS[record.kind];
  return filled([
    [
      t('printing.paper.enteredOn'),
      enteredAnotherDay(record) ? formatDateTime(record.enteredAt, record.utcOffset) : null,
    ],
    [t('printing.paper.paperNumber'), record.paperNumber],
    [t('printing.paper.firstDue'), dueOn === null || dueOn === dueNow ? null : dueDay(dueOn, t)],
    [t('printing.paper.against'), record.parent?.number],
    [t('returns.date'), typedReturnDay(record)],
    [t('printing.paper.store'), record.toStoreId === null ? record.storeName : null],
    [t('printing.paper.category'), record.category],
    [t('printing.paper.driver'), record.driverName],
    [t('printing.paper.destination'), record.destination],
    [t('printing.challan.place'), record.placeOfSupply],
    [t('printing.paper.purpose'), dueNow === null ? record.purpose : null],
    [t(labels.reference), record.reference],
    [
      t('printing.paper.replaces'),
      replaces && onlyStillOut
        ? t('printing.paper.onlyStillOut', { number: replaces.number })
        : replaces?.number,
    ],
    [t('printing.paper.replacedBy'), record.replacedBy?.number],
    [t(labels.remarks), record.remarks],
  ]);
}

function signaturesOf(record: NumberedRecord, paths: SignaturePaths, t: Translate): SignatureSpace[] {
  const { kind, letterhead } = record;
  const names = { issuer: record.issuedBy, driver: record.driverName, receiver: record.partyName };
  const crossesGate = KINDS[kind].signers.includes('receiver');
  return [
    ...KINDS[kind].signers.map((signer) => ({
      label: signerLabel(kind, signer, t),
      name: names[signer],
      path: paths[signer],
    })),
    ...(letterhead.approverBox || !crossesGate ? [{ label: t('printing.paper.approvedBy'), name: '' }] : []),
    ...(letterhead.securityBox && crossesGate ? [{ label: t('printing.paper.security'), name: '' }] : []),
  ];
}

function weightsOf(record: NumberedRecord, t: Translate): Fact[] {
  const inKg = (weight: Quantity | null): string | null =>
    weight === null ? null : t('printing.paper.kg', { weight });
  return filled([
    [t('printing.paper.gross'), inKg(record.grossWeight)],
    [t('printing.paper.tare'), inKg(record.tareWeight)],
    [t('printing.paper.net'), inKg(netWeight(record))],
  ]);
}

function partiesOf(record: NumberedRecord, context: PrintContext): Party[] {
  const { t } = context;
  if (record.toStoreId !== null) {
    return [
      { label: t('printing.paper.fromStore'), value: record.storeName, details: [] },
      { label: t('printing.paper.toStore'), value: record.toStoreName, details: [] },
    ];
  }
  const { partyName, partyCompany, partyAddress, partyPhone, partyTaxId } = record;
  const label = isIndianChallan(record)
    ? t('printing.challan.consignee')
    : signerLabel(record.kind, 'receiver', t);
  const details = [partyCompany, partyAddress, partyPhone, taxIdWords(partyTaxId, record, context)];
  return partyName ? [{ label, value: partyName, details: details.filter(Boolean) }] : [];
}

export function recordWords(
  record: NumberedRecord,
  paths: SignaturePaths,
  background: Background,
  context: PrintContext,
): RecordWords {
  const { t } = context;
  const { kind, number, seal, letterhead, vehicleNo, taxLayout } = record;
  const { name, address, contact, taxId, footerNote } = letterhead;
  const kindName = t(`common.kind.${kind}`);
  const isForGood = background.lends && KINDS[kind].opensGate && record.dueOn === null;
  // A guard's phone knows of no cancellation, and would call a signed reprint Genuine.
  const qr = passCode(record.undoing ? { number, seal } : record);
  return {
    title: taxLayout ? t('printing.challan.title') : kindName,
    number,
    when: describeDay(record),
    terms: inTurn([taxLayout ? kindName : '', isForGood ? t('printing.paper.nonReturnable') : '']),
    business: {
      name,
      details: [address, contact, taxIdWords(taxId, record, context)].filter(Boolean),
      footerNote,
    },
    parties: partiesOf(record, context),
    vehicle: vehicleNo ? { label: t('printing.paper.vehicle'), value: describeVehicle(vehicleNo, t) } : null,
    notices: noticesOf(record, t),
    facts: factsOf(record, background, t),
    weights: weightsOf(record, t),
    lines: lineWords(record, background, context),
    totals: totalWords(record.lines, t),
    values: totalValues(record, t),
    check:
      seal && KINDS[kind].opensGate
        ? { label: t('printing.paper.checkCode'), value: checkCode(seal), qr }
        : null,
    signatures: signaturesOf(record, paths, t),
  };
}
