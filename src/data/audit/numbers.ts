import { sql, type SQL } from 'drizzle-orm';

import type { Finding } from '@/domain/audit/finding';
import { RECORD_KINDS } from '@/domain/records/record';
import { recordNumber } from '@/domain/records/series';

import { MAX_FINDINGS, within, type Check } from './check';
import type { Db } from '../books/books';

/** `runs` selects `series_id`, `first` and `last`. */
async function runsAsFindings(
  db: Db,
  code: 'numbersUnexplained' | 'gapOverlaps',
  runs: SQL,
): Promise<Finding[]> {
  const rows = await db.values<[string, number, number, number]>(sql`
    SELECT s.prefix, s.width, r.first, r.last FROM (${runs}) r CROSS JOIN series s ON s.id = r.series_id
    WHERE r.first <= r.last LIMIT ${MAX_FINDINGS}`);
  return rows.map(([prefix, width, first, last]) => ({
    code,
    first: recordNumber({ prefix, width }, first),
    last: recordNumber({ prefix, width }, last),
  }));
}

/** Every number up to a series' highest is accounted for when no document, gap or counter has a hole below it. */
function noHoleBelow(table: string, seriesId: string, number: string): Check {
  return {
    table,
    rowsPerStep: 5000,
    run: (db, range) =>
      runsAsFindings(
        db,
        'numbersUnexplained',
        sql`SELECT t.series_id, t.number - 1 AS last, 1 + max(
            coalesce((SELECT max(sequence) FROM documents WHERE series_id = t.series_id AND sequence < t.number), 0),
            coalesce((SELECT max(last) FROM gaps WHERE series_id = t.series_id AND first < t.number), 0)) AS first
          FROM (SELECT ${sql.raw(`${seriesId} AS series_id, ${number} AS number FROM ${table}`)}
            WHERE ${within(sql`id`, range)}) t`,
      ),
  };
}

const gapsAreEmpty: Check = {
  table: 'gaps',
  rowsPerStep: 500,
  run: (db, range) =>
    runsAsFindings(
      db,
      'gapOverlaps',
      sql`SELECT series_id, first, last FROM gaps g WHERE ${within(sql`id`, range)} AND (
        last > (SELECT highest FROM series WHERE id = g.series_id)
        OR EXISTS (SELECT 1 FROM documents WHERE series_id = g.series_id AND sequence BETWEEN g.first AND g.last)
        OR EXISTS (SELECT 1 FROM gaps WHERE series_id = g.series_id AND id < g.id AND first <= g.last AND last >= g.first))`,
    ),
};

export const numberChecks: Check[] = [
  noHoleBelow('documents', 'series_id', 'sequence'),
  noHoleBelow('gaps', 'series_id', 'first'),
  noHoleBelow('series', 'id', 'highest + 1'),
  gapsAreEmpty,
];

export async function everyKindHasSeries(db: Db): Promise<Finding[]> {
  const kinds = await db.values(sql`SELECT kind FROM series WHERE current = 1`);
  return kinds.length === RECORD_KINDS.length ? [] : [{ code: 'noSeries' }];
}
