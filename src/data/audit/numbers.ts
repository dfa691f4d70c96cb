import { sql, type SQL } from 'drizzle-orm';

import { MAX_FINDINGS, type Finding } from '@/domain/audit/finding';
import { SERIES_KINDS } from '@/domain/records/kinds';
import { recordNumber } from '@/domain/records/series';

import { within, type Check } from './check';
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

/** Every number up to a series' highest is accounted for when no record, gap or counter has a hole below it. */
function noHoleBelow(table: string, seriesId: string, number: string): Check {
  return {
    table,
    key: 'id',
    rowsPerStep: 5000,
    run: (db, range) =>
      runsAsFindings(
        db,
        'numbersUnexplained',
        sql`SELECT t.series_id, t.number - 1 AS last, 1 + max(
            coalesce((SELECT max(sequence) FROM records WHERE series_id = t.series_id AND sequence < t.number), 0),
            coalesce((SELECT max(last) FROM gaps WHERE series_id = t.series_id AND first < t.number), 0)) AS first
          FROM (SELECT ${sql.raw(`${seriesId} AS series_id, ${number} AS number FROM ${table}`)}
            WHERE ${within('id', range)} AND ${sql.raw(`+${seriesId}`)} IS NOT NULL) t`,
      ),
  };
}

const gapsAreEmpty: Check = {
  table: 'gaps',
  key: 'id',
  rowsPerStep: 500,
  run: (db, range) =>
    runsAsFindings(
      db,
      'gapOverlaps',
      sql`SELECT series_id, first, last FROM gaps g WHERE ${within('id', range)} AND (
        last > (SELECT highest FROM series WHERE id = g.series_id)
        OR EXISTS (SELECT 1 FROM records WHERE series_id = g.series_id AND sequence BETWEEN g.first AND g.last)
        OR EXISTS (SELECT 1 FROM gaps WHERE series_id = g.series_id AND id < g.id AND first <= g.last AND last >= g.first))`,
    ),
};

const everyKindHasSeries: Check = {
  table: 'series',
  key: 'id',
  rowsPerStep: 5000,
  async run(db) {
    const kinds = (await db.values<[string]>(sql`SELECT kind FROM series WHERE current = 1`)).flat();
    return SERIES_KINDS.every((kind) => kinds.includes(kind)) ? [] : [{ code: 'noSeries' }];
  },
};

export const numberChecks: Check[] = [
  noHoleBelow('records', 'series_id', 'sequence'),
  noHoleBelow('gaps', 'series_id', 'first'),
  noHoleBelow('series', 'id', 'highest + 1'),
  gapsAreEmpty,
  everyKindHasSeries,
];
