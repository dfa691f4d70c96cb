import { DrizzleQueryError } from 'drizzle-orm';

// The texts that seals are made from, as SQL over a row `r` of `records`. SQLite builds them, so that sealing and
// checking cannot disagree and no value has to cross into JavaScript. Check codes on paper depend on every byte:
// a new column needs a new seal version beside this one.
// Fetch them as text: in a browser, expo-sqlite sends all of SQLite's memory along with each blob.

export const SEAL_VERSION = 2;

/** In the older books a pass has a seal of version 1, and any other record has none. */
export const OLDER_PASS_SEAL = 1;
export const NO_SEAL = 0;

const RECORD = `json_array(r.id, r.kind, r.first_day, r.entered_at, r.utc_offset, r.series_id, r.sequence, r.number,
  r.letterhead_id, r.line_count, r.parent_id, r.replaces_id, r.store_id, r.party_id, r.party_name, r.party_company,
  r.party_phone, r.party_address, r.party_tax_id, r.vehicle_no, r.driver_name, r.destination, r.remarks, r.issued_by,
  r.reference, r.purpose, r.due_on, r.new_day, r.late, r.paper_number, r.category, r.store_name, r.to_store_id,
  r.to_store_name, r.gross_weight, r.tare_weight, r.tax_layout, r.place_of_supply, r.gate_at, r.gate_token, r.key_id,
  r.signed_text, r.older_books)`;

/** A JSON list of rows. An aggregate takes the rows of an ordered subquery in order, without sorting them again. */
function listOf(columns: string, rows: string): string {
  return `'[', (SELECT group_concat(json_array(${columns})) FROM (SELECT ${columns} FROM ${rows})), ']'`;
}

const ITS_LINES = 'lines WHERE record_id = r.id ORDER BY position';
const LETTERHEAD = '(SELECT digest FROM letterheads WHERE id = r.letterhead_id)';

const PARTS = [
  RECORD,
  `json_quote(${LETTERHEAD})`,
  listOf(
    `position, item_id, name, sku, unit, quantity, book, remark, as_of, counted_on, settles, used_up, made_from,
    lots, pack_name, pack_size, pack_quantity, shelf, tax_code, rate, tax_rate`,
    ITS_LINES,
  ),
  listOf(
    'id, source_id, item_id, store_id, lot_id, day, type, effect, delta, balance, redated, before_count_id',
    'movements WHERE record_id = r.id ORDER BY id',
  ),
];

const jsonList = (...parts: string[]): string => `concat('[', ${parts.join(", ',', ")}, ']')`;
const signaturesWhere = (condition: string): string =>
  listOf('role, path, signed_at', `signatures WHERE ${condition} ORDER BY role`);

/** The seal of the record before, and all of this one. Each record's id is one more than the last. */
export const SEALED_TEXT = jsonList(
  'json_quote((SELECT seal FROM records WHERE id = r.id - 1))',
  ...PARTS,
  signaturesWhere('record_id = r.parent_id AND sealed_by_id = r.id'),
);

/** What the record that closes the older books vouches for, of each record in them. */
export const OLDER_RECORD_TEXT = jsonList(
  'json_array(r.seal_version, r.seal)',
  ...PARTS,
  signaturesWhere('record_id = r.id AND sealed_by_id IS NULL'),
);

/** Version 1: the seal of the pass before, and what is printed on this one. */
export const OLDER_PASS_TEXT = jsonList(
  "json_quote((SELECT seal FROM records WHERE kind = 'pass' AND id < r.id ORDER BY id DESC LIMIT 1))",
  `json_array(r.number, r.entered_at, r.utc_offset, ${LETTERHEAD})`,
  'json_array(r.party_name, r.party_company, r.party_phone, r.vehicle_no, r.driver_name, r.destination)',
  'json_array(r.remarks, r.issued_by, r.reference, r.purpose, r.due_on)',
  listOf('item_id, sku, name, unit, quantity, remark', ITS_LINES),
);

/** JSON cannot hold a blob. One put in place of a value must break the seal, and not the check. */
export function unlessBlob<T>(query: PromiseLike<T>): PromiseLike<T | null> {
  return query.then(undefined, (error: unknown) => {
    if (error instanceof DrizzleQueryError && /JSON/.test(String(error.cause))) return null;
    throw error;
  });
}
