import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { wholeAtLeast } from './expressions';
import { stores } from './business';
import { categories, items } from './items';

/** A pass, inward note or transfer being typed. `content` is JSON, since half-typed values fit no column. */
export const drafts = sqliteTable('drafts', {
  token: text('token').primaryKey(),
  kind: text('kind', { enum: ['pass', 'inward', 'transfer'] }).notNull(),
  content: text('content').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

/** The items that drafts hold, which keeps them from being deleted. */
export const draftItems = sqliteTable(
  'draft_items',
  {
    token: text('token')
      .notNull()
      .references(() => drafts.token, { onDelete: 'cascade' }),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
  },
  (table) => [
    primaryKey({ columns: [table.token, table.itemId] }),
    index('draft_items_item').on(table.itemId),
  ],
);

/** A stock count under way. Posting it makes a record and removes it. */
export const counts = sqliteTable('counts', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  categoryId: integer('category_id').references(() => categories.id),
  hideBook: integer('hide_book', { mode: 'boolean' }).notNull(),
  startedAt: integer('started_at').notNull(),
  storeId: integer('store_id')
    .notNull()
    .references(() => stores.id)
    .default(1),
  /** Scanned codes that no item has, as JSON. */
  unknown: text('unknown').notNull().default('[]'),
});

export const countEntries = sqliteTable(
  'count_entries',
  {
    countId: integer('count_id')
      .notNull()
      .references(() => counts.id, { onDelete: 'cascade' }),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    lotId: integer('lot_id').notNull().default(0),
    counted: integer('counted').notNull(),
    book: integer('book').notNull(),
    countedOn: text('counted_on').notNull(),
    /** The id of the latest movement in the books when the figure was taken. */
    asOf: integer('as_of').notNull(),
    /** The figure can no longer be trusted, and the line reads Count again. */
    again: integer('again', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.countId, table.itemId, table.lotId] }),
    index('count_entries_item').on(table.itemId),
    check('count_entries_counted', wholeAtLeast('counted', 0)),
  ],
);
