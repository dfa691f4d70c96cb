import type { Db, Books } from '@/data/books/books';
import { listCountLines, type CountProgress } from '@/data/counts/count-lines';
import { currentLetterhead } from '@/data/settings/business';
import { MAX_PRINTED_ROWS } from '@/domain/printing/paper';
import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { bookPart, countPages, sheetCells } from '@/printouts/count-pages';
import type { Printout } from '@/printouts/layout/printout';
import { checkPrintable } from '@/printouts/table-pages';
import type { Table } from '@/spreadsheets/table';

import { getPrintContext } from './stored-context';
import { queryPages } from '../tables/query-pages';

export async function readCountSheet(db: Db, count: CountProgress): Promise<Result<Printout>> {
  const printable = checkPrintable(count.counted + count.uncounted);
  if (!printable.ok) return printable;
  const { rows } = await listCountLines(db, { countId: count.id, view: 'all', size: MAX_PRINTED_ROWS });
  const business = (await currentLetterhead(db))?.name ?? '';
  return countPages(count, rows, business, await getPrintContext(db));
}

/** The same sheet for a spreadsheet, where there are too many items to print. */
export function countSheetTable(books: Books, count: CountProgress): Table {
  return {
    columns: [
      { heading: t('counts.columns.sku'), type: 'text' },
      { heading: t('counts.columns.item'), type: 'text', width: 40 },
      { heading: t('counts.columns.unit'), type: 'text' },
      ...bookPart(count, { heading: t('counts.columns.book'), type: 'quantity' as const }),
      { heading: t('counts.columns.counted'), type: 'quantity' },
    ],
    pages: () =>
      queryPages(books, listCountLines, { countId: count.id, view: 'all' }, (line) =>
        sheetCells(count, line, (quantity) => quantity).map((cell) => (cell === '' ? null : cell)),
      ),
  };
}
