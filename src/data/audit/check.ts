import { sql, type SQL } from 'drizzle-orm';

import { MAX_FINDINGS, type Finding, type RecordFault } from '@/domain/audit/finding';

import type { Db } from '../books/books';

/** The rows whose key is above `after`, up to and including `upTo`. */
export interface IdRange {
  after: number;
  upTo: number;
}

/** The largest number that fits SQLite's integers. expo-sqlite binds every whole number as one. */
export const BEYOND_ANY_ID = 2 ** 63 - 1024;

/** A table that is walked in order of a whole-number key. */
export interface Walk {
  table: string;
  key: string;
  rowsPerStep: number;
}

/** One rule of the books, checked a range of rows at a time. A write between two ranges must not cause a finding. */
export interface Check extends Walk {
  run(db: Db, range: IdRange): Promise<Finding[]>;
  /** What can only be said once every range has been seen. */
  finish?(db: Db): Promise<Finding[]>;
}

export const RECORDS: Walk = { table: 'records', key: 'id', rowsPerStep: 1000 };

export function within(column: string, { after, upTo }: IdRange): SQL {
  return sql`${sql.raw(column)} > ${after} AND ${sql.raw(column)} <= ${upTo}`;
}

/** A finding for each record that meets the condition, in which the record is `r`. */
export async function recordsWhere(db: Db, code: RecordFault, condition: SQL): Promise<Finding[]> {
  const rows = await db.values<[number, string, number, string]>(sql`
    SELECT r.id, concat(r.number), iif(r.entered_at BETWEEN -1e14 AND 1e14, r.entered_at, 0), concat(coalesce(
      (SELECT nullif(number, '') FROM records WHERE id = r.parent_id),
      (SELECT name FROM lines WHERE record_id IN (r.id, r.parent_id))))
    FROM records r WHERE ${condition} ORDER BY r.id LIMIT ${sql.raw(String(MAX_FINDINGS))}`);
  return rows.map(([recordId, number, enteredAt, subject]) => ({
    code,
    recordId,
    number,
    enteredAt,
    subject,
  }));
}
