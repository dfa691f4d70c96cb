import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { MOVEMENT_TYPES } from '../domain/items/stock';
import { RECORD_KINDS, RECORD_STATUSES } from '../domain/records/record';

// Quantities are integer thousandths and instants are milliseconds since 1970 UTC.
// The triggers that freeze issued records are in the migrations, since drizzle cannot describe them.

function oneOf(column: string, values: readonly string[]): SQL {
  return sql.raw(`${column} IN (${values.map((value) => `'${value}'`).join(', ')})`);
}

function wholeAtLeast(column: string, least: number): SQL {
  return sql.raw(`typeof(${column}) = 'integer' AND ${column} >= ${least}`);
}

/** The business profile. The newest row is the current one; older rows stay for the documents issued under them. */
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

/** One row for each prefix. Each kind of document has one current series. */
export const series = sqliteTable(
  'series',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    kind: text('kind', { enum: RECORD_KINDS }).notNull(),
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
    check('series_kind', oneOf('kind', RECORD_KINDS)),
    check('series_next', sql`next_number > highest AND highest >= 0`),
  ],
);

/** Numbers that no document here carries: passed over by a raised start, or issued before a restore. */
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
    quantity: integer('quantity').notNull().default(0),
    threshold: integer('threshold').notNull().default(0),
    notes: text('notes').notNull().default(''),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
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
    index('items_low').on(table.searchKey).where(isLow),
    check('items_quantity', wholeAtLeast('quantity', 0)),
    check('items_threshold', wholeAtLeast('threshold', 0)),
  ],
);

export const records = sqliteTable(
  'documents',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    kind: text('kind', { enum: RECORD_KINDS }).notNull(),
    seriesId: integer('series_id')
      .notNull()
      .references(() => series.id),
    sequence: integer('sequence').notNull(),
    number: text('number').notNull(),
    status: text('status', { enum: RECORD_STATUSES }).notNull().default('issued'),
    issuedAt: integer('issued_at').notNull(),
    utcOffset: integer('utc_offset').notNull(),
    letterheadId: integer('letterhead_id')
      .notNull()
      .references(() => letterheads.id),
    lineCount: integer('line_count').notNull(),
    /** Number, party, company, vehicle and reference, folded. */
    searchKey: text('search_key').notNull(),
    /** Name and company, folded: one value for one party. */
    partyKey: text('party_key').notNull(),
    partyName: text('party_name').notNull(),
    partyCompany: text('party_company').notNull(),
    partyPhone: text('party_phone').notNull(),
    vehicleNo: text('vehicle_no').notNull(),
    driverName: text('driver_name').notNull(),
    destination: text('destination').notNull(),
    remarks: text('remarks').notNull(),
    issuedBy: text('issued_by').notNull(),
    reference: text('reference').notNull(),
    purpose: text('purpose').notNull(),
    dueOn: text('due_on'),
    datedOn: text('dated_on'),
    parentId: integer('parent_id').references((): AnySQLiteColumn => records.id),
    replacesId: integer('replaces_id').references((): AnySQLiteColumn => records.id),
    seal: text('seal'),
    cancelledAt: integer('cancelled_at'),
    cancelReason: text('cancel_reason'),
  },
  (table) => [
    uniqueIndex('documents_number').on(table.seriesId, table.sequence),
    index('documents_kind').on(table.kind),
    index('documents_issued').on(table.issuedAt),
    index('documents_party').on(table.partyKey),
    index('documents_parent')
      .on(table.parentId)
      .where(sql`parent_id IS NOT NULL`),
    uniqueIndex('documents_replaces')
      .on(table.replacesId)
      .where(sql`replaces_id IS NOT NULL`),
    check('documents_kind', oneOf('kind', RECORD_KINDS)),
    check('documents_status', oneOf('status', RECORD_STATUSES)),
    check(
      'documents_cancelled',
      sql`(status = 'cancelled') = (cancelled_at IS NOT NULL AND cancel_reason IS NOT NULL)`,
    ),
    check('documents_sealed', sql`(kind = 'pass') = (seal IS NOT NULL)`),
    check('documents_lines', wholeAtLeast('line_count', 1)),
  ],
);

export const lines = sqliteTable(
  'lines',
  {
    recordId: integer('document_id')
      .notNull()
      .references(() => records.id),
    position: integer('position').notNull(),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    name: text('name').notNull(),
    sku: text('sku').notNull(),
    unit: text('unit').notNull(),
    quantity: integer('quantity').notNull(),
    book: integer('book'),
    remark: text('remark').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.position] }),
    uniqueIndex('lines_item').on(table.itemId, table.recordId),
    check('lines_quantity', sql`${wholeAtLeast('quantity', 0)} AND (quantity > 0 OR book IS NOT NULL)`),
  ],
);

export const movements = sqliteTable(
  'movements',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    type: text('type', { enum: MOVEMENT_TYPES }).notNull(),
    delta: integer('delta').notNull(),
    balance: integer('balance').notNull(),
    reason: text('reason').notNull().default(''),
    recordId: integer('document_id').references(() => records.id),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    index('movements_item').on(table.itemId),
    index('movements_document')
      .on(table.recordId)
      .where(sql`document_id IS NOT NULL`),
    index('movements_created').on(table.createdAt),
    check('movements_type', oneOf('type', MOVEMENT_TYPES)),
    check('movements_delta', sql`typeof(delta) = 'integer' AND delta <> 0`),
    check('movements_balance', wholeAtLeast('balance', 0)),
    check('movements_document', sql`(document_id IS NULL) = (type IN ('opening', 'receive', 'adjust'))`),
  ],
);

/** What is still out on returnable passes. A row goes when its line is settled, so open passes are found at once. */
export const outstanding = sqliteTable(
  'outstanding',
  {
    recordId: integer('document_id')
      .notNull()
      .references(() => records.id),
    itemId: integer('item_id')
      .notNull()
      .references(() => items.id),
    quantity: integer('quantity').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.itemId] }),
    index('outstanding_item').on(table.itemId),
    check('outstanding_quantity', wholeAtLeast('quantity', 1)),
  ],
);

/** Each receiver and supplier once, with their latest document, so that suggestions need not read the history. */
export const parties = sqliteTable(
  'parties',
  {
    kind: text('kind', { enum: RECORD_KINDS }).notNull(),
    key: text('key').notNull(),
    recordId: integer('document_id')
      .notNull()
      .references(() => records.id),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.key] }),
    index('parties_recent').on(table.kind, table.recordId, table.key),
  ],
);

export const signatures = sqliteTable(
  'signatures',
  {
    recordId: integer('document_id')
      .notNull()
      .references(() => records.id),
    role: text('role', { enum: ['issuer', 'driver', 'receiver'] }).notNull(),
    /** SVG path data. */
    path: text('path').notNull(),
    signedAt: integer('signed_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.role] })],
);

/** A pass or inward note being typed. `content` is JSON, since half-typed values fit no column. */
export const drafts = sqliteTable('drafts', {
  token: text('token').primaryKey(),
  kind: text('kind', { enum: ['pass', 'inward'] }).notNull(),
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

/** A stock count under way. Posting it makes a document and removes it. */
export const counts = sqliteTable('counts', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  categoryId: integer('category_id').references(() => categories.id),
  hideBook: integer('hide_book', { mode: 'boolean' }).notNull(),
  startedAt: integer('started_at').notNull(),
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
    counted: integer('counted').notNull(),
    book: integer('book').notNull(),
    countedAt: integer('counted_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.countId, table.itemId] }),
    index('count_entries_item').on(table.itemId),
    check('count_entries_counted', wholeAtLeast('counted', 0)),
  ],
);

export const preferences = sqliteTable('preferences', {
  key: text('key').primaryKey(),
  /** JSON. */
  value: text('value').notNull(),
});
