import { and, eq } from 'drizzle-orm';

import type { ScannedLot } from '@/domain/items/lot-scan';
import { readCode, scansOf, type Code, type UnknownCode } from '@/domain/scanning/code';
import type { LotFacts } from '@/domain/scanning/gs1';
import { uniqueKey } from '@/domain/text';

import type { Db } from '../books/books';
import { findItemByCode, type CodedItem } from '../items/item-search';
import { items, lots } from '../schema';

/** The item that a code names, archived or not. Two items may hold two forms of one code, and the exact one wins. */
export async function findCode(db: Db, { forms }: Pick<Code, 'forms'>): Promise<CodedItem | null> {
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

function goodsOf(item: CodedItem, { batch, serial, expiry }: LotFacts): ScannedGoods {
  return { item, packId: item.packId, batch, serial, expiresOn: expiry };
}

const MOST_OWNERS = 20;

/** What a code may stand for: the item that has it, or else each item that has it as a serial number. */
export async function findGoods(db: Db, code: Code): Promise<ScannedGoods[]> {
  const item = await findCode(db, code);
  if (item) return [goodsOf(item, code)];
  const numbered = await db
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
    .orderBy(lots.itemId)
    .limit(MOST_OWNERS);
  const goods: ScannedGoods[] = [];
  for (const { sku, serial } of numbered)
    goods.push({ item: (await findItemByCode(db, sku)) as CodedItem, serial });
  return goods;
}

/** The item that a waiting code has turned out to be, and what each of its scans brought. */
export async function findWaitingGoods(
  db: Db,
  { unknown, itemId }: { unknown: UnknownCode; itemId: number },
): Promise<{ item: CodedItem; scans: ScannedGoods[] } | null> {
  const named = (await findGoods(db, readCode(unknown.code))).find(({ item }) => item.id === itemId);
  // The code may have been taken out of the form in which its item was added.
  const row = await db.select({ sku: items.sku }).from(items).where(eq(items.id, itemId)).get();
  const item = named?.item ?? (row && (await findItemByCode(db, row.sku)));
  if (!item) return null;
  return { item, scans: scansOf(unknown).map((facts) => (named?.serial ? named : goodsOf(item, facts))) };
}
