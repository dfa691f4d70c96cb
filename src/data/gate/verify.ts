import { and, desc, eq, sql } from 'drizzle-orm';

import { readPassClaims } from '@/domain/records/pass-claim';
import type { BookRecord } from '@/domain/records/record';
import { CHECK_CODE_DIGITS, letterheadDigest, sealOf } from '@/domain/records/seal';

import type { Db } from '../books/books';
import { prepared } from '../books/prepared';
import { getRecord } from '../records/records';
import { records, series } from '../schema';

export type Verification =
  /** `codeCompared` is false where only a number was given. */
  | { verdict: 'valid' | 'cancelled'; pass: BookRecord; codeCompared: boolean }
  | { verdict: 'noMatch'; cause: 'wrongCode' | 'altered'; pass: BookRecord }
  | { verdict: 'noMatch'; cause: 'unknown'; pass: null };

/** A pass's id, and the seal on which its own was made. */
const link = {
  id: records.id,
  previousSeal: sql<string | null>`(SELECT seal FROM documents AS earlier
    WHERE earlier.kind = 'pass' AND earlier.id < documents.id ORDER BY earlier.id DESC LIMIT 1)`,
};

const byCode = prepared((db) =>
  db
    .select(link)
    .from(records)
    .where(
      and(
        eq(records.kind, 'pass'),
        sql`substr(${records.seal}, 1, ${CHECK_CODE_DIGITS}) = ${sql.placeholder('code')}`,
      ),
    )
    .orderBy(desc(records.id))
    .limit(1),
);

const byNumber = prepared((db) => {
  const prefix = sql.placeholder('prefixKey');
  return db
    .select(link)
    .from(series)
    .crossJoin(records)
    .where(
      and(
        eq(series.kind, 'pass'),
        sql`iif(${prefix} = '', ${series.current}, ${series.key} = ${prefix})`,
        eq(records.seriesId, series.id),
        eq(records.sequence, sql.placeholder('sequence')),
      ),
    );
});

function judge(pass: BookRecord, previousSeal: string | null, code: string | null): Verification {
  const seal = sealOf({ ...pass, letterheadDigest: letterheadDigest(pass.letterhead) }, previousSeal);
  if (seal !== pass.seal) return { verdict: 'noMatch', cause: 'altered', pass };
  if (code !== null && !seal.startsWith(code)) return { verdict: 'noMatch', cause: 'wrongCode', pass };
  return { verdict: pass.status === 'issued' ? 'valid' : 'cancelled', pass, codeCompared: code !== null };
}

/** Answers for a QR code's text, or for a typed number, check code, or both. */
export async function verifyPass(db: Db, typed: string): Promise<Verification> {
  for (const { number, code } of readPassClaims(typed)) {
    const found = await (number ? byNumber(db).get(number) : byCode(db).get({ code }));
    const pass = found && (await getRecord(db, found.id));
    if (pass) return judge(pass, found.previousSeal, code);
  }
  return { verdict: 'noMatch', cause: 'unknown', pass: null };
}
