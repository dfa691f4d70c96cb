import { and, desc, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { DocumentLink, StoreDocument } from '@/domain/document';
import { readPassClaims } from '@/domain/pass-claim';
import { CHECK_CODE_DIGITS, letterheadDigest, sealOf, type SealedContent } from '@/domain/seal';

import { letterheadColumns } from './business';
import { getDocument } from './documents';
import { prepared } from './prepared';
import { documents, letterheads, lines, series } from './schema';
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

type PassToCheck = Omit<SealedContent, 'letterheadDigest'> & {
  id: number;
  letterheadId: number;
  seal: string;
};

/** JSON cannot hold a blob, and one put in place of a text must break the seal, not the query. */
function asJsonObject(columns: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(columns).map(
    ([key, column]) =>
      sql`${sql.raw(`'${key}'`)}, iif(typeof(${column}) = 'blob', quote(${column}), ${column})`,
  );
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/** As JSON, since each value fetched singly must cross from SQLite to JavaScript and through drizzle. */
async function passesAfter(db: Db, afterId: number): Promise<PassToCheck[]> {
  const { documentId, position, book, ...line } = getTableColumns(lines);
  const { searchKey, partyKey, ...head } = getTableColumns(documents);
  const rows = await db.values<[string, string]>(sql`
    SELECT ${asJsonObject(head)}, (SELECT json_group_array(${asJsonObject(line)})
      FROM (SELECT * FROM ${lines} WHERE ${documentId} = ${documents.id} ORDER BY ${position}) AS ${lines})
    FROM ${documents}
    WHERE ${isPass} AND ${documents.id} > ${afterId} ORDER BY ${documents.id} LIMIT ${PASSES_PER_CHUNK}`);
  return rows.map(
    ([pass, itsLines]) => ({ ...JSON.parse(pass), lines: JSON.parse(itsLines) }) as PassToCheck,
  );
}

/** From the letterhead's content, since its stored digest would hide an edit. */
async function recomputeDigest(db: Db, id: number): Promise<string> {
  const letterhead = await db.select(letterheadColumns).from(letterheads).where(eq(letterheads.id, id)).get();
  return letterhead ? letterheadDigest(letterhead) : '';
}

/** Recomputes the next stretch of the chain. Start with null. */
export async function checkSeals(db: Db, after: SealCursor | null): Promise<SealCheck> {
  const passes = await passesAfter(db, after?.id ?? 0);
  const checked = passes.length;
  const last = passes.at(-1);
  if (!last) return { broken: null, checked, next: null };

  const digests = { ...after?.digests };
  let seal = after?.seal ?? null;
  for (const pass of passes) {
    const digest = (digests[pass.letterheadId] ??= await recomputeDigest(db, pass.letterheadId));
    seal = sealOf({ ...pass, letterheadDigest: digest }, seal);
    if (seal !== pass.seal) return { broken: { id: pass.id, number: pass.number }, checked, next: null };
  }
  return { broken: null, checked, next: checked < PASSES_PER_CHUNK ? null : { id: last.id, seal, digests } };
}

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
    .where(and(isPass, sql`substr(${documents.seal}, 1, ${CHECK_CODE_DIGITS}) = ${sql.placeholder('code')}`))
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
