import { sql } from 'drizzle-orm';

import type { Finding, RecordFault } from '@/domain/audit/finding';
import { KINDS } from '@/domain/records/kinds';

import { RECORDS, recordsWhere, within, type Check } from './check';
import { IS_OLDER_RETURN, isUndone, kindIs, LOTS, MOVEMENTS_DIFFER, UNSETTLED } from './movements';

const UNDOABLE = Object.entries(KINDS).flatMap(([kind, { undo }]) => (undo ? [`'${kind}'`] : []));

const inLots = (which: string): string =>
  `(SELECT total(value ->> 'quantity') FROM json_each(${LOTS}) WHERE type = 'object' AND ${which})`;

/** How much of a line is of the lot that row `o` of `outstanding` holds. */
const OF_ITS_LOT = `iif(o.lot_id = 0, quantity - ${inLots('true')}, ${inLots("value ->> 'id' = o.lot_id")})`;

/** The condition under which a record `r` has each fault. */
const FAULTS = {
  linesMissing: 'r.line_count <> (SELECT count(*) FROM lines WHERE record_id = r.id)',

  movementsDiffer: MOVEMENTS_DIFFER,

  outstandingDiffers: `
    EXISTS (SELECT 1 FROM outstanding o WHERE o.record_id = r.id AND (r.due_on IS NULL OR NOT EXISTS (
      SELECT 1 FROM lines WHERE record_id = r.id AND position = o.position AND item_id IS o.item_id)
      OR o.quantity > (
        SELECT total(iif(record_id = r.id, 1, -1) * ${OF_ITS_LOT}) FROM lines
        WHERE record_id = r.id AND position = o.position
          OR record_id IN (SELECT id FROM records s WHERE parent_id = r.id AND NOT ${isUndone('s.id')}) AND settles = o.position)))
    OR r.due_on IS NOT NULL AND EXISTS (SELECT 1 FROM lines l WHERE l.record_id = r.id
      AND (SELECT total(quantity) FROM outstanding WHERE record_id = r.id AND position = l.position)
        <> min(${UNSETTLED}, iif(${isUndone('r.id')}, 0, l.quantity)))`,

  settlementStray: `iif(${kindIs('r.kind', 'settles')},
    NOT EXISTS (SELECT 1 FROM records WHERE id = r.parent_id AND kind = 'pass' AND due_on IS NOT NULL)
    OR EXISTS (SELECT 1 FROM lines l WHERE l.record_id = r.id AND l.made_from IS NULL AND NOT EXISTS (
      SELECT 1 FROM lines WHERE record_id = r.parent_id AND position = l.settles AND item_id IS l.item_id)),
    r.line_count > 0 AND r.parent_id IS NOT NULL)`,

  cancellationWrong: `
    r.kind = 'undo' AND NOT EXISTS (SELECT 1 FROM records WHERE id = r.parent_id AND kind IN (${UNDOABLE.join(', ')}))
    OR r.replaces_id IS NOT NULL AND NOT ${isUndone('r.replaces_id')}`,

  dayWrong: `r.day IS NOT coalesce(
    (SELECT new_day FROM records WHERE parent_id = r.id AND kind = 'dateChange' ORDER BY id DESC LIMIT 1),
    iif(${IS_OLDER_RETURN}, (SELECT day FROM movements WHERE record_id = r.id), NULL), r.first_day)`,

  counterBehind: `r.number <> '' AND NOT EXISTS (
    SELECT 1 FROM series WHERE id = r.series_id AND r.sequence BETWEEN 1 AND highest AND highest < next_number)`,
} satisfies Partial<Record<RecordFault, string>>;

const ANY_FAULT = Object.values(FAULTS).join(' OR ');

/** One pass over a range finds whether anything is wrong, and only then is each fault looked for. */
export const recordsKeepRules: Check = {
  ...RECORDS,
  async run(db, range) {
    // The iif keeps SQLite to the range, and off the indexes that the conditions suggest.
    const faulty = (code: RecordFault, condition: string): Promise<Finding[]> =>
      recordsWhere(db, code, sql`${within('r.id', range)} AND iif(${sql.raw(condition)}, 1, 0)`);
    const findings: Finding[] = [];
    if ((await faulty('sealBroken', ANY_FAULT)).length === 0) return findings;
    for (const [code, condition] of Object.entries(FAULTS))
      findings.push(...(await faulty(code as RecordFault, condition)));
    return findings;
  },
};
