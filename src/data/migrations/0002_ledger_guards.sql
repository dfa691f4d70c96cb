-- Format 3, last part. Indexes are quicker to build once the rows are in, and the triggers would refuse the copy.
CREATE UNIQUE INDEX `stores_key_unique` ON `stores` (`key`);
CREATE INDEX `items_shelf` ON `items` (`archived`,`shelf_key`,`search_key`,`id`,`category_id`);
CREATE UNIQUE INDEX `packs_name` ON `packs` (`item_id`,`key`);
CREATE UNIQUE INDEX `barcodes_key_unique` ON `barcodes` (`key`);
CREATE INDEX `barcodes_item` ON `barcodes` (`item_id`);
CREATE INDEX `barcodes_pack` ON `barcodes` (`pack_id`);
CREATE UNIQUE INDEX `lots_code` ON `lots` (`key`,`item_id`);
CREATE INDEX `lots_expiry` ON `lots` (`expires_on`) WHERE expires_on IS NOT NULL;
CREATE UNIQUE INDEX `parties_key_unique` ON `parties` (`key`);
CREATE INDEX `parties_receivers` ON `parties` (`last_pass_id`,`key`);
CREATE INDEX `parties_suppliers` ON `parties` (`last_inward_id`,`key`);
CREATE UNIQUE INDEX `public_keys_key_unique` ON `public_keys` (`key`);
CREATE UNIQUE INDEX `records_number` ON `records` (`series_id`,`sequence`);
CREATE INDEX `records_kind` ON `records` (`kind`);
CREATE INDEX `records_day` ON `records` (`day`);
CREATE INDEX `records_late` ON `records` (`day`) WHERE late = 1;
CREATE INDEX `records_party` ON `records` (`party_id`) WHERE party_id IS NOT NULL;
CREATE INDEX `records_parent` ON `records` (`parent_id`,`kind`) WHERE parent_id IS NOT NULL;
CREATE UNIQUE INDEX `records_undone_once` ON `records` (`parent_id`) WHERE kind = 'undo';
CREATE UNIQUE INDEX `records_replaces` ON `records` (`replaces_id`) WHERE replaces_id IS NOT NULL;
CREATE UNIQUE INDEX `records_gate_token` ON `records` (`gate_token`) WHERE gate_token IS NOT NULL;
CREATE INDEX `guard_log_trip` ON `guard_log` (`trip`);
CREATE INDEX `lines_item` ON `lines` (`item_id`,`record_id`);
CREATE INDEX `lines_counted` ON `lines` (`item_id`,`as_of`) WHERE as_of IS NOT NULL;
CREATE INDEX `movements_item` ON `movements` (`item_id`);
CREATE INDEX `movements_record` ON `movements` (`record_id`);
CREATE INDEX `movements_day` ON `movements` (`day`);
CREATE INDEX `movements_source` ON `movements` (`source_id`) WHERE source_id <> record_id;
CREATE INDEX `outstanding_item` ON `outstanding` (`item_id`,`lot_id`);
CREATE INDEX `count_entries_item` ON `count_entries` (`item_id`);
CREATE TRIGGER records_frozen BEFORE UPDATE OF
  id, kind, first_day, entered_at, utc_offset, series_id, sequence, number, letterhead_id, line_count, parent_id,
  replaces_id, store_id, party_id, party_name, party_company, party_phone, party_address, party_tax_id, vehicle_no,
  driver_name, destination, remarks, issued_by, reference, purpose, due_on, new_day, late, paper_number, category,
  store_name, to_store_id, to_store_name, gross_weight, tare_weight, tax_layout, place_of_supply, gate_at,
  gate_token, key_id, older_books ON records
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER records_sealed_once BEFORE UPDATE OF seal, seal_version, signed_text ON records WHEN OLD.seal_version IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER records_of_party AFTER INSERT ON records WHEN NEW.kind IN ('pass', 'inward')
BEGIN
  UPDATE parties SET last_pass_id = iif(NEW.kind = 'pass', NEW.id, last_pass_id),
    last_inward_id = iif(NEW.kind = 'inward', NEW.id, last_inward_id) WHERE id = NEW.party_id;
END;
-- A record's day follows its latest change of date, and nothing else.
CREATE TRIGGER records_redated AFTER INSERT ON records WHEN NEW.kind = 'dateChange'
BEGIN UPDATE records SET day = NEW.new_day WHERE id = NEW.parent_id; END;
CREATE TRIGGER records_keep_day BEFORE UPDATE OF day ON records
WHEN NEW.day IS NOT (SELECT new_day FROM records WHERE parent_id = NEW.id AND kind = 'dateChange' ORDER BY id DESC LIMIT 1)
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER lines_complete BEFORE INSERT ON lines
WHEN NEW.position NOT BETWEEN 1 AND (SELECT line_count FROM records WHERE id = NEW.record_id)
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER movements_complete BEFORE INSERT ON movements
WHEN (SELECT seal_version FROM records WHERE id = NEW.record_id) IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
-- Stock follows each movement, so no command can post one and forget the other.
CREATE TRIGGER movements_posted AFTER INSERT ON movements
BEGIN
  SELECT RAISE(ABORT, 'only movements change stock') FROM items WHERE id = NEW.item_id AND quantity + NEW.delta <> NEW.balance;
  INSERT INTO stock (item_id, store_id, lot_id, quantity) VALUES (NEW.item_id, NEW.store_id, NEW.lot_id, 0) ON CONFLICT DO NOTHING;
  UPDATE stock SET quantity = quantity + NEW.delta WHERE item_id = NEW.item_id AND store_id = NEW.store_id AND lot_id = NEW.lot_id;
  UPDATE items SET quantity = NEW.balance, updated_at = (SELECT entered_at FROM records WHERE id = NEW.record_id) WHERE id = NEW.item_id;
END;
CREATE TRIGGER items_follow_movements BEFORE UPDATE OF quantity ON items
WHEN NEW.quantity <> coalesce((SELECT balance FROM movements WHERE item_id = NEW.id ORDER BY id DESC LIMIT 1), 0)
BEGIN SELECT RAISE(ABORT, 'only movements change stock'); END;
CREATE TRIGGER items_renamed AFTER UPDATE OF search_key ON items
WHEN NEW.search_key <> OLD.search_key AND EXISTS (SELECT 1 FROM lines WHERE item_id = OLD.id)
BEGIN INSERT INTO former_names (item_id, search_key) VALUES (OLD.id, OLD.search_key) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER series_never_lowered BEFORE UPDATE OF highest ON series WHEN NEW.highest < OLD.highest
BEGIN SELECT RAISE(ABORT, 'a used number cannot be used again'); END;
CREATE TRIGGER lines_frozen BEFORE UPDATE ON lines
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER movements_frozen BEFORE UPDATE ON movements
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER signatures_frozen BEFORE UPDATE ON signatures
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER public_keys_frozen BEFORE UPDATE ON public_keys
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
CREATE TRIGGER records_kept BEFORE DELETE ON records
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
CREATE TRIGGER lines_kept BEFORE DELETE ON lines
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
CREATE TRIGGER movements_kept BEFORE DELETE ON movements
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
CREATE TRIGGER signatures_kept BEFORE DELETE ON signatures
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
CREATE TRIGGER public_keys_kept BEFORE DELETE ON public_keys
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
