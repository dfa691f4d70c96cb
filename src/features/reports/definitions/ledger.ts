import { itemLedger, type LedgerRow } from '@/data/reports/item-ledger';
import { inOneLine, isolated } from '@/i18n/bidi';
import { formatChange, formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';

import { column, inOneCell, itemColumns, nameColumn } from './parts';
import type { Report, RowView } from './report';

export function movementView(row: LedgerRow, ...about: RowView['details']): RowView {
  return {
    title: row.name,
    details: [...about, [formatDateTime(row.at)]],
    balance: t('reports.ledger.balance', { balance: row.balance }),
    amount: t('reports.ledger.change', { change: isolated(formatChange(row.delta)), unit: row.unit }),
    link: row.recordId === null ? { itemId: row.itemId } : { recordId: row.recordId },
  };
}

export const ledger: Report<LedgerRow> = {
  icon: 'book-open-variant',
  usualPeriod: 'thisMonth',
  source: itemLedger,
  view: (row, _previous, scope) => {
    const event = [t(`common.movement.${row.type}`), row.number];
    const why = [row.partyName, row.partyCompany, row.reason];
    return scope?.itemId === undefined
      ? movementView(row, event, why)
      : { ...movementView(row, why), title: inOneLine(...event) };
  },
  columns: () => [
    column('date', 'date'),
    ...itemColumns(),
    column('type', 'text', 15),
    column('number', 'text', 14),
    nameColumn('party'),
    column('reason'),
    column('change', 'quantity'),
    column('balance', 'quantity'),
  ],
  cells: (row) => [
    row.at,
    row.sku,
    row.name,
    row.unit,
    t(`common.movement.${row.type}`),
    row.number,
    inOneCell(row.partyName, row.partyCompany),
    row.reason,
    row.delta,
    row.balance,
  ],
};
