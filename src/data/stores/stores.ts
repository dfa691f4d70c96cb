import { eq, getTableColumns, sql } from 'drizzle-orm';

import { FIRST_STORE } from '@/domain/items/stock';
import { TEXT_LIMITS } from '@/domain/limits';
import { atField, combine, ok, refuse, type Result } from '@/domain/problem';
import { checkText, uniqueKey } from '@/domain/text';

import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { insertRow } from '../books/sets';
import { startTransferSeries } from '../records/series';
import { stores } from '../schema';
import { setPreference, type Preference } from '../settings/preferences';

export type Store = typeof stores.$inferSelect;

const LAST_STORE: Preference<number> = { key: 'lastStore', fallback: FIRST_STORE };

const everyStore = prepared((db) =>
  db
    .select({
      store: getTableColumns(stores),
      usedLast:
        sql`id IS (SELECT value + 0 FROM preferences WHERE preferences.key = ${LAST_STORE.key})`.mapWith(
          Boolean,
        ),
    })
    .from(stores)
    .orderBy(stores.id),
);

/** Archived or not, in the order they were added. */
export async function listStores(db: Db): Promise<Store[]> {
  return (await everyStore(db).all()).map(({ store }) => store);
}

export interface StoreChoice {
  /** Those that are not archived. */
  stores: Store[];
  archived: Store[];
  /** The one that was used last. */
  current: Store;
}

export async function getStoreChoice(db: Db): Promise<StoreChoice> {
  const rows = await everyStore(db).all();
  const all = rows.map(({ store }) => store);
  const active = all.filter(({ archived }) => !archived);
  const last = rows.find(({ store, usedLast }) => usedLast && !store.archived)?.store;
  return {
    stores: active,
    archived: all.filter(({ archived }) => archived),
    current: last ?? (active[0] as Store),
  };
}

/** A store as a record keeps it. The name is empty where there is only one. */
export interface RecordStore {
  storeId: number;
  storeName: string;
}

export function chooseStore(choice: StoreChoice, storeId: number = choice.current.id): Result<RecordStore> {
  const store = [...choice.stores, ...choice.archived].find(({ id }) => id === storeId);
  if (!store) return refuse({ code: 'storeMissing' });
  if (store.archived) return refuse({ code: 'storeArchived', store: store.name });
  return ok({ storeId, storeName: choice.stores.length > 1 ? store.name : '' });
}

/** The store with this id, or without one the store that was used last. */
export async function findStore(db: Db, storeId?: number): Promise<Result<RecordStore>> {
  return chooseStore(await getStoreChoice(db), storeId);
}

export async function rememberStore(tx: Tx, { storeId, storeName }: RecordStore): Promise<void> {
  if (storeName !== '') await setPreference(tx, { preference: LAST_STORE, value: storeId });
}

export interface StoreValues {
  name: string;
  /** The destination of a transfer to it. Left as it is unless given. */
  address?: string;
}

async function checkStore(
  db: Db,
  values: StoreValues,
  ownId?: number,
): Promise<Result<StoreValues & { key: string }>> {
  const key = uniqueKey(values.name);
  const same = (await listStores(db)).find((store) => store.key === key && key !== '' && store.id !== ownId);
  return combine<StoreValues & { key: string }>({
    key: ok(key),
    name: same
      ? refuse({ code: 'duplicateStore', name: same.name })
      : checkText(values.name, { max: TEXT_LIMITS.storeName, required: true }),
    address:
      values.address === undefined
        ? ok(undefined)
        : checkText(values.address, { max: TEXT_LIMITS.destination }),
  });
}

/** Records keep the name that the store had when they were entered. */
export async function updateStore(
  { db }: Tx,
  { id, ...values }: StoreValues & { id: number },
): Promise<Result<void>> {
  const checked = await checkStore(db, values, id);
  if (!checked.ok) return checked;
  const changed = await db
    .update(stores)
    .set(checked.value)
    .where(eq(stores.id, id))
    .returning({ id: stores.id });
  return changed.length > 0 ? ok() : refuse({ code: 'storeMissing' });
}

/** The first store needs a name once there is a second, and takes `firstName`. */
export async function addStore(
  tx: Tx,
  { firstName = '', ...values }: StoreValues & { firstName?: string },
): Promise<Result<number>> {
  const { db } = tx;
  if ((await listStores(db)).some(({ name }) => name === '')) {
    const named = await updateStore(tx, { id: FIRST_STORE, name: firstName });
    if (!named.ok) return refuse(...named.problems.map((problem) => ({ ...problem, field: 'firstName' })));
  }
  const checked = await checkStore(db, values);
  if (!checked.ok) return checked;
  await startTransferSeries(db);
  return ok(await insertRow(db, stores, checked.value));
}

/** The store, if nothing keeps it in use. */
async function findIdleStore(db: Db, id: number): Promise<Result<Store>> {
  const all = await listStores(db);
  const found = all.find((store) => store.id === id);
  if (!found) return refuse({ code: 'storeMissing' });
  const store = found.name;
  const [holdsStock, busy] = await db.get<[number, number]>(sql`SELECT
    EXISTS (SELECT 1 FROM stock WHERE store_id = ${id} AND quantity > 0),
    EXISTS (SELECT 1 FROM counts WHERE store_id = ${id})
      OR EXISTS (SELECT 1 FROM outstanding CROSS JOIN records ON records.id = record_id WHERE store_id = ${id})`);
  if (holdsStock) return refuse({ code: 'storeHoldsStock', store });
  if (busy) return refuse({ code: 'storeBusy', store });
  return all.some((other) => other !== found && !other.archived)
    ? ok(found)
    : refuse({ code: 'storeLast', store });
}

export async function archiveStore({ db }: Tx, id: number): Promise<Result<void>> {
  const idle = await findIdleStore(db, id);
  if (!idle.ok) return idle;
  await db.update(stores).set({ archived: true }).where(eq(stores.id, id));
  return ok();
}

export async function bringBackStore({ db }: Tx, id: number): Promise<Result<void>> {
  await db.update(stores).set({ archived: false }).where(eq(stores.id, id));
  return ok();
}

export async function deleteStore({ db }: Tx, id: number): Promise<Result<void>> {
  const idle = await findIdleStore(db, id);
  if (!idle.ok) return idle;
  const store = idle.value.name;
  // Records that move no goods, such as signatures, are all kept under the first store.
  if (id === FIRST_STORE) return refuse({ code: 'storeFirst', store });
  const [used] = await db.get<[number]>(
    sql`SELECT EXISTS (SELECT 1 FROM records WHERE ${id} IN (store_id, to_store_id))`,
  );
  if (used) return refuse({ code: 'storeHasRecords', store });
  await db.delete(stores).where(eq(stores.id, id));
  return ok();
}

/** Where a transfer from one store goes. */
export function chooseDestination(
  choice: StoreChoice,
  from: RecordStore,
  toStoreId: number | undefined,
): Result<{ toStoreId: number; toStoreName: string }> {
  if (toStoreId === undefined) return refuse({ code: 'required', field: 'toStoreId' });
  if (toStoreId === from.storeId) return refuse({ code: 'sameStore', field: 'toStoreId' });
  const to = atField('toStoreId', chooseStore(choice, toStoreId));
  return to.ok ? ok({ toStoreId, toStoreName: to.value.storeName }) : to;
}
