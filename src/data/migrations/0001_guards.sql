-- What every new database starts with.
INSERT INTO units (code, key, whole_only, built_in) VALUES
  ('pcs', 'pcs', 1, 1), ('kg', 'kg', 0, 1), ('box', 'box', 1, 1), ('litre', 'litre', 0, 1), ('m', 'm', 0, 1);
--> statement-breakpoint
INSERT INTO series (kind, prefix, key, width, next_number, current) VALUES
  ('pass', 'GP', 'gp', 5, 1, 1), ('inward', 'GRN', 'grn', 5, 1, 1), ('return', 'RET', 'ret', 5, 1, 1),
  ('writeOff', 'WOFF', 'woff', 5, 1, 1), ('count', 'CNT', 'cnt', 5, 1, 1);
--> statement-breakpoint
-- A document may be cancelled once, and changes in no other way.
CREATE TRIGGER documents_frozen BEFORE UPDATE OF
  id, kind, series_id, sequence, number, issued_at, utc_offset, letterhead_id, line_count, party_name, party_company,
  party_phone, vehicle_no, driver_name, destination, remarks, issued_by, reference, purpose, due_on, dated_on,
  parent_id, replaces_id, seal ON documents
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
CREATE TRIGGER documents_cancelled_once BEFORE UPDATE OF status, cancelled_at, cancel_reason ON documents
WHEN OLD.status <> 'issued' OR NEW.status <> 'cancelled'
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
CREATE TRIGGER lines_complete BEFORE INSERT ON lines
WHEN NEW.position NOT BETWEEN 1 AND (SELECT line_count FROM documents WHERE id = NEW.document_id)
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
-- Movements go only with their item, and an item on any document cannot go.
CREATE TRIGGER movements_kept BEFORE DELETE ON movements
WHEN EXISTS (SELECT 1 FROM items WHERE id = OLD.item_id)
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
--> statement-breakpoint
CREATE TRIGGER items_start_empty BEFORE INSERT ON items WHEN NEW.quantity <> 0
BEGIN SELECT RAISE(ABORT, 'only movements change stock'); END;
--> statement-breakpoint
CREATE TRIGGER items_follow_movements BEFORE UPDATE OF quantity ON items
WHEN NEW.quantity <> coalesce((SELECT balance FROM movements WHERE item_id = NEW.id ORDER BY id DESC LIMIT 1), 0)
BEGIN SELECT RAISE(ABORT, 'only movements change stock'); END;
--> statement-breakpoint
CREATE TRIGGER series_never_lowered BEFORE UPDATE OF highest ON series WHEN NEW.highest < OLD.highest
BEGIN SELECT RAISE(ABORT, 'a used number cannot be used again'); END;
--> statement-breakpoint
CREATE TRIGGER lines_frozen BEFORE UPDATE ON lines
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
CREATE TRIGGER movements_frozen BEFORE UPDATE ON movements
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
CREATE TRIGGER letterheads_frozen BEFORE UPDATE ON letterheads
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
CREATE TRIGGER signatures_frozen BEFORE UPDATE ON signatures
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
CREATE TRIGGER gaps_frozen BEFORE UPDATE ON gaps
BEGIN SELECT RAISE(ABORT, 'issued records cannot be changed'); END;
--> statement-breakpoint
CREATE TRIGGER documents_kept BEFORE DELETE ON documents
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
--> statement-breakpoint
CREATE TRIGGER lines_kept BEFORE DELETE ON lines
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
--> statement-breakpoint
CREATE TRIGGER letterheads_kept BEFORE DELETE ON letterheads
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
--> statement-breakpoint
CREATE TRIGGER signatures_kept BEFORE DELETE ON signatures
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
--> statement-breakpoint
CREATE TRIGGER gaps_kept BEFORE DELETE ON gaps
BEGIN SELECT RAISE(ABORT, 'issued records cannot be deleted'); END;
