import { and, eq, ne, sql } from 'drizzle-orm';

import { ok, refuse, type Result } from '@/domain/problem';
import type { NumberedKind, SeriesKind } from '@/domain/records/kinds';
import { checkSeries, recordNumber, type SeriesValues } from '@/domain/records/series';
import { uniqueKey } from '@/domain/text';

import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { gaps, series } from '../schema';

export type StoredSeries = typeof series.$inferSelect;

export function listSeries(db: Db): Promise<StoredSeries[]> {
  return db.select().from(series).orderBy(series.id);
}

const seriesInUse = prepared((db) =>
  db
    .select()
    .from(series)
    .where(and(eq(series.kind, sql.placeholder('kind')), eq(series.current, true))),
);

/** Returnable passes share the series of passes unless they have one of their own. */
type Numbered = NumberedKind | 'returnable';

export async function currentSeries(db: Db, kind: Numbered): Promise<StoredSeries> {
  const found = await seriesInUse(db).get({ kind });
  if (!found && kind === 'returnable') return currentSeries(db, 'pass');
  if (!found) throw new Error(`No current series for ${kind}`);
  return found;
}

/** The number that the next record would get. It is provisional: only issuing takes it. */
export async function nextNumber(db: Db, kind: Numbered): Promise<string> {
  const current = await currentSeries(db, kind);
  return recordNumber(current, current.nextNumber);
}

export async function takeNumber(
  { db, now }: Tx,
  kind: Numbered,
): Promise<{ seriesId: number; sequence: number; number: string }> {
  const current = await currentSeries(db, kind);
  const { id: seriesId, nextNumber: sequence, highest } = current;
  // Skipped numbers are recorded here, and not when the start is raised, so that a mistyped start can be put right
  // without trace until it is used.
  if (sequence > highest + 1) {
    await db
      .insert(gaps)
      .values({ seriesId, first: highest + 1, last: sequence - 1, reason: 'start', createdAt: now });
  }
  await db
    .update(series)
    .set({ highest: sequence, nextNumber: sequence + 1 })
    .where(eq(series.id, seriesId));
  return { seriesId, sequence, number: recordNumber(current, sequence) };
}

export interface SeriesChange {
  kind: SeriesKind;
  values: SeriesValues;
  /** What the form showed when it opened. A number left as shown follows the records issued meanwhile. */
  shown?: SeriesValues;
}

export async function saveSeries({ db }: Tx, { kind, values, shown }: SeriesChange): Promise<Result<void>> {
  const checked = checkSeries(values);
  if (!checked.ok) return checked;
  const { prefix, width } = checked.value;
  const key = uniqueKey(prefix);

  const known = await db.select().from(series).where(eq(series.key, key)).get();
  if (known && known.kind !== kind && (known.current || known.highest > 0)) {
    return refuse({ code: 'prefixTaken', prefix, field: 'prefix' });
  }
  const untouched = shown && uniqueKey(shown.prefix) === key && shown.nextNumber === values.nextNumber;
  const next = known && untouched ? known.nextNumber : checked.value.nextNumber;
  if (known && next <= known.highest) {
    const last = recordNumber(known, known.highest);
    return refuse({ code: 'numberUsed', last, next: known.highest + 1, field: 'nextNumber' });
  }

  const row = { kind, prefix, key, width, nextNumber: next, current: true };
  await db
    .update(series)
    .set({ current: false })
    .where(and(eq(series.kind, kind), ne(series.key, key)));
  await db.insert(series).values(row).onConflictDoUpdate({ target: series.key, set: row });
  return ok();
}

/** Returnable passes go back to taking their numbers with the others. */
export async function shareReturnableSeries({ db }: Tx): Promise<Result<void>> {
  await db.update(series).set({ current: false }).where(eq(series.kind, 'returnable'));
  return ok();
}

/** Gives transfers a series, under a prefix that no other has, unless they have one. */
export async function startTransferSeries(db: Db): Promise<void> {
  const known = await listSeries(db);
  if (known.some(({ kind, current }) => kind === 'transfer' && current)) return;
  const taken = new Set(known.map(({ key }) => key));
  let prefix = 'TRF';
  for (let suffix = 2; taken.has(uniqueKey(prefix)); suffix++) prefix = `TRF${suffix}`;
  await db
    .insert(series)
    .values({ kind: 'transfer', prefix, key: uniqueKey(prefix), width: 5, nextNumber: 1, current: true });
}
