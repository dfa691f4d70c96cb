import { and, between, eq, inArray, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { dayOf, type Day, type Period } from '@/domain/day';
import type { RecordTime } from '@/domain/records/record';
import { recordNumber } from '@/domain/records/series';

import {
  ALL_DAYS,
  idSpan,
  inPages,
  inPeriod,
  newestId,
  type Batches,
  type Reader,
  type ReportArgs,
  type Span,
} from './reading';
import { BATCH_ROWS } from './sizes';
import { entry } from './stages';
import type { Db } from '../books/books';
import { leftAt } from '../gate/status';
import type { StoredSeries } from '../records/series';
import { records, gaps, series } from '../schema';

type Gap = typeof gaps.$inferSelect;
type PassFacts =
  | 'id'
  | 'number'
  | 'day'
  | 'late'
  | 'paperNumber'
  | 'enteredAt'
  | 'utcOffset'
  | 'partyName'
  | 'partyCompany'
  | 'vehicleNo'
  | 'reference'
  | 'lineCount'
  | 'storeId'
  | 'storeName'
  | 'seal';

export interface RegisterPass extends Pick<typeof records.$inferSelect, PassFacts> {
  entry: 'pass';
  sequence: number;
  leftAt: number | null;
  undoing: (RecordTime & { reason: string }) | null;
  /** Numbered between two passes of the period but dated outside it, as a late entry can be. */
  outsidePeriod: boolean;
}

export interface RegisterGap {
  entry: 'gap';
  first: string;
  last: string;
  count: number;
  /** `missing` means that nothing in the books explains it. */
  reason: Gap['reason'] | 'missing';
  recordedAt: number | null;
}

export type RegisterRow = RegisterPass | RegisterGap;

/** Takes in the unexplained numbers just before the span, and those after it if it ends the series. */
async function widen(db: Db, of: StoredSeries, recorded: Gap[], span: Span): Promise<Span> {
  const [before, after] = await db.get<[number | null, number | null]>(sql`
    SELECT (SELECT max(sequence) FROM records WHERE series_id = ${of.id} AND sequence < ${span.first}),
           (SELECT min(sequence) FROM records WHERE series_id = ${of.id} AND sequence > ${span.last} AND sequence <= ${of.highest})`);
  const earlierGaps = recorded.map((gap) => gap.last).filter((last) => last < span.first);
  const endsSeries = after === null && recorded.every((gap) => gap.first <= span.last);
  return {
    first: Math.max(before ?? 0, ...earlierGaps) + 1,
    last: endsSeries ? Math.max(of.highest, span.last) : span.last,
  };
}

function isWithin(day: Day, period: Period | null): boolean {
  const { from, to } = period ?? ALL_DAYS;
  return day >= from && day <= to;
}

const undoing = alias(records, 'undoing');

/** `newest` is the id of the last record that the report takes in. */
async function passesIn(
  db: Db,
  seriesId: number,
  span: Span,
  period: Period | null,
  newest: number,
): Promise<RegisterPass[]> {
  const { id, sequence, number, day, late, paperNumber, enteredAt, utcOffset } = records;
  const { partyName, partyCompany, vehicleNo, reference, lineCount, storeId, storeName, seal } = records;
  const passes = await db
    .select({
      ...{ id, sequence: sql<number>`${sequence}`, number, day, late, paperNumber, enteredAt, utcOffset },
      ...{ partyName, partyCompany, vehicleNo, reference, lineCount, storeId, storeName, seal, leftAt },
      undoing: {
        day: undoing.day,
        enteredAt: undoing.enteredAt,
        utcOffset: undoing.utcOffset,
        reason: undoing.remarks,
      },
    })
    .from(records)
    .leftJoin(
      undoing,
      and(eq(undoing.parentId, id), eq(undoing.kind, 'undo'), lte(sql`+${undoing.id}`, newest)),
    )
    .where(and(eq(records.seriesId, seriesId), between(sequence, span.first, span.last)))
    .orderBy(sequence)
    .limit(BATCH_ROWS);
  return passes.map((pass) =>
    Object.assign(pass, { entry: 'pass' as const, outsidePeriod: !isWithin(pass.day, period) }),
  );
}

/** Accounts for a run of numbers that no pass carries. `recorded` is in order. */
function explain(of: StoredSeries, recorded: Gap[], span: Span): RegisterGap[] {
  const rows: RegisterGap[] = [];
  let next = span.first;
  const upTo = (last: number, gap?: Gap): void => {
    if (last < next) return;
    rows.push({
      entry: 'gap',
      first: recordNumber(of, next),
      last: recordNumber(of, last),
      count: last - next + 1,
      reason: gap?.reason ?? 'missing',
      recordedAt: gap?.createdAt ?? null,
    });
    next = last + 1;
  };
  for (const gap of recorded) {
    upTo(Math.min(gap.first - 1, span.last));
    upTo(Math.min(gap.last, span.last), gap);
  }
  upTo(span.last);
  return rows;
}

interface Basis {
  ids: Span;
  newest: number;
  allSeries: StoredSeries[];
  allGaps: Gap[];
}

async function registerBasis(db: Db, period: Period | null): Promise<Basis> {
  return {
    ids: await idSpan(db, records, period),
    newest: await newestId(db, records),
    allSeries: await db
      .select()
      .from(series)
      .where(inArray(series.kind, ['pass', 'returnable']))
      .orderBy(series.id),
    allGaps: await db.select().from(gaps).orderBy(gaps.first),
  };
}

/**
 * For each series, every number from the period's first to its last: as a pass, or within a gap.
 * Stores share their series, so one store's register leaves out the passes of the others and keeps every gap.
 */
export async function* passRegister(books: Reader, { period, storeId }: ReportArgs): Batches<RegisterRow> {
  const { ids, newest, allSeries, allGaps } = await books.read(registerBasis, period);
  const spans = new Map<number, Span>();
  const include = ({ seriesId, first, last }: Span & { seriesId: number }): void => {
    const span = entry(spans, seriesId, { first, last });
    span.first = Math.min(span.first, first);
    span.last = Math.max(span.last, last);
  };
  allGaps.filter(({ createdAt }) => isWithin(dayOf(createdAt), period)).forEach(include);
  const { sequence } = records;
  const seriesId = sql<number>`+${records.seriesId}`;
  for await (const { rows } of inPages(books, records, ids, (db, onPage) =>
    db
      .select({ seriesId, first: sql<number>`min(${sequence})`, last: sql<number>`max(${sequence})` })
      .from(records)
      .where(and(onPage, inPeriod(records, period), eq(records.kind, 'pass')))
      .groupBy(seriesId),
  )) {
    rows.forEach(include);
    yield { rows: [], done: 0 };
  }

  const used = allSeries.filter((each) => spans.has(each.id));
  for (const [index, of] of used.entries()) {
    const recorded = allGaps.filter((gap) => gap.seriesId === of.id);
    const { first, last } = await books.read((db) => widen(db, of, recorded, spans.get(of.id) as Span));
    for (let next = first; next <= last;) {
      const passes = await books.read((db) => passesIn(db, of.id, { first: next, last }, period, newest));
      const rows: RegisterRow[] = [];
      for (const pass of passes) {
        rows.push(...explain(of, recorded, { first: next, last: pass.sequence - 1 }));
        if (storeId === undefined || pass.storeId === storeId) rows.push(pass);
        next = pass.sequence + 1;
      }
      if (passes.length < BATCH_ROWS) {
        rows.push(...explain(of, recorded, { first: next, last }));
        next = last + 1;
      }
      yield { rows, done: (index + (next - first) / (last + 1 - first)) / used.length };
    }
  }
}
