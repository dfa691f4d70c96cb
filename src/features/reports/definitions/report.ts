import type { Books } from '@/data/books/books';
import type { ReportArgs, ReportSource } from '@/data/reports/reading';
import type { ReportBasis } from '@/data/reports/restatements';
import type { Features } from '@/data/settings/features';
import type { Period } from '@/domain/day';
import type { PeriodPreset } from '@/domain/period-presets';
import type { Cell, Table } from '@/spreadsheets/table';
import type { Tone } from '@/ui/controls/Tag';

import type { ReportColumn } from './parts';

export const REPORT_NAMES = [
  'register',
  'notLeft',
  'summary',
  'ledger',
  'dispatch',
  'returnables',
  'jobWork',
  'adjustments',
  'losses',
  'reorder',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

/** Narrows the ledger to one item or one party. */
export type Scope = Pick<ReportArgs, 'itemId' | 'partyId'> & { label: string };

export interface ReportChoice {
  name: ReportName;
  /** Left out, it is the report's usual one. A preset moves on at midnight. */
  period?: Period | PeriodPreset | null;
  scope?: Scope;
}

export type RowLink = { recordId: number } | { itemId: number } | { ledger: Scope };

/** A row as the screen shows it. */
export interface RowView {
  /** Shown once, above the first of the rows that share it. */
  heading?: { title: string; detail: string; link?: RowLink };
  title: string;
  /** Lines of short facts, which a tablet runs together. Empty facts are left out. */
  details: (string | null | false)[][];
  amount?: string;
  /** Stands under the amount. */
  balance?: string;
  tag?: { label: string; tone: Tone; icon?: string };
  stock?: { quantity: number; threshold: number };
  figures?: [label: string, value: string][];
  link?: RowLink;
}

export interface Report<Row = unknown> {
  icon: string;
  /** Null is any date. */
  usualPeriod: PeriodPreset | null;
  /** Which late entries and changes of date alter its figures. Left out for a report of how things stand now. */
  restatedBy?: ReportBasis;
  /** It is listed only in books that use this. */
  needs?: keyof Features;
  source: ReportSource<Row>;
  view(row: Row, previous: Row | undefined, scope?: Scope): RowView;
  columns(): ReportColumn[];
  cells(row: Row): Cell[];
  /** The totals of a row's group, for a PDF to list below its table. */
  total?(row: Row, previous: Row | undefined): string | undefined;
}

export interface ReportTable extends Table {
  /** Of the pages that were last read. */
  totals(): string[];
}

/** The report for export. Each reading of its pages starts from the books as they are then. */
export function reportTable(report: Report, books: Books, args: ReportArgs): ReportTable {
  let totals: string[] = [];
  return {
    columns: report.columns(),
    totals: () => totals,
    async *pages() {
      let previous: unknown;
      totals = [];
      for await (const { rows } of report.source(books, args)) {
        for (const row of rows) {
          const total = report.total?.(row, previous);
          if (total) totals.push(total);
          previous = row;
        }
        yield rows.map((row) => report.cells(row));
      }
    },
  };
}
