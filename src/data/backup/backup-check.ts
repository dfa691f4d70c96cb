import type { Connection } from '../books/connection';

/** No platform gives a code for it, so SQLite's own words are all there is to go by. */
export function isCorruption(error: unknown): boolean {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  return /malformed|not a database|unsupported file format|SQLITE_CORRUPT|SQLITE_NOTADB/i.test(String(cause));
}

async function schemaOf(connection: Connection): Promise<string> {
  // Two harmless differences are ignored: the statistics tables that ANALYZE adds, and the carriage returns that
  // migrations get in a checkout on Windows.
  const rows = await connection.query(`
    SELECT type, name, tbl_name, replace(sql, char(13), '') FROM sqlite_schema
    WHERE NOT (type = 'table' AND name IN ('sqlite_stat1', 'sqlite_stat4')) ORDER BY type, name`);
  return JSON.stringify(rows);
}

/**
 * Call this before anything else on an untrusted file. Until its schema is known to be ours, any other query could run
 * SQL from the file's own views and triggers.
 */
export async function hasSameSchema(file: Connection, reference: Connection): Promise<boolean> {
  return (await schemaOf(file)) === (await schemaOf(reference));
}

/** Every page, index and constraint. */
export async function hasSoundPages(file: Connection): Promise<boolean> {
  return (await file.query('PRAGMA integrity_check(1)'))[0]?.[0] === 'ok';
}

/** What the schema cannot promise: that JSON parses, and that no logo is an address to be fetched. */
const ODD_PREFERENCES = 'preferences WHERE NOT json_valid(value)';
const ODD_DRAFTS = 'drafts WHERE NOT json_valid(content)';
const HAS_ODD_LOGO = "logo <> '' AND substr(logo, 1, 11) <> 'data:image/'";

export async function hasSoundValues(file: Connection): Promise<boolean> {
  const odd = await file.query(`
    SELECT 1 FROM ${ODD_PREFERENCES} UNION ALL SELECT 1 FROM ${ODD_DRAFTS}
    UNION ALL SELECT 1 FROM letterheads WHERE ${HAS_ODD_LOGO} LIMIT 1`);
  return odd.length === 0;
}

/**
 * Removes preferences, drafts and logos that are not well formed. Only a rescue can call it, since it has removed the
 * trigger that keeps letterheads from changing.
 */
export function dropUnsoundValues(rescued: Connection): Promise<void> {
  return rescued.exec(`
    DELETE FROM ${ODD_PREFERENCES}; DELETE FROM ${ODD_DRAFTS}; UPDATE letterheads SET logo = '' WHERE ${HAS_ODD_LOGO}`);
}

/** Books that opened may still have damaged pages, which is just when a restore is wanted. */
export function unlessDamaged<T>(read: Promise<T>, fallback: T): Promise<T> {
  return read.catch((error: unknown) => (isCorruption(error) ? fallback : Promise.reject(error)));
}
