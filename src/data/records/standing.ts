import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Problem } from '@/domain/problem';
import type { Standing } from '@/domain/records/take-up';

import type { RecordRow } from './records';
import type { Db } from '../books/books';
import { items, lines, movements } from '../schema';

/**
 * The movements of a record's goods, whether it posted them or a correction did. The query is in two halves so that
 * each can use an index.
 */
export function ofSource(id: number): SQL {
  return sql`movements.id IN (
    SELECT id FROM movements WHERE record_id = ${id} AND +source_id = ${id}
    UNION ALL SELECT id FROM movements WHERE source_id = ${id} AND source_id <> record_id)`;
}

/** What these movements come to. Those that a change of date has taken off their day cancel out. */
export function standingMovements(db: Db, which: SQL | undefined): Promise<Standing[]> {
  const { sourceId, itemId, storeId, lotId, type, effect, day } = movements;
  const shared = { sourceId, itemId, storeId, lotId, type, effect, day };
  // Beside max(), SQLite takes a bare column from the row that has the maximum.
  const latest = { id: sql<number>`max(movements.id)`, beforeCountId: movements.beforeCountId };
  return db
    .select({ ...shared, ...latest, delta: sql<number>`sum(delta)` })
    .from(movements)
    .where(which)
    .groupBy(...Object.values(shared))
    .having(sql`sum(delta) <> 0`)
    .orderBy(latest.id);
}

/**
 * Refuses to correct a record that holds a deleted item. An undoing has no lines, so those of the record that it undid
 * are looked at.
 */
export async function deletedItemProblem(db: Db, { id, parentId }: RecordRow): Promise<Problem | undefined> {
  const deleted = await db
    .select({ name: items.name })
    .from(lines)
    .crossJoin(items)
    .where(
      and(inArray(lines.recordId, [id, parentId ?? id]), eq(items.id, lines.itemId), eq(items.deleted, true)),
    )
    .limit(1)
    .get();
  return deleted && { code: 'itemDeleted', item: deleted.name };
}
