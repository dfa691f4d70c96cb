import type { Db, Books } from '@/data/books/books';
import { listCountLines, type CountLine, type CountProgress } from '@/data/counts/count-lines';
import { currentLetterhead } from '@/data/settings/business';
import { dayOf } from '@/domain/day';
import { MAX_PRINTED_ROWS } from '@/domain/printing/paper';
import type { Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { formatQuantity } from '@/i18n/format';
import { t, type Translate } from '@/i18n/t';
import { queryPages, type Table } from '@/spreadsheets/table';

import type { Printout } from './layout/printout';
import { getPrintContext, inPrintLocale } from './print-context';
import { checkPrintable, tablePages } from './table-pages';

export function countSheetName({ startedAt }: CountProgress, translate: Translate = t): string {
  return translate('counts.sheetName', { day: dayOf(startedAt) });
}

/** The book figure's column or cell, unless the count hides it. */
function bookPart<T>({ hideBook }: CountProgress, part: T): T[] {
  return hideBook ? [] : [part];
}

function cells<T>(count: CountProgress, line: CountLine, write: (quantity: Quantity) => T): (string | T)[] {
  const { sku, name, unit, quantity, entry } = line;
  const book = bookPart(count, write(entry?.book ?? quantity));
  return [sku, name, unit.code, ...book, entry ? write(entry.counted) : ''];
}

/** The sheet that goes round the shelves, with a box to write each figure in. */
export async function readCountSheet(db: Db, count: CountProgress): Promise<Result<Printout>> {
  const printable = checkPrintable(count.counted + count.uncounted);
  if (!printable.ok) return printable;
  const context = await getPrintContext(db);
  const words = context.t;
  const { rows } = await listCountLines(db, { countId: count.id, view: 'all', size: MAX_PRINTED_ROWS });
  const business = (await currentLetterhead(db))?.name ?? '';
  return inPrintLocale(context, () =>
    tablePages(
      {
        name: countSheetName(count, words),
        title: words('counts.sheet'),
        subtitle: `${count.category ?? words('counts.allItems')} · ${words('counts.started', { at: count.startedAt })}`,
        business,
        columns: [
          { title: words('counts.columns.sku') },
          { title: words('counts.columns.item'), grow: true },
          { title: words('counts.columns.unit') },
          ...bookPart(count, { title: words('counts.columns.book'), align: 'end' as const }),
          { title: words('counts.columns.counted'), align: 'end', writeIn: true },
        ],
        rows: rows.map((line) => cells(count, line, formatQuantity)),
        notes: [words('counts.countedBy')],
      },
      context,
    ),
  );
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
        cells(count, line, (quantity) => quantity).map((cell) => (cell === '' ? null : cell)),
      ),
  };
}
