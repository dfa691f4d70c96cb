import { and, eq, inArray, min, sql, type SQL } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { uniqueKey } from '@/domain/text';

import { ledgerRows, source, type LedgerRow } from './item-ledger';
import { inPeriodPages, type Batches, type Reader, type ReportArgs } from './reading';
import { deliver, entry, gather, inBatches, inKeyOrder } from './stages';
import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { items, movements, units } from '../schema';

/**
 * A movement's id, and that of the movement under which it is listed: the difference that it corrects, or else itself.
 */
type Listed = [under: number, movementId: number];

export interface ReasonGroup {
  /** As first typed. Null stands for the differences that stock counts found. */
  reason: string | null;
  listed: Listed[];
  /** What was added and what was removed, for each unit. */
  byUnit: Map<string, { added: Quantity; removed: Quantity }>;
}

export interface AdjustmentRow extends Omit<LedgerRow, 'balance'> {
  /** The item's total over all stores, so a report of one store has none. */
  balance: Quantity | null;
  group: ReasonGroup;
}

interface ReasonSum {
  reason: string | null;
  unit: string;
  added: Quantity;
  removed: Quantity;
  /** As JSON. */
  listed: string;
}

/** A row for each reason and unit, in the order in which they first came. */
function sumsIn(db: Db, wanted: SQL | undefined): Promise<ReasonSum[]> {
  const { id, type, delta, redated } = movements;
  const reason = sql<string | null>`iif(${type} = 'count', NULL, coalesce(${source.remarks}, ''))`;
  // A change of date takes a removal off its old day with a positive movement. That counts as less removed, and not as
  // something added.
  const adds = sql`(${delta} > 0) <> (${redated} IS 'off')`;
  // Giving stock a batch or a serial number takes it out and puts it back, which is no adjustment to report.
  const changesStock = sql`${source.kind} IS NOT 'lotsGiven'`;
  const difference = sql`iif(${movements.effect} = 'takeUp', (
    SELECT found.id FROM movements AS found
    WHERE found.record_id = movements.source_id AND found.item_id = movements.item_id
      AND found.lot_id = movements.lot_id), NULL)`;
  return db
    .select({
      reason,
      unit: units.code,
      added: sql<number>`sum(iif(${adds}, ${delta}, 0))`,
      removed: sql<number>`sum(iif(${adds}, 0, -${delta}))`,
      listed: sql<string>`json_group_array(json_array(coalesce(${difference}, ${id}), ${id}))`,
    })
    .from(movements)
    .leftJoin(source, eq(source.id, movements.sourceId))
    .innerJoin(items, eq(items.id, movements.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .where(and(wanted, inArray(type, ['adjust', 'count']), changesStock))
    .groupBy(reason, units.code)
    .orderBy(min(id));
}

/** Adjustments and count differences, with those of one reason together, whatever its case. */
export async function* adjustmentsByReason(books: Reader, args: ReportArgs): Batches<AdjustmentRow> {
  const groups = new Map<string, ReasonGroup>();
  yield* gather(inPeriodPages(books, movements, args, sumsIn), ({ reason, unit, added, removed, listed }) => {
    const key = reason === null ? '' : `:${uniqueKey(reason)}`;
    const group = entry(groups, key, { reason, listed: [], byUnit: new Map() });
    group.listed = group.listed.concat(JSON.parse(listed) as Listed[]);
    const sums = entry(group.byUnit, unit, { added: 0, removed: 0 });
    sums.added += added;
    sums.removed += removed;
  });

  const inOrder = inKeyOrder(groups).flatMap((group) =>
    group.listed.sort((a, b) => a[0] - b[0] || a[1] - b[1]).map(([, movementId]) => ({ movementId, group })),
  );
  yield* deliver(
    inBatches(books, inOrder, async (db, some) => {
      const ids = some.map(({ movementId }) => movementId);
      const rows = await ledgerRows(db, inSet(movements.id, ids));
      const byId = new Map(rows.map((row) => [row.id, row]));
      return some.flatMap(({ movementId, group }) => {
        const row = byId.get(movementId);
        return row ? [{ ...row, group, balance: args.storeId === undefined ? row.balance : null }] : [];
      });
    }),
    (rows) => rows,
  );
}
