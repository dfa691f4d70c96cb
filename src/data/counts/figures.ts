import { and, eq, isNotNull, not, sql, type SQL } from 'drizzle-orm';

import { dayOf, type Day } from '@/domain/day';
import type { Holding } from '@/domain/items/stock';
import { byHolding } from '@/domain/records/posting';
import type { Figures } from '@/domain/records/take-up';

import type { Db, Tx } from '../books/books';
import { inSet, jsonRows } from '../books/sets';
import { isUndone } from '../records/status';
import { items, lines, records } from '../schema';

/** What places a figure that is taken now among the movements: the id of the latest one, and today's day. */
export async function thisMoment({ db, now }: Tx): Promise<{ asOf: number; countedOn: Day }> {
  const [asOf] = await db.get<[number]>(sql`SELECT coalesce(max(id), 0) FROM movements`);
  return { asOf, countedOn: dayOf(now) };
}

/** The posted figures of these items that still stand. `recent` narrows them by their `lines` or `records`. */
export async function readFigures(db: Db, of: readonly { itemId: number }[], recent?: SQL): Promise<Figures> {
  const figures = await db
    .select({
      itemId: items.id,
      item: items.name,
      storeId: records.storeId,
      lotId: sql<number>`coalesce(${lines.lots} ->> '$[0].id', 0)`,
      day: sql<Day>`iif(records.day = records.first_day, min(lines.counted_on, records.day), records.day)`,
      asOf: sql<number>`${lines.asOf}`,
      count: { id: records.id, number: records.number, kind: records.kind, day: records.day },
    })
    .from(items)
    .crossJoin(lines)
    .crossJoin(records)
    .where(
      and(
        inSet(
          items.id,
          of.map(({ itemId }) => itemId),
        ),
        eq(lines.itemId, items.id),
        isNotNull(lines.asOf),
        eq(records.id, lines.recordId),
        not(isUndone),
        recent,
      ),
    )
    .orderBy(sql`+records.id`);
  return byHolding(figures);
}

/**
 * Marks these holdings Count again in any open count. Their books have just been corrected, and nobody can tell whether
 * the counted difference was that same mistake.
 */
export async function markToCountAgain(db: Db, holdings: readonly Holding[]): Promise<void> {
  if (holdings.length === 0) return;
  const keys = holdings.map(({ itemId, storeId, lotId }) => [itemId, storeId, lotId]);
  await db.run(sql`
    UPDATE count_entries SET again = 1 FROM ${jsonRows(keys)} AS held
    WHERE item_id = held.value ->> 0 AND lot_id = held.value ->> 2
      AND (SELECT store_id FROM counts WHERE counts.id = count_id) = held.value ->> 1`);
}
