import { and, eq, gt, sql } from 'drizzle-orm';

import type { KnownBooks, KnownItem } from '@/domain/import/books';
import { detailsDiffer, stockDiffers, type Plan } from '@/domain/import/plan';
import type { CheckedItem } from '@/domain/items/item';
import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import { importStock } from './import-stock';
import { wholeItems } from './whole-items';
import type { Db, Books, Tx } from '../books/books';
import { jsonRows } from '../books/sets';
import { saveItemExtras } from '../items/item-extras';
import { addItems, itemDetails, type ItemDetails } from '../items/new-items';
import { hasMoved, listUnits } from '../items/units';
import { stockItemColumns } from '../records/ledger';
import { categories, items, units } from '../schema';
import { getFeatures } from '../settings/features';
import { listStores } from '../stores/stores';

const STEP_ITEMS = 1000;

async function booksVersion(db: Db): Promise<string> {
  const [row] = await db.values(sql`
    SELECT count(*), max(id), total(updated_at), total(unit_id), total(deleted), (SELECT max(id) FROM movements),
      (SELECT count(*) FROM count_entries), (SELECT group_concat(key || archived) FROM stores) FROM items`);
  return JSON.stringify(row);
}

async function knownItemsAfter(db: Db, after: number): Promise<KnownItem[]> {
  const rows = await db
    .select({
      ...stockItemColumns,
      skuKey: items.skuKey,
      barcode: items.barcode,
      notes: items.notes,
      category: sql<string>`coalesce(${categories.name}, '')`,
      moved: sql`${hasMoved}`.mapWith(Boolean),
      beingCounted: sql`EXISTS (SELECT 1 FROM count_entries WHERE item_id = items.id)`.mapWith(Boolean),
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(and(gt(items.id, after), eq(items.deleted, false)))
    .orderBy(items.id)
    .limit(STEP_ITEMS);
  return wholeItems(db, rows);
}

/** Every item, a part at a time. The version is read first, so that a write in between makes it stale. */
export async function readKnownBooks(books: Books): Promise<KnownBooks> {
  const version = await books.read(booksVersion);
  const known: KnownItem[] = [];
  for (let more = true; more;) {
    const part = await books.read(knownItemsAfter, known.at(-1)?.id ?? 0);
    known.push(...part);
    more = part.length === STEP_ITEMS;
  }
  const knownUnits = (await books.read(listUnits)).map(({ code, wholeOnly }) => ({ code, wholeOnly }));
  const { challans } = await books.read(getFeatures);
  return { items: known, units: knownUnits, stores: await books.read(listStores), values: challans, version };
}

async function updateDetails({ db, now }: Tx, edits: { id: number; item: CheckedItem }[]): Promise<void> {
  const checked = edits.map(({ item }) => item);
  const details = await itemDetails(db, checked);
  const fields = Object.keys(details[0] ?? {}) as (keyof ItemDetails)[];
  const rows = details.map((item, at) => [edits[at]?.id, ...Object.values(item)]);
  const changes = fields.map((field, at) => `${items[field].name} = change.value ->> ${at + 1}`);
  await db.run(sql`
    UPDATE items SET ${sql.raw(changes.join(', '))}, updated_at = ${now}
    FROM ${jsonRows(rows)} AS change WHERE items.id = change.value ->> 0`);
  await saveItemExtras(db, edits);
}

export interface ImportOrder extends Watcher {
  plan: Plan;
  /** Whether known items are set to the file's quantities. */
  setStock?: boolean;
  /** For the record of the stock changes. */
  reason?: string;
}

export interface Imported {
  added: number;
  updated: number;
  adjusted: number;
  /** The records of the stock changes: one for each store. */
  records: { id: number; storeName: string }[];
}

/** Carries out a plan. Cancelling is a refusal, so that the transaction takes back all that was written. */
export async function importItems(
  tx: Tx,
  { plan, setStock, reason = '', ...watcher }: ImportOrder,
): Promise<Result<Imported>> {
  if ((await booksVersion(tx.db)) !== plan.version) return refuse({ code: 'importStale' });
  const pace = pacer(watcher);
  const newIds: number[] = [];
  let updated = 0;
  for (let from = 0; from < plan.items.length; from += STEP_ITEMS) {
    const step = plan.items.slice(from, from + STEP_ITEMS);
    const fresh = step.flatMap(({ item, known }) => (known ? [] : item));
    const edits = step.flatMap((one) =>
      one.known && detailsDiffer(one) ? { id: one.known.id, item: one.item } : [],
    );
    if (fresh.length > 0) newIds.push(...(await addItems(tx, fresh)).ids);
    if (edits.length > 0) await updateDetails(tx, edits);
    updated += edits.length;
    const going = await pace(from + step.length);
    if (!going.ok) return going;
  }

  const records = await importStock(tx, { plan, newIds, setStock, reason });
  if (watcher.signal?.aborted) return refuse({ code: 'stopped' });
  const adjusted = setStock ? plan.items.filter(stockDiffers).length : 0;
  return records.ok ? ok({ added: newIds.length, updated, adjusted, records: records.value }) : records;
}
