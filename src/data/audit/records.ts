import { sql, type SQL } from 'drizzle-orm';

import type { RecordFault } from '@/domain/audit/finding';

import { MAX_FINDINGS, within, type Check, type IdRange } from './check';

/** Names each document in the range that meets the condition, in which the document is `d`. */
function noRecordWhere(code: RecordFault, faulty: (range: IdRange) => SQL, rowsPerStep = 2000): Check {
  return {
    table: 'documents',
    rowsPerStep,
    async run(db, range) {
      const rows = await db.values<[number, string]>(sql`
        SELECT d.id, d.number FROM documents d WHERE ${within(sql`d.id`, range)} AND (${faulty(range)})
        ORDER BY d.id LIMIT ${MAX_FINDINGS}`);
      return rows.map(([recordId, number]) => ({ code, recordId, number }));
    },
  };
}

/** What line `l` of pass `d` still has out, after its returns and write-offs. */
const unsettled = sql`(l.quantity - CASE WHEN d.due_on IS NULL THEN 0 ELSE (
  SELECT coalesce(sum(sl.quantity), 0) FROM documents s CROSS JOIN lines sl
  WHERE s.parent_id = d.id AND sl.document_id = s.id AND sl.item_id = l.item_id) END)`;

/** The movements that the lines call for, less the movements there are, leave nothing. */
function movementsDiffer(range: IdRange): SQL {
  const linesInRange = sql`documents d CROSS JOIN lines l ON l.document_id = d.id WHERE ${within(sql`d.id`, range)}`;
  return sql`d.id IN (
    SELECT document_id FROM (
      SELECT l.document_id, l.item_id, 1 AS side, iif(d.kind = 'pass', 'issue', d.kind) AS type,
        CASE d.kind WHEN 'pass' THEN -l.quantity WHEN 'writeOff' THEN 0 WHEN 'count' THEN l.quantity - l.book
          ELSE l.quantity END AS delta
      FROM ${linesInRange}
      UNION ALL
      SELECT l.document_id, l.item_id, 1, iif(d.kind = 'pass', 'cancelReturn', 'cancelInward'),
        iif(d.kind = 'pass', ${unsettled}, -l.quantity)
      FROM ${linesInRange} AND d.status = 'cancelled'
      UNION ALL
      SELECT document_id, item_id, -1, type, delta FROM movements WHERE ${within(sql`document_id`, range)})
    WHERE delta IS NOT 0 GROUP BY document_id, item_id, type, delta HAVING sum(side) <> 0)`;
}

const outstandingDiffers = sql`
  EXISTS (SELECT 1 FROM outstanding o WHERE o.document_id = d.id AND (d.due_on IS NULL
    OR NOT EXISTS (SELECT 1 FROM lines WHERE document_id = d.id AND item_id = o.item_id)))
  OR d.due_on IS NOT NULL AND EXISTS (
    SELECT 1 FROM lines l LEFT JOIN outstanding o ON o.document_id = d.id AND o.item_id = l.item_id
    WHERE l.document_id = d.id
      AND (${unsettled} < 0 OR coalesce(o.quantity, 0) <> iif(d.status = 'issued', ${unsettled}, 0)))`;

const settlementStray = sql`
  (d.kind IN ('return', 'writeOff')) <> (d.parent_id IS NOT NULL)
  OR d.parent_id IS NOT NULL AND (
    NOT EXISTS (SELECT 1 FROM documents WHERE id = d.parent_id AND kind = 'pass' AND due_on IS NOT NULL)
    OR EXISTS (SELECT 1 FROM lines l WHERE l.document_id = d.id
      AND NOT EXISTS (SELECT 1 FROM lines WHERE document_id = d.parent_id AND item_id = l.item_id)))`;

const cancellationWrong = sql`
  d.status = 'cancelled' AND d.kind NOT IN ('pass', 'inward')
  OR (SELECT status FROM documents WHERE id = d.replaces_id) = 'issued'`;

const counterBehind = sql`NOT EXISTS (
  SELECT 1 FROM series WHERE id = d.series_id AND d.sequence BETWEEN 1 AND highest AND highest < next_number)`;

export const recordChecks: Check[] = [
  noRecordWhere(
    'linesMissing',
    () => sql`d.line_count <> (SELECT count(*) FROM lines WHERE document_id = d.id)`,
  ),
  noRecordWhere('movementsDiffer', movementsDiffer, 500),
  noRecordWhere('outstandingDiffers', () => outstandingDiffers),
  noRecordWhere('settlementStray', () => settlementStray),
  noRecordWhere('cancellationWrong', () => cancellationWrong),
  noRecordWhere('counterBehind', () => counterBehind),
];
