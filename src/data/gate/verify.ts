import { and, desc, eq, sql } from 'drizzle-orm';

import { readPassClaims } from '@/domain/records/pass-claim';
import type { NumberedRecord } from '@/domain/records/record';
import { CHECK_CODE_DIGITS, letterheadDigest } from '@/domain/records/seal';

import type { Db } from '../books/books';
import { prepared } from '../books/prepared';
import { getNumberedRecord } from '../records/records';
import { recordGivesSeal } from '../records/seal';
import { records, series } from '../schema';

export type Verification =
  /** `codeCompared` is false where only a number was given. */
  | { verdict: 'valid' | 'cancelled'; pass: NumberedRecord; codeCompared: boolean }
  | { verdict: 'noMatch'; cause: 'wrongCode' | 'altered'; pass: NumberedRecord }
  | { verdict: 'noMatch'; cause: 'unknown'; pass: null };

/** A pass's id, and the digest that stands for its letterhead in its seal. */
const link = {
  id: records.id,
  sealedDigest: sql<string | null>`(SELECT digest FROM letterheads WHERE letterheads.id = letterhead_id)`,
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
        sql`iif(${prefix} = '', ${series.current} AND ${series.kind} = 'pass',
          ${series.key} = ${prefix} AND ${series.kind} IN ('pass', 'returnable'))`,
        eq(records.seriesId, series.id),
        eq(records.sequence, sql.placeholder('sequence')),
      ),
    );
});

async function judge(
  db: Db,
  pass: NumberedRecord,
  sealedDigest: string | null,
  code: string | null,
): Promise<Verification> {
  const isIntact = letterheadDigest(pass.letterhead) === sealedDigest && (await recordGivesSeal(db, pass.id));
  if (!isIntact) return { verdict: 'noMatch', cause: 'altered', pass };
  if (code !== null && !pass.seal?.startsWith(code)) return { verdict: 'noMatch', cause: 'wrongCode', pass };
  return { verdict: pass.status === 'issued' ? 'valid' : 'cancelled', pass, codeCompared: code !== null };
}

/** Answers for a QR code's text, or for a typed number, check code, or both. */
export async function verifyPass(db: Db, typed: string): Promise<Verification> {
  for (const { number, code } of readPassClaims(typed)) {
    const found = await (number ? byNumber(db).get(number) : byCode(db).get({ code }));
    const pass = found && (await getNumberedRecord(db, found.id));
    if (pass) return judge(db, pass, found.sealedDigest, code);
  }
  return { verdict: 'noMatch', cause: 'unknown', pass: null };
}
