import { and, eq, gt, gte, lt, sql, type SQL } from 'drizzle-orm';

import { checkDay, type Day } from '@/domain/day';
import type { Tracking } from '@/domain/items/lots';
import { atField, ok, refuse, type Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import type { RecordKind } from '@/domain/records/kinds';
import type { Header, RecordLink, RecordStatus } from '@/domain/records/record';
import { uniqueKey } from '@/domain/text';

import type { Db, Tx } from '../books/books';
import { dueNow, recordStatus } from '../records/status';
import { items, lots, movements, outstanding, records, stock, stores, units } from '../schema';

export interface Lot {
  id: number;
  code: string;
  expiresOn: Day | null;
}

export const lotColumns = { id: lots.id, code: lots.code, expiresOn: lots.expiresOn };
export const byExpiry: SQL = sql`lots.expires_on NULLS LAST, lots.id`;

type PartyOnRecord = Pick<Header, 'partyName' | 'partyCompany' | 'partyPhone'>;
const partyColumns = {
  partyName: records.partyName,
  partyCompany: records.partyCompany,
  partyPhone: records.partyPhone,
};

export interface HeldLot {
  /** Null for stock that has no lot. */
  lot: Lot | null;
  storeId: number;
  store: string;
  quantity: Quantity;
}

/** A lot on a returnable pass, whose id and number these are. */
export interface LentLot extends RecordLink, PartyOnRecord {
  lot: Lot;
  dueOn: Day | null;
  quantity: Quantity;
}

export interface ItemLots {
  held: HeldLot[];
  holders: LentLot[];
}

/** Where an item's lots are now, in stock or lent, the earliest expiry first. */
export async function listItemLots(
  db: Db,
  { itemId, storeId, lotId }: { itemId: number; storeId?: number; lotId?: number },
): Promise<ItemLots> {
  const wanted = and(
    storeId === undefined ? undefined : sql`store_id = ${storeId}`,
    lotId === undefined ? undefined : sql`lot_id = ${lotId}`,
  );
  return {
    held: await db
      .select({ lot: lotColumns, storeId: stores.id, store: stores.name, quantity: stock.quantity })
      .from(stock)
      .innerJoin(stores, eq(stores.id, stock.storeId))
      .leftJoin(lots, eq(lots.id, stock.lotId))
      .where(and(eq(stock.itemId, itemId), gt(stock.quantity, 0), wanted))
      .orderBy(byExpiry, stores.id),
    holders: await db
      .select({
        lot: lotColumns,
        id: records.id,
        number: records.number,
        ...partyColumns,
        dueOn: dueNow,
        quantity: outstanding.quantity,
      })
      .from(outstanding)
      .innerJoin(records, eq(records.id, outstanding.recordId))
      .innerJoin(lots, eq(lots.id, outstanding.lotId))
      .where(and(eq(outstanding.itemId, itemId), wanted))
      .orderBy(byExpiry, records.id),
  };
}

export interface FoundLot {
  lot: Lot;
  item: { id: number; name: string; sku: string; unit: string; tracking: Tracking | null };
}

const MAX_FOUND = 20;

function lotsWhere(db: Db, where: SQL | undefined): Promise<FoundLot[]> {
  return db
    .select({
      lot: lotColumns,
      item: { id: items.id, name: items.name, sku: items.sku, unit: units.code, tracking: items.tracking },
    })
    .from(lots)
    .innerJoin(items, eq(items.id, lots.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .where(where)
    .orderBy(lots.key, lots.itemId)
    .limit(MAX_FOUND);
}

/** The first few batches and serial numbers that start with the search. An exact one comes first. */
export async function findLots(db: Db, search: string): Promise<FoundLot[]> {
  const key = uniqueKey(search);
  return key === ''
    ? []
    : lotsWhere(db, and(gte(lots.key, key), lt(lots.key, `${key}\u{10ffff}`), eq(items.deleted, false)));
}

/** What one record did with a lot in one store, on the record's day. A transfer has a step for each store. */
export interface LotStep extends RecordLink, PartyOnRecord {
  kind: RecordKind;
  status: RecordStatus;
  day: Day;
  store: string;
  /** As entered, also where the record has been undone since. A write-off moves no stock, and has 0. */
  delta: Quantity;
}

export interface LotTrace extends FoundLot, ItemLots {
  /** Where it came from and where it went, the earliest first. */
  steps: LotStep[];
}

export async function traceLot(db: Db, lotId: number): Promise<LotTrace | null> {
  const [found] = await lotsWhere(db, eq(lots.id, lotId));
  if (!found) return null;
  const itemId = found.item.id;
  const { id, number, kind, day } = records;
  const step = { id, number, kind, day, status: recordStatus, ...partyColumns, store: stores.name };
  const delta = sql<Quantity>`sum(delta)`;
  const moved = await db
    .select({ ...step, delta })
    .from(movements)
    .innerJoin(records, eq(id, movements.sourceId))
    .innerJoin(stores, eq(stores.id, movements.storeId))
    .where(and(eq(movements.itemId, itemId), eq(movements.lotId, lotId), sql`effect <> 'undo'`))
    .groupBy(sql`+${id}`, stores.id)
    .having(sql`${delta} <> 0`)
    .orderBy(delta);
  const lost = await db
    .select({ ...step, delta: sql<Quantity>`0` })
    .from(records)
    .innerJoin(stores, eq(stores.id, records.storeId))
    .where(
      sql`kind = 'writeOff' AND EXISTS (SELECT 1 FROM lines, json_each(lines.lots) AS lot
        WHERE record_id = records.id AND item_id = ${itemId} AND lot.value ->> 'id' = ${lotId})`,
    );
  const steps = [...moved, ...lost].sort((one, other) =>
    one.day === other.day ? one.id - other.id : one.day < other.day ? -1 : 1,
  );
  return { ...found, ...(await listItemLots(db, { itemId, lotId })), steps };
}

/** Puts right a mistyped expiry, or with null removes it. Records keep the one that they were entered with. */
export async function changeExpiry(
  { db }: Tx,
  change: { lotId: number; expiresOn: Day | null },
): Promise<Result<void>> {
  const day = change.expiresOn === null ? ok(null) : atField('expiresOn', checkDay(change.expiresOn));
  if (!day.ok) return day;
  const changed = await db
    .update(lots)
    .set({ expiresOn: day.value })
    .where(eq(lots.id, change.lotId))
    .returning({ id: lots.id });
  return changed.length > 0 ? ok() : refuse({ code: 'entryMissing' });
}
