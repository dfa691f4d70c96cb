import { sql } from 'drizzle-orm';

import type { Background } from '@/domain/printing/background';
import { kindsWith } from '@/domain/records/kinds';
import type { BookRecord } from '@/domain/records/record';

import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { isUndone, kindList } from '../records/status';

interface Subject {
  /** Left out, or 0, for a record that is not in the books yet. */
  id?: number;
  replacesId: number | null;
  itemsWithLots: number[];
}

export function backgroundSubject({ id, replaces, lines }: BookRecord): Subject {
  return {
    id,
    replacesId: replaces?.id ?? null,
    itemsWithLots: lines.flatMap(({ itemId, lots }) => (itemId !== null && lots?.length ? [itemId] : [])),
  };
}

export async function getBackground(db: Db, { id, replacesId, itemsWithLots }: Subject): Promise<Background> {
  const settles = sql`kind IN ${kindList(kindsWith('settles'))}`;
  const before = id || Number.MAX_SAFE_INTEGER;
  // Every loan has a row in `outstanding` or a record that settles it, so `lends` need not read every pass.
  const [lends, onlyStillOut, batchItems] = await db.get<[number, number, string]>(sql`
    SELECT EXISTS (SELECT 1 FROM outstanding WHERE record_id < ${before})
        OR EXISTS (SELECT 1 FROM records WHERE ${settles} AND +parent_id < ${before}),
      EXISTS (SELECT 1 FROM records WHERE parent_id = ${replacesId} AND ${settles} AND NOT ${isUndone}),
      (SELECT json_group_array(id) FROM items WHERE ${inSet(sql`id`, itemsWithLots)} AND tracking = 'batch')`);
  return {
    lends: lends === 1,
    onlyStillOut: onlyStillOut === 1,
    batchItems: JSON.parse(batchItems) as number[],
  };
}
