import { gte } from 'drizzle-orm';

import type { Plan } from '@/domain/import/plan';
import { UNSAVED_LOT } from '@/domain/items/lots';
import { FIRST_STORE } from '@/domain/items/stock';
import { ok, type Result } from '@/domain/problem';
import { snapshotLine } from '@/domain/records/lines';
import { uniqueKey } from '@/domain/text';

import type { Tx } from '../books/books';
import { enterImportedStock, type StockFigure, type StoreLine } from '../items/stock';
import { records } from '../schema';
import { addStore, listStores, updateStore } from '../stores/stores';

/** Adds the plan's new stores, and gives the id of every store by its key. */
async function storeIds(tx: Tx, names: readonly string[]): Promise<Result<Map<string, number>>> {
  const isUnnamed = (await listStores(tx.db))[0]?.name === '';
  for (const [at, name] of names.entries()) {
    const saved = await (at === 0 && isUnnamed
      ? updateStore(tx, { id: FIRST_STORE, name })
      : addStore(tx, { name }));
    if (!saved.ok) return saved;
  }
  return ok(new Map((await listStores(tx.db)).map(({ key, id }) => [key, id])));
}

/** The ledger holds a whole record in memory several times over, so a long list makes several. */
const RECORD_PARTS = 10_000;

/** Enters the stock of the new items, whose ids are `newIds`, and with `setStock` that of the known ones. Gives the records. */
export async function importStock(
  tx: Tx,
  { plan, newIds, setStock, reason }: { plan: Plan; newIds: number[]; setStock?: boolean; reason: string },
): Promise<Result<{ id: number; storeName: string }[]>> {
  const stores = await storeIds(tx, plan.newStores);
  if (!stores.ok) return stores;
  const openings: StoreLine[] = [];
  const figures: StockFigure[] = [];
  let [added, waiting] = [0, 0];
  let firstId: number | undefined;
  for (const [at, { item: checked, known, parts }] of plan.items.entries()) {
    const { name, sku, unit } = checked;
    const item = { id: known?.id ?? (newIds[added++] as number), name, sku, unit };
    const lines = new Map<number | undefined, StoreLine>();
    for (const { store, code, expiresOn, quantity } of known && !setStock ? [] : parts) {
      const storeId = stores.value.get(uniqueKey(store));
      waiting += 1;
      if (known) {
        const lot = (checked.tracking ?? known.tracking) ? { code, expiresOn } : undefined;
        figures.push({ item: { ...known, ...item }, quantity, storeId, lot });
        continue;
      }
      const line = lines.get(storeId) ?? { ...snapshotLine({ item, quantity: 0, remark: '' }), storeId };
      lines.set(storeId, line);
      line.quantity += quantity;
      if (code) (line.lots ??= []).push({ id: UNSAVED_LOT, code, expiresOn, quantity });
    }
    openings.push(...lines.values());
    if (waiting < RECORD_PARTS && at < plan.items.length - 1) continue;

    const entered = await enterImportedStock(tx, {
      openings: openings.splice(0),
      figures: figures.splice(0),
      reason,
    });
    if (!entered.ok) return entered;
    firstId ??= entered.value?.id;
    waiting = 0;
  }
  const { id, storeName } = records;
  return ok(firstId ? await tx.db.select({ id, storeName }).from(records).where(gte(id, firstId)) : []);
}
