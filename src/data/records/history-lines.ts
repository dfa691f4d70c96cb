import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Day } from '@/domain/day';

import { listHistory, outOfLine, type RecordLine, type HistoryFilter, type HistoryRow } from './history';
import type { Db } from '../books/books';
import { inSet, jsonRows } from '../books/sets';
import type { Reader } from '../reports/reading';
import { BATCH_ROWS } from '../reports/sizes';
import { lines, records } from '../schema';

type Head = typeof records.$inferSelect &
  Record<'parentNumber' | 'replacesNumber' | 'undoneFor', string | null> & { undoneOn: Day | null };

export type WholeHead = Head & HistoryRow;

export interface HistoryLine {
  /** The same object for all lines of a record. */
  record: WholeHead;
  line: typeof lines.$inferSelect & Pick<RecordLine, 'out'>;
}

function headsOf(db: Db, ids: number[]): Promise<Head[]> {
  const ofOther = (column: string, where: string): SQL<string | null> =>
    sql`${sql.raw(`(SELECT other.${column} FROM records AS other WHERE ${where})`)}`;
  const undoes = `other.parent_id = records.id AND other.kind = 'undo'`;
  return db
    .select({
      ...getTableColumns(records),
      parentNumber: ofOther('number', 'other.id = records.parent_id'),
      replacesNumber: ofOther('number', 'other.id = records.replaces_id'),
      undoneOn: ofOther('day', undoes),
      undoneFor: ofOther('remarks', undoes),
    })
    .from(records)
    .where(inSet(records.id, ids));
}

/** Up to a batch of one record's lines, from this position on. */
type Run = [recordId: number, first: number];

/** A count may have a line for every item, so batches are sized by their number of lines, and not of records. */
function batchesOf(rows: readonly HistoryRow[]): Run[][] {
  const batches: Run[][] = [];
  let room = 0;
  for (const { id, lineCount } of rows) {
    for (let first = 1; first <= lineCount; first += BATCH_ROWS) {
      if (room <= 0) {
        batches.push([]);
        room = BATCH_ROWS;
      }
      batches.at(-1)?.push([id, first]);
      room -= lineCount + 1 - first;
    }
  }
  return batches;
}

function linesOf(db: Db, runs: Run[]): Promise<HistoryLine['line'][]> {
  const first = sql`(run.value ->> 1)`;
  return db
    .select({ ...getTableColumns(lines), out: outOfLine })
    .from(sql`${jsonRows(runs)} AS run`)
    .crossJoin(lines)
    .where(
      and(
        eq(lines.recordId, sql`run.value ->> 0`),
        between(lines.position, first, sql`${first} + ${BATCH_ROWS - 1}`),
      ),
    )
    .orderBy(sql`run.key`, lines.position);
}

/** Every line of the records that History lists for this filter, in History's order. */
export async function* historyLines(books: Reader, filter: HistoryFilter): AsyncGenerator<HistoryLine[]> {
  let after: number | undefined;
  do {
    const { rows, next } = await books.read(listHistory, { ...filter, after, size: BATCH_ROWS });
    const listed = new Map(rows.map((row) => [row.id, row]));
    const heads = await books.read(headsOf, [...listed.keys()]);
    const whole = new Map(heads.map((head) => [head.id, { ...head, ...listed.get(head.id)! }]));
    for (const runs of batchesOf(rows))
      yield (await books.read(linesOf, runs)).map((line) => ({ line, record: whole.get(line.recordId)! }));
    after = next ?? undefined;
  } while (after !== undefined);
}
