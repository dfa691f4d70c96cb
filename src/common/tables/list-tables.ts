import type { Books } from '@/data/books/books';
import { listMovements, type LedgerRow } from '@/data/reports/item-ledger';
import { describeMovement } from '@/i18n/record-words';
import { listHistory, type HistoryFilter, type HistoryRow } from '@/data/records/history';
import type { RecordTime } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import type { Cell, ColumnType, Table } from '@/spreadsheets/table';

import { queryPages } from './query-pages';

const WIDE = 40;

/** A table's columns, each with the cell that it takes from a row. */
type Spec<Row> = readonly (readonly [
  heading: string,
  type: ColumnType,
  cell: (row: Row) => Cell,
  width?: number,
])[];

function tableOf<Row>(
  spec: Spec<Row>,
  pages: (cells: (row: Row) => Cell[]) => ReturnType<Table['pages']>,
): Table {
  return {
    columns: spec.map(([heading, type, , width]) => ({ heading, type, width })),
    pages: () => pages((row) => spec.map(([, , cell]) => cell(row))),
  };
}

/** Looks each label up once, since a table repeats a few of them in every row. */
function labels<Row>(lookUp: (row: Row) => string, keyOf: (row: Row) => string): (row: Row) => string {
  const known: Record<string, string> = {};
  return (row) => (known[keyOf(row)] ??= lookUp(row));
}

export function entryMoment({ enteredAt, utcOffset }: Omit<RecordTime, 'day'>): Cell {
  return { at: enteredAt, utcOffset };
}

export function movementsTable(books: Books, itemId: number, unit: string): Table {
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
      [t('common.reason'), 'text', (row) => row.reason, WIDE],
      [t('reports.column.entered'), 'date', entryMoment],
    ],
    (cells) => queryPages(books, listMovements, { itemId }, cells),
  );
}

export function historyTable(books: Books, filter: HistoryFilter): Table {
  const kindLabel = labels((kind: HistoryRow['kind']) => t(`common.kind.${kind}`), String);
  const statusLabel = labels((status: HistoryRow['status']) => t(`common.status.${status}`), String);
  return tableOf<HistoryRow>(
    [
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
    ],
    (cells) => queryPages(books, listHistory, filter, cells),
  );
}
