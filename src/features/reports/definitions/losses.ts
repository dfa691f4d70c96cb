import { inOneCell } from '@/common/tables/table-spec';
import { lossesByHolder, type HolderLosses } from '@/data/reports/losses';
import type { Batches, Reader, ReportArgs } from '@/data/reports/reading';
import { inOneLine } from '@/i18n/bidi';
import { formatDay } from '@/i18n/format';
import { t } from '@/i18n/t';

import { amount, column, itemColumns, nameColumn, skuOf, totalsByUnit } from './parts';
import type { Report } from './report';

type LossLine = HolderLosses['losses'][number] & { holder: HolderLosses };

async function* lossLines(books: Reader, args: ReportArgs): Batches<LossLine> {
  for await (const { rows, done } of lossesByHolder(books, args))
    yield { rows: rows.flatMap((holder) => holder.losses.map((loss) => ({ ...loss, holder }))), done };
}

function reasonsOf({ quantity, reason }: LossLine): (string | false)[] {
  return [quantity < 0 && t('history.undo.status'), reason];
}

function headingOf({ partyName, partyCompany, losses }: HolderLosses): { title: string; detail: string } {
  return { title: inOneLine(partyName, partyCompany), detail: inOneLine(...totalsByUnit(losses)) };
}

export const losses: Report<LossLine> = {
  icon: 'package-variant-remove',
  needs: 'loans',
  usualPeriod: 'thisYear',
  restatedBy: { kind: 'writeOff' },
  source: lossLines,
  view: (row, previous) => ({
    heading: row.holder === previous?.holder ? undefined : headingOf(row.holder),
    title: row.name,
    details: [[skuOf(row), row.number, row.passNumber], reasonsOf(row), [formatDay(row.day)]],
    amount: amount(row.quantity, row.unit),
    link: { recordId: row.recordId },
  }),
  inHeading: ['holder'],
  columns: () => [
    nameColumn('holder'),
    column('date', 'day'),
    column('number', 'text', 14),
    column('pass', 'text', 14),
    ...itemColumns(),
    column('quantity', 'quantity'),
    nameColumn('reason'),
  ],
  cells: (row) => [
    inOneCell(row.holder.partyName, row.holder.partyCompany),
    row.day,
    row.number,
    row.passNumber,
    row.sku,
    row.name,
    row.unit,
    row.quantity,
    inOneCell(...reasonsOf(row)),
  ],
  total: ({ holder }, previous) =>
    holder === previous?.holder ? undefined : inOneLine(...Object.values(headingOf(holder))),
};
