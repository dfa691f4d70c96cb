import { locale } from '@/i18n/locale';
import type { Cell } from '@/spreadsheets/table';

import type { ColumnName, ReportColumn } from '../definitions/parts';

export interface Sorting {
  /** The column's place among the report's columns. */
  at: number;
  falling: boolean;
}

/** A heading's first press sorts upwards, its second downwards, and its third brings back the report's own order. */
export function nextSorting(sorting: Sorting | null, at: number): Sorting | null {
  if (sorting?.at !== at) return { at, falling: false };
  return sorting.falling ? null : { at, falling: true };
}

/** Empty cells come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  cells: (row: Row) => Cell[],
  { at, falling }: Sorting,
): Row[] {
  const collator = new Intl.Collator(locale().tag, { numeric: true });
  const keyed = rows.map((row) => {
    const cell = cells(row)[at] ?? '';
    return { row, key: typeof cell === 'object' ? cell.at : cell };
  });
  keyed.sort(({ key: a }, { key: b }) => {
    if (a === '' || b === '') return Number(a === '') - Number(b === '');
    const order = typeof a === 'number' && typeof b === 'number' ? a - b : collator.compare(`${a}`, `${b}`);
    return falling ? -order : order;
  });
  return keyed.map(({ row }) => row);
}

/** Balances, thresholds and numbers of days mean nothing when they are added up. */
const SUMMED: readonly ColumnName[] = [
  'lines',
  'opening',
  'in',
  'out',
  'transferred',
  'adjusted',
  'closing',
  'change',
  'quantity',
  'issued',
  'sent',
  'returned',
  'usedUp',
  'lost',
  'made',
  'stillOut',
  'inStock',
  'shortfall',
];

/** Adds up a report as its rows arrive, with a row of totals for each unit. */
export class Tally {
  private readonly byUnit = new Map<Cell, Cell[]>();
  private readonly used = new Set<number>();
  private readonly unitAt: number;
  private readonly summed: boolean[];

  constructor(columns: readonly ReportColumn[]) {
    this.unitAt = columns.findIndex(({ name }) => name === 'unit');
    this.summed = columns.map(({ name }) => SUMMED.includes(name));
  }

  add(cells: readonly Cell[]): void {
    const unit = cells[this.unitAt] ?? null;
    const totals = this.byUnit.get(unit) ?? cells.map((_, at) => (at === this.unitAt ? unit : null));
    this.byUnit.set(unit, totals);
    cells.forEach((cell, at) => {
      if (cell !== null && cell !== '') this.used.add(at);
      if (this.summed[at] && cell !== null) totals[at] = Number(totals[at]) + Number(cell);
    });
  }

  totals(): Cell[][] {
    return [...this.byUnit.values()];
  }

  /** The places of the columns that hold anything. */
  usedColumns(): number[] {
    return [...this.used].sort((a, b) => a - b);
  }
}
