import { dayOf } from '@/domain/day';
import type { SheetLine } from '@/domain/printing/count-sheet';
import type { Result } from '@/domain/problem';
import { formatQuantity } from '@/i18n/format';
import { inTurn } from '@/i18n/order';
import { t, type Translate } from '@/i18n/t';

import type { Printout } from './layout/printout';
import type { TableCell, TableColumn } from './layout/table';
import { inPrintLocale, type PrintContext } from './print-context';
import { tablePages } from './table-pages';

interface SheetCount {
  startedAt: number;
  category: string | null;
  hideBook: boolean;
}

export function countSheetName({ startedAt }: SheetCount, translate: Translate = t): string {
  return translate('counts.sheetName', { day: dayOf(startedAt) });
}

interface Column extends TableColumn {
  cell(line: SheetLine): TableCell;
}

function lotCell({ lot }: SheetLine, words: Translate): TableCell {
  if (!lot) return '';
  const note = lot.expiresOn ? words('printing.paper.expires', { day: lot.expiresOn }) : '';
  return { text: lot.code || words('printing.paper.noLot'), note };
}

function columnsOf({ hideBook }: SheetCount, lines: readonly SheetLine[], words: Translate): Column[] {
  const columns: (Column | false)[] = [
    lines.some(({ shelf }) => shelf) && {
      title: words('printing.paper.shelf'),
      bold: true,
      cell: ({ shelf }) => shelf,
    },
    { title: words('counts.columns.sku'), cell: ({ sku }) => sku },
    { title: words('counts.columns.item'), grow: true, cell: ({ name }) => name },
    lines.some(({ lot }) => lot) && {
      title: words('printing.paper.lot'),
      cell: (line) => lotCell(line, words),
    },
    { title: words('counts.columns.unit'), cell: ({ unit }) => unit },
    !hideBook && {
      title: words('counts.columns.book'),
      align: 'end',
      whole: true,
      cell: ({ book }) => formatQuantity(book),
    },
    {
      title: words('counts.columns.counted'),
      align: 'end',
      writeIn: true,
      cell: ({ counted }) => (counted === null ? '' : formatQuantity(counted)),
    },
  ];
  return columns.filter((column) => column !== false);
}

/** The sheet that goes round the shelves, with a box to write each figure in. */
export function countPages(
  count: SheetCount,
  lines: readonly SheetLine[],
  { business, store }: { business: string; store: string },
  context: PrintContext,
): Result<Printout> {
  const words = context.t;
  const columns = columnsOf(count, lines, words);
  return inPrintLocale(context, () =>
    tablePages(
      {
        name: countSheetName(count, words),
        title: words('counts.sheet'),
        subtitle: inTurn([
          store,
          count.category ?? words('counts.allItems'),
          words('counts.started', { at: count.startedAt }),
        ]),
        business,
        columns,
        rows: lines.map((line) => columns.map(({ cell }) => cell(line))),
        notes: [words('counts.countedBy')],
      },
      context,
    ),
  );
}
