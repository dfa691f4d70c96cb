import { entryMoment } from '@/common/tables/list-tables';
import { inOneCell } from '@/common/tables/table-spec';
import { passesNotLeft, type NotLeftRow } from '@/data/gate/not-left';
import { describeDay } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';

import { column, nameColumn } from './parts';
import type { Report } from './report';

export const notLeft: Report<NotLeftRow> = {
  icon: 'boom-gate-outline',
  usualPeriod: 'thisMonth',
  needs: 'gate',
  source: passesNotLeft,
  view: (pass) => ({
    title: pass.number,
    details: [
      [pass.partyName, pass.partyCompany],
      [describeDay(pass), describeVehicle(pass.vehicleNo), t('common.lines', { count: pass.lineCount })],
      [pass.stopped],
    ],
    tag:
      pass.stopped === null ? undefined : { label: t('gate.stopped'), tone: 'plain', icon: 'hand-back-left' },
    link: { recordId: pass.id },
  }),
  columns: () => [
    column('number', 'text', 14),
    column('entered', 'date'),
    nameColumn('receiver'),
    column('vehicle', 'text', 14),
    column('lines', 'number', 7),
    nameColumn('note'),
  ],
  cells: (pass) => [
    pass.number,
    entryMoment(pass),
    inOneCell(pass.partyName, pass.partyCompany),
    describeVehicle(pass.vehicleNo),
    pass.lineCount,
    inOneCell(pass.stopped !== null && t('gate.stopped'), pass.stopped),
  ],
};
