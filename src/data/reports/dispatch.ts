import { and, eq, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';

import {
  placed,
  RECORDS_PER_BATCH,
  recordsByParty,
  type PartyRecords,
  type Placed,
  type ReportParty,
} from './by-party';
import type { Batches, Reader, ReportArgs } from './reading';
import { deliver, entry, inBatches } from './stages';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { items, movements, units } from '../schema';

export interface DispatchedItem {
  itemId: number;
  sku: string;
  name: string;
  unit: string;
  quantity: Quantity;
  passes: number;
}

export interface DispatchRow extends ReportParty {
  passes: number;
  items: DispatchedItem[];
}

type ItemSum = DispatchedItem & { receiver: number };

function sumIssues(db: Db, some: Placed[]): Promise<ItemSum[]> {
  const { recordId, itemId, type, delta } = movements;
  const receiver = sql<number>`placed.value ->> 1`;
  return db
    .select({
      receiver,
      itemId,
      sku: items.sku,
      name: items.name,
      unit: units.code,
      quantity: sql<number>`-sum(${delta})`,
      passes: sql<number>`count(DISTINCT iif(${delta} < 0, ${recordId}, NULL)) - count(DISTINCT iif(${delta} > 0, ${recordId}, NULL))`,
    })
    .from(sql`${jsonRows(some)} AS placed`)
    .crossJoin(movements)
    .crossJoin(items)
    .crossJoin(units)
    .where(
      and(
        eq(recordId, sql`placed.value ->> 0`),
        eq(type, 'issue'),
        eq(items.id, itemId),
        eq(units.id, items.unitId),
      ),
    )
    .groupBy(receiver, itemId)
    .orderBy(receiver);
}

/** Goods that were sent and cancelled within the period leave no row. */
function finish(
  { recordIds, net, ...party }: PartyRecords,
  sums: Map<number, DispatchedItem>,
): DispatchRow[] {
  const sent = [...sums.values()].filter(({ quantity }) => quantity !== 0);
  return sent.length > 0
    ? [{ ...party, passes: net, items: sent.sort((a, b) => (a.sku < b.sku ? -1 : 1)) }]
    : [];
}

/** What each receiver was sent in the period, less what the period's cancellations took back. */
export async function* dispatchByReceiver(books: Reader, args: ReportArgs): Batches<DispatchRow> {
  const receivers = yield* recordsByParty(books, args, 'pass');

  // A receiver's passes may run over several batches, so its row waits until the next receiver begins.
  let open = { receiver: 0, sums: new Map<number, DispatchedItem>() };
  const closed = (): DispatchRow[] => {
    const receiver = receivers[open.receiver];
    return receiver ? finish(receiver, open.sums) : [];
  };
  yield* deliver(inBatches(books, placed(receivers), sumIssues, RECORDS_PER_BATCH), (sums) => {
    const rows: DispatchRow[] = [];
    for (const { receiver, ...more } of sums) {
      if (receiver !== open.receiver) {
        rows.push(...closed());
        open = { receiver, sums: new Map() };
      }
      const item = entry(open.sums, more.itemId, { ...more, quantity: 0, passes: 0 });
      item.quantity += more.quantity;
      item.passes += more.passes;
    }
    return rows;
  });
  yield { rows: closed(), done: 1 };
}
