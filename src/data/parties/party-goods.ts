import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Day } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';
import type { DraftKind } from '@/domain/records/draft';
import type { LineLot, RecordLink } from '@/domain/records/record';

import { idsOfParty } from './party-names';
import type { Db } from '../books/books';
import { goodsKey, namedGoods, type NamedGoods } from './line-goods';
import { settledOfLine } from '../records/loans';
import { dueNow, isUndone } from '../records/status';
import { lines, outstanding, records } from '../schema';

/** What is still out on one line of a pass. */
export interface HeldGoods extends NamedGoods, RecordLink {
  position: number;
  dueOn: Day;
  quantity: Quantity;
  lots: Pick<LineLot, 'code' | 'quantity'>[];
}

/** What a party still holds, the earliest due first. */
export function goodsHeldBy(db: Db, partyId: number): Promise<HeldGoods[]> {
  const { id, number } = records;
  const { position } = outstanding;
  return db
    .select({
      ...{ ...namedGoods, id, number, position },
      dueOn: sql<Day>`${dueNow}`,
      quantity: sql<Quantity>`sum(outstanding.quantity)`,
      lots: sql`json_group_array(json_object('code', (SELECT code FROM lots WHERE lots.id = lot_id),
        'quantity', outstanding.quantity)) FILTER (WHERE lot_id <> 0)`.mapWith(
        (json: string): HeldGoods['lots'] => JSON.parse(json),
      ),
    })
    .from(outstanding)
    .crossJoin(records)
    .crossJoin(lines)
    .where(
      and(
        eq(id, outstanding.recordId),
        inArray(sql`+${records.partyId}`, idsOfParty(partyId)),
        eq(lines.recordId, id),
        eq(lines.position, position),
      ),
    )
    .groupBy(outstanding.recordId, position)
    .orderBy(sql`nullif(${dueNow}, '') NULLS LAST`, id, position);
}

export interface GoodsTotal extends NamedGoods {
  key: string;
  quantity: Quantity;
  lastOn: Day;
}

/** All that a party has been sent, or has supplied, item by item with the latest first. */
export function goodsTotalsOf(
  db: Db,
  { partyId, kind }: { partyId: number; kind: DraftKind },
): Promise<GoodsTotal[]> {
  // Cancelling a loan takes back only what was still out, so the rest of it was really sent.
  const sent = sql`iif(${isUndone}, ${settledOfLine}, lines.quantity)`;
  const quantity = sql<Quantity>`sum(${sent})`.as('total');
  const lastOn = sql<Day>`max(records.day) FILTER (WHERE ${sent} > 0)`.as('last_on');
  return db
    .select({ ...namedGoods, key: goodsKey(), quantity, lastOn })
    .from(records)
    .crossJoin(lines)
    .where(
      and(
        inArray(records.partyId, idsOfParty(partyId)),
        eq(sql`+${records.kind}`, kind),
        eq(lines.recordId, records.id),
      ),
    )
    .groupBy(goodsKey())
    .having(sql`total > 0`)
    .orderBy(desc(lastOn), namedGoods.name);
}
