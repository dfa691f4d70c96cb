import type { RecordKind, Line, BookRecord } from '@/domain/records/record';
import { checkCode, verificationText } from '@/domain/records/seal';
import { SIGNERS, type SignaturePaths, type Signer } from '@/domain/records/signature';
import { formatChange, formatDateTime, formatDay, formatQuantity } from '@/i18n/format';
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
  /** What a guard must not miss: that it is cancelled, or that the goods must come back. */
  notices: { title: string; facts: Fact[] }[];
  facts: Fact[];
  lines: LineWords[];
  total: string;
  check: (Fact & { qr: string }) | null;
  signatures: SignatureSpace[];
}

const PARTY_LABELS = {
  pass: 'receiver',
  inward: 'supplier',
  return: 'returnedBy',
  writeOff: 'heldBy',
  count: 'heldBy',
} as const;
const ISSUER_LABELS = {
  pass: 'issuedBy',
  inward: 'receivedBy',
  return: 'receivedBy',
  writeOff: 'recordedBy',
  count: 'countedBy',
} as const;

export function signerLabel(kind: RecordKind, signer: Signer, t: Translate): string {
  const labels = { issuer: ISSUER_LABELS[kind], driver: 'driver', receiver: PARTY_LABELS[kind] } as const;
  return t(`printing.paper.${labels[signer]}`);
}

function filled(facts: readonly (readonly [label: string, value: string | null | undefined])[]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function noticesOf(record: BookRecord, t: Translate): RecordWords['notices'] {
  const notices: RecordWords['notices'] = [];
  if (record.cancelledAt !== null) {
    const facts = filled([
      [t('printing.paper.cancelledOn'), formatDateTime(record.cancelledAt, record.utcOffset)],
      [t('common.reason'), record.cancelReason],
    ]);
    notices.push({ title: t('printing.paper.cancelled'), facts });
  }
  if (record.dueOn !== null) {
    const facts = filled([
      [t('printing.paper.dueOn'), record.dueOn && formatDay(record.dueOn)],
      [t('printing.paper.purpose'), record.purpose],
    ]);
    notices.push({ title: t('printing.paper.returnable'), facts });
  }
  return notices;
}

function factsOf(record: BookRecord, t: Translate): Fact[] {
  return filled([
    [t('printing.paper.against'), record.parent?.number],
    [
      t('printing.paper.returnedOn'),
      record.kind === 'return' && record.datedOn ? formatDay(record.datedOn) : null,
    ],
    [t('printing.paper.category'), record.kind === 'count' ? record.purpose : null],
    [t('printing.paper.driver'), record.driverName],
    [t('printing.paper.destination'), record.destination],
    [
      t(record.kind === 'inward' ? 'printing.paper.supplierDocument' : 'printing.paper.reference'),
      record.reference,
    ],
    [t('printing.paper.replaces'), record.replaces?.number],
    [t('printing.paper.replacedBy'), record.replacedBy?.number],
    [t(record.kind === 'writeOff' ? 'common.reason' : 'printing.paper.remarks'), record.remarks],
  ]);
}

function signaturesOf(record: BookRecord, paths: SignaturePaths, t: Translate): SignatureSpace[] {
  const { kind, letterhead } = record;
  const names = { issuer: record.issuedBy, driver: record.driverName, receiver: record.partyName };
  const crossesGate = SIGNERS[kind].includes('receiver');
  return [
    ...SIGNERS[kind].map((signer) => ({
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

export function recordWords(record: BookRecord, paths: SignaturePaths, context: PrintContext): RecordWords {
  const { t } = context;
  const { kind, number, seal, letterhead, partyName, vehicleNo } = record;
  const { name, address, contact, taxId, footerNote } = letterhead;
  const partyDetails = [record.partyCompany, record.partyPhone].filter(Boolean);
  return {
    title: t(`common.kind.${kind}`),
    number,
    when: formatDateTime(record.issuedAt, record.utcOffset),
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
    check: seal
      ? { label: t('printing.paper.checkCode'), value: checkCode(seal), qr: verificationText(number, seal) }
      : null,
    signatures: signaturesOf(record, paths, t),
  };
}
