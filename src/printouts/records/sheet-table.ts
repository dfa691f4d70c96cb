import { inTurn } from '@/i18n/order';
import type { Translate } from '@/i18n/t';

import { text } from '../layout/boxes';
import type { Piece } from '../layout/paginate';
import { ruledTable, tableWidth, type RuledTable, type TableCell, type TableColumn } from '../layout/table';
import { listedValues } from './challan-words';
import { packsAndShelf, type LineWords } from './line-words';
import { lotRows } from './lot-rows';
import { keepLast } from './parts';
import type { RecordWords } from './wording';

interface Column extends TableColumn {
  cell(line: LineWords): TableCell;
  /** What it shows in a row of totals. */
  total?: 'label' | 'amount' | 'unit';
}

const FIGURE = { align: 'end', whole: true } as const;
/** A challan's figures have columns only if they leave this share of the width to the item's name. */
const LEAST_FOR_NAME = 0.22;

function column(
  field: 'position' | 'sku' | 'shelf' | 'packs' | 'unit' | 'book' | 'difference',
  t: Translate,
): Column {
  return { title: t(`printing.paper.${field}`), cell: (line) => line[field] };
}

function itemColumn(t: Translate, more: (line: LineWords) => string[] = () => []): Column {
  return {
    title: t('printing.paper.item'),
    grow: true,
    total: 'label',
    cell: (line) => ({
      text: line.name,
      note: [...more(line), line.notStock, ...line.notes].filter(Boolean).join('\n'),
    }),
  };
}

function amountColumns(isCount: boolean, t: Translate): Column[] {
  const amount = { ...FIGURE, total: 'amount', cell: (line: LineWords) => line.amount } as const;
  const figures: Column[] = isCount
    ? [
        { ...column('book', t), ...FIGURE },
        { ...amount, title: t('printing.paper.counted') },
        { ...column('difference', t), ...FIGURE, bold: true },
      ]
    : [{ ...amount, title: t('common.quantity'), bold: true }];
  return [...figures, { ...column('unit', t), total: 'unit' }];
}

function plainColumns(lines: readonly LineWords[], t: Translate): Column[] {
  const ifUsed = (field: 'sku' | 'shelf' | 'packs'): Column[] =>
    lines.some((line) => line[field]) ? [column(field, t)] : [];
  const isCount = lines.some((line) => line.book);
  return [
    { ...column('position', t), ...FIGURE },
    ...ifUsed('sku'),
    itemColumn(t),
    ...ifUsed('shelf'),
    ...ifUsed('packs'),
    ...amountColumns(isCount, t),
  ];
}

function challanColumns(lines: readonly LineWords[], width: number, size: number, t: Translate): Column[] {
  const position = { ...column('position', t), ...FIGURE };
  const amounts = amountColumns(false, t);
  const [code, ...money] = lines[0]!.values.map(({ label }, at): Column => ({
    ...FIGURE,
    title: label,
    cell: ({ values }) => ({ text: values[at]!.value, note: values[at]!.percent ?? '' }),
  }));
  const figures: Column[] = [{ ...code!, align: 'start' }, ...amounts, ...money];
  const about = (line: LineWords): string => inTurn([line.sku, packsAndShelf(line, t)]);
  const others = [position, ...figures];
  if (tableWidth(others, cellsOf(lines, others), size) <= width * (1 - LEAST_FOR_NAME))
    return [position, itemColumn(t, (line) => [about(line)]), ...figures];

  const listed = ({ values }: LineWords): string =>
    inTurn(listedValues(values).map(({ label, value }) => `${label}: ${value}`.replaceAll(' ', '\u00a0')));
  return [position, itemColumn(t, (line) => [about(line), listed(line)]), ...amounts];
}

function cellsOf(lines: readonly LineWords[], columns: readonly Column[]): TableCell[][] {
  return lines.map((line) => columns.map(({ cell }) => cell(line)));
}

function linePieces(
  line: LineWords,
  cells: TableCell[],
  table: RuledTable,
  size: number,
  t: Translate,
): Piece[] {
  const font = { size };
  const lots = lotRows(line, font, table.noteWidth, t);
  if (lots.length === 0) return [table.row(cells)];
  const open = { below: 0, under: 0 };
  const goesOn = t('printing.paper.continued', { position: line.position });
  const resumption = table.note(text(goesOn, { size, bold: true }), open);
  return [
    { ...table.row(cells, open), keepWithNext: true },
    ...lots.map((row, at) => ({
      ...table.note(text(inTurn(row), font), { above: 0, ...(at < lots.length - 1 && open) }),
      resumption,
    })),
  ];
}

/** The lines in a box that their totals close, which leaves no room to write in another. */
export function sheetTable(
  { lines, totals }: RecordWords,
  width: number,
  type: { body: number; small: number },
  t: Translate,
): Piece[] {
  const isChallan = lines.some(({ values }) => values.length > 0);
  const size = isChallan ? type.body - 1 : type.body;
  const columns = isChallan ? challanColumns(lines, width, size, t) : plainColumns(lines, t);
  const rows = cellsOf(lines, columns);
  const totalRows = totals.flatMap(({ label, sums }) =>
    (sums.length > 0 ? sums : [{ amount: '', unit: '' }]).map((sum, at) => {
      const parts = { ...sum, label: at === 0 ? label : '' };
      return columns.map(({ total }) => (total ? { text: parts[total], note: '', bold: true } : ''));
    }),
  );
  const table = ruledTable(columns, [...rows, ...totalRows], { width, size, boxed: true });
  return [
    ...keepLast(lines.flatMap((line, at) => linePieces(line, rows[at]!, table, type.small, t))),
    ...totalRows.map((cells, at) => {
      const opens = at === 0 ? { over: 1 } : { above: 0 };
      const closes = at === totalRows.length - 1 ? { under: 2 } : { below: 0, under: 0 };
      return { ...table.row(cells, { ...opens, ...closes }), keepWithNext: true };
    }),
  ];
}
