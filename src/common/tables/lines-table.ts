import type { Books } from '@/data/books/books';
import type { HistoryFilter } from '@/data/records/history';
import { historyLines, type HistoryLine, type WholeHead } from '@/data/records/history-lines';
import { KINDS } from '@/domain/records/kinds';
import { checkCode } from '@/domain/records/seal';
import { lineValue, type Value } from '@/domain/records/values';
import { netWeight } from '@/domain/records/weights';
import { t } from '@/i18n/t';
import type { Cell, Table } from '@/spreadsheets/table';

import { leftCell, recordColumns } from './list-tables';
import { inOneCell, lotsCell, tableOf, WIDE, type Spec } from './table-spec';

/** Money and tax rates are kept in hundredths. */
const decimal = (hundredths: number | null): Cell => (hundredths === null ? null : hundredths / 100);

function valueCell(part: keyof Value): (row: HistoryLine) => Cell {
  const isHalf = part === 'cgst' || part === 'sgst';
  return ({ line, record: { taxLayout } }) =>
    taxLayout === null || line.rate === null || (isHalf && taxLayout !== 'withinState')
      ? null
      : decimal(lineValue(line, taxLayout)[part]);
}

/** In the order of the lots, with a dash for one that has no date. */
function expiries({ line: { lots } }: HistoryLine): Cell {
  return lots?.some(({ expiresOn }) => expiresOn)
    ? inOneCell(...lots.map(({ expiresOn }) => expiresOn ?? '–'))
    : null;
}

function lineColumns(yes: string): Spec<HistoryLine> {
  return [
    [t('history.column.line'), 'number', ({ line }) => line.position, 6],
    [t('reports.column.sku'), 'text', ({ line }) => line.sku],
    [t('reports.column.item'), 'text', ({ line }) => line.name, WIDE],
    [t('reports.column.quantity'), 'quantity', ({ line }) => line.quantity],
    [t('reports.column.unit'), 'text', ({ line }) => line.unit, 8],
    [t('history.column.lineRemark'), 'text', ({ line }) => line.remark],
    [t('history.column.book'), 'quantity', ({ line }) => line.book],
    [t('reports.column.stillOut'), 'quantity', ({ line }) => line.out],
    [t('history.column.pack'), 'text', ({ line }) => line.packName, 10],
    [t('history.column.packSize'), 'quantity', ({ line }) => line.packSize],
    [t('exporting.fields.packs'), 'quantity', ({ line }) => line.packQuantity],
    [t('reports.column.lot'), 'text', ({ line }) => lotsCell(line.lots ?? [], line.quantity)],
    [t('reports.column.expiry'), 'text', expiries],
    [t('exporting.fields.shelf'), 'text', ({ line }) => line.shelf, 10],
    [t('lines.notStock'), 'text', ({ line }) => (line.itemId === null ? yes : null), 8],
    [t('reports.column.usedUp'), 'text', ({ line }) => (line.usedUp ? yes : null), 8],
    [t('history.column.settles'), 'number', ({ line }) => line.settles],
    [t('history.column.madeFrom'), 'number', ({ line }) => line.madeFrom],
    [t('lines.taxCode'), 'text', ({ line }) => line.taxCode, 10],
    [t('lines.rate'), 'number', ({ line }) => decimal(line.rate)],
    [t('lines.taxRate'), 'number', ({ line }) => decimal(line.taxRate)],
    ...(['taxable', 'cgst', 'sgst', 'tax', 'total'] as const).map(
      (part) => [t(`printing.challan.${part}`), 'number', valueCell(part)] as const,
    ),
  ];
}

function restOfHeader(yes: string): Spec<WholeHead> {
  return [
    [t('reports.column.phone'), 'text', (head) => head.partyPhone],
    [t('passes.load.address'), 'text', (head) => head.partyAddress],
    [t('passes.load.taxId'), 'text', (head) => head.partyTaxId],
    [t('passes.load.placeOfSupply'), 'text', (head) => head.placeOfSupply],
    [t('reports.column.driver'), 'text', (head) => head.driverName],
    [t('printing.paper.destination'), 'text', (head) => head.destination],
    [t('reports.column.reference'), 'text', (head) => head.reference],
    [t('printing.paper.remarks'), 'text', (head) => head.remarks, WIDE],
    [t('printing.paper.recordedBy'), 'text', (head) => head.issuedBy],
    [t('lines.store'), 'text', (head) => head.storeName],
    [t('lines.toStore'), 'text', (head) => head.toStoreName],
    [t('passes.load.gross'), 'quantity', (head) => head.grossWeight],
    [t('passes.load.tare'), 'quantity', (head) => head.tareWeight],
    [t('passes.load.net'), 'quantity', netWeight],
    [t('reports.register.late'), 'text', (head) => (head.late ? yes : null), 8],
    [t('printing.paper.paperNumber'), 'text', (head) => head.paperNumber],
    [t('history.column.parent'), 'text', (head) => head.parentNumber],
    [t('history.column.replaces'), 'text', (head) => head.replacesNumber],
    [t('history.column.undoneOn'), 'day', (head) => head.undoneOn],
    [t('history.column.undoneFor'), 'text', (head) => head.undoneFor],
    [t('gate.left'), 'date', leftCell],
    [
      t('reports.column.checkCode'),
      'text',
      ({ kind, seal }) => (KINDS[kind].opensGate && seal ? checkCode(seal) : null),
    ],
  ];
}

function ofRecord(spec: Spec<WholeHead>): Spec<HistoryLine> {
  return spec
    .filter((column) => column !== false)
    .map(([heading, type, cell, width]) => [heading, type, ({ record }) => cell(record), width]);
}

/** A row for each line, with every field of it and of its record. The columns are the same in all books. */
export function linesTable(books: Books, filter: HistoryFilter): Table {
  const yes = t('history.column.yes');
  return tableOf(
    [...ofRecord(recordColumns()), ...lineColumns(yes), ...ofRecord(restOfHeader(yes))],
    async function* (cells) {
      for await (const page of historyLines(books, filter)) yield page.map(cells);
    },
  );
}
