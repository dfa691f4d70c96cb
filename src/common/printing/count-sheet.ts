import type { Db, Books } from '@/data/books/books';
import type { CountProgress } from '@/data/counts/count-lines';
import { listSheetLines } from '@/data/printing/count-sheet';
import { currentLetterhead } from '@/data/settings/business';
import { getFeatures } from '@/data/settings/features';
import { listStores } from '@/data/stores/stores';
import type { SheetLine } from '@/domain/printing/count-sheet';
import { MAX_PRINTED_ROWS } from '@/domain/printing/paper';
import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { countPages } from '@/printouts/count-pages';
import type { Printout } from '@/printouts/layout/printout';
import { checkPrintable } from '@/printouts/table-pages';
import type { Cell, Table } from '@/spreadsheets/table';

import { getPrintContext } from './stored-context';
import { queryPages } from '../tables/query-pages';

export async function readCountSheet(db: Db, count: CountProgress): Promise<Result<Printout>> {
  const printable = checkPrintable(count.counted + count.uncounted);
  if (!printable.ok) return printable;
  const { rows } = await listSheetLines(db, { countId: count.id, size: MAX_PRINTED_ROWS });
  const business = (await currentLetterhead(db))?.name ?? '';
  const stores = (await getFeatures(db)).stores ? await listStores(db) : [];
  const store = stores.find(({ id }) => id === count.storeId)?.name ?? '';
  return countPages(count, rows, { business, store }, await getPrintContext(db));
}

type Column = Table['columns'][number] & { cell(line: SheetLine): Cell };

/** The same sheet for a spreadsheet, where there are too many rows to print. */
export async function countSheetTable(books: Books, count: CountProgress): Promise<Table> {
  const { shelves, lots } = await books.read(getFeatures);
  const all: (Column | false)[] = [
    shelves && { heading: t('printing.paper.shelf'), type: 'text', cell: ({ shelf }) => shelf || null },
    { heading: t('counts.columns.sku'), type: 'text', cell: ({ sku }) => sku },
    { heading: t('counts.columns.item'), type: 'text', width: 40, cell: ({ name }) => name },
    lots && { heading: t('printing.paper.lot'), type: 'text', cell: ({ lot }) => lot?.code || null },
    { heading: t('counts.columns.unit'), type: 'text', cell: ({ unit }) => unit },
    !count.hideBook && { heading: t('counts.columns.book'), type: 'quantity', cell: ({ book }) => book },
    { heading: t('counts.columns.counted'), type: 'quantity', cell: ({ counted }) => counted },
  ];
  const columns = all.filter((column) => column !== false);
  return {
    columns,
    pages: () =>
      queryPages(books, listSheetLines, { countId: count.id }, (line) =>
        columns.map(({ cell }) => cell(line)),
      ),
  };
}
