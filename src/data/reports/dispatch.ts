import { and, count, eq, lte, not, sql } from 'drizzle-orm';

import { MAX_LINES } from '@/domain/limits';
import type { Quantity } from '@/domain/quantity';

import {
  boundsOf,
  cancelledAtCut,
  inTimeSlices,
  isPass,
  takeCut,
  type Batches,
  type Reader,
  type ReportArgs,
} from './reading';
import { SLICE_ROWS } from './sizes';
import { deliver, entry, gather, inBatches, inKeyOrder } from './stages';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { records, items, lines } from '../schema';

const PASSES_PER_BATCH = Math.ceil(SLICE_ROWS / MAX_LINES);

export interface DispatchedItem {
  itemId: number;
  sku: string;
  name: string;
  unit: string;
  quantity: Quantity;
  passes: number;
}

export interface DispatchRow {
  partyKey: string;
  partyName: string;
  partyCompany: string;
  passes: number;
  items: DispatchedItem[];
}

type Receiver = Omit<DispatchRow, 'items' | 'passes'> & { passIds: number[] };
type ItemSum = DispatchedItem & { receiver: number };

/** Each pass comes with its receiver's place in the report. */
function sumLines(db: Db, passes: [passId: number, receiver: number][]): Promise<ItemSum[]> {
  const receiver = sql<number>`pass.value ->> 1`;
  return db
    .select({
      receiver,
      itemId: lines.itemId,
      sku: items.sku,
      name: items.name,
      unit: lines.unit,
      quantity: sql<number>`sum(${lines.quantity})`,
      passes: count(),
    })
    .from(sql`${jsonRows(passes)} AS pass`)
    .crossJoin(lines)
    .crossJoin(items)
    .where(and(eq(lines.recordId, sql`pass.value ->> 0`), eq(items.id, lines.itemId)))
    .groupBy(receiver, lines.itemId)
    .orderBy(receiver);
}

function finish({ passIds, ...receiver }: Receiver, sums: Map<number, DispatchedItem>): DispatchRow {
  const bySku = [...sums.values()].sort((a, b) => (a.sku < b.sku ? -1 : 1));
  return { ...receiver, passes: passIds.length, items: bySku };
}

/** What each receiver was sent on the period's passes, leaving out the cancelled ones. */
export async function* dispatchByReceiver(books: Reader, { period }: ReportArgs): Batches<DispatchRow> {
  const cut = await books.read(takeCut);
  const byKey = new Map<string, Receiver>();
  const { id, partyKey, partyName, partyCompany } = records;
  yield* gather(
    inTimeSlices(books, records.issuedAt, boundsOf(period), (db, inSlice) =>
      db
        .select({ partyKey, partyName, partyCompany, ids: sql<string>`json_group_array(${id})` })
        .from(records)
        .where(and(inSlice, isPass, lte(sql`+${id}`, cut.record), not(cancelledAtCut(cut))))
        .groupBy(sql`+${partyKey}`),
    ),
    ({ ids, ...party }) => {
      const receiver = entry(byKey, party.partyKey, { ...party, passIds: [] });
      receiver.passIds = receiver.passIds.concat(JSON.parse(ids) as number[]);
    },
  );

  // A receiver's passes may run over several batches, so its row waits until the next receiver begins.
  const receivers = inKeyOrder(byKey);
  let open = { receiver: 0, sums: new Map<number, DispatchedItem>() };
  const closed = (): DispatchRow[] =>
    open.sums.size > 0 ? [finish(receivers[open.receiver] as Receiver, open.sums)] : [];
  const passes = receivers.flatMap(({ passIds }, index) =>
    passIds.map((passId): [number, number] => [passId, index]),
  );
  yield* deliver(inBatches(books, passes, sumLines, PASSES_PER_BATCH), (sums) => {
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
