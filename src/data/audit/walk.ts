import { sql } from 'drizzle-orm';

import { distinctFindings, type Finding } from '@/domain/audit/finding';
import type { Sha256 } from '@/domain/records/seal';

import { BEYOND_ANY_ID, type Check } from './check';
import type { Db } from '../books/books';

/** Runs one step. `Books` is one, and lets writes in between steps. */
export interface Reader {
  read<T>(query: (db: Db) => Promise<T>): Promise<T>;
  sha256: Sha256;
}

export interface AuditOptions {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  /** Stops the audit, which then gives what it has found so far. */
  signal?: AbortSignal;
}

interface Cursor {
  check: Check;
  after: number;
  /** The step that reaches this key takes whatever lies beyond it too, so steady writing cannot keep the audit going. */
  lastId: number;
  done: number;
}

/** The first round reads the history, and the later ones are short. */
const FIRST_ROUND_SHARE = 0.97;

async function startCursors(db: Db, checks: Check[]): Promise<Cursor[]> {
  // A key too large for a JavaScript number would repeat one step for ever.
  const lastIds = checks.map(({ table, key }) => `(SELECT max(${key}) FROM ${table} WHERE ${key} < 1e15)`);
  const row = await db.get<(number | null)[]>(sql.raw(`SELECT ${lastIds.join(', ')}`));
  return checks.map((check, index) => ({ check, after: -BEYOND_ANY_ID, lastId: row[index] ?? 0, done: 0 }));
}

async function step(db: Db, cursor: Cursor): Promise<Finding[]> {
  const { check, after, lastId } = cursor;
  const { table, key, rowsPerStep } = check;
  const [row] = await db.values<[number]>(sql`
    ${sql.raw(`SELECT ${key} FROM ${table} WHERE ${key}`)} > ${after}
    ${sql.raw(`ORDER BY ${key} LIMIT 1 OFFSET ${rowsPerStep - 1}`)}`);
  const upTo = row && row[0] < lastId ? row[0] : lastId;
  cursor.after = upTo;
  cursor.done = upTo === lastId ? 1 : Math.max(0, upTo) / Math.max(1, lastId);
  return check.run(db, { after, upTo: upTo === lastId ? BEYOND_ANY_ID : upTo });
}

/**
 * Runs the rounds one after another. Within a round the check that is furthest behind goes next, so that all of
 * them work on the same stretch of the books while it is in SQLite's cache.
 */
export async function runChecks(
  reader: Reader,
  rounds: Check[][],
  options: AuditOptions,
): Promise<Finding[]> {
  const { onProgress, signal } = options;
  let findings: Finding[] = [];
  for (const checks of rounds) {
    const cursors = await reader.read((db) => startCursors(db, checks));
    for (;;) {
      if (signal?.aborted) return findings;
      const next = cursors.reduce((least, cursor) => (cursor.done < least.done ? cursor : least));
      if (next.done === 1) break;
      if (checks === rounds[0]) onProgress?.(next.done * FIRST_ROUND_SHARE);
      findings = distinctFindings([...findings, ...(await reader.read((db) => step(db, next)))]);
    }
    // Broken seals go first, since they name the record that the other findings follow from.
    for (const { finish } of checks)
      if (finish) findings = distinctFindings([...(await reader.read(finish)), ...findings]);
  }
  onProgress?.(1);
  return findings;
}
