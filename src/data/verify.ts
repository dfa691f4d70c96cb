import { and, desc, eq, sql } from 'drizzle-orm';

import type { StoreDocument } from '@/domain/document';
import { readPassClaims } from '@/domain/pass-claim';
import { CHECK_CODE_DIGITS, letterheadDigest, sealOf } from '@/domain/seal';

import { getDocument } from './documents';
import { prepared } from './prepared';
import { documents, series } from './schema';
import type { Db } from './store';

export type Verification =
  /** `codeCompared` is false where only a number was given. */
  | { verdict: 'valid' | 'cancelled'; pass: StoreDocument; codeCompared: boolean }
  | { verdict: 'noMatch'; cause: 'wrongCode' | 'altered'; pass: StoreDocument }
  | { verdict: 'noMatch'; cause: 'unknown'; pass: null };

/** A pass's id, and the seal on which its own was made. */
const link = {
  id: documents.id,
  previousSeal: sql<string | null>`(SELECT seal FROM documents AS earlier
    WHERE earlier.kind = 'pass' AND earlier.id < documents.id ORDER BY earlier.id DESC LIMIT 1)`,
};

const byCode = prepared((db) =>
  db
    .select(link)
    .from(documents)
    .where(
      and(
        eq(documents.kind, 'pass'),
        sql`substr(${documents.seal}, 1, ${CHECK_CODE_DIGITS}) = ${sql.placeholder('code')}`,
      ),
    )
    .orderBy(desc(documents.id))
    .limit(1),
);

const byNumber = prepared((db) => {
  const prefix = sql.placeholder('prefixKey');
  return db
    .select(link)
    .from(series)
    .crossJoin(documents)
    .where(
      and(
        eq(series.kind, 'pass'),
        sql`iif(${prefix} = '', ${series.current}, ${series.key} = ${prefix})`,
        eq(documents.seriesId, series.id),
        eq(documents.sequence, sql.placeholder('sequence')),
      ),
    );
});

function judge(pass: StoreDocument, previousSeal: string | null, code: string | null): Verification {
  const seal = sealOf({ ...pass, letterheadDigest: letterheadDigest(pass.letterhead) }, previousSeal);
  if (seal !== pass.seal) return { verdict: 'noMatch', cause: 'altered', pass };
  if (code !== null && !seal.startsWith(code)) return { verdict: 'noMatch', cause: 'wrongCode', pass };
  return { verdict: pass.status === 'issued' ? 'valid' : 'cancelled', pass, codeCompared: code !== null };
}

/** Answers for a QR code's text, or for a typed number, check code, or both. */
export async function verifyPass(db: Db, typed: string): Promise<Verification> {
  for (const { number, code } of readPassClaims(typed)) {
    const found = await (number ? byNumber(db).get(number) : byCode(db).get({ code }));
    const pass = found && (await getDocument(db, found.id));
    if (pass) return judge(pass, found.previousSeal, code);
  }
  return { verdict: 'noMatch', cause: 'unknown', pass: null };
}
