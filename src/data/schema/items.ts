import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { wholeAtLeast } from './expressions';

export const categories = sqliteTable('categories', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  name: text('name').notNull(),
  key: text('key').notNull().unique(),
  searchKey: text('search_key').notNull(),
});

export const units = sqliteTable('units', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  code: text('code').notNull(),
  key: text('key').notNull().unique(),
  wholeOnly: integer('whole_only', { mode: 'boolean' }).notNull(),
  builtIn: integer('built_in', { mode: 'boolean' }).notNull().default(false),
  /** The row stays for the past of deleted items. */
  deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
});

/** Active items with a marker. A query must use this very text for SQLite to choose the `items_low` index. */
export const isLow = sql`archived = 0 AND (quantity = 0 OR quantity < threshold)`;

export const items = sqliteTable(
  'items',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    name: text('name').notNull(),
    sku: text('sku').notNull(),
    skuKey: text('sku_key').notNull().unique(),
    barcode: text('barcode').notNull().default(''),
    barcodeKey: text('barcode_key'),
    /** Name, SKU and barcode, folded. It starts with the name, so it is the sort key too. */
    searchKey: text('search_key').notNull(),
    categoryId: integer('category_id').references(() => categories.id),
    unitId: integer('unit_id')
      .notNull()
      .references(() => units.id),
    /** The total over every store and lot, which a trigger on `movements` keeps. */
    quantity: integer('quantity').notNull().default(0),
    threshold: integer('threshold').notNull().default(0),
    notes: text('notes').notNull().default(''),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    /** A deleted item stays for the reports. It is archived too, and its keys match no code. */
    deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
    tracking: text('tracking', { enum: ['batch', 'serial'] }),
    shelf: text('shelf').notNull().default(''),
    /** From `shelfKey`, by which a count is ordered. */
    shelfKey: text('shelf_key').notNull().default('1'),
    taxCode: text('tax_code').notNull().default(''),
    rate: integer('rate'),
    taxRate: integer('tax_rate'),
  },
  (table) => [
    uniqueIndex('items_barcode')
      .on(table.barcodeKey)
      .where(sql`barcode_key IS NOT NULL`),
    index('items_name').on(table.archived, table.searchKey, table.id, table.categoryId),
    index('items_quantity').on(
      table.archived,
      table.quantity,
      table.id,
      table.categoryId,
      table.threshold,
      table.searchKey,
    ),
    index('items_category').on(table.categoryId, table.archived, table.searchKey),
    index('items_shelf').on(table.archived, table.shelfKey, table.searchKey, table.id, table.categoryId),
    index('items_low').on(table.searchKey).where(isLow),
    check('items_quantity', wholeAtLeast('quantity', 0)),
    check('items_threshold', wholeAtLeast('threshold', 0)),
  ],
);

/** The search keys that an item has had, so that History finds a record by the name printed on it. */
export const formerNames = sqliteTable(
  'former_names',
  {
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    searchKey: text('search_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.searchKey] })],
);

export const packs = sqliteTable(
  'packs',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    name: text('name').notNull(),
    key: text('key').notNull(),
    /** In the item's unit. */
    size: integer('size').notNull(),
  },
  (table) => [
    uniqueIndex('packs_name').on(table.itemId, table.key),
    check('packs_size', wholeAtLeast('size', 1)),
  ],
);

/** An item's codes beyond the one in `items.barcode`, each for the unit or for a pack. */
export const barcodes = sqliteTable(
  'barcodes',
  {
    id: integer('id').primaryKey(),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    packId: integer('pack_id').references(() => packs.id, { onDelete: 'cascade' }),
    code: text('code').notNull(),
    key: text('key').notNull().unique(),
  },
  (table) => [index('barcodes_item').on(table.itemId), index('barcodes_pack').on(table.packId)],
);

/** A batch, or a serial number, which is a lot of one. In other tables a `lot_id` of 0 means no lot. */
export const lots = sqliteTable(
  'lots',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    code: text('code').notNull(),
    key: text('key').notNull(),
    expiresOn: text('expires_on'),
  },
  (table) => [
    uniqueIndex('lots_code').on(table.key, table.itemId),
    index('lots_expiry')
      .on(table.expiresOn)
      .where(sql`expires_on IS NOT NULL`),
  ],
);
