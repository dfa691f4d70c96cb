import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Finding } from '@/domain/audit/finding';

import type { Db } from '../books/books';

/** The rows whose id is above `after`, up to and including `upTo`. */
export interface IdRange {
  after: number;
  upTo: number;
}

/**
 * One rule of the books, checked a range of one table's rows at a time. A range is judged only by what is read
 * with it, so a write between two ranges cannot cause a finding.
 */
export interface Check {
  table: string;
  rowsPerStep: number;
  /** The first failure makes the later ones meaningless. */
  firstOnly?: boolean;
  run(db: Db, range: IdRange): Promise<Finding[]>;
}

export const MAX_FINDINGS = 100;

export function within(column: SQLWrapper, { after, upTo }: IdRange): SQL {
  return sql`${column} > ${after} AND ${column} <= ${upTo}`;
}
