import { and, eq, inArray, lte, min, sql, type SQL } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { uniqueKey } from '@/domain/text';

import { ledgerRows, type LedgerRow } from './item-ledger';
import {
  boundsOf,
  inTimeSlices,
  takeCut,
  type Batches,
  type Cut,
  type Reader,
  type ReportArgs,
} from './reading';
import { deliver, entry, gather, inBatches, inKeyOrder } from './stages';
import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { items, movements, units } from '../schema';

export interface ReasonGroup {
  /** As first typed. Null stands for the differences that stock counts found. */
  reason: string | null;
  movementIds: number[];
  /** What was added and what was removed, for each unit. */
  byUnit: Map<string, { added: Quantity; removed: Quantity }>;
}

export interface AdjustmentRow extends LedgerRow {
  group: ReasonGroup;
}

interface ReasonSum {
  reason: string | null;
  unit: string;
  added: Quantity;
  removed: Quantity;
  /** A JSON list. */
  ids: string;
}

/** A row for each reason and unit, in the order in which they first came. */
function sumsIn(db: Db, inSlice: SQL, cut: Cut): Promise<ReasonSum[]> {
  const { id, type, delta } = movements;
  const reason = sql<string | null>`iif(${type} = 'count', NULL, ${movements.reason})`;
  return db
    .select({
      reason,
      unit: units.code,
      added: sql<number>`sum(max(${delta}, 0))`,
      removed: sql<number>`sum(max(-${delta}, 0))`,
      ids: sql<string>`json_group_array(${id})`,
    })
    .from(movements)
    .innerJoin(items, eq(items.id, movements.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .where(and(inSlice, inArray(type, ['adjust', 'count']), lte(sql`+${id}`, cut.movement)))
    .groupBy(reason, units.code)
    .orderBy(min(id));
}

/** Adjustments and count differences, with those of one reason together, whatever its case. */
export async function* adjustmentsByReason(books: Reader, { period }: ReportArgs): Batches<AdjustmentRow> {
  const cut = await books.read(takeCut);
  const groups = new Map<string, ReasonGroup>();
  yield* gather(
    inTimeSlices(books, movements.createdAt, boundsOf(period), (db, inSlice) => sumsIn(db, inSlice, cut)),
    ({ reason, unit, added, removed, ids }) => {
      const key = reason === null ? '' : `:${uniqueKey(reason)}`;
      const group = entry(groups, key, { reason, movementIds: [], byUnit: new Map() });
      for (const id of JSON.parse(ids) as number[]) group.movementIds.push(id);
      const sums = entry(group.byUnit, unit, { added: 0, removed: 0 });
      sums.added += added;
      sums.removed += removed;
    },
  );

  const inOrder = inKeyOrder(groups).flatMap((group) =>
    group.movementIds.sort((a, b) => a - b).map((movementId) => ({ movementId, group })),
  );
  yield* deliver(
    inBatches(books, inOrder, async (db, some) => {
      const ids = some.map(({ movementId }) => movementId);
      const rows = await ledgerRows(db, inSet(movements.id, ids));
      const byId = new Map(rows.map((row) => [row.id, row]));
      return some.flatMap(({ movementId, group }) => {
        const row = byId.get(movementId);
        return row ? [Object.assign(row, { group })] : [];
      });
    }),
    (rows) => rows,
  );
}
