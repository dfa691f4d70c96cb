import { and, eq } from 'drizzle-orm';

import { ok, refuse, type Result } from '@/domain/problem';
import { kindHas, KINDS, type NumberedKind, type RecordKind } from '@/domain/records/kinds';
import {
  checkSignature,
  isSignaturePath,
  type SignaturePaths,
  type Signer,
} from '@/domain/records/signature';

import { enterRecord } from './enter';
import { findStanding } from './records';
import { recordStatus } from './status';
import type { Db, Tx } from '../books/books';
import { records, signatures } from '../schema';

/** A restored file may hold anything, so a path that no pad could have drawn is left out. */
export async function getSignatures(db: Db, recordId: number): Promise<SignaturePaths> {
  const rows = await db.select().from(signatures).where(eq(signatures.recordId, recordId));
  return Object.fromEntries(
    rows.filter(({ path }) => isSignaturePath(path)).map(({ role, path }) => [role, path]),
  );
}

export interface Signing {
  kind: NumberedKind;
  cancelled: boolean;
  paths: SignaturePaths;
}

export async function getSigning(db: Db, recordId: number): Promise<Signing | null> {
  const { id, kind } = records;
  const row = await db.select({ kind, status: recordStatus }).from(records).where(eq(id, recordId)).get();
  if (!row || !kindHas(row.kind, 'numbered')) return null;
  return {
    kind: row.kind,
    cancelled: row.status === 'cancelled',
    paths: await getSignatures(db, recordId),
  };
}

export interface NewSignature {
  recordId: number;
  kind: RecordKind;
  role: Signer;
  path: string;
}

export async function signRecord(tx: Tx, { kind, ...signature }: NewSignature): Promise<Result<void>> {
  const found = await findStanding(tx.db, signature.recordId, kind);
  if (!found.ok) return found;
  if (!KINDS[found.value.kind].signers.includes(signature.role)) return refuse({ code: 'recordFinal' });
  const checked = checkSignature(signature.path);
  if (!checked.ok) return checked;

  const { recordId, role } = signature;
  const earlier = await tx.db.$count(
    signatures,
    and(eq(signatures.recordId, recordId), eq(signatures.role, role)),
  );
  if (earlier > 0) return refuse({ code: 'alreadySigned' });
  const entered = await enterRecord(tx, { kind: 'signature', parentId: recordId, signature });
  return entered.ok ? ok() : entered;
}
