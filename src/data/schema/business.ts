import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type { SeriesKind } from '@/domain/records/kinds';

/** The business profile. The newest row is the current one; older rows stay for the records entered under them. */
export const letterheads = sqliteTable('letterheads', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  digest: text('digest').notNull(),
  createdAt: integer('created_at').notNull(),
  name: text('name').notNull(),
  address: text('address').notNull(),
  contact: text('contact').notNull(),
  taxId: text('tax_id').notNull(),
  footerNote: text('footer_note').notNull(),
  approverBox: integer('approver_box', { mode: 'boolean' }).notNull(),
  securityBox: integer('security_box', { mode: 'boolean' }).notNull(),
  logo: text('logo').notNull(),
});

/** One row for each prefix. A kind has at most one current series. */
export const series = sqliteTable(
  'series',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    kind: text('kind').$type<SeriesKind>().notNull(),
    prefix: text('prefix').notNull(),
    key: text('key').notNull().unique(),
    width: integer('width').notNull(),
    nextNumber: integer('next_number').notNull(),
    /** The highest number known to be on paper, or 0. */
    highest: integer('highest').notNull().default(0),
    current: integer('current', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('series_current')
      .on(table.kind)
      .where(sql`current = 1`),
    check('series_next', sql`next_number > highest AND highest >= 0`),
  ],
);

/** Numbers that no record here carries: passed over by a raised start, or issued before a restore. */
export const gaps = sqliteTable(
  'gaps',
  {
    id: integer('id').primaryKey(),
    seriesId: integer('series_id')
      .notNull()
      .references(() => series.id),
    first: integer('first').notNull(),
    last: integer('last').notNull(),
    reason: text('reason', { enum: ['start', 'restore'] }).notNull(),
    createdAt: integer('created_at').notNull(),
  },
  () => [check('gaps_range', sql`first BETWEEN 1 AND last`)],
);

/** A godown. The first one always exists, and has no name until there is a second. */
export const stores = sqliteTable('stores', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  name: text('name').notNull(),
  key: text('key').notNull().unique(),
  address: text('address').notNull().default(''),
  archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
});

/** Receivers and suppliers as they are now. A record keeps the details that it was entered with. */
export const parties = sqliteTable(
  'parties',
  {
    id: integer('id').primaryKey(),
    /** Name and company, folded: one value for one party. */
    key: text('key').notNull().unique(),
    name: text('name').notNull(),
    company: text('company').notNull().default(''),
    phone: text('phone').notNull().default(''),
    address: text('address').notNull().default(''),
    taxId: text('tax_id').notNull().default(''),
    hidden: integer('hidden', { mode: 'boolean' }).notNull().default(false),
    /** Set on an earlier name of a party, whether it was merged or renamed. */
    mergedIntoId: integer('merged_into_id').references((): AnySQLiteColumn => parties.id),
    /** The latest trip each way, so that suggestions need not read the history. A trigger on `records` keeps them. */
    lastPassId: integer('last_pass_id'),
    lastInwardId: integer('last_inward_id'),
  },
  (table) => [
    index('parties_receivers').on(table.lastPassId, table.key),
    index('parties_suppliers').on(table.lastInwardId, table.key),
  ],
);

/** Every key that has signed a pass in these books. The private halves are never in the database. */
export const publicKeys = sqliteTable('public_keys', {
  id: integer('id').primaryKey(),
  key: text('key').notNull().unique(),
  createdAt: integer('created_at').notNull(),
});

export const preferences = sqliteTable('preferences', {
  key: text('key').primaryKey(),
  /** JSON. */
  value: text('value').notNull(),
});
