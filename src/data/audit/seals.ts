import { sql } from 'drizzle-orm';

import type { Finding } from '@/domain/audit/finding';
import { letterheadDigest, type Sha256 } from '@/domain/records/seal';

import { RECORDS, recordsWhere, within, type Check, type IdRange } from './check';
import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import {
  OLDER_PASS_SEAL,
  OLDER_PASS_TEXT,
  SEAL_VERSION,
  SEALED_TEXT,
  unlessBlob,
} from '../records/seal-text';
import { letterheads } from '../schema';

const LINE_BREAK = 10;

type Bytes = Uint8Array<ArrayBuffer>;

interface Sealed {
  id: number;
  seal: string | null;
  /** Null where the record cannot be written out. */
  text: Bytes | null;
}

interface Chain {
  version: number;
  text: string;
  /** The condition on `r` for the records that belong to it. */
  covers: string;
}

/** A range travels as one blob with a record on each line, since each row fetched costs more than its hash. */
async function readSealed(db: Db, chain: Chain, range: IdRange): Promise<Sealed[]> {
  const inRange = sql`FROM records r WHERE ${within('r.id', range)} AND ${sql.raw(chain.covers)}`;
  const row = await unlessBlob(
    db.get<[string, Bytes | null]>(sql`
      SELECT json_group_array(json_array(r.id, iif(r.seal_version = ${chain.version}, r.seal, NULL))),
        CAST(group_concat(${sql.raw(chain.text)}, char(10)) AS BLOB) ${inRange}`),
  );
  if (!row) {
    const ids = await db.values<[number]>(sql`SELECT r.id ${inRange}`);
    if (ids.length === 1) return ids.map(([id]) => ({ id, seal: null, text: null }));
    const singly: Sealed[] = [];
    for (const [id] of ids) singly.push(...(await readSealed(db, chain, { after: id - 1, upTo: id })));
    return singly;
  }
  const texts = row[1] ?? new Uint8Array();
  let end = -1;
  return (JSON.parse(row[0]) as [number, string | null][]).map(([id, seal]) => {
    const start = end + 1;
    end = texts.indexOf(LINE_BREAK, start);
    return { id, seal, text: texts.subarray(start, end < 0 ? undefined : end) };
  });
}

/** Each seal is made on the stored seal before it, so one range is hashed while SQLite reads the next. */
function chainHolds(chain: Chain, sha256: Sha256): Check {
  const broken = new Set<number>();
  let unjudged: Sealed[] = [];
  async function judge({ id, seal, text }: Sealed): Promise<void> {
    if (text === null || (await sha256(text.slice())) !== seal) broken.add(id);
  }
  async function judgeAll([first, ...rest]: Sealed[]): Promise<void> {
    // Waiting for one hash lets the query reach SQLite before the others keep this thread busy.
    if (first) await judge(first);
    await Promise.all(rest.map(judge));
  }
  return {
    ...RECORDS,
    async run(db, range) {
      [unjudged] = await Promise.all([readSealed(db, chain, range), judgeAll(unjudged)]);
      return [];
    },
    async finish(db) {
      await judgeAll(unjudged);
      // A changed seal breaks the next one too, which is not at fault.
      const firsts = [...broken].filter((id) => !broken.has(id - 1));
      const findings = await recordsWhere(db, 'sealBroken', inSet(sql`r.id`, firsts));
      return chain.version === SEAL_VERSION ? findings : findings.slice(0, 1);
    },
  };
}

export function olderPassesAreSealed(sha256: Sha256): Check {
  const covers = `r.seal_version = ${OLDER_PASS_SEAL}`;
  return chainHolds({ version: OLDER_PASS_SEAL, text: OLDER_PASS_TEXT, covers }, sha256);
}

/** A seal holds the letterhead's stored digest, so that must be the digest of what it says. */
const letterheadsGiveDigests: Check = {
  table: 'letterheads',
  key: 'id',
  rowsPerStep: 2,
  async run(db, range) {
    const findings: Finding[] = [];
    for (const head of await db.select().from(letterheads).where(within('id', range))) {
      if (letterheadDigest(head) === head.digest) continue;
      const isFirstUse = sql`r.id = (SELECT min(id) FROM records WHERE letterhead_id = ${head.id})`;
      findings.push(...(await recordsWhere(db, 'sealBroken', isFirstUse)));
    }
    return findings;
  },
};

/** A signature that no seal covers was added from outside. */
const signaturesAreSealed: Check = {
  table: 'signatures',
  key: 'record_id',
  rowsPerStep: 5000,
  run: (db, range) =>
    recordsWhere(
      db,
      'sealBroken',
      sql`r.id IN (SELECT s.record_id FROM signatures s WHERE ${within('s.record_id', range)}
        AND NOT EXISTS (SELECT 1 FROM records WHERE id = coalesce(s.sealed_by_id, s.record_id) AND iif(
          s.sealed_by_id IS NULL, seal_version < ${SEAL_VERSION}, seal_version = ${SEAL_VERSION} AND parent_id = s.record_id)))`,
    ),
};

/** The one chain, over every record from `firstId` on. */
export function sealChecks(firstId: number, sha256: Sha256): Check[] {
  const followsNothing = `r.id > ${firstId} AND r.id - 1 NOT IN (SELECT id FROM records)`;
  const covers = `${firstId > 1 ? `+r.id >= ${firstId}` : 'true'} AND NOT (${followsNothing})`;
  return [
    chainHolds({ version: SEAL_VERSION, text: SEALED_TEXT, covers }, sha256),
    {
      ...RECORDS,
      run: (db, range) =>
        recordsWhere(db, 'recordRemoved', sql`${within('r.id', range)} AND +${sql.raw(followsNothing)}`),
    },
    letterheadsGiveDigests,
    signaturesAreSealed,
  ];
}
