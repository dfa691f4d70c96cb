import { KINDS, kindsWith } from '@/domain/records/kinds';

import { NO_SEAL } from '../records/seal-text';

// Conditions on a record `r`, which work out its movements again from its lines.

function byKind(rule: 'type' | 'sign'): string {
  const cases = Object.entries(KINDS).flatMap(([kind, { moves }]) =>
    moves ? [`WHEN '${kind}' THEN ${rule === 'type' ? `'${moves.type}'` : moves.sign}`] : [],
  );
  return `CASE r.kind ${cases.join(' ')} END`;
}

export function kindIs(column: string, trait: Parameters<typeof kindsWith>[0]): string {
  return `${column} IN ('${kindsWith(trait).join("', '")}')`;
}

export const isUndone = (id: string): string =>
  `EXISTS (SELECT 1 FROM records WHERE parent_id = ${id} AND kind = 'undo')`;

/** What line `l` of a returnable pass comes to after its returns and write-offs. */
export const UNSETTLED = `(l.quantity - (
  SELECT total(sl.quantity) FROM records s CROSS JOIN lines sl
  WHERE s.parent_id = l.record_id AND sl.record_id = s.id AND sl.settles = l.position AND NOT ${isUndone('s.id')}))`;

/** Its first day is the date that was typed on it, and its goods count on the day on which it was recorded. */
export const IS_OLDER_RETURN = `(r.kind = 'return' AND r.seal_version = ${NO_SEAL})`;

/** Nearly every record has one movement for each line, in the same order, and that is quick to see. */
const FOLLOWS_LINES = `r.line_count > 0 AND r.to_store_id IS NULL AND r.line_count = (
  SELECT count(*)
  FROM (SELECT min(id) - 1 AS before, count(*) AS posted, ${byKind('type')} AS type, ${byKind('sign')} AS sign
    FROM movements WHERE record_id = r.id) own
  CROSS JOIN lines l CROSS JOIN movements m ON m.id = own.before + l.position
  WHERE own.posted = r.line_count AND l.record_id = r.id AND +m.record_id = r.id AND +m.item_id = l.item_id
    AND m.delta = own.sign * l.quantity AND m.type = own.type AND +m.day = r.first_day AND l.book IS NULL
    AND m.store_id = r.store_id AND m.lot_id = 0 AND l.lots IS NULL)`;

const OF_STOCK = 'record_id = r.id AND item_id IS NOT NULL AND used_up IS NOT 1';
export const LOTS = 'iif(json_valid(lots), lots, NULL)';

/**
 * Each line's change by lot. A figure has one lot at most. Of any other line, what its lots leave has no lot.
 * Giving lots to earlier stock only moves it from no lot to those.
 */
const LINES_BY_LOT = `
  SELECT item_id, book, iif(book IS NULL, 0, coalesce(${LOTS} ->> '$[0].id', 0)) AS lot_id,
    coalesce(quantity - book, ${byKind('sign')} * quantity) AS delta
  FROM lines WHERE ${OF_STOCK} AND r.kind <> 'lotsGiven'
  UNION ALL
  SELECT item_id, book, iif(side = 1, lot.value ->> 'id', 0), side * ${byKind('sign')} * (lot.value ->> 'quantity')
  FROM lines, json_each(${LOTS}) lot, (SELECT 1 AS side UNION ALL SELECT -1)
  WHERE ${OF_STOCK} AND book IS NULL AND lot.type = 'object'`;

/** A deletion's one line stands for every store and lot. */
const PLACE = `iif(r.kind = 'deletion', NULL, store_id || ' ' || lot_id)`;

/** What the record calls for, less what it posted, leaves something. A change of date must come to nothing. */
const SUMS_DIFFER = `EXISTS (
  SELECT 1 FROM (
    SELECT item_id, iif(book IS NULL AND ${kindIs('r.kind', 'figures')}, 'opening', ${byKind('type')}) AS type,
      'entry' AS effect, ${PLACE} AS place, side * delta AS delta
    FROM (${LINES_BY_LOT}), (SELECT r.store_id AS store_id, 1 AS side UNION ALL SELECT r.to_store_id, -1)
    WHERE store_id IS NOT NULL
    UNION ALL
    SELECT l.item_id, 'issue', 'undo', NULL, ${UNSETTLED} FROM records loan CROSS JOIN lines l
    WHERE r.kind = 'undo' AND loan.id = r.parent_id AND loan.due_on IS NOT NULL AND l.record_id = loan.id
      AND l.item_id IS NOT NULL
    UNION ALL
    SELECT m.item_id, m.type, 'undo', NULL, -m.delta FROM records undone CROSS JOIN movements m
    WHERE r.kind = 'undo' AND undone.id = r.parent_id AND undone.due_on IS NULL AND +m.record_id < r.id AND m.id IN (
      SELECT id FROM movements WHERE record_id = undone.id AND +source_id = undone.id
      UNION ALL SELECT id FROM movements WHERE source_id = undone.id AND source_id <> record_id)
    UNION ALL
    SELECT item_id, type, effect, iif(effect = 'entry', ${PLACE}, NULL), -delta FROM movements m WHERE record_id = r.id
      AND NOT (effect = 'takeUp' AND redated IS NULL AND EXISTS (
        SELECT 1 FROM lines INDEXED BY lines_item WHERE item_id = m.item_id AND record_id = m.source_id AND book IS NOT NULL)))
  GROUP BY item_id, type, effect, place HAVING total(delta) <> 0)`;

const ON_ANOTHER_DAY = `NOT ${IS_OLDER_RETURN} AND EXISTS (
  SELECT 1 FROM movements WHERE record_id = r.id AND effect <> 'takeUp' AND redated IS NULL AND day <> r.first_day)`;

export const MOVEMENTS_DIFFER = `iif(${FOLLOWS_LINES}, 0, ${SUMS_DIFFER} OR ${ON_ANOTHER_DAY})`;
