import { sql, type SQL } from 'drizzle-orm';

import type { Day } from '@/domain/day';
import { kindsWith, type RecordKind } from '@/domain/records/kinds';
import type { RecordStatus } from '@/domain/records/record';

// A record never changes, so its state is read from the records that name it. These all need `records` in the query.

/** A list for `kind IN`. */
export function kindList(kinds: readonly RecordKind[]): SQL {
  return sql.raw(`(${kinds.map((kind) => `'${kind}'`).join(', ')})`);
}

export const isUndone: SQL = sql`EXISTS (SELECT 1 FROM records AS child WHERE child.parent_id = records.id AND child.kind = 'undo')`;

export const recordStatus: SQL<RecordStatus> = sql`iif(${isUndone}, 'cancelled', 'issued')`;

export const dueNow: SQL<Day | null> = sql`coalesce((SELECT child.due_on FROM records AS child
  WHERE child.parent_id = records.id AND child.kind = 'dueChange' ORDER BY child.id DESC LIMIT 1), records.due_on)`;

/** Passes with something still out. It leads the query, so no settled pass is read. */
export const isOpen: SQL = sql`records.id IN (SELECT record_id FROM outstanding)`;

export function isOverdueOn(day: Day): SQL {
  return sql`(${isOpen} AND nullif(${dueNow}, '') < ${day})`;
}

export const recordReason: SQL<string> = sql`iif(records.kind IN ${kindList(kindsWith('crossing'))}, '', records.remarks)`;
