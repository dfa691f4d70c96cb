import { dayOf } from '@/domain/day';
import type { Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { formatQuantity } from '@/i18n/format';
import { t, type Translate } from '@/i18n/t';

import type { Printout } from './layout/printout';
import { inPrintLocale, type PrintContext } from './print-context';
import { tablePages } from './table-pages';

interface SheetCount {
  startedAt: number;
  category: string | null;
  hideBook: boolean;
}

interface SheetLine {
  sku: string;
  name: string;
  unit: { code: string };
  quantity: Quantity;
  entry: { book: Quantity; counted: Quantity } | null;
}

export function countSheetName({ startedAt }: SheetCount, translate: Translate = t): string {
  return translate('counts.sheetName', { day: dayOf(startedAt) });
}

/** The book figure's column or cell, unless the count hides it. */
export function bookPart<T>({ hideBook }: SheetCount, part: T): T[] {
  return hideBook ? [] : [part];
}

export function sheetCells<T>(
  count: SheetCount,
  line: SheetLine,
  write: (quantity: Quantity) => T,
): (string | T)[] {
  const { sku, name, unit, quantity, entry } = line;
  const book = bookPart(count, write(entry?.book ?? quantity));
  return [sku, name, unit.code, ...book, entry ? write(entry.counted) : ''];
}

/** The sheet that goes round the shelves, with a box to write each figure in. */
export function countPages(
  count: SheetCount,
  rows: readonly SheetLine[],
  business: string,
  context: PrintContext,
): Result<Printout> {
  const words = context.t;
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
        rows: rows.map((line) => sheetCells(count, line, formatQuantity)),
        notes: [words('counts.countedBy')],
      },
      context,
    ),
  );
}
