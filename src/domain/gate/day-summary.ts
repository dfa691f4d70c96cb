import type { BookRecord, Line } from '../records/record';

/** The first rows of a list. */
export interface Some<Row> {
  rows: Row[];
  total: number;
}

export type NamedAmount = Pick<Line, 'name' | 'quantity' | 'unit'>;

export interface DayRecord extends Pick<
  BookRecord,
  'kind' | 'number' | 'status' | 'day' | 'partyName' | 'vehicleNo' | 'dueNow' | 'toStoreName'
> {
  parent: Pick<BookRecord, 'kind' | 'number'> | null;
  reason: string;
  leftAt: number | null;
  goods: Some<NamedAmount>;
}

export interface DaySummary {
  business: string;
  sample: boolean;
  now: number;
  passes: Some<DayRecord>;
  transfers: Some<DayRecord>;
  deliveries: Some<DayRecord>;
  /** Their goods are changes to stock, with a sign. */
  adjustments: Some<DayRecord>;
  /** Their goods are what is still out. */
  overdue: Some<DayRecord>;
  low: Some<NamedAmount>;
  /** Of the newest record of any kind, which vouches for all before it. */
  seal: string | null;
}
