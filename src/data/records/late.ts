import { gte } from 'drizzle-orm';

import type { Day } from '@/domain/day';
import { FIRST_STORE, type Movement } from '@/domain/items/stock';
import type { Result } from '@/domain/problem';
import { allPlaced, placeMovement, type Counted, type Placing } from '@/domain/records/take-up';

import type { Db } from '../books/books';
import { readFigures } from '../counts/figures';
import { records } from '../schema';

/** Puts a late entry's movements on its day, and adds the opposite movements by which later counts allow for it. */
export async function placeLate(
  db: Db,
  movements: readonly Movement[],
  placing: Placing & { today: Day },
): Promise<Result<readonly Movement[]>> {
  const figures = await readFigures(db, movements, gte(records.day, placing.day));
  return allPlaced(movements.map((movement) => placeMovement(movement, placing, figures)));
}

export interface LatePreview {
  /** Counted after that day, so today's stock stays. */
  later: Counted[];
  /** Counted on that very day, so the entry must say which came first. */
  sameDay: Counted[];
}

export async function previewLate(
  db: Db,
  {
    itemIds,
    day,
    storeId = FIRST_STORE,
    toStoreId,
  }: { itemIds: readonly number[]; day: Day; storeId?: number; toStoreId?: number },
): Promise<LatePreview> {
  const figures = await readFigures(
    db,
    itemIds.map((itemId) => ({ itemId })),
    gte(records.day, day),
  );
  const firstOfEach = (test: (counted: Day) => boolean): Counted[] => {
    const found = [...figures.values()].flatMap(
      (each) =>
        each.find((figure) => [storeId, toStoreId].includes(figure.storeId) && test(figure.day)) ?? [],
    );
    // An item is named once, however many of its lots were counted.
    return [...new Map(found.map((figure) => [figure.itemId, figure])).values()];
  };
  return {
    later: firstOfEach((counted) => counted > day),
    sameDay: firstOfEach((counted) => counted === day),
  };
}
