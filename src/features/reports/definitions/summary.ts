import { stockSummary, type SummaryRow } from '@/data/reports/stock-summary';
import { isolated } from '@/i18n/bidi';
import { formatChange, formatQuantity } from '@/i18n/format';
import { t } from '@/i18n/t';

import { column, figure, itemColumns } from './parts';
import type { Report } from './report';

const FIGURES = ['opening', 'in', 'out', 'adjusted', 'closing'] as const;

export const summary: Report<SummaryRow> = {
  icon: 'scale-balance',
  usualPeriod: 'thisMonth',
  restatedBy: { balances: true },
  source: stockSummary,
  view: (row) => ({
    title: row.name,
    details: [[row.sku, row.category, row.unit, row.deleted && t('reports.summary.deleted')]],
    figures: FIGURES.map((name) =>
      figure(name, isolated((name === 'adjusted' ? formatChange : formatQuantity)(row[name]))),
    ),
    link: { ledger: { itemId: row.itemId, label: row.name } },
  }),
  columns: () => [...itemColumns(), column('category'), ...FIGURES.map((name) => column(name, 'quantity'))],
  cells: (row) => [row.sku, row.name, row.unit, row.category, ...FIGURES.map((name) => row[name])],
};
