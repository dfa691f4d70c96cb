import type { Line } from '@/domain/records/record';
import { recordSearchKey } from '@/domain/records/search-key';
import { searchKey } from '@/domain/text';

import { closeOlderBooks } from './closing';
import * as copy from './copy-sql';
import { fillZone } from './zone';
import { BEYOND_ANY_ID } from '../audit/check';
import { drizzleOver } from '../books/books';
import type { Connection } from '../books/connection';
import type { MigrationOptions } from '../books/migrate';

type Progress = (done: number) => void;
type Stage = [share: number, run: (onProgress: Progress) => Promise<unknown>];

/** Goes through a table a range of keys at a time, so that the work can show its progress. */
async function inRanges(
  connection: Connection,
  [table, key, rows]: [table: string, key: string, rows: number],
  onProgress: Progress,
  work: (range: [after: number, upTo: number]) => Promise<unknown>,
): Promise<void> {
  const [[last] = []] = await connection.query(`SELECT max(${key}) FROM ${table}`);
  for (let after = -BEYOND_ANY_ID; after < BEYOND_ANY_ID;) {
    const [[next = BEYOND_ANY_ID] = []] = (await connection.query(
      `SELECT ${key} FROM ${table} WHERE ${key} > ? AND ${key} < 1e15 ORDER BY ${key} LIMIT 1 OFFSET ${rows}`,
      [after],
    )) as number[][];
    await work([after, next]);
    after = next;
    onProgress(next < Number(last) ? next / Number(last) : 1);
  }
}

const SEARCHED = {
  number: 'number',
  vehicleNo: 'vehicle_no',
  reference: 'reference',
  partyPhone: 'party_phone',
  partyName: 'party_name',
  partyCompany: 'party_company',
  driverName: 'driver_name',
  destination: 'destination',
  remarks: 'remarks',
  issuedBy: 'issued_by',
  purpose: 'purpose',
};
const SEARCHED_TEXT = `
  SELECT json_group_array(json_array(id,
    json_object(${Object.entries(SEARCHED)
      .map(([field, column]) => `'${field}', CAST(${column} AS TEXT)`)
      .join(', ')}),
    json((SELECT json_group_array(json_object('remark', CAST(remark AS TEXT))) FROM lines
      WHERE record_id = old_documents.id AND remark <> ''))))
  FROM old_documents WHERE id > ? AND id <= ?`;

/** Format 3 searches more of a record than format 2 did, and SQLite cannot fold text as the app does. */
async function copyNumbered(connection: Connection, range: [number, number]): Promise<void> {
  const [[json] = []] = await connection.query(SEARCHED_TEXT, range);
  const rows = JSON.parse(json as string) as [number, typeof SEARCHED, Line[]][];
  const keys = rows.map(([id, texts, lines]) => [id, recordSearchKey(texts, lines)]);
  await connection.query(copy.NUMBERED_RECORDS, [JSON.stringify(keys)]);
}

/** Reads pairs whose second part is a text, and inserts them with its search key in its place. */
async function fold(connection: Connection, select: string, insert: string): Promise<void> {
  const [[json] = []] = await connection.query(select);
  const keys = (JSON.parse(json as string) as [unknown, string][]).map(([of, text]) => [of, searchKey(text)]);
  await connection.query(insert, [JSON.stringify(keys)]);
}

/** A copy that went a range at a time must prove itself whole before its source is given up. */
async function dropCopied(connection: Connection, table: string, copies: string): Promise<void> {
  const [[isWhole] = []] = await connection.query(
    `SELECT (SELECT count(*) FROM ${table}) = (SELECT count(*) FROM ${copies})`,
  );
  if (!isWhole) throw new Error(`The upgrade did not copy every row of ${table}`);
  await connection.exec(`DROP TABLE ${table}`);
}

/** From format 2 to format 3. Each old table goes as soon as it can, so that the next one takes its room in the file. */
export async function upgradeToLedger(
  connection: Connection,
  schema: { tables: string; guards: string },
  options: MigrationOptions,
): Promise<void> {
  const run = (...texts: string[]): Promise<void> => connection.exec(texts.join(';\n'));
  const copying = (text: string) => (range: number[]) => connection.query(text, range);
  const isInUse = (await connection.query('SELECT 1 FROM letterheads LIMIT 1')).length > 0;

  // In one long transaction written pages crowd all others out of the cache. So it starts small, and grows before
  // each stage that reads the same pages again and again.
  const cacheOf = (megabytes: number): string => `PRAGMA cache_size = -${megabytes * 1000}`;

  // Each share is that of the time on a large store.
  const stages: Stage[] = [
    [1, () => run(cacheOf(16), schema.tables, copy.WORKING_TABLES)],
    [2, () => fillZone(connection, copy.INSTANTS)],
    [2, () => run(copy.COUNT_PLACES, copy.PARTIES, copy.SMALL_TABLES)],
    [12, (tell) => inRanges(connection, ['old_lines', 'document_id', 20_000], tell, copying(copy.LINES))],
    [1, () => dropCopied(connection, 'old_lines', 'lines')],
    [
      16,
      (tell) =>
        inRanges(connection, ['old_documents', 'id', 2000], tell, (range) => copyNumbered(connection, range)),
    ],
    [0, () => fold(connection, copy.REASONS_TO_FOLD, copy.FOLDED_REASONS)],
    [3, () => run(cacheOf(32), copy.ADDED_RECORDS)],
    [0, () => dropCopied(connection, 'old_documents', 'records WHERE series_id IS NOT NULL')],
    [13, (tell) => inRanges(connection, ['old_movements', 'id', 20_000], tell, copying(copy.MOVEMENTS))],
    [1, () => dropCopied(connection, 'old_movements', 'movements')],
    [17, () => run(copy.TIDYING, schema.guards, cacheOf(64))],
    [2, () => fold(connection, copy.NAMES_TO_FOLD, copy.FOLDED_NAMES)],
    [30, (onProgress) => closeOlderBooks(drizzleOver(connection), { ...options, onProgress })],
  ];
  let percent = 0;
  for (const [share, stage] of stages) {
    const tell: Progress = (done) => isInUse && options.onProgress?.((percent + share * done) / 100);
    tell(0);
    await stage(tell);
    percent += share;
  }
}
