import { and, eq, gt, gte, sql } from 'drizzle-orm';

import type { KnownBooks, KnownItem } from '@/domain/import/books';
import { detailsDiffer, stockDiffers, type Plan, type PlannedItem } from '@/domain/import/plan';
import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import { importStock } from './import-stock';
import { wholeItems } from './whole-items';
import type { Db, Books, Tx } from '../books/books';
import { jsonRows } from '../books/sets';
import { saveItemExtras } from '../items/item-extras';
import { addItems, itemDetails } from '../items/new-items';
import { hasMoved, listUnits } from '../items/units';
import { stockItemColumns } from '../records/ledger';
import { categories, items, records, units } from '../schema';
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
      barcodeKey: items.barcodeKey,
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

async function updateDetails({ db, now }: Tx, updates: readonly PlannedItem[]): Promise<void> {
  if (updates.length === 0) return;
  const details = await itemDetails(
    db,
    updates.map(({ item }) => item),
  );
  const fields = Object.keys(details[0] ?? {}) as (keyof (typeof details)[number])[];
  const rows = details.map((item, index) => [
    updates[index]?.known?.id,
    ...fields.map((field) => item[field]),
  ]);
  const changes = sql.raw(
    fields.map((field, at) => `${items[field].name} = change.value ->> ${at + 1}`).join(', '),
  );
  await db.run(sql`
    UPDATE items SET ${changes}, updated_at = ${now}
    FROM ${jsonRows(rows)} AS change WHERE items.id = change.value ->> 0`);
  await saveItemExtras(
    db,
    updates.flatMap(({ item, known }) => (known ? { id: known.id, item } : [])),
  );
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
  const fresh = plan.items.flatMap(({ item, known }) => (known ? [] : item));
  const edited = plan.items.filter((planned) => planned.known && detailsDiffer(planned));
  const newIds: number[] = [];
  for (let from = 0; from < Math.max(fresh.length, edited.length, 1); from += STEP_ITEMS) {
    const to = from + STEP_ITEMS;
    if (from < fresh.length) newIds.push(...(await addItems(tx, fresh.slice(from, to))).ids);
    await updateDetails(tx, edited.slice(from, to));
    const going = await pace(Math.min(to, fresh.length) + Math.min(to, edited.length));
    if (!going.ok) return going;
  }

  const record = await importStock(tx, { plan, newIds, setStock, reason });
  if (!record.ok) return record;
  const entered = record.value
    ? await tx.db
        .select({ id: records.id, storeName: records.storeName })
        .from(records)
        .where(gte(records.id, record.value.id))
    : [];
  const adjusted = setStock ? plan.items.filter(stockDiffers).length : 0;
  return watcher.signal?.aborted
    ? refuse({ code: 'stopped' })
    : ok({ added: fresh.length, updated: edited.length, adjusted, records: entered });
}
