import { sql } from 'drizzle-orm';

import type { Whole } from '@/domain/import/extras/books';
import type { StockItem } from '@/domain/items/stock';

import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { getStockItems } from '../records/ledger';
import { barcodes } from '../schema';
import { getFeatures } from '../settings/features';

/** Adds every barcode to the items, and their holdings where stock can be in several stores or lots. */
export async function wholeItems<Item extends StockItem>(
  db: Db,
  items: readonly Item[],
): Promise<Whole<Item>[]> {
  const ids = items.map(({ id }) => id);
  const { stores, lots } = await getFeatures(db);
  const spread = await getStockItems(db, stores || lots ? ids : []);
  const codes: Record<string, string[]> = {};
  for (const { itemId, packId, code } of await db
    .select()
    .from(barcodes)
    .where(inSet(barcodes.itemId, ids))
    .orderBy(barcodes.id))
    (codes[`${itemId} ${packId ?? ''}`] ??= []).push(code);
  return items.map((item) => ({
    ...item,
    ...spread.get(item.id),
    barcodes: codes[`${item.id} `] ?? [],
    packs: (item.packs ?? []).map((pack) => ({ ...pack, barcodes: codes[`${item.id} ${pack.id}`] ?? [] })),
  }));
}

const SIGNS = {
  packs: sql`packs`,
  barcodes: sql`barcodes WHERE pack_id IS NULL`,
  shelf: sql`items WHERE deleted = 0 AND shelf <> ''`,
  store: sql`stores WHERE archived = 0 LIMIT 1 OFFSET 1`,
  tracking: sql`items WHERE deleted = 0 AND tracking IS NOT NULL`,
  batch: sql`items WHERE deleted = 0 AND tracking = 'batch'`,
  serial: sql`items WHERE deleted = 0 AND tracking = 'serial'`,
  expiry: sql`lots WHERE expires_on IS NOT NULL`,
  taxCode: sql`items WHERE deleted = 0 AND tax_code <> ''`,
  rate: sql`items WHERE deleted = 0 AND rate IS NOT NULL`,
  taxRate: sql`items WHERE deleted = 0 AND tax_rate IS NOT NULL`,
};

/** The columns beyond the plain ones that an export of these books needs. */
export async function extraFieldsInUse(db: Db): Promise<(keyof typeof SIGNS)[]> {
  const tests = Object.values(SIGNS).map((rows) => sql`EXISTS (SELECT 1 FROM ${rows})`);
  const found = await db.get<number[]>(sql`SELECT ${sql.join(tests, sql`, `)}`);
  return (Object.keys(SIGNS) as (keyof typeof SIGNS)[]).filter((_, at) => found[at] === 1);
}
