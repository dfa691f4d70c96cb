import { and, eq, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';

import {
  isSource,
  placed,
  RECORDS_PER_BATCH,
  recordsByParty,
  type PartyRecords,
  type Placed,
  type ReportParty,
} from './by-party';
import { source } from './item-ledger';
import type { Batches, Reader, ReportArgs } from './reading';
import { deliver, entry, inBatches } from './stages';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { goodsKey, namedGoods, type NamedGoods } from '../parties/line-goods';
import { settledOfLine } from '../records/loans';
import { lines, records } from '../schema';

export interface DispatchedItem extends NamedGoods {
  quantity: Quantity;
  passes: number;
}

export interface DispatchRow extends ReportParty {
  passes: number;
  items: DispatchedItem[];
}

type ItemSum = DispatchedItem & { receiver: number; key: string };

/** It adds up lines, since goods that are not stock have no movements. */
function sumIssues(db: Db, some: Placed[]): Promise<ItemSum[]> {
  const receiver = sql<number>`placed.value ->> 1`;
  // Cancelling a loan takes back only what was still out.
  const sent = sql`iif(${records.id} = ${source.id}, lines.quantity, ${settledOfLine} - lines.quantity)`;
  return db
    .select({
      receiver,
      key: goodsKey(),
      ...namedGoods,
      quantity: sql<number>`sum(${sent})`,
      passes: sql<number>`count(DISTINCT iif(${sent} > 0, ${records.id}, NULL))
        - count(DISTINCT iif(${sent} < 0, ${records.id}, NULL))`,
    })
    .from(sql`${jsonRows(some)} AS placed`)
    .crossJoin(records)
    .crossJoin(source)
    .crossJoin(lines)
    .where(and(eq(records.id, sql`placed.value ->> 0`), isSource, eq(lines.recordId, source.id)))
    .groupBy(receiver, goodsKey())
    .orderBy(receiver);
}

/** By SKU, and then goods that are not stock by their description. */
function inOrder(one: DispatchedItem, other: DispatchedItem): number {
  return (
    Number(!one.sku) - Number(!other.sku) || ((one.sku || one.name) < (other.sku || other.name) ? -1 : 1)
  );
}

/** Goods that were sent and cancelled within the period leave no row. */
function finish(
  { recordIds, net, ...party }: PartyRecords,
  sums: Map<string, DispatchedItem>,
): DispatchRow[] {
  const sent = [...sums.values()].filter(({ quantity }) => quantity !== 0);
  return sent.length > 0 ? [{ ...party, passes: net, items: sent.sort(inOrder) }] : [];
}

/** What each receiver was sent in the period, less what the period's cancellations took back. */
export async function* dispatchByReceiver(books: Reader, args: ReportArgs): Batches<DispatchRow> {
  const receivers = yield* recordsByParty(books, args, 'pass');

  // A receiver's passes may run over several batches, so its row waits until the next receiver begins.
  let open = { receiver: 0, sums: new Map<string, DispatchedItem>() };
  const closed = (): DispatchRow[] => {
    const receiver = receivers[open.receiver];
    return receiver ? finish(receiver, open.sums) : [];
  };
  yield* deliver(inBatches(books, placed(receivers), sumIssues, RECORDS_PER_BATCH), (sums) => {
    const rows: DispatchRow[] = [];
    for (const { receiver, key, ...more } of sums) {
      if (receiver !== open.receiver) {
        rows.push(...closed());
        open = { receiver, sums: new Map() };
      }
      const item = entry(open.sums, key, { ...more, quantity: 0, passes: 0 });
      item.quantity += more.quantity;
      item.passes += more.passes;
    }
    return rows;
  });
  yield { rows: closed(), done: 1 };
}
