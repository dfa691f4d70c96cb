import type { ReportArgs, ReportSource } from '@/data/reports/reading';
import type { ReportBasis } from '@/data/reports/restatements';
import type { Features } from '@/data/settings/features';
import type { Period } from '@/domain/day';
import type { PeriodPreset } from '@/domain/period-presets';
import type { Cell } from '@/spreadsheets/table';
import type { Tone } from '@/ui/controls/Tag';

import type { ColumnName, ReportColumn } from './parts';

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
  'expiry',
  'reorder',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export type Scope = Pick<ReportArgs, 'itemId' | 'partyId' | 'storeId'>;

export type Filter = 'period' | 'store' | 'item' | 'party';
export const USUAL_FILTERS: readonly Filter[] = ['period', 'store'];

export interface ReportChoice {
  name: ReportName;
  /** Left out, it is the report's usual one. A preset moves on at midnight. */
  period?: Period | PeriodPreset | null;
  scope?: Scope;
}

export type RowLink = { recordId: number } | { itemId: number } | { lotId: number } | { ledger: Scope };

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
  /** Left out, they are the usual ones. */
  filters?: readonly Filter[];
  /** Which late entries and changes of date alter its figures. Left out for a report of how things stand now. */
  restatedBy?: ReportBasis;
  /** It is listed only in books that use this. */
  needs?: keyof Features;
  source: ReportSource<Row>;
  view(row: Row, previous: Row | undefined, scope?: Scope): RowView;
  columns(): ReportColumn[];
  /** The columns that say what a group's heading does, and which a table leaves out while it shows headings. */
  inHeading?: readonly ColumnName[];
  cells(row: Row): Cell[];
  /** The totals of a row's group, for an export to list below its table. */
  total?(row: Row, previous: Row | undefined): string | undefined;
}
