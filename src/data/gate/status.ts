import { sql, type SQL } from 'drizzle-orm';

/** When a record named `entry` happened at the gate: on a guard's phone, or else as it was entered here. */
export const GATE_TIME: SQL<number> = sql`coalesce(entry.gate_at, entry.entered_at)`;

/** For `IN`: the id of a pass, and of every pass that it stands in for. */
export function tripOf(passId: SQL): SQL {
  return sql`(WITH RECURSIVE trip(id) AS (SELECT ${passId}
    UNION SELECT earlier.replaces_id FROM trip JOIN records AS earlier ON earlier.id = trip.id WHERE earlier.replaces_id IS NOT NULL)
    SELECT id FROM trip)`;
}

/** When the pass was first marked as left. It needs `records` in the query. */
export const leftAt: SQL<number | null> = sql`(SELECT min(${GATE_TIME}) FROM records AS entry
  WHERE entry.parent_id = records.id AND entry.kind = 'gateLeft')`;
