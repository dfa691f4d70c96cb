import { movementReasons } from '@/common/records/movement-words';
import { entryMoment } from '@/common/tables/list-tables';
import { inOneCell } from '@/common/tables/table-spec';
import { describeMovement } from '@/i18n/record-words';
import { adjustmentsByReason, type AdjustmentRow, type ReasonGroup } from '@/data/reports/adjustments';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';

import { movementView } from './ledger';
import { column, itemColumns, nameColumn } from './parts';
import type { Report } from './report';

function reasonOf({ reason }: ReasonGroup): string {
  return reason === null ? t('reports.adjustments.counts') : reason || t('reports.adjustments.noReason');
}

function totalsOf(group: ReasonGroup): (string | false)[] {
  return [...group.byUnit].flatMap(([unit, { added, removed }]) => [
    added > 0 && t('reports.adjustments.added', { quantity: added, unit }),
    removed > 0 && t('reports.adjustments.removed', { quantity: removed, unit }),
  ]);
}

/** What sets a row apart from the difference or adjustment that was first entered. */
function correctionOf(row: AdjustmentRow): (string | null)[] {
  return row.effect === 'entry' && !row.redated ? [] : [describeMovement(row), ...movementReasons(row)];
}

export const adjustments: Report<AdjustmentRow> = {
  icon: 'plus-minus-variant',
  usualPeriod: 'thisMonth',
  restatedBy: { types: ['adjust', 'count'] },
  source: adjustmentsByReason,
  view: (row, previous) => ({
    ...movementView(row, [row.sku, row.number], correctionOf(row)),
    heading:
      row.group === previous?.group
        ? undefined
        : { title: reasonOf(row.group), detail: inOneLine(...totalsOf(row.group)) },
  }),
  columns: () => [
    nameColumn('reason'),
    column('date', 'day'),
    column('number', 'text', 14),
    ...itemColumns(),
    column('lot'),
    column('store'),
    column('change', 'quantity'),
    column('balance', 'quantity'),
    column('entered', 'date'),
    nameColumn('note'),
  ],
  cells: (row) => [
    reasonOf(row.group),
    row.day,
    row.number,
    row.sku,
    row.name,
    row.unit,
    row.lot,
    row.store,
    row.delta,
    row.balance,
    entryMoment(row),
    inOneCell(...correctionOf(row)),
  ],
  total: ({ group }, previous) =>
    group === previous?.group ? undefined : inOneLine(reasonOf(group), ...totalsOf(group)),
};
