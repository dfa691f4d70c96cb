import { movementReasons } from '@/common/records/movement-words';
import { entryMoment } from '@/common/tables/list-tables';
import { inOneCell } from '@/common/tables/table-spec';
import { bothDates, describeMovement } from '@/i18n/record-words';
import type { AdjustmentRow } from '@/data/reports/adjustments';
import { itemLedger, type LedgerRow } from '@/data/reports/item-ledger';
import { inOneLine, isolated } from '@/i18n/bidi';
import { formatChange } from '@/i18n/format';
import { t } from '@/i18n/t';

import { column, itemColumns, nameColumn } from './parts';
import type { Report, RowView } from './report';

export function movementView(row: LedgerRow | AdjustmentRow, ...about: RowView['details']): RowView {
  return {
    title: row.name,
    details: [...about, [row.lot, row.store], bothDates(row)],
    balance: row.balance === null ? undefined : t('reports.ledger.balance', { balance: row.balance }),
    amount: t('reports.ledger.change', { change: isolated(formatChange(row.delta)), unit: row.unit }),
    link: { recordId: row.recordId },
  };
}

export const ledger: Report<LedgerRow> = {
  icon: 'book-open-variant',
  usualPeriod: 'thisMonth',
  filters: ['period', 'store', 'item', 'party'],
  restatedBy: {},
  source: itemLedger,
  view: (row, _previous, scope) => {
    const event = [describeMovement(row), row.number];
    const why = [row.partyName, row.partyCompany, ...movementReasons(row)];
    return scope?.itemId === undefined
      ? movementView(row, event, why)
      : { ...movementView(row, why), title: inOneLine(...event) };
  },
  columns: () => [
    column('date', 'day'),
    ...itemColumns(),
    column('type', 'text', 15),
    column('number', 'text', 14),
    nameColumn('party'),
    column('reason'),
    column('lot'),
    column('store'),
    column('change', 'quantity'),
    column('balance', 'quantity'),
    column('entered', 'date'),
  ],
  cells: (row) => [
    row.day,
    row.sku,
    row.name,
    row.unit,
    describeMovement(row),
    row.number,
    inOneCell(row.partyName, row.partyCompany),
    inOneCell(...movementReasons(row)),
    row.lot,
    row.store,
    row.delta,
    row.balance,
    entryMoment(row),
  ],
};
