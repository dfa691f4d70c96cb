import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MovementEffect, MovementType } from '@/domain/items/stock';

import { wholeAtLeast } from './expressions';
import { stores } from './business';
import { items } from './items';
import { records } from './records';

/** `Movement` in the domain describes these columns. */
export const movements = sqliteTable(
  'movements',
  {
    id: integer('id').primaryKey(),
    /** The record whose entry posted it. */
    recordId: integer('record_id')
      .notNull()
      .references(() => records.id),
    sourceId: integer('source_id')
      .notNull()
      .references(() => records.id),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    storeId: integer('store_id')
      .notNull()
      .references(() => stores.id)
      .default(1),
    lotId: integer('lot_id').notNull().default(0),
    day: text('day').notNull(),
    type: text('type').$type<MovementType>().notNull(),
    effect: text('effect').$type<MovementEffect>().notNull(),
    delta: integer('delta').notNull(),
    /** The item's total afterwards, in order of entry. */
    balance: integer('balance').notNull(),
    redated: text('redated', { enum: ['off', 'on'] }),
    beforeCountId: integer('before_count_id').references(() => records.id),
  },
  (table) => [
    index('movements_item').on(table.itemId),
    index('movements_record').on(table.recordId),
    index('movements_day').on(table.day),
    index('movements_source')
      .on(table.sourceId)
      .where(sql`source_id <> record_id`),
    check('movements_delta', sql`typeof(delta) = 'integer' AND delta <> 0`),
    check('movements_balance', wholeAtLeast('balance', 0)),
  ],
);

/** The sum of each holding's movements, which a trigger on `movements` keeps. A row stays when it reaches zero. */
export const stock = sqliteTable(
  'stock',
  {
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    storeId: integer('store_id')
      .notNull()
      .references(() => stores.id),
    lotId: integer('lot_id').notNull().default(0),
    quantity: integer('quantity').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.storeId, table.lotId] }),
    check('stock_quantity', wholeAtLeast('quantity', 0)),
  ],
);

/** What is still out on returnable passes. A row goes when it is settled, so open passes are found at once. */
export const outstanding = sqliteTable(
  'outstanding',
  {
    recordId: integer('record_id')
      .notNull()
      .references(() => records.id),
    position: integer('position').notNull(),
    lotId: integer('lot_id').notNull().default(0),
    itemId: integer('item_id').references(() => items.id),
    quantity: integer('quantity').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.position, table.lotId] }),
    index('outstanding_item').on(table.itemId, table.lotId),
    check('outstanding_quantity', wholeAtLeast('quantity', 1)),
  ],
);
