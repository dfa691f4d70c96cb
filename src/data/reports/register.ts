import { and, between, eq, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { recordNumber } from '@/domain/records/series';

import { quickRows } from './quick-rows';
import {
  boundsOf,
  cancelledAtCut,
  inTimeSlices,
  isPass,
  takeCut,
  type Batches,
  type Bounds,
  type Cut,
  type Reader,
  type ReportArgs,
} from './reading';
import { BATCH_ROWS } from './sizes';
import { entry } from './stages';
import type { Db } from '../books/books';
import type { StoredSeries } from '../records/series';
import { records, gaps, series } from '../schema';

type Gap = typeof gaps.$inferSelect;
type PassFacts =
  | 'id'
  | 'sequence'
  | 'number'
  | 'issuedAt'
  | 'utcOffset'
  | 'partyName'
  | 'partyCompany'
  | 'vehicleNo'
  | 'reference'
  | 'lineCount'
  | 'cancelledAt'
  | 'cancelReason'
  | 'seal';

export interface RegisterPass extends Pick<typeof records.$inferSelect, PassFacts> {
  entry: 'pass';
  /** Numbered between two passes of the period but dated outside it, as happens when the clock is changed. */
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

interface Span {
  first: number;
  last: number;
}

/** Takes in the unexplained numbers just before the span, and those after it if it ends the series. */
async function widen(db: Db, of: StoredSeries, recorded: Gap[], span: Span): Promise<Span> {
  const [before, after] = await db.get<[number | null, number | null]>(sql`
    SELECT (SELECT max(sequence) FROM documents WHERE series_id = ${of.id} AND sequence < ${span.first}),
           (SELECT min(sequence) FROM documents WHERE series_id = ${of.id} AND sequence > ${span.last} AND sequence <= ${of.highest})`);
  const earlierGaps = recorded.map((gap) => gap.last).filter((last) => last < span.first);
  const endsSeries = after === null && recorded.every((gap) => gap.first <= span.last);
  return {
    first: Math.max(before ?? 0, ...earlierGaps) + 1,
    last: endsSeries ? Math.max(of.highest, span.last) : span.last,
  };
}

async function passesIn(
  db: Db,
  seriesId: number,
  span: Span,
  bounds: Bounds,
  cut: Cut,
): Promise<RegisterPass[]> {
  const { id, sequence, number, issuedAt, utcOffset, partyName, partyCompany, vehicleNo } = records;
  const { reference, lineCount, cancelledAt, cancelReason, seal } = records;
  const onceCancelled = <T>(column: SQLWrapper): SQL<T | null> =>
    sql`iif(${cancelledAtCut(cut)}, ${column}, NULL)`;
  const fields = {
    ...{ id, sequence, number, issuedAt, utcOffset, partyName, partyCompany, vehicleNo },
    ...{ reference, lineCount, seal },
    cancelledAt: onceCancelled<number>(cancelledAt),
    cancelReason: onceCancelled<string>(cancelReason),
  };
  const query = db
    .select(fields)
    .from(records)
    .where(and(eq(records.seriesId, seriesId), between(sequence, span.first, span.last)))
    .orderBy(sequence)
    .limit(BATCH_ROWS);
  return (await quickRows(fields, query)).map((pass) =>
    Object.assign(pass, {
      entry: 'pass' as const,
      outsidePeriod: pass.issuedAt < bounds.start || pass.issuedAt >= bounds.end,
    }),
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

async function registerBasis(db: Db): Promise<{ cut: Cut; allSeries: StoredSeries[]; allGaps: Gap[] }> {
  return {
    cut: await takeCut(db),
    allSeries: await db.select().from(series).where(eq(series.kind, 'pass')).orderBy(series.id),
    allGaps: await db.select().from(gaps).orderBy(gaps.first),
  };
}

/** For each series, every number from the period's first to its last: as a pass, or within a gap. */
export async function* passRegister(books: Reader, { period }: ReportArgs): Batches<RegisterRow> {
  const bounds = boundsOf(period);
  const { cut, allSeries, allGaps } = await books.read(registerBasis);
  const spans = new Map<number, Span>();
  const include = ({ seriesId, first, last }: Span & { seriesId: number }): void => {
    const span = entry(spans, seriesId, { first, last });
    span.first = Math.min(span.first, first);
    span.last = Math.max(span.last, last);
  };
  allGaps.filter(({ createdAt }) => createdAt >= bounds.start && createdAt < bounds.end).forEach(include);
  const { id, seriesId, sequence } = records;
  for await (const { rows } of inTimeSlices(books, records.issuedAt, bounds, (db, inSlice) =>
    db
      .select({ seriesId, first: sql<number>`min(${sequence})`, last: sql<number>`max(${sequence})` })
      .from(records)
      .where(and(inSlice, isPass, lte(sql`+${id}`, cut.record)))
      .groupBy(sql`+${seriesId}`),
  )) {
    rows.forEach(include);
    yield { rows: [], done: 0 };
  }

  const used = allSeries.filter((each) => spans.has(each.id));
  for (const [index, of] of used.entries()) {
    const recorded = allGaps.filter((gap) => gap.seriesId === of.id);
    const { first, last } = await books.read((db) => widen(db, of, recorded, spans.get(of.id) as Span));
    for (let next = first; next <= last;) {
      const passes = await books.read((db) => passesIn(db, of.id, { first: next, last }, bounds, cut));
      const rows: RegisterRow[] = [];
      for (const pass of passes) {
        rows.push(...explain(of, recorded, { first: next, last: pass.sequence - 1 }), pass);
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
