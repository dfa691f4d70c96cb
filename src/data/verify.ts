import { and, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';

import type { DocumentLink, StoreDocument } from '@/domain/document';
import { readPassClaims, type PassClaim } from '@/domain/pass-claim';
import { CHECK_CODE_DIGITS, letterheadDigest, sealOf, type SealedContent } from '@/domain/seal';

import { letterheadColumns } from './business';
import { getDocument } from './documents';
import { documents, letterheads, lines, series } from './schema';
import { inSet } from './sets';
import type { Db } from './store';

const PASSES_PER_CHUNK = 200;
const isPass = eq(documents.kind, 'pass');

export interface SealCursor {
  id: number;
  seal: string | null;
  /** Recomputed letterhead digests by id, so that each logo is hashed once. */
  digests: Record<number, string>;
}

export interface SealCheck {
  broken: DocumentLink | null;
  /** How many passes this chunk looked at. */
  checked: number;
  /** Goes back as `after` for the next chunk. Null at the end, and once a seal is broken. */
  next: SealCursor | null;
}

async function linesByDocument(db: Db, ids: number[]): Promise<Map<number, SealedContent['lines']>> {
  const rows = await db
    .select()
    .from(lines)
    .where(inSet(lines.documentId, ids))
    .orderBy(lines.documentId, lines.position);
  const grouped = new Map<number, typeof rows>();
  for (const line of rows) {
    const group = grouped.get(line.documentId);
    if (group) group.push(line);
    else grouped.set(line.documentId, [line]);
  }
  return grouped;
}

/** From the letterhead's content, since its stored digest would hide an edit. */
async function recomputeDigest(db: Db, id: number): Promise<string> {
  const letterhead = await db.select(letterheadColumns).from(letterheads).where(eq(letterheads.id, id)).get();
  return letterhead ? letterheadDigest(letterhead) : '';
}

/** Recomputes the next stretch of the chain. Start with null. */
export async function checkSeals(db: Db, after: SealCursor | null): Promise<SealCheck> {
  const passes = await db
    .select()
    .from(documents)
    .where(and(isPass, gt(documents.id, after?.id ?? 0)))
    .orderBy(documents.id)
    .limit(PASSES_PER_CHUNK);
  const checked = passes.length;
  const last = passes.at(-1);
  if (!last) return { broken: null, checked, next: null };

  const linesOf = await linesByDocument(
    db,
    passes.map(({ id }) => id),
  );
  const digests = { ...after?.digests };
  let seal = after?.seal ?? null;
  for (const pass of passes) {
    const digest = (digests[pass.letterheadId] ??= await recomputeDigest(db, pass.letterheadId));
    seal = sealOf({ ...pass, letterheadDigest: digest, lines: linesOf.get(pass.id) ?? [] }, seal);
    if (seal !== pass.seal) return { broken: { id: pass.id, number: pass.number }, checked, next: null };
  }
  return { broken: null, checked, next: checked < PASSES_PER_CHUNK ? null : { id: last.id, seal, digests } };
}

export type Verification =
  /** `codeCompared` is false where only a number was given. */
  | { verdict: 'valid' | 'cancelled'; pass: StoreDocument; codeCompared: boolean }
  | { verdict: 'noMatch'; cause: 'wrongCode' | 'altered'; pass: StoreDocument }
  | { verdict: 'noMatch'; cause: 'unknown'; pass: null };

async function newestPass(
  db: Db,
  where: SQL | undefined,
): Promise<{ id: number; seal: string | null } | undefined> {
  const { id, seal } = documents;
  return db.select({ id, seal }).from(documents).where(and(isPass, where)).orderBy(desc(id)).limit(1).get();
}

async function findClaimed(db: Db, { number, code }: PassClaim): Promise<{ id: number } | undefined> {
  if (!number) return newestPass(db, sql`substr(${documents.seal}, 1, ${CHECK_CODE_DIGITS}) = ${code}`);
  const inSeries = number.prefixKey === '' ? eq(series.current, true) : eq(series.key, number.prefixKey);
  return db
    .select({ id: documents.id })
    .from(series)
    .innerJoin(documents, and(eq(documents.seriesId, series.id), eq(documents.sequence, number.sequence)))
    .where(and(inSeries, eq(series.kind, 'pass')))
    .get();
}

async function judge(db: Db, pass: StoreDocument, code: string | null): Promise<Verification> {
  const previous = await newestPass(db, lt(documents.id, pass.id));
  const seal = sealOf(
    { ...pass, letterheadDigest: letterheadDigest(pass.letterhead) },
    previous?.seal ?? null,
  );
  if (seal !== pass.seal) return { verdict: 'noMatch', cause: 'altered', pass };
  if (code !== null && !seal.startsWith(code)) return { verdict: 'noMatch', cause: 'wrongCode', pass };
  return { verdict: pass.status === 'issued' ? 'valid' : 'cancelled', pass, codeCompared: code !== null };
}

/** Answers for a QR code's text, or for a typed number, check code, or both. */
export async function verifyPass(db: Db, typed: string): Promise<Verification> {
  for (const claim of readPassClaims(typed)) {
    const found = await findClaimed(db, claim);
    const pass = found && (await getDocument(db, found.id));
    if (pass) return judge(db, pass, claim.code);
  }
  return { verdict: 'noMatch', cause: 'unknown', pass: null };
}
