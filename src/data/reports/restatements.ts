import { sql, type SQL } from 'drizzle-orm';

import type { Day, Period } from '@/domain/day';
import { MOVEMENT_TYPES, type MovementType } from '@/domain/items/stock';
import type { RecordKind } from '@/domain/records/kinds';

import type { Db } from '../books/books';

const MOST_LISTED = 50;

/** A late entry, or a change of date. */
export interface Restatement {
  /** The record that was entered late or moved. */
  record: { id: number; kind: RecordKind; number: string };
  /** The day from which it was moved, or null for a late entry. */
  from: Day | null;
  to: Day;
  enteredAt: number;
  utcOffset: number;
}

export interface ReportBasis {
  /** The kind of record that the report shows, with its undoings. Left out, it shows movements of stock. */
  kind?: RecordKind;
  types?: readonly MovementType[];
  /** The report shows stock at the period's ends, which a change before its first day alters too. */
  balances?: boolean;
  /** The report shows what is out on loan, which any earlier loan or settlement alters, even if it moves no stock. */
  loans?: boolean;
  storeId?: number;
}

/** Whether a late entry or a change of date bears on the report. */
function bearsOn({
  from,
  to,
  kind,
  types = MOVEMENT_TYPES,
  balances,
  loans,
  storeId,
}: Period & ReportBasis): SQL {
  if (loans) {
    return sql`min(became, coalesce(was, became)) <= ${to} AND EXISTS (
      SELECT 1 FROM records WHERE id = iif(changed.kind = 'undo', changed.parent_id, changed.id)
      AND (kind IN ('return', 'writeOff') OR kind = 'pass' AND due_on IS NOT NULL))`;
  }
  const here = storeId === undefined ? sql`1` : sql`store_id = ${storeId}`;
  return kind
    ? sql`EXISTS (SELECT 1 FROM records WHERE id = iif(changed.kind = 'undo', changed.parent_id, changed.id)
            AND kind = ${kind} AND ${here})
          AND (was BETWEEN ${from} AND ${to} OR became BETWEEN ${from} AND ${to})`
    : sql`EXISTS (SELECT 1 FROM movements WHERE record_id = entry.id AND ${here}
          AND type IN ${types} AND +day BETWEEN ${balances ? '' : from} AND ${to})`;
}

/** The latest entries that changed the period's figures after the days themselves. */
export async function findRestatements(db: Db, report: Period & ReportBasis): Promise<Restatement[]> {
  const rows = await db.values<[string]>(sql`
    SELECT json_object('record', json_object('id', changed.id, 'kind', changed.kind, 'number', changed.number),
                       'from', was, 'to', became, 'enteredAt', entry.entered_at, 'utcOffset', entry.utc_offset)
    FROM (
      SELECT id, id AS changed_id, entered_at, utc_offset, NULL AS was, first_day AS became
      FROM records INDEXED BY records_late WHERE late = 1
      UNION ALL
      SELECT id, parent_id, entered_at, utc_offset, coalesce(
        (SELECT new_day FROM records AS earlier
         WHERE earlier.parent_id = records.parent_id AND earlier.kind = 'dateChange' AND earlier.id < records.id
         ORDER BY earlier.id DESC),
        (SELECT first_day FROM records AS moved WHERE moved.id = records.parent_id)), new_day
      FROM records WHERE kind = 'dateChange') AS entry
    CROSS JOIN records AS changed ON changed.id = changed_id
    WHERE max(became, coalesce(was, date(entry.entered_at / 1000 + entry.utc_offset * 60, 'unixepoch'))) >= ${report.from}
      AND ${bearsOn(report)}
    ORDER BY +entry.id DESC LIMIT ${MOST_LISTED}`);
  return rows.map(([json]) => JSON.parse(json) as Restatement);
}
