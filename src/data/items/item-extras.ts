import { and, eq, not, sql } from 'drizzle-orm';

import { shelfKey, type CheckedExtras, type ItemExtras } from '@/domain/items/item-extras';
import { quantityText, type DecimalMark } from '@/domain/quantity';
import { hundredthsText } from '@/domain/records/values';
import { uniqueKey } from '@/domain/text';

import type { Db } from '../books/books';
import { inSet, jsonRows } from '../books/sets';
import { getStockItems } from '../records/ledger';
import { barcodes, freedKey, items, packs } from '../schema';

/** An item's packs, barcodes, tracking, shelf and rates, as its form shows them. */
export async function getItemExtras(
  db: Db,
  { id, mark }: { id: number; mark: DecimalMark },
): Promise<Required<ItemExtras>> {
  const item = (await getStockItems(db, [id])).get(id);
  const codes = await db.select().from(barcodes).where(eq(barcodes.itemId, id)).orderBy(barcodes.id);
  const codesOf = (packId: number | null): string[] =>
    codes.filter((each) => each.packId === packId).map(({ code }) => code);
  return {
    packs: (item?.packs ?? []).map((pack) => ({
      ...pack,
      size: quantityText(pack.size, mark),
      barcodes: codesOf(pack.id),
    })),
    barcodes: codesOf(null),
    tracking: item?.tracking ?? null,
    shelf: item?.shelf ?? '',
    taxCode: item?.taxCode ?? '',
    rate: hundredthsText(item?.rate, mark),
    taxRate: hundredthsText(item?.taxRate, mark),
  };
}

interface Change {
  id: number;
  item: CheckedExtras;
}

const COLUMNS = ['tracking', 'shelf', 'shelfKey', 'taxCode', 'rate', 'taxRate'] as const;

async function saveColumns(db: Db, changes: readonly Change[]): Promise<void> {
  const rows = changes.flatMap(({ id, item: { tracking, shelf, taxCode, rate, taxRate } }) =>
    [tracking, shelf, taxCode, rate, taxRate].every((value) => value === undefined)
      ? []
      : {
          id,
          tracking,
          shelf,
          shelfKey: shelf === undefined ? shelf : shelfKey(shelf),
          taxCode,
          rate,
          taxRate,
        },
  );
  if (rows.length === 0) return;
  const assignments = COLUMNS.map((key) => {
    const { name } = items[key];
    return `${name} = iif(change.value -> '${key}' IS NULL, ${name}, change.value ->> '${key}')`;
  });
  await db.run(sql`
    UPDATE items SET ${sql.raw(assignments.join(', '))} FROM ${jsonRows(rows)} AS change WHERE items.id = change.value ->> 'id'`);
}

/**
 * Drafts refer to a pack by its id. So a pack that comes with its id, or under a name that the item has already, keeps
 * that id.
 */
async function savePacks(db: Db, changes: readonly Change[]): Promise<void> {
  if (changes.length === 0) return;
  const ofItems = inSet(
    packs.itemId,
    changes.map(({ id }) => id),
  );
  const known = await db.select().from(packs).where(ofItems);
  const owners = new Map(known.map((pack) => [pack.id, pack.itemId]));
  const byName = new Map(known.map((pack) => [`${pack.itemId} ${pack.key}`, pack.id]));
  const rows = changes.flatMap(({ id: itemId, item: { packs: own = [] } }) =>
    own.map(({ id, name, size }) => {
      const key = uniqueKey(name);
      const named = byName.get(`${itemId} ${key}`);
      const keptId =
        owners.get(id) === itemId ? id : own.some((pack) => pack.id === named) ? undefined : named;
      return [keptId, itemId, name, key, size] as const;
    }),
  );
  await db.delete(packs).where(
    and(
      ofItems,
      not(
        inSet(
          packs.id,
          rows.flatMap(([id]) => id ?? []),
        ),
      ),
    ),
  );
  // Two packs may be swapping their names.
  await db.update(packs).set({ key: freedKey }).where(ofItems);
  await db.run(sql`
    INSERT INTO packs (id, item_id, name, key, size)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM ${jsonRows(rows)} WHERE TRUE
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, key = excluded.key, size = excluded.size`);
}

async function saveBarcodes(db: Db, changes: readonly Change[]): Promise<void> {
  if (changes.length === 0) return;
  const giving = (part: 'packs' | 'barcodes'): number[] =>
    changes.flatMap(({ id, item }) => (item[part] ? id : []));
  await db.delete(barcodes).where(sql`${inSet(barcodes.itemId, giving('barcodes'))} AND +pack_id IS NULL`);
  await db.delete(barcodes).where(sql`${inSet(barcodes.itemId, giving('packs'))} AND +pack_id IS NOT NULL`);
  const rows = changes.flatMap(({ id, item }) =>
    [{ name: '', barcodes: item.barcodes ?? [] }, ...(item.packs ?? [])].flatMap((pack) =>
      pack.barcodes.map((code) => [id, uniqueKey(pack.name), code, uniqueKey(code)]),
    ),
  );
  await db.run(sql`
    INSERT INTO barcodes (item_id, pack_id, code, key)
    SELECT value ->> 0, (SELECT packs.id FROM packs WHERE item_id = value ->> 0 AND packs.key = value ->> 1), value ->> 2, value ->> 3
    FROM ${jsonRows(rows)}`);
}

/** Saves what each item gives, and leaves the rest. Their barcodes are known to be free. */
export async function saveItemExtras(db: Db, changes: readonly Change[]): Promise<void> {
  await saveColumns(db, changes);
  await savePacks(
    db,
    changes.filter(({ item }) => item.packs),
  );
  await saveBarcodes(
    db,
    changes.filter(({ item }) => item.packs ?? item.barcodes),
  );
}
