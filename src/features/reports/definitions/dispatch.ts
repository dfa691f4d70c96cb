import { dispatchByReceiver, type DispatchedItem, type DispatchRow } from '@/data/reports/dispatch';
import type { Batches, Reader, ReportArgs } from '@/data/reports/reading';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';

import { amount, column, itemColumns, nameColumn, skuOf, totalsByUnit } from './parts';
import type { Report, RowView } from './report';

interface DispatchLine {
  receiver: DispatchRow;
  item: DispatchedItem;
}

async function* dispatchLines(books: Reader, args: ReportArgs): Batches<DispatchLine> {
  for await (const { rows, done } of dispatchByReceiver(books, args))
    yield { rows: rows.flatMap((receiver) => receiver.items.map((item) => ({ receiver, item }))), done };
}

/** Where cancellations of earlier passes outweigh the period's own, there is no number of passes to give. */
function passesOf(count: number): string {
  return count > 0 ? t('reports.passes', { count }) : t('reports.dispatch.takenBack');
}

function headingOf({
  partyId,
  partyName,
  partyCompany,
  passes,
  items,
}: DispatchRow): NonNullable<RowView['heading']> {
  return {
    title: inOneLine(partyName, partyCompany),
    detail: inOneLine(passesOf(passes), ...totalsByUnit(items)),
    link: { ledger: { partyId } },
  };
}

export const dispatch: Report<DispatchLine> = {
  icon: 'truck-outline',
  usualPeriod: 'thisMonth',
  restatedBy: { kind: 'pass' },
  source: dispatchLines,
  view: ({ receiver, item }, previous) => ({
    heading: receiver === previous?.receiver ? undefined : headingOf(receiver),
    title: item.name,
    details: [[skuOf(item), passesOf(item.passes)]],
    amount: amount(item.quantity, item.unit),
    link: item.itemId === null ? undefined : { ledger: { partyId: receiver.partyId, itemId: item.itemId } },
  }),
  inHeading: ['receiver', 'company'],
  columns: () => [
    nameColumn('receiver'),
    column('company'),
    ...itemColumns(),
    column('quantity', 'quantity'),
    column('passes', 'number'),
  ],
  cells: ({ receiver, item }) => [
    receiver.partyName,
    receiver.partyCompany,
    item.sku,
    item.name,
    item.unit,
    item.quantity,
    item.passes,
  ],
  total({ receiver }, previous) {
    if (receiver === previous?.receiver) return undefined;
    const { title, detail } = headingOf(receiver);
    return inOneLine(title, detail);
  },
};
