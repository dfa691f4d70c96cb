import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { uniqueKey } from '@/domain/text';

import { items, movements, units } from '../schema';
import { inSet } from '../sets';
import { ledgerRows, type LedgerRow } from './item-ledger';
import { quickRows } from './quick-rows';
import { boundsOf, inTimeSlices, takeCut, type Batches, type Reader, type ReportArgs } from './reading';
import { deliver, entry, gather, inBatches, inKeyOrder } from './stages';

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

/** Adjustments and count differences, with those of one reason together, whatever its case. */
export async function* adjustmentsByReason(store: Reader, { period }: ReportArgs): Batches<AdjustmentRow> {
  const cut = await store.read(takeCut);
  const groups = new Map<string, ReasonGroup>();
  const { id, type, reason, delta } = movements;
  const fields = { id, type, reason, delta, unit: units.code };
  yield* gather(
    inTimeSlices(store, movements.createdAt, boundsOf(period), (db, inSlice) =>
      quickRows(
        fields,
        db
          .select(fields)
          .from(movements)
          .innerJoin(items, eq(items.id, movements.itemId))
          .innerJoin(units, eq(units.id, items.unitId))
          .where(and(inSlice, inArray(type, ['adjust', 'count']), lte(sql`+${id}`, cut.movement))),
      ),
    ),
    (movement) => {
      const typed = movement.type === 'count' ? null : movement.reason;
      const key = typed === null ? '' : `:${uniqueKey(typed)}`;
      const group = entry(groups, key, { reason: typed, movementIds: [], byUnit: new Map() });
      group.movementIds.push(movement.id);
      const sums = entry(group.byUnit, movement.unit, { added: 0, removed: 0 });
      sums[movement.delta > 0 ? 'added' : 'removed'] += Math.abs(movement.delta);
    },
  );

  const inOrder = inKeyOrder(groups).flatMap((group) =>
    group.movementIds.sort((a, b) => a - b).map((movementId) => ({ movementId, group })),
  );
  yield* deliver(
    inBatches(store, inOrder, async (db, some) => {
      const rows = await ledgerRows(
        db,
        inSet(
          id,
          some.map(({ movementId }) => movementId),
        ),
      );
      const byId = new Map(rows.map((row) => [row.id, row]));
      return some.flatMap(({ movementId, group }) => {
        const row = byId.get(movementId);
        return row ? [Object.assign(row, { group })] : [];
      });
    }),
    (rows) => rows,
  );
}
