import { eq, gt, sql } from 'drizzle-orm';

import type { KnownBooks, KnownItem } from '@/domain/import/books';
import { detailsDiffer, type Plan, type PlannedItem } from '@/domain/import/plan';
import type { CheckedItem } from '@/domain/items/item';
import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import type { Db, Books, Tx } from '../books/books';
import { jsonRows } from '../books/sets';
import { addItems, itemDetails } from '../items/new-items';
import { hasMoved } from '../items/units';
import { postMovements, stockItemColumns } from '../records/ledger';
import { categories, items, units } from '../schema';

const STEP_ITEMS = 1000;

async function booksVersion(db: Db): Promise<string> {
  const [row] = await db.values(sql`
    SELECT count(*), max(id), total(updated_at), total(unit_id), (SELECT max(id) FROM movements),
      (SELECT count(*) FROM count_entries) FROM items`);
  return JSON.stringify(row);
}

function knownItemsAfter(db: Db, after: number): Promise<KnownItem[]> {
  return db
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
    .where(gt(items.id, after))
    .orderBy(items.id)
    .limit(STEP_ITEMS);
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
  const knownUnits = await books.read((db) =>
    db.select({ code: units.code, wholeOnly: units.wholeOnly }).from(units),
  );
  return { items: known, units: knownUnits, version };
}

type Update = PlannedItem & { known: KnownItem };

async function updateDetails({ db, now }: Tx, updates: readonly Update[]): Promise<void> {
  if (updates.length === 0) return;
  const details = await itemDetails(
    db,
    updates.map(({ item }) => item),
  );
  const fields = Object.keys(details[0] ?? {}) as (keyof (typeof details)[number])[];
  const rows = details.map((item, index) => [
    updates[index]?.known.id,
    ...fields.map((field) => item[field]),
  ]);
  const changes = sql.raw(
    fields.map((field, at) => `${items[field].name} = change.value ->> ${at + 1}`).join(', '),
  );
  await db.run(sql`
    UPDATE items SET ${changes}, updated_at = ${now}
    FROM ${jsonRows(rows)} AS change WHERE items.id = change.value ->> 0`);
}

export interface ImportOrder extends Watcher {
  plan: Plan;
  /** If given, known items are set to the file's quantities, by adjustments with this reason. */
  adjustReason?: string;
}

export interface Imported {
  added: number;
  updated: number;
  adjusted: number;
}

/** Carries out a plan. Cancelling is a refusal, so that the transaction takes back all that was written. */
export async function importItems(
  tx: Tx,
  { plan, adjustReason, ...watcher }: ImportOrder,
): Promise<Result<Imported>> {
  if ((await booksVersion(tx.db)) !== plan.version) return refuse({ code: 'importStale' });
  const pace = pacer(watcher);
  const imported: Imported = { added: 0, updated: 0, adjusted: 0 };
  for (let from = 0; from < plan.items.length; from += STEP_ITEMS) {
    const step = plan.items.slice(from, from + STEP_ITEMS);
    const fresh = step.flatMap(({ item, known }): CheckedItem[] => (known ? [] : [item]));
    const updates = step.filter((planned): planned is Update => planned.known !== undefined);
    const changes = (adjustReason === undefined ? [] : updates.filter(({ hasQuantity }) => hasQuantity))
      .map(({ item, known }) => ({ item: known, delta: item.opening - known.quantity }))
      .filter(({ delta }) => delta !== 0);

    const added = fresh.length > 0 ? await addItems(tx, fresh) : ok();
    if (!added.ok) return added;
    const edited = updates.filter(detailsDiffer);
    await updateDetails(tx, edited);
    const adjusted = await postMovements(tx, { type: 'adjust', reason: adjustReason, changes });
    if (!adjusted.ok) return adjusted;

    imported.added += fresh.length;
    imported.updated += edited.length;
    imported.adjusted += changes.length;
    const going = await pace(from + step.length);
    if (!going.ok) return going;
  }
  return ok(imported);
}
