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

import type { MovementEffect, MovementType } from '../domain/items/stock';
import type { RecordKind, SeriesKind } from '../domain/records/kinds';
import type { LineLot } from '../domain/records/record';

// Quantities are integer thousandths, money is integer hundredths, and tax rates are hundredths of a percent.
// Instants are milliseconds since 1970 UTC, and days are YYYY-MM-DD.
// Drizzle cannot describe triggers or WITHOUT ROWID, so those are in the migrations only.
// No check lists the kinds of record or the types of movement, so that a new one needs no migration.

function wholeAtLeast(column: string, least: number): SQL {
  return sql.raw(`typeof(${column}) = 'integer' AND ${column} >= ${least}`);
}

/** The key of a deleted row. No typed text holds a tab, so its code is free for another row. */
export const freedKey: SQL = sql`char(9) || id`;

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

/** A godown. The first one always exists, and has no name until there is a second. */
export const stores = sqliteTable('stores', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  name: text('name').notNull(),
  key: text('key').notNull().unique(),
  address: text('address').notNull().default(''),
  archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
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

/** Everything that has happened. Once a record is sealed, only `day` and `search_key`, which are derived, can change. */
export const records = sqliteTable(
  'records',
  {
    id: integer('id').primaryKey(),
    kind: text('kind').$type<RecordKind>().notNull(),
    /** From `recordSearchKey`. */
    searchKey: text('search_key').notNull().default(''),
    /** The day on which it counts: `first_day`, or the `new_day` of its latest change of date. A trigger keeps it. */
    day: text('day').notNull(),
    /** The day that it was entered with. */
    firstDay: text('first_day').notNull(),
    enteredAt: integer('entered_at').notNull(),
    utcOffset: integer('utc_offset').notNull(),
    seriesId: integer('series_id').references(() => series.id),
    sequence: integer('sequence'),
    /** Empty for a kind that has no series. */
    number: text('number').notNull().default(''),
    letterheadId: integer('letterhead_id').references(() => letterheads.id),
    lineCount: integer('line_count').notNull(),
    /** The record that this one settles, undoes, changes, signs, or sees through the gate. */
    parentId: integer('parent_id').references((): AnySQLiteColumn => records.id),
    replacesId: integer('replaces_id').references((): AnySQLiteColumn => records.id),
    storeId: integer('store_id')
      .notNull()
      .references(() => stores.id)
      .default(1),
    partyId: integer('party_id').references(() => parties.id),
    partyName: text('party_name').notNull().default(''),
    partyCompany: text('party_company').notNull().default(''),
    partyPhone: text('party_phone').notNull().default(''),
    partyAddress: text('party_address').notNull().default(''),
    partyTaxId: text('party_tax_id').notNull().default(''),
    vehicleNo: text('vehicle_no').notNull().default(''),
    driverName: text('driver_name').notNull().default(''),
    destination: text('destination').notNull().default(''),
    /** On anything but a pass, an inward note or a transfer, this is the reason or note. */
    remarks: text('remarks').notNull().default(''),
    issuedBy: text('issued_by').notNull().default(''),
    reference: text('reference').notNull().default(''),
    purpose: text('purpose').notNull().default(''),
    /** On a returnable pass, as issued; on a change of due date, the new one. Empty means no due date. */
    dueOn: text('due_on'),
    /** On a change of date, the day to which it moves its parent. */
    newDay: text('new_day'),
    /** Entered after the goods had moved, perhaps from a handwritten paper with a number of its own. */
    late: integer('late', { mode: 'boolean' }).notNull().default(false),
    paperNumber: text('paper_number').notNull().default(''),
    /** The category that a count covered, or empty for every item. */
    category: text('category').notNull().default(''),
    storeName: text('store_name').notNull().default(''),
    /** Where a transfer goes. */
    toStoreId: integer('to_store_id').references(() => stores.id),
    toStoreName: text('to_store_name').notNull().default(''),
    /** In thousandths of a kilogram. */
    grossWeight: integer('gross_weight'),
    tareWeight: integer('tare_weight'),
    /** On a delivery challan, how tax is shown: in one column, as CGST and SGST, or as IGST. */
    taxLayout: text('tax_layout', { enum: ['single', 'withinState', 'betweenStates'] }),
    placeOfSupply: text('place_of_supply').notNull().default(''),
    /** On a gate entry from a guard's phone, when it was made there, and what tells it from every other. */
    gateAt: integer('gate_at'),
    gateToken: text('gate_token'),
    keyId: integer('key_id').references(() => publicKeys.id),
    /** What a signed pass's QR code holds after its number and check code. */
    signedText: text('signed_text'),
    /** On the record that closes the older books, what it vouches for, as JSON. */
    olderBooks: text('older_books'),
    /** Null only while the record is being entered. In the older books, only passes have a seal. */
    sealVersion: integer('seal_version'),
    seal: text('seal'),
  },
  (table) => [
    uniqueIndex('records_number').on(table.seriesId, table.sequence),
    index('records_kind').on(table.kind),
    index('records_day').on(table.day),
    index('records_late')
      .on(table.day)
      .where(sql`late = 1`),
    index('records_party')
      .on(table.partyId)
      .where(sql`party_id IS NOT NULL`),
    index('records_parent')
      .on(table.parentId, table.kind)
      .where(sql`parent_id IS NOT NULL`),
    uniqueIndex('records_undone_once')
      .on(table.parentId)
      .where(sql`kind = 'undo'`),
    uniqueIndex('records_replaces')
      .on(table.replacesId)
      .where(sql`replaces_id IS NOT NULL`),
    uniqueIndex('records_gate_token')
      .on(table.gateToken)
      .where(sql`gate_token IS NOT NULL`),
    check('records_lines', wholeAtLeast('line_count', 0)),
  ],
);

/** `Line` in the domain describes these columns. */
export const lines = sqliteTable(
  'lines',
  {
    recordId: integer('record_id')
      .notNull()
      .references(() => records.id),
    position: integer('position').notNull(),
    itemId: integer('item_id').references(() => items.id),
    name: text('name').notNull(),
    sku: text('sku').notNull(),
    unit: text('unit').notNull(),
    quantity: integer('quantity').notNull(),
    book: integer('book'),
    remark: text('remark').notNull(),
    asOf: integer('as_of'),
    countedOn: text('counted_on'),
    settles: integer('settles'),
    usedUp: integer('used_up', { mode: 'boolean' }),
    madeFrom: integer('made_from'),
    lots: text('lots', { mode: 'json' }).$type<LineLot[]>(),
    packName: text('pack_name'),
    packSize: integer('pack_size'),
    packQuantity: integer('pack_quantity'),
    shelf: text('shelf'),
    taxCode: text('tax_code'),
    rate: integer('rate'),
    taxRate: integer('tax_rate'),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.position] }),
    index('lines_item').on(table.itemId, table.recordId),
    index('lines_counted')
      .on(table.itemId, table.asOf)
      .where(sql`as_of IS NOT NULL`),
    check('lines_quantity', sql`${wholeAtLeast('quantity', 0)} AND (quantity > 0 OR book IS NOT NULL)`),
  ],
);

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

export const signatures = sqliteTable(
  'signatures',
  {
    recordId: integer('record_id')
      .notNull()
      .references(() => records.id),
    role: text('role', { enum: ['issuer', 'driver', 'receiver'] }).notNull(),
    /** SVG path data. */
    path: text('path').notNull(),
    signedAt: integer('signed_at').notNull(),
    /** The record of kind `signature` whose seal covers it. Null in the older books. */
    sealedById: integer('sealed_by_id').references(() => records.id),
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

export const preferences = sqliteTable('preferences', {
  key: text('key').primaryKey(),
  /** JSON. */
  value: text('value').notNull(),
});
