import { and, eq } from 'drizzle-orm';

import type { ScannedLot } from '@/domain/items/lot-scan';
import type { Code } from '@/domain/scanning/code';
import { uniqueKey } from '@/domain/text';

import type { Db } from '../books/books';
import { findItemByCode, type CodedItem } from '../items/item-search';
import { items, lots } from '../schema';

/** The item that a code names, archived or not. Two items may hold two forms of one code, and the exact one wins. */
export async function findCode(db: Db, { forms }: Code): Promise<CodedItem | null> {
  for (const form of forms) {
    const item = await findItemByCode(db, form);
    if (item) return item;
  }
  return null;
}

/** An item, with the pack, batch or serial number that was scanned. */
export interface ScannedGoods extends ScannedLot {
  item: CodedItem;
}

/** Like `findCode`, and a serial number finds its item too, unless several items have that number. */
export async function findGoods(db: Db, code: Code): Promise<ScannedGoods | null> {
  const item = await findCode(db, code);
  if (item)
    return { item, packId: item.packId, batch: code.batch, serial: code.serial, expiresOn: code.expiry };
  const [lot, another] = await db
    .select({ serial: lots.code, sku: items.sku })
    .from(lots)
    .crossJoin(items)
    .where(
      and(
        eq(lots.key, uniqueKey(code.text)),
        eq(items.id, lots.itemId),
        eq(items.tracking, 'serial'),
        eq(items.deleted, false),
      ),
    )
    .limit(2);
  const owner = lot && !another ? await findItemByCode(db, lot.sku) : null;
  return owner && { item: owner, serial: lot?.serial };
}
