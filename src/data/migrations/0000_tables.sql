CREATE TABLE `categories` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`key` text NOT NULL,
	`search_key` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_key_unique` ON `categories` (`key`);--> statement-breakpoint
CREATE TABLE `count_entries` (
	`count_id` integer NOT NULL,
	`item_id` integer NOT NULL,
	`counted` integer NOT NULL,
	`book` integer NOT NULL,
	`counted_at` integer NOT NULL,
	PRIMARY KEY(`count_id`, `item_id`),
	FOREIGN KEY (`count_id`) REFERENCES `counts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "count_entries_counted" CHECK(typeof(counted) = 'integer' AND counted >= 0)
);
--> statement-breakpoint
CREATE INDEX `count_entries_item` ON `count_entries` (`item_id`);--> statement-breakpoint
CREATE TABLE `counts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`category_id` integer,
	`hide_book` integer NOT NULL,
	`started_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`series_id` integer NOT NULL,
	`sequence` integer NOT NULL,
	`number` text NOT NULL,
	`status` text DEFAULT 'issued' NOT NULL,
	`issued_at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`letterhead_id` integer NOT NULL,
	`line_count` integer NOT NULL,
	`search_key` text NOT NULL,
	`party_key` text NOT NULL,
	`party_name` text NOT NULL,
	`party_company` text NOT NULL,
	`party_phone` text NOT NULL,
	`vehicle_no` text NOT NULL,
	`driver_name` text NOT NULL,
	`destination` text NOT NULL,
	`remarks` text NOT NULL,
	`issued_by` text NOT NULL,
	`reference` text NOT NULL,
	`purpose` text NOT NULL,
	`due_on` text,
	`dated_on` text,
	`parent_id` integer,
	`replaces_id` integer,
	`seal` text,
	`cancelled_at` integer,
	`cancel_reason` text,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`letterhead_id`) REFERENCES `letterheads`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`parent_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`replaces_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "documents_kind" CHECK(kind IN ('pass', 'inward', 'return', 'writeOff', 'count')),
	CONSTRAINT "documents_status" CHECK(status IN ('issued', 'cancelled')),
	CONSTRAINT "documents_cancelled" CHECK((status = 'cancelled') = (cancelled_at IS NOT NULL AND cancel_reason IS NOT NULL)),
	CONSTRAINT "documents_sealed" CHECK((kind = 'pass') = (seal IS NOT NULL)),
	CONSTRAINT "documents_lines" CHECK(typeof(line_count) = 'integer' AND line_count >= 1)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `documents_number` ON `documents` (`series_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `documents_kind` ON `documents` (`kind`);--> statement-breakpoint
CREATE INDEX `documents_issued` ON `documents` (`issued_at`);--> statement-breakpoint
CREATE INDEX `documents_party` ON `documents` (`party_key`);--> statement-breakpoint
CREATE INDEX `documents_parent` ON `documents` (`parent_id`) WHERE parent_id IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX `documents_replaces` ON `documents` (`replaces_id`) WHERE replaces_id IS NOT NULL;--> statement-breakpoint
CREATE TABLE `draft_items` (
	`token` text NOT NULL,
	`item_id` integer NOT NULL,
	PRIMARY KEY(`token`, `item_id`),
	FOREIGN KEY (`token`) REFERENCES `drafts`(`token`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `draft_items_item` ON `draft_items` (`item_id`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`token` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`content` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `gaps` (
	`id` integer PRIMARY KEY NOT NULL,
	`series_id` integer NOT NULL,
	`first` integer NOT NULL,
	`last` integer NOT NULL,
	`reason` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "gaps_range" CHECK(first BETWEEN 1 AND last)
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`sku` text NOT NULL,
	`sku_key` text NOT NULL,
	`barcode` text DEFAULT '' NOT NULL,
	`barcode_key` text,
	`search_key` text NOT NULL,
	`category_id` integer,
	`unit_id` integer NOT NULL,
	`quantity` integer DEFAULT 0 NOT NULL,
	`threshold` integer DEFAULT 0 NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "items_quantity" CHECK(typeof(quantity) = 'integer' AND quantity >= 0),
	CONSTRAINT "items_threshold" CHECK(typeof(threshold) = 'integer' AND threshold >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `items_sku_key_unique` ON `items` (`sku_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `items_barcode` ON `items` (`barcode_key`) WHERE barcode_key IS NOT NULL;--> statement-breakpoint
CREATE INDEX `items_name` ON `items` (`archived`,`search_key`,`id`,`category_id`);--> statement-breakpoint
CREATE INDEX `items_quantity` ON `items` (`archived`,`quantity`,`id`,`category_id`,`threshold`,`search_key`);--> statement-breakpoint
CREATE INDEX `items_category` ON `items` (`category_id`,`archived`,`search_key`);--> statement-breakpoint
CREATE INDEX `items_low` ON `items` (`search_key`) WHERE archived = 0 AND (quantity = 0 OR quantity < threshold);--> statement-breakpoint
CREATE TABLE `letterheads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`digest` text NOT NULL,
	`created_at` integer NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`contact` text NOT NULL,
	`tax_id` text NOT NULL,
	`footer_note` text NOT NULL,
	`approver_box` integer NOT NULL,
	`security_box` integer NOT NULL,
	`logo` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lines` (
	`document_id` integer NOT NULL,
	`position` integer NOT NULL,
	`item_id` integer NOT NULL,
	`name` text NOT NULL,
	`sku` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`book` integer,
	`remark` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "lines_quantity" CHECK(typeof(quantity) = 'integer' AND quantity >= 0 AND (quantity > 0 OR book IS NOT NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lines_item` ON `lines` (`item_id`,`document_id`);--> statement-breakpoint
CREATE TABLE `movements` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`item_id` integer NOT NULL,
	`type` text NOT NULL,
	`delta` integer NOT NULL,
	`balance` integer NOT NULL,
	`reason` text DEFAULT '' NOT NULL,
	`document_id` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "movements_type" CHECK(type IN ('opening', 'receive', 'adjust', 'issue', 'cancelReturn', 'return', 'inward', 'cancelInward', 'count')),
	CONSTRAINT "movements_delta" CHECK(typeof(delta) = 'integer' AND delta <> 0),
	CONSTRAINT "movements_balance" CHECK(typeof(balance) = 'integer' AND balance >= 0),
	CONSTRAINT "movements_document" CHECK((document_id IS NULL) = (type IN ('opening', 'receive', 'adjust')))
);
--> statement-breakpoint
CREATE INDEX `movements_item` ON `movements` (`item_id`);--> statement-breakpoint
CREATE INDEX `movements_document` ON `movements` (`document_id`) WHERE document_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `movements_created` ON `movements` (`created_at`);--> statement-breakpoint
CREATE TABLE `outstanding` (
	`document_id` integer NOT NULL,
	`item_id` integer NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`document_id`, `item_id`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "outstanding_quantity" CHECK(typeof(quantity) = 'integer' AND quantity >= 1)
);
--> statement-breakpoint
CREATE INDEX `outstanding_item` ON `outstanding` (`item_id`);--> statement-breakpoint
CREATE TABLE `parties` (
	`kind` text NOT NULL,
	`key` text NOT NULL,
	`document_id` integer NOT NULL,
	PRIMARY KEY(`kind`, `key`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `parties_recent` ON `parties` (`kind`,`document_id`,`key`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `series` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`prefix` text NOT NULL,
	`key` text NOT NULL,
	`width` integer NOT NULL,
	`next_number` integer NOT NULL,
	`highest` integer DEFAULT 0 NOT NULL,
	`current` integer NOT NULL,
	CONSTRAINT "series_kind" CHECK(kind IN ('pass', 'inward', 'return', 'writeOff', 'count')),
	CONSTRAINT "series_next" CHECK(next_number > highest AND highest >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `series_key_unique` ON `series` (`key`);--> statement-breakpoint
CREATE UNIQUE INDEX `series_current` ON `series` (`kind`) WHERE current = 1;--> statement-breakpoint
CREATE TABLE `signatures` (
	`document_id` integer NOT NULL,
	`role` text NOT NULL,
	`path` text NOT NULL,
	`signed_at` integer NOT NULL,
	PRIMARY KEY(`document_id`, `role`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `units` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`code` text NOT NULL,
	`key` text NOT NULL,
	`whole_only` integer NOT NULL,
	`built_in` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `units_key_unique` ON `units` (`key`);