import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { RecordLink } from '@/domain/records/record';
import { letterheadDigest, sealOf, type SealedContent } from '@/domain/records/seal';

import type { Db } from '../books/books';
import { records, letterheads, lines } from '../schema';
import { letterheadColumns } from '../settings/business';

const PASSES_PER_CHUNK = 200;
const isPass = eq(records.kind, 'pass');

export interface SealCursor {
  id: number;
  seal: string | null;
  /** Recomputed letterhead digests by id, so that each logo is hashed once. */
  digests: Record<number, string>;
}

export interface SealCheck {
  broken: RecordLink | null;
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
  const { recordId, position, book, ...line } = getTableColumns(lines);
  const { searchKey, partyKey, ...head } = getTableColumns(records);
  const rows = await db.values<[string, string]>(sql`
    SELECT ${asJsonObject(head)}, (SELECT json_group_array(${asJsonObject(line)})
      FROM (SELECT * FROM ${lines} WHERE ${recordId} = ${records.id} ORDER BY ${position}) AS ${lines})
    FROM ${records}
    WHERE ${isPass} AND ${records.id} > ${afterId} ORDER BY ${records.id} LIMIT ${PASSES_PER_CHUNK}`);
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
