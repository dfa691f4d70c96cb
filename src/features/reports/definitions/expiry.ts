import { stockByExpiry, type ExpiryRow } from '@/data/reports/expiry';
import { EXPIRING_DAYS } from '@/domain/items/lots';
import { t } from '@/i18n/t';

import { amount, column, itemColumns } from './parts';
import type { Report } from './report';

function groupOf({ daysLeft }: ExpiryRow): 'expired' | 'soon' | 'later' {
  return daysLeft < 0 ? 'expired' : daysLeft <= EXPIRING_DAYS ? 'soon' : 'later';
}

function statusOf(row: ExpiryRow): string {
  return t(`reports.expiry.${groupOf(row)}`, { days: EXPIRING_DAYS });
}

export const expiry: Report<ExpiryRow> = {
  icon: 'calendar-alert',
  usualPeriod: null,
  filters: ['store'],
  needs: 'expiry',
  source: stockByExpiry,
  view: (row, previous) => ({
    heading:
      previous && groupOf(previous) === groupOf(row) ? undefined : { title: statusOf(row), detail: '' },
    title: row.name,
    details: [
      [row.sku, row.lot, row.store],
      [t(row.daysLeft < 0 ? 'lines.expired' : 'lines.expires', { day: row.expiresOn })],
    ],
    amount: amount(row.quantity, row.unit),
    tag: row.daysLeft < 0 ? { label: statusOf(row), tone: 'red', icon: 'alert-octagon' } : undefined,
    link: { lotId: row.lotId },
  }),
  columns: () => [
    ...itemColumns(),
    column('lot'),
    column('store'),
    column('expiry', 'day'),
    column('daysLeft', 'number'),
    column('quantity', 'quantity'),
  ],
  cells: (row) => [
    row.sku,
    row.name,
    row.unit,
    row.lot,
    row.store,
    row.expiresOn,
    row.daysLeft,
    row.quantity,
  ],
};
