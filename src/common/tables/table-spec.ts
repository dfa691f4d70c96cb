import { ONE, quantityText, type Quantity } from '@/domain/quantity';
import { locale } from '@/i18n/locale';
import type { Cell, ColumnType, Table } from '@/spreadsheets/table';

export const WIDE = 40;

/** A table's columns, each with the cell that it takes from a row. False stands for one that these books do not use. */
export type Spec<Row> = readonly (
  readonly [heading: string, type: ColumnType, cell: (row: Row) => Cell, width?: number] | false
)[];

export function tableOf<Row>(
  spec: Spec<Row>,
  pages: (cells: (row: Row) => Cell[]) => ReturnType<Table['pages']>,
): Table {
  const used = spec.filter((column) => column !== false);
  return {
    columns: used.map(([heading, type, , width]) => ({ heading, type, width })),
    pages: () => pages((row) => used.map(([, , cell]) => cell(row))),
  };
}

/** Looks each label up once, since a table repeats a few of them in every row. */
export function labels<Row>(lookUp: (row: Row) => string, keyOf: (row: Row) => string): (row: Row) => string {
  const known: Record<string, string> = {};
  return (row) => (known[keyOf(row)] ??= lookUp(row));
}

/** Facts that share a cell. Unlike a screen's line it has no hidden direction marks, which would defeat a look-up. */
export function inOneCell(...facts: (string | false | null)[]): string {
  return withoutMarks(facts.filter(Boolean).join(' · '));
}

export function withoutMarks(words: string): string {
  return words.replace(/[\u200e\u200f\u2066-\u2069]/g, '');
}

/** "B: 25 · A: 5", or only the codes where the quantities go without saying. */
export function lotsCell(lots: readonly { code: string; quantity: Quantity }[], total: Quantity): string {
  const plain = lots.every(({ quantity }) => quantity === ONE || quantity === total);
  return inOneCell(
    ...lots.map(({ code, quantity }) =>
      plain ? code : `${code}: ${quantityText(quantity, locale().decimalMark)}`,
    ),
  );
}
