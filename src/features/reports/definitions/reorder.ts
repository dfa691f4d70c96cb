import { reorderList, type ReorderRow } from '@/data/reports/reorder';
import { formatNumber, formatQuantity } from '@/i18n/format';

import { column, figure, itemColumns } from './parts';
import type { Report } from './report';

export const reorder: Report<ReorderRow> = {
  icon: 'cart-arrow-down',
  usualPeriod: 'last30',
  // Thresholds are on the total of all stores.
  filters: ['period'],
  source: reorderList,
  view: (row) => ({
    title: row.name,
    details: [[row.sku, row.unit.code]],
    stock: row,
    figures: [
      figure('inStock', formatQuantity(row.quantity)),
      figure('issued', formatQuantity(row.issued)),
      figure('daysOfCover', row.daysOfCover === null ? '–' : formatNumber(row.daysOfCover)),
      figure('shortfall', formatQuantity(row.shortfall)),
    ],
    link: { itemId: row.id },
  }),
  columns: () => [
    ...itemColumns(),
    ...(['inStock', 'threshold', 'shortfall', 'issued'] as const).map((name) => column(name, 'quantity')),
    column('daysOfCover', 'number'),
  ],
  cells: (row) => [
    row.sku,
    row.name,
    row.unit.code,
    row.quantity,
    row.threshold,
    row.shortfall,
    row.issued,
    row.daysOfCover,
  ],
};
