import { sql } from 'drizzle-orm';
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

import type { RecordKind } from '@/domain/records/kinds';
import type { LineLot } from '@/domain/records/record';

import { wholeAtLeast } from './expressions';
import { letterheads, series, stores, parties, publicKeys } from './business';
import { items } from './items';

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
