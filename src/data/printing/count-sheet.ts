import { sql } from 'drizzle-orm';

import type { Day } from '@/domain/day';
import type { SheetLine } from '@/domain/printing/count-sheet';
import type { Quantity } from '@/domain/quantity';

import type { Db } from '../books/books';
import type { Page } from '../books/page';
import { inSet } from '../books/sets';
import { listCountLines } from '../counts/count-lines';
import { byExpiry } from '../lots/lots';

type Args = Pick<Parameters<typeof listCountLines>[1], 'countId' | 'after' | 'size'>;
type LotPart = Pick<SheetLine, 'lot' | 'book' | 'counted'>;
type LotRow = [itemId: number, code: string, expiresOn: Day | null, book: Quantity, counted: Quantity | null];

/** The lots that the books hold in the count's store, and any others that have been found. */
async function lotsByItem(db: Db, countId: number, itemIds: number[]): Promise<Map<number, LotPart[]>> {
  const ofItems = inSet(sql`item_id`, itemIds);
  const rows = await db.values<LotRow>(sql`
    SELECT held.item_id, coalesce(lots.code, ''), lots.expires_on, coalesce(max(book), max(quantity)), max(counted)
    FROM (SELECT item_id, lot_id, quantity, NULL AS book, NULL AS counted FROM stock
        WHERE ${ofItems} AND quantity > 0 AND store_id = (SELECT store_id FROM counts WHERE id = ${countId})
      UNION ALL SELECT item_id, lot_id, 0, book, counted FROM count_entries WHERE count_id = ${countId} AND ${ofItems}) AS held
    LEFT JOIN lots ON lots.id = lot_id GROUP BY held.item_id, lot_id ORDER BY ${byExpiry}`);
  const byItem = new Map<number, LotPart[]>(itemIds.map((id) => [id, []]));
  for (const [itemId, code, expiresOn, book, counted] of rows)
    byItem.get(itemId)!.push({ lot: { code, expiresOn }, book, counted });
  return byItem;
}

/** A page of a count's items by shelf, with a row for each lot of those that are counted lot by lot. */
export async function listSheetLines(
  db: Db,
  args: Args,
): Promise<Page<SheetLine, NonNullable<Args['after']>>> {
  const { rows, next } = await listCountLines(db, { ...args, view: 'all' });
  const lots = await lotsByItem(
    db,
    args.countId,
    rows.filter(({ byLot }) => byLot).map(({ id }) => id),
  );
  return {
    next,
    rows: rows.flatMap(({ id, shelf = '', sku, name, unit, quantity, entry }) => {
      const whole = { lot: null, book: entry?.book ?? quantity, counted: entry?.counted ?? null };
      const parts = lots.get(id)?.length ? lots.get(id)! : [whole];
      return parts.map((part) => ({ shelf, sku, name, unit: unit.code, ...part }));
    }),
  };
}
