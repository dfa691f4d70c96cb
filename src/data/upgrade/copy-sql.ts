import { dayAt, offsetAt } from './zone';
import { NO_SEAL, OLDER_PASS_SEAL } from '../records/seal-text';

// How each row of format 2 becomes one of format 3. Rows are copied as they are, faults included, so that the audit
// finds the same faults afterwards. Documents and movements keep their ids. A statement with ?1 and ?2 copies the ids
// above the first, up to and including the second.

/** A cancellation, and a movement without a document, each become a record. Their ids follow any that a row refers to. */
export const WORKING_TABLES = `
  CREATE TEMP TABLE zone (since INTEGER PRIMARY KEY, minutes INTEGER);
  CREATE TEMP TABLE folded (typed TEXT PRIMARY KEY, search_key TEXT);
  CREATE TEMP TABLE added (id INTEGER PRIMARY KEY, movement_id INTEGER UNIQUE, undoes_id INTEGER UNIQUE);
  INSERT INTO added (id) SELECT max(
    coalesce((SELECT max(id) FROM old_documents), 0), coalesce((SELECT max(document_id) FROM old_lines), 0),
    coalesce((SELECT max(document_id) FROM old_movements WHERE document_id IS NOT NULL), 0));
  INSERT INTO added (movement_id, undoes_id) SELECT movement_id, undoes_id FROM (
    SELECT id AS movement_id, NULL AS undoes_id, id AS place FROM old_movements WHERE document_id IS NULL
    UNION ALL
    SELECT NULL, id, (SELECT max(id) FROM old_movements WHERE document_id = d.id) FROM old_documents d
    WHERE status = 'cancelled') ORDER BY place`;

export const INSTANTS = `
  SELECT created_at FROM old_movements UNION ALL SELECT issued_at FROM old_documents
  UNION ALL SELECT cancelled_at FROM added CROSS JOIN old_documents d ON d.id = undoes_id
  UNION ALL SELECT counted_at FROM old_count_entries`;

const IS_CANCELLATION = `type IN ('cancelReturn', 'cancelInward')`;

/** For each posted count, the latest movement before it. A count that found no difference has none of its own. */
export const COUNT_PLACES = `
  CREATE TEMP TABLE posted (id INTEGER PRIMARY KEY, day TEXT, after_id INTEGER);
  INSERT INTO posted SELECT c.id, ${dayAt('c.issued_at')}, (
    SELECT id FROM old_movements WHERE id < coalesce((
      SELECT id FROM old_movements WHERE document_id >= c.id AND NOT ${IS_CANCELLATION} ORDER BY document_id, id LIMIT 1), 1e15)
    AND (+created_at <= c.issued_at OR +document_id < c.id AND NOT ${IS_CANCELLATION}) ORDER BY id DESC LIMIT 1)
  FROM old_documents c WHERE kind = 'count'`;

/** Format 2 does not say when a posted figure was taken: it is placed where the books last showed its book quantity. */
export const LINES = `
  INSERT INTO lines (record_id, position, item_id, name, sku, unit, quantity, book, remark, as_of, counted_on, settles)
  SELECT document_id, position, item_id, name, sku, unit, quantity, book, remark,
    iif(posted.id IS NULL, NULL, coalesce((
      SELECT id FROM old_movements WHERE item_id = l.item_id AND id <= after_id AND balance = l.book
      ORDER BY id DESC LIMIT 1), 0)),
    posted.day,
    (SELECT lent.position FROM old_documents d CROSS JOIN old_lines lent
      WHERE d.id = l.document_id AND lent.document_id = d.parent_id AND lent.item_id = l.item_id)
  FROM old_lines l LEFT JOIN posted ON posted.id = document_id
  WHERE document_id > ?1 AND document_id <= ?2 ORDER BY document_id, position`;

/** The names under which items were printed before they were renamed. */
export const NAMES_TO_FOLD = `
  SELECT json_group_array(DISTINCT json_array(item_id, concat(lines.name, ' ', lines.sku)))
  FROM lines CROSS JOIN items ON items.id = item_id WHERE lines.name <> items.name OR lines.sku <> items.sku`;
export const FOLDED_NAMES = `INSERT OR IGNORE INTO former_names SELECT value ->> 0, value ->> 1 FROM json_each(?1)`;

export const PARTIES = `
  INSERT INTO parties (key, name, company, phone, last_pass_id, last_inward_id)
  SELECT d.party_key, party_name, party_company, party_phone,
    (SELECT document_id FROM old_parties WHERE kind = 'pass' AND key = d.party_key),
    (SELECT document_id FROM old_parties WHERE kind = 'inward' AND key = d.party_key)
  FROM (SELECT max(id) AS id FROM old_documents GROUP BY party_key) latest CROSS JOIN old_documents d USING (id)
  WHERE kind <> 'count';
  CREATE INDEX parties_while_copying ON parties (key)`;

/**
 * ?1 lists each document's id with its new search key. A return counts on the day on which it was recorded, as it did
 * in format 2's reports, and keeps the date typed on it as its first day.
 */
export const NUMBERED_RECORDS = `
  INSERT INTO records (id, kind, search_key, day, first_day, entered_at, utc_offset, series_id, sequence, number,
    letterhead_id, line_count, parent_id, replaces_id, party_id, party_name, party_company, party_phone, vehicle_no,
    driver_name, destination, remarks, issued_by, reference, purpose, category, due_on, seal_version, seal)
  SELECT d.id, kind, listed.value ->> 1, ${dayAt('issued_at')}, coalesce(dated_on, ${dayAt('issued_at')}), issued_at,
    utc_offset, series_id, sequence, number, letterhead_id, line_count, parent_id, replaces_id,
    (SELECT id FROM parties WHERE parties.key = party_key), party_name, party_company, party_phone, vehicle_no,
    driver_name, destination, remarks, issued_by, reference, iif(kind = 'count', '', purpose),
    iif(kind = 'count', purpose, ''), due_on, iif(kind = 'pass', ${OLDER_PASS_SEAL}, ${NO_SEAL}), seal
  FROM json_each(?1) listed CROSS JOIN old_documents d ON d.id = listed.value ->> 0`;

const momentAt = (instant: string): string =>
  `${dayAt(instant)}, ${dayAt(instant)}, ${instant}, ${offsetAt(instant)}`;

const ADDED = `added LEFT JOIN old_movements m ON m.id = movement_id LEFT JOIN old_documents d ON d.id = undoes_id`;
const REASON = 'coalesce(reason, cancel_reason)';

/** The reasons that SQLite cannot fold by itself, since they are not plain ASCII. */
export const REASONS_TO_FOLD = `
  SELECT json_group_array(json_array(typed, typed)) FROM (
    SELECT DISTINCT CAST(${REASON} AS TEXT) AS typed FROM ${ADDED} WHERE typed GLOB '*[^ -~]*')`;
export const FOLDED_REASONS = `INSERT OR IGNORE INTO folded SELECT value ->> 0, value ->> 1 FROM json_each(?1)`;

export const ADDED_RECORDS = `
  INSERT INTO records (id, kind, day, first_day, entered_at, utc_offset, line_count, parent_id, remarks,
    seal_version, search_key)
  SELECT added.id,
    CASE WHEN m.id IS NULL THEN 'undo' WHEN type = 'opening' THEN 'opening' WHEN type = 'receive' THEN 'receipt'
      WHEN delta > 0 THEN 'addition' ELSE 'removal' END,
    ${momentAt('coalesce(created_at, cancelled_at)')}, m.id IS NOT NULL, undoes_id, ${REASON}, ${NO_SEAL},
    coalesce((SELECT search_key FROM folded WHERE typed = ${REASON}), lower(${REASON}))
  FROM ${ADDED}
  WHERE coalesce(movement_id, undoes_id) IS NOT NULL ORDER BY added.id;

  INSERT INTO lines (record_id, position, item_id, name, sku, unit, quantity, remark)
  SELECT added.id, 1, item_id, concat(name), concat(sku), concat(code), abs(delta), ''
  FROM added CROSS JOIN old_movements m ON m.id = movement_id
  LEFT JOIN items ON items.id = item_id LEFT JOIN units ON units.id = unit_id ORDER BY added.id`;

export const MOVEMENTS = `
  INSERT INTO movements (id, record_id, source_id, item_id, day, type, effect, delta, balance)
  SELECT id, coalesce(added_id, document_id), coalesce(document_id, added_id), item_id, ${dayAt('created_at')},
    CASE type WHEN 'cancelReturn' THEN 'issue' WHEN 'cancelInward' THEN 'inward' ELSE type END,
    iif(${IS_CANCELLATION}, 'undo', 'entry'), delta, balance
  FROM (
    SELECT *, CASE WHEN document_id IS NULL THEN (SELECT id FROM added WHERE movement_id = m.id)
      WHEN ${IS_CANCELLATION} THEN (SELECT id FROM added WHERE undoes_id = document_id) END AS added_id
    FROM old_movements m)
  WHERE id > ?1 AND id <= ?2 ORDER BY id`;

/** An open figure reads Count again if the books have been corrected since it was taken. */
export const SMALL_TABLES = `
  INSERT INTO stock (item_id, store_id, quantity) SELECT id, 1, quantity FROM items
  WHERE quantity > 0 OR EXISTS (SELECT 1 FROM old_movements WHERE item_id = items.id) ORDER BY id;

  INSERT INTO outstanding (record_id, position, item_id, quantity)
  SELECT document_id, coalesce(position, -item_id), item_id, o.quantity
  FROM old_outstanding o LEFT JOIN old_lines USING (document_id, item_id);

  INSERT INTO signatures (record_id, role, path, signed_at) SELECT document_id, role, path, signed_at FROM old_signatures;

  INSERT INTO count_entries (count_id, item_id, counted, book, counted_on, as_of)
  SELECT count_id, item_id, counted, book, ${dayAt('counted_at')}, coalesce(
    (SELECT max(id) FROM old_movements WHERE item_id = e.item_id AND balance = book AND +created_at <= counted_at),
    (SELECT max(id) FROM old_movements WHERE item_id = e.item_id AND balance = book), 0)
  FROM old_count_entries e;
  UPDATE count_entries SET again = EXISTS (SELECT 1 FROM old_movements
    WHERE item_id = count_entries.item_id AND id > as_of AND (type IN ('adjust', 'count') OR ${IS_CANCELLATION}))`;

export const TIDYING = `
  DROP TABLE old_outstanding; DROP TABLE old_parties; DROP TABLE old_signatures; DROP TABLE old_count_entries;
  DROP INDEX parties_while_copying; DROP TABLE zone; DROP TABLE added; DROP TABLE posted; DROP TABLE folded`;
