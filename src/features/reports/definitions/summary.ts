import { stockSummary, type SummaryRow } from '@/data/reports/stock-summary';
import { isolated } from '@/i18n/bidi';
import { formatChange, formatQuantity } from '@/i18n/format';
import { t } from '@/i18n/t';

import { column, figure, itemColumns, SIGNED } from './parts';
import type { Report } from './report';

const FIGURES = ['opening', 'in', 'out', 'transferred', 'adjusted', 'closing'] as const;

export const summary: Report<SummaryRow> = {
  icon: 'scale-balance',
  usualPeriod: 'thisMonth',
  restatedBy: { balances: true },
  source: stockSummary,
  view: (row) => ({
    title: row.name,
    details: [[row.sku, row.category, row.unit, row.deleted && t('reports.summary.deleted')]],
    figures: FIGURES.flatMap((name) => {
      const value = row[name];
      // Six figures are too many for a phone's row, so it shows transfers only where there were some.
      if (value === null || (name === 'transferred' && value === 0)) return [];
      return [figure(name, isolated((SIGNED.includes(name) ? formatChange : formatQuantity)(value)))];
    }),
    link: { ledger: { itemId: row.itemId } },
  }),
  columns: () => [
    ...itemColumns(),
    column('category'),
    ...FIGURES.map((name) => column(name, 'quantity')),
    column('note'),
  ],
  cells: (row) => [
    row.sku,
    row.name,
    row.unit,
    row.category,
    ...FIGURES.map((name) => row[name]),
    row.deleted ? t('reports.summary.deleted') : null,
  ],
};
