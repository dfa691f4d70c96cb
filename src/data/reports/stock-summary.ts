import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import { MOVEMENT_TYPES, type MovementType } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';

import { quickRows } from './quick-rows';
import {
  ALL_TIME,
  boundsOf,
  inTimeSlices,
  takeCut,
  type Batches,
  type Cut,
  type Reader,
  type ReportArgs,
} from './reading';
import { deliver, entry, gather, inBatches } from './stages';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { categories, items, movements, units } from '../schema';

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

async function itemIdsByName(db: Db, cut: Cut): Promise<number[]> {
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(id) FROM (SELECT id FROM items WHERE +id <= ${cut.item} ORDER BY archived, search_key, id)`);
  return JSON.parse(json) as number[];
}

type ItemAtCut = Omit<SummaryRow, Flow | 'opening' | 'closing'> & {
  stock: Quantity;
  archived: boolean;
  createdAt: number;
};

function itemsAtCut(db: Db, ids: number[], cut: Cut): Promise<ItemAtCut[]> {
  const sinceCut = sql`iif((SELECT max(id) FROM movements) > ${cut.movement}, (
    SELECT coalesce(sum(delta), 0) FROM movements WHERE item_id = ${items.id} AND movements.id > ${cut.movement}), 0)`;
  const fields = {
    itemId: items.id,
    sku: items.sku,
    name: items.name,
    category: categories.name,
    unit: units.code,
    archived: items.archived,
    createdAt: items.createdAt,
    stock: sql<number>`${items.quantity} - ${sinceCut}`,
  };
  const query = db
    .select(fields)
    .from(jsonRows(ids))
    .crossJoin(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(eq(items.id, sql`json_each.value`))
    .orderBy(sql`json_each.key`);
  return quickRows(fields, query);
}

/** Works back from today's stock, so that a recent period never reads the years before it. */
export async function* stockSummary(books: Reader, { period }: ReportArgs): Batches<SummaryRow> {
  const { start, end } = boundsOf(period);
  const cut = await books.read(takeCut);
  const changesOf = new Map<number, Changes>();
  yield* gather(
    inTimeSlices(books, movements.createdAt, { ...ALL_TIME, start }, (db, inSlice) =>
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

  function summarise(item: ItemAtCut): SummaryRow | null {
    const { itemId, sku, name, category, unit } = item;
    const { in: came, out: went, adjusted, later } = changesOf.get(itemId) ?? UNCHANGED;
    const closing = item.stock - later;
    const opening = closing - came - went - adjusted;
    const idle = closing === 0 && came === 0 && went === 0 && adjusted === 0;
    if (idle && (item.archived || item.createdAt >= end)) return null;
    return { itemId, sku, name, category, unit, opening, in: came, out: 0 - went, adjusted, closing };
  }
  const ids = await books.read(itemIdsByName, cut);
  yield* deliver(
    inBatches(books, ids, (db, some) => itemsAtCut(db, some, cut)),
    (rows) => rows.map(summarise).filter((row) => row !== null),
  );
}
