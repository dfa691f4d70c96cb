import { sql } from 'drizzle-orm';

import { distinctFindings, type Finding } from '@/domain/audit/finding';
import { digestOf, type Sha256 } from '@/domain/records/seal';

import type { Check } from './check';
import { foreignKeyChecks } from './links';
import { numberChecks } from './numbers';
import { findClosing, olderBooksAreUnchanged } from './older-books';
import { recordsKeepRules } from './records';
import { olderPassesAreSealed, sealChecks } from './seals';
import { archivedStoresAreEmpty, serialsAreSingle, stockChecks } from './stock';
import { runChecks, type AuditOptions, type Reader } from './walk';
import type { Db } from '../books/books';
import { SEAL_VERSION } from '../records/seal-text';

/** Checks every rule but the seals, and the other checks along with them. */
export async function auditRules(reader: Reader, others: Check[], options: AuditOptions): Promise<Finding[]> {
  const { addUp, compare } = stockChecks();
  const rules = [
    addUp,
    serialsAreSingle,
    archivedStoresAreEmpty,
    recordsKeepRules,
    ...numberChecks,
    ...(await reader.read(foreignKeyChecks)),
  ];
  return runChecks(reader, [[...others, ...rules], [compare]], options);
}

/** Where the chain starts if no record closes the older books: after them if that record is lost, or else at 1. */
async function firstSealedId(db: Db): Promise<number> {
  const [id] = await db.get<[number]>(sql`
    SELECT coalesce((SELECT id FROM records WHERE seal_version >= ${SEAL_VERSION} OR seal_version IS NULL
      ORDER BY id LIMIT 1), (SELECT max(id) + 1 FROM records), 1)`);
  const older = await db.values(sql`SELECT 1 FROM records WHERE id < ${id} LIMIT 1`);
  return older.length > 0 ? id : 1;
}

interface Sharing extends AuditOptions {
  /** The same books on another connection, where the seals are checked while this one checks the rules. */
  twin?: Db;
}

const readerOf = (db: Db, sha256: Sha256): Reader => ({ read: (query) => query(db), sha256 });

async function sealsAndRules(
  reader: Reader,
  seals: Check[],
  { twin, ...options }: Sharing,
): Promise<Finding[]> {
  if (!twin) return auditRules(reader, seals, options);
  const done = [0, 0];
  const half = (which: number): AuditOptions => ({
    signal: options.signal,
    onProgress(share) {
      done[which] = share;
      options.onProgress?.(Math.min(...done));
    },
  });
  const halves = [
    runChecks(readerOf(twin, reader.sha256), [seals], half(0)),
    auditRules(reader, [], half(1)),
  ];
  return (await Promise.all(halves)).flat();
}

/** Proves the books in short steps. It reports, up to `MAX_FINDINGS`, and never repairs. */
export async function auditInSteps(reader: Reader, options: Sharing = {}): Promise<Finding[]> {
  const { sha256 } = reader;
  const closing = await reader.read(findClosing);
  const firstId = closing?.id ?? (await reader.read(firstSealedId));
  const seals = sealChecks(firstId, sha256);
  if (firstId > 1) seals.push(olderBooksAreUnchanged(closing ?? { id: firstId, says: null }, sha256));
  const findings = await sealsAndRules(reader, seals, options);

  // While the older books are unchanged their passes' seals are as the upgrade found them. Otherwise those say where.
  if (findings.some(({ code }) => code === 'olderBooksChanged'))
    findings.unshift(
      ...(await runChecks(reader, [[olderPassesAreSealed(sha256)]], { signal: options.signal })),
    );
  return distinctFindings([...findings, ...(closing?.says?.findings ?? [])]);
}

/** The whole audit as one query: empty when the books are sound. Small books can do without the platform's digest. */
export function auditBooks(db: Db, options?: (Sharing & Pick<Reader, 'sha256'>) | void): Promise<Finding[]> {
  const { sha256, ...rest } = options ?? { sha256: async (bytes: Uint8Array) => digestOf(bytes) };
  return auditInSteps(readerOf(db, sha256), rest);
}
