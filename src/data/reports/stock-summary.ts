import { eq, inArray, lte, sql, type SQL } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { MOVEMENT_TYPES, type MovementType } from '@/domain/stock';

import { categories, items, movements, units } from '../schema';
import { inSet } from '../sets';
import type { Db } from '../store';
import {
  ALL_TIME,
  boundsOf,
  deliver,
  entry,
  gather,
  inBatches,
  inTimeSlices,
  takeCut,
  type Batches,
  type Cut,
  type Reader,
  type ReportArgs,
} from './reading';

type Flow = 'in' | 'out' | 'adjusted';

/** A cancellation is taken off the flow it reverses, so a cancelled pass swells neither In nor Out. */
const FLOW_OF: Record<MovementType, Flow> = {
  opening: 'in',
  receive: 'in',
  inward: 'in',
  cancelInward: 'in',
  return: 'in',
  issue: 'out',
  cancelReturn: 'out',
  adjust: 'adjusted',
  count: 'adjusted',
};

export interface SummaryRow extends Record<Flow | 'opening' | 'closing', Quantity> {
  itemId: number;
  sku: string;
  name: string;
  category: string | null;
  unit: string;
}

/** Signed changes in the period, and all the change after it. */
type Changes = Record<Flow | 'later', Quantity>;
const UNCHANGED: Changes = { in: 0, out: 0, adjusted: 0, later: 0 };

type ItemChanges = [itemId: number, came: Quantity, went: Quantity, adjusted: Quantity, later: Quantity];

/** As one JSON text: a slice has nearly as many items as movements, and fetching rows costs more than adding them. */
async function changesIn(db: Db, inSlice: SQL, end: number, cut: Cut): Promise<ItemChanges[]> {
  const sumWhere = (test: SQL): SQL<number> =>
    sql`coalesce(sum(${movements.delta}) FILTER (WHERE ${test}), 0)`;
  const sumOf = (flow: Flow): SQL<number> => {
    const types = MOVEMENT_TYPES.filter((type) => FLOW_OF[type] === flow);
    return sumWhere(sql`${movements.createdAt} < ${end} AND ${inArray(movements.type, types)}`);
  };
  const later = sumWhere(sql`${movements.createdAt} >= ${end}`);
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_array(item_id, came, went, adjusted, later)) FROM (
      SELECT item_id, ${sumOf('in')} AS came, ${sumOf('out')} AS went, ${sumOf('adjusted')} AS adjusted, ${later} AS later
      FROM movements WHERE ${inSlice} AND +id <= ${cut.movement} GROUP BY +item_id)`);
  return JSON.parse(json) as ItemChanges[];
}

function itemIdsByName(db: Db, cut: Cut): Promise<{ id: number }[]> {
  return db
    .select({ id: items.id })
    .from(items)
    .where(lte(sql`+${items.id}`, cut.item))
    .orderBy(items.archived, items.searchKey, items.id);
}

type ItemAtCut = Omit<SummaryRow, Flow | 'opening' | 'closing'> & {
  stock: Quantity;
  archived: boolean;
  createdAt: number;
};

function itemsAtCut(db: Db, ids: number[], cut: Cut): Promise<ItemAtCut[]> {
  return db
    .select({
      itemId: items.id,
      sku: items.sku,
      name: items.name,
      category: categories.name,
      unit: units.code,
      archived: items.archived,
      createdAt: items.createdAt,
      stock: sql<number>`${items.quantity} - (
        SELECT coalesce(sum(delta), 0) FROM movements WHERE item_id = ${items.id} AND movements.id > ${cut.movement})`,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(inSet(items.id, ids))
    .orderBy(sql`+${items.archived}`, items.searchKey, items.id);
}

/** Works back from today's stock, so that a recent period never reads the years before it. */
export async function* stockSummary(store: Reader, { period }: ReportArgs): Batches<SummaryRow> {
  const { start, end } = boundsOf(period);
  const cut = await store.read(takeCut);
  const changesOf = new Map<number, Changes>();
  yield* gather(
    inTimeSlices(store, movements.createdAt, { ...ALL_TIME, start }, (db, inSlice) =>
      changesIn(db, inSlice, end, cut),
    ),
    ([itemId, came, went, adjusted, later]) => {
      const changes = entry(changesOf, itemId, { ...UNCHANGED });
      changes.in += came;
      changes.out += went;
      changes.adjusted += adjusted;
      changes.later += later;
    },
  );

  function summarise({ stock, archived, createdAt, ...item }: ItemAtCut): SummaryRow[] {
    const changes = changesOf.get(item.itemId) ?? UNCHANGED;
    const closing = stock - changes.later;
    const opening = closing - changes.in - changes.out - changes.adjusted;
    const figures = { opening, in: changes.in, out: 0 - changes.out, adjusted: changes.adjusted, closing };
    const idle = Object.values(figures).every((figure) => figure === 0);
    return idle && (archived || createdAt >= end) ? [] : [{ ...item, ...figures }];
  }
  const ids = (await store.read(itemIdsByName, cut)).map(({ id }) => id);
  yield* deliver(
    inBatches(store, ids, (db, some) => itemsAtCut(db, some, cut)),
    (rows) => rows.flatMap(summarise),
  );
}
