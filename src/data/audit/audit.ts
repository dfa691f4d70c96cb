import { sql } from 'drizzle-orm';

import type { Finding } from '@/domain/audit/finding';

import { MAX_FINDINGS, type Check } from './check';
import { foreignKeyChecks } from './links';
import { everyKindHasSeries, numberChecks } from './numbers';
import { recordChecks } from './records';
import { balancesChain, stockIsLastBalance } from './stock';
import type { Db } from '../books/books';
import { checkSeals, type SealCheck } from '../records/seal-chain';

/** Runs one step. A `Store` is one, and lets writes in between steps. */
export interface Reader {
  read<T>(query: (db: Db) => Promise<T>): Promise<T>;
}

export interface AuditOptions {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  /** Stops the audit, which then gives what it has found so far. */
  signal?: AbortSignal;
}

interface PlannedCheck {
  check: Check;
  /** Rows written after the audit began are left for the next one. */
  lastId: number;
}

async function plan(db: Db): Promise<PlannedCheck[]> {
  const checks = [stockIsLastBalance, balancesChain, ...recordChecks, ...numberChecks];
  checks.push(...(await foreignKeyChecks(db)));
  const lastIds = checks.map(({ table }) => sql`(SELECT max(rowid) FROM ${sql.identifier(table)})`);
  const [row = []] = await db.values<(number | null)[]>(sql`SELECT ${sql.join(lastIds, sql`, `)}`);
  return checks.flatMap((check, index) => {
    const lastId = row[index];
    return typeof lastId === 'number' ? [{ check, lastId }] : [];
  });
}

async function step(
  db: Db,
  { check, lastId }: PlannedCheck,
  after: number,
): Promise<{ upTo: number; found: Finding[] }> {
  const [row] = await db.values<[number]>(sql`
    SELECT rowid FROM ${sql.identifier(check.table)} WHERE rowid > ${after}
    ORDER BY rowid LIMIT 1 OFFSET ${check.rowsPerStep - 1}`);
  const upTo = Math.min(row?.[0] ?? lastId, lastId);
  return { upTo, found: await check.run(db, { after, upTo }) };
}

/** Hashing is done in JavaScript, so the seals take about as long as all the other checks together. */
const SEALS_SHARE = 0.5;

async function sealFindings(reader: Reader, lastId: number, options: AuditOptions): Promise<Finding[]> {
  let check: SealCheck | undefined;
  do {
    const after = check?.next ?? null;
    check = await reader.read((db) => checkSeals(db, after));
    options.onProgress?.(1 - SEALS_SHARE * (check.next ? 1 - Math.min(check.next.id / lastId, 1) : 0));
  } while (check.next && !options.signal?.aborted);
  return check.broken ? [{ code: 'sealBroken', recordId: check.broken.id, number: check.broken.number }] : [];
}

/** Proves the books in short steps. It reports, up to `MAX_FINDINGS`, and never repairs. */
export async function auditInSteps(
  reader: Reader,
  { onProgress, signal }: AuditOptions = {},
): Promise<Finding[]> {
  const planned = await reader.read(plan);
  const steps = planned.reduce((sum, { check, lastId }) => sum + Math.ceil(lastId / check.rowsPerStep), 0);
  const findings = new Map<string, Finding>();
  const note = (found: Finding[]): void => found.forEach((each) => findings.set(JSON.stringify(each), each));
  note(await reader.read(everyKindHasSeries));

  let taken = 0;
  for (const each of planned) {
    let after = Number.MIN_SAFE_INTEGER;
    while (after < each.lastId && findings.size < MAX_FINDINGS && !signal?.aborted) {
      const { upTo, found } = await reader.read((db) => step(db, each, after));
      note(found);
      onProgress?.(Math.min(++taken / steps, 1) * (1 - SEALS_SHARE));
      // Ids too large for a JavaScript number would otherwise repeat one step for ever.
      if (upTo <= after || (each.check.firstOnly && found.length > 0)) break;
      after = upTo;
    }
  }
  const lastRecord = planned.find(({ check }) => check.table === 'documents')?.lastId ?? 0;
  const seals = await sealFindings(reader, lastRecord, { onProgress, signal });
  return [...seals, ...findings.values()].slice(0, MAX_FINDINGS);
}

/** The whole audit as one query: empty when the books are sound. */
export function auditBooks(db: Db, options?: AuditOptions | void): Promise<Finding[]> {
  return auditInSteps({ read: (query) => query(db) }, options ?? {});
}
