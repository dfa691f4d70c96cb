import { movementReasons } from '@/common/records/movement-words';
import type { Books } from '@/data/books/books';
import { listMovements, type LedgerRow } from '@/data/reports/item-ledger';
import { describeMovement } from '@/i18n/record-words';
import { listHistory, type HistoryFilter, type HistoryRow } from '@/data/records/history';
import { getFeatures } from '@/data/settings/features';
import { listStores } from '@/data/stores/stores';
import { dayOf, type Day } from '@/domain/day';
import { isOverdue } from '@/domain/records/returns';
import { quantityInput } from '@/i18n/format';
import type { RecordTime } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import type { Cell, Table } from '@/spreadsheets/table';

import { queryPages } from './query-pages';
import { inOneCell, labels, tableOf, WIDE, type Spec } from './table-spec';

export function entryMoment({ enteredAt, utcOffset }: Omit<RecordTime, 'day'>): Cell {
  return { at: enteredAt, utcOffset };
}

async function hasStores(books: Books): Promise<boolean> {
  return (await books.read(listStores)).length > 1;
}

export async function movementsTable(books: Books, itemId: number, unit: string): Promise<Table> {
  const typeLabel = labels(describeMovement, ({ type, effect, redated }) => `${type} ${effect} ${redated}`);
  return tableOf<LedgerRow>(
    [
      [t('exporting.columns.date'), 'day', (row) => row.day],
      [t('exporting.columns.type'), 'text', (row) => typeLabel(row)],
      [t('exporting.columns.change'), 'quantity', (row) => row.delta],
      [t('exporting.columns.balance'), 'quantity', (row) => row.balance],
      [t('exporting.fields.unit'), 'text', () => unit, 8],
      [t('exporting.columns.number'), 'text', (row) => row.number || null],
      [t('exporting.columns.party'), 'text', (row) => row.partyName || null],
      [t('common.reason'), 'text', (row) => inOneCell(...movementReasons(row)), WIDE],
      [t('reports.column.entered'), 'date', entryMoment],
      (await books.read(getFeatures)).lots && [t('reports.column.lot'), 'text', (row) => row.lot],
      (await hasStores(books)) && [t('lines.store'), 'text', (row) => row.store],
    ],
    (cells) => queryPages(books, listMovements, { itemId }, cells),
  );
}

function loanState({ status, open, dueNow }: HistoryRow, today: Day): 'open' | 'overdue' | 'settled' | null {
  if (dueNow === null || status === 'cancelled') return null;
  return !open ? 'settled' : isOverdue(dueNow, today) ? 'overdue' : 'open';
}

/** What both of History's exports start with. */
export function recordColumns(): Spec<HistoryRow> {
  const today = dayOf(Date.now());
  const states = { open: t('history.open'), overdue: t('history.overdue'), settled: t('history.settled') };
  const kindLabel = labels((kind: HistoryRow['kind']) => t(`common.kind.${kind}`), String);
  const statusLabel = labels((status: HistoryRow['status']) => t(`common.status.${status}`), String);
  return [
    [t('exporting.columns.number'), 'text', (row) => row.number],
    [t('exporting.columns.date'), 'day', (row) => row.day],
    [t('exporting.columns.type'), 'text', (row) => kindLabel(row.kind)],
    [t('exporting.columns.status'), 'text', (row) => statusLabel(row.status)],
    [t('exporting.columns.party'), 'text', (row) => row.partyName],
    [t('exporting.columns.company'), 'text', (row) => row.partyCompany],
    [t('exporting.columns.vehicle'), 'text', (row) => describeVehicle(row.vehicleNo)],
    [t('exporting.columns.lines'), 'number', (row) => row.lineCount],
    [t('exporting.columns.purpose'), 'text', (row) => row.purpose || row.category],
    [t('exporting.columns.due'), 'day', (row) => row.dueNow || null],
    [t('reports.column.entered'), 'date', entryMoment],
    [
      t('passes.header.returnable'),
      'text',
      (row) => {
        const state = loanState(row, today);
        return state && states[state];
      },
      10,
    ],
  ];
}

function goodsCell({ goods, lineCount }: HistoryRow): string {
  const named = goods.map(({ name, quantity, unit }) => `${name} (${quantityInput(quantity)} ${unit})`);
  return inOneCell(...named, lineCount > goods.length && '…');
}

export function leftCell({ leftAt, utcOffset }: HistoryRow): Cell {
  return leftAt === null ? null : { at: leftAt, utcOffset };
}

export async function historyTable(books: Books, filter: HistoryFilter): Promise<Table> {
  const stores = await hasStores(books);
  return tableOf<HistoryRow>(
    [
      ...recordColumns(),
      [t('history.column.goods'), 'text', goodsCell, WIDE],
      stores && [t('lines.store'), 'text', (row) => row.storeName],
      stores && [t('lines.toStore'), 'text', (row) => row.toStoreName],
      (await books.read(getFeatures)).gate && [t('gate.left'), 'date', leftCell],
    ],
    (cells) => queryPages(books, listHistory, filter, cells),
  );
}
