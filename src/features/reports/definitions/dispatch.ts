import { dispatchByReceiver, type DispatchRow } from '@/data/reports/dispatch';
import type { Quantity } from '@/domain/quantity';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';

import { amount, column, itemColumns, nameColumn } from './parts';
import type { Report } from './report';

function totalsByUnit({ items }: DispatchRow): string[] {
  const totals = new Map<string, Quantity>();
  for (const { unit, quantity } of items) totals.set(unit, (totals.get(unit) ?? 0) + quantity);
  return [...totals].map(([unit, quantity]) => amount(quantity, unit));
}

export const dispatch: Report<DispatchRow> = {
  icon: 'truck-outline',
  usualPeriod: 'thisMonth',
  source: dispatchByReceiver,
  view: (row) => ({
    title: row.partyName,
    details: [
      row.partyCompany,
      inOneLine(t('reports.passes', { count: row.passes }), t('common.items', { count: row.items.length })),
    ],
    amount: totalsByUnit(row).join('\n'),
    link: { ledger: { partyKey: row.partyKey, label: inOneLine(row.partyName, row.partyCompany) } },
  }),
  columns: () => [
    nameColumn('receiver'),
    column('company'),
    ...itemColumns(),
    column('quantity', 'quantity'),
    column('passes', 'number'),
  ],
  cells: ({ partyName, partyCompany, items }) =>
    items.map((item) => [
      partyName,
      partyCompany,
      item.sku,
      item.name,
      item.unit,
      item.quantity,
      item.passes,
    ]),
};
