import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { periodBounds, type Day } from '@/domain/day';
import { MOVEMENT_TYPES, type MovementType } from '@/domain/items/stock';
import type { Quantity } from '@/domain/quantity';

import {
  ALL_DAYS,
  idSpan,
  inPages,
  inStore,
  newestId,
  type Batches,
  type Reader,
  type ReportArgs,
  type Span,
} from './reading';
import { deliver, entry, gather, inBatches } from './stages';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { stockInStore } from '../items/item-search';
import { categories, items, movements, units } from '../schema';

type Flow = 'in' | 'out' | 'transferred' | 'adjusted';

/**
 * An undoing has the type of what it reverses, so a cancelled pass swells neither In nor Out.
 * Transfers have a flow of their own, which comes to zero over all stores.
 */
const FLOW_OF: Record<MovementType, Flow> = {
  opening: 'in',
  receive: 'in',
  inward: 'in',
  return: 'in',
  issue: 'out',
  adjust: 'adjusted',
  count: 'adjusted',
  transfer: 'transferred',
};

export interface SummaryRow extends Record<Exclude<Flow, 'transferred'> | 'opening' | 'closing', Quantity> {
  /** What came from other stores, less what went to them. Null in the summary of all stores. */
  transferred: Quantity | null;
  itemId: number;
  sku: string;
  name: string;
  category: string | null;
  unit: string;
  deleted: boolean;
}

/** The signed changes in the period, and the whole change from its first day until now. */
type Changes = Record<Flow | 'since', Quantity>;
const UNCHANGED: Changes = { in: 0, out: 0, transferred: 0, adjusted: 0, since: 0 };

type ItemChanges = [
  itemId: number,
  came: Quantity,
  went: Quantity,
  moved: Quantity,
  adjusted: Quantity,
  since: Quantity,
];

/** As one JSON text: a page has nearly as many items as movements, and fetching rows costs more than adding them. */
async function changesIn(db: Db, wanted: SQL | undefined, from: Day, to: Day): Promise<ItemChanges[]> {
  const sumOf = (flow: Flow): SQL<number> => {
    const types = MOVEMENT_TYPES.filter((type) => FLOW_OF[type] === flow);
    return sql`sum(iif(day <= ${to} AND ${inArray(movements.type, types)}, delta, 0))`;
  };
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_array(item_id, came, went, moved, adjusted, since)) FROM (
      SELECT item_id, ${sumOf('in')} AS came, ${sumOf('out')} AS went, ${sumOf('transferred')} AS moved,
        ${sumOf('adjusted')} AS adjusted, sum(delta) AS since
      FROM movements WHERE ${wanted} AND +day >= ${from} GROUP BY +item_id)`);
  return JSON.parse(json) as ItemChanges[];
}

interface Basis {
  span: Span;
  /** The id of the last movement that the report takes in. */
  newest: number;
  /** In order of name, with the archived and deleted ones last. */
  itemIds: number[];
}

async function summaryBasis(db: Db, from: Day): Promise<Basis> {
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(id) FROM (SELECT id FROM items ORDER BY archived, search_key, id)`);
  return {
    span: await idSpan(db, movements, { ...ALL_DAYS, from }),
    newest: await newestId(db, movements),
    itemIds: JSON.parse(json) as number[],
  };
}

type ItemStock = Omit<SummaryRow, Flow | 'opening' | 'closing'> & {
  stock: Quantity;
  archived: boolean;
  createdAt: number;
};

/** The items with the stock that they had when the report began. */
function itemsAsOf(db: Db, ids: number[], newest: number, storeId?: number): Promise<ItemStock[]> {
  const isLater = and(sql`movements.id > ${newest}`, inStore(movements, storeId));
  const meanwhile = sql`iif((SELECT max(id) FROM movements) > ${newest}, (
    SELECT coalesce(sum(delta), 0) FROM movements WHERE item_id = ${items.id} AND ${isLater}), 0)`;
  return db
    .select({
      itemId: items.id,
      sku: items.sku,
      name: items.name,
      category: categories.name,
      unit: units.code,
      archived: items.archived,
      deleted: items.deleted,
      createdAt: items.createdAt,
      stock: sql<number>`${storeId === undefined ? items.quantity : stockInStore(storeId)} - ${meanwhile}`,
    })
    .from(jsonRows(ids))
    .crossJoin(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .where(eq(items.id, sql`json_each.value`))
    .orderBy(sql`json_each.key`);
}

/** Works back from today's stock, so that a recent period never reads the years before it. */
export async function* stockSummary(books: Reader, { period, storeId }: ReportArgs): Batches<SummaryRow> {
  const { from, to } = period ?? ALL_DAYS;
  const { span, newest, itemIds } = await books.read(summaryBasis, from);
  const changesOf = new Map<number, Changes>();
  yield* gather(
    inPages(books, movements, span, (db, onPage) =>
      changesIn(db, and(onPage, inStore(movements, storeId)), from, to),
    ),
    ([itemId, came, went, moved, adjusted, since]) => {
      const changes = entry(changesOf, itemId, { ...UNCHANGED });
      changes.in += came;
      changes.out += went;
      changes.transferred += moved;
      changes.adjusted += adjusted;
      changes.since += since;
    },
  );

  const end = period ? periodBounds(period).end : Infinity;
  function summarise(item: ItemStock): SummaryRow | null {
    const { itemId, sku, name, category, unit, deleted } = item;
    const { in: came, out: went, transferred, adjusted, since } = changesOf.get(itemId) ?? UNCHANGED;
    const opening = item.stock - since;
    const closing = opening + came + went + transferred + adjusted;
    const idle = closing === 0 && came === 0 && went === 0 && transferred === 0 && adjusted === 0;
    if (idle && (storeId !== undefined || item.archived || item.createdAt >= end)) return null;
    return {
      itemId,
      sku,
      name,
      category,
      unit,
      deleted,
      opening,
      in: came,
      out: 0 - went,
      transferred: storeId === undefined ? null : transferred,
      adjusted,
      closing,
    };
  }
  yield* deliver(
    inBatches(books, itemIds, (db, some) => itemsAsOf(db, some, newest, storeId)),
    (rows) => rows.map(summarise).filter((row) => row !== null),
  );
}
