import { inOneCell } from '@/common/tables/table-spec';
import { passRegister, type RegisterGap, type RegisterPass, type RegisterRow } from '@/data/reports/register';
import { checkCode } from '@/domain/records/seal';
import { entryMoment } from '@/common/tables/list-tables';
import { formatDateTime } from '@/i18n/format';
import { bothDates, describeDay } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import type { Cell } from '@/spreadsheets/table';

import { column, nameColumn } from './parts';
import type { Report, RowView } from './report';

function gapNumbers({ first, last, count }: RegisterGap): string {
  return count === 1 ? first : t('reports.register.range', { first, last });
}

function gapNote({ reason, count, recordedAt }: RegisterGap): string {
  return t(`reports.register.gap.${reason}`, { count, at: recordedAt ?? 0 });
}

function gapStatus({ reason }: RegisterGap): string {
  return t(reason === 'missing' ? 'reports.register.missing' : 'reports.register.skipped');
}

function passNotes(pass: RegisterPass): (string | false)[] {
  const { undoing, late, paperNumber, outsidePeriod, leftAt, utcOffset } = pass;
  return [
    leftAt !== null && t('gate.leftAt', { when: formatDateTime(leftAt, utcOffset) }),
    late && t('reports.register.late'),
    paperNumber && t('reports.register.paper', { paperNumber }),
    undoing !== null &&
      t('reports.register.cancelled', { when: describeDay(undoing), reason: undoing.reason }),
    outsidePeriod && t('reports.register.outsidePeriod'),
  ];
}

function passTag({ undoing, leftAt }: RegisterPass): RowView['tag'] {
  if (undoing === null) return undefined;
  return leftAt === null
    ? { label: t('common.status.cancelled'), tone: 'plain', icon: 'cancel' }
    : { label: t('gate.cancelledButLeft'), tone: 'red', icon: 'truck-alert' };
}

function passView(pass: RegisterPass): RowView {
  return {
    title: pass.number,
    details: [
      [pass.partyName, pass.partyCompany],
      [
        ...bothDates(pass),
        pass.storeName,
        describeVehicle(pass.vehicleNo),
        t('common.lines', { count: pass.lineCount }),
      ],
      passNotes(pass),
    ],
    tag: passTag(pass),
    link: { recordId: pass.id },
  };
}

function gapView(gap: RegisterGap): RowView {
  const missing = gap.reason === 'missing';
  return {
    title: gapNumbers(gap),
    details: [[gapNote(gap)]],
    tag: {
      label: gapStatus(gap),
      tone: missing ? 'red' : 'plain',
      icon: missing ? 'alert-circle' : 'skip-next',
    },
  };
}

function passCells(pass: RegisterPass): Cell[] {
  return [
    pass.number,
    t(pass.undoing === null ? 'common.status.issued' : 'common.status.cancelled'),
    pass.day,
    pass.partyName,
    pass.partyCompany,
    describeVehicle(pass.vehicleNo),
    pass.storeName,
    pass.reference,
    pass.lineCount,
    pass.seal && checkCode(pass.seal),
    inOneCell(...passNotes(pass)),
    entryMoment(pass),
  ];
}

const PASS_ONLY_CELLS = 8;

export const register: Report<RegisterRow> = {
  icon: 'format-list-numbered',
  usualPeriod: 'thisMonth',
  restatedBy: { kind: 'pass' },
  source: passRegister,
  view: (row) => (row.entry === 'pass' ? passView(row) : gapView(row)),
  columns: () => [
    column('number', 'text', 14),
    column('status', 'text', 11),
    column('date', 'day'),
    column('receiver', 'text', 24),
    column('company'),
    column('vehicle', 'text', 14),
    column('store'),
    column('reference', 'text', 14),
    column('lines', 'number', 7),
    column('checkCode', 'text', 17),
    nameColumn('note'),
    column('entered', 'date'),
  ],
  cells: (row) =>
    row.entry === 'pass'
      ? passCells(row)
      : [
          inOneCell(gapNumbers(row)),
          gapStatus(row),
          ...Array<Cell>(PASS_ONLY_CELLS).fill(null),
          inOneCell(gapNote(row)),
          null,
        ],
};
