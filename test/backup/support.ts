import type { Migration } from '@/data/books/migrate';
import { sha256 } from '@/platform/device/sha256';
import { MIGRATIONS } from '@/data/books/migration-list';
import { listSnapshots } from '@/common/books/snapshots';
import type { Snapshot } from '@/domain/backup/snapshot';
import { checkConfirmation } from '@/features/backup/confirmation';
import { Books } from '@/data/books/books';
import { makeBackup } from '@/features/backup/make-backup';
import { openBooks } from '@/common/books/open-books';
import {
  preparePickedFile,
  prepareSnapshot,
  type Candidate,
  type RestoreTarget,
} from '@/features/backup/candidate';
import { restore } from '@/features/backup/restore';
import { connectTo } from '@/platform/books/database';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { dialogs } from '../fakes/dialogs';
import { DOCUMENTS } from '../fakes/disk';
import { closeAllDatabases } from '../fakes/native-sqlite';
import { pickers } from '../fakes/pickers';
import { must } from '../support/books';

export const LIVE_FILE = `${DOCUMENTS}/SQLite/gate-pass.db`;

/** Opens the books as the app does after its process has died. */
export function restart() {
  closeAllDatabases();
  return openBooks();
}

export async function restartedBooks() {
  const opened = await restart();
  if ('failure' in opened) throw new Error(`The books did not open: ${opened.failure}`);
  return new Books(opened.connection, { now: () => Date.now(), decimalMark: () => '.', sha256 });
}

export async function backUp(books: Books) {
  must(await makeBackup(books, 'share'));
  return dialogs.shared.at(-1)!.bytes;
}

export function choose(target: RestoreTarget, bytes: Uint8Array, size?: number) {
  pickers.file = { name: 'backup.db', bytes, size };
  return preparePickedFile(target);
}

/** Gives the number of the next pass. */
export async function restoreCandidate(
  target: RestoreTarget,
  candidate: Candidate,
  typed?: Record<string, string>,
) {
  const { plan } = candidate;
  const paper = typed && must(checkConfirmation({ ...typed, word: 'RESTORE' }, plan.inUse, plan));
  const next = must(await restore(target, candidate, paper));
  await candidate.discard();
  return next;
}

export async function restoreFrom(target: RestoreTarget, bytes: Uint8Array) {
  return restoreCandidate(target, must(await choose(target, bytes))!);
}

export async function restoreSnapshot(target: RestoreTarget, snapshot: Snapshot) {
  return restoreCandidate(target, must(await prepareSnapshot(target, snapshot)));
}

/** Newest first. */
export async function snapshotsOf(reason: string) {
  return (await listSnapshots()).filter((snapshot) => snapshot.reason === reason);
}

const PAGE = 4096;

/** The file with zeros in the first page of a table that holds this text. */
export function withZeroedPage(bytes: Uint8Array, text: string) {
  const TABLE_LEAF = 13;
  for (let start = PAGE; start < bytes.length; start += PAGE)
    if (bytes[start] === TABLE_LEAF && Buffer.from(bytes.subarray(start, start + PAGE)).includes(text))
      return bytes.slice().fill(0, start, start + PAGE);
  throw new Error(`No page holds ${text}`);
}

/** The file after another program has run this SQL on it. */
export async function edited(bytes: Uint8Array, sql: string) {
  const database = await deserializeDatabaseAsync(bytes);
  await database.execAsync(sql);
  const result = await database.serializeAsync();
  await database.closeAsync();
  return result;
}

/** Like `edited`, by someone who lifts the guards and puts them back. */
export async function forged(bytes: Uint8Array, sql: string) {
  const database = await deserializeDatabaseAsync(bytes);
  const triggers = await connectTo(database).query(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'",
  );
  await database.closeAsync();
  const steps = [
    ...triggers.map(([name]) => `DROP TRIGGER ${name}`),
    sql,
    ...triggers.map(([, create]) => create),
  ];
  return edited(bytes, steps.join(';\n'));
}

/** The file with the first page of a table overwritten. */
export async function withDamagedTable(bytes: Uint8Array, table: string) {
  const database = await deserializeDatabaseAsync(bytes);
  const [[start]] = (await connectTo(database).query(
    'SELECT (rootpage - 1) * page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [table],
  )) as [[number]];
  await database.closeAsync();
  return bytes.slice().fill(0xa5, start, start + 512);
}

const released = MIGRATIONS.length;

/** Makes the app a later version, with a migration that rebuilds a table which others refer to. */
export function updateApp(
  migration = `
    CREATE TABLE new_categories (id integer PRIMARY KEY AUTOINCREMENT NOT NULL, name text NOT NULL, key text NOT NULL,
      search_key text NOT NULL, colour text NOT NULL DEFAULT 'grey');
    INSERT INTO new_categories (id, name, key, search_key) SELECT id, name, key, search_key FROM categories;
    DROP TABLE categories;
    ALTER TABLE new_categories RENAME TO categories;`,
) {
  (MIGRATIONS as Migration[]).push((connection) => connection.exec(migration));
}

export function downgradeApp() {
  (MIGRATIONS as Migration[]).length = released;
}
