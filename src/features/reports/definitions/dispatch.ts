import { dispatchByReceiver, type DispatchedItem, type DispatchRow } from '@/data/reports/dispatch';
import type { Batches, Reader, ReportArgs } from '@/data/reports/reading';
import type { Quantity } from '@/domain/quantity';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';

import { amount, column, itemColumns, nameColumn } from './parts';
import type { Report, RowView } from './report';

interface DispatchLine {
  receiver: DispatchRow;
  item: DispatchedItem;
}

async function* dispatchLines(books: Reader, args: ReportArgs): Batches<DispatchLine> {
  for await (const { rows, done } of dispatchByReceiver(books, args))
    yield { rows: rows.flatMap((receiver) => receiver.items.map((item) => ({ receiver, item }))), done };
}

function headingOf({ partyKey, partyName, partyCompany, passes, items }: DispatchRow): RowView['heading'] {
  const byUnit = new Map<string, Quantity>();
  for (const { unit, quantity } of items) byUnit.set(unit, (byUnit.get(unit) ?? 0) + quantity);
  const totals = [...byUnit].map(([unit, quantity]) => amount(quantity, unit));
  return {
    title: inOneLine(partyName, partyCompany),
    detail: inOneLine(t('reports.passes', { count: passes }), ...totals),
    link: { ledger: { partyKey, label: partyName } },
  };
}

export const dispatch: Report<DispatchLine> = {
  icon: 'truck-outline',
  usualPeriod: 'thisMonth',
  source: dispatchLines,
  view: ({ receiver, item }, previous) => ({
    heading: receiver === previous?.receiver ? undefined : headingOf(receiver),
    title: item.name,
    details: [[item.sku, t('reports.passes', { count: item.passes })]],
    amount: amount(item.quantity, item.unit),
    link: {
      ledger: {
        partyKey: receiver.partyKey,
        itemId: item.itemId,
        label: inOneLine(item.name, receiver.partyName),
      },
    },
  }),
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
};
