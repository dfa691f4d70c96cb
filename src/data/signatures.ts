import { eq } from 'drizzle-orm';

import type { DocumentKind } from '@/domain/document';
import { ok, refuse, type Result } from '@/domain/problem';
import { checkSignature, isSignaturePath, type SignaturePaths, type Signer } from '@/domain/signature';

import { findIssued } from './documents';
import { documents, signatures } from './schema';
import type { Db, Tx } from './store';

/** A restored file may hold anything, so a path that no pad could have drawn is left out. */
export async function getSignatures(db: Db, documentId: number): Promise<SignaturePaths> {
  const rows = await db.select().from(signatures).where(eq(signatures.documentId, documentId));
  return Object.fromEntries(
    rows.filter(({ path }) => isSignaturePath(path)).map(({ role, path }) => [role, path]),
  );
}

export interface Signing {
  kind: DocumentKind;
  cancelled: boolean;
  paths: SignaturePaths;
}

export async function getSigning(db: Db, documentId: number): Promise<Signing | null> {
  const { id, kind, status } = documents;
  const row = await db.select({ kind, status }).from(documents).where(eq(id, documentId)).get();
  if (!row) return null;
  return {
    kind: row.kind,
    cancelled: row.status === 'cancelled',
    paths: await getSignatures(db, documentId),
  };
}

export interface NewSignature {
  documentId: number;
  kind: DocumentKind;
  role: Signer;
  path: string;
}

export async function signDocument(
  { db, now }: Tx,
  { kind, ...signature }: NewSignature,
): Promise<Result<void>> {
  const found = await findIssued(db, kind, signature.documentId);
  if (!found.ok) return found;
  const checked = checkSignature(signature.path);
  if (!checked.ok) return checked;

  const saved = await db
    .insert(signatures)
    .values({ ...signature, signedAt: now })
    .onConflictDoNothing()
    .returning({ role: signatures.role });
  return saved.length > 0 ? ok() : refuse({ code: 'alreadySigned' });
}
