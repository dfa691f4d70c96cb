import { DrizzleQueryError } from 'drizzle-orm';

// The texts that seals are made from, as SQL over a row `r` of `records`. SQLite builds them, so that sealing and
// checking cannot disagree and no value has to cross into JavaScript. Check codes on paper depend on every byte:
// a new column needs a new seal version beside this one.

export const SEAL_VERSION = 2;

/** In the older books a pass has a seal of version 1, and any other record has none. */
export const OLDER_PASS_SEAL = 1;
export const NO_SEAL = 0;

/** A row as a JSON list. Most rows hold nothing in the `seldom` columns, and leaving those off halves the text. */
function rowOf(always: string, seldom: Record<string, string>): string {
  const usual = Object.entries(seldom).flatMap(([value, columns]) =>
    columns.split(/,\s*/).map((column) => ({ column, test: `${column} ${value}` })),
  );
  return `iif(${usual.map(({ test }) => test).join(' AND ')}, json_array(${always}),
    json_array(${always}, ${usual.map(({ column }) => column).join(', ')}))`;
}

/** A JSON list of rows. An aggregate takes the rows of an ordered subquery in order, without sorting them again. */
function listOf(row: string, rows: string): string {
  return `'[', (SELECT group_concat(text) FROM (SELECT ${row} AS text FROM ${rows})), ']'`;
}

const RECORD = rowOf(
  `id, kind, first_day, entered_at, utc_offset, series_id, sequence, number, letterhead_id, line_count, parent_id,
  store_id, party_id, party_name, party_company, party_phone, vehicle_no, driver_name, destination, remarks,
  issued_by, reference, purpose, due_on, key_id, signed_text`,
  {
    'IS NULL': `replaces_id, new_day, to_store_id, gross_weight, tare_weight, tax_layout, gate_at, gate_token,
      older_books`,
    "IS ''":
      'party_address, party_tax_id, paper_number, category, store_name, to_store_name, place_of_supply',
    'IS 0': 'late',
  },
);
const LINE = rowOf('position, item_id, name, sku, unit, quantity, remark', {
  'IS NULL': `book, as_of, counted_on, settles, used_up, made_from, lots, pack_name, pack_size, pack_quantity, shelf,
    tax_code, rate, tax_rate`,
});
const MOVEMENT = rowOf('id, item_id, day, type, delta, balance', {
  'IS record_id': 'source_id',
  'IS 1': 'store_id',
  'IS 0': 'lot_id',
  "IS 'entry'": 'effect',
  'IS NULL': 'redated, before_count_id',
});

const ITS_LINES = 'lines WHERE record_id = r.id ORDER BY position';
const LETTERHEAD = '(SELECT digest FROM letterheads WHERE id = r.letterhead_id)';

const PARTS = [
  RECORD,
  `json_quote(${LETTERHEAD})`,
  listOf(LINE, ITS_LINES),
  listOf(MOVEMENT, 'movements WHERE record_id = r.id ORDER BY id'),
];

const jsonList = (...parts: string[]): string => `concat('[', ${parts.join(", ',', ")}, ']')`;
const signaturesWhere = (condition: string): string =>
  listOf('json_array(role, path, signed_at)', `signatures WHERE ${condition} ORDER BY role`);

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
  listOf('json_array(item_id, sku, name, unit, quantity, remark)', ITS_LINES),
);

/** JSON cannot hold a blob. One put in place of a value must break the seal, and not the check. */
export function unlessBlob<T>(query: PromiseLike<T>): PromiseLike<T | null> {
  return query.then(undefined, (error: unknown) => {
    if (error instanceof DrizzleQueryError && /JSON/.test(String(error.cause))) return null;
    throw error;
  });
}
