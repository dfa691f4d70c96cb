import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import { totalOf } from '@/domain/items/packs';
import type { StockItem } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';
import type { BookRecord, Line } from '@/domain/records/record';
import type { PlacedLine } from '@/domain/records/retyping';

import { outRows } from './outstanding';
import { getLines } from './records';
import { isUndone } from './status';
import type { Db } from '../books/books';
import { items, lines, records } from '../schema';

export async function getPlacedLines(db: Db, id: number): Promise<PlacedLine[]> {
  return (await getLines(db, id)).map((line, index) => ({ ...line, position: index + 1 }));
}

/** A loan's lines less what has been returned or written off, lot by lot. */
export async function linesLent(db: Db, passId: number): Promise<PlacedLine[]> {
  const rows = await outRows(db, passId);
  if (rows.length === 0) return [];
  return (await getPlacedLines(db, passId)).flatMap((line) => {
    const own = rows.filter(({ position }) => position === line.position);
    const quantity = totalOf(own);
    if (quantity === 0) return [];
    if (quantity === line.quantity) return line;
    const out = new Map(own.map((row) => [row.lotId, row.quantity]));
    const lots = line.lots
      ?.map((lot) => ({ ...lot, quantity: out.get(lot.id) ?? 0 }))
      .filter((lot) => lot.quantity > 0);
    return { ...line, quantity, lots, packQuantity: null };
  });
}

/** What has not come back of a pass: on a plain one, everything. */
export function linesStillOut(
  db: Db,
  { id, dueOn }: Pick<BookRecord, 'id' | 'dueOn'>,
): Promise<PlacedLine[]> {
  return dueOn === null ? getPlacedLines(db, id) : linesLent(db, id);
}

/** How much of a pass's line has been returned or written off. It needs `lines` in the query. */
export const settledOfLine: SQL<Quantity> = sql`(
  SELECT coalesce(sum(part.quantity), 0) FROM records CROSS JOIN lines AS part ON part.record_id = records.id
  WHERE records.parent_id = lines.record_id AND part.settles = lines.position AND NOT ${isUndone})`;

export interface LoanLine {
  position: number;
  line: Line;
  lent: Quantity;
  /** As it was, or as other items. */
  back: Quantity;
  /** The part of `back` that came as other items. */
  usedUp: Quantity;
  lost: Quantity;
  /** Nothing is out on a cancelled pass. */
  out: Quantity;
}

export async function getLoanLines(db: Db, passId: number): Promise<LoanLine[]> {
  const sumWhere = (condition: SQL): SQL<Quantity> => sql`total(lines.quantity) FILTER (WHERE ${condition})`;
  const settled = await db
    .select({
      settles: lines.settles,
      back: sumWhere(eq(records.kind, 'return')),
      usedUp: sumWhere(eq(lines.usedUp, true)),
      lost: sumWhere(eq(records.kind, 'writeOff')),
    })
    .from(records)
    .innerJoin(lines, eq(lines.recordId, records.id))
    .where(and(eq(records.parentId, passId), not(isUndone)))
    .groupBy(lines.settles);
  const rows = await outRows(db, passId);
  return (await getPlacedLines(db, passId)).map(({ position, ...line }) => {
    const { back = 0, usedUp = 0, lost = 0 } = settled.find(({ settles }) => settles === position) ?? {};
    const out = totalOf(rows.filter((row) => row.position === position));
    return { position, line, lent: line.quantity, back, usedUp, lost, out };
  });
}

const RETURNS_REMEMBERED = 20;

/** The items that an item has lately come back as. */
export function itemsMadeFrom(db: Db, itemId: number): Promise<Pick<StockItem, 'id' | 'name' | 'sku'>[]> {
  const { id, name, sku } = items;
  const made = sql`(
    SELECT made.item_id FROM (
      SELECT record_id, settles FROM lines WHERE item_id = ${itemId} AND used_up
      ORDER BY record_id DESC LIMIT ${RETURNS_REMEMBERED}) AS used
    CROSS JOIN lines AS made ON made.record_id = used.record_id AND made.made_from = used.settles)`;
  return db
    .select({ id, name, sku })
    .from(items)
    .where(and(inArray(id, made), not(items.archived)))
    .orderBy(name);
}
