-- Format 3, first part: the new tables. The tables that they replace are set aside as old_*.
-- The upgrade copies their rows and drops them, and then runs 0002_ledger_guards.sql.
DROP TRIGGER documents_frozen;
DROP TRIGGER documents_cancelled_once;
DROP TRIGGER documents_kept;
DROP TRIGGER lines_complete;
DROP TRIGGER lines_frozen;
DROP TRIGGER lines_kept;
DROP TRIGGER movements_frozen;
DROP TRIGGER movements_kept;
DROP TRIGGER signatures_frozen;
DROP TRIGGER signatures_kept;
DROP TRIGGER items_follow_movements;
CREATE TABLE `new_series` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`prefix` text NOT NULL,
	`key` text NOT NULL,
	`width` integer NOT NULL,
	`next_number` integer NOT NULL,
	`highest` integer DEFAULT 0 NOT NULL,
	`current` integer NOT NULL,
	CONSTRAINT "series_next" CHECK(next_number > highest AND highest >= 0)
);
INSERT INTO new_series SELECT * FROM series;
DROP TABLE series;
ALTER TABLE new_series RENAME TO series;
CREATE UNIQUE INDEX `series_key_unique` ON `series` (`key`);
CREATE UNIQUE INDEX `series_current` ON `series` (`kind`) WHERE current = 1;
ALTER TABLE documents RENAME TO old_documents;
ALTER TABLE lines RENAME TO old_lines;
ALTER TABLE movements RENAME TO old_movements;
ALTER TABLE outstanding RENAME TO old_outstanding;
ALTER TABLE parties RENAME TO old_parties;
ALTER TABLE signatures RENAME TO old_signatures;
ALTER TABLE count_entries RENAME TO old_count_entries;
CREATE TABLE `stores` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`key` text NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
CREATE TABLE `former_names` (
	`item_id` integer NOT NULL,
	`search_key` text NOT NULL,
	PRIMARY KEY(`item_id`, `search_key`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
CREATE TABLE `packs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`item_id` integer NOT NULL,
	`name` text NOT NULL,
	`key` text NOT NULL,
	`size` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "packs_size" CHECK(typeof(size) = 'integer' AND size >= 1)
);
CREATE TABLE `barcodes` (
	`id` integer PRIMARY KEY NOT NULL,
	`item_id` integer NOT NULL,
	`pack_id` integer,
	`code` text NOT NULL,
	`key` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`pack_id`) REFERENCES `packs`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `lots` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`item_id` integer NOT NULL,
	`code` text NOT NULL,
	`key` text NOT NULL,
	`expires_on` text,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action
);
CREATE TABLE `parties` (
	`id` integer PRIMARY KEY NOT NULL,
	`key` text NOT NULL,
	`name` text NOT NULL,
	`company` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`tax_id` text DEFAULT '' NOT NULL,
	`hidden` integer DEFAULT false NOT NULL,
	`merged_into_id` integer,
	`last_pass_id` integer,
	`last_inward_id` integer,
	FOREIGN KEY (`merged_into_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE no action
);
CREATE TABLE `public_keys` (
	`id` integer PRIMARY KEY NOT NULL,
	`key` text NOT NULL,
	`created_at` integer NOT NULL
);
CREATE TABLE `records` (
	`id` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`search_key` text DEFAULT '' NOT NULL,
	`day` text NOT NULL,
	`first_day` text NOT NULL,
	`entered_at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`series_id` integer,
	`sequence` integer,
	`number` text DEFAULT '' NOT NULL,
	`letterhead_id` integer,
	`line_count` integer NOT NULL,
	`parent_id` integer,
	`replaces_id` integer,
	`store_id` integer DEFAULT 1 NOT NULL,
	`party_id` integer,
	`party_name` text DEFAULT '' NOT NULL,
	`party_company` text DEFAULT '' NOT NULL,
	`party_phone` text DEFAULT '' NOT NULL,
	`party_address` text DEFAULT '' NOT NULL,
	`party_tax_id` text DEFAULT '' NOT NULL,
	`vehicle_no` text DEFAULT '' NOT NULL,
	`driver_name` text DEFAULT '' NOT NULL,
	`destination` text DEFAULT '' NOT NULL,
	`remarks` text DEFAULT '' NOT NULL,
	`issued_by` text DEFAULT '' NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`purpose` text DEFAULT '' NOT NULL,
	`due_on` text,
	`new_day` text,
	`late` integer DEFAULT false NOT NULL,
	`paper_number` text DEFAULT '' NOT NULL,
	`category` text DEFAULT '' NOT NULL,
	`store_name` text DEFAULT '' NOT NULL,
	`to_store_id` integer,
	`to_store_name` text DEFAULT '' NOT NULL,
	`gross_weight` integer,
	`tare_weight` integer,
	`tax_layout` text,
	`place_of_supply` text DEFAULT '' NOT NULL,
	`gate_at` integer,
	`gate_token` text,
	`key_id` integer,
	`signed_text` text,
	`older_books` text,
	`seal_version` integer,
	`seal` text,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`letterhead_id`) REFERENCES `letterheads`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`parent_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`replaces_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`party_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`to_store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`key_id`) REFERENCES `public_keys`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "records_lines" CHECK(typeof(line_count) = 'integer' AND line_count >= 0)
);
CREATE TABLE `lines` (
	`record_id` integer NOT NULL,
	`position` integer NOT NULL,
	`item_id` integer,
	`name` text NOT NULL,
	`sku` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`book` integer,
	`remark` text NOT NULL,
	`as_of` integer,
	`counted_on` text,
	`settles` integer,
	`used_up` integer,
	`made_from` integer,
	`lots` text,
	`pack_name` text,
	`pack_size` integer,
	`pack_quantity` integer,
	`shelf` text,
	`tax_code` text,
	`rate` integer,
	`tax_rate` integer,
	PRIMARY KEY(`record_id`, `position`),
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "lines_quantity" CHECK(typeof(quantity) = 'integer' AND quantity >= 0 AND (quantity > 0 OR book IS NOT NULL))
) WITHOUT ROWID;
CREATE TABLE `movements` (
	`id` integer PRIMARY KEY NOT NULL,
	`record_id` integer NOT NULL,
	`source_id` integer NOT NULL,
	`item_id` integer NOT NULL,
	`store_id` integer DEFAULT 1 NOT NULL,
	`lot_id` integer DEFAULT 0 NOT NULL,
	`day` text NOT NULL,
	`type` text NOT NULL,
	`effect` text NOT NULL,
	`delta` integer NOT NULL,
	`balance` integer NOT NULL,
	`redated` text,
	`before_count_id` integer,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`source_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`before_count_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "movements_delta" CHECK(typeof(delta) = 'integer' AND delta <> 0),
	CONSTRAINT "movements_balance" CHECK(typeof(balance) = 'integer' AND balance >= 0)
);
CREATE TABLE `stock` (
	`item_id` integer NOT NULL,
	`store_id` integer NOT NULL,
	`lot_id` integer DEFAULT 0 NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`item_id`, `store_id`, `lot_id`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "stock_quantity" CHECK(typeof(quantity) = 'integer' AND quantity >= 0)
) WITHOUT ROWID;
CREATE TABLE `outstanding` (
	`record_id` integer NOT NULL,
	`position` integer NOT NULL,
	`lot_id` integer DEFAULT 0 NOT NULL,
	`item_id` integer,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`record_id`, `position`, `lot_id`),
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "outstanding_quantity" CHECK(typeof(quantity) = 'integer' AND quantity >= 1)
) WITHOUT ROWID;
CREATE TABLE `signatures` (
	`record_id` integer NOT NULL,
	`role` text NOT NULL,
	`path` text NOT NULL,
	`signed_at` integer NOT NULL,
	`sealed_by_id` integer,
	PRIMARY KEY(`record_id`, `role`),
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sealed_by_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE no action
);
CREATE TABLE `count_entries` (
	`count_id` integer NOT NULL,
	`item_id` integer NOT NULL,
	`lot_id` integer DEFAULT 0 NOT NULL,
	`counted` integer NOT NULL,
	`book` integer NOT NULL,
	`counted_on` text NOT NULL,
	`as_of` integer NOT NULL,
	`again` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`count_id`, `item_id`, `lot_id`),
	FOREIGN KEY (`count_id`) REFERENCES `counts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "count_entries_counted" CHECK(typeof(counted) = 'integer' AND counted >= 0)
) WITHOUT ROWID;
CREATE TABLE `guard_log` (
	`id` integer PRIMARY KEY NOT NULL,
	`token` text NOT NULL,
	`at` integer NOT NULL,
	`action` text NOT NULL,
	`verdict` text NOT NULL,
	`number` text NOT NULL,
	`mark` text NOT NULL,
	`note` text NOT NULL,
	`trip` text NOT NULL,
	`reissues` integer NOT NULL
);
INSERT INTO stores (id, name, key) VALUES (1, '', '');
ALTER TABLE `units` ADD `deleted` integer DEFAULT false NOT NULL;
ALTER TABLE `items` ADD `deleted` integer DEFAULT false NOT NULL;
ALTER TABLE `items` ADD `tracking` text;
ALTER TABLE `items` ADD `shelf` text DEFAULT '' NOT NULL;
ALTER TABLE `items` ADD `shelf_key` text DEFAULT '1' NOT NULL;
ALTER TABLE `items` ADD `tax_code` text DEFAULT '' NOT NULL;
ALTER TABLE `items` ADD `rate` integer;
ALTER TABLE `items` ADD `tax_rate` integer;
ALTER TABLE `counts` ADD `store_id` integer DEFAULT 1 NOT NULL REFERENCES `stores`(`id`);
ALTER TABLE `counts` ADD `unknown` text DEFAULT '[]' NOT NULL;
