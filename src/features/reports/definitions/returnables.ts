import { describeLots } from '@/common/goods/goods-words';
import { inOneCell, lotsCell } from '@/common/tables/table-spec';
import { openReturnables, type ReturnableRow } from '@/data/reports/returnables';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';

import { amount, column, itemColumns, nameColumn, skuOf } from './parts';
import type { Report } from './report';

export const returnables: Report<ReturnableRow> = {
  icon: 'keyboard-return',
  needs: 'loans',
  usualPeriod: null,
  source: openReturnables,
  view: (row, previous) => ({
    heading:
      row.passId === previous?.passId
        ? undefined
        : {
            title: inOneLine(row.number, row.partyName, row.partyCompany),
            detail: inOneLine(
              row.dueOn ? t('reports.returnables.due', { day: row.dueOn }) : t('returns.noDueDate'),
              row.purpose,
              row.storeName,
              row.partyPhone,
            ),
          },
    title: row.name,
    details: [
      [skuOf(row), t('reports.returnables.issued', { quantity: row.issued })],
      [describeLots(row.lots, row.unit)],
    ],
    amount: amount(row.stillOut, row.unit),
    tag:
      row.daysOverdue > 0
        ? {
            label: t('reports.returnables.overdue', { count: row.daysOverdue }),
            tone: 'amber',
            icon: 'clock-alert',
          }
        : undefined,
    link: { recordId: row.passId },
  }),
  inHeading: ['phone', 'store', 'purpose'],
  columns: () => [
    column('number', 'text', 14),
    column('date', 'day'),
    nameColumn('receiver'),
    column('phone', 'text', 16),
    column('due', 'day'),
    column('daysOverdue', 'number'),
    ...itemColumns(),
    column('issued', 'quantity'),
    column('stillOut', 'quantity'),
    column('lot'),
    column('store'),
    column('purpose'),
  ],
  cells: (row) => [
    row.number,
    row.day,
    inOneCell(row.partyName, row.partyCompany),
    row.partyPhone,
    row.dueOn || null,
    row.daysOverdue,
    row.sku,
    row.name,
    row.unit,
    row.issued,
    row.stillOut,
    lotsCell(row.lots, row.stillOut),
    row.storeName,
    row.purpose,
  ],
};
