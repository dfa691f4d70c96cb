import { KINDS, type NumberedKind } from '@/domain/records/kinds';
import type { Day } from '@/domain/day';
import { NO_DUE_DATE, type Line, type NumberedRecord } from '@/domain/records/record';
import { checkCode, verificationText } from '@/domain/records/seal';
import type { SignaturePaths, Signer } from '@/domain/records/signature';
import { formatChange, formatDateTime, formatDay, formatQuantity } from '@/i18n/format';
import { describeDay, enteredAnotherDay, KIND_LABELS, typedReturnDay } from '@/i18n/record-words';
import type { Translate } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';

import { inOwnOrder, type PrintContext } from '../print-context';

export interface Fact {
  label: string;
  value: string;
}

export interface SignatureSpace {
  label: string;
  name: string;
  path?: string;
}

export interface LineWords extends Pick<Line, 'sku' | 'name' | 'unit' | 'remark'> {
  amount: string;
  /** A count's other two figures: apart for a table, and as one phrase. Empty on any other record. */
  book: string;
  difference: string;
  againstBook: string;
}

/** What a record says, in one language. Sheets, slips and plain text arrange the same words. */
export interface RecordWords {
  title: string;
  number: string;
  when: string;
  business: { name: string; details: string[]; footerNote: string };
  party: (Fact & { details: string[] }) | null;
  vehicle: Fact | null;
  /** What a guard must not miss: that it is cancelled, that its goods have gone already, or that the goods must come back. */
  notices: { title: string; facts: Fact[] }[];
  facts: Fact[];
  lines: LineWords[];
  total: string;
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

function noticesOf(record: NumberedRecord, t: Translate): RecordWords['notices'] {
  const notices: RecordWords['notices'] = [];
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
    notices.push({ title: t('printing.paper.returnable'), facts });
  }
  return notices;
}

function factsOf(record: NumberedRecord, t: Translate): Fact[] {
  const { dueOn, dueNow } = record;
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
    [t('printing.paper.category'), record.category],
    [t('printing.paper.driver'), record.driverName],
    [t('printing.paper.destination'), record.destination],
    [t(labels.reference), record.reference],
    [t('printing.paper.replaces'), record.replaces?.number],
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

function lineWords({ sku, name, unit, remark, quantity, book }: Line, context: PrintContext): LineWords {
  const words = {
    sku,
    name,
    unit,
    remark,
    amount: formatQuantity(quantity),
    book: '',
    difference: '',
    againstBook: '',
  };
  if (book === null) return words;
  const figures = {
    book: formatQuantity(book),
    difference: inOwnOrder(formatChange(quantity - book), context),
  };
  return { ...words, ...figures, againstBook: context.t('printing.paper.againstBook', figures) };
}

export function recordWords(
  record: NumberedRecord,
  paths: SignaturePaths,
  context: PrintContext,
): RecordWords {
  const { t } = context;
  const { kind, number, seal, letterhead, partyName, vehicleNo } = record;
  const { name, address, contact, taxId, footerNote } = letterhead;
  const partyDetails = [record.partyCompany, record.partyPhone].filter(Boolean);
  return {
    title: t(`common.kind.${kind}`),
    number,
    when: describeDay(record),
    business: {
      name,
      details: [
        address,
        contact,
        taxId && t('printing.paper.taxId', { taxId: inOwnOrder(taxId, context) }),
      ].filter(Boolean),
      footerNote,
    },
    party: partyName
      ? { label: signerLabel(kind, 'receiver', t), value: partyName, details: partyDetails }
      : null,
    vehicle: vehicleNo ? { label: t('printing.paper.vehicle'), value: describeVehicle(vehicleNo, t) } : null,
    notices: noticesOf(record, t),
    facts: factsOf(record, t),
    lines: record.lines.map((line) => lineWords(line, context)),
    total: t('printing.paper.total', { count: record.lines.length }),
    check:
      seal && KINDS[kind].opensGate
        ? { label: t('printing.paper.checkCode'), value: checkCode(seal), qr: verificationText(number, seal) }
        : null,
    signatures: signaturesOf(record, paths, t),
  };
}
