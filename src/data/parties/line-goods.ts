import { sql, type SQL } from 'drizzle-orm';

// For adding up lines of many records. These need `lines` in the query.

export interface NamedGoods {
  /** Null for goods that are not stock. */
  itemId: number | null;
  name: string;
  sku: string;
  unit: string;
}

/** The same for all lines of one item, and for lines without an item that have one description and unit. */
export function goodsKey(table = 'lines'): SQL<string> {
  return sql<string>`${sql.raw(`coalesce('' || ${table}.item_id, lower(${table}.name || char(9) || ${table}.unit))`)}`;
}

const ofItem = (column: string, orElse: string): SQL<string> =>
  sql<string>`${sql.raw(`coalesce((SELECT ${column} FROM items CROSS JOIN units ON units.id = items.unit_id
    WHERE items.id = lines.item_id), ${orElse})`)}`;

/** An item as it is named now, since its lines may have had several names. */
export const namedGoods = {
  itemId: sql<number | null>`lines.item_id`,
  name: ofItem('items.name', 'lines.name'),
  sku: ofItem('items.sku', 'lines.sku'),
  unit: ofItem('units.code', 'lines.unit'),
};
